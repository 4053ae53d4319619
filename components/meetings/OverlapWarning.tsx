import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { formatTime } from '@/lib/domain/dates';
import { formatCount, getShortName } from '@/lib/domain/text';
import { useOverlappingMeetings } from '@/lib/queries/meetings';

interface OverlapWarningProps {
  clientId: string;
  startsAt: string;
  durationMin: number;
  /** The meeting being rescheduled. */
  meetingId?: string;
}

export function OverlapWarning({ clientId, ...query }: OverlapWarningProps): ReactElement | null {
  const meetings = useOverlappingMeetings(clientId, query).data ?? [];
  if (meetings.length === 0) return null;

  const lines = meetings.map(
    ({ clientName, startsAt, endsAt }) =>
      `${getShortName(clientName)}, de ${formatTime(startsAt)} a ${formatTime(endsAt)}.`,
  );
  return (
    <Notice
      tone="warning"
      title={`Se empalma con ${formatCount(meetings.length, 'sesión', 'sesiones')}`}
      message={[...lines, 'Puedes agendarla de todos modos.'].join('\n')}
    />
  );
}
