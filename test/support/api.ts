import { takesQuery, type FileContent } from '@turnlark/rules/routes/define';
import { routes, type RouteAnswer, type RouteName } from '@turnlark/rules/routes/table';
import type { ErrorBody } from '@turnlark/rules/types/error';

export interface CallOptions {
  id?: string;
  /** Untyped, so that tests can send bad input. */
  input?: unknown;
  /** The body of an upload. */
  file?: FileContent;
  idempotencyKey?: string;
  headers?: Record<string, string>;
}

export interface Reply<Body> {
  status: number;
  headers: Headers;
  /** Whichever of the two the status says. */
  body: Body & ErrorBody;
}

async function readBody(response: Response) {
  if (response.headers.has('Content-Disposition')) {
    const bytes = new Uint8Array(await response.arrayBuffer());
    return { bytes, contentType: response.headers.get('Content-Type') };
  }
  const text = await response.text();
  return text ? JSON.parse(text) : undefined;
}

/** Calls routes by their name in the route table. */
export function createApi(url: string, token?: string) {
  /** Gives whatever the server answers. */
  async function send<Name extends RouteName>(
    name: Name,
    { id = '', input, file, idempotencyKey, headers }: CallOptions = {},
  ): Promise<Reply<RouteAnswer<Name>>> {
    const { method, path } = routes[name];
    const query =
      takesQuery(routes[name]) && input
        ? `?${new URLSearchParams(input as Record<string, string>)}`
        : '';
    const response = await fetch(`${url}${path.replace(':id', id)}${query}`, {
      method,
      headers: {
        'Content-Type': file?.contentType ?? 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
        ...headers,
      },
      body: takesQuery(routes[name]) ? file && new Uint8Array(file.bytes) : JSON.stringify(input),
    });
    return {
      status: response.status,
      headers: response.headers,
      body: await readBody(response),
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
