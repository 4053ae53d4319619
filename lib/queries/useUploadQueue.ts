import { useMutation, useQueryClient } from '@tanstack/react-query';

import { getErrorCode, getErrorMessage, isAbortError, isRetryableError } from '@/lib/api/errors';
import { zDocumentRequirementResponse } from '@/lib/api/generated/zod.gen';
import { useDevice } from '@/lib/device/DeviceContext';
import type { LocalFile } from '@/lib/device/types';
import { findFileProblem } from '@/lib/domain/documentFiles';

import { storeRequirement } from './documents';
import {
  addUpload,
  removeUploads,
  updateUpload,
  type Upload,
  type UploadFailure,
} from './uploadStore';
import { useFileTransfer } from './useFileTransfer';

const PASSWORD_ERROR_CODES = ['pdf_password_required', 'pdf_password_incorrect'];

type UploadTarget = Pick<Upload, 'creditId' | 'requirementId'>;
type UploadInput = UploadTarget & Pick<Upload, 'id' | 'file' | 'password'>;

export interface UploadQueue {
  uploadFiles: (target: UploadTarget, files: LocalFile[]) => void;
  retryUploads: (uploads: UploadInput[]) => void;
}

/** `onFailure` is called for a transfer that fails, even after the caller has unmounted. */
export function useUploadQueue(onFailure: (upload: Upload) => void): UploadQueue {
  const { createUuid, haptics } = useDevice();
  const { uploadFile } = useFileTransfer();
  const queryClient = useQueryClient();

  async function sendUpload(upload: Upload): Promise<void> {
    const { id, creditId, requirementId, file, password, abortController } = upload;
    if (abortController.signal.aborted) return;
    updateUpload(id, { percent: 0 });
    const requirement = await uploadFile({
      path: `/credits/${creditId}/documents/${requirementId}/file`,
      file,
      fields: password === undefined ? {} : { password },
      headers: { 'Idempotency-Key': id },
      responseSchema: zDocumentRequirementResponse,
      onProgress: (fraction) => updateUpload(id, { percent: Math.floor(fraction * 100) }),
      signal: abortController.signal,
    });
    storeRequirement(queryClient, creditId, requirement);
    removeUploads([upload]);
    if (upload.batchNumber === upload.batchSize) haptics.play('success');
  }

  const { mutate: enqueueUpload } = useMutation({
    // Mutations of one scope run in order, which keeps the pages of a document in order.
    scope: { id: 'document-uploads' },
    gcTime: 0,
    mutationFn: sendUpload,
    onError: (error, upload) => {
      if (isAbortError(error)) return;
      updateUpload(upload.id, { failure: describeFailure(error), password: undefined });
      haptics.play('error');
      onFailure(upload);
    },
  });

  function startBatch(inputs: UploadInput[]): void {
    const validInputs = inputs.filter(({ file }) => findFileProblem(file) === null);
    for (const input of inputs) {
      const problem = findFileProblem(input.file);
      const upload: Upload = {
        ...input,
        batchNumber: validInputs.indexOf(input) + 1,
        batchSize: validInputs.length,
        percent: null,
        failure: problem === null ? null : { message: problem, remedy: 'none' },
        abortController: new AbortController(),
      };
      addUpload(upload);
      if (problem === null) enqueueUpload(upload);
      else haptics.play('error');
    }
  }

  return {
    uploadFiles: (target, files) =>
      startBatch(files.map((file) => ({ ...target, id: createUuid(), file }))),
    retryUploads: startBatch,
  };
}

function describeFailure(error: unknown): UploadFailure {
  const message = getErrorMessage(error);
  if (PASSWORD_ERROR_CODES.includes(getErrorCode(error) ?? '')) {
    return { message, remedy: 'password' };
  }
  return { message, remedy: isRetryableError(error) ? 'retry' : 'none' };
}
