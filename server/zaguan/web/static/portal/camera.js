/**
 * A phone that is short of memory discards the page while the camera is open, and the photo with
 * it. The history entry outlives the page, so it records that the camera is open.
 */

const CAMERA_OPEN_STATE = 'camera-open';

/** @param {HTMLInputElement} input */
export function openCamera(input) {
  history.replaceState(CAMERA_OPEN_STATE, '');
  input.click();
}

/** @returns {boolean} Whether the camera was recorded as open. */
export function clearCameraState() {
  const wasOpen = history.state === CAMERA_OPEN_STATE;
  history.replaceState(null, '');
  return wasOpen;
}
