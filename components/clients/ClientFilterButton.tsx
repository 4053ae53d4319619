import { type ReactElement, useState } from 'react';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { QueryBoundary, type QueryState } from '@/components/ui/QueryBoundary';
import { RowGroup } from '@/components/ui/RowGroup';
import { Skeleton } from '@/components/ui/Skeleton';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { SIZES } from '@/constants/spacing';
import { useBanks } from '@/lib/queries/banks';
import { useUsers } from '@/lib/queries/users';
import { useIsAdmin } from '@/lib/session/useSession';

import { useClientFilters } from './useClientFilters';

/** The button beside the search field, with the sheet of filters that it opens. */
export function ClientFilterButton(): ReactElement {
  const isAdmin = useIsAdmin();
  const banksQuery = useBanks();
  const usersQuery = useUsers();
  const { filters, hasFilters, setFilters, clearFilters } = useClientFilters();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton icon="options-outline" label="Filtros" onPress={() => setIsOpen(true)} />
      <BottomSheet title="Filtros" isVisible={isOpen} onClose={() => setIsOpen(false)}>
        <FilterChoices
          label="Banco"
          query={banksQuery}
          selectedId={filters.bank}
          onSelect={(bank) => setFilters({ bank })}
        />
        {isAdmin && (
          <FilterChoices
            label="Asesor"
            query={usersQuery}
            selectedId={filters.broker}
            onSelect={(broker) => setFilters({ broker })}
          />
        )}
        <RowGroup>
          <SwitchRow
            title="Archivados"
            caption="Ver solo los clientes que archivaste"
            value={filters.archived === true}
            onValueChange={(isOn) => setFilters({ archived: isOn ? 'true' : undefined })}
          />
        </RowGroup>
        <ButtonRow>
          {hasFilters && (
            <Button variant="secondary" label="Quitar filtros" onPress={clearFilters} />
          )}
          <Button label="Ver clientes" onPress={() => setIsOpen(false)} />
        </ButtonRow>
      </BottomSheet>
    </>
  );
}

interface FilterChoicesProps {
  label: string;
  query: QueryState<{ id: string; name: string }[]>;
  selectedId: string | null | undefined;
  onSelect: (id: string | undefined) => void;
}

function FilterChoices({ label, query, selectedId, onSelect }: FilterChoicesProps): ReactElement {
  return (
    <Field label={label}>
      <QueryBoundary query={query} skeleton={<Skeleton height={SIZES.touchTarget} />}>
        {(choices) => (
          <ChipRow>
            <Chip label="Todos" isSelected={!selectedId} onPress={() => onSelect(undefined)} />
            {choices.map(({ id, name }) => (
              <Chip
                key={id}
                label={name}
                isSelected={id === selectedId}
                onPress={() => onSelect(id)}
              />
            ))}
          </ChipRow>
        )}
      </QueryBoundary>
    </Field>
  );
}
