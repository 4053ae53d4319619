/** The microphone and camera of this device. Dispatches "change" after each change. */
export class LocalMedia extends EventTarget {
  /** @type {MediaStreamTrack | null} */
  audioTrack = null;
  /** @type {MediaStreamTrack | null} */
  videoTrack = null;
  /** @type {'user' | 'environment'} */
  facingMode = 'user';
  cameraCount = 0;
  /** Whether the last request for the camera failed. */
  isCameraUnavailable = false;

  get isMicrophoneOn() {
    return this.audioTrack?.enabled ?? false;
  }

  get isCameraOn() {
    return this.videoTrack !== null;
  }

  /**
   * Opens both devices with one permission prompt, or the microphone alone if that fails.
   *
   * @param {{ isMicrophoneOn: boolean, isCameraOn: boolean }} preferences
   * @throws {DOMException} If the microphone is denied or unavailable.
   */
  async open({ isMicrophoneOn, isCameraOn }) {
    const stream =
      (isCameraOn ? await this.requestCamera({ audio: true }) : null) ??
      (await navigator.mediaDevices.getUserMedia({ audio: true }));
    this.setAudioStream(stream, isMicrophoneOn);
    await this.setVideoStream(stream);
  }

  close() {
    this.audioTrack?.stop();
    this.videoTrack?.stop();
    this.audioTrack = null;
    this.videoTrack = null;
  }

  /** @param {boolean} isOn */
  setMicrophoneOn(isOn) {
    if (this.audioTrack) this.audioTrack.enabled = isOn;
    this.dispatchEvent(new Event('change'));
  }

  /**
   * Releases the camera when it is off, so that its indicator light goes out.
   *
   * @param {boolean} isOn
   */
  async setCameraOn(isOn) {
    // Most phones cannot open a second camera while the first one is running.
    this.videoTrack?.stop();
    await this.setVideoStream(isOn ? await this.requestCamera({ audio: false }) : null);
  }

  async flipCamera() {
    this.facingMode = this.facingMode === 'user' ? 'environment' : 'user';
    await this.setCameraOn(true);
  }

  /**
   * @private
   * @param {{ audio: boolean }} constraints
   * @returns {Promise<MediaStream | null>} Null if a device is denied, absent or busy.
   */
  async requestCamera({ audio }) {
    const stream = await navigator.mediaDevices
      .getUserMedia({ audio, video: { facingMode: this.facingMode } })
      .catch(() => null);
    this.isCameraUnavailable = stream === null;
    return stream;
  }

  /**
   * @private
   * @param {MediaStream} stream
   * @param {boolean} isOn
   */
  setAudioStream(stream, isOn) {
    this.audioTrack = stream.getAudioTracks()[0] ?? null;
    // A track ends when its device goes away, as when a headset is unplugged.
    this.audioTrack?.addEventListener('ended', () => void this.replaceMicrophone());
    this.setMicrophoneOn(isOn);
  }

  /**
   * Switches to the default microphone, or shows as muted if there is none.
   *
   * @private
   */
  async replaceMicrophone() {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true }).catch(() => null);
    if (stream && this.audioTrack) return this.setAudioStream(stream, this.isMicrophoneOn);
    stream?.getTracks().forEach((track) => track.stop());
    this.setMicrophoneOn(false);
  }

  /**
   * @private
   * @param {MediaStream | null} stream
   */
  async setVideoStream(stream) {
    this.videoTrack = stream?.getVideoTracks()[0] ?? null;
    this.videoTrack?.addEventListener('ended', () => void this.setCameraOn(false));
    // The user may have hung up while the camera was opening.
    if (!this.audioTrack) return this.close();

    const devices = await navigator.mediaDevices.enumerateDevices();
    this.cameraCount = devices.filter((device) => device.kind === 'videoinput').length;
    this.dispatchEvent(new Event('change'));
  }
}
