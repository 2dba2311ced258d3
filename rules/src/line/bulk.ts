import { Refusal } from '../refusal';
import type { BulkRequest } from '../schemas/shift';
import type { Skip } from '../types/line';
import { act } from './actions';
import type { Outcome } from './commands';
import type { Draft } from './Draft';
import { isRanked } from './order';

/** Each entry stands on its own: one that is refused is skipped, with the reason. */
export function forEachEntry(entryIds: string[], step: (entryId: string) => void): Outcome {
  const ids = new Set(entryIds);
  const skips: Skip[] = [];
  for (const entryId of ids) {
    try {
      step(entryId);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      skips.push({ entryId, ...error.problem });
    }
  }
  return { entryIds: [], done: ids.size - skips.length, skips };
}

export function bulk(draft: Draft, { entryIds, ...request }: BulkRequest): Outcome {
  return forEachEntry(entryIds, (entryId) => act(draft, entryId, request));
}

export function endDay(draft: Draft): Outcome {
  if (draft.location.longTerm) throw new Refusal('conflict', 'noEndOfDay');
  return bulk(draft, {
    action: 'cancel',
    entryIds: draft
      .allLive()
      .filter(isRanked)
      .map((entry) => entry.id),
  });
}
