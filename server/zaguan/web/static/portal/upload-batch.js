import { RequestError } from './api.js';
import { validateFile } from './file-validation.js';

const PASSWORD_REQUIRED_CODE = 'pdf_password_required';
const PASSWORD_INCORRECT_CODE = 'pdf_password_incorrect';

/**
 * @typedef {object} QueuedFile
 * @property {File} file
 * @property {string} idempotencyKey Kept across retries, so a lost response stores no second copy.
 * @property {string} [password]
 */

/**
 * @typedef {object} BatchOptions
 * @property {import('./api.js').PortalApi} api
 * @property {string} requirementId
 * @property {number} maxFileBytes
 * @property {(fileName: string, errorMessage?: string) => Promise<string | undefined>} askPassword
 * @property {(batch: UploadBatch) => void} onProgress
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
 * skipped. A connection or server failure pauses the batch until `run` is called again.
 */
export class UploadBatch {
  /** @param {BatchOptions} options */
  constructor(options) {
    this.options = options;
    /** @type {'uploading' | 'paused' | 'finished'} */
    this.status = 'uploading';
    /** @type {QueuedFile[]} */
    this.queue = [];
    this.fileCount = 0;
    this.storedCount = 0;
    this.progressFraction = 0;
    /** @type {string[]} */
    this.refusalMessages = [];
    this.pauseMessage = '';
    this.abortController = new AbortController();
  }

  /** The position of the file in transfer, from 1. */
  get fileNumber() {
    return Math.min(this.fileCount, this.fileCount - this.queue.length + 1);
  }

  /** @param {File[]} files */
  async start(files) {
    for (const file of files) {
      const refusal = await validateFile(file, this.options.maxFileBytes);
      if (refusal) {
        this.recordRefusal(file, refusal);
      } else {
        this.queue.push({ file, idempotencyKey: createIdempotencyKey() });
      }
    }
    this.fileCount = this.queue.length;
    await this.run();
  }

  async run() {
    this.status = 'uploading';
    while (this.queue[0] && !this.abortController.signal.aborted) {
      const pauseMessage = await this.uploadFile(this.queue[0]);
      if (pauseMessage) {
        this.status = 'paused';
        this.pauseMessage = pauseMessage;
        this.options.onPause();
        return;
      }
      this.queue.shift();
    }
    this.finish();
  }

  cancel() {
    this.abortController.abort();
    if (this.status === 'paused') {
      this.finish();
    }
  }

  /**
   * @private
   * @param {QueuedFile} queuedFile
   * @returns {Promise<string | undefined>} The message of a failure that a retry may fix.
   */
  async uploadFile(queuedFile) {
    const { api, requirementId, askPassword } = this.options;
    const { file, idempotencyKey, password } = queuedFile;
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

      if (error.code === PASSWORD_REQUIRED_CODE || error.code === PASSWORD_INCORRECT_CODE) {
        const errorMessage = error.code === PASSWORD_INCORRECT_CODE ? error.userMessage : undefined;
        queuedFile.password = await askPassword(file.name, errorMessage);
        if (queuedFile.password !== undefined) return this.uploadFile(queuedFile);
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
  finish() {
    this.status = 'finished';
    this.options.onFinish();
  }
}
