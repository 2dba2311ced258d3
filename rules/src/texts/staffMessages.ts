import { forEachEntry } from '../line/bulk';
import type { Outcome } from '../line/commands';
import type { Draft } from '../line/Draft';
import { whyNotText } from '../line/moves';
import { Refusal } from '../refusal';
import type { MessageGuestsRequest } from '../schemas/texts';
import { queueTemplate } from './outbox';

export function messageGuest(draft: Draft, entryId: string, body: string): void {
  const problem = whyNotText(draft.entry(entryId));
  if (problem) throw new Refusal('conflict', problem.code, { entryId });
  queueTemplate(draft, entryId, 'custom', body);
}

export function messageGuests(draft: Draft, { entryIds, body }: MessageGuestsRequest): Outcome {
  return forEachEntry(entryIds, (entryId) => messageGuest(draft, entryId, body));
}
