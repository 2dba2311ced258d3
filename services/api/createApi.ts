import { routes, type RouteAnswer, type RouteName } from '@turnlark/rules/routes/table';
import type { ErrorBody } from '@turnlark/rules/types/error';
import { ApiError, isUnreachable } from './ApiError';
import type { Api, ApiRequest, ApiResponse, CallOptions, CallWatcher, Transport } from './types';

function errorFrom({ status, body }: ApiResponse): ApiError {
  const { error, entry } = (body ?? {}) as Partial<ErrorBody>;
  if (!error?.code) {
    return new ApiError(status, { code: isUnreachable(status) ? 'unreachable' : 'unexpected' });
  }
  const { code, values, problems } = error;
  return new ApiError(status, { code, values }, { problems, entry });
}

export function createApi(transport: Transport, newId: () => string): Api {
  const watchers = new Set<CallWatcher>();
  let sessionToken: string | undefined;
  let prepareToken: (() => Promise<void>) | undefined;

  async function attempt(request: ApiRequest): Promise<ApiResponse> {
    const reports = [...watchers].map((watcher) => watcher(request));
    const response = await transport(request);
    reports.forEach((report) => report(response.status));
    return response;
  }

  async function call<Name extends RouteName>(
    route: Name,
    { idempotencyKey, token, ...sent }: CallOptions<Name> = {},
  ): Promise<RouteAnswer<Name>> {
    const request: ApiRequest = { route, ...sent, token: token ?? sessionToken };
    if (prepareToken && !token) await prepareToken();
    // The key is what makes the second attempt safe.
    if (routes[route].method !== 'GET') request.idempotencyKey = idempotencyKey ?? newId();
    let response = await attempt(request);
    if (isUnreachable(response.status)) response = await attempt(request);
    if (response.status < 200 || response.status >= 300) throw errorFrom(response);
    return response.body as RouteAnswer<Name>;
  }

  return {
    call,
    setToken: (token, prepare) => {
      sessionToken = token;
      prepareToken = prepare;
    },
    watch: (watcher) => {
      watchers.add(watcher);
      return () => watchers.delete(watcher);
    },
  };
}
