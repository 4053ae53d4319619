import type { ReactElement, ReactNode } from 'react';

import { SIZES } from '@/constants/spacing';

import { QueryBoundary, type QueryState } from './QueryBoundary';
import { Sheet } from './Sheet';
import { Skeleton } from './Skeleton';

const SKELETON_FIELD_COUNT = 3;

interface QuerySheetProps<Data> {
  title: string;
  query: QueryState<Data>;
  /** Renders the real sheet, usually a FormSheet whose initial values come from `data`. */
  children: (data: Data) => ReactNode;
}

/** Stands in for a sheet until the data that it edits is available. */
export function QuerySheet<Data>({ title, query, children }: QuerySheetProps<Data>): ReactElement {
  if (query.data !== undefined) return <>{children(query.data)}</>;
  const skeleton = Array.from({ length: SKELETON_FIELD_COUNT }, (_, index) => (
    <Skeleton key={index} height={SIZES.amountInput} />
  ));
  return (
    <Sheet title={title}>
      <QueryBoundary query={query} skeleton={skeleton}>
        {() => null}
      </QueryBoundary>
    </Sheet>
  );
}
