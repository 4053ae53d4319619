import { screen, waitFor } from '@testing-library/react-native';

import { buildClient } from '@/__tests__/support/fixtures/clients';
import { createId } from '@/__tests__/support/fixtures/ids';
import { buildPage } from '@/__tests__/support/fixtures/pages';
import { createErrorResponse } from '@/__tests__/support/inMemoryServer';
import { fillField, pressButton } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/renderScreen';
import { ClientFormSheet } from '@/components/clients/ClientFormSheet';
import type { DuplicateClient } from '@/lib/api/generated';

const CLIENT = buildClient({ email: 'angela@example.com' });
const DUPLICATE = {
  id: createId(),
  fullName: 'Luis Ortega',
  hasSamePhone: true,
  hasSameCurp: false,
};

function renderForm({ duplicates = [] as DuplicateClient[], params = {} } = {}) {
  return renderScreen(<ClientFormSheet />, {
    params,
    routes: {
      'GET /clients/duplicates': () => buildPage(duplicates),
      'GET /clients/:clientId': () => CLIENT,
      'POST /clients': () => CLIENT,
      'PATCH /clients/:clientId': () => CLIENT,
    },
  });
}

async function fillRequiredFields() {
  await fillField('Nombre completo', ' Ángela Núñez Ríos ');
  await fillField('Teléfono', '+52 (55) 5550-0142');
}

const waitForClientDetail = () =>
  waitFor(() => expect(screen).toHavePathname(`/clients/${CLIENT.id}`));

it('sends normalized values', async () => {
  const { server } = renderForm();
  await fillRequiredFields();
  await fillField('CURP (opcional)', 'oxca020709xynyhna9');

  await pressButton('Guardar cliente');
  await waitForClientDetail();

  expect(server.getRequests('POST /clients')[0]?.body).toEqual({
    fullName: 'Ángela Núñez Ríos',
    phone: '5555500142',
    email: null,
    curp: 'OXCA020709XYNYHNA9',
  });
});

it('continues to the credit form on request', async () => {
  renderForm();
  await fillRequiredFields();

  await pressButton('Guardar y crear solicitud');

  await waitFor(() => expect(screen).toHavePathname('/sheets/credit-form'));
  expect(screen).toHaveSearchParams(expect.objectContaining({ clientId: CLIENT.id }));
});

it('refuses a phone of nine digits', async () => {
  renderForm();
  await fillField('Teléfono', '555550014');

  await pressButton('Guardar cliente');

  expect(await screen.findByText('El teléfono debe tener 10 dígitos.')).toBeOnTheScreen();
});

it('links to the client that has the same phone', async () => {
  renderForm({ duplicates: [DUPLICATE] });
  await fillRequiredFields();

  await pressButton('Ver cliente');

  expect(screen).toHavePathname(`/clients/${DUPLICATE.id}`);
});

it('saves despite a repeated phone', async () => {
  renderForm({ duplicates: [DUPLICATE] });
  await fillRequiredFields();
  await screen.findByText(/Luis Ortega ya tiene este teléfono/);

  await pressButton('Guardar cliente');

  await waitForClientDetail();
});

it('saves despite the warning about a wrong check digit', async () => {
  renderForm();
  await fillRequiredFields();
  await fillField('CURP (opcional)', 'OXCA020709XYNYHNA1');
  await screen.findByText(/El último dígito de la CURP/);

  await pressButton('Guardar cliente');

  await waitForClientDetail();
});

it('repeats the idempotency key when it retries', async () => {
  const { server } = renderForm();
  server.setRoutes({
    'POST /clients': () => createErrorResponse(503, { message: 'Intenta de nuevo.' }),
  });
  await fillRequiredFields();

  await pressButton('Guardar cliente');
  await pressButton('Reintentar');
  await screen.findByText('Intenta de nuevo.');

  const keys = server
    .getRequests('POST /clients')
    .map(({ headers }) => headers.get('Idempotency-Key'));
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

it('does not count an edited client as its own duplicate', async () => {
  const { server } = renderForm({ params: { clientId: CLIENT.id } });

  await waitFor(() =>
    expect(server.getRequests('GET /clients/duplicates')[0]?.query).toEqual({
      phone: CLIENT.phone,
      excludeClientId: CLIENT.id,
    }),
  );
});

it('sends only the erased e-mail in an edit', async () => {
  const { server } = renderForm({ params: { clientId: CLIENT.id } });
  await fillField('Correo (opcional)', '');

  await pressButton('Guardar cambios');
  await screen.findByText('Cambios guardados');

  expect(server.getRequests('PATCH /clients/:clientId')[0]?.body).toEqual({ email: null });
});
