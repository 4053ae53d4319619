import type { Page } from '@playwright/test';

import { abortRequests, expect, test } from './support';
import {
  blockPeerConnections,
  createMeeting,
  expectRemoteVideo,
  joinCall,
  refuseMedia,
} from './support/meetings';

function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name });
}

async function pressButton(page: Page, name: string) {
  await page.getByRole('button', { name }).click();
}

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
    await peerPage.addInitScript(() => {
      const camera = { kind: 'videoinput' } as MediaDeviceInfo;
      navigator.mediaDevices.enumerateDevices = async () => [camera, camera];
    });
    await peerPage.reload();
    await expectRemoteVideo(peerPage);

    await pressButton(peerPage, 'Cambiar de cámara');

    await expect(peerPage.locator('.self-view video')).not.toHaveClass(/mirrored/);
    await expectRemoteVideo(page);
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

test('a call with no network route gives up and offers a retry', async ({
  page,
  context,
  agency,
}) => {
  const { joinUrl } = await createMeeting(agency.broker);
  await context.clock.install();
  await blockPeerConnections(page);
  await joinCall(await context.newPage(), joinUrl);
  await joinCall(page, joinUrl);
  await page.waitForRequest((request) => request.postDataJSON()?.signal);

  await context.clock.fastForward('01:00');

  await expect(getHeading(page, 'No pudimos conectar la llamada')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Intentar de nuevo' })).toBeVisible();
});

test('the page of an upcoming meeting downloads its calendar event', async ({ page, agency }) => {
  const { joinUrl } = await createMeeting(agency.broker, { startsInMin: 120 });
  await page.goto(joinUrl);

  const download = page.waitForEvent('download');
  await page.getByRole('link', { name: 'Agregar a mi calendario' }).click();

  expect((await download).suggestedFilename()).toBe('sesion.ics');
});
