import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { RowGroup } from '@/components/ui/RowGroup';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { sortMeetings } from '@/lib/domain/meetings';
import { useClientMeetings } from '@/lib/queries/meetings';
import { flattenPages } from '@/lib/queries/pagination';

import { MeetingRow } from './MeetingRow';

const COLLAPSED_ROW_COUNT = 4;

export function ClientMeetingsSection({ client }: { client: { id: string } }): ReactElement {
  const query = useClientMeetings(client.id);
  const [isExpanded, setIsExpanded] = useState(false);
  const meetings = sortMeetings(flattenPages(query.data), new Date());
  const visibleMeetings = isExpanded ? meetings : meetings.slice(0, COLLAPSED_ROW_COUNT);
  const hasMore = visibleMeetings.length < meetings.length || query.hasNextPage;

  function openForm(): void {
    router.push({ pathname: '/sheets/meeting-form', params: { clientId: client.id } });
  }

  function showMore(): void {
    if (isExpanded) void query.fetchNextPage();
    setIsExpanded(true);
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
            {hasMore && (
              <Button
                label="Ver más sesiones"
                variant="text"
                isLoading={query.isFetchingNextPage}
                onPress={showMore}
              />
            )}
          </RowGroup>
        )}
      </QueryBoundary>
    </>
  );
}
