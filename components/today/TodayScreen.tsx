import { router, useIsFocused } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { SetupCard } from '@/components/settings/SetupCard';
import { IconButton } from '@/components/ui/IconButton';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Skeleton } from '@/components/ui/Skeleton';
import { TabScreen } from '@/components/ui/TabScreen';
import { RADII } from '@/constants/spacing';
import type { TodayScope } from '@/lib/api/generated';
import { formatLongDate, getToday, toCalendarMonth } from '@/lib/domain/dates';
import { capitalize, getFirstName } from '@/lib/domain/text';
import { useTodayOverview } from '@/lib/queries/today';
import { useCurrentUser, useIsAdmin } from '@/lib/session/useSession';

import { GoalCard } from './GoalCard';
import { TodaySections } from './TodaySections';

const SCOPE_OPTIONS = [
  { label: 'Yo', value: 'mine' },
  { label: 'Agencia', value: 'agency' },
] as const;

export function TodayScreen(): ReactElement {
  const user = useCurrentUser();
  const isAdmin = useIsAdmin();
  const [scope, setScope] = useState<TodayScope>('mine');
  const query = useTodayOverview(scope, { isVisible: useIsFocused() });

  return (
    <TabScreen
      overline={capitalize(formatLongDate(getToday()))}
      title={`Hola, ${getFirstName(user.name)}`}
      actions={<IconButton icon="search-outline" label="Buscar cliente" onPress={openSearch} />}
      onRefresh={query.refetch}
    >
      {isAdmin && (
        <SegmentedControl
          label="Ver el día de"
          options={SCOPE_OPTIONS}
          value={scope}
          onChange={setScope}
        />
      )}
      <QueryBoundary query={query} skeleton={<TodaySkeleton />}>
        {(overview) => (
          <>
            <GoalCard goal={overview.goal} month={toCalendarMonth(new Date(query.dataUpdatedAt))} />
            {overview.setup && <SetupCard progress={overview.setup} />}
            <TodaySections overview={overview} scope={scope} />
          </>
        )}
      </QueryBoundary>
    </TabScreen>
  );
}

function openSearch(): void {
  router.navigate('/clients?focusSearch=1');
}

function TodaySkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={144} radius={RADII.hero} />
      <Skeleton height={20} width={96} />
      <RowsSkeleton rowCount={2} />
      <Skeleton height={20} width={96} />
      <RowsSkeleton rowCount={2} />
    </>
  );
}
