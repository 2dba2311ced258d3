import type { EntrySource } from './entry';

/** Local dates as YYYY-MM-DD, both included. */
export interface DayRange {
  from: string;
  to: string;
}

/** A guest is one entry, whatever its party size. A figure with nothing to average is null. */
export interface FlowFigures {
  joined: number;
  served: number;
  cancelled: number;
  noShow: number;
  averageWaitMin: number | null;
  /** The average quote and the average wait, both of the served guests who had a quote. */
  quotedWaitMin: number | null;
  actualWaitMin: number | null;
}

export interface DayFigures extends FlowFigures {
  day: string;
}

/** Rates are shares of `sent`, from 0 to 1. */
export interface TextFigures {
  sent: number;
  delivered: number;
  failed: number;
  replied: number;
  deliveredRate: number | null;
  failedRate: number | null;
  repliedRate: number | null;
}

export interface PeriodFigures extends DayRange, FlowFigures {
  /** The party sizes of those who joined, added up. */
  people: number;
  medianWaitMin: number | null;
  guestsPerDay: number | null;
  /** Over the clock hours in which anyone joined. */
  guestsPerHour: number | null;
  /** The share of quoted guests who waited no longer than their quote, from 0 to 1. */
  withinQuoteRate: number | null;
  texts: TextFigures;
}

export interface Breakdowns {
  /** Every day of the range, in order. */
  days: DayFigures[];
  /** Guests who joined, by local hour from 0 to 23, added up over the range. */
  hours: number[];
  /** The same by weekday, Monday first: `heatmap[weekday][hour]`. */
  heatmap: number[][];
  /** The ways that anyone joined by, most used first. */
  sources: { source: EntrySource; joined: number }[];
}

export interface Analytics extends PeriodFigures, Breakdowns {
  /** As many days, ending the day before `from`. */
  previous: PeriodFigures;
}
