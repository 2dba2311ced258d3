import type { AnySchema } from 'yup';
import type { Permission } from '../permissions';

/** Carries an answer's type and nothing else. */
export interface Answer<Body> {
  status: number;
  body?: Body;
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
  /** The query of a GET, otherwise the JSON body. */
  input?: AnySchema;
  answer: Answer<unknown>;
}

export type RouteGroup = Record<string, RouteDefinition>;

export function answers<Body>(status = 200): Answer<Body> {
  return { status };
}
