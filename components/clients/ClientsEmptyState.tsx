import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useIsAdmin } from '@/lib/session/useSession';

import { useClientFilters } from './useClientFilters';

interface ClientsEmptyStateProps {
  searchText: string;
  onCreate: () => void;
}

export function ClientsEmptyState({ searchText, onCreate }: ClientsEmptyStateProps): ReactElement {
  const isAdmin = useIsAdmin();
  const { hasFilters, setFilters, clearFilters } = useClientFilters();

  if (hasFilters) {
    return (
      <EmptyState
        icon="funnel-outline"
        tone="neutral"
        title="Sin resultados"
        hint={`Ningún cliente coincide con ${searchText ? `«${searchText}» y ` : ''}estos filtros.`}
        action={{ label: 'Quitar filtros', onPress: clearFilters }}
      />
    );
  }

  if (searchText) {
    return (
      <EmptyState
        icon="search-outline"
        tone="neutral"
        title="Sin resultados"
        hint={`Ningún cliente coincide con «${searchText}».`}
      >
        <Button
          variant="text"
          label="Buscar en archivados"
          onPress={() => setFilters({ archived: 'true' })}
        />
      </EmptyState>
    );
  }

  return (
    <EmptyState
      icon="people-outline"
      title="Aún no tienes clientes"
      hint="Para empezar basta su nombre y su teléfono."
      action={{ label: 'Crear cliente', icon: 'add', onPress: onCreate }}
    >
      {isAdmin && (
        <Button
          variant="text"
          label="Importar desde Excel"
          onPress={() => router.push('/import')}
        />
      )}
    </EmptyState>
  );
}
