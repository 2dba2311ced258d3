import type { TextFigures } from '../types/analytics';
import type { EntrySource } from '../types/entry';

/** Those who joined, cut three ways. Each row belongs to one cut, and the others' keys are null. */
export interface JoinSums {
  day: string | null;
  /** 0 is Monday from midnight, and 167 is Sunday from 23:00. */
  hourOfWeek: number | null;
  source: EntrySource | null;
  joined: number;
  people: number;
  /** How many clock hours had a join. */
  activeHours: number;
}

/** The visits that ended on one local day. */
export interface OutcomeSums {
  day: string;
  served: number;
  cancelled: number;
  noShow: number;
  waitMin: number;
  /** Served guests who had a quote. The sums below are of these alone. */
  quoted: number;
  quotedMin: number;
  actualMin: number;
  withinQuote: number;
}

export type TextSums = Pick<TextFigures, 'sent' | 'delivered' | 'failed' | 'replied'>;

/** What the database adds up for a range of days. */
export interface PeriodSums {
  joins: JoinSums[];
  outcomes: OutcomeSums[];
  texts: TextSums[];
  medianWaitMin: number | null;
}
