import type { FetchStatus } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';
import { getErrorMessage } from '@/lib/api/errors';

import { EmptyState } from './EmptyState';
import { RowsSkeleton } from './RowsSkeleton';

/** The part of a TanStack query result that decides what is displayed. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  fetchStatus: FetchStatus;
  refetch: () => unknown;
}

interface QueryBoundaryProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders `children` whenever the query has data, cached or fresh, and otherwise says why not. */
export function QueryBoundary<Data>({
  query,
  skeleton = <RowsSkeleton />,
  children,
}: QueryBoundaryProps<Data>): ReactElement {
  if (query.data !== undefined) return <>{children(query.data)}</>;

  if (query.fetchStatus === 'paused') {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title="Esto aún no está en tu teléfono"
        hint="Se cargará en cuanto vuelva la conexión."
      />
    );
  }

  if (query.error && query.fetchStatus === 'idle') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title="No se pudo cargar"
        hint={getErrorMessage(query.error)}
        action={{ label: 'Reintentar', icon: 'refresh', onPress: () => void query.refetch() }}
      />
    );
  }

  return (
    <View accessible role="progressbar" aria-label="Cargando" style={styles.skeleton}>
      {skeleton}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.md },
});
