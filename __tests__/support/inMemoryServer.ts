export const API_URL = 'http://api.test';

export interface RouteRequest<TBody = never> {
  /** The key of the route that matched, such as `GET /credits/:creditId`. */
  route: string;
  params: Record<string, string>;
  query: Record<string, string>;
  headers: Headers;
  /** The parsed JSON body. For an upload, its fields and `file`. */
  body: TBody;
}

/** Returns a JSON value, a `Response`, or nothing for a 204. */
export type RouteHandler = (request: RouteRequest) => unknown;

/** Handlers keyed by method and path, such as `GET /credits/:creditId`. */
export type Routes = Record<string, RouteHandler>;

export type InMemoryServer = ReturnType<typeof createInMemoryServer>;

export function createErrorResponse(
  status: number,
  body: { code?: string; message: string; fieldErrors?: Record<string, string> },
): Response {
  return Response.json({ code: 'error', ...body }, { status });
}

/** A handler that never replies, for loading and submitting states. */
export function holdResponse(): Promise<never> {
  return new Promise(() => {});
}

export function createInMemoryServer(initialRoutes: Routes = {}) {
  const routes = { ...initialRoutes };
  const requests: RouteRequest<unknown>[] = [];
  let isReachable = true;

  async function handleRequest(request: Request): Promise<Response> {
    if (!isReachable) {
      throw new TypeError('Network request failed');
    }
    const url = new URL(request.url);
    const target = `${request.method} ${url.pathname}`;
    for (const [route, handler] of Object.entries(routes)) {
      const match = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(target);
      if (match) {
        const bodyText = await request.text();
        const routeRequest = {
          route,
          params: { ...match.groups },
          query: Object.fromEntries(url.searchParams),
          headers: request.headers,
          body: (bodyText ? JSON.parse(bodyText) : undefined) as never,
        };
        requests.push(routeRequest);
        return toResponse(await handler(routeRequest));
      }
    }
    console.error(`The in-memory server has no route for ${target}`);
    return createErrorResponse(404, { code: 'not_found', message: 'No encontrado' });
  }

  return {
    fetch: (request: Request, { signal }: RequestInit = {}) =>
      new Promise<Response>((resolve, reject) => {
        signal?.addEventListener('abort', () => reject(signal.reason));
        handleRequest(request).then(resolve, reject);
      }),
    /** Adds routes, or replaces those with the same key. */
    setRoutes: (newRoutes: Routes) => void Object.assign(routes, newRoutes),
    setReachable(value: boolean) {
      isReachable = value;
    },
    getRequests: (route: string) => requests.filter((request) => request.route === route),
  };
}

function toResponse(reply: unknown): Response {
  if (reply instanceof Response) {
    return reply;
  }
  return reply === undefined ? new Response(null, { status: 204 }) : Response.json(reply);
}
