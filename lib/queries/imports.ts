import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { ImportField, ImportPreview, ImportSummary } from '@/lib/api/generated';
import { zImportPreview, zImportSummary } from '@/lib/api/generated/zod.gen';
import type { LocalFile } from '@/lib/device/types';

import { READ_ONLY } from './meta';
import { useFileTransfer } from './useFileTransfer';

export type ColumnMapping = Partial<Record<ImportField, number>>;

export interface ImportRequest {
  file: LocalFile;
  sheetName?: string;
  /** Replaces the server's match by headers. */
  columnMapping?: ColumnMapping;
  /** The user who takes the rows of each broker name that the server does not know. */
  brokerAssignments?: Record<string, string>;
  areSigningsCollected?: boolean;
}

function toMultipart({ file, ...options }: ImportRequest): {
  file: LocalFile;
  fields: Record<string, string>;
} {
  const entries = Object.entries(options)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [name, typeof value === 'string' ? value : JSON.stringify(value)]);
  return { file, fields: Object.fromEntries(entries) };
}

export function usePreviewImport(): UseMutationResult<ImportPreview, unknown, ImportRequest> {
  const { uploadFile } = useFileTransfer();
  return useMutation({
    mutationFn: (request) =>
      uploadFile({
        path: '/imports/preview',
        responseSchema: zImportPreview,
        ...toMultipart(request),
      }),
    meta: READ_ONLY,
  });
}

export function useRunImport(): UseMutationResult<ImportSummary, unknown, ImportRequest> {
  const { uploadFile } = useFileTransfer();
  return useMutation({
    mutationFn: (request) =>
      uploadFile({ path: '/imports', responseSchema: zImportSummary, ...toMultipart(request) }),
  });
}

export function useShareImportTemplate(): UseMutationResult<void, unknown, void> {
  const { shareDownload } = useFileTransfer();
  return useMutation({
    mutationFn: () =>
      shareDownload({ path: '/imports/template.xlsx', fileName: 'Plantilla de clientes.xlsx' }),
    meta: READ_ONLY,
  });
}
