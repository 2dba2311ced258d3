import * as yup from 'yup';
import { LIMITS } from '../limits';
import { CHECK_IN_STATES } from '../types/location';
import { actionSchema, selfJoinSchema } from './entry';
import {
  choice,
  flag,
  isoDay,
  isoTime,
  problem,
  singleLine,
  uuid,
  uuidList,
  wholeNumber,
} from './parts';

export const moveSchema = yup.object({
  /** Null for the front of the line. */
  afterId: uuid().nullable().defined(problem('required')),
  madeAt: isoTime(),
});

export const bulkSchema = actionSchema.pick(['action', 'restoreTo']).shape({
  entryIds: uuidList(LIMITS.bulkEntries).required(problem('required')),
});

export const drawSchema = yup.object({
  count: wholeNumber(1, LIMITS.bulkEntries).required(problem('required')),
  seed: singleLine(200).required(problem('required')),
  maxPartySize: wholeNumber(1, LIMITS.partySize).nullable(),
  excludeWinners: flag(),
});

export const prefillSchema = selfJoinSchema.pick(['phone']);

export const daySchema = yup.object({ day: isoDay().required(problem('required')) });

export const checkInStateSchema = yup.object({
  checkInState: choice(CHECK_IN_STATES).required(problem('required')),
});

export type MoveRequest = yup.InferType<typeof moveSchema>;
export type BulkRequest = yup.InferType<typeof bulkSchema>;
export type DrawRequest = yup.InferType<typeof drawSchema>;
