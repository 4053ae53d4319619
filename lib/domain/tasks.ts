import { isPast } from 'date-fns/isPast';
import { z } from 'zod';

import {
  addCalendarDays,
  type CalendarDate,
  combineDateAndTime,
  formatRelativeDay,
  formatTime,
  getEndOfDay,
  getToday,
  type TimeOfDay,
  toCalendarDate,
} from './dates';
import { createNameField } from './fields';
import { capitalize } from './text';

/** When a task is due. An all-day task is due at the end of its day. */
export interface TaskSchedule {
  dueAt: string;
  isAllDay: boolean;
}

interface TaskStatus extends TaskSchedule {
  doneAt: string | null;
}

export const taskFormSchema = z
  .object({
    title: createNameField('Escribe qué hay que hacer.'),
    dueDate: z.iso.date('Elige la fecha.'),
    dueTime: z.string(),
    assigneeUserId: z.string(),
  })
  .transform(({ dueDate, dueTime, ...fields }) => ({
    ...fields,
    ...buildSchedule(dueDate, dueTime),
  }));

/** An empty `time` makes an all-day schedule. */
function buildSchedule(date: CalendarDate, time: TimeOfDay): TaskSchedule {
  return time === ''
    ? { dueAt: getEndOfDay(date), isAllDay: true }
    : { dueAt: combineDateAndTime(date, time), isAllDay: false };
}

export function splitSchedule({ dueAt, isAllDay }: TaskSchedule): {
  dueDate: CalendarDate;
  dueTime: TimeOfDay;
} {
  return { dueDate: toCalendarDate(dueAt), dueTime: isAllDay ? '' : formatTime(dueAt) };
}

/** Moves the due date `dayCount` days on, counting from today when it has passed. */
export function postponeSchedule(schedule: TaskSchedule, dayCount: number): TaskSchedule {
  const { dueDate, dueTime } = splitSchedule(schedule);
  const today = getToday();
  return buildSchedule(addCalendarDays(dueDate > today ? dueDate : today, dayCount), dueTime);
}

export function isTaskOverdue({ dueAt, doneAt }: TaskStatus): boolean {
  return doneAt === null && isPast(dueAt);
}

/** "Hecha ayer", "Venció hace 3 días", "Venció hoy, 09:00", "13:00", "Hoy" or "Mañana, 13:00" */
export function formatTaskStatus(task: TaskStatus): string {
  if (task.doneAt !== null) return `Hecha ${formatRelativeDay(task.doneAt)}`;

  const { dueDate, dueTime } = splitSchedule(task);
  const isDueToday = dueDate === getToday();
  const day = formatRelativeDay(dueDate);
  if (isTaskOverdue(task))
    return isDueToday && dueTime ? `Venció hoy, ${dueTime}` : `Venció ${day}`;
  if (dueTime === '') return capitalize(day);
  return isDueToday ? dueTime : `${capitalize(day)}, ${dueTime}`;
}
