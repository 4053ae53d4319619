import { screen } from '@testing-library/react-native';

import {
  buildImportPreview,
  buildImportSummary,
  buildRowReports,
} from '@/__tests__/support/fixtures/imports';
import { buildLocalFile } from '@/__tests__/support/fixtures/localFiles';
import { renderScreen } from '@/__tests__/support/renderScreen';
import { setImportDraft } from '@/components/imports/importDraft';
import { ImportRowsScreen } from '@/components/imports/ImportRowsScreen';

it('lists an invalid row with its number and cause', async () => {
  const invalidRows = buildRowReports({ rowNumber: 9, detail: 'Celular: faltan dígitos.' });
  const preview = buildImportPreview({ summary: buildImportSummary({ invalidRows }) });
  setImportDraft({ request: { file: buildLocalFile() }, preview });

  renderScreen(<ImportRowsScreen />, { params: { category: 'invalidRows' } });

  expect(await screen.findByText('Fila 9')).toBeOnTheScreen();
  expect(screen.getByText('Celular: faltan dígitos.')).toBeOnTheScreen();
});

it('returns to the import when no file is under review', () => {
  setImportDraft(null);

  renderScreen(<ImportRowsScreen />, { params: { category: 'invalidRows' } });

  expect(screen).toHavePathname('/import');
});
