/** @import { LocalMedia } from './local-media.js' */
/** @import { Signal } from './signalling.js' */

/** The server refuses a signal with more candidates. */
const MAX_CANDIDATE_COUNT = 64;

/**
 * One RTCPeerConnection between two connection identifiers. It is never renegotiated: when either
 * identifier changes, both participants replace it. The lower identifier makes the offer.
 */
export class Negotiation {
  /** @type {RTCIceCandidateInit[]} */
  localCandidates = [];
  remoteCandidateCount = 0;

  /**
   * @param {object} options
   * @param {string} options.localConnectionId
   * @param {string} options.remoteConnectionId
   * @param {RTCIceServer[]} options.iceServers
   * @param {LocalMedia} options.media
   * @param {(track: MediaStreamTrack) => void} options.onRemoteTrack
   */
  constructor({ localConnectionId, remoteConnectionId, iceServers, media, onRemoteTrack }) {
    this.localConnectionId = localConnectionId;
    this.remoteConnectionId = remoteConnectionId;
    this.media = media;
    this.connection = new RTCPeerConnection({ iceServers, bundlePolicy: 'max-bundle' });
    this.connection.addEventListener('track', ({ track }) => onRemoteTrack(track));
    this.connection.addEventListener('icecandidate', ({ candidate }) => {
      if (candidate?.candidate && this.localCandidates.length < MAX_CANDIDATE_COUNT) {
        this.localCandidates.push(candidate.toJSON());
      }
    });
  }

  get isConnected() {
    return this.connection.connectionState === 'connected';
  }

  /** @returns {Signal | null} */
  getSignal() {
    const description = this.connection.localDescription;
    if (!description) return null;
    return {
      recipientConnectionId: this.remoteConnectionId,
      description: description.toJSON(),
      candidates: this.localCandidates,
    };
  }

  /**
   * Takes every step that `remoteSignal` allows. Repeating a call has no effect.
   *
   * @param {Signal | null} remoteSignal
   */
  async advance(remoteSignal) {
    const { connection } = this;
    const isOfferer = this.localConnectionId < this.remoteConnectionId;
    if (isOfferer && !connection.localDescription) {
      // Both kinds are always negotiated, so that the camera can be turned on later.
      connection.addTransceiver('audio');
      connection.addTransceiver('video');
      await this.describeLocalMedia();
    }
    if (remoteSignal?.recipientConnectionId !== this.localConnectionId) return;

    if (!connection.remoteDescription) {
      await connection.setRemoteDescription(remoteSignal.description);
      if (!isOfferer) await this.describeLocalMedia();
    }
    for (const candidate of remoteSignal.candidates.slice(this.remoteCandidateCount)) {
      this.remoteCandidateCount += 1;
      await connection.addIceCandidate(candidate);
    }
  }

  /** Sends the current microphone and camera tracks. */
  async updateTracks() {
    const { audioTrack, videoTrack } = this.media;
    for (const { sender, receiver } of this.connection.getTransceivers()) {
      await sender.replaceTrack(receiver.track.kind === 'audio' ? audioTrack : videoTrack);
    }
  }

  close() {
    this.connection.close();
  }

  /** @private */
  async describeLocalMedia() {
    for (const transceiver of this.connection.getTransceivers()) {
      transceiver.direction = 'sendrecv';
    }
    await this.updateTracks();
    await this.connection.setLocalDescription();
  }
}
