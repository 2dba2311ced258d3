import type { FileContent } from '@turnlark/rules/routes/define';
import type { RouteAnswer, RouteInput, RouteName } from '@turnlark/rules/routes/table';

interface FileOptions {
  /** The body of an upload. */
  file?: FileContent;
  /** Told how many bytes of the answer have arrived. */
  onProgress?: (bytes: number) => void;
}

export interface CallOptions<Name extends RouteName> extends FileOptions {
  /** Fills the route's `:id`. */
  id?: string;
  input?: RouteInput<Name>;
  /** A write without one gets a new one. */
  idempotencyKey?: string;
  /** In place of the signed-in member's. */
  token?: string;
}

export interface ApiRequest extends FileOptions {
  route: RouteName;
  id?: string;
  input?: unknown;
  idempotencyKey?: string;
  token?: string;
}

export interface ApiResponse {
  /** `NO_ANSWER` when the request failed or timed out. */
  status: number;
  body?: unknown;
}

/** Carries one request to the server. It never rejects. */
export type Transport = (request: ApiRequest) => Promise<ApiResponse>;

/** Called as a request leaves; the function it returns is told how the request ended. */
export type CallWatcher = (request: ApiRequest) => (status: number) => void;

export interface Api {
  /** Rejects with an `ApiError`. */
  call<Name extends RouteName>(name: Name, options?: CallOptions<Name>): Promise<RouteAnswer<Name>>;
  /** Each call that relies on this token first waits for `prepare`, and fails if that does. */
  setToken(token: string | undefined, prepare?: () => Promise<void>): void;
  watch(watcher: CallWatcher): () => void;
}
