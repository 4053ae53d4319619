import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createId } from '@/__tests__/support/fixtures/ids';
import { BROKER } from '@/__tests__/support/fixtures/sessionUsers';
import { buildTask } from '@/__tests__/support/fixtures/tasks';
import { renderScreen } from '@/__tests__/support/renderScreen';
import { createTaskRoutes } from '@/__tests__/support/routes/tasks';
import { TaskForm } from '@/components/tasks/TaskForm';
import type { TaskResponse } from '@/lib/api/generated';

const CREATE_ROUTE = 'POST /credits/:creditId/tasks';
const CREDIT = {
  id: createId(),
  clientName: 'Ángela Núñez Ríos',
  bankName: 'Banorte',
  ownerUserId: BROKER.id,
};

function renderForm(task?: TaskResponse) {
  return renderScreen(<TaskForm credit={CREDIT} task={task} />, {
    now: '2027-01-21T16:00:00Z',
    routes: {
      ...createTaskRoutes(task ? [task] : []),
      'GET /users': () => ({ items: [{ ...BROKER, active: true }], nextCursor: null }),
    },
  });
}

const typeTitle = (title: string) =>
  userEvent.type(screen.getByLabelText('¿Qué hay que hacer?'), title);
const pressSave = () => userEvent.press(screen.getByRole('button', { name: 'Guardar tarea' }));
const waitForClose = () => waitFor(() => expect(screen).toHavePathname('/'));

it('requires a title', async () => {
  renderForm();

  await pressSave();

  expect(await screen.findByText('Escribe qué hay que hacer.')).toBeOnTheScreen();
});

it.each([
  ['Hoy', '2027-01-22T05:59:59.000Z'],
  ['Mañana', '2027-01-23T05:59:59.000Z'],
  ['En una semana', '2027-01-29T05:59:59.000Z'],
])('creates an all-day task with the shortcut %s', async (shortcut, dueAt) => {
  const { server } = renderForm();
  await typeTitle('Llamar');

  await userEvent.press(screen.getByRole('radio', { name: shortcut }));
  await pressSave();
  await waitForClose();

  expect(server.getRequests(CREATE_ROUTE)[0]?.body).toEqual({
    title: 'Llamar',
    dueAt,
    isAllDay: true,
    assigneeUserId: BROKER.id,
  });
});

it('saves a new time for an existing task', async () => {
  const task = buildTask();
  renderForm(task);

  await userEvent.press(screen.getByRole('button', { name: 'Hora: 13:00' }));
  fireEvent.changeText(screen.getByTestId('time-picker'), '17:30');
  await pressSave();
  await waitForClose();

  expect(task.dueAt).toBe('2027-01-21T23:30:00.000Z');
});

it('retries a failed save with the same text and idempotency key', async () => {
  const { server } = renderForm();
  server.setRoutes({ [CREATE_ROUTE]: () => new Response('', { status: 500 }) });
  await typeTitle('Llamar');
  await pressSave();
  const retryButton = await screen.findByRole('button', { name: 'Reintentar' });
  server.setRoutes(createTaskRoutes([]));

  await userEvent.press(retryButton);
  await waitForClose();

  const [firstAttempt, secondAttempt] = server
    .getRequests(CREATE_ROUTE)
    .map(({ body, headers }) => ({ body, key: headers.get('Idempotency-Key') }));
  expect(firstAttempt?.key).toEqual(expect.any(String));
  expect(secondAttempt).toEqual(firstAttempt);
});
