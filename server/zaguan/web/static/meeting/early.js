/** Reloads the page of an upcoming meeting when its call opens. */
import { getElement } from '../common/dom.js';

const CHECK_INTERVAL_MS = 1000;

// The delay comes from the server, so a wrong clock on the phone does not matter.
const { opensInSeconds } = getElement(document, '[data-opens-in-seconds]', HTMLElement).dataset;
const opensAt = Date.now() + Number(opensInSeconds) * 1000;

// An interval, because a single timeout is suspended while the phone sleeps.
const intervalId = setInterval(() => {
  if (Date.now() < opensAt) return;
  clearInterval(intervalId);
  location.reload();
}, CHECK_INTERVAL_MS);
