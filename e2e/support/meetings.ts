import { expect, type Page } from '@playwright/test';

import { createClient } from './records';
import type { TestUser } from './users';

const MINUTE_MS = 60_000;

/** Creates a 30-minute meeting, and a client for it unless `clientId` is given. */
export async function createMeeting(
  user: TestUser,
  {
    startsInMin = 5,
    ...fields
  }: { startsInMin?: number; clientId?: string; creditId?: string } = {},
) {
  const clientId = fields.clientId ?? (await createClient(user)).id;
  const currentMinute = Math.floor(Date.now() / MINUTE_MS);
  return user.api.post(`/clients/${clientId}/meetings`, {
    startsAt: new Date((currentMinute + startsInMin) * MINUTE_MS),
    durationMin: 30,
    creditId: fields.creditId,
  });
}

export async function joinCall(page: Page, joinUrl: string): Promise<void> {
  await page.goto(joinUrl);
  await page.getByRole('button', { name: /^Entrar/ }).click();
}

/** Waits until the page is connected and decodes new frames of the other participant's video. */
export async function expectRemoteVideo(page: Page): Promise<void> {
  const getFrameCount = () =>
    page
      .getByLabel('Cámara de la otra persona')
      .evaluate((video: HTMLVideoElement) => video.getVideoPlaybackQuality().totalVideoFrames);

  await expect(page.getByRole('heading', { name: 'En llamada' })).toBeAttached();
  const initialFrameCount = await getFrameCount();
  await expect.poll(getFrameCount).toBeGreaterThan(initialFrameCount + 5);
}

/** Makes later page loads refuse the camera, or the microphone too, with the error `errorName`. */
export async function refuseMedia(
  page: Page,
  refusal: { kind: 'video' | 'audio'; errorName?: string },
): Promise<void> {
  await page.addInitScript(({ kind, errorName = 'NotAllowedError' }) => {
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = (constraints) =>
      constraints?.[kind]
        ? Promise.reject(new DOMException('refused by the test', errorName))
        : getUserMedia(constraints);
  }, refusal);
}

/** Leaves later page loads with no route to the other participant, as a strict firewall does. */
export async function blockPeerConnections(page: Page): Promise<void> {
  await page.addInitScript(() => {
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration?: RTCConfiguration) {
        super({ ...configuration, iceTransportPolicy: 'relay' });
      }
    };
  });
}
