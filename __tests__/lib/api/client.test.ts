import { createFakeDevice } from '@/__tests__/support/fakeDevice';
import { buildLocalFile } from '@/__tests__/support/fixtures/localFiles';
import {
  API_URL,
  createErrorResponse,
  createInMemoryServer,
  holdResponse,
  type RouteHandler,
} from '@/__tests__/support/inMemoryServer';
import { configureApiClient, fetchFromApi } from '@/lib/api/client';
import { getErrorMessage, getFieldErrors, isAbortError, isRetryableError } from '@/lib/api/errors';
import { downloadFile, uploadFile } from '@/lib/api/fileTransfer';
import { checkHealth } from '@/lib/api/generated';
import { z } from 'zod';

function setUpClient(handler: RouteHandler) {
  const server = createInMemoryServer({ 'GET /health': handler, 'POST /file': handler });
  const callbacks = {
    getToken: jest.fn((): string | null => 'token'),
    onUnauthorized: jest.fn(),
    onReachabilityChange: jest.fn(),
  };
  configureApiClient({ baseUrl: `${API_URL}/`, fetch: server.fetch, ...callbacks });
  return { server, fileTransfer: createFakeDevice(server).fileTransfer, ...callbacks };
}

const sendAndCatch = () => checkHealth({ throwOnError: true }).catch((error) => error);
const replyUnauthorized = () => createErrorResponse(401, { message: 'Tu sesión terminó' });

describe('requests', () => {
  it('carry the session token', async () => {
    const { server } = setUpClient(() => ({ status: 'ok' }));

    await checkHealth();

    expect(server.getRequests('GET /health')[0]?.headers.get('Authorization')).toBe('Bearer token');
  });

  it('end the session on a 401', async () => {
    const { onUnauthorized } = setUpClient(replyUnauthorized);

    await sendAndCatch();

    expect(onUnauthorized).toHaveBeenCalledTimes(1);
  });

  it("keep the session on a 401 for a previous session's token", async () => {
    const { getToken, onUnauthorized } = setUpClient(replyUnauthorized);
    getToken.mockReturnValueOnce('previous-token');

    await sendAndCatch();

    expect(onUnauthorized).not.toHaveBeenCalled();
  });

  it('report an unreachable server and keep the session', async () => {
    const { server, onReachabilityChange, onUnauthorized } = setUpClient(holdResponse);
    server.setReachable(false);

    await sendAndCatch();

    expect(onReachabilityChange).toHaveBeenLastCalledWith(false);
    expect(onUnauthorized).not.toHaveBeenCalled();
  });

  it("treat a proxy's 502 as an unreachable server", async () => {
    const { onReachabilityChange } = setUpClient(
      () => new Response('Bad Gateway', { status: 502 }),
    );

    await sendAndCatch();

    expect(onReachabilityChange).toHaveBeenLastCalledWith(false);
  });

  it('leave reachability alone when the caller cancels', async () => {
    const { onReachabilityChange } = setUpClient(holdResponse);
    const controller = new AbortController();

    const result = fetchFromApi(new Request(`${API_URL}/health`), {
      signal: controller.signal,
    }).catch(isAbortError);
    controller.abort();

    expect(await result).toBe(true);
    expect(onReachabilityChange).not.toHaveBeenCalled();
  });
});

describe('errors', () => {
  it("show the server's message and field errors for a 4xx, with no retry", async () => {
    const fieldErrors = { phone: 'El teléfono debe tener 10 dígitos' };
    setUpClient(() => createErrorResponse(422, { message: 'Revisa los datos', fieldErrors }));

    const error = await sendAndCatch();

    expect(getErrorMessage(error)).toBe('Revisa los datos');
    expect(getFieldErrors(error)).toEqual(fieldErrors);
    expect(isRetryableError(error)).toBe(false);
  });

  it.each([
    ['an HTML error page', () => new Response('<h1>Server Error</h1>', { status: 500 })],
    ['a reply of the wrong shape', () => []],
  ])('offer a retry in Spanish for %s', async (_description, handler) => {
    setUpClient(handler);

    const error = await sendAndCatch();

    expect(getErrorMessage(error)).toMatch(/^Algo salió mal/);
    expect(isRetryableError(error)).toBe(true);
  });

  it('offer a retry after a timeout', async () => {
    setUpClient(holdResponse);

    const error = await fetchFromApi(new Request(`${API_URL}/health`), { timeoutMs: 1 }).catch(
      (reason) => reason,
    );

    expect(getErrorMessage(error)).toMatch(/tardó demasiado/);
    expect(isRetryableError(error)).toBe(true);
  });
});

describe('file transfers', () => {
  const uploadOptions = {
    path: '/file',
    file: buildLocalFile(),
    responseSchema: z.object({ id: z.string() }),
  };

  it('resolve an upload to the parsed reply', async () => {
    const { fileTransfer } = setUpClient(() => ({ id: 'file-id' }));

    expect(await uploadFile(fileTransfer, uploadOptions)).toEqual({ id: 'file-id' });
  });

  it("reject a non-2xx upload with the server's message", async () => {
    const { fileTransfer } = setUpClient(() =>
      createErrorResponse(413, { message: 'Pesa más de 15 MB' }),
    );

    expect(await uploadFile(fileTransfer, uploadOptions).catch(getErrorMessage)).toBe(
      'Pesa más de 15 MB',
    );
  });

  it('save nothing from a non-2xx download', async () => {
    const { fileTransfer } = setUpClient(() => createErrorResponse(404, { message: 'No existe' }));

    await expect(
      downloadFile(fileTransfer, { path: '/health', fileName: 'a.pdf' }),
    ).rejects.toThrow('404');
    expect(fileTransfer.saveDownload).not.toHaveBeenCalled();
  });

  it.each([
    ['Expediente Íñigo Peña.pdf', 'Expediente Íñigo Peña.pdf'],
    ['INE frente/reverso.pdf', 'INE frente-reverso.pdf'],
    [`${'a'.repeat(300)}.pdf`, `${'a'.repeat(70)}.pdf`],
  ])('save a download under a valid file name (%#)', async (fileName, expectedName) => {
    const { fileTransfer } = setUpClient(() => new Response('content'));

    expect((await downloadFile(fileTransfer, { path: '/health', fileName })).name).toBe(
      expectedName,
    );
  });
});
