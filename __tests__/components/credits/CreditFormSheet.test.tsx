import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildBank, buildMember } from '@/__tests__/support/fixtures/agency';
import { buildClient, buildClientListItem } from '@/__tests__/support/fixtures/clients';
import { buildCredit } from '@/__tests__/support/fixtures/credits';
import { buildPage } from '@/__tests__/support/fixtures/pages';
import { ADMIN, BROKER } from '@/__tests__/support/fixtures/sessionUsers';
import { fillField, pressButton, selectOption } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/renderScreen';
import { CreditFormSheet } from '@/components/credits/CreditFormSheet';

const BANK = buildBank();
const CLIENT = buildClient();
const CREDIT = buildCredit({ bankId: BANK.id });
const UPDATE_ROUTE = 'PATCH /credits/:creditId';

function renderForm(params: Record<string, string>, { user = BROKER, credit = CREDIT } = {}) {
  return renderScreen(<CreditFormSheet />, {
    user,
    params,
    routes: {
      'GET /banks': () => buildPage([BANK]),
      'GET /users': () => buildPage([buildMember(ADMIN), buildMember(BROKER)]),
      'GET /clients': () => buildPage([buildClientListItem({ id: CLIENT.id })]),
      'GET /clients/duplicates': () => buildPage([]),
      'GET /clients/:clientId': () => CLIENT,
      'POST /clients': () => CLIENT,
      'GET /credits/:creditId': () => credit,
      'POST /credits': () => credit,
      [UPDATE_ROUTE]: () => credit,
    },
  });
}

it('sends the amounts in centavos for the client that was picked', async () => {
  const { server } = renderForm({});
  await pressButton(/Ángela Núñez Ríos/);
  await selectOption('Banco', BANK.id);
  await fillField('Valor del inmueble', '3000000');
  await fillField('Monto solicitado', '$2,600,000.5');

  await pressButton('Guardar solicitud');
  await waitFor(() => expect(screen).toHavePathname(`/credits/${CREDIT.id}`));

  expect(server.getRequests('POST /credits')[0]?.body).toMatchObject({
    clientId: CLIENT.id,
    bankId: BANK.id,
    propertyValueCents: 300_000_000,
    requestedCents: 260_000_050,
    termYears: 20,
  });
});

it("starts from the simulator's figures", async () => {
  renderForm({ clientId: CLIENT.id, requestedCents: '180000000', termYears: '18' });

  expect(await screen.findByLabelText('Monto solicitado')).toHaveDisplayValue('$1,800,000');
  expect(screen.getByLabelText('Otro plazo')).toHaveDisplayValue('18');
});

it("keeps the simulator's figures while a new client is registered", async () => {
  renderForm({ requestedCents: '180000000' });
  await pressButton('Es un cliente nuevo');
  await fillField('Nombre completo', CLIENT.fullName);
  await fillField('Teléfono', CLIENT.phone);

  await pressButton('Guardar y continuar');

  expect(await screen.findByLabelText('Monto solicitado')).toHaveDisplayValue('$1,800,000');
});

it('asks for the term that an imported credit lacks', async () => {
  renderForm({ creditId: CREDIT.id }, { credit: { ...CREDIT, termYears: null } });

  await pressButton('Guardar solicitud');

  expect(await screen.findByText('El plazo debe ser de 5 a 30 años.')).toBeOnTheScreen();
});

it('sends only the field that an edit changed', async () => {
  const { server } = renderForm({ creditId: CREDIT.id }, { user: ADMIN });
  await fillField('Monto solicitado', '2500000');

  await pressButton('Guardar solicitud');
  await screen.findByText('Cambios guardados');

  expect(server.getRequests(UPDATE_ROUTE)[0]?.body).toEqual({ requestedCents: 250_000_000 });
});

it('reassigns nothing when the confirmation is cancelled', async () => {
  const { server } = renderForm({ creditId: CREDIT.id }, { user: ADMIN });
  await selectOption('Asesor', ADMIN.id);
  await pressButton('Guardar solicitud');

  await pressButton('Cancelar');

  expect(server.getRequests(UPDATE_ROUTE)).toEqual([]);
});

it('revokes the links of a reassigned client when the admin chooses to', async () => {
  const { server } = renderForm({ creditId: CREDIT.id }, { user: ADMIN });
  await selectOption('Asesor', ADMIN.id);
  await pressButton('Guardar solicitud');
  fireEvent(await screen.findByLabelText('Revocar sus ligas'), 'valueChange', true);

  await pressButton('Reasignar');
  await screen.findByText('Cambios guardados');

  expect(server.getRequests(UPDATE_ROUTE)[0]?.body).toMatchObject({
    brokerUserId: ADMIN.id,
    revokePortalLinks: true,
  });
});
