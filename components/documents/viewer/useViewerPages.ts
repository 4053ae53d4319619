import { useState } from 'react';

import type { DocumentFileResponse } from '@/lib/api/generated';
import { type FilePage, listPages } from '@/lib/domain/documentFiles';

export type ViewerPage = FilePage<DocumentFileResponse>;

export interface ViewerPages {
  pages: ViewerPage[];
  pageIndex: number;
  /** Undefined when the item has no files. */
  currentPage: ViewerPage | undefined;
  /** The first page of a file that arrived while the viewer was open and is still unseen, or -1. */
  unseenPageIndex: number;
  showPage: (pageIndex: number) => void;
}

export function useViewerPages(files: DocumentFileResponse[]): ViewerPages {
  const [requestedIndex, setRequestedIndex] = useState(0);
  const [knownFileIds, setKnownFileIds] = useState(() => new Set(files.map(({ id }) => id)));
  const pages = listPages(files);
  const pageIndex = Math.max(Math.min(requestedIndex, pages.length - 1), 0);
  const currentPage = pages[pageIndex];

  if (currentPage && !knownFileIds.has(currentPage.file.id)) {
    setKnownFileIds(new Set([...knownFileIds, currentPage.file.id]));
  }

  return {
    pages,
    pageIndex,
    currentPage,
    unseenPageIndex: pages.findIndex(
      ({ file }) => file.status === 'pending' && !knownFileIds.has(file.id),
    ),
    showPage: setRequestedIndex,
  };
}
