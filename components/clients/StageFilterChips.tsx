import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { STAGE_LABELS, STAGES } from '@/constants/labels';

import { useClientFilters } from './useClientFilters';

const STAGE_CHOICES = [undefined, ...STAGES];

export function StageFilterChips(): ReactElement {
  const { filters, setFilters } = useClientFilters();
  return (
    <ChipRow isScrollable selectedIndex={STAGE_CHOICES.indexOf(filters.stage ?? undefined)}>
      {STAGE_CHOICES.map((stage) => (
        <Chip
          key={stage ?? 'all'}
          label={stage ? STAGE_LABELS[stage] : 'Todos'}
          isSelected={stage === filters.stage}
          onPress={() => setFilters({ stage })}
        />
      ))}
    </ChipRow>
  );
}
