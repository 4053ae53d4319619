/** Entry point of the meeting page while the call is open. */
import { Call } from './call.js';
import { LocalMedia } from './local-media.js';
import {
  bindAction,
  playRemoteTrack,
  renderCallStatus,
  renderLocalMedia,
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

/** @param {string | undefined} participantId Undefined erases the saved call. */
function saveCall(participantId) {
  const { isMicrophoneOn, isCameraOn } = media;
  history.replaceState(participantId ? { participantId, isMicrophoneOn, isCameraOn } : null, '');
}

/** @param {'left' | 'full' | 'failed' | 'closed'} outcome */
function finishCall(outcome) {
  activeCall = null;
  saveCall(undefined);
  media.close();
  // The server renders why the call is closed: rescheduled, cancelled or ended.
  if (outcome === 'closed') location.reload();
  else showScreen(outcome);
}

async function runCall() {
  const call = new Call(media, getSavedCall()?.participantId ?? null, {
    onJoin: saveCall,
    onStatus: renderCallStatus,
    onRemoteTrack: playRemoteTrack,
  });
  activeCall = call;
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

media.addEventListener('change', () => {
  renderLocalMedia(media);
  if (!activeCall) return;
  saveCall(getSavedCall()?.participantId);
  void activeCall.updateTracks();
});

bindAction('join', () => void runCall());
bindAction('hang-up', hangUp);
bindAction('open-preview', openPreview);
bindAction('toggle-microphone', () => media.setMicrophoneOn(!media.isMicrophoneOn));
bindAction('toggle-camera', () => media.setCameraOn(!media.isCameraOn));
bindAction('flip-camera', () => media.flipCamera());

// Leaves the room but keeps the saved call, so that a reload rejoins.
window.addEventListener('pagehide', () => {
  activeCall?.end('left');
  activeCall = null;
});
window.addEventListener('pageshow', (event) => {
  if (event.persisted) location.reload();
});

if (!window.isSecureContext) showScreen('insecure');
else if (!navigator.mediaDevices || !window.RTCPeerConnection) showScreen('unsupported');
else void openPreview();
