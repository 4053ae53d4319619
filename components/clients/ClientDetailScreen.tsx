import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ClientMeetingsSection } from '@/components/meetings/ClientMeetingsSection';
import { getDisplayableData, QueryBoundary } from '@/components/ui/QueryBoundary';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';
import { Skeleton } from '@/components/ui/Skeleton';
import { StackScreen } from '@/components/ui/StackScreen';
import { RADII } from '@/constants/spacing';
import { useClient } from '@/lib/queries/clients';
import { useRefreshScreen } from '@/lib/queries/useRefreshScreen';

import { ArchivedClientNotice } from './ArchivedClientNotice';
import { ClientContactCard } from './ClientContactCard';
import { ClientCreditsSection } from './ClientCreditsSection';
import { ClientMenu } from './ClientMenu';

export function ClientDetailScreen(): ReactElement {
  const { clientId } = useLocalSearchParams<{ clientId: string }>();
  const clientQuery = useClient(clientId);
  const refreshScreen = useRefreshScreen();
  const loadedClient = getDisplayableData(clientQuery);
  const skeleton = (
    <>
      <Skeleton height={220} radius={RADII.card} />
      <RowsSkeleton rowCount={2} />
    </>
  );

  return (
    <StackScreen
      title="Cliente"
      actions={loadedClient && <ClientMenu client={loadedClient} />}
      onRefresh={refreshScreen}
    >
      <QueryBoundary query={clientQuery} skeleton={skeleton}>
        {(client) => (
          <>
            {client.archivedAt !== null && <ArchivedClientNotice clientId={client.id} />}
            <ClientContactCard client={client} />
            <ClientCreditsSection client={client} />
            <ClientMeetingsSection client={client} />
          </>
        )}
      </QueryBoundary>
    </StackScreen>
  );
}
