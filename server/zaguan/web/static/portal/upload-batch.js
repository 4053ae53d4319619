import { RequestError } from './api.js';
import { validateFile } from './file-validation.js';
import { compressPhoto } from './photo-compression.js';

const PASSWORD_ERROR_CODES = ['pdf_password_required', 'pdf_password_incorrect'];
/** Few, because each attempt spends the client's mobile data. */
const RETRY_DELAYS_MS = [10_000, 30_000, 60_000];

/**
 * @typedef {object} QueuedFile
 * @property {File} file
 * @property {string} idempotencyKey Kept across retries, so a lost response stores no second copy.
 * @property {boolean} [hasPrompted] Whether the client typed a password for this file.
 */

/**
 * @typedef {object} BatchOptions
 * @property {import('./api.js').PortalApi} api
 * @property {string} requirementId
 * @property {number} maxFileBytes
 * @property {(fileName: string, errorMessage?: string) => Promise<string | undefined>} askPassword
 * @property {(batch: UploadBatch) => void} onProgress
 * @property {() => void} onWait Called when the batch is ready for `run`.
 * @property {() => void} onPause
 * @property {() => void} onFinish
 */

/** `crypto.randomUUID` is missing on pages served over plain HTTP. */
function createIdempotencyKey() {
  const bytes = crypto.getRandomValues(new Uint8Array(16));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/**
 * The files chosen at once for one requirement, uploaded in order. A refused file is reported and
 * skipped. A connection or server failure pauses the batch, which resumes after each of
 * `RETRY_DELAYS_MS` or when `resume` is called.
 */
export class UploadBatch {
  /** @param {BatchOptions} options */
  constructor(options) {
    this.options = options;
    /** @type {'preparing' | 'waiting' | 'uploading' | 'paused' | 'finished'} */
    this.status = 'preparing';
    /** @type {QueuedFile[]} */
    this.queue = [];
    this.fileCount = 0;
    this.storedCount = 0;
    this.progressFraction = 0;
    /** @type {string[]} */
    this.refusalMessages = [];
    this.pauseMessage = '';
    this.retryCount = 0;
    /** @type {number | undefined} */
    this.retryTimer = undefined;
    /** @type {string | undefined} Sent with the later files too, since statements share one. */
    this.password = undefined;
    this.abortController = new AbortController();
  }

  /** The position of the file in transfer, from 1. */
  get fileNumber() {
    return Math.min(this.fileCount, this.fileCount - this.queue.length + 1);
  }

  /**
   * @param {File[]} files
   * @param {{ isFromCamera: boolean }} options
   */
  async prepare(files, { isFromCamera }) {
    for (const file of files) {
      const refusal = await validateFile(file, this.options.maxFileBytes);
      if (refusal) {
        this.recordRefusal(file, refusal);
      } else {
        this.queue.push({
          file: isFromCamera ? await compressPhoto(file) : file,
          idempotencyKey: createIdempotencyKey(),
        });
      }
    }
    this.fileCount = this.queue.length;
    if (this.status === 'finished') return;
    if (this.fileCount === 0) this.finish();
    else this.wait();
  }

  resume() {
    if (this.status === 'paused') this.wait();
  }

  async run() {
    this.status = 'uploading';
    while (this.queue[0] && !this.abortController.signal.aborted) {
      const pauseMessage = await this.uploadFile(this.queue[0]);
      if (pauseMessage) {
        this.pause(pauseMessage);
        return;
      }
      this.queue.shift();
      this.retryCount = 0;
    }
    this.finish();
  }

  cancel() {
    this.abortController.abort();
    if (this.status !== 'uploading') this.finish();
  }

  /**
   * @private
   * @param {QueuedFile} queuedFile
   * @returns {Promise<string | undefined>} The message of a failure that a retry may fix.
   */
  async uploadFile(queuedFile) {
    const { api, requirementId, askPassword } = this.options;
    const { file, idempotencyKey, hasPrompted } = queuedFile;
    const { password } = this;
    const { signal } = this.abortController;
    this.setProgress(0);
    try {
      const onProgress = this.setProgress.bind(this);
      await api.uploadFile({ requirementId, file, idempotencyKey, password, signal, onProgress });
      this.storedCount += 1;
    } catch (error) {
      if (!(error instanceof RequestError)) throw error;
      if (signal.aborted) return undefined;
      if (error.isRetryable) return error.userMessage;

      if (PASSWORD_ERROR_CODES.includes(error.code ?? '')) {
        queuedFile.hasPrompted = true;
        this.password = await askPassword(file.name, hasPrompted ? error.userMessage : undefined);
        if (this.password !== undefined) return this.uploadFile(queuedFile);
        this.recordRefusal(file, 'No se subió porque necesita contraseña.');
      } else {
        this.recordRefusal(file, error.userMessage);
      }
    }
    return undefined;
  }

  /**
   * @private
   * @param {number} fraction
   */
  setProgress(fraction) {
    this.progressFraction = fraction;
    this.options.onProgress(this);
  }

  /**
   * @private
   * @param {File} file
   * @param {string} reason
   */
  recordRefusal(file, reason) {
    this.refusalMessages.push(`${file.name}: ${reason}`);
  }

  /** @private */
  wait() {
    clearTimeout(this.retryTimer);
    this.status = 'waiting';
    this.options.onWait();
  }

  /**
   * @private
   * @param {string} message
   */
  pause(message) {
    this.status = 'paused';
    this.pauseMessage = message;
    const delayMs = RETRY_DELAYS_MS[this.retryCount++];
    if (delayMs !== undefined) this.retryTimer = setTimeout(() => this.resume(), delayMs);
    this.options.onPause();
  }

  /** @private */
  finish() {
    this.status = 'finished';
    this.options.onFinish();
  }
}
