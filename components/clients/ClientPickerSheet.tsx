import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import type { ClientListItem } from '@/lib/api/generated';
import { formatPhone } from '@/lib/domain/phone';
import { joinCaption } from '@/lib/domain/text';
import { useClients } from '@/lib/queries/clients';

import { ClientSearchField } from './ClientSearchField';

interface ClientSearchListProps {
  onSelect: (client: ClientListItem) => void;
}

/** Lets the user pick a client. Its sheet sets `isScrollable={false}`. */
export function ClientSearchList({ onSelect }: ClientSearchListProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  // The filter gives this list its own query, so that its refetches drop no page of the tab's list.
  const clientsQuery = useClients(searchText, { archived: false });

  return (
    <>
      <ClientSearchField onSearch={setSearchText} />
      <PagedList
        key={searchText}
        layout="rows"
        query={clientsQuery}
        getItemKey={(client) => client.id}
        renderItem={(client) => (
          <ListRow
            leading={<Avatar name={client.fullName} />}
            title={client.fullName}
            caption={joinCaption(
              formatPhone(client.phone),
              client.credit?.bankName ?? 'Sin solicitud',
            )}
            onPress={() => onSelect(client)}
          />
        )}
        emptyState={
          <EmptyState
            icon={searchText ? 'search-outline' : 'people-outline'}
            title={searchText ? 'Sin resultados' : 'Aún no tienes clientes'}
            hint="Si es un cliente nuevo, regístralo primero."
            action={{
              label: 'Crear cliente',
              icon: 'add',
              onPress: () => router.replace('/sheets/client-form'),
            }}
          />
        }
      />
    </>
  );
}
