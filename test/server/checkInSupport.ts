import { selfJoinSchema } from '@turnlark/rules/schemas/entry';
import { parseInput } from '@turnlark/rules/schemas/parse';
import { uniquePhone, type Business, type Reply, type TestServer } from '../support';

/** A refusal's problem code for each field it names. */
export function problemsOf({ body }: Reply<unknown>) {
  return Object.fromEntries(
    Object.entries(body.error?.problems ?? {}).map(([path, { code }]) => [path, code]),
  );
}

/** A self check-in that reaches the line's own checks, as when settings change while it is sent. */
export function selfJoin({ context }: TestServer, { locationId }: Business, guest: object = {}) {
  const input = parseInput(selfJoinSchema, { name: 'Ana', phone: uniquePhone(), ...guest });
  return context.line.write({
    locationId,
    actor: 'guest',
    command: { type: 'selfJoin', source: 'link', input },
  });
}
