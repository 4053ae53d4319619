import type { SetupProgress } from '@/lib/api/generated';

export function SetupCard(_props: { progress: SetupProgress }): null {
  return null;
}
