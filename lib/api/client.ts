import { AbortError, ConnectionError, parseApiError, type ApiError } from './errors';
import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 15_000;
const GATEWAY_ERROR_STATUSES = [502, 503, 504];

export interface ApiClientOptions {
  baseUrl: string;
  fetch: (request: Request, init: RequestInit) => Promise<Response>;
  getToken: () => string | null;
  /** Called when the server rejects the token that `getToken` currently returns. */
  onUnauthorized: () => void;
  onReachabilityChange: (isReachable: boolean) => void;
}

/** The part of a response that `fetch` and the native uploader have in common. */
interface HttpResponse {
  status: number;
  text: () => Promise<string>;
}

interface SendOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
}

let configuredOptions: ApiClientOptions | null = null;

export function configureApiClient(options: ApiClientOptions): void {
  configuredOptions = options;
  client.setConfig({
    baseUrl: options.baseUrl.replace(/\/+$/, ''),
    // The generated client always passes a single `Request`.
    fetch: (request) => fetchFromApi(request as Request, { signal: (request as Request).signal }),
  });
}

export function getApiUrl(path: string, query?: Record<string, unknown>): string {
  return client.buildUrl({ url: path, query, baseUrl: client.getConfig().baseUrl });
}

/** Returns an expo-image `source` for a route that needs the session. Memoize it per `path`. */
export function getAuthenticatedSource(path: string): {
  uri: string;
  headers: Record<string, string>;
} {
  return { uri: getApiUrl(path), headers: buildAuthHeaders(getOptions().getToken()) };
}

export function fetchFromApi(request: Request, options: SendOptions = {}): Promise<Response> {
  const { fetch } = getOptions();
  return sendRequest((authHeaders, signal) => {
    Object.entries(authHeaders).forEach(([name, value]) => request.headers.set(name, value));
    return fetch(request, { signal });
  }, options);
}

/**
 * Runs `send` with the session's headers and a timeout, and resolves to its 2xx response.
 * Rejects with `ApiError`, `ConnectionError` or `AbortError`.
 */
export async function sendRequest<TResponse extends HttpResponse>(
  send: (authHeaders: Record<string, string>, signal: AbortSignal) => Promise<TResponse>,
  { signal, timeoutMs = REQUEST_TIMEOUT_MS }: SendOptions,
): Promise<TResponse> {
  const { getToken, onUnauthorized, onReachabilityChange } = getOptions();
  const token = getToken();
  const timeoutSignal = AbortSignal.timeout(timeoutMs);

  let response: TResponse;
  try {
    response = await send(
      buildAuthHeaders(token),
      signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal,
    );
  } catch (cause) {
    if (signal?.aborted) {
      throw new AbortError();
    }
    onReachabilityChange(false);
    throw new ConnectionError(timeoutSignal.aborted, { cause });
  }

  if (response.status < 300) {
    onReachabilityChange(true);
    return response;
  }

  const error = parseApiError(response.status, await response.text());
  onReachabilityChange(!isGatewayError(error));
  // A late reply to a previous session's request must not end the current session.
  if (error.status === 401 && token !== null && token === getToken()) {
    onUnauthorized();
  }
  throw error;
}

function isGatewayError(error: ApiError): boolean {
  return error.body === null && GATEWAY_ERROR_STATUSES.includes(error.status);
}

function buildAuthHeaders(token: string | null): Record<string, string> {
  return token === null ? {} : { Authorization: `Bearer ${token}` };
}

function getOptions(): ApiClientOptions {
  if (configuredOptions === null) {
    throw new Error('configureApiClient must be called before the first request');
  }
  return configuredOptions;
}
