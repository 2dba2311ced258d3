import { LIMITS } from '@turnlark/rules/limits';
import { locationEditSchema } from '@turnlark/rules/schemas/location';
import { problem } from '@turnlark/rules/schemas/parts';
import type { LocationSettings } from '@turnlark/rules/types/location';
import { array, boolean, mixed, object, reach, type InferType, type NumberSchema } from 'yup';
import { i18n } from '@/i18n';
import type { SettingsEdit } from '../changedSettings';
import { EVERY_DAY, periodsOf, shiftsOf, type Shift } from './schedule';

export const USUAL_HOURS = { opens: '09:00', closes: '17:00' };

export interface HoursDraft {
  hasHours: boolean;
  shifts: Shift[];
  cap: string;
  onePlacePerPhone: boolean;
  joinsPerAddress: string;
}

export function hoursDraftOf({
  hours,
  cap,
  onePlacePerPhone,
  joinsPerAddress,
}: LocationSettings): HoursDraft {
  return {
    hasHours: hours !== null,
    shifts: hours ? shiftsOf(hours) : [{ days: EVERY_DAY, ...USUAL_HOURS }],
    cap: String(cap ?? ''),
    onePlacePerPhone,
    joinsPerAddress: String(joinsPerAddress),
  };
}

const clockTime = reach(locationEditSchema, 'hours[0].opens');

const shiftsSchema = array(
  object({
    days: array()
      .defined()
      .min(1, () => i18n.t('limits.dayNeeded', { ns: 'settings' })),
    opens: clockTime,
    closes: clockTime,
  }),
).test({
  message: () => i18n.t('limits.tooMany', { ns: 'settings', max: LIMITS.openingPeriods }),
  test: (shifts = []) => shifts.flatMap(({ days }) => days).length <= LIMITS.openingPeriods,
});

export const hoursDraftSchema = locationEditSchema.pick(['cap', 'onePlacePerPhone']).shape({
  joinsPerAddress: (reach(locationEditSchema, 'joinsPerAddress') as NumberSchema).required(
    problem('required'),
  ),
  hasHours: boolean().defined(),
  // Hours that are switched off are out of sight, where an error could not be put right.
  shifts: mixed<Shift[]>()
    .defined()
    .when('hasHours', { is: true, then: () => shiftsSchema }),
});

export type CleanHours = InferType<typeof hoursDraftSchema>;

export function toHoursEdit({ hasHours, shifts, cap, ...limits }: CleanHours): SettingsEdit {
  return { ...limits, cap: cap ?? null, hours: hasHours ? periodsOf(shifts) : null };
}
