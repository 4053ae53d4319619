import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';
import { getErrorMessage, isRetryableError } from '@/lib/api/errors';
import { useIsOnline } from '@/lib/session/useIsOnline';

import { EmptyState } from './EmptyState';
import { RowsSkeleton } from './RowsSkeleton';

/** The part of a TanStack query result that decides what is displayed. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

/** Cached data outlives an outage, but not a refusal such as the 404 of a deleted record. */
export function getDisplayableData<Data>(query: QueryState<Data>): Data | undefined {
  return query.error && !isRetryableError(query.error) ? undefined : query.data;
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
  const isOnline = useIsOnline();
  const data = getDisplayableData(query);
  if (data !== undefined) return <>{children(data)}</>;

  if (query.error && !query.isFetching) {
    const retry = {
      label: 'Reintentar',
      icon: 'refresh',
      onPress: () => void query.refetch(),
    } as const;
    return isOnline ? (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title="No se pudo cargar"
        hint={getErrorMessage(query.error)}
        action={isRetryableError(query.error) ? retry : undefined}
      />
    ) : (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title="Esto aún no está en tu teléfono"
        hint="No pudimos conectar con el servidor. Se cargará en cuanto vuelva la conexión."
        action={retry}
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
