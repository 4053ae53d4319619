import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { ClientSearchField } from '@/components/clients/ClientSearchField';
import { Avatar } from '@/components/ui/Avatar';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { Sheet } from '@/components/ui/Sheet';
import { STAGE_LABELS, STAGE_TONES } from '@/constants/labels';
import { formatCreditName } from '@/lib/domain/creditText';
import { joinCaption } from '@/lib/domain/text';
import { useCreditSearch } from '@/lib/queries/tasks';

interface CreditPickerSheetProps {
  title: string;
  onSelect: (creditId: string) => void;
}

export function CreditPickerSheet({ title, onSelect }: CreditPickerSheetProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const query = useCreditSearch(searchText);
  return (
    <Sheet title={title} subtitle="¿De qué crédito es?" isScrollable={false}>
      <ClientSearchField onSearch={setSearchText} />
      <PagedList
        key={searchText}
        layout="rows"
        query={query}
        getItemKey={(credit) => credit.id}
        renderItem={(credit) => (
          <ListRow
            title={credit.clientName}
            caption={joinCaption(formatCreditName(credit), STAGE_LABELS[credit.stage])}
            leading={<Avatar name={credit.clientName} tone={STAGE_TONES[credit.stage]} />}
            onPress={() => onSelect(credit.id)}
          />
        )}
        emptyState={
          <EmptyState
            icon={searchText ? 'search-outline' : 'home-outline'}
            title={searchText ? 'Sin resultados' : 'Aún no tienes créditos'}
            hint="Cada tarea pertenece a un crédito. Si aún no existe, crea la solicitud."
            action={{
              label: 'Nueva solicitud de crédito',
              onPress: () => router.replace('/sheets/credit-form'),
            }}
          />
        }
      />
    </Sheet>
  );
}
