import { routes, type RouteAnswer, type RouteName } from '@turnlark/rules/routes/table';
import type { ErrorBody } from '@turnlark/rules/types/error';

export interface CallOptions {
  id?: string;
  /** Untyped, so that tests can send bad input. */
  input?: unknown;
  idempotencyKey?: string;
  headers?: Record<string, string>;
}

export interface Reply<Body> {
  status: number;
  headers: Headers;
  /** Whichever of the two the status says. */
  body: Body & ErrorBody;
}

/** Calls routes by their name in the route table. */
export function createApi(url: string, token?: string) {
  /** Gives whatever the server answers. */
  async function send<Name extends RouteName>(
    name: Name,
    { id = '', input, idempotencyKey, headers }: CallOptions = {},
  ): Promise<Reply<RouteAnswer<Name>>> {
    const { method, path } = routes[name];
    const query =
      method === 'GET' && input ? `?${new URLSearchParams(input as Record<string, string>)}` : '';
    const response = await fetch(`${url}${path.replace(':id', id)}${query}`, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
        ...headers,
      },
      body: method === 'GET' ? undefined : JSON.stringify(input),
    });
    const text = await response.text();
    return {
      status: response.status,
      headers: response.headers,
      body: text ? JSON.parse(text) : undefined,
    };
  }

  /** Gives the answer's body, and throws if it is a refusal. */
  async function call<Name extends RouteName>(
    name: Name,
    options?: CallOptions,
  ): Promise<RouteAnswer<Name>> {
    const { status, body } = await send(name, options);
    if (status >= 400) throw new Error(`${name} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  }

  return { send, call };
}

export type TestApi = ReturnType<typeof createApi>;
