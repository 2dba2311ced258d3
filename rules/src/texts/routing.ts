import { compareText, isLive } from '../line/order';
import type { Entry, Instant } from '../types/entry';
import { isCalled } from './pointless';
import { readReply } from './replies';

export interface ReplyCandidate extends Pick<Entry, 'id' | 'status' | 'notifiedAt'> {
  locationId: string;
  lastTextedAt: Instant | null;
  createdAt: Instant;
}

interface ReplyRoute<Candidate> {
  /** The only entry that stores the reply, so it never shows in two accounts. */
  entry: Candidate;
  ambiguous: boolean;
  /** The entries whose links go back, for the guest to choose which place to give up. */
  links: Candidate[];
}

function lastTextedFirst(a: ReplyCandidate, b: ReplyCandidate): number {
  return (
    compareText(b.lastTextedAt, a.lastTextedAt) ||
    compareText(b.createdAt, a.createdAt) ||
    compareText(b.id, a.id)
  );
}

/** Which of one phone's entries a reply belongs to. Null when it has none. */
export function routeReply<Candidate extends ReplyCandidate>(
  candidates: readonly Candidate[],
  body: string,
): ReplyRoute<Candidate> | null {
  const all = [...candidates].sort(lastTextedFirst);
  const live = all.filter(isLive);
  const [called] = live.filter(isCalled).sort((a, b) => compareText(b.notifiedAt, a.notifiedAt));
  const entry = called ?? live[0] ?? all[0];
  if (!entry) return null;
  // When another business texted last, the reply may be meant for that one.
  const ambiguous = !called && (live.length > 1 || entry.locationId !== all[0]?.locationId);
  return { entry, ambiguous, links: ambiguous && readReply(body) === 'cancel' ? live : [] };
}
