/** @import { CallStatus } from './call.js' */
/** @import { LocalMedia } from './local-media.js' */
/** @import { Peer } from './signalling.js' */
import { getElement } from '../common/dom.js';

/**
 * @typedef {'preview' | 'call' | 'denied' | 'unavailable' | 'insecure' | 'unsupported' | 'full'
 *   | 'failed' | 'left'} ScreenName
 */

/** @type {Record<CallStatus, [heading: string, hint: string]>} */
const STATUS_TEXTS = {
  waiting: ['Esperando a la otra persona', 'La llamada empieza sola en cuanto entre.'],
  connecting: ['Conectando…', 'Esto toma unos segundos.'],
  reconnecting: ['Reconectando…', 'Se interrumpió la conexión. No cierres esta página.'],
  connected: ['En llamada', 'La otra persona tiene la cámara apagada.'],
};

const callScreen = getElement(document, '[data-screen="call"]', HTMLElement);
const remoteAudio = getElement(callScreen, '#remote-audio', HTMLAudioElement);

/**
 * @param {string} selector
 * @param {boolean} isVisible
 */
function setVisible(selector, isVisible) {
  for (const element of document.querySelectorAll(selector)) {
    element.toggleAttribute('hidden', !isVisible);
  }
}

/**
 * @param {string} selector
 * @param {string} text
 */
function setText(selector, text) {
  const element = getElement(document, selector, HTMLElement);
  // Rewriting the same text would make a screen reader announce it again.
  if (element.textContent !== text) element.textContent = text;
}

/**
 * @param {HTMLMediaElement} element
 * @param {MediaStreamTrack | null} track
 */
function playTrack(element, track) {
  const stream = element.srcObject;
  if (stream instanceof MediaStream && stream.getTracks()[0] === track) return;
  element.srcObject = track && new MediaStream([track]);
}

/**
 * Safari pauses an element that is hidden or interrupted, as by a phone call, and never resumes it.
 * An element stays paused if the browser requires a tap to play it.
 */
export function resumePlayback() {
  const elements = [...document.querySelectorAll('video'), remoteAudio];
  const pausedElements = elements.filter(
    (element) => element.srcObject && element.paused && !element.closest('[hidden]'),
  );
  void Promise.allSettled(pausedElements.map((element) => element.play()));
}

/** @param {ScreenName} name */
export function showScreen(name) {
  const screen = getElement(document, `[data-screen="${name}"]`, HTMLElement);
  if (!screen.hidden) return;
  setVisible('[data-screen]', false);
  screen.hidden = false;
  resumePlayback();
  getElement(screen, 'h1', HTMLElement).focus();
}

/**
 * Runs `handler` on a click of any button for `action`, and ignores clicks until it settles.
 *
 * @param {string} action
 * @param {() => void | Promise<void>} handler
 */
export function bindAction(action, handler) {
  let isRunning = false;
  for (const button of document.querySelectorAll(`[data-action="${action}"]`)) {
    button.addEventListener('click', async () => {
      if (isRunning) return;
      isRunning = true;
      try {
        await handler();
      } finally {
        isRunning = false;
      }
    });
  }
}

/** @param {LocalMedia} media */
export function renderLocalMedia(media) {
  const isOpen = media.audioTrack !== null;
  for (const video of document.querySelectorAll('video')) {
    if (!video.matches('.local-video')) continue;
    playTrack(video, media.videoTrack);
    video.classList.toggle('mirrored', media.facingMode === 'user');
  }
  for (const button of document.querySelectorAll('[data-needs-media]')) {
    button.toggleAttribute('disabled', !isOpen);
  }
  setVisible('[data-when="media-pending"]', !isOpen);
  setVisible('[data-when="microphone-on"]', !isOpen || media.isMicrophoneOn);
  setVisible('[data-when="microphone-off"]', isOpen && !media.isMicrophoneOn);
  setVisible('[data-when="camera-on"]', !isOpen || media.isCameraOn);
  setVisible('[data-when="camera-off"]', isOpen && !media.isCameraOn);
  setVisible('[data-when="camera-unavailable"]', isOpen && media.isCameraUnavailable);
  setVisible('[data-action="flip-camera"]', media.isCameraOn && media.cameraCount > 1);
}

/**
 * Audio has its own element, because a video element stays silent until its first frame.
 *
 * @param {MediaStreamTrack} track
 */
export function playRemoteTrack(track) {
  playTrack(getElement(callScreen, `#remote-${track.kind}`, HTMLMediaElement), track);
}

/**
 * @param {CallStatus} status
 * @param {Peer | null} peer
 */
export function renderCallStatus(status, peer) {
  const isConnected = status === 'connected';
  const [heading, hint] = STATUS_TEXTS[status];
  const hasRemoteVideo = isConnected && peer?.state.isCameraOn === true;
  callScreen.dataset.status = status;
  callScreen.classList.toggle('has-remote-video', hasRemoteVideo);
  setText('#call-status', heading);
  setText('#call-hint', hasRemoteVideo ? '' : hint);
  setVisible('#remote-muted', isConnected && peer?.state.isMicrophoneOn === false);
  resumePlayback();
  setVisible('[data-action="resume-playback"]', isConnected && remoteAudio.paused);
}

/** @param {boolean} isCopied False shows the link, so that the user can select it. */
export function renderCopyResult(isCopied) {
  setVisible('[data-when="link-not-copied"]', !isCopied);
  setVisible('[data-when="link-copied"]', isCopied);
  setVisible('[data-when="copy-failed"]', !isCopied);
}
