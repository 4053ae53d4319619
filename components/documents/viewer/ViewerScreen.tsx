import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Skeleton } from '@/components/ui/Skeleton';
import { StackScreen } from '@/components/ui/StackScreen';
import { RADII } from '@/constants/spacing';
import { useCredit } from '@/lib/queries/credits';

import { RequirementViewer } from './RequirementViewer';

export function ViewerScreen(): ReactElement {
  const { creditId, requirementId } = useLocalSearchParams<{
    creditId: string;
    requirementId: string;
  }>();
  const creditQuery = useCredit(creditId);
  const credit = creditQuery.data;
  const requirement = credit?.documents.find(({ id }) => id === requirementId);

  if (credit && requirement) {
    return <RequirementViewer key={requirement.id} credit={credit} requirement={requirement} />;
  }
  return (
    <StackScreen title="Documento" subtitle={credit?.clientName}>
      <QueryBoundary query={creditQuery} skeleton={<Skeleton height={420} radius={RADII.card} />}>
        {() => (
          <EmptyState
            icon="document-outline"
            tone="neutral"
            title="Este documento ya no está en la lista"
            action={{
              label: 'Ver los documentos',
              onPress: () => router.dismissTo(`/credits/${creditId}`),
            }}
          />
        )}
      </QueryBoundary>
    </StackScreen>
  );
}
