import type { Member } from '@turnlark/rules/types/account';
import type { ServerContext } from '../context';
import { findVisits } from './queries';

/** Gives how many entries it anonymized. If it is cut off, calling it again finishes the rest. */
export async function erasePerson(
  { db, line }: ServerContext,
  { accountId, email: actor }: Member,
  phone: string,
): Promise<number> {
  const command = { type: 'erasePhone', phone } as const;
  let erased = 0;
  for (const { locationId } of await findVisits(db, accountId, phone)) {
    for (;;) {
      const { done } = await line.write({ locationId, command, actor });
      if (!done) break;
      erased += done;
    }
  }
  return erased;
}
