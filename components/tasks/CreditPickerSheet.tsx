import { router } from 'expo-router';
import { memo, type ReactElement, useState } from 'react';
import { useDebounce } from 'use-debounce';

import { Avatar } from '@/components/ui/Avatar';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { PRODUCT_LABELS, STAGE_LABELS } from '@/constants/labels';
import { joinCaption } from '@/lib/domain/text';
import { useCreditSearch } from '@/lib/queries/tasks';

const SEARCH_DEBOUNCE_MS = 250;

interface CreditPickerSheetProps {
  title: string;
  onSelect: (creditId: string) => void;
}

export function CreditPickerSheet({ title, onSelect }: CreditPickerSheetProps): ReactElement {
  const [inputText, setInputText] = useState('');
  const [searchText] = useDebounce(inputText.trim(), SEARCH_DEBOUNCE_MS);
  return (
    <Sheet title={title} subtitle="¿De qué crédito es?" isScrollable={false}>
      <SearchField
        label="Buscar crédito"
        placeholder="Nombre, teléfono o CURP"
        value={inputText}
        onChangeText={setInputText}
      />
      <CreditResults searchText={searchText} onSelect={onSelect} />
    </Sheet>
  );
}

interface CreditResultsProps extends Pick<CreditPickerSheetProps, 'onSelect'> {
  searchText: string;
}

// Memoized so that a keystroke does not re-render the list before the search text settles.
const CreditResults = memo(function CreditResults({ searchText, onSelect }: CreditResultsProps) {
  return (
    <PagedList
      layout="rows"
      query={useCreditSearch(searchText)}
      getItemKey={(credit) => credit.id}
      renderItem={(credit) => (
        <ListRow
          title={credit.clientName}
          caption={joinCaption(
            credit.bankName,
            PRODUCT_LABELS[credit.product],
            STAGE_LABELS[credit.stage],
          )}
          leading={<Avatar name={credit.clientName} />}
          onPress={() => onSelect(credit.id)}
        />
      )}
      emptyState={
        searchText === '' ? (
          <EmptyState
            icon="home-outline"
            title="Aún no tienes créditos"
            hint="Cada tarea pertenece a un crédito. Empieza por crear una solicitud."
            action={{
              label: 'Nueva solicitud de crédito',
              onPress: () => router.replace('/sheets/credit-form'),
            }}
          />
        ) : (
          <EmptyState
            icon="search-outline"
            tone="neutral"
            title="Sin resultados"
            hint="Revisa el nombre, el teléfono o la CURP."
          />
        )
      }
    />
  );
});
