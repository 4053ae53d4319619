import type { Option } from '@/components/ui/option';
import type { UserResponse } from '@/lib/api/generated';

/** The users who can take over from `userId`. */
export function listSuccessorOptions(users: UserResponse[], userId: string): Option<string>[] {
  return users
    .filter((user) => user.active && user.id !== userId)
    .map((user) => ({ value: user.id, label: user.name }));
}

/** Returns the only candidate, or no selection when there is a choice to make. */
export function getDefaultSuccessorId([first, ...others]: Option<string>[]): string {
  return first && others.length === 0 ? first.value : '';
}
