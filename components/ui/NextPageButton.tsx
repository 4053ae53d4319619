import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button } from './Button';
import { showErrorToast } from './toast';

interface NextPageButtonProps {
  query: UseInfiniteQueryResult<unknown, unknown>;
  label: string;
}

/** Pages a list that sits inside a scrolling screen, where PagedList cannot. */
export function NextPageButton({ query, label }: NextPageButtonProps): ReactElement | null {
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="secondary"
      size="small"
      label={label}
      isLoading={query.isFetchingNextPage}
      onPress={() => void query.fetchNextPage({ throwOnError: true }).catch(showErrorToast)}
    />
  );
}
