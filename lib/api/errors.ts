import { z } from 'zod';

const CONNECTION_MESSAGE = 'No pudimos conectar con el servidor. Revisa tu conexión y reintenta.';
const TIMEOUT_MESSAGE = 'El servidor tardó demasiado en responder. Intenta de nuevo.';
const UNEXPECTED_MESSAGE = 'Algo salió mal. Intenta de nuevo en un momento.';

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fieldErrors: z.record(z.string(), z.string()).nullish(),
});

type ErrorBody = z.infer<typeof errorBodySchema>;

/** A non-2xx response. `body` is `null` when something other than the API, such as a proxy, sent it. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly status: number,
    readonly body: ErrorBody | null,
  ) {
    super(`Request failed with status ${status} and code ${body?.code ?? 'unknown'}`);
  }
}

/** A request that got no response. */
export class ConnectionError extends Error {
  override readonly name = 'ConnectionError';

  constructor(
    readonly isTimeout: boolean,
    options?: ErrorOptions,
  ) {
    super(isTimeout ? 'Request timed out' : 'Request got no response', options);
  }
}

/** A request that its caller canceled. */
export class AbortError extends Error {
  override readonly name = 'AbortError';

  constructor() {
    super('Request was aborted by its signal');
  }
}

export function parseApiError(status: number, responseText: string): ApiError {
  try {
    return new ApiError(status, errorBodySchema.parse(JSON.parse(responseText)));
  } catch {
    return new ApiError(status, null);
  }
}

/** Returns Spanish display text for any error. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ConnectionError) {
    return error.isTimeout ? TIMEOUT_MESSAGE : CONNECTION_MESSAGE;
  }
  return getErrorBody(error)?.message ?? UNEXPECTED_MESSAGE;
}

/** Returns the server's Spanish message for each invalid field, keyed by field name. */
export function getFieldErrors(error: unknown): Record<string, string> {
  return getErrorBody(error)?.fieldErrors ?? {};
}

export function getErrorCode(error: unknown): string | null {
  return getErrorBody(error)?.code ?? null;
}

/** Whether sending the same request again may succeed: true for everything but a 4xx. */
export function isRetryableError(error: unknown): boolean {
  return !(error instanceof ApiError) || error.status >= 500;
}

export function isAbortError(error: unknown): boolean {
  return error instanceof AbortError;
}

function getErrorBody(error: unknown): ErrorBody | null {
  return error instanceof ApiError ? error.body : null;
}
