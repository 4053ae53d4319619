/** Requests to the portal's routes. Every failure is a `RequestError` with a Spanish message. */

const REQUEST_TIMEOUT_MS = 20_000;
/** A slow upload may take any time, provided that it never makes no progress for this long. */
const UPLOAD_IDLE_TIMEOUT_MS = 60_000;
const NO_RESPONSE_STATUS = 0;
const INVALID_LINK_STATUS = 410;
const RETRYABLE_STATUSES = [NO_RESPONSE_STATUS, 408, 429];

const CONNECTION_MESSAGE = 'No hay conexión. Revisa tu señal y vuelve a intentarlo.';
const SERVER_MESSAGE = 'No pudimos completarlo. Vuelve a intentarlo en un momento.';

export class RequestError extends Error {
  /** @param {XMLHttpRequest} request A request that ended without a 2xx status. */
  constructor({ status, response }) {
    super(`request failed with status=${status}`);
    /** @type {string | undefined} */
    this.code = response?.code;
    /** @type {string} */
    this.userMessage =
      response?.message ?? (status === NO_RESPONSE_STATUS ? CONNECTION_MESSAGE : SERVER_MESSAGE);
    this.isRetryable = status >= 500 || RETRYABLE_STATUSES.includes(status);
  }
}

/**
 * @typedef {object} UploadOptions
 * @property {string} requirementId
 * @property {File} file
 * @property {string} idempotencyKey
 * @property {string | undefined} password
 * @property {AbortSignal} signal
 * @property {(fraction: number) => void} onProgress
 */

export class PortalApi {
  /**
   * @param {string} portalPath The page's path, `/portal/<token>`.
   * @param {() => void} onInvalidLink Called when the link has expired or was revoked.
   */
  constructor(portalPath, onInvalidLink) {
    this.portalPath = portalPath;
    this.onInvalidLink = onInvalidLink;
  }

  /** @returns {Promise<Document>} The page as the server renders it now. */
  async fetchPage() {
    const request = this.openRequest('GET', '');
    request.responseType = 'document';
    await this.sendRequest(request);
    return request.response;
  }

  recordOpening() {
    return this.sendRequest(this.openRequest('POST', '/opened'));
  }

  recordConsent() {
    return this.sendRequest(this.openRequest('POST', '/consent'));
  }

  /** @param {string} fileId */
  removeFile(fileId) {
    return this.sendRequest(this.openRequest('DELETE', `/files/${fileId}`));
  }

  /** @param {UploadOptions} options */
  async uploadFile({ requirementId, file, idempotencyKey, password, signal, onProgress }) {
    const body = new FormData();
    body.set('requirementId', requirementId);
    if (password !== undefined) {
      body.set('password', password);
    }
    body.set('file', file);

    const request = this.openRequest('POST', '/upload');
    request.timeout = 0;
    request.setRequestHeader('Idempotency-Key', idempotencyKey);

    const abortRequest = () => request.abort();
    let idleTimer = setTimeout(abortRequest, UPLOAD_IDLE_TIMEOUT_MS);
    request.upload.addEventListener('progress', ({ loaded, total }) => {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(abortRequest, UPLOAD_IDLE_TIMEOUT_MS);
      onProgress(total > 0 ? loaded / total : 0);
    });
    signal.addEventListener('abort', abortRequest);
    try {
      await this.sendRequest(request, body);
    } finally {
      clearTimeout(idleTimer);
      signal.removeEventListener('abort', abortRequest);
    }
  }

  /**
   * Uses XMLHttpRequest because `fetch` reports no upload progress.
   *
   * @private
   * @param {string} method
   * @param {string} subpath Appended to `portalPath`.
   */
  openRequest(method, subpath) {
    const request = new XMLHttpRequest();
    request.open(method, this.portalPath + subpath);
    request.responseType = 'json';
    request.timeout = REQUEST_TIMEOUT_MS;
    return request;
  }

  /**
   * @private
   * @param {XMLHttpRequest} request An opened request.
   * @param {FormData} [body]
   */
  async sendRequest(request, body) {
    await new Promise((resolve) => {
      request.addEventListener('loadend', resolve);
      request.send(body);
    });
    if (request.status === INVALID_LINK_STATUS) this.onInvalidLink();
    if (request.status < 200 || request.status >= 300) throw new RequestError(request);
  }
}
