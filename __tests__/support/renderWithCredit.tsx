import type { ReactElement } from 'react';

import type { CreditDetail } from '@/lib/api/generated';

import { NOW } from './fixtures/documents';
import { renderScreen } from './renderScreen';

/** Renders a route whose `creditId` parameter names `credit`. */
export function renderWithCredit(
  element: ReactElement,
  credit: CreditDetail,
  options: Parameters<typeof renderScreen>[1] = {},
) {
  return renderScreen(element, {
    now: NOW,
    ...options,
    params: { creditId: credit.id, ...options.params },
    routes: { 'GET /credits/:creditId': () => credit, ...options.routes },
  });
}
