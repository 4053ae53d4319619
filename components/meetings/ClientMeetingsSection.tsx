import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { NextPageButton } from '@/components/ui/NextPageButton';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { RowGroup } from '@/components/ui/RowGroup';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { sortMeetings } from '@/lib/domain/meetings';
import { useClientMeetings } from '@/lib/queries/meetings';
import { flattenPages } from '@/lib/queries/pagination';

import { MeetingRow } from './MeetingRow';

const COLLAPSED_ROW_COUNT = 4;
const MORE_LABEL = 'Ver más sesiones';

export function ClientMeetingsSection({ client }: { client: { id: string } }): ReactElement {
  const query = useClientMeetings(client.id);
  const [isExpanded, setIsExpanded] = useState(false);
  const meetings = sortMeetings(flattenPages(query.data), new Date());
  const visibleMeetings = isExpanded ? meetings : meetings.slice(0, COLLAPSED_ROW_COUNT);

  function openForm(): void {
    router.push({ pathname: '/sheets/meeting-form', params: { clientId: client.id } });
  }

  return (
    <>
      <SectionHeader title="Sesiones" action={{ label: 'Agendar sesión', onPress: openForm }} />
      <QueryBoundary query={query} skeleton={<RowsSkeleton rowCount={1} />}>
        {() => (
          <RowGroup>
            {meetings.length === 0 && (
              <ListRow
                title="Aún no hay sesiones"
                caption="Agenda una videollamada y envíale la liga."
                leading={<IconTile icon="videocam-outline" tone="info" />}
              />
            )}
            {visibleMeetings.map((meeting) => (
              <MeetingRow key={meeting.id} meeting={meeting} titledBy="date" />
            ))}
          </RowGroup>
        )}
      </QueryBoundary>
      {visibleMeetings.length < meetings.length ? (
        <Button
          label={MORE_LABEL}
          variant="secondary"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      ) : (
        <NextPageButton query={query} label={MORE_LABEL} />
      )}
    </>
  );
}
