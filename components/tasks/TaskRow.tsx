import type { ReactElement, ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { showErrorToast, showUndoToast } from '@/components/ui/toast';
import { useRequireOnline } from '@/components/ui/useRequireOnline';
import type { TaskResponse } from '@/lib/api/generated';
import { useDevice } from '@/lib/device/DeviceContext';
import { formatTaskStatus, isTaskOverdue } from '@/lib/domain/tasks';
import { getFirstName, getShortName, joinCaption } from '@/lib/domain/text';
import { useTaskCompletion } from '@/lib/queries/tasks';
import { useCurrentUser } from '@/lib/session/useSession';

import { TaskCheckbox } from './TaskCheckbox';

interface TaskRowProps {
  task: TaskResponse;
  showsClient?: boolean;
  trailing?: ReactNode;
  onPress: () => void;
}

export function TaskRow({ task, showsClient = false, ...rowProps }: TaskRowProps): ReactElement {
  const user = useCurrentUser();
  const { haptics } = useDevice();
  const requireOnline = useRequireOnline();
  const { isDone, setDone } = useTaskCompletion(task);
  const isOverdue = !isDone && isTaskOverdue(task);
  const details = joinCaption(
    showsClient && getShortName(task.clientName),
    task.assigneeUserId !== user.id && `Para ${getFirstName(task.assigneeName)}`,
  );

  function toggleDone(): void {
    haptics.play(isDone ? 'selection' : 'success');
    setDone(!isDone).catch(showErrorToast);
    if (!isDone) showUndoToast('Tarea hecha', () => void setDone(false).catch(showErrorToast));
  }

  return (
    <ListRow
      title={task.title}
      titleColor={isDone ? 'secondaryText' : 'text'}
      caption={
        <>
          <Text variant="caption" color={isOverdue ? 'danger' : 'secondaryText'}>
            {formatTaskStatus(task)}
          </Text>
          {details !== '' && ` · ${details}`}
        </>
      }
      leadingControl={
        <TaskCheckbox
          label={task.title}
          isDone={isDone}
          isOverdue={isOverdue}
          onPress={requireOnline(toggleDone)}
        />
      }
      {...rowProps}
    />
  );
}
