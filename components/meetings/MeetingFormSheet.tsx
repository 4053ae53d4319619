import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { ClientPickerSheet } from '@/components/clients/ClientPickerSheet';
import { QuerySheet } from '@/components/ui/QuerySheet';
import type { MeetingResponse } from '@/lib/api/generated';
import { useClient } from '@/lib/queries/clients';
import { useMeeting } from '@/lib/queries/meetings';

import { MeetingForm } from './MeetingForm';

const CREATE_TITLE = 'Agendar sesión';
const RESCHEDULE_TITLE = 'Reagendar sesión';

/** Reschedules `meetingId`, or schedules a meeting with `clientId`, or asks for the client. */
export function MeetingFormSheet(): ReactElement {
  const params = useLocalSearchParams<{ clientId?: string; meetingId?: string }>();
  const [clientId, setClientId] = useState(params.clientId);

  if (params.meetingId) return <RescheduleSheet meetingId={params.meetingId} />;
  if (clientId) return <ClientMeetingSheet clientId={clientId} />;
  return (
    <ClientPickerSheet title={CREATE_TITLE} subtitle="¿Con qué cliente?" onSelect={setClientId} />
  );
}

function RescheduleSheet({ meetingId }: { meetingId: string }): ReactElement {
  return (
    <QuerySheet title={RESCHEDULE_TITLE} query={useMeeting(meetingId)}>
      {(meeting) => <ClientMeetingSheet clientId={meeting.clientId} meeting={meeting} />}
    </QuerySheet>
  );
}

interface ClientMeetingSheetProps {
  clientId: string;
  meeting?: MeetingResponse;
}

function ClientMeetingSheet({ clientId, meeting }: ClientMeetingSheetProps): ReactElement {
  const title = meeting ? RESCHEDULE_TITLE : CREATE_TITLE;
  return (
    <QuerySheet title={title} query={useClient(clientId)}>
      {(client) => <MeetingForm title={title} client={client} meeting={meeting} />}
    </QuerySheet>
  );
}
