/** Uploads that are waiting, running or failed. They outlive the screen that started them. */
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { LocalFile } from '@/lib/device/types';
import { useSession } from '@/lib/session/useSession';

export interface UploadFailure {
  message: string;
  remedy: 'retry' | 'password' | 'none';
}

export interface Upload {
  /** Also the `Idempotency-Key`, so that a retry never stores the file twice. */
  id: string;
  creditId: string;
  requirementId: string;
  file: LocalFile;
  password?: string;
  /** The file's 1-based index among the `batchSize` files that were sent together. */
  batchNumber: number;
  batchSize: number;
  /** `null` while an earlier upload runs. */
  percent: number | null;
  failure: UploadFailure | null;
  abortController: AbortController;
}

const useUploadStore = create<{ uploads: Upload[] }>(() => ({ uploads: [] }));

useSession.subscribe(({ token }, previousSession) => {
  if (token !== previousSession.token) removeUploads(useUploadStore.getState().uploads);
});

export function useRequirementUploads(requirementId: string): Upload[] {
  return useUploadStore(
    useShallow(({ uploads }) => uploads.filter((upload) => upload.requirementId === requirementId)),
  );
}

/** Appends `upload`, in place of an earlier attempt at it. */
export function addUpload(upload: Upload): void {
  useUploadStore.setState(({ uploads }) => ({
    uploads: [...uploads.filter(({ id }) => id !== upload.id), upload],
  }));
}

export function updateUpload(id: string, changes: Partial<Upload>): void {
  useUploadStore.setState(({ uploads }) => ({
    uploads: uploads.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)),
  }));
}

/** Forgets `removedUploads`, and cancels those that have not finished. */
export function removeUploads(removedUploads: Upload[]): void {
  const removedIds = new Set(removedUploads.map(({ id }) => id));
  useUploadStore.setState(({ uploads }) => ({
    uploads: uploads.filter(({ id }) => !removedIds.has(id)),
  }));
  removedUploads.forEach(({ abortController }) => abortController.abort());
}
