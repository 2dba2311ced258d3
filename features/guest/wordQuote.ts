import { waitRange } from '@turnlark/rules/line/quotes';
import type { Pace } from '@turnlark/rules/types/line';
import type { Location } from '@turnlark/rules/types/location';
import { i18n } from '@/i18n';
import { wordDuration } from './wordDuration';

const SAID_IN_HOURS_FROM_MIN = 120;

/** What to tell the guest at a position: "about 20–35 min". Null where there is no estimate. */
export function wordQuote(position: number, pace: Pace, location: Location): string | null {
  const range = waitRange(position, pace, location);
  if (!range) return null;
  const { fromMin, toMin } = range;
  return toMin < SAID_IN_HOURS_FROM_MIN
    ? i18n.t('guest:quote.minutes', { fromMin, toMin })
    : i18n.t('guest:quote.long', { from: wordDuration(fromMin), to: wordDuration(toMin) });
}
