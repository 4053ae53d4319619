import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import type { DownloadOptions } from '@/lib/api/fileTransfer';
import type { CreditDetail, DocumentRequirementResponse } from '@/lib/api/generated';
import {
  addRequirementMutation,
  getCreditQueryKey,
  moveDocumentFileMutation,
  removeCoBorrowerMutation,
  removeDocumentFileMutation,
  removeRequirementMutation,
  reopenRequirementMutation,
  reviewRequirementMutation,
  rotateDocumentFileMutation,
  setCoBorrowerMutation,
  setRequirementApplicabilityMutation,
  updateRequirementMutation,
} from '@/lib/api/generated/@tanstack/react-query.gen';

import { READ_ONLY } from './meta';
import type { MutationResult } from './results';
import { useFileTransfer } from './useFileTransfer';

/** Shows a changed item at once, without waiting for the credit to be fetched again. */
export function storeRequirement(
  queryClient: QueryClient,
  creditId: string,
  requirement: DocumentRequirementResponse,
): void {
  queryClient.setQueryData<CreditDetail>(
    getCreditQueryKey({ path: { credit_id: creditId } }),
    (credit) =>
      credit && {
        ...credit,
        documents: credit.documents.map((item) =>
          item.id === requirement.id ? requirement : item,
        ),
      },
  );
}

function useStoreRequirement(): (
  requirement: DocumentRequirementResponse,
  variables: { path: { credit_id: string } },
) => void {
  const queryClient = useQueryClient();
  return (requirement, { path }) => storeRequirement(queryClient, path.credit_id, requirement);
}

export function useAddRequirement(): MutationResult<typeof addRequirementMutation> {
  return useMutation(addRequirementMutation());
}

export function useUpdateRequirement(): MutationResult<typeof updateRequirementMutation> {
  return useMutation({ ...updateRequirementMutation(), onSuccess: useStoreRequirement() });
}

export function useRemoveRequirement(): MutationResult<typeof removeRequirementMutation> {
  return useMutation(removeRequirementMutation());
}

export function useSetApplicability(): MutationResult<typeof setRequirementApplicabilityMutation> {
  return useMutation({
    ...setRequirementApplicabilityMutation(),
    onSuccess: useStoreRequirement(),
  });
}

export function useReviewRequirement(): MutationResult<typeof reviewRequirementMutation> {
  return useMutation({ ...reviewRequirementMutation(), onSuccess: useStoreRequirement() });
}

export function useReopenRequirement(): MutationResult<typeof reopenRequirementMutation> {
  return useMutation({ ...reopenRequirementMutation(), onSuccess: useStoreRequirement() });
}

export function useMoveFile(): MutationResult<typeof moveDocumentFileMutation> {
  return useMutation(moveDocumentFileMutation());
}

export function useRotateFile(): MutationResult<typeof rotateDocumentFileMutation> {
  return useMutation({ ...rotateDocumentFileMutation(), onSuccess: useStoreRequirement() });
}

export function useRemoveFile(): MutationResult<typeof removeDocumentFileMutation> {
  return useMutation(removeDocumentFileMutation());
}

export function useSetCoBorrower(): MutationResult<typeof setCoBorrowerMutation> {
  return useMutation(setCoBorrowerMutation());
}

export function useRemoveCoBorrower(): MutationResult<typeof removeCoBorrowerMutation> {
  return useMutation(removeCoBorrowerMutation());
}

/** Downloads a file or a package and opens the share sheet, unless the screen closes first. */
export function useShareDocument(): UseMutationResult<void, Error, DownloadOptions> {
  const { shareDownload } = useFileTransfer();
  const abortController = useRef<AbortController>(null);
  useEffect(() => () => abortController.current?.abort(), []);
  return useMutation({
    mutationFn: (options: DownloadOptions) => {
      abortController.current = new AbortController();
      return shareDownload({ ...options, signal: abortController.current.signal });
    },
    meta: READ_ONLY,
  });
}
