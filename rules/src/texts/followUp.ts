import type { Draft } from '../line/Draft';
import { plusMinutes } from '../time';
import type { Instant } from '../types/entry';
import { getsAutomaticTexts, queueText } from './outbox';
import { quietPeriodAt } from './quietHours';

/** For a guest who is served now. Whether they should get it is decided when it is due. */
export function followUpTime({ location: { followupDelayMin }, at }: Draft): Instant | null {
  return followupDelayMin ? plusMinutes(at, followupDelayMin) : null;
}

export function followUpIfDue(draft: Draft, id: string): void {
  const entry = draft.entry(id);
  if (!entry.followUpAt || entry.followUpAt > draft.at) return;
  const wanted =
    draft.location.followupDelayMin !== null &&
    entry.status === 'served' &&
    !entry.followUpOff &&
    getsAutomaticTexts(entry);
  const quiet = wanted ? quietPeriodAt(draft.location, draft.at) : null;
  draft.update(id, { followUpAt: quiet?.to ?? null });
  if (wanted && !quiet) queueText(draft, id, 'followup');
}
