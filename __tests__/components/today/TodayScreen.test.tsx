import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildMeeting } from '@/__tests__/support/fixtures/meetings';
import { ADMIN } from '@/__tests__/support/fixtures/sessionUsers';
import { buildTask } from '@/__tests__/support/fixtures/tasks';
import { buildAlert, buildSection, buildTodayOverview } from '@/__tests__/support/fixtures/today';
import { createErrorResponse, holdResponse } from '@/__tests__/support/inMemoryServer';
import { renderScreen } from '@/__tests__/support/renderScreen';
import { createTaskRoutes } from '@/__tests__/support/routes/tasks';
import { TodayScreen } from '@/components/today/TodayScreen';
import { PALETTES } from '@/constants/palette';
import type { TodayResponse } from '@/lib/api/generated';

const NOW = '2027-01-21T16:00:00Z';

function renderToday(overrides: Partial<TodayResponse> = {}, options = {}) {
  const routes = { 'GET /today': () => buildTodayOverview(overrides) };
  return renderScreen(<TodayScreen />, { now: NOW, routes, ...options });
}

function renderWithOverdueTask(options = {}) {
  const tasks = [buildTask({ dueAt: '2027-01-20T19:00:00Z' })];
  const routes = {
    ...createTaskRoutes(tasks),
    'GET /today': () =>
      buildTodayOverview({ overdueTasks: buildSection(tasks.filter((task) => !task.doneAt)) }),
  };
  return { ...renderToday({}, { routes, ...options }), task: tasks[0]! };
}

describe('goal card', () => {
  it('shows the signed amount against the goal', async () => {
    renderToday({ goal: { signedCents: 250_000_000, goalCents: 500_000_000, progressPct: 50 } });

    for (const text of [
      'Firmado en enero',
      '$2,500,000',
      '50%',
      'Meta $5,000,000',
      'Quedan 10 días',
    ]) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  it('says that there is no goal', async () => {
    renderToday();

    expect(await screen.findByText('Sin meta')).toBeOnTheScreen();
  });
});

describe('scope', () => {
  it('lets an admin switch to the whole agency', async () => {
    const { server } = renderToday({}, { user: ADMIN });

    await userEvent.press(screen.getByRole('tab', { name: 'Agencia' }));

    await waitFor(() =>
      expect(server.getRequests('GET /today').at(-1)?.query.scope).toBe('agency'),
    );
  });

  it('offers a broker no switch', async () => {
    renderToday();
    await screen.findByText('Sin meta');

    expect(screen.queryByRole('tab')).toBeNull();
  });
});

describe('tasks', () => {
  it('says that nothing is pending when there are none', async () => {
    renderToday();

    expect(await screen.findByText('Nada pendiente hoy')).toBeOnTheScreen();
  });

  it('lists a task due yesterday as overdue, in red', async () => {
    renderWithOverdueTask();

    expect(await screen.findByText('Venció ayer')).toHaveStyle({ color: PALETTES.light.danger });
  });

  it("orders today's tasks and meetings by time", async () => {
    renderToday({
      todayTasks: buildSection([
        buildTask({ dueAt: '2027-01-21T18:00:00Z' }),
        buildTask({ dueAt: '2027-01-21T22:00:00Z' }),
      ]),
      meetings: [buildMeeting({ startsAt: '2027-01-21T20:00:00Z' })],
    });

    const captions = await screen.findAllByText(/^\d\d:\d\d · /);

    expect(captions).toHaveLength(3);
    expect(captions[1]).toHaveTextContent(/^14:00/);
  });

  it('opens the credit of a task', async () => {
    const { task } = renderWithOverdueTask();

    await userEvent.press(await screen.findByText(task.title));

    expect(screen).toHavePathnameWithParams(`/credits/${task.creditId}?section=tasks`);
  });

  it('checks a task off before the server replies', async () => {
    const { server } = renderWithOverdueTask();
    server.setRoutes({ 'PATCH /tasks/:taskId': holdResponse });

    await userEvent.press(await screen.findByRole('checkbox'));

    expect(await screen.findByRole('checkbox', { checked: true })).toBeOnTheScreen();
  });

  it('brings a task back on undo', async () => {
    renderWithOverdueTask();
    await userEvent.press(await screen.findByRole('checkbox'));
    await screen.findByText('Nada pendiente hoy');

    await userEvent.press(screen.getByRole('button', { name: 'Deshacer' }));

    expect(await screen.findByRole('checkbox', { checked: false })).toBeOnTheScreen();
  });

  it('unchecks a task and says why when the request fails', async () => {
    const { server } = renderWithOverdueTask();
    server.setRoutes({
      'PATCH /tasks/:taskId': () => createErrorResponse(500, { message: 'No se guardó' }),
    });

    await userEvent.press(await screen.findByRole('checkbox'));

    expect(await screen.findByText('No se guardó')).toBeOnTheScreen();
    expect(await screen.findByRole('checkbox', { checked: false })).toBeOnTheScreen();
  });

  it('refuses to check a task off while offline', async () => {
    const { server } = renderWithOverdueTask({ isOffline: true });

    await userEvent.press(await screen.findByRole('checkbox'));

    expect(await screen.findByText('Necesitas conexión para hacer esto.')).toBeOnTheScreen();
    expect(server.getRequests('PATCH /tasks/:taskId')).toEqual([]);
  });
});

describe('alerts', () => {
  it.each([
    [
      'unreviewedDocuments',
      { itemCount: 3, since: '2027-01-21T15:48:00Z' },
      'INE y 2 más · hace 12 min',
    ],
    ['missingDocuments', { since: '2027-01-12T16:00:00Z' }, 'INE · hace 9 días'],
    ['expiringDocuments', { expiresOn: '2027-01-21' }, 'INE · vence hoy'],
    ['expiredLinks', { since: '2027-01-20T16:00:00Z' }, 'Falta 1 documento · venció ayer'],
    ['expiringOffers', { itemLabel: 'HSBC', expiresOn: '2027-01-20' }, 'HSBC · venció ayer'],
  ])('describes a row of %s', async (sectionKey, alertFields, expectedCaption) => {
    renderToday({ [sectionKey]: buildSection([buildAlert(alertFields)]) });

    expect(await screen.findByText(expectedCaption)).toBeOnTheScreen();
  });

  const longSection = { items: [buildAlert()], count: 51, nextCursor: 'cursor' };

  it('shows a capped count as 50+', async () => {
    renderToday({ unreviewedDocuments: longSection });

    expect(await screen.findByText('50+')).toBeOnTheScreen();
  });

  it('opens the whole list of a section', async () => {
    renderToday({ unreviewedDocuments: longSection });

    await userEvent.press(await screen.findByRole('button', { name: 'Ver todo: Por revisar' }));

    expect(screen).toHavePathnameWithParams('/today/unreviewed_documents?scope=mine');
  });
});
