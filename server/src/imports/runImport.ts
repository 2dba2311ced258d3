import { LIMITS } from '@turnlark/rules/limits';
import { compareText } from '@turnlark/rules/line/order';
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
  const { preview, newGuests, readAt } = await planImport(context, request);
  const { dateQuestion, room, problems, sheets, sheet } = preview;
  const { ready, ...skipped } = preview.counts;
  const max = LIMITS.liveEntries;
  if (dateQuestion && !dateOrder)
    throw new Refusal('invalid', 'importDateOrderNeeded', { values: { ...dateQuestion } });
  if (ready > room)
    throw new Refusal('overLimit', 'importNoRoom', { values: { ready, room, max } });

  // In the line's order, so that tickets count up along it.
  newGuests.sort((a, b) => compareText(a.joinedAt ?? readAt, b.joinedAt ?? readAt));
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
  return {
    added,
    ...skipped,
    onList: skipped.onList + ready - added,
    problems,
    otherSheets: sheets.filter((_, index) => index !== sheet).map(({ name }) => name),
  };
}
