import type {} from '@tanstack/react-query';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { isPersisted?: boolean };
    mutationMeta: { isReadOnly?: boolean };
  }
}

/** Query `meta` that keeps the data on the phone for offline use. */
export const PERSISTED = { isPersisted: true };

/** Mutation `meta` for a request that changes nothing on the server, so no query is invalidated. */
export const READ_ONLY = { isReadOnly: true };
