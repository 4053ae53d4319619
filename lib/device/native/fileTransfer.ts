import { fetch } from 'expo/fetch';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths, UploadType } from 'expo-file-system';

import type { FileTransferAdapter, UploadRequest, UploadResponse } from '../types';

const DOWNLOADS_DIRECTORY_NAME = 'Downloads';
/** Where expo-image-picker and expo-document-picker leave their copies, inside the cache. */
const PICKER_DIRECTORY_NAMES = ['ImagePicker', 'DocumentPicker'];

export const fileTransfer: FileTransferAdapter = {
  upload({ onProgress, ...request }) {
    if (!onProgress) {
      return uploadWithFetch(request);
    }
    const { url, headers, file, fields, signal } = request;
    return new File(file.uri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: file.mimeType ?? undefined,
      parameters: fields,
      headers,
      signal,
      // A background session on iOS waits for a lost connection instead of failing.
      sessionType: 'foreground',
      onProgress: ({ bytesSent, totalBytes }) => {
        if (totalBytes > 0) {
          onProgress(Math.min(bytesSent / totalBytes, 1));
        }
      },
    });
  },

  async saveDownload(response, fileName) {
    const file = createDownloadFile(fileName);
    try {
      await response.body?.pipeTo(file.writableStream());
    } catch (error) {
      file.delete();
      throw error;
    }
    const mimeType = response.headers.get('Content-Type')?.split(';')[0] ?? null;
    return { uri: file.uri, name: fileName, mimeType, sizeBytes: file.size };
  },

  async saveTextFile({ text, fileName, mimeType }) {
    const file = createDownloadFile(fileName);
    file.write(text);
    return { uri: file.uri, name: fileName, mimeType, sizeBytes: file.size };
  },

  async clearLocalFiles() {
    for (const name of [DOWNLOADS_DIRECTORY_NAME, ...PICKER_DIRECTORY_NAMES]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) {
        directory.delete();
      }
    }
  },
};

/** expo/fetch has no idle timeout. It reports no progress, and holds the file in memory. */
async function uploadWithFetch({
  url,
  headers,
  file,
  fields,
  signal,
}: UploadRequest): Promise<UploadResponse> {
  const body = new FormData();
  Object.entries(fields).forEach(([name, value]) => body.append(name, value));
  body.append('file', new File(file.uri));
  const response = await fetch(url, { method: 'POST', headers, body, signal });
  return { status: response.status, body: await response.text() };
}

/** A directory per download keeps a file that is still being shared from being overwritten. */
function createDownloadFile(fileName: string): File {
  const directory = new Directory(Paths.cache, DOWNLOADS_DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  const file = new File(directory, fileName);
  file.create();
  return file;
}
