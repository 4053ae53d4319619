import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { TabScreen } from '@/components/ui/TabScreen';
import { useRequireOnline } from '@/components/ui/useRequireOnline';
import { SPACING } from '@/constants/spacing';
import { useClients } from '@/lib/queries/clients';

import { ActiveFilterChips } from './ActiveFilterChips';
import { ClientCard } from './ClientCard';
import { ClientCardsSkeleton } from './ClientCardsSkeleton';
import { ClientFilterButton } from './ClientFilterButton';
import { ClientSearchField } from './ClientSearchField';
import { ClientsEmptyState } from './ClientsEmptyState';
import { StageFilterChips } from './StageFilterChips';
import { useClientFilters } from './useClientFilters';
import { useSearchFocus } from './useSearchFocus';

export function ClientsScreen(): ReactElement {
  const requireOnline = useRequireOnline();
  const searchInputRef = useSearchFocus();
  const [searchText, setSearchText] = useState('');
  const { filters } = useClientFilters();
  const clientsQuery = useClients(searchText, filters);
  const openClientForm = requireOnline(() => router.push('/sheets/client-form'));

  return (
    <TabScreen
      title="Clientes"
      isScrollable={false}
      actions={<IconButton icon="add" label="Nuevo cliente" onPress={openClientForm} />}
    >
      <View style={styles.searchRow}>
        <View style={styles.searchField}>
          <ClientSearchField ref={searchInputRef} onSearch={setSearchText} />
        </View>
        <ClientFilterButton />
      </View>
      <StageFilterChips />
      <ActiveFilterChips />
      <PagedList
        // Another search or filter starts again from the top.
        key={JSON.stringify([searchText, filters])}
        query={clientsQuery}
        getItemKey={(client) => client.id}
        renderItem={(client) => <ClientCard client={client} />}
        skeleton={<ClientCardsSkeleton />}
        emptyState={<ClientsEmptyState searchText={searchText} onCreate={openClientForm} />}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  searchField: { flex: 1 },
});
