/** Return types of the hooks in this directory. */
import type {
  InfiniteData,
  UseInfiniteQueryResult,
  UseMutationOptions,
  UseMutationResult,
  UseQueryResult,
} from '@tanstack/react-query';

export type QueryResult<Data> = UseQueryResult<Data, unknown>;

export type PagedResult<Page> = UseInfiniteQueryResult<InfiniteData<Page>, unknown>;

export type PagedListResult<Page> = PagedResult<Page> & {
  /** Receives the index of the first row on screen. */
  setVisibleIndex: (itemIndex: number) => void;
};

/** The result of `useMutation` for a generated factory, as in `MutationResult<typeof xMutation>`. */
export type MutationResult<Factory> = Factory extends () => UseMutationOptions<
  infer Data,
  infer Failure,
  infer Variables
>
  ? UseMutationResult<Data, Failure, Variables>
  : never;
