import type { CommandOf } from '@turnlark/rules/line/commands';
import { isLive } from '@turnlark/rules/line/order';
import type { LineWriter } from '../../src/line/types';
import { randomToken } from '../../src/randomToken';

const FORM_KEY_LENGTH = 22;

/** Only the browser that was given this key can have a join's answer repeated. */
export function newFormKey(): string {
  return randomToken(FORM_KEY_LENGTH);
}

/** Gives the guest's link, or null if they already held a place: that link is only ever texted. */
export async function joinLine(
  line: LineWriter,
  locationId: string,
  command: CommandOf<'selfJoin'>,
  formKey?: unknown,
): Promise<string | null> {
  // With the details in the key, one form can be sent again for another guest.
  const idempotencyKey =
    typeof formKey === 'string' && formKey.length === FORM_KEY_LENGTH
      ? `${formKey} ${JSON.stringify(command)}`
      : undefined;
  const { entries, repeated } = await line.write({
    locationId,
    command,
    actor: 'guest',
    idempotencyKey,
  });
  // An old form, sent again after its visit ended, asks for a new place.
  if (idempotencyKey && !entries.some(isLive)) return joinLine(line, locationId, command);
  return repeated ? null : (entries[0]?.guestUrl ?? null);
}
