import { screen, waitFor } from 'expo-router/testing-library';

import { buildInvitation, buildMember, buildTeam } from '@/__tests__/support/fixtures/agency';
import { createId } from '@/__tests__/support/fixtures/ids';
import { ADMIN, BROKER } from '@/__tests__/support/fixtures/sessionUsers';
import { createErrorResponse, type Routes } from '@/__tests__/support/inMemoryServer';
import { pressButton } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/renderScreen';
import { DeactivateUserSheet } from '@/components/settings/users/DeactivateUserSheet';
import { UsersScreen } from '@/components/settings/users/UsersScreen';

const DEACTIVATE_ROUTE = 'POST /users/:userId/deactivate';

function renderUsers(team = buildTeam(), routes: Routes = {}) {
  return renderScreen(<UsersScreen />, {
    user: ADMIN,
    routes: { 'GET /team': () => team, ...routes },
  });
}

function renderDeactivation(needsSuccessor: boolean, colleagues = [buildMember(ADMIN)]) {
  const member = buildMember({ needsSuccessor });
  return renderScreen(<DeactivateUserSheet />, {
    user: ADMIN,
    params: { userId: member.id },
    routes: {
      'GET /team': () => buildTeam({ users: [...colleagues, member] }),
      [DEACTIVATE_ROUTE]: () => ({ ...member, active: false }),
    },
  });
}

it('shows the seats in use', async () => {
  renderUsers();
  expect(await screen.findByText('2 de 3')).toBeOnTheScreen();
});

it('promotes a broker after a confirmation', async () => {
  const { server } = renderUsers(buildTeam(), {
    'PATCH /users/:userId': () => buildMember({ role: 'admin' }),
  });
  await pressButton(BROKER.name);
  await pressButton('Cambiar a administrador');
  await pressButton('Cambiar rol');
  await screen.findByText('Mariana ya tiene el rol de administrador');
  expect(server.getRequests('PATCH /users/:userId')).toMatchObject([
    { params: { userId: BROKER.id }, body: { role: 'admin' } },
  ]);
});

it('explains why the last admin cannot be demoted', async () => {
  renderUsers();
  await pressButton(/Laura Méndez/);
  const action = screen.getByRole('button', { name: 'Cambiar a asesor' });
  expect(action).toBeDisabled();
  expect(action).toHaveTextContent(/Primero nombra a otro administrador/);
});

it('shows the refusal of a demotion when the other admin has just left', async () => {
  const message = 'Tu agencia necesita al menos un administrador.';
  renderUsers(buildTeam({ users: [buildMember(ADMIN), buildMember({ role: 'admin' })] }), {
    'PATCH /users/:userId': () => createErrorResponse(409, { message }),
  });
  await pressButton(/Laura Méndez/);
  await pressButton('Cambiar a asesor');
  await pressButton('Cambiar rol');
  expect(await screen.findByRole('alert')).toHaveTextContent(message);
});

it('does not let admins deactivate themselves', async () => {
  renderUsers();
  await pressButton(/Laura Méndez/);
  expect(screen.getByRole('button', { name: 'Desactivar' })).toBeDisabled();
});

it('shows the seat message when reactivating is refused', async () => {
  renderUsers(buildTeam({ users: [buildMember({ active: false })] }), {
    'POST /users/:userId/reactivate': () =>
      createErrorResponse(409, { message: 'Tu plan permite 1 usuario' }),
  });
  await pressButton(BROKER.name);
  await pressButton('Reactivar');
  expect(await screen.findByText('Tu plan permite 1 usuario')).toBeOnTheScreen();
});

it('resends an expired invitation', async () => {
  renderUsers(buildTeam({ invitations: [buildInvitation({ isExpired: true })] }), {
    'POST /invitations/:invitationId/resend': () => buildInvitation(),
  });
  await pressButton('Vencida');
  await pressButton('Reenviar invitación');
  expect(await screen.findByText('Invitación reenviada a paola@example.com')).toBeOnTheScreen();
});

it('removes a canceled invitation from the list', async () => {
  const team = buildTeam({ invitations: [buildInvitation()] });
  renderUsers(team, { 'DELETE /invitations/:invitationId': () => void team.invitations.pop() });
  await pressButton('Paola Ibarra');
  await pressButton('Cancelar invitación');
  await waitFor(() => expect(screen.queryByText('Paola Ibarra')).toBeNull());
});

it('requires a successor for a user who has clients', async () => {
  const otherBroker = buildMember({ id: createId(), name: 'Diego Herrera' });
  const { server } = renderDeactivation(true, [buildMember(ADMIN), otherBroker]);
  await pressButton('Desactivar a Mariana');
  await screen.findByText('Elige quién se queda con sus clientes.');
  expect(server.getRequests(DEACTIVATE_ROUTE)).toEqual([]);
});

it('deactivates a user who has no clients without a successor', async () => {
  const { server } = renderDeactivation(false);
  await pressButton('Desactivar a Mariana');
  await screen.findByText('Desactivaste a Mariana');
  expect(server.getRequests(DEACTIVATE_ROUTE)[0]?.body).toEqual({ successorUserId: null });
});

it('preselects the only possible successor', async () => {
  const { server } = renderDeactivation(true);
  await pressButton('Desactivar a Mariana');
  await screen.findByText('Desactivaste a Mariana');
  expect(server.getRequests(DEACTIVATE_ROUTE)[0]?.body).toEqual({ successorUserId: ADMIN.id });
});

it('allows two minutes for a deactivation', async () => {
  renderDeactivation(true);
  const createTimeout = jest.spyOn(AbortSignal, 'timeout');
  await pressButton('Desactivar a Mariana');
  await screen.findByText('Desactivaste a Mariana');
  expect(createTimeout).toHaveBeenCalledWith(120_000);
});
