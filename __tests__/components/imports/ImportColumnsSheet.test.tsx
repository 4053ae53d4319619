import { screen, waitFor } from '@testing-library/react-native';

import {
  buildImportPreview,
  buildPreviewWithoutPhoneColumn,
} from '@/__tests__/support/fixtures/imports';
import { buildLocalFile } from '@/__tests__/support/fixtures/localFiles';
import { ADMIN } from '@/__tests__/support/fixtures/sessionUsers';
import { pressButton, selectOption } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/renderScreen';
import { ImportColumnsSheet } from '@/components/imports/ImportColumnsSheet';
import { setImportDraft, useImportDraft } from '@/components/imports/importDraft';

beforeEach(async () => {
  setImportDraft({
    request: { file: buildLocalFile() },
    preview: buildPreviewWithoutPhoneColumn(),
  });
  renderScreen(<ImportColumnsSheet />, {
    user: ADMIN,
    routes: { 'POST /imports/preview': () => buildImportPreview() },
  });
  await screen.findByText('Columnas');
});

it('asks for the column of a required field', async () => {
  await pressButton('Usar estas columnas');

  expect(await screen.findByText('Elige su columna.')).toBeOnTheScreen();
});

it('shows a value of the chosen column', async () => {
  await selectOption('Celular', '1');

  expect(screen.getByText('Ejemplo: 5555500143')).toBeOnTheScreen();
});

it('keeps the corrected match for the import', async () => {
  await selectOption('Celular', '1');

  await pressButton('Usar estas columnas');

  await waitFor(() => expect(screen).toHavePathname('/'));
  expect(useImportDraft.getState().draft?.request.columnMapping).toEqual({ fullName: 0, phone: 1 });
});
