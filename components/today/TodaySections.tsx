import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { MeetingRow } from '@/components/meetings/MeetingRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useRequireOnline } from '@/components/ui/useRequireOnline';
import type {
  AlertSection,
  AlertSectionName,
  TodayResponse,
  TodayScope,
} from '@/lib/api/generated';

import { AlertRow } from './AlertRow';
import { SectionPreview } from './SectionPreview';
import { TodayTaskRow } from './TodayTaskRow';

const NO_TASKS_TITLE = 'Nada pendiente hoy';

interface TodaySectionsProps {
  overview: TodayResponse;
  scope: TodayScope;
}

export function TodaySections({ overview, scope }: TodaySectionsProps): ReactElement {
  const requireOnline = useRequireOnline();
  const { overdueTasks, todayTasks, meetings } = overview;
  const alertSections: [AlertSectionName, AlertSection][] = [
    ['unreviewed_documents', overview.unreviewedDocuments],
    ['missing_documents', overview.missingDocuments],
    ['expiring_documents', overview.expiringDocuments],
    ['expired_links', overview.expiredLinks],
    ['expiring_offers', overview.expiringOffers],
  ];
  const agendaRows = [
    ...todayTasks.items.map((task) => ({
      time: task.dueAt,
      row: <TodayTaskRow key={task.id} task={task} />,
    })),
    ...meetings.map((meeting) => ({
      time: meeting.startsAt,
      row: <MeetingRow key={meeting.id} meeting={meeting} />,
    })),
  ].sort((first, second) => Date.parse(first.time) - Date.parse(second.time));
  const hasTasks = overdueTasks.count + todayTasks.count > 0;
  const hasOtherRows = meetings.length > 0 || alertSections.some(([, { count }]) => count > 0);

  if (!hasTasks && !hasOtherRows) {
    return (
      <EmptyState
        icon="checkmark-done"
        title={NO_TASKS_TITLE}
        hint="Aquí verás tus tareas, tus sesiones y los documentos por revisar."
        action={{
          label: 'Agregar tarea',
          icon: 'add',
          onPress: requireOnline(() => router.push('/sheets/task-form')),
        }}
      />
    );
  }

  return (
    <>
      {!hasTasks && (
        <RowGroup>
          <ListRow
            title={NO_TASKS_TITLE}
            caption="No hay tareas vencidas ni para hoy."
            leading={<IconTile icon="checkmark-done" />}
          />
        </RowGroup>
      )}
      <SectionPreview
        section="overdue"
        scope={scope}
        count={overdueTasks.count}
        hasMoreRows={overdueTasks.nextCursor !== null}
      >
        {overdueTasks.items.map((task) => (
          <TodayTaskRow key={task.id} task={task} />
        ))}
      </SectionPreview>
      <SectionPreview
        section="today"
        scope={scope}
        count={todayTasks.count + meetings.length}
        hasMoreRows={todayTasks.nextCursor !== null}
      >
        {agendaRows.map(({ row }) => row)}
      </SectionPreview>
      {alertSections.map(([section, { items, count, nextCursor }]) => (
        <SectionPreview
          key={section}
          section={section}
          scope={scope}
          count={count}
          hasMoreRows={nextCursor !== null}
        >
          {items.map((alert) => (
            <AlertRow key={alert.creditId} section={section} alert={alert} />
          ))}
        </SectionPreview>
      ))}
    </>
  );
}
