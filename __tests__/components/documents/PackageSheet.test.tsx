import { screen, waitFor } from '@testing-library/react-native';

import { buildCredit } from '@/__tests__/support/fixtures/credits';
import {
  buildApprovedRequirement,
  buildDocumentFile,
  buildRequirement,
  buildUploadedRequirement,
} from '@/__tests__/support/fixtures/documents';
import { createErrorResponse, type Routes } from '@/__tests__/support/inMemoryServer';
import { pressButton } from '@/__tests__/support/interactions';
import { renderWithCredit } from '@/__tests__/support/renderWithCredit';
import { PackageSheet } from '@/components/documents/package/PackageSheet';
import type { DocumentRequirementResponse } from '@/lib/api/generated';

function renderSheet(documents: DocumentRequirementResponse[], routes?: Routes) {
  return renderWithCredit(<PackageSheet />, buildCredit({ documents }), { routes });
}

it('says what is missing, without the items that do not apply', async () => {
  renderSheet([
    buildApprovedRequirement(),
    buildRequirement({ label: 'Predial' }),
    buildRequirement({ label: 'Planos', status: 'not_applicable' }),
  ]);

  expect(await screen.findByText('Falta 1 documento por aprobar')).toBeOnTheScreen();
  expect(screen.getByText('Predial')).toBeOnTheScreen();
});

it('leads from a pending item to its review', async () => {
  const requirement = buildUploadedRequirement({ label: 'Predial' });
  const credit = buildCredit({ documents: [buildApprovedRequirement(), requirement] });
  renderWithCredit(<PackageSheet />, credit);

  await pressButton(/^Predial/);

  expect(screen).toHavePathname(`/credits/${credit.id}/documents/${requirement.id}`);
});

it('says when only part of an item is included', async () => {
  const files = [buildDocumentFile({ status: 'approved' }), buildDocumentFile()];
  renderSheet([buildUploadedRequirement({ files })]);

  expect(await screen.findByText('Entra incompleto')).toBeOnTheScreen();
});

it('does not call a package with an expired document complete', async () => {
  renderSheet([buildApprovedRequirement({ expiresOn: '2027-01-20' })]);

  expect(await screen.findByText('Incluye 1 documento vencido')).toBeOnTheScreen();
  expect(screen.queryByText('Expediente completo')).toBeNull();
});

it('has nothing to share until something is approved', async () => {
  renderSheet([buildUploadedRequirement()]);

  await screen.findByText('Aún no hay documentos aprobados');

  expect(screen.queryByRole('button', { name: /Compartir/ })).toBeNull();
});

it.each([
  ['Compartir PDF', 'pdf'],
  ['Compartir originales en ZIP', 'zip'],
])('"%s" opens the share sheet', async (buttonName, extension) => {
  const { device } = renderSheet([buildApprovedRequirement()], {
    [`GET /credits/:creditId/package.${extension}`]: () => new Response('content'),
  });

  await pressButton(buttonName);

  await waitFor(() =>
    expect(device.sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: `Expediente Ángela Núñez Ríos.${extension}` }),
    ),
  );
});

it('shows why the package could not be built', async () => {
  const message = 'No pudimos incluir un archivo de «INE».';
  renderSheet([buildApprovedRequirement()], {
    'GET /credits/:creditId/package.pdf': () => createErrorResponse(409, { message }),
  });

  await pressButton('Compartir PDF');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});
