import { useQueryClient } from '@tanstack/react-query';

/** Returns the pull-to-refresh handler of a screen whose sections have queries of their own. */
export function useRefreshScreen(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.refetchQueries({ type: 'active' });
}
