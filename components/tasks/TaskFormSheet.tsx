import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { QuerySheet } from '@/components/ui/QuerySheet';
import { useCredit } from '@/lib/queries/credits';
import { useTask } from '@/lib/queries/tasks';

import { CreditPickerSheet } from './CreditPickerSheet';
import { EDIT_TASK_TITLE, NEW_TASK_TITLE, TaskForm, type TaskFormProps } from './TaskForm';

export function TaskFormSheet(): ReactElement {
  const params = useLocalSearchParams<{ creditId?: string; taskId?: string }>();
  const [creditId, setCreditId] = useState(params.creditId);

  if (params.taskId !== undefined) return <TaskLoader taskId={params.taskId} />;
  if (creditId === undefined)
    return <CreditPickerSheet title={NEW_TASK_TITLE} onSelect={setCreditId} />;
  return <CreditLoader creditId={creditId} />;
}

function TaskLoader({ taskId }: { taskId: string }): ReactElement {
  return (
    <QuerySheet title={EDIT_TASK_TITLE} query={useTask(taskId)}>
      {(task) => <CreditLoader creditId={task.creditId} task={task} />}
    </QuerySheet>
  );
}

function CreditLoader({
  creditId,
  task,
}: { creditId: string } & Pick<TaskFormProps, 'task'>): ReactElement {
  return (
    <QuerySheet title={task ? EDIT_TASK_TITLE : NEW_TASK_TITLE} query={useCredit(creditId)}>
      {(credit) => <TaskForm credit={credit} task={task} />}
    </QuerySheet>
  );
}
