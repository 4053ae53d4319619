import { addCalendarDays, getEndOfDay, getToday } from '../../lib/domain/dates';
import type { TestUser } from './users';

/** Creates an all-day task that is due `dayOffset` days from today. */
export function createTask(
  user: TestUser,
  creditId: string,
  { title = 'Pedir fecha de avalúo', dayOffset = 0 } = {},
) {
  const dueAt = getEndOfDay(addCalendarDays(getToday(), dayOffset));
  return user.api.post(`/credits/${creditId}/tasks`, { title, dueAt, isAllDay: true });
}
