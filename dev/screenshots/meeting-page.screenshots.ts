import type { Page } from '@playwright/test';

import {
  blockAudioUntilTap,
  createMeeting,
  expectRemoteVideo,
  getFutureStart,
  joinCall,
  joinWithUnresponsivePeer,
  refuseMedia,
} from '../../e2e/support/meetings';
import { abortRequests, API_URL, captureScreen, expect, test } from './support';

async function captureState(page: Page, name: string, heading: string) {
  await expect(page.getByRole('heading', { name: heading })).toBeAttached();
  await page.bringToFront();
  await captureScreen(page, `meeting-page-${name}`);
}

test('a link whose call is not open', async ({ page, agency: { broker } }) => {
  const meeting = await createMeeting(broker, { startsAt: getFutureStart('17:30') });
  await page.goto(meeting.joinUrl);
  await captureState(page, 'early', 'Cómo entrar');

  await broker.api.post(`/meetings/${meeting.id}/cancel`);
  await page.reload();
  await captureState(page, 'cancelled', 'Esta sesión se canceló');

  await page.goto(`${API_URL}/meet/unknown`);
  await captureState(page, 'unknown', 'No encontramos esta sesión');
});

test('an ended meeting', async ({ page, sampleBroker }) => {
  const { items: clients } = await sampleBroker.api.get('/clients?q=angela+nunez');
  const { items: meetings } = await sampleBroker.api.get(`/clients/${clients[0].id}/meetings`);
  await page.goto(meetings.at(-1).joinUrl);
  await captureState(page, 'ended', 'Esta sesión ya terminó');
});

test('the preview and its refusals', async ({ page, agency }) => {
  await page.goto((await createMeeting(agency.broker)).joinUrl);
  await expect(page.getByRole('button', { name: 'Entrar a la sesión' })).toBeEnabled();
  await captureState(page, 'preview', 'Sesión con');

  await refuseMedia(page, { kind: 'video' });
  await page.reload();
  await expect(page.getByRole('button', { name: 'Entrar solo con audio' })).toBeEnabled();
  await captureState(page, 'audio-only', 'Sesión con');

  await refuseMedia(page, { kind: 'audio' });
  await page.reload();
  await captureState(page, 'denied', 'Falta permiso');

  await refuseMedia(page, { kind: 'audio', errorName: 'NotReadableError' });
  await page.reload();
  await captureState(page, 'unavailable', 'No pudimos usar tu micrófono');

  await page.addInitScript('navigator.mediaDevices.getUserMedia = () => new Promise(() => {})');
  await page.reload();
  await captureState(page, 'permission-prompt', 'Sesión con');

  await page.addInitScript('delete window.RTCPeerConnection');
  await page.reload();
  await captureState(page, 'unsupported', 'Este navegador no permite');

  await page.addInitScript("Object.defineProperty(window, 'isSecureContext', { value: false })");
  await page.reload();
  await captureState(page, 'insecure', 'conexión segura');
});

test('a call', async ({ page, context, agency }) => {
  const { joinUrl } = await createMeeting(agency.broker);
  await joinCall(page, joinUrl);
  await captureState(page, 'waiting', 'Esperando a la otra persona');

  const restoreRequests = await abortRequests(page, /\/participants/);
  await captureState(page, 'reconnecting', 'Reconectando');
  await restoreRequests();

  const peerPage = await context.newPage();
  await joinCall(peerPage, joinUrl);
  await expectRemoteVideo(page);
  await captureState(page, 'in-call', 'En llamada');

  await blockAudioUntilTap(page);
  await expect(page.getByRole('button', { name: 'Activar sonido' })).toBeVisible();
  await captureState(page, 'audio-blocked', 'En llamada');

  for (const participantPage of [page, peerPage]) {
    await participantPage.getByRole('button', { name: 'Apagar cámara' }).click();
    await participantPage.getByRole('button', { name: 'Silenciar micrófono' }).click();
  }
  await expect(page.getByText('Silenció su micrófono')).toBeVisible();
  await captureState(page, 'muted', 'En llamada');

  const thirdPage = await context.newPage();
  await joinCall(thirdPage, joinUrl);
  await captureState(thirdPage, 'full', 'La sala está llena');

  await page.getByRole('button', { name: 'Colgar' }).click();
  await captureState(page, 'left', 'Saliste de la sesión');
});

test('a call that cannot connect', async ({ page, agency }) => {
  await joinWithUnresponsivePeer(page, (await createMeeting(agency.broker)).joinUrl);
  await captureState(page, 'connecting', 'Conectando');

  await page.clock.fastForward('01:00');
  await captureState(page, 'failed', 'No pudimos conectar la llamada');
});
