/** Entry point of the meeting page while the call is open. */
/** @import { CallOutcome } from './call.js' */
import { setWakeLock } from '../common/wake-lock.js';
import { Call } from './call.js';
import { LocalMedia } from './local-media.js';
import {
  bindAction,
  playRemoteTrack,
  renderCallStatus,
  renderCopyResult,
  renderLocalMedia,
  resumePlayback,
  showScreen,
} from './view.js';

/**
 * @typedef {object} SavedCall What a reload needs to rejoin as the user left the call.
 * @property {string} participantId
 * @property {boolean} isMicrophoneOn
 * @property {boolean} isCameraOn
 */

const media = new LocalMedia();
/** @type {Call | null} */
let activeCall = null;

// The history entry survives a reload and, unlike web storage, cannot be blocked by the browser.
/** @returns {SavedCall | null} */
function getSavedCall() {
  return history.state;
}

/** @param {Call} call */
function saveCall({ participantId }) {
  const { isMicrophoneOn, isCameraOn } = media;
  history.replaceState({ participantId, isMicrophoneOn, isCameraOn }, '');
}

/** @param {CallOutcome} outcome */
function finishCall(outcome) {
  activeCall = null;
  history.replaceState(null, '');
  void setWakeLock(false);
  media.close();
  // The server renders why the call is closed: rescheduled, cancelled or ended.
  if (outcome === 'closed') location.reload();
  else showScreen(outcome);
}

async function runCall() {
  const call = new Call(media, getSavedCall()?.participantId ?? null, {
    onStatus: renderCallStatus,
    onRemoteTrack: playRemoteTrack,
  });
  activeCall = call;
  saveCall(call);
  void setWakeLock(true);
  renderCallStatus('connecting', null);
  showScreen('call');
  const outcome = await call.run();
  if (activeCall === call) finishCall(outcome);
}

function hangUp() {
  activeCall?.end('left');
  finishCall('left');
}

async function openPreview() {
  const savedCall = getSavedCall();
  renderLocalMedia(media);
  showScreen('preview');
  try {
    await media.open(savedCall ?? { isMicrophoneOn: true, isCameraOn: true });
  } catch (error) {
    const isDenied = error instanceof DOMException && error.name === 'NotAllowedError';
    showScreen(isDenied ? 'denied' : 'unavailable');
    return;
  }
  if (savedCall) void runCall();
}

async function copyLink() {
  try {
    await navigator.clipboard.writeText(location.href);
    renderCopyResult(true);
  } catch {
    // In-app browsers often refuse access to the clipboard.
    renderCopyResult(false);
  }
}

/** Of these, Safari gained `randomUUID` last, in 15.4. */
function isBrowserSupported() {
  return Boolean(navigator.mediaDevices && window.RTCPeerConnection && 'randomUUID' in crypto);
}

media.addEventListener('change', () => {
  renderLocalMedia(media);
  if (!activeCall) return;
  saveCall(activeCall);
  void activeCall.updateTracks();
});

bindAction('join', () => void runCall());
bindAction('hang-up', hangUp);
bindAction('open-preview', openPreview);
bindAction('reload', () => location.reload());
bindAction('copy-link', copyLink);
bindAction('resume-playback', resumePlayback);
bindAction('toggle-microphone', () => media.setMicrophoneOn(!media.isMicrophoneOn));
bindAction('toggle-camera', () => media.setCameraOn(!media.isCameraOn));
bindAction('flip-camera', () => media.flipCamera());

document.addEventListener('visibilitychange', () => {
  if (document.hidden) return;
  resumePlayback();
  // The browser releases the wake lock whenever the page is hidden.
  void setWakeLock(activeCall !== null);
});

// Leaves the room but keeps the saved call, so that a reload rejoins.
window.addEventListener('pagehide', () => {
  activeCall?.end('left');
  activeCall = null;
});
window.addEventListener('pageshow', (event) => {
  if (event.persisted) location.reload();
});

if (!window.isSecureContext) showScreen('insecure');
else if (!isBrowserSupported()) showScreen('unsupported');
else void openPreview();
