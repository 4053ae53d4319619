import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { getDisplayableData, QueryBoundary } from '@/components/ui/QueryBoundary';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';
import { Skeleton } from '@/components/ui/Skeleton';
import { StackScreen } from '@/components/ui/StackScreen';
import { RADII } from '@/constants/spacing';
import { useMeeting } from '@/lib/queries/meetings';

import { MeetingDetail } from './MeetingDetail';
import { MeetingFooter } from './MeetingFooter';

const HERO_HEIGHT = 130;

export function MeetingScreen(): ReactElement {
  const { meetingId } = useLocalSearchParams<{ meetingId: string }>();
  const query = useMeeting(meetingId);
  const meeting = getDisplayableData(query);
  const skeleton = (
    <>
      <Skeleton height={HERO_HEIGHT} radius={RADII.hero} />
      <RowsSkeleton rowCount={3} />
    </>
  );

  return (
    <StackScreen
      title="Sesión"
      subtitle={meeting?.clientName}
      footer={meeting && <MeetingFooter meeting={meeting} />}
      onRefresh={query.refetch}
    >
      <QueryBoundary query={query} skeleton={skeleton}>
        {(loadedMeeting) => <MeetingDetail meeting={loadedMeeting} />}
      </QueryBoundary>
    </StackScreen>
  );
}
