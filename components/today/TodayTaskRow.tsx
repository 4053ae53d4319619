import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { TaskRow } from '@/components/tasks/TaskRow';
import type { TaskResponse } from '@/lib/api/generated';

export function TodayTaskRow({ task }: { task: TaskResponse }): ReactElement {
  return (
    <TaskRow
      task={task}
      showsClient
      onPress={() => router.push(`/credits/${task.creditId}?section=tasks`)}
    />
  );
}
