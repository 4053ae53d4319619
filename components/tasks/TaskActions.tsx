import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { showErrorToast, showToast, showUndoToast } from '@/components/ui/toast';
import type { TaskResponse } from '@/lib/api/generated';
import { formatLongDate } from '@/lib/domain/dates';
import { formatTaskStatus, postponeSchedule, type TaskSchedule } from '@/lib/domain/tasks';
import { capitalize, joinCaption } from '@/lib/domain/text';
import { useDeleteTask, useUpdateTask } from '@/lib/queries/tasks';

interface TaskActionsProps {
  task: TaskResponse;
  isVisible: boolean;
  onClose: () => void;
}

/** The action sheet of a task, and the confirmation that deleting it needs. */
export function TaskActions({ task, isVisible, onClose }: TaskActionsProps): ReactElement {
  const updateTask = useUpdateTask();
  const deleteTask = useDeleteTask();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const path = { task_id: task.id };
  const isPending = task.doneAt === null;

  function saveSchedule({ dueAt, isAllDay }: TaskSchedule): Promise<unknown> {
    return updateTask.mutateAsync({ path, body: { dueAt, isAllDay } });
  }

  function createPostponeAction(label: string, dayCount: number): SheetAction {
    const schedule = postponeSchedule(task, dayCount);
    const undoPostponement = (): void => void saveSchedule(task).catch(showErrorToast);
    return {
      label,
      caption: capitalize(formatLongDate(schedule.dueAt)),
      icon: dayCount === 1 ? 'time-outline' : 'calendar-outline',
      tone: 'warning',
      onPress: () =>
        void saveSchedule(schedule).then(
          () => showUndoToast('Tarea pospuesta', undoPostponement),
          showErrorToast,
        ),
    };
  }

  function closeConfirmation(): void {
    setIsConfirmingDeletion(false);
    deleteTask.reset();
  }

  function confirmDeletion(): void {
    deleteTask.mutate(
      { path },
      {
        onSuccess: () => {
          closeConfirmation();
          showToast('Tarea eliminada');
        },
      },
    );
  }

  return (
    <>
      <ActionSheet
        isVisible={isVisible}
        title={task.title}
        subtitle={joinCaption(formatTaskStatus(task), task.assigneeName)}
        onClose={onClose}
        actions={[
          {
            label: 'Editar',
            caption: 'Texto, fecha o responsable',
            icon: 'create-outline',
            onPress: () =>
              router.push({ pathname: '/sheets/task-form', params: { taskId: task.id } }),
          },
          isPending && createPostponeAction('Posponer un día', 1),
          isPending && createPostponeAction('Posponer una semana', 7),
          {
            label: 'Eliminar',
            icon: 'trash-outline',
            tone: 'danger',
            onPress: () => setIsConfirmingDeletion(true),
          },
        ]}
      />
      <ConfirmDialog
        isVisible={isConfirmingDeletion}
        isDestructive
        icon="trash-outline"
        title="¿Eliminar la tarea?"
        message={`«${task.title}» se borrará para siempre.`}
        confirmLabel="Eliminar tarea"
        isPending={deleteTask.isPending}
        error={deleteTask.error}
        onConfirm={confirmDeletion}
        onCancel={closeConfirmation}
      />
    </>
  );
}
