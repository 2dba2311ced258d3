import type { AnySchema } from 'yup';
import type { Permission } from '../permissions';
import type { Problem } from '../refusal';

export interface Answer<Body> {
  status: number;
  isFile?: boolean;
  /** Carries the answer's type, and is never set. */
  body?: Body;
}

export interface FileContent {
  bytes: Uint8Array;
  contentType: string;
}

export interface RouteDefinition {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Has at most one parameter, `:id`. */
  path: string;
  summary: string;
  access: Permission | 'public';
  /**
   * What `:id` names. The caller must be able to reach its location. Without a scope, the handler
   * must look `:id` up within the caller's account.
   */
  scope?: 'location' | 'entry' | 'message';
  /** The body is a file's bytes. */
  upload?: { maxBytes: number };
  /** It can take far longer than a tap, so a device waits as for a file. */
  isSlow?: boolean;
  /** The query of a GET or an upload, otherwise the JSON body. */
  input?: AnySchema;
  answer: Answer<unknown>;
}

export type RouteGroup = Record<string, RouteDefinition>;

export function answers<Body>(status = 200): Answer<Body> {
  return { status };
}

export function answersFile(): Answer<FileContent> & { isFile: true } {
  return { status: 200, isFile: true };
}

export function takesQuery({ method, upload }: RouteDefinition): boolean {
  return method === 'GET' || upload !== undefined;
}

export function fileTooLarge(maxBytes: number): Problem {
  return { code: 'uploadTooLarge', values: { maxMb: Math.floor(maxBytes / 1_000_000) } };
}
