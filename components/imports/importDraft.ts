import { create } from 'zustand';

import type { ImportPreview, ImportSummary } from '@/lib/api/generated';
import type { ImportRequest } from '@/lib/queries/imports';

/** A preview with the request that gave it, which the import repeats. */
export interface ImportDraft {
  request: ImportRequest;
  preview: ImportPreview;
  /** Set once the request is imported. */
  result?: ImportSummary;
}

/** Shared by the import screen, its columns sheet and its lists of rows. */
export const useImportDraft = create<{ draft: ImportDraft | null }>(() => ({ draft: null }));

export function setImportDraft(draft: ImportDraft | null): void {
  useImportDraft.setState({ draft });
}

export function listUnmatchedRequiredLabels({ fieldMatches }: ImportPreview): string[] {
  return fieldMatches
    .filter(({ isRequired, columnIndex }) => isRequired && columnIndex === null)
    .map(({ label }) => label);
}
