// The test environment's global streams are a polyfill, which Node's `Response` does not accept.
import { ReadableStream } from 'node:stream/web';

import { fetch } from 'expo/fetch';

import { buildLocalFile } from '@/__tests__/support/fixtures/localFiles';
import { fileTransfer } from '@/lib/device/native/fileTransfer';

const mockUpload = jest.fn();
const mockDelete = jest.fn();
let mockChunks: Uint8Array[] = [];

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  UploadType: { MULTIPART: 1 },
  Directory: class {
    uri;
    exists = true;
    constructor(...segments) {
      this.uri = segments.join('/');
    }
    create() {}
    delete() {
      mockDelete(this.uri);
    }
  },
  File: class {
    uri;
    upload = mockUpload;
    constructor(parent, name) {
      this.uri = name === undefined ? parent : `${parent.uri}/${name}`;
    }
    get size() {
      return mockChunks.reduce((total, chunk) => total + chunk.length, 0);
    }
    create() {}
    delete() {
      mockDelete(this.uri);
    }
    writableStream() {
      const { WritableStream } = jest.requireActual('node:stream/web');
      return new WritableStream({ write: (chunk) => void mockChunks.push(chunk) });
    }
  },
}));

function buildUploadRequest() {
  return {
    url: 'http://api.test/file',
    headers: { Authorization: 'Bearer token' },
    file: buildLocalFile(),
    fields: { password: 'secret' },
    onProgress: jest.fn(),
    signal: new AbortController().signal,
  };
}

beforeEach(() => {
  jest.resetAllMocks();
  mockChunks = [];
});

describe('upload', () => {
  it('sends a cancelable multipart request with the headers and fields', async () => {
    const request = buildUploadRequest();

    await fileTransfer.upload(request);

    expect(mockUpload).toHaveBeenCalledWith(
      request.url,
      expect.objectContaining({
        uploadType: 1,
        fieldName: 'file',
        headers: request.headers,
        parameters: request.fields,
        signal: request.signal,
      }),
    );
  });

  it('resolves with the status and body of a non-2xx response', async () => {
    mockUpload.mockResolvedValue({ status: 413, body: '{}', headers: {} });

    expect(await fileTransfer.upload(buildUploadRequest())).toMatchObject({
      status: 413,
      body: '{}',
    });
  });

  it('avoids the idle timeout of the uploader when no progress is requested', async () => {
    const request = { ...buildUploadRequest(), onProgress: undefined };
    const appendPart = jest.spyOn(FormData.prototype, 'append').mockImplementation(() => {});
    jest.mocked(fetch).mockResolvedValue({ status: 422, text: async () => '{}' } as never);

    const response = await fileTransfer.upload(request);

    expect(response).toEqual({ status: 422, body: '{}' });
    expect(fetch).toHaveBeenCalledWith(request.url, {
      method: 'POST',
      headers: request.headers,
      body: expect.any(FormData),
      signal: request.signal,
    });
    expect(appendPart.mock.calls).toEqual([
      ['password', 'secret'],
      ['file', expect.objectContaining({ uri: request.file.uri })],
    ]);
  });

  it('reports progress as a fraction once the total is known', async () => {
    const request = buildUploadRequest();
    mockUpload.mockImplementation(async (_url, { onProgress }) => {
      onProgress({ bytesSent: 0, totalBytes: -1 });
      onProgress({ bytesSent: 25, totalBytes: 100 });
    });

    await fileTransfer.upload(request);

    expect(request.onProgress.mock.calls).toEqual([[0.25]]);
  });
});

describe('saveDownload', () => {
  it('writes the body under the given name', async () => {
    const response = new Response('a,b', {
      headers: { 'Content-Type': 'text/csv; charset=utf-8' },
    });

    expect(await fileTransfer.saveDownload(response, 'report.csv')).toEqual({
      uri: 'file:///cache/Downloads/uuid/report.csv',
      name: 'report.csv',
      mimeType: 'text/csv',
      sizeBytes: 3,
    });
  });

  it('leaves no partial file when the connection drops', async () => {
    const body = new ReadableStream({
      pull: (controller) => controller.error(new Error('Dropped')),
    });

    await expect(
      fileTransfer.saveDownload(new Response(body as never), 'report.csv'),
    ).rejects.toThrow('Dropped');
    expect(mockDelete).toHaveBeenCalledWith('file:///cache/Downloads/uuid/report.csv');
  });
});

it("clears the downloads and the pickers' copies", async () => {
  await fileTransfer.clearLocalFiles();

  expect(mockDelete.mock.calls.flat()).toEqual([
    'file:///cache/Downloads',
    'file:///cache/ImagePicker',
    'file:///cache/DocumentPicker',
  ]);
});
