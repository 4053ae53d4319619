import { useQuery } from '@tanstack/react-query';

import { listRemindersOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

export function useReminders({ isEnabled }: { isEnabled: boolean }) {
  return useQuery({ ...listRemindersOptions(), enabled: isEnabled });
}
