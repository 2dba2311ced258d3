import type { WaitRange } from '@turnlark/rules/line/quotes';
import type english from '../locales/en.json';

export type Words = typeof english;

const SHOW_HOURS_PAST_MIN = 90;

/** Fills i18next-style placeholders. The library itself would add half again to a waiting room. */
export function fill(text: string, values: Record<string, string | number>): string {
  return text.replace(/{{(\w+)}}/g, (_placeholder, name: string) => String(values[name]));
}

function wordDuration(words: Words['wait'], totalMin: number): string {
  const hours = Math.floor(totalMin / 60);
  const minutes = totalMin % 60;
  if (hours === 0) return fill(words.minutes, { minutes });
  return fill(minutes === 0 ? words.hours : words.hoursAndMinutes, { hours, minutes });
}

export function wordRange(words: Words['wait'], { fromMin, toMin }: WaitRange): string {
  return toMin > SHOW_HOURS_PAST_MIN
    ? fill(words.range, { from: wordDuration(words, fromMin), to: wordDuration(words, toMin) })
    : fill(words.minutesRange, { from: fromMin, to: toMin });
}
