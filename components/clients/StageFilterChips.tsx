import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { STAGE_LABELS, STAGES } from '@/constants/labels';

import { useClientFilters } from './useClientFilters';

export function StageFilterChips(): ReactElement {
  const { filters, setFilters } = useClientFilters();
  return (
    <ChipRow isScrollable>
      {[undefined, ...STAGES].map((stage) => (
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
