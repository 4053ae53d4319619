import type {
  FilePickerAdapter,
  FileTransferAdapter,
  LocalFile,
  PickResult,
} from '@/lib/device/types';

import { isPermissionDenied } from '../deviceEvents';

const blobsByUri = new Map<string, Blob>();

export const filePicker: FilePickerAdapter = {
  takePhoto: async () =>
    isPermissionDenied('camera') ? { status: 'denied' } : openFileChooser(['image/*'], false),
  pickPhotos: async () =>
    isPermissionDenied('photos') ? { status: 'denied' } : openFileChooser(['image/*'], true),
  pickFiles: ({ mimeTypes, allowsMultiple }) => openFileChooser(mimeTypes, allowsMultiple),
};

export const fileTransfer: FileTransferAdapter = {
  // `fetch` reports no upload progress.
  upload: ({ url, headers, file, fields, onProgress, signal }) =>
    new Promise((resolve, reject) => {
      signal.throwIfAborted();
      const form = new FormData();
      Object.entries(fields).forEach(([name, value]) => form.append(name, value));
      form.append('file', getBlob(file.uri), file.name);

      const request = new XMLHttpRequest();
      request.open('POST', url);
      Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
      request.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / total);
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onerror = () => reject(new Error(`Upload to ${url} failed`));
      request.onabort = () => reject(signal.reason);
      signal.addEventListener('abort', () => request.abort());
      request.send(form);
    }),

  saveDownload: async (response, fileName) => storeBlob(await response.blob(), fileName),

  saveTextFile: async ({ text, fileName, mimeType }) =>
    storeBlob(new Blob([text], { type: mimeType }), fileName),

  async clearLocalFiles() {
    blobsByUri.forEach((_blob, uri) => URL.revokeObjectURL(uri));
    blobsByUri.clear();
  },
};

function openFileChooser(mimeTypes: readonly string[], multiple: boolean): Promise<PickResult> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', accept: mimeTypes.join(), multiple, hidden: true });
    const finishPick = (): void => {
      const files = Array.from(input.files ?? [], (file) => storeBlob(file, file.name));
      resolve(files.length > 0 ? { status: 'picked', files } : { status: 'canceled' });
      input.remove();
    };
    input.addEventListener('change', finishPick);
    input.addEventListener('cancel', finishPick);
    document.body.append(input);
    input.click();
  });
}

function storeBlob(blob: Blob, name: string): LocalFile {
  const uri = URL.createObjectURL(blob);
  blobsByUri.set(uri, blob);
  return { uri, name, mimeType: blob.type || null, sizeBytes: blob.size };
}

function getBlob(uri: string): Blob {
  const blob = blobsByUri.get(uri);
  if (blob === undefined) {
    throw new Error(`No picked file has the uri ${uri}`);
  }
  return blob;
}
