import type { Problem } from '../refusal';
import type { EntryAnswer } from './entry';

/** The body of every 4xx and 5xx answer. */
export interface ErrorBody {
  error: Problem & {
    message: string;
    /** An English sentence per field. */
    fields?: Record<string, string>;
    /** The same per field, for clients that do their own wording. */
    problems?: Record<string, Problem>;
  };
  /** With a 409: the entry as the server has it. */
  entry?: EntryAnswer;
}
