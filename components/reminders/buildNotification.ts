import type { MeetingReminder, TaskReminder } from '@/lib/api/generated';
import type { LocalNotification } from '@/lib/device/types';
import { formatTime } from '@/lib/domain/dates';
import { getShortName } from '@/lib/domain/text';

export function buildNotification(reminder: TaskReminder | MeetingReminder): LocalNotification {
  const clientName = getShortName(reminder.clientName);
  const schedule = { id: reminder.id, triggerAt: new Date(reminder.remindAt) };
  if (reminder.kind === 'task') {
    return {
      ...schedule,
      title: reminder.title,
      body: `Tarea de hoy · ${clientName}`,
      href: `/credits/${reminder.creditId}?section=tasks`,
    };
  }
  return {
    ...schedule,
    title: `Sesión con ${clientName}`,
    body: `${formatTime(reminder.startsAt)} · La sala ya está abierta.`,
    href: `/meetings/${reminder.id}`,
  };
}
