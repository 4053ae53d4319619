import { useQuery } from '@tanstack/react-query';

import { listUsersOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

import { PERSISTED } from './meta';

/** Every user of the agency, the deactivated ones included. */
export function useUsers() {
  return useQuery({ ...listUsersOptions(), select: (page) => page.items, meta: PERSISTED });
}
