import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import type { MeetingResponse } from '@/lib/api/generated';
import { formatDuration, formatLongDate, formatTime } from '@/lib/domain/dates';
import { isActivePhase } from '@/lib/domain/meetings';
import { capitalize, getFirstName, getShortName, joinCaption } from '@/lib/domain/text';
import { useCurrentUser } from '@/lib/session/useSession';

import { useMeetingActions } from './useMeetingActions';
import { useMeetingPhase } from './useMeetingPhase';

interface MeetingRowProps {
  meeting: MeetingResponse;
  /** A list of one day names the client, and a list of one client names the date. */
  titledBy?: 'client' | 'date';
}

export function MeetingRow({ meeting, titledBy = 'client' }: MeetingRowProps): ReactElement {
  const user = useCurrentUser();
  const phase = useMeetingPhase(meeting);
  const { joinCall } = useMeetingActions(meeting);
  const isActive = isActivePhase(phase);
  const title =
    titledBy === 'client'
      ? `Sesión con ${getShortName(meeting.clientName)}`
      : capitalize(formatLongDate(meeting.startsAt));

  return (
    <ListRow
      title={title}
      caption={joinCaption(
        formatTime(meeting.startsAt),
        formatDuration(meeting.durationMin),
        meeting.hostUserId !== user.id && getFirstName(meeting.hostName),
      )}
      leading={<Icon name="videocam" size={24} color={isActive ? 'info' : 'secondaryText'} />}
      trailing={!isActive && <Badge label={phase === 'cancelled' ? 'Cancelada' : 'Terminó'} />}
      trailingControl={
        isActive && (
          <Button
            label="Entrar"
            aria-label={`Entrar: ${title}, ${formatTime(meeting.startsAt)}`}
            variant={phase === 'open' ? 'primary' : 'text'}
            size="small"
            onPress={joinCall}
          />
        )
      }
      onPress={() => router.push(`/meetings/${meeting.id}`)}
    />
  );
}
