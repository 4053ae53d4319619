/** @type {Promise<WakeLockSentinel | null> | null} */
let wakeLockRequest = null;

/**
 * Keeps the screen on, because a locked phone suspends the page and its connections.
 * Has no effect where the browser lacks the API or refuses the request.
 *
 * @param {boolean} isOn
 */
export async function setWakeLock(isOn) {
  const previousRequest = wakeLockRequest;
  wakeLockRequest = isOn ? navigator.wakeLock?.request('screen').catch(() => null) : null;
  await (await previousRequest)?.release();
}
