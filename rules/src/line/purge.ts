import type { Entry } from '../types/entry';
import { takeAction } from './actions';
import type { Outcome } from './commands';
import type { Draft } from './Draft';
import { compareText, endedAt } from './order';
import { endedBy, retentionCutoff } from './retention';

const TELL_EVERY_MS = 5_000;

function anonymizeLoaded(draft: Draft, matches: (entry: Entry) => boolean): Entry[] {
  const entries = [...draft.state.entries.values()].filter(
    (entry) => entry.locationId === draft.location.id && !entry.anonymized && matches(entry),
  );
  for (const { id } of entries) takeAction(draft, id, 'anonymize');
  return entries;
}

/** Devices hear how far a purge has come every few seconds, and once nothing is left. */
function noteProgress(draft: Draft, purged: Entry[]): void {
  const untold = draft.tally.untoldPurge;
  const through = [untold?.through ?? null, ...purged.map(endedAt)].sort(compareText).at(-1);
  if (!through) return;
  const since = untold?.since ?? draft.at;
  const tell = purged.length === 0 || Date.parse(draft.at) - Date.parse(since) >= TELL_EVERY_MS;
  draft.tally.untoldPurge = tell ? undefined : { through, since };
  draft.changes.purge = { through, tell };
}

/** One step of a purge. Repeat it until it has done nothing. */
export function purge(draft: Draft): Outcome {
  const { retentionDays } = draft.location;
  const cutoff = retentionDays ? retentionCutoff(retentionDays, draft.at) : null;
  const purged = cutoff ? anonymizeLoaded(draft, (entry) => endedBy(entry, cutoff)) : [];
  noteProgress(draft, purged);
  return { entryIds: [], done: purged.length };
}

/** One step of erasing a person. Repeat it until it has done nothing. */
export function erasePhone(draft: Draft, phone: string): Outcome {
  return { entryIds: [], done: anonymizeLoaded(draft, (entry) => entry.phone === phone).length };
}
