import type { ZodType } from 'zod';

import type { FileTransferAdapter, LocalFile, UploadRequest } from '@/lib/device/types';

import { fetchFromApi, getApiUrl, sendRequest } from './client';
import { AbortError } from './errors';

const TRANSFER_TIMEOUT_MS = 15 * 60_000;

export interface UploadOptions<TReply> {
  path: string;
  file: LocalFile;
  fields?: Record<string, string>;
  headers?: Record<string, string>;
  responseSchema: ZodType<TReply>;
  onProgress?: UploadRequest['onProgress'];
  signal?: AbortSignal;
}

export interface DownloadOptions {
  path: string;
  query?: Record<string, unknown>;
  fileName: string;
  signal?: AbortSignal;
}

export async function uploadFile<TReply>(
  fileTransfer: FileTransferAdapter,
  options: UploadOptions<TReply>,
): Promise<TReply> {
  const response = await sendRequest(
    async (authHeaders, signal) => {
      const { status, body } = await fileTransfer.upload({
        url: getApiUrl(options.path),
        headers: { ...options.headers, ...authHeaders },
        file: options.file,
        fields: options.fields ?? {},
        onProgress: options.onProgress,
        signal,
      });
      return { status, text: async () => body };
    },
    { signal: options.signal, timeoutMs: TRANSFER_TIMEOUT_MS },
  );
  return options.responseSchema.parse(JSON.parse(await response.text()));
}

export async function downloadFile(
  fileTransfer: FileTransferAdapter,
  { path, query, fileName, signal }: DownloadOptions,
): Promise<LocalFile> {
  const response = await fetchFromApi(new Request(getApiUrl(path, query)), {
    signal,
    timeoutMs: TRANSFER_TIMEOUT_MS,
  });
  try {
    return await fileTransfer.saveDownload(response, sanitizeFileName(fileName));
  } catch (error) {
    throw signal?.aborted ? new AbortError() : error;
  }
}

/** File names carry users' text, which may hold path separators or exceed the 255-byte limit. */
function sanitizeFileName(fileName: string): string {
  return fileName
    .replace(/[^\p{L}\p{N} ._()-]+/gu, '-')
    .replace(/^(.{70}).+(\.\w+)$/u, '$1$2')
    .replace(/^\.+/, '');
}
