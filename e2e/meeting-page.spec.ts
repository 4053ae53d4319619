import { addMinutes } from 'date-fns';

import { expect, test } from './support';
import { pressButton } from './support/interactions';
import {
  createMeeting,
  getHeading,
  joinWithUnresponsivePeer,
  refuseMedia,
} from './support/meetings';

test('a camera that is turned off during a flip stays off', async ({ page, agency }) => {
  await page.goto((await createMeeting(agency.broker)).joinUrl);
  await expect(page.getByRole('button', { name: 'Cambiar de cámara' })).toBeVisible();
  const request = await page.evaluateHandle(async () => {
    const stream = await navigator.mediaDevices.getUserMedia({ video: true });
    const { promise, resolve } = Promise.withResolvers<MediaStream>();
    navigator.mediaDevices.getUserMedia = () => promise;
    return { stream, resolve };
  });

  await pressButton(page, 'Cambiar de cámara');
  await pressButton(page, 'Apagar cámara');
  await request.evaluate(({ stream, resolve }) => resolve(stream));

  expect(await request.evaluate(({ stream }) => stream.active)).toBe(false);
  await expect(page.getByRole('button', { name: 'Encender cámara' })).toBeVisible();
});

test('a call holds a wake lock until it ends', async ({ page, agency }) => {
  await page.goto((await createMeeting(agency.broker)).joinUrl);
  const wakeLock = await page.evaluateHandle(() => {
    const state = { isHeld: false };
    navigator.wakeLock.request = async () => {
      state.isHeld = true;
      return { release: async () => void (state.isHeld = false) } as WakeLockSentinel;
    };
    return state;
  });

  await pressButton(page, 'Entrar a la sesión');
  await expect.poll(() => wakeLock.jsonValue()).toEqual({ isHeld: true });

  await pressButton(page, 'Colgar');
  await expect.poll(() => wakeLock.jsonValue()).toEqual({ isHeld: false });
});

test.describe('a browser that denies the microphone', () => {
  let joinUrl: string;

  test.beforeEach(async ({ page, agency }) => {
    ({ joinUrl } = await createMeeting(agency.broker));
    await refuseMedia(page, { kind: 'audio' });
    await page.goto(joinUrl);
  });

  test('reloads the page to prompt again', async ({ page }) => {
    const navigation = page.waitForRequest((request) => request.isNavigationRequest());

    await pressButton(page, 'Intentar de nuevo');

    expect((await navigation).url()).toBe(joinUrl);
  });

  test('copies the link for another browser', async ({ page, context }) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);

    await pressButton(page, 'Copiar liga');

    await expect(page.getByRole('button', { name: 'Liga copiada' })).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(joinUrl);
  });

  test('shows the link when the clipboard is denied too', async ({ page }) => {
    await page.evaluate(() => {
      navigator.clipboard.writeText = () => Promise.reject(new DOMException('', 'NotAllowedError'));
    });

    await pressButton(page, 'Copiar liga');

    await expect(page.getByRole('status')).toContainText(joinUrl);
  });
});

test('a call that does not connect times out and offers a retry', async ({ page, agency }) => {
  await joinWithUnresponsivePeer(page, (await createMeeting(agency.broker)).joinUrl);

  await page.clock.fastForward('01:00');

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

test('the page of an upcoming meeting reloads when its call opens', async ({ page, agency }) => {
  const { id, joinUrl } = await createMeeting(agency.broker, { startsInMin: 120 });
  await page.clock.install();
  await page.goto(joinUrl);
  // The server's clock cannot be advanced, so the meeting moves instead.
  const startsAt = addMinutes(new Date(), 5);
  await agency.broker.api.put(`/meetings/${id}`, { startsAt, durationMin: 30 });

  await page.clock.fastForward('01:45:01');

  await expect(page.getByRole('button', { name: 'Entrar a la sesión' })).toBeEnabled();
});
