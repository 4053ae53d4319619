import { expect, type Locator, type Page } from '@playwright/test';
import { addMinutes, startOfMinute } from 'date-fns';

import { addCalendarDays, combineDateAndTime, getToday } from '../../lib/domain/dates';
import { pressButton } from './interactions';
import { createClient } from './records';
import type { TestUser } from './users';

const MIN_DECODED_FRAME_COUNT = 5;
// The lower identifier makes the offer.
const HIGHEST_CONNECTION_ID = 'ffffffff-ffff-4fff-bfff-ffffffffffff';

interface MeetingOptions {
  /** An ISO timestamp. It overrides `startsInMin`. */
  startsAt?: string;
  startsInMin?: number;
  clientId?: string;
  creditId?: string;
}

/** Returns `time` in Mexico City, `dayCount` days from today, as an ISO timestamp. */
export function getFutureStart(time: string, dayCount = 1): string {
  return combineDateAndTime(addCalendarDays(getToday(), dayCount), time);
}

/** Creates a 30-minute meeting, and a client for it unless `clientId` is given. */
export async function createMeeting(
  user: TestUser,
  { startsInMin = 5, ...options }: MeetingOptions = {},
) {
  const clientId = options.clientId ?? (await createClient(user)).id;
  return user.api.post(`/clients/${clientId}/meetings`, {
    startsAt: options.startsAt ?? addMinutes(startOfMinute(new Date()), startsInMin),
    durationMin: 30,
    creditId: options.creditId,
  });
}

export function getHeading(page: Page, name: string): Locator {
  return page.getByRole('heading', { name });
}

export async function joinCall(page: Page, joinUrl: string): Promise<void> {
  await page.goto(joinUrl);
  await pressButton(page, /^Entrar/);
}

/** Waits until the page is connected and decodes new frames of the other participant's video. */
export async function expectRemoteVideo(page: Page): Promise<void> {
  const getFrameCount = () =>
    page
      .getByLabel('Cámara de la otra persona')
      .evaluate((video: HTMLVideoElement) => video.getVideoPlaybackQuality().totalVideoFrames);

  await expect(getHeading(page, 'En llamada')).toBeAttached();
  let lowestFrameCount = Infinity;
  await expect
    .poll(async () => {
      const frameCount = await getFrameCount();
      // The count restarts from zero when a new connection replaces the track.
      lowestFrameCount = Math.min(lowestFrameCount, frameCount);
      return frameCount - lowestFrameCount;
    })
    .toBeGreaterThan(MIN_DECODED_FRAME_COUNT);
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

/** Joins with a fake clock, and resolves once the page has sent an offer that gets no answer. */
export async function joinWithUnresponsivePeer(page: Page, joinUrl: string): Promise<void> {
  const state = { connectionId: HIGHEST_CONNECTION_ID, isConnected: false, signal: null };
  await page.route('**/participants/*', (route) =>
    route.fulfill({ json: { peer: { state, isPresent: true } } }),
  );
  await page.clock.install();
  const offerRequest = page.waitForRequest((request) => request.postDataJSON()?.signal);
  await joinCall(page, joinUrl);
  await offerRequest;
}

/** Pauses the other participant's audio, and rejects `play` until the next tap. */
export async function blockAudioUntilTap(page: Page): Promise<void> {
  await page.locator('audio').evaluate((audio: HTMLAudioElement) => {
    audio.play = () => Promise.reject(new DOMException('refused by the test', 'NotAllowedError'));
    audio.pause();
    addEventListener('click', () => Reflect.deleteProperty(audio, 'play'), { capture: true });
  });
}
