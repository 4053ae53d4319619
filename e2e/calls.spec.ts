import type { Page, Route } from '@playwright/test';

import { abortRequests, expect, test } from './support';
import { pressButton } from './support/interactions';
import {
  blockAudioUntilTap,
  createMeeting,
  expectRemoteVideo,
  getHeading,
  joinCall,
  refuseMedia,
} from './support/meetings';

/** Waits until the fake microphone's beep arrives at the page's audio element. */
async function expectRemoteAudio(page: Page) {
  const analyser = await page.locator('audio').evaluateHandle((audio: HTMLAudioElement) => {
    const context = new AudioContext();
    const node = new AnalyserNode(context, { fftSize: 32_768 });
    context.createMediaStreamSource(audio.srcObject as MediaStream).connect(node);
    return node;
  });
  const getPeakLevel = () =>
    analyser.evaluate((node) => {
      const samples = new Float32Array(node.fftSize);
      node.getFloatTimeDomainData(samples);
      return Math.max(...samples);
    });

  await expect(page.locator('audio')).toHaveJSProperty('paused', false);
  await expect.poll(getPeakLevel, { intervals: [250] }).toBeGreaterThan(0.01);
}

test.describe('a call between two pages', () => {
  let meeting: { id: string; joinUrl: string };
  let peerPage: Page;

  test.beforeEach(async ({ page, context, agency }) => {
    meeting = await createMeeting(agency.broker);
    peerPage = await context.newPage();
    await joinCall(page, meeting.joinUrl);
    await expect(getHeading(page, 'Esperando a la otra persona')).toBeVisible();
    await joinCall(peerPage, meeting.joinUrl);
    await expectRemoteVideo(page);
    await expectRemoteVideo(peerPage);
  });

  test('decodes video on both sides again after one reloads', async ({ page }) => {
    await peerPage.reload();

    await expectRemoteVideo(peerPage);
    await expectRemoteVideo(page);
  });

  test('plays audio on both sides', async ({ page }) => {
    await expectRemoteAudio(page);
    await expectRemoteAudio(peerPage);
  });

  test('keeps the microphone muted across a reload', async ({ page }) => {
    await pressButton(peerPage, 'Silenciar micrófono');
    await peerPage.reload();
    await expectRemoteVideo(peerPage);

    await expect(peerPage.getByRole('button', { name: 'Activar micrófono' })).toBeVisible();
    await expect(page.getByText('Silenció su micrófono')).toBeVisible();
  });

  test('resumes video when a camera is turned back on', async ({ page }) => {
    await pressButton(peerPage, 'Apagar cámara');
    await expect(page.getByText('La otra persona tiene la cámara apagada.')).toBeVisible();

    await pressButton(peerPage, 'Encender cámara');

    await expectRemoteVideo(page);
  });

  test('keeps sending video after a camera flip', async ({ page }) => {
    await pressButton(peerPage, 'Cambiar de cámara');

    await expect(peerPage.locator('.self-view video')).not.toHaveClass(/mirrored/);
    await expectRemoteVideo(page);
  });

  test('reports a camera that the system interrupted as off', async ({ page }) => {
    await peerPage.locator('.self-view video').evaluate((video: HTMLVideoElement) => {
      const [track] = (video.srcObject as MediaStream).getTracks();
      Object.defineProperty(track, 'muted', { value: true });
    });

    await expect(page.getByText('La otra persona tiene la cámara apagada.')).toBeVisible();
  });

  test('resumes audio that the browser paused', async ({ page }) => {
    await page.locator('audio').evaluate((audio: HTMLAudioElement) => audio.pause());

    await expect(page.locator('audio')).toHaveJSProperty('paused', false);
  });

  test('offers a button when the browser requires a tap to play audio', async ({ page }) => {
    await blockAudioUntilTap(page);

    await pressButton(page, 'Activar sonido');

    await expect(page.locator('audio')).toHaveJSProperty('paused', false);
  });

  test('refuses a third page', async ({ context }) => {
    const thirdPage = await context.newPage();

    await joinCall(thirdPage, meeting.joinUrl);

    await expect(getHeading(thirdPage, 'La sala está llena')).toBeVisible();
  });

  test('connects again after one side hangs up and returns', async ({ page }) => {
    await pressButton(peerPage, 'Colgar');
    await expect(getHeading(page, 'Esperando a la otra persona')).toBeVisible();

    await pressButton(peerPage, 'Volver a entrar');
    await pressButton(peerPage, 'Entrar a la sesión');

    await expectRemoteVideo(page);
    await expectRemoteVideo(peerPage);
  });

  test('continues while the API is unreachable', async ({ page }) => {
    await abortRequests(page);
    await page.waitForEvent('requestfailed');

    await expectRemoteVideo(page);
  });

  test('ends when the meeting is cancelled', async ({ page, agency }) => {
    await agency.broker.api.post(`/meetings/${meeting.id}/cancel`);

    await expect(getHeading(page, 'Esta sesión se canceló')).toBeVisible();
    await expect(getHeading(peerPage, 'Esta sesión se canceló')).toBeVisible();
  });
});

test('a participant who denies the camera joins with audio only', async ({
  page,
  context,
  agency,
}) => {
  const { joinUrl } = await createMeeting(agency.broker);
  const peerPage = await context.newPage();
  await refuseMedia(page, { kind: 'video' });

  await joinCall(page, joinUrl);
  await joinCall(peerPage, joinUrl);

  await expectRemoteVideo(page);
  await expectRemoteAudio(peerPage);
});

test('a join whose response was lost does not fill the call', async ({ page, context, agency }) => {
  const { joinUrl } = await createMeeting(agency.broker);
  const dropResponse = async (route: Route) => {
    await route.fetch();
    await route.abort();
  };
  await page.route('**/participants', dropResponse, { times: 1 });
  await joinCall(page, joinUrl);
  await expect(getHeading(page, 'Esperando a la otra persona')).toBeVisible();

  await joinCall(await context.newPage(), joinUrl);

  await expectRemoteVideo(page);
});
