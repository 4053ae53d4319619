import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildCredit, buildSignedCredit } from '@/__tests__/support/fixtures/credits';
import {
  buildApprovedRequirement,
  buildRequirement,
  buildUploadedRequirement,
} from '@/__tests__/support/fixtures/documents';
import { fillField, pressButton } from '@/__tests__/support/interactions';
import { renderWithCredit } from '@/__tests__/support/renderWithCredit';
import { CoBorrowerSheet } from '@/components/documents/checklist/CoBorrowerSheet';
import { RequirementFormSheet } from '@/components/documents/checklist/RequirementFormSheet';
import { DocumentsSection } from '@/components/documents/DocumentsSection';
import type { CreditDetail } from '@/lib/api/generated';

const APPLICABILITY_ROUTE = 'PUT /credits/:creditId/documents/:requirementId/applicability';

async function renderSection(credit: CreditDetail) {
  const result = renderWithCredit(<DocumentsSection credit={credit} />, credit, {
    routes: { [APPLICABILITY_ROUTE]: () => buildRequirement() },
  });
  await screen.findByText('Expediente para el banco');
  return result;
}

it('groups the items by client, co-borrower and property', async () => {
  const groups = ['property', 'co_borrower', 'client'] as const;
  const documents = groups.map((group) => buildRequirement({ group }));
  await renderSection(buildCredit({ coBorrowerName: 'Luis Ortega', documents }));

  expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
    'Del cliente',
    'Del coacreditado',
    'Del inmueble',
  ]);
});

it('opens the viewer from an item that has files', async () => {
  const requirement = buildUploadedRequirement();
  const credit = buildCredit({ documents: [requirement] });
  await renderSection(credit);

  await pressButton(/^INE/);

  expect(screen).toHavePathname(`/credits/${credit.id}/documents/${requirement.id}`);
});

it('flags an expired document', async () => {
  await renderSection(
    buildCredit({ documents: [buildApprovedRequirement({ expiresOn: '2027-01-20' })] }),
  );

  expect(screen.getByText('Vencido')).toBeOnTheScreen();
});

it('flags no expiry once the credit is signed', async () => {
  const documents = [buildApprovedRequirement({ expiresOn: '2027-01-20' })];
  await renderSection(buildSignedCredit({ documents }));

  expect(screen.queryByText(/venci/i)).toBeNull();
});

it('offers no edits on a signed credit', async () => {
  await renderSection(buildSignedCredit({ documents: [buildRequirement()] }));

  expect(screen.queryByRole('button', { name: /INE|Agregar/ })).toBeNull();
});

it('can undo "No aplica"', async () => {
  const { server } = await renderSection(buildCredit({ documents: [buildRequirement()] }));

  await pressButton(/^INE/);
  await pressButton(/No aplica/);
  await pressButton('Deshacer');

  await waitFor(() =>
    expect(server.getRequests(APPLICABILITY_ROUTE).map(({ body }) => body)).toEqual([
      { isApplicable: false },
      { isApplicable: true },
    ]),
  );
});

it('adds an item to the chosen group', async () => {
  const addRoute = 'POST /credits/:creditId/documents';
  const { server } = renderWithCredit(<RequirementFormSheet />, buildCredit(), {
    routes: { [addRoute]: () => buildRequirement() },
  });

  await fillField('Nombre del documento', 'Recibo de luz');
  await fillField('Vigencia (opcional)', '60');
  fireEvent.press(screen.getByRole('radio', { name: 'Del inmueble' }));
  await pressButton('Guardar documento');

  await screen.findByText('Documento agregado');
  expect(server.getRequests(addRoute)[0]?.body).toEqual({
    label: 'Recibo de luz',
    group: 'property',
    hint: null,
    validityDays: 60,
  });
});

it('warns of the files that removing an item deletes', async () => {
  const requirement = buildUploadedRequirement();
  renderWithCredit(<RequirementFormSheet />, buildCredit({ documents: [requirement] }), {
    params: { requirementId: requirement.id },
  });

  await pressButton('Quitar de la lista');

  expect(screen.getByText(/Se eliminará para siempre 1 archivo/)).toBeOnTheScreen();
});

it("warns only of the co-borrower's files before removing them", async () => {
  const documents = [
    buildUploadedRequirement(),
    buildUploadedRequirement({ group: 'co_borrower' }),
  ];
  renderWithCredit(<CoBorrowerSheet />, buildCredit({ coBorrowerName: 'Luis Ortega', documents }));

  await pressButton('Quitar coacreditado');

  expect(screen.getByText(/Se eliminará para siempre 1 archivo/)).toBeOnTheScreen();
});
