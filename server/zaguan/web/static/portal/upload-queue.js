import { setWakeLock } from '../common/wake-lock.js';

/** @typedef {import('./upload-batch.js').UploadBatch} UploadBatch */

/**
 * The latest batch of each requirement, by its identifier. They run one at a time, so a dropped
 * connection loses the progress of one file only.
 *
 * @type {Map<string, UploadBatch>}
 */
export const batches = new Map();

/** @param {UploadBatch['status']} status */
function findBatch(status) {
  return Array.from(batches.values()).find((batch) => batch.status === status);
}

export function hasUnfinishedBatch() {
  return Array.from(batches.values()).some((batch) => batch.status !== 'finished');
}

/** Call whenever a batch starts to wait or stops uploading. */
export function runNextBatch() {
  if (findBatch('uploading')) return;
  const batch = findBatch('waiting');
  void setWakeLock(batch !== undefined);
  void batch?.run();
}

export function resumeBatches() {
  batches.forEach((batch) => batch.resume());
  // The browser releases the wake lock while the page is hidden.
  if (findBatch('uploading')) void setWakeLock(true);
}
