import type { Option } from '@/components/ui/option';
import type { UserResponse } from '@/lib/api/generated';

/** The users who can take over from `userId`. */
export function listOtherUserOptions(users: UserResponse[], userId: string): Option<string>[] {
  return users
    .filter((user) => user.active && user.id !== userId)
    .map((user) => ({ value: user.id, label: user.name }));
}
