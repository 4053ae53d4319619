import { screen, userEvent } from '@testing-library/react-native';

import { createId } from '@/__tests__/support/fixtures/ids';
import { ADMIN } from '@/__tests__/support/fixtures/sessionUsers';
import { buildTask } from '@/__tests__/support/fixtures/tasks';
import { renderScreen } from '@/__tests__/support/renderScreen';
import { createTaskRoutes } from '@/__tests__/support/routes/tasks';
import { CreditTasksSection } from '@/components/tasks/CreditTasksSection';
import type { TaskResponse } from '@/lib/api/generated';

const CREDIT = { id: createId() };

function renderSection(tasks: TaskResponse[]) {
  renderScreen(<CreditTasksSection credit={CREDIT} />, {
    now: '2027-01-21T16:00:00Z',
    routes: createTaskRoutes(tasks),
  });
}

async function chooseAction(label: string) {
  await userEvent.press(await screen.findByText('Pedir fecha de avalúo'));
  await userEvent.press(await screen.findByText(label));
}

it('opens the form from the empty state', async () => {
  renderSection([]);

  await userEvent.press(await screen.findByRole('button', { name: 'Agregar tarea' }));

  expect(screen).toHavePathnameWithParams(`/sheets/task-form?creditId=${CREDIT.id}`);
});

it('names an assignee other than the user', async () => {
  renderSection([buildTask({ assigneeUserId: ADMIN.id, assigneeName: ADMIN.name })]);

  expect(await screen.findByText('13:00 · Para Laura')).toBeOnTheScreen();
});

it('reopens a done task', async () => {
  renderSection([buildTask({ doneAt: '2027-01-20T19:00:00Z' })]);

  await userEvent.press(await screen.findByRole('checkbox', { checked: true }));

  expect(await screen.findByText('13:00')).toBeOnTheScreen();
});

it('postpones a task by a day', async () => {
  renderSection([buildTask()]);

  await chooseAction('Posponer un día');

  expect(await screen.findByText('Mañana, 13:00')).toBeOnTheScreen();
});

it('undoes a postponement', async () => {
  renderSection([buildTask()]);
  await chooseAction('Posponer una semana');
  await screen.findByText('En 7 días, 13:00');

  await userEvent.press(screen.getByRole('button', { name: 'Deshacer' }));

  expect(await screen.findByText('13:00')).toBeOnTheScreen();
});

it('deletes a task after a confirmation', async () => {
  renderSection([buildTask()]);
  await chooseAction('Eliminar');

  await userEvent.press(await screen.findByRole('button', { name: 'Eliminar tarea' }));

  expect(await screen.findByText('Sin tareas')).toBeOnTheScreen();
});
