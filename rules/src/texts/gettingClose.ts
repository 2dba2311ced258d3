import { takeAction } from '../line/actions';
import type { Batch, Change } from '../line/Batch';
import type { CommandOf } from '../line/commands';
import type { Draft } from '../line/Draft';
import { compareRank, isRanked } from '../line/order';
import { minutesBetween, toInstant } from '../time';
import type { Entry, Instant } from '../types/entry';
import { getsAutomaticTexts, isWelcome } from './outbox';

const AFTER_JOINING_MIN = 2;

/** An edit this old was waiting in a queue, probably with others behind it. */
const BACKLOG_AGE_MS = 2_000;
/** By the end of this, what is left of a queue is old enough to count as a backlog. */
const HOLD_MS = 3_000;
const BACKLOG_HOLD_MS = 5_000;

/**
 * Runs after each command. A device sends its edits one at a time, so the guest whom one of them
 * brings to the front may be cancelled by the next. Ordinary taps never prolong a hold, or a busy
 * line would stay held.
 */
export function holdForQueuedEdits(draft: Draft): void {
  const { madeAt, location, occasion, tally } = draft;
  if (!madeAt || !location.gettingClosePosition) return;
  const nowMs = Date.parse(occasion.now);
  const moreIsLikely =
    nowMs - Date.parse(madeAt) >= BACKLOG_AGE_MS ||
    [...draft.changes.entries.values()].some(({ cancelledAt }) => cancelledAt !== null);
  if (moreIsLikely) tally.closeCheckAt = toInstant(nowMs + BACKLOG_HOLD_MS);
  else tally.closeCheckAt ??= toInstant(nowMs + HOLD_MS);
}

/** A new entry brings nobody forward, and is told its own place. */
function mayBringForward({ before, after }: Change<Entry>): boolean {
  if (!before) return false;
  return isRanked(before) !== isRanked(after) || compareRank(before, after) !== 0;
}

/**
 * The command that must end this batch, if any. It needs the first `gettingClosePosition` ranked
 * entries loaded.
 */
export function frontCheckFor(batch: Batch, now: Instant): CommandOf<'checkFront'> | null {
  const { tally, purge, messages, unworded } = batch.changes;
  const isDue = tally.closeCheckAt
    ? tally.closeCheckAt <= now
    : batch.location.gettingClosePosition > 0 && batch.entryChanges().some(mayBringForward);
  // A purge's events list no entries, so devices would not hear of the texts.
  if (!isDue || purge) return null;
  const welcomes = unworded.flatMap((id) => messages.get(id) ?? []).filter(isWelcome);
  return { type: 'checkFront', welcomedIds: welcomes.map(({ entryId }) => entryId) };
}

/** A guest who joined near the front knows it, and hears more only on moving up a while later. */
function isNews(draft: Draft, { toldPosition, joinedAt }: Entry, position: number): boolean {
  if (!toldPosition || toldPosition > draft.location.gettingClosePosition) return true;
  return (
    position < toldPosition && minutesBetween(joinedAt ?? draft.at, draft.at) >= AFTER_JOINING_MIN
  );
}

export function checkFront(draft: Draft, { welcomedIds }: CommandOf<'checkFront'>): void {
  draft.tally.closeCheckAt = undefined;
  const line = draft.loadedLive().filter(isRanked).sort(compareRank);
  line.slice(0, draft.location.gettingClosePosition).forEach((entry, index) => {
    // A guest who was restored after their ready text is waiting again, and has heard more than this.
    const untold = !entry.notifiedAt && !entry.closeSentAt && !welcomedIds.includes(entry.id);
    if (untold && getsAutomaticTexts(entry) && isNews(draft, entry, index + 1))
      takeAction(draft, entry.id, 'gettingClose');
  });
}
