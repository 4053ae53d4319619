import type { ReactElement } from 'react';

import { HeroCard } from '@/components/ui/HeroCard';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { MeetingResponse } from '@/lib/api/generated';
import { formatDuration, formatLongDate, formatRelativeDay, formatTime } from '@/lib/domain/dates';
import { formatTimePhrase, type MeetingPhase } from '@/lib/domain/meetings';
import { capitalize } from '@/lib/domain/text';

interface MeetingHeroProps {
  meeting: MeetingResponse;
  phase: MeetingPhase;
}

export function MeetingHero({ meeting, phase }: MeetingHeroProps): ReactElement {
  const statusText = {
    upcoming: `La sala abre ${formatRelativeDay(meeting.opensAt)} ${formatTimePhrase(meeting.opensAt)}`,
    open: 'La sala está abierta',
    ended: 'Terminó',
    cancelled: 'Cancelada',
  }[phase];

  return (
    <HeroCard>
      <Text variant="heading" color="heroText">
        {capitalize(formatLongDate(meeting.startsAt))}
      </Text>
      <Text variant="display" color="heroText">
        {formatTime(meeting.startsAt)} a {formatTime(meeting.endsAt)}
      </Text>
      <Row>
        <Text variant="caption" color="heroSecondaryText">
          {statusText}
        </Text>
        <Text variant="caption" color="heroSecondaryText">
          {formatDuration(meeting.durationMin)}
        </Text>
      </Row>
    </HeroCard>
  );
}
