import type { KeyPermission } from '@turnlark/rules/permissions';
import type { FileContent } from '@turnlark/rules/routes/define';
import type { RouteAnswer, RouteInput, RouteName, Routes } from '@turnlark/rules/routes/table';
import type { Caller, SignedIn } from '../admit';
import type { Place, Store } from '../Store';

/** Makes the write, unless the call's idempotency key was seen: then gives the first outcome. */
export type Once = <Outcome>(write: () => Outcome) => Outcome;

type CallerOf<Access> = Access extends 'public'
  ? unknown
  : Access extends KeyPermission
    ? Caller
    : SignedIn;

/** What a handler is given, once the caller is allowed and the input is clean. */
export type HandlerRequest<Name extends RouteName> = {
  id: string;
  input: RouteInput<Name>;
  file: FileContent;
  once: Once;
} & CallerOf<Routes[Name]['access']> &
  (Routes[Name] extends { scope: string } ? { place: Place } : unknown);

export type Handlers<Group> = {
  [Name in keyof Group & RouteName]: (
    store: Store,
    request: HandlerRequest<Name>,
  ) => RouteAnswer<Name> | Promise<RouteAnswer<Name>>;
};
