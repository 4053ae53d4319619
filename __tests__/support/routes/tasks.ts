import type { TaskCreateRequest, TaskResponse, TaskUpdateRequest } from '@/lib/api/generated';

import { buildTask } from '../fixtures/tasks';
import type { RouteRequest, Routes } from '../inMemoryServer';

/** Routes that read and change `tasks` in place. */
export function createTaskRoutes(tasks: TaskResponse[]): Routes {
  const findTaskIndex = ({ params }) => tasks.findIndex((task) => task.id === params.taskId);
  return {
    'GET /credits/:creditId/tasks': () => ({ items: tasks, nextCursor: null }),
    'POST /credits/:creditId/tasks': ({ body }: RouteRequest<TaskCreateRequest>) => {
      tasks.push(buildTask({ title: body.title, dueAt: body.dueAt }));
      return tasks.at(-1);
    },
    'PATCH /tasks/:taskId': (request: RouteRequest<TaskUpdateRequest>) => {
      const { isDone, ...changes } = request.body;
      const completion =
        isDone === undefined ? {} : { doneAt: isDone ? new Date().toISOString() : null };
      return Object.assign(tasks[findTaskIndex(request)]!, changes, completion);
    },
    'DELETE /tasks/:taskId': (request) => void tasks.splice(findTaskIndex(request), 1),
  };
}
