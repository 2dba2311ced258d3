import { Refusal } from '../refusal';
import type { MoveRequest } from '../schemas/shift';
import type { Entry } from '../types/entry';
import { admitIfDue, isDue } from './bookings';
import type { Draft } from './Draft';
import { compareRank, isRanked, SORT_STEP } from './order';

function inOrder(entries: Entry[]): Entry[] {
  return entries.filter(isRanked).sort(compareRank);
}

/** Opens a gap behind `anchor` by nudging back as few entries as it takes. Gives the free key. */
function renumberBehind(draft: Draft, anchor: Entry, movedId: string): number {
  const freeKey = anchor.sortKey + SORT_STEP;
  let sortKey = freeKey;
  for (const entry of inOrder(draft.allLive())) {
    if (entry.id === movedId || compareRank(entry, anchor) <= 0) continue;
    sortKey += SORT_STEP;
    if (entry.priority !== anchor.priority || entry.sortKey >= sortKey) break;
    draft.update(entry.id, { sortKey });
  }
  return freeKey;
}

function keyBetween(
  draft: Draft,
  moved: Entry,
  anchor?: Entry,
  next?: Entry,
): Pick<Entry, 'priority' | 'sortKey'> {
  // On the border between due appointments and the rest, an entry stays on its own side.
  const priority = anchor?.priority !== false && (moved.priority || next?.priority === true);
  const below = anchor?.priority === priority ? anchor : undefined;
  const above = next?.priority === priority ? next : undefined;
  // A booking's key lies in the future. A key near it would let later walk-ins pass.
  const nowKey = Date.parse(draft.at) / 1000;
  if (!below)
    return { priority, sortKey: above ? Math.min(above.sortKey, nowKey) - 1 : moved.sortKey };
  if (!above) return { priority, sortKey: below.sortKey + SORT_STEP };
  const latest = Math.max(nowKey - SORT_STEP, below.sortKey + SORT_STEP);
  const middle = Math.min((below.sortKey + above.sortKey) / 2, latest);
  const fits = middle > below.sortKey && middle < above.sortKey;
  return { priority, sortKey: fits ? middle : renumberBehind(draft, below, moved.id) };
}

/** Puts an entry directly behind another, or first if `afterId` is null. */
export function reorder(draft: Draft, id: string, { afterId, madeAt }: MoveRequest): void {
  draft.backdate(madeAt);
  // Devices show a booking in line a moment before the server's next tick does.
  if (draft.loadedLive().some((entry) => isDue(entry, draft.at))) {
    for (const entry of draft.allLive()) admitIfDue(draft, entry.id);
  }

  const moved = draft.entry(id);
  const line = inOrder(draft.loadedLive());
  const anchorIndex = line.findIndex((entry) => entry.id === afterId);
  if (!isRanked(moved)) throw new Refusal('conflict', 'notInLine', { entryId: id });
  if (afterId && anchorIndex === -1) throw new Refusal('conflict', 'anchorGone', { entryId: id });
  const [anchor, next] = [line[anchorIndex], line[anchorIndex + 1]];
  if (anchor === moved || next === moved) return;

  const positionOf = (entry: Entry): number =>
    draft.state.whole ? line.indexOf(entry) + 1 : (draft.state.positions.get(entry.id) ?? 0);
  const from = positionOf(moved);
  const behind = anchor ? positionOf(anchor) : 0;
  draft.update(id, { ...keyBetween(draft, moved, anchor, next), dueAt: null });
  draft.audit(id, 'move', { from, to: behind < from ? behind + 1 : behind });
}
