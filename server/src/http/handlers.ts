import type { KeyPermission } from '@turnlark/rules/permissions';
import type { Answer, RouteDefinition, RouteGroup } from '@turnlark/rules/routes/define';
import type { AnySchema, InferType } from 'yup';
import type { KeyCaller } from '../apiKeys/access';
import type { Caller, ScopedLocation } from '../auth/access';
import type { ServerContext } from '../context';
import type { Download, Upload } from './files';

type CallerOf<Access> = Access extends KeyPermission ? Caller | KeyCaller : Caller;

/** What a handler is given, once the caller is allowed and the input is clean. */
export type HandlerRequest<Route extends RouteDefinition> = {
  input: Route extends { input: infer Schema extends AnySchema } ? InferType<Schema> : undefined;
  idempotencyKey?: string;
} & (Route['access'] extends 'public' ? { address: string } : CallerOf<Route['access']>) &
  (Route['path'] extends `${string}:id${string}` ? { id: string } : unknown) &
  (Route extends { upload: object } ? Upload : unknown) &
  (Route extends { scope: string } ? { location: ScopedLocation } : unknown);

type HandlerAnswer<Given> = Given extends { isFile: true }
  ? Download
  : Given extends Answer<infer Body>
    ? Body
    : never;

export type Handler<Route extends RouteDefinition> = (
  context: ServerContext,
  request: HandlerRequest<Route>,
) => Promise<HandlerAnswer<Route['answer']>>;

export type Handlers<Group extends RouteGroup> = { [Name in keyof Group]: Handler<Group[Name]> };
