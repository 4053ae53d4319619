import { screen } from '@testing-library/react-native';

import { buildSignedCredit } from '@/__tests__/support/fixtures/credits';
import { ADMIN } from '@/__tests__/support/fixtures/sessionUsers';
import { fillField, pressButton } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/renderScreen';
import { SigningCorrectionSheet } from '@/components/stages/SigningCorrectionSheet';
import { StageRevertSheet } from '@/components/stages/StageRevertSheet';

const CREDIT = buildSignedCredit({ revertStage: 'formalizacion' });
const OPTIONS = {
  user: ADMIN,
  now: '2027-01-21T16:00:00Z',
  params: { creditId: CREDIT.id },
  routes: {
    'GET /credits/:creditId': () => CREDIT,
    'PUT /credits/:creditId/signing': () => CREDIT,
  },
};

it.each([
  ['Deshacer cambio', StageRevertSheet],
  ['Guardar corrección', SigningCorrectionSheet],
])('requires a reason for %s', async (submitLabel, CorrectionSheet) => {
  renderScreen(<CorrectionSheet />, OPTIONS);

  await pressButton(submitLabel);

  expect(await screen.findByText('Escribe el motivo.')).toBeOnTheScreen();
});

it('warns that reverting a signing clears its figures', async () => {
  renderScreen(<StageRevertSheet />, OPTIONS);

  expect(await screen.findByText(/Se borran la fecha, el monto firmado/)).toBeOnTheScreen();
});

it("warns that reverting hands a reassigned client's credit to the current owner", async () => {
  const routes = { 'GET /credits/:creditId': () => ({ ...CREDIT, ownerUserId: ADMIN.id }) };
  renderScreen(<StageRevertSheet />, { ...OPTIONS, routes });

  expect(await screen.findByText(/a quien hoy lleva al cliente/)).toBeOnTheScreen();
});

it('keeps the signing date when only the amount is corrected', async () => {
  const { server } = renderScreen(<SigningCorrectionSheet />, OPTIONS);
  await fillField('Monto firmado', '2450000');
  await fillField('Motivo', 'Error de captura');

  await pressButton('Guardar corrección');
  await screen.findByText('Firma corregida');

  expect(server.getRequests('PUT /credits/:creditId/signing')[0]?.body).toEqual({
    signedAt: '2027-01-08',
    signedCents: 245_000_000,
    note: 'Error de captura',
  });
});
