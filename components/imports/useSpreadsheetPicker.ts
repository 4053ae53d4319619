import { useState } from 'react';

import { showErrorToast } from '@/components/ui/toast';
import { useRequireOnline } from '@/components/ui/useRequireOnline';
import { getErrorMessage } from '@/lib/api/errors';
import { useDevice } from '@/lib/device/DeviceContext';
import { type ImportRequest, usePreviewImport } from '@/lib/queries/imports';

import { setImportDraft } from './importDraft';

const MAX_FILE_MEGABYTES = 10;
const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
// Android's storage providers label a CSV file with any of the last four.
const SPREADSHEET_MIME_TYPES = [
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'text/tab-separated-values',
  'text/csv',
  'text/comma-separated-values',
  'text/plain',
  'application/vnd.ms-excel',
];

export interface SpreadsheetPicker {
  pickFile: () => void;
  loadPreview: (request: ImportRequest) => void;
  isLoading: boolean;
  errorMessage: string | null;
}

/** Picks a file and makes its preview the draft. A failure leaves the previous draft as it was. */
export function useSpreadsheetPicker(): SpreadsheetPicker {
  const { filePicker, haptics } = useDevice();
  const requireOnline = useRequireOnline();
  const previewImport = usePreviewImport();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function showFailure(message: string): void {
    haptics.play('error');
    setErrorMessage(message);
  }

  function loadPreview(request: ImportRequest): void {
    setErrorMessage(null);
    previewImport.mutate(request, {
      onSuccess: (preview) => setImportDraft({ request, preview }),
      onError: (error) => showFailure(getErrorMessage(error)),
    });
  }

  async function pickFile(): Promise<void> {
    const result = await filePicker.pickFiles({
      mimeTypes: SPREADSHEET_MIME_TYPES,
      allowsMultiple: false,
    });
    const file = result.status === 'picked' ? result.files[0] : undefined;
    if (file === undefined) return;
    if (file.sizeBytes > MAX_FILE_BYTES) {
      showFailure(`El archivo pesa más de ${MAX_FILE_MEGABYTES} MB. Divídelo en varios.`);
    } else {
      loadPreview({ file });
    }
  }

  return {
    pickFile: requireOnline(() => pickFile().catch(showErrorToast)),
    loadPreview: requireOnline(loadPreview),
    isLoading: previewImport.isPending,
    errorMessage,
  };
}
