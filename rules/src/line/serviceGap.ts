import { minutesBetween } from '../time';
import type { Draft } from './Draft';
import { isRanked } from './order';

/**
 * Runs after each command. The time someone was waiting since the last guest left for service is
 * shared among those who just did; an undone serve gives its share back.
 */
export function accountForService(draft: Draft): void {
  const { busy, ranked } = draft.tally;
  const justStarted: string[] = [];
  let givenBack = 0;
  for (const entry of draft.changes.entries.values()) {
    const before = draft.state.entries.get(entry.id);
    if (before && isRanked(before) && entry.startedAt) justStarted.push(entry.id);
    if (before?.startedAt && !entry.startedAt) givenBack += before.serviceMin ?? 0;
  }

  const minutes =
    busy.minutes + givenBack + (busy.since ? minutesBetween(busy.since, draft.at) : 0);
  for (const id of justStarted) draft.update(id, { serviceMin: minutes / justStarted.length });

  // The clock is left alone otherwise, so that serves made offline still find their own gaps.
  const clockRuns = ranked > 0;
  if (justStarted.length === 0 && givenBack === 0 && clockRuns === (busy.since !== null)) return;
  const since = busy.since && busy.since > draft.at ? busy.since : draft.at;
  draft.tally.busy = {
    minutes: justStarted.length > 0 ? 0 : minutes,
    since: clockRuns ? since : null,
  };
}
