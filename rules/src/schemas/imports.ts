import * as yup from 'yup';
import { DATE_ORDERS } from '../types/imports';
import { choice, flag, singleLine, wholeNumber } from './parts';

/** Sent as the query, since the body is the file. */
export const importOptionsSchema = yup.object({
  /** A `ColumnTarget` for each column, joined by commas. Left out, they are guessed. */
  columns: singleLine(5_000),
  dateOrder: choice(DATE_ORDERS),
  /** An index into the preview's `sheets`. */
  sheet: wholeNumber(0, 1_000),
  /** Leaves out guests whom the file shows as served, cancelled or no-show. */
  skipEnded: flag(),
  sendTexts: flag(),
});

export type ImportOptions = yup.InferType<typeof importOptionsSchema>;
