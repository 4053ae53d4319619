import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import type { ParticipantResponse } from '@/lib/api/generated';
import { getShortName } from '@/lib/domain/text';

interface BrokerFilterProps {
  brokers: ParticipantResponse[];
  /** Undefined stands for the whole agency. */
  broker: ParticipantResponse | undefined;
  onChange: (broker: ParticipantResponse | undefined) => void;
}

export function BrokerFilter({
  brokers,
  broker,
  onChange,
}: BrokerFilterProps): ReactElement | null {
  if (brokers.length < 2) return null;
  return (
    <ChipRow isScrollable>
      <Chip label="Toda la agencia" isSelected={!broker} onPress={() => onChange(undefined)} />
      {brokers.map((user) => (
        <Chip
          key={user.id}
          label={getShortName(user.name)}
          isSelected={user.id === broker?.id}
          onPress={() => onChange(user)}
        />
      ))}
    </ChipRow>
  );
}
