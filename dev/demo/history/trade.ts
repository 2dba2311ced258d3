import type { FieldAnswers } from '@turnlark/rules/types/entry';
import { BOAT, CAN_SWIM, HIGH_CHAIR, HOURS_OUT, SEATING } from '../fields';
import { BOATHOUSE, DINING_ROOM, OYSTER_BAR } from '../locations';
import type { Dice } from './dice';

export interface Rush {
  peakHour: number;
  /** Guests come up to this long before and after the peak. */
  spreadHours: number;
  parties: number;
  peakWaitMin: number;
  /** How busy each weekday is against an ordinary one, Sunday first. */
  week: number[];
}

export interface Trade {
  locationId: string;
  rushes: Rush[];
  answers(dice: Dice): FieldAnswers;
}

/** Enough to compare the last 30 days with the 30 before. */
export const HISTORY_DAYS = 63;

const LUNCHES = [1.5, 0.7, 0.8, 0.9, 1, 1.3, 1.3];
const EVENINGS = [0.7, 0.6, 0.7, 0.85, 1.1, 1.8, 1.45];
const OUTINGS = [1.8, 0.5, 0.5, 0.6, 0.7, 1.2, 2];

export const TRADES: Trade[] = [
  {
    locationId: DINING_ROOM.id,
    rushes: [
      { peakHour: 12.8, spreadHours: 1.8, parties: 20, peakWaitMin: 17, week: LUNCHES },
      { peakHour: 15.8, spreadHours: 1.6, parties: 4, peakWaitMin: 5, week: LUNCHES },
      { peakHour: 19.4, spreadHours: 2.6, parties: 38, peakWaitMin: 27, week: EVENINGS },
    ],
    answers: (dice) => ({
      [SEATING.id]: dice.pick(SEATING.options),
      [HIGH_CHAIR.id]: dice.chance(0.1),
    }),
  },
  {
    locationId: OYSTER_BAR.id,
    rushes: [{ peakHour: 18.8, spreadHours: 3, parties: 20, peakWaitMin: 20, week: EVENINGS }],
    answers: () => ({}),
  },
  {
    locationId: BOATHOUSE.id,
    rushes: [{ peakHour: 12.5, spreadHours: 3.5, parties: 12, peakWaitMin: 22, week: OUTINGS }],
    answers: (dice) => ({
      [BOAT.id]: dice.pick(BOAT.options),
      [HOURS_OUT.id]: dice.pick([1, 1, 2, 3]),
      [CAN_SWIM.id]: true,
    }),
  },
];
