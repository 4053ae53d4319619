import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { closeScreen } from '@/components/ui/closeScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { StackScreen } from '@/components/ui/StackScreen';
import type { AlertSectionName, TaskSectionName, TodayScope } from '@/lib/api/generated';
import { useTodayAlerts, useTodayTasks } from '@/lib/queries/today';

import { AlertRow } from './AlertRow';
import { SECTION_HEADINGS, type SectionName } from './sections';
import { TodayTaskRow } from './TodayTaskRow';

interface SectionListProps<Name> {
  section: Name;
  scope: TodayScope;
}

const EMPTY_STATE = (
  <EmptyState
    icon="checkmark-done"
    title="Todo al día"
    hint="Ya no queda nada en esta lista."
    action={{ label: 'Volver a Hoy', onPress: closeScreen }}
  />
);

export function TodaySectionScreen(): ReactElement {
  const params = useLocalSearchParams<{ section: string; scope?: string }>();
  const { section } = params;
  const scope = params.scope === 'agency' ? 'agency' : 'mine';
  if (!isSectionName(section)) return <NotFoundScreen />;

  return (
    <StackScreen
      title={SECTION_HEADINGS[section].title}
      subtitle={scope === 'agency' ? 'Toda la agencia' : undefined}
      isScrollable={false}
    >
      {section === 'overdue' || section === 'today' ? (
        <TaskList section={section} scope={scope} />
      ) : (
        <AlertList section={section} scope={scope} />
      )}
    </StackScreen>
  );
}

function isSectionName(name: string): name is SectionName {
  return Object.keys(SECTION_HEADINGS).includes(name);
}

function TaskList({ section, scope }: SectionListProps<TaskSectionName>): ReactElement {
  return (
    <PagedList
      layout="rows"
      query={useTodayTasks(section, scope)}
      getItemKey={(task) => task.id}
      renderItem={(task) => <TodayTaskRow task={task} />}
      emptyState={EMPTY_STATE}
    />
  );
}

function AlertList({ section, scope }: SectionListProps<AlertSectionName>): ReactElement {
  return (
    <PagedList
      layout="rows"
      query={useTodayAlerts(section, scope)}
      getItemKey={(alert) => alert.creditId}
      renderItem={(alert) => <AlertRow section={section} alert={alert} />}
      emptyState={EMPTY_STATE}
    />
  );
}
