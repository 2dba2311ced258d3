import { guestsToAdd, importResult } from '@turnlark/rules/imports/plan';
import { LIMITS } from '@turnlark/rules/limits';
import { Refusal } from '@turnlark/rules/refusal';
import type { Member } from '@turnlark/rules/types/account';
import type { ImportResult } from '@turnlark/rules/types/imports';
import type { ServerContext } from '../context';
import { planImport, type SentFile } from './planImport';

/** Hosts' taps get the line's lock between steps. */
const GUESTS_PER_STEP = 250;

/** Can be cut off between any two steps: sending the file again adds the rest. */
export async function runImport(
  context: ServerContext,
  request: SentFile & { member: Pick<Member, 'email'> },
): Promise<ImportResult> {
  const { dateOrder, sendTexts = false } = request.input;
  const plan = await planImport(context, request);
  const newGuests = guestsToAdd(plan, dateOrder);
  const { readAt } = plan;
  const max = LIMITS.liveEntries;
  let added = 0;
  try {
    for (let start = 0; start < newGuests.length; start += GUESTS_PER_STEP) {
      const guests = newGuests.slice(start, start + GUESTS_PER_STEP);
      const { done = 0 } = await context.line.write({
        locationId: request.id,
        actor: request.member.email,
        command: { type: 'import', guests, readAt, sendTexts },
      });
      added += done;
    }
  } catch (error) {
    const filledUp = error instanceof Refusal && error.problem.code === 'lineAtLimit';
    throw filledUp ? new Refusal('overLimit', 'importCutShort', { values: { added, max } }) : error;
  }
  return importResult(plan.preview, added);
}
