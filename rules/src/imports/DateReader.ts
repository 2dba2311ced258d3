import type { Problem } from '../refusal';
import type { DateOrder, DateQuestion } from '../types/imports';
import type { ImportSetting } from './setting';
import { readWrittenTime, type WrittenTime } from './writtenTime';

export interface DayAndClock {
  day: string | null;
  clock: string | null;
}

/**
 * Reads one file's dates. 02.04.2026 is settled by a 14.03.2026 elsewhere in it, but not by a date
 * with another separator, which someone else may have typed, nor by dates that disagree.
 */
export class DateReader {
  /** The first date that the file did not settle. */
  question: DateQuestion | null = null;
  private readonly readings = new Map<string, WrittenTime | null>();
  private readonly proven = new Map<string | undefined, DateOrder | null>();
  /** The separators of dates whose two-digit year is plainly last. */
  private readonly yearLast = new Set<string | undefined>();
  private readonly answer: DateOrder | undefined;

  constructor(everyDate: string[], setting: ImportSetting, answer: DateOrder | undefined) {
    this.answer = answer;
    for (const text of new Set(everyDate)) {
      const reading = readWrittenTime(text, setting);
      this.readings.set(text, reading);
      if (reading?.shortYear === 'last') this.yearLast.add(reading.separator);
      if (!reading?.proves) continue;
      const { separator, proves } = reading;
      const agrees = !this.proven.has(separator) || this.proven.get(separator) === proves;
      this.proven.set(separator, agrees ? proves : null);
    }
  }

  read(text: string, row: number): DayAndClock | Problem {
    const reading = this.readings.get(text);
    if (!reading) return { code: 'importNotDate' };
    const { days, clock, separator, shortYear } = reading;
    if (shortYear === 'unclear' && !this.yearLast.has(separator))
      return { code: 'importYearUnclear' };
    if (!days || days.dayFirst === days.monthFirst) return { day: days?.dayFirst ?? null, clock };

    const proven = this.proven.get(separator);
    if (!proven) this.question ??= { row, value: text, ...days };
    const order = proven ?? this.answer;
    return order ? { day: days[order], clock } : { code: 'importDateAmbiguous', values: days };
  }
}
