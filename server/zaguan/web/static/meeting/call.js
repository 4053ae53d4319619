/** @import { LocalMedia } from './local-media.js' */
/** @import { Peer } from './signalling.js' */
import { Negotiation } from './negotiation.js';
import { exchangeState, joinCall, leaveCall, SignallingError } from './signalling.js';

/**
 * @typedef {'waiting' | 'connecting' | 'connected' | 'reconnecting'} CallStatus
 * @typedef {'left' | 'full' | 'closed' | 'failed'} CallOutcome
 *
 * @typedef {object} CallListener
 * @property {(status: CallStatus, peer: Peer | null) => void} onStatus
 * @property {(track: MediaStreamTrack) => void} onRemoteTrack
 */

const NEGOTIATING_POLL_INTERVAL_MS = 400;
const IDLE_POLL_INTERVAL_MS = 1500;
const NEGOTIATION_TIMEOUT_MS = 15_000;
const CONNECTION_TIMEOUT_MS = 45_000;

/** Keeps this page connected to the other participant, by polling until the call ends. */
export class Call {
  participantId = crypto.randomUUID();
  connectionId = crypto.randomUUID();
  /**
   * Null until the server has admitted this participant.
   *
   * @type {RTCIceServer[] | null}
   */
  iceServers = null;
  /** @type {Negotiation | null} */
  negotiation = null;
  /** @type {Peer | null} */
  peer = null;
  /** @type {CallOutcome | null} */
  outcome = null;
  isServerReachable = true;
  wasConnected = false;
  /**
   * When the status became "connecting" or "reconnecting"; null in any other status.
   *
   * @type {number | null}
   */
  connectingSince = null;
  negotiationStartedAt = performance.now();

  /**
   * @param {LocalMedia} media
   * @param {string | null} previousParticipantId
   * @param {CallListener} listener
   */
  constructor(media, previousParticipantId, listener) {
    this.media = media;
    this.previousParticipantId = previousParticipantId;
    this.listener = listener;
  }

  /** @returns {Promise<CallOutcome>} Resolves when the call ends. */
  async run() {
    while (!this.outcome) {
      await this.poll();
      if (this.outcome) break;
      const status = this.getStatus();
      const isStable = status === 'connected' || status === 'waiting';
      this.listener.onStatus(status, this.peer);
      if (isStable) {
        this.connectingSince = null;
        this.wasConnected = status === 'connected';
      } else {
        this.enforceTimeouts();
      }
      const isNegotiating = !isStable && this.isServerReachable;
      const interval = isNegotiating ? NEGOTIATING_POLL_INTERVAL_MS : IDLE_POLL_INTERVAL_MS;
      await new Promise((resolve) => setTimeout(resolve, interval));
    }
    // A request that was in flight when the call ended may have joined it again.
    this.end(this.outcome);
    return this.outcome;
  }

  /** @param {CallOutcome} outcome */
  end(outcome) {
    this.outcome ??= outcome;
    this.closeNegotiation();
    leaveCall(this.participantId);
  }

  async updateTracks() {
    await this.negotiation?.updateTracks();
  }

  /**
   * @private
   * @returns {CallStatus}
   */
  getStatus() {
    // Media does not pass through the API, so a connected call outlasts an outage of the API.
    if (this.negotiation?.isConnected) return 'connected';
    if (!this.isServerReachable) return 'reconnecting';
    if (!this.peer?.isPresent) return 'waiting';
    return this.wasConnected ? 'reconnecting' : 'connecting';
  }

  /** @private */
  async poll() {
    try {
      this.iceServers ??= await joinCall(this.participantId, this.previousParticipantId);
      if (this.outcome) return;
      this.peer = await exchangeState(this.participantId, this.getLocalState());
      this.isServerReachable = true;
      if (!this.outcome) await this.negotiate(this.iceServers);
    } catch (error) {
      this.handleError(error);
    }
  }

  /** @private */
  getLocalState() {
    const isConnected = this.negotiation?.isConnected ?? false;
    // A signal holds IP addresses, so it is withdrawn as soon as both sides are connected.
    const isSignalNeeded = !(isConnected && this.peer?.state.isConnected);
    return {
      connectionId: this.connectionId,
      isConnected,
      isMicrophoneOn: this.media.isCapturingAudio,
      isCameraOn: this.media.isCapturingVideo,
      signal: (isSignalNeeded && this.negotiation?.getSignal()) || null,
    };
  }

  /**
   * @private
   * @param {RTCIceServer[]} iceServers
   */
  async negotiate(iceServers) {
    const { peer } = this;
    if (!peer || (!peer.isPresent && !this.negotiation?.isConnected)) {
      if (this.negotiation) this.restartNegotiation();
      return;
    }
    if (this.negotiation?.remoteConnectionId !== peer.state.connectionId) {
      this.closeNegotiation();
      this.negotiationStartedAt = performance.now();
      this.negotiation = new Negotiation({
        localConnectionId: this.connectionId,
        remoteConnectionId: peer.state.connectionId,
        iceServers,
        media: this.media,
        onRemoteTrack: this.listener.onRemoteTrack,
      });
    }
    await this.negotiation.advance(peer.state.signal);
  }

  /**
   * @private
   * @param {unknown} error
   */
  handleError(error) {
    if (!(error instanceof SignallingError)) {
      // The negotiation timeout replaces a connection that a WebRTC error left unusable.
      console.error('WebRTC negotiation failed', error);
    } else if (error.code === 'call_full') {
      this.end('full');
    } else if (error.code === 'call_closed') {
      this.end('closed');
    } else if (error.code === 'participant_expired') {
      this.iceServers = null;
    } else {
      this.isServerReachable = false;
    }
  }

  /** @private */
  enforceTimeouts() {
    const now = performance.now();
    this.connectingSince ??= now;
    const stalledMs = now - Math.max(this.connectingSince, this.negotiationStartedAt);
    if (now - this.connectingSince > CONNECTION_TIMEOUT_MS) {
      this.end('failed');
    } else if (this.negotiation && stalledMs > NEGOTIATION_TIMEOUT_MS) {
      this.restartNegotiation();
    }
  }

  /**
   * The new identifier makes the peer replace its connection too.
   *
   * @private
   */
  restartNegotiation() {
    this.closeNegotiation();
    this.connectionId = crypto.randomUUID();
  }

  /** @private */
  closeNegotiation() {
    this.negotiation?.close();
    this.negotiation = null;
  }
}
