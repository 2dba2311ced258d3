import { displayName } from '@turnlark/rules/display';
import { nextOpening, whyClosed } from '@turnlark/rules/line/opening';
import { STARTING_PACE, waitRange } from '@turnlark/rules/line/quotes';
import type { Instant } from '@turnlark/rules/types/entry';
import type { LocationRow } from '../../src/db/models/locations';
import type { Board } from './protocol';
import type { Front } from './queries';

/** The one place where a line becomes public. */
export function presentBoard(location: LocationRow, front: Front, now: Instant): Board {
  const { ranked, calledCount } = front;
  const reason = whyClosed(location, ranked, now);
  return {
    name: location.name,
    tz: location.tz,
    called: front.called.map((guest) => displayName(guest, location)),
    calledCount,
    next: front.next.map((guest) => ({
      ...displayName(guest, location),
      position: guest.position,
    })),
    waitingCount: ranked - calledCount,
    wait: reason ? null : waitRange(ranked + 1, location.tally?.pace ?? STARTING_PACE, location),
    closed: reason && {
      reason,
      opensAt: reason === 'outsideHours' ? nextOpening(location, now) : null,
    },
  };
}
