/** The signalling API. Each participant repeatedly publishes its state and reads its peer's. */

/**
 * @typedef {object} Signal The local half of one negotiation.
 * @property {string} recipientConnectionId
 * @property {RTCSessionDescriptionInit} description
 * @property {RTCIceCandidateInit[]} candidates
 *
 * @typedef {object} ParticipantState
 * @property {string} connectionId Changes whenever the participant needs a new negotiation.
 * @property {boolean} isConnected
 * @property {boolean} isMicrophoneOn
 * @property {boolean} isCameraOn
 * @property {Signal | null} signal
 *
 * @typedef {{ state: ParticipantState, isPresent: boolean }} Peer
 */

const REQUEST_TIMEOUT_MS = 8000;
const PARTICIPANTS_URL = `${location.pathname}/participants`;

/** A request that failed. `code` is the API's error code, or "unreachable". */
export class SignallingError extends Error {
  /**
   * @param {string} code
   * @param {unknown} [cause]
   */
  constructor(code, cause) {
    super(`signalling request failed with code "${code}"`);
    this.code = code;
    this.cause = cause;
  }
}

/**
 * @param {'POST' | 'PUT'} method
 * @param {string} url
 * @param {object} body
 */
async function sendJson(method, url, body) {
  const controller = new AbortController();
  const timeoutId = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(url, {
      method,
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
      signal: controller.signal,
    });
    const reply = await response.json();
    if (!response.ok) throw new SignallingError(reply.code);
    return reply;
  } catch (error) {
    throw error instanceof SignallingError ? error : new SignallingError('unreachable', error);
  } finally {
    clearTimeout(timeoutId);
  }
}

/**
 * Repeating a join with the same `participantId` adds no participant.
 *
 * @param {string} participantId
 * @param {string | null} previousParticipantId The participant of this tab before a reload.
 * @returns {Promise<RTCIceServer[]>}
 */
export async function joinCall(participantId, previousParticipantId) {
  const body = { participantId, previousParticipantId };
  const { iceServers } = await sendJson('POST', PARTICIPANTS_URL, body);
  return iceServers;
}

/**
 * @param {string} participantId
 * @param {ParticipantState} state
 * @returns {Promise<Peer | null>}
 */
export async function exchangeState(participantId, state) {
  const { peer } = await sendJson('PUT', `${PARTICIPANTS_URL}/${participantId}`, state);
  return peer;
}

/**
 * Sends a beacon, which outlives the page. If it is lost, the participant times out instead.
 *
 * @param {string} participantId
 */
export function leaveCall(participantId) {
  navigator.sendBeacon(`${PARTICIPANTS_URL}/${participantId}/leave`);
}
