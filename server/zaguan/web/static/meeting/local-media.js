/** @param {MediaStream | null} stream */
function stopStream(stream) {
  stream?.getTracks().forEach((track) => track.stop());
}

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
  /** Increments with each camera request and on closing, which supersede a pending request. */
  cameraRequestId = 0;

  get isMicrophoneOn() {
    return this.audioTrack?.enabled ?? false;
  }

  get isCameraOn() {
    return this.videoTrack !== null;
  }

  /** The system mutes a track that it interrupts, as during a phone call. */
  get isCapturingAudio() {
    return this.isMicrophoneOn && !this.audioTrack?.muted;
  }

  /** iOS mutes the camera's track while the page is in the background. */
  get isCapturingVideo() {
    return this.isCameraOn && !this.videoTrack?.muted;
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
    this.cameraRequestId += 1;
    this.audioTrack?.stop();
    this.videoTrack?.stop();
    this.audioTrack = null;
    this.videoTrack = null;
  }

  /** @param {boolean} isOn */
  async setMicrophoneOn(isOn) {
    if (isOn && this.audioTrack?.readyState === 'ended') return this.replaceMicrophone(true);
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
    const requestId = ++this.cameraRequestId;
    const stream = isOn ? await this.requestCamera({ audio: false }) : null;
    if (requestId === this.cameraRequestId) await this.setVideoStream(stream);
    else stopStream(stream);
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
    // A track ends when its device is removed, as when a headset is unplugged.
    this.audioTrack?.addEventListener('ended', () => {
      void this.replaceMicrophone(this.isMicrophoneOn);
    });
    void this.setMicrophoneOn(isOn);
  }

  /**
   * Switches to the default microphone, or shows as muted if there is none.
   *
   * @private
   * @param {boolean} isOn
   * @returns {Promise<void>}
   */
  async replaceMicrophone(isOn) {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true }).catch(() => null);
    if (stream && this.audioTrack) return this.setAudioStream(stream, isOn);
    stopStream(stream);
    await this.setMicrophoneOn(false);
  }

  /**
   * @private
   * @param {MediaStream | null} stream
   */
  async setVideoStream(stream) {
    this.videoTrack = stream?.getVideoTracks()[0] ?? null;
    this.videoTrack?.addEventListener('ended', () => void this.setCameraOn(false));
    const devices = await navigator.mediaDevices.enumerateDevices();
    this.cameraCount = devices.filter((device) => device.kind === 'videoinput').length;
    this.dispatchEvent(new Event('change'));
  }
}
