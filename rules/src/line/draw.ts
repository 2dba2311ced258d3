import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils';
import type { DrawRequest } from '../schemas/shift';
import type { Entry } from '../types/entry';
import type { Outcome } from './commands';
import type { Draft } from './Draft';
import { arrangeLine, compareText } from './order';

/** A uniform shuffle that anyone can replay: ids in the order of SHA-256("SEED:ID"). */
export function shuffle(ids: string[], seed: string): string[] {
  return ids
    .map((id) => ({ id, lot: bytesToHex(sha256(utf8ToBytes(`${seed}:${id}`))) }))
    .sort((a, b) => compareText(a.lot, b.lot))
    .map(({ id }) => id);
}

type DrawTerms = Partial<Pick<DrawRequest, 'maxPartySize' | 'excludeWinners'>>;

/** Whether a guest in the line can be picked. */
export function isEligible(entry: Entry, { maxPartySize, excludeWinners }: DrawTerms): boolean {
  return (
    entry.status === 'waiting' &&
    entry.partySize <= (maxPartySize ?? Infinity) &&
    !(excludeWinners && entry.picked)
  );
}

export function draw(draft: Draft, request: DrawRequest): Outcome {
  const { count, maxPartySize = null, excludeWinners = false } = request;
  const pool = arrangeLine(draft.allLive())
    .ranked.filter((entry) => isEligible(entry, request))
    .map((entry) => entry.id);
  if (pool.length === 0) return { entryIds: [], poolSize: 0 };

  // With the server's half, a device cannot search for a seed that suits it.
  const seed = `${request.seed}:${draft.occasion.newSecret()}`;
  const winners = shuffle(pool, seed).slice(0, count);
  draft.audit(null, 'draw', { seed, count, maxPartySize, excludeWinners, pool, winners });
  for (const id of winners) {
    draft.update(id, { picked: true });
    draft.audit(id, 'picked', { seed });
  }
  return { entryIds: winners, poolSize: pool.length };
}
