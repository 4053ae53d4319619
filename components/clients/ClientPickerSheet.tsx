import { type ReactElement, useState } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { Sheet } from '@/components/ui/Sheet';
import { formatPhone } from '@/lib/domain/phone';
import { joinCaption } from '@/lib/domain/text';
import { useClients } from '@/lib/queries/clients';

import { ClientSearchField } from './ClientSearchField';
import { NewClientForm } from './NewClientForm';

interface ClientPickerSheetProps {
  title: string;
  subtitle: string;
  onSelect: (clientId: string) => void;
}

/** Lets the user pick a client, or register one without leaving the route and its parameters. */
export function ClientPickerSheet({
  title,
  subtitle,
  onSelect,
}: ClientPickerSheetProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  // The filter gives this list its own query, so that its refetches drop no page of the tab's list.
  const clientsQuery = useClients(searchText, { archived: false });

  if (isCreating) {
    return <NewClientForm primaryAction={{ label: 'Guardar y continuar', onSaved: onSelect }} />;
  }
  return (
    <Sheet title={title} subtitle={subtitle} isScrollable={false}>
      <ClientSearchField onSearch={setSearchText} />
      <PagedList
        key={searchText}
        layout="rows"
        query={clientsQuery}
        header={
          <Button
            variant="secondary"
            size="small"
            icon="person-add-outline"
            label="Es un cliente nuevo"
            onPress={() => setIsCreating(true)}
          />
        }
        getItemKey={(client) => client.id}
        renderItem={(client) => (
          <ListRow
            leading={<Avatar name={client.fullName} />}
            title={client.fullName}
            caption={joinCaption(
              formatPhone(client.phone),
              client.credit?.bankName ?? 'Sin solicitud',
            )}
            onPress={() => onSelect(client.id)}
          />
        )}
        emptyState={
          <EmptyState
            icon={searchText ? 'search-outline' : 'people-outline'}
            tone="neutral"
            title={searchText ? 'Sin resultados' : 'Aún no tienes clientes'}
            hint="Si es un cliente nuevo, basta su nombre y su teléfono."
          />
        }
      />
    </Sheet>
  );
}
