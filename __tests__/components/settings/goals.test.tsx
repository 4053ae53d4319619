import { screen, waitFor } from 'expo-router/testing-library';

import { ADMIN, BROKER } from '@/__tests__/support/fixtures/sessionUsers';
import { fillField, pressButton } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/renderScreen';
import { GoalSheet } from '@/components/settings/goals/GoalSheet';
import { GoalsScreen } from '@/components/settings/goals/GoalsScreen';

function buildGoals(goalCents: number | null, previousGoalCents: number | null = null) {
  return {
    month: '2027-01',
    items: [{ userId: BROKER.id, userName: BROKER.name, goalCents, previousGoalCents }],
  };
}

it('opens on the current month of Mexico City', async () => {
  renderScreen(<GoalsScreen />, {
    user: ADMIN,
    now: '2027-02-01T01:30:00Z',
    routes: { 'GET /goals/2027-01': () => buildGoals(null) },
  });
  await screen.findByText(BROKER.name);
  expect(screen.getByText('Enero de 2027')).toBeOnTheScreen();
});

it("shows last month's goals after copying them", async () => {
  let goals = buildGoals(null, 500_000_000);
  renderScreen(<GoalsScreen />, {
    user: ADMIN,
    now: '2027-01-21T18:00:00Z',
    routes: {
      'GET /goals/2027-01': () => goals,
      'POST /goals/2027-01/copy-previous': () => (goals = buildGoals(500_000_000, 500_000_000)),
    },
  });
  await pressButton('Copiar las de diciembre');
  await waitFor(() =>
    expect(screen.getByRole('button', { name: BROKER.name })).toHaveTextContent(/\$5,000,000/),
  );
});

it('removes the goal when the amount is left empty', async () => {
  const { server } = renderScreen(<GoalSheet />, {
    user: ADMIN,
    params: { userId: BROKER.id, month: '2027-01' },
    routes: {
      'GET /goals/2027-01': () => buildGoals(500_000_000),
      'DELETE /goals/:userId/:month': () => undefined,
    },
  });
  await fillField('Monto por firmar', '');
  await pressButton('Guardar meta');
  await screen.findByText('Quedó sin meta');
  expect(server.getRequests('DELETE /goals/:userId/:month')[0]?.params).toEqual({
    userId: BROKER.id,
    month: '2027-01',
  });
});
