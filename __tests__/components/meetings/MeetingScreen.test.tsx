import { act, screen } from 'expo-router/testing-library';

import { buildMeeting } from '@/__tests__/support/fixtures/meetings';
import { pressButton } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/renderScreen';
import { MeetingScreen } from '@/components/meetings/MeetingScreen';

async function renderMeeting({ now = '2027-01-21T18:00:00Z' } = {}) {
  let meeting = buildMeeting();
  const result = renderScreen(<MeetingScreen />, {
    now,
    params: { meetingId: meeting.id },
    routes: {
      'GET /meetings/:meetingId': () => meeting,
      'POST /meetings/:meetingId/cancel': () => (meeting = { ...meeting, cancelledAt: now }),
    },
  });
  await screen.findByText('17:30 a 18:00');
  return result;
}

it('shares the link inside the message', async () => {
  const { device } = await renderMeeting();

  await pressButton('Compartir');

  expect(device.sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining('https://meet.test/abc'),
  );
});

it('copies the link alone', async () => {
  const { device } = await renderMeeting();

  await pressButton('Copiar');

  expect(device.clipboard.copyText).toHaveBeenCalledWith('https://meet.test/abc');
});

it('writes the client a WhatsApp message with the date', async () => {
  const { device } = await renderMeeting();

  await pressButton('Enviar por WhatsApp');

  const url = new URL(device.linking.openUrl.mock.calls[0]![0]);
  expect(url.pathname).toBe('/525555500142');
  expect(url.searchParams.get('text')).toContain('el jueves 21 de enero a las 17:30');
});

it('adds the calendar event only when asked', async () => {
  const { device } = await renderMeeting();
  expect(device.calendar.addEvent).not.toHaveBeenCalled();

  await pressButton('Agregar a mi calendario');

  expect(device.calendar.addEvent).toHaveBeenCalledWith(
    expect.objectContaining({
      startsAt: new Date('2027-01-21T23:30:00Z'),
      endsAt: new Date('2027-01-22T00:00:00Z'),
      url: 'https://meet.test/abc',
    }),
  );
});

it('explains a denied calendar permission', async () => {
  const { device } = await renderMeeting();
  device.calendar.addEvent.mockResolvedValue('denied');

  await pressButton('Agregar a mi calendario');

  expect(await screen.findByText(/no tiene permiso para usar tu calendario/)).toBeOnTheScreen();
});

it('offers to join once the call opens', async () => {
  const { device } = await renderMeeting({ now: '2027-01-21T23:14:00Z' });

  await act(() => jest.advanceTimersByTimeAsync(90_000));
  await pressButton('Entrar');

  expect(device.linking.openUrl).toHaveBeenCalledWith('https://meet.test/abc');
});

it('withdraws the link after a confirmed cancellation', async () => {
  await renderMeeting();

  await pressButton('Cancelar sesión');
  await pressButton('Sí, cancelarla');

  expect(await screen.findByText('Esta sesión se canceló')).toBeOnTheScreen();
  expect(screen.queryByText('https://meet.test/abc')).not.toBeOnTheScreen();
});
