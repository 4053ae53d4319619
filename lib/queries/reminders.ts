import { useQuery } from '@tanstack/react-query';

import type { ReminderList } from '@/lib/api/generated';
import { listRemindersOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

import type { QueryResult } from './results';

export function useReminders({ isEnabled }: { isEnabled: boolean }): QueryResult<ReminderList> {
  return useQuery({ ...listRemindersOptions(), enabled: isEnabled });
}
