import {
  useInfiniteQuery,
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { type CreditPage, type TaskPage, type TaskResponse, updateTask } from '@/lib/api/generated';
import {
  createTaskMutation,
  deleteTaskMutation,
  getTaskOptions,
  listCreditsInfiniteOptions,
  listCreditTasksInfiniteOptions,
  updateTaskMutation,
} from '@/lib/api/generated/@tanstack/react-query.gen';

import { PERSISTED } from './meta';
import { cursorPagination } from './pagination';
import type { MutationResult, PagedListResult, PagedResult, QueryResult } from './results';
import { usePagedQuery } from './usePagedQuery';

const COMPLETION_MUTATION_KEY = ['setTaskDone'];

interface CompletionChange {
  taskId: string;
  isDone: boolean;
}

interface TaskCompletion {
  isDone: boolean;
  setDone: (isDone: boolean) => Promise<unknown>;
}

export function useCreditTasks(creditId: string): PagedResult<TaskPage> {
  return useInfiniteQuery({
    ...listCreditTasksInfiniteOptions({ path: { credit_id: creditId } }),
    ...cursorPagination,
    meta: PERSISTED,
  });
}

/** Not cached, because the edit form takes its initial values from the first data it gets. */
export function useTask(taskId: string): QueryResult<TaskResponse> {
  return useQuery({ ...getTaskOptions({ path: { task_id: taskId } }), gcTime: 0 });
}

/** The credits that a new task can belong to. */
export function useCreditSearch(searchText: string): PagedListResult<CreditPage> {
  return usePagedQuery({
    ...listCreditsInfiniteOptions({ query: { q: searchText } }),
  });
}

export function useCreateTask(): MutationResult<typeof createTaskMutation> {
  return useMutation(createTaskMutation());
}

export function useUpdateTask(): MutationResult<typeof updateTaskMutation> {
  return useMutation(updateTaskMutation());
}

export function useDeleteTask(): MutationResult<typeof deleteTaskMutation> {
  return useMutation(deleteTaskMutation());
}

/** `isDone` follows a change at once, on every screen, and goes back if the request fails. */
export function useTaskCompletion(task: TaskResponse): TaskCompletion {
  const queryClient = useQueryClient();
  const mutation = useMutation({
    mutationKey: COMPLETION_MUTATION_KEY,
    // An undo must reach the server after the change that it reverts.
    scope: { id: task.id },
    mutationFn: ({ taskId, isDone }: CompletionChange) =>
      updateTask({ path: { task_id: taskId }, body: { isDone }, throwOnError: true }),
    // Staying pending through the refetch keeps the stale value from showing in between.
    onSettled: (_data, error) =>
      error ? undefined : queryClient.invalidateQueries({}, { cancelRefetch: false }),
  });
  const pendingChanges = useMutationState({
    filters: { mutationKey: COMPLETION_MUTATION_KEY, status: 'pending' },
    select: ({ state }) => state.variables as CompletionChange,
  });
  const latestChange = pendingChanges.filter((change) => change.taskId === task.id).at(-1);

  return {
    isDone: latestChange?.isDone ?? task.doneAt !== null,
    setDone: (isDone) => mutation.mutateAsync({ taskId: task.id, isDone }),
  };
}
