import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import type { ParticipantResponse } from '@/lib/api/generated';
import { getShortName } from '@/lib/domain/text';

interface BrokerFilterProps {
  brokers: ParticipantResponse[];
  /** Undefined stands for the whole agency. */
  brokerId: string | undefined;
  onChange: (brokerId: string | undefined) => void;
}

export function BrokerFilter({
  brokers,
  brokerId,
  onChange,
}: BrokerFilterProps): ReactElement | null {
  if (brokers.length < 2) return null;
  const options = [
    { id: undefined, label: 'Toda la agencia' },
    ...brokers.map(({ id, name }) => ({ id, label: getShortName(name) })),
  ];
  return (
    <ChipRow isScrollable selectedIndex={options.findIndex(({ id }) => id === brokerId)}>
      {options.map(({ id, label }) => (
        <Chip
          key={id ?? label}
          label={label}
          isSelected={id === brokerId}
          onPress={() => onChange(id)}
        />
      ))}
    </ChipRow>
  );
}
