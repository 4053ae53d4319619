import { useMemo } from 'react';

import {
  downloadFile,
  uploadFile,
  type DownloadOptions,
  type UploadOptions,
} from '@/lib/api/fileTransfer';
import { useDevice } from '@/lib/device/DeviceContext';

interface FileTransfer {
  uploadFile: <TReply>(options: UploadOptions<TReply>) => Promise<TReply>;
  /** Downloads with the session's token and opens the share sheet. */
  shareDownload: (options: DownloadOptions) => Promise<void>;
}

export function useFileTransfer(): FileTransfer {
  const { fileTransfer, sharing } = useDevice();
  return useMemo<FileTransfer>(
    () => ({
      uploadFile: (options) => uploadFile(fileTransfer, options),
      shareDownload: async (options) =>
        sharing.shareFile(await downloadFile(fileTransfer, options)),
    }),
    [fileTransfer, sharing],
  );
}
