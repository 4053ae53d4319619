import type { ReactElement } from 'react';

import { useOfferReminders } from '@/components/reminders/useReminderPermission';
import { closeWithToast } from '@/components/ui/closeWithToast';
import { ChipsField } from '@/components/ui/form/ChipsField';
import { DateTimeField } from '@/components/ui/form/DateTimeField';
import { FormSheet } from '@/components/ui/form/FormSheet';
import { SelectField } from '@/components/ui/form/SelectField';
import { TextField } from '@/components/ui/form/TextField';
import { useForm } from '@/components/ui/form/useForm';
import type { CreditDetail, TaskResponse } from '@/lib/api/generated';
import { addCalendarDays, getToday } from '@/lib/domain/dates';
import { splitSchedule, taskFormSchema } from '@/lib/domain/tasks';
import { joinCaption } from '@/lib/domain/text';
import { useCreateTask, useUpdateTask } from '@/lib/queries/tasks';
import { useIdempotencyHeaders } from '@/lib/queries/useIdempotencyHeaders';
import { useUsers } from '@/lib/queries/users';
import { useCurrentUser } from '@/lib/session/useSession';

export const NEW_TASK_TITLE = 'Nueva tarea';
export const EDIT_TASK_TITLE = 'Editar tarea';

const DUE_DATE_SHORTCUTS = [
  { label: 'Hoy', dayCount: 0 },
  { label: 'Mañana', dayCount: 1 },
  { label: 'En una semana', dayCount: 7 },
];

export interface TaskFormProps {
  credit: Pick<CreditDetail, 'id' | 'clientName' | 'bankName' | 'ownerUserId'>;
  /** The task to edit. Without it the form creates one. */
  task?: TaskResponse;
}

export function TaskForm({ credit, task }: TaskFormProps): ReactElement {
  const user = useCurrentUser();
  const headers = useIdempotencyHeaders();
  const createTask = useCreateTask();
  const updateTask = useUpdateTask();
  const offerReminders = useOfferReminders();
  const today = getToday();

  const form = useForm({
    schema: taskFormSchema,
    initialValues: task
      ? { title: task.title, assigneeUserId: task.assigneeUserId, ...splitSchedule(task) }
      : { title: '', assigneeUserId: user.id, dueDate: today, dueTime: '' },
    onSubmit: (body) =>
      task
        ? updateTask.mutateAsync({ path: { task_id: task.id }, body })
        : createTask.mutateAsync({ path: { credit_id: credit.id }, body, headers }),
    onSuccess: () => {
      closeWithToast(task ? 'Cambios guardados' : 'Tarea agregada');
      offerReminders();
    },
  });

  return (
    <FormSheet
      form={form}
      title={task ? EDIT_TASK_TITLE : NEW_TASK_TITLE}
      subtitle={joinCaption(credit.clientName, credit.bankName)}
      submitLabel="Guardar tarea"
    >
      <TextField
        name="title"
        label="¿Qué hay que hacer?"
        placeholder="Por ejemplo, llamar a la notaría"
        autoFocus={!task}
      />
      <ChipsField
        name="dueDate"
        label="¿Para cuándo?"
        options={DUE_DATE_SHORTCUTS.map(({ label, dayCount }) => ({
          label,
          value: addCalendarDays(today, dayCount),
        }))}
      />
      <DateTimeField name="dueDate" mode="date" label="Fecha" />
      <DateTimeField
        name="dueTime"
        mode="time"
        label="Hora"
        placeholder="Todo el día"
        isClearable
      />
      <AssigneeField
        ownerUserId={credit.ownerUserId}
        initialAssigneeId={form.initialValues.assigneeUserId}
      />
    </FormSheet>
  );
}

interface AssigneeFieldProps {
  ownerUserId: string;
  initialAssigneeId: string;
}

/** Offers the client's owner and the admins, and hides itself when there is no choice to make. */
function AssigneeField({
  ownerUserId,
  initialAssigneeId,
}: AssigneeFieldProps): ReactElement | null {
  const { data: users = [] } = useUsers();
  const options = users
    .filter(
      ({ id, role, active }) =>
        id === initialAssigneeId || (active && (role === 'admin' || id === ownerUserId)),
    )
    .map(({ id, name }) => ({ label: name, value: id }));
  if (options.length < 2) return null;
  return <SelectField name="assigneeUserId" label="Responsable" options={options} />;
}
