import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { NextPageButton } from '@/components/ui/NextPageButton';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { RowGroup } from '@/components/ui/RowGroup';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useRequireOnline } from '@/components/ui/useRequireOnline';
import type { CreditDetail, TaskResponse } from '@/lib/api/generated';
import { flattenPages } from '@/lib/queries/pagination';
import { useCreditTasks } from '@/lib/queries/tasks';

import { TaskActions } from './TaskActions';
import { TaskRow } from './TaskRow';

export function CreditTasksSection({ credit }: { credit: Pick<CreditDetail, 'id'> }): ReactElement {
  const query = useCreditTasks(credit.id);
  const requireOnline = useRequireOnline();
  // The task outlives `isSheetVisible`, because its action runs after the sheet has closed.
  const [selectedTask, setSelectedTask] = useState<TaskResponse | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const addTask = requireOnline(() =>
    router.push({ pathname: '/sheets/task-form', params: { creditId: credit.id } }),
  );
  const selectTask = requireOnline((task: TaskResponse) => {
    setSelectedTask(task);
    setIsSheetVisible(true);
  });

  return (
    <>
      <QueryBoundary query={query} skeleton={<RowsSkeleton rowCount={2} />}>
        {(data) => <TaskGroups tasks={flattenPages(data)} onAdd={addTask} onSelect={selectTask} />}
      </QueryBoundary>
      <NextPageButton query={query} label="Ver más tareas" />
      {selectedTask && (
        <TaskActions
          task={selectedTask}
          isVisible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}

interface TaskGroupsProps {
  tasks: TaskResponse[];
  onAdd: () => void;
  onSelect: (task: TaskResponse) => void;
}

function TaskGroups({ tasks, onAdd, onSelect }: TaskGroupsProps): ReactElement {
  if (tasks.length === 0) {
    return (
      <EmptyState
        icon="checkmark-circle-outline"
        title="Sin tareas"
        hint="Anota el siguiente paso y lo verás en Hoy."
        action={{ label: 'Agregar tarea', icon: 'add', onPress: onAdd }}
      />
    );
  }

  const pendingTasks = tasks.filter((task) => task.doneAt === null);
  const doneTasks = tasks.filter((task) => task.doneAt !== null);
  const renderRow = (task: TaskResponse): ReactElement => (
    <TaskRow
      key={task.id}
      task={task}
      trailing={<Icon name="ellipsis-horizontal" color="secondaryText" />}
      onPress={() => onSelect(task)}
    />
  );

  return (
    <>
      <SectionHeader title="Pendientes" action={{ label: 'Agregar tarea', onPress: onAdd }} />
      {pendingTasks.length > 0 ? (
        <RowGroup>{pendingTasks.map(renderRow)}</RowGroup>
      ) : (
        <Text color="secondaryText">No queda nada pendiente en este crédito.</Text>
      )}
      {doneTasks.length > 0 && (
        <>
          <SectionHeader title="Hechas" />
          <RowGroup>{doneTasks.map(renderRow)}</RowGroup>
        </>
      )}
    </>
  );
}
