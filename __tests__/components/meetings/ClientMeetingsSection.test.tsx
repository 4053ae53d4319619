import { fireEvent, screen } from 'expo-router/testing-library';

import { buildClient } from '@/__tests__/support/fixtures/clients';
import { buildMeeting } from '@/__tests__/support/fixtures/meetings';
import { renderScreen } from '@/__tests__/support/renderScreen';
import { ClientMeetingsSection } from '@/components/meetings/ClientMeetingsSection';
import type { MeetingResponse } from '@/lib/api/generated';

const NOW = '2027-01-21T18:00:00Z';

function buildMeetingsOnDays(...days: number[]) {
  return days.map((day) => buildMeeting({ startsAt: `2027-01-${day}T23:30:00Z` }));
}

function renderSection(items: MeetingResponse[]) {
  return renderScreen(<ClientMeetingsSection client={buildClient()} />, {
    now: NOW,
    routes: { 'GET /clients/:clientId/meetings': () => ({ items, nextCursor: null }) },
  });
}

it('says so when the client has no meetings', async () => {
  renderSection([]);

  expect(await screen.findByText('Aún no hay sesiones')).toBeOnTheScreen();
});

it('lists the next meeting first and past meetings last', async () => {
  renderSection(buildMeetingsOnDays(25, 22, 19, 12));

  const titles = await screen.findAllByText(/de enero$/);

  expect(titles.map((title) => title.props.children)).toEqual([
    'Viernes 22 de enero',
    'Lunes 25 de enero',
    'Martes 19 de enero',
    'Martes 12 de enero',
  ]);
});

it('shows the oldest meetings on request', async () => {
  renderSection(buildMeetingsOnDays(15, 14, 13, 12, 11));

  fireEvent.press(await screen.findByRole('button', { name: 'Ver más sesiones' }));

  expect(screen.getByText('Lunes 11 de enero')).toBeOnTheScreen();
});

it('opens the join URL from Entrar', async () => {
  const { device } = renderSection([buildMeeting()]);

  fireEvent.press(await screen.findByRole('button', { name: /^Entrar/ }));

  expect(device.linking.openUrl).toHaveBeenCalledWith('https://meet.test/abc');
});

it('offers no Entrar on a cancelled meeting', async () => {
  renderSection([buildMeeting({ cancelledAt: NOW })]);

  expect(await screen.findByText('Cancelada')).toBeOnTheScreen();
  expect(screen.queryByText('Entrar')).not.toBeOnTheScreen();
});
