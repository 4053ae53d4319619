import { API_URL } from '../../dev/testEnvironment';

/** Returns an HTTP client for arranging data. It parses JSON replies and throws on a non-2xx. */
export function createApi(token?: string) {
  async function sendRequest(method: string, path: string, body?: unknown) {
    const isMultipart = body instanceof FormData;
    const response = await fetch(API_URL + path, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(body !== undefined && !isMultipart && { 'Content-Type': 'application/json' }),
      },
      body: isMultipart ? body : JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  }

  return {
    get: (path: string) => sendRequest('GET', path),
    post: (path: string, body?: unknown) => sendRequest('POST', path, body),
    put: (path: string, body?: unknown) => sendRequest('PUT', path, body),
    patch: (path: string, body?: unknown) => sendRequest('PATCH', path, body),
    delete: (path: string) => sendRequest('DELETE', path),
  };
}

export type Api = ReturnType<typeof createApi>;
