import type { Problem } from '../refusal';
import type { FieldAnswers, Instant } from './entry';
import type { Channel } from './message';

export const GUEST_COLUMNS = [
  'name',
  'firstName',
  'lastName',
  'phone',
  'partySize',
  'joinedAt',
  /** The time of day, where it has a column apart from the date. */
  'joinedTime',
  'appointmentAt',
  'appointmentTime',
  'notes',
  'channel',
  'status',
] as const;
export type GuestColumn = (typeof GUEST_COLUMNS)[number];

/** What a column is read as. Only `notes` and `ignore` may be given to several. */
export type ColumnTarget = GuestColumn | `field:${string}` | 'ignore';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface ImportColumn {
  /** As a spreadsheet names it: A, B… */
  letter: string;
  /** Blank if the file has none for it. */
  header: string;
  guess: ColumnTarget;
  /** What it was read as: the guess, unless `columns` was sent. */
  target: ColumnTarget;
  /** Its first few different values. */
  samples: string[];
}

/** Why a good row will not be added. */
export type ImportSkip = 'onList' | 'importedBefore' | 'repeated' | 'ended';

export interface ImportRow {
  /** As a spreadsheet numbers it, from 1. */
  row: number;
  name: string;
  /** Null where the cell is blank: the guest gets no texts. */
  phone: string | null;
  partySize: number;
  /** Null for a guest who joins at the moment of the import, or a booking that is still to come. */
  joinedAt: Instant | null;
  appointmentAt: Instant | null;
  channel: Channel;
  notes: string;
  fields: FieldAnswers;
  /** The file says served, cancelled or no-show. They would wait again, unless `skipEnded`. */
  ended: boolean;
  skip: ImportSkip | null;
}

/** A row with a problem is not added. One row may have several. */
export interface ImportProblem extends Problem {
  row: number;
  /** Whose row it is, if it says. */
  name: string;
  /** The column's header or letter; null if the problem is with the whole row. */
  column: string | null;
  value: string;
  /** The problem in English. */
  message: string;
}

/** A date in the file that could be read both ways, with each reading as YYYY-MM-DD. */
export interface DateQuestion extends Record<DateOrder, string> {
  row: number;
  value: string;
}

export interface ImportCounts extends Record<ImportSkip, number> {
  /** Rows that will be added. With the four skips and `withProblems`, this sums to every row. */
  ready: number;
  withProblems: number;
}

export interface ImportPreview {
  /** Every row that could be read, in the file's order. */
  rows: ImportRow[];
  problems: ImportProblem[];
  counts: ImportCounts;
  columns: ImportColumn[];
  /** Null if the file starts straight with its guests. */
  headerRow: number | null;
  /** Text above the header, such as a title. It is not imported. */
  titleRows: { row: number; text: string }[];
  /**
   * Set when the file does not settle the order of day and month, also once `dateOrder` answers
   * it. Until then those rows are among the problems, and the import is refused.
   */
  dateQuestion: DateQuestion | null;
  /** A workbook's sheets that hold anything. Only the one at index `sheet` is read. None for CSV. */
  sheets: { name: string; rows: number }[];
  sheet: number;
  /** How many more guests the line can hold. An import of more is refused whole. */
  room: number;
}

export interface ImportResult extends Omit<ImportCounts, 'ready'> {
  added: number;
  problems: ImportProblem[];
  /** The names of the workbook's other sheets, which were not read. */
  otherSheets: string[];
}
