import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { useBanks } from '@/lib/queries/banks';
import { useUsers } from '@/lib/queries/users';

import { useClientFilters } from './useClientFilters';

/** Shows each filter of the filter sheet that is on, as a chip that removes it. */
export function ActiveFilterChips(): ReactElement | null {
  const { filters, setFilters } = useClientFilters();
  const bankName = useBanks().data?.find((bank) => bank.id === filters.bank)?.name;
  const brokerName = useUsers().data?.find((user) => user.id === filters.broker)?.name;
  const chips = [
    { name: 'bank', label: bankName ?? 'Banco', isActive: filters.bank },
    { name: 'broker', label: brokerName ?? 'Asesor', isActive: filters.broker },
    { name: 'archived', label: 'Archivados', isActive: filters.archived },
  ].filter((chip) => chip.isActive);

  if (chips.length === 0) return null;
  return (
    <ChipRow isScrollable>
      {chips.map(({ name, label }) => (
        <Chip
          key={name}
          role="button"
          icon="close"
          isSelected
          label={label}
          aria-label={`Quitar filtro ${label}`}
          onPress={() => setFilters({ [name]: undefined })}
        />
      ))}
    </ChipRow>
  );
}
