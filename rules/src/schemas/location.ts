import * as yup from 'yup';
import { LIMITS } from '../limits';
import { COUNTRIES } from '../phones';
import { PRESET_KINDS } from '../presets';
import { fieldDefsSchema } from './fieldDefs';
import { hoursSchema } from './hours';
import {
  choice,
  decimal,
  flag,
  multiLine,
  problem,
  rawText,
  singleLine,
  uuid,
  wholeNumber,
} from './parts';
import { quietHoursSchema, templatesSchema } from './texts';
import { webhookFields } from './webhooks';

const WEEK_MIN = 7 * 24 * 60;

function isTimeZone(timeZone: string | undefined): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

const name = singleLine(LIMITS.nameLength).min(1, problem('required'));
const tz = singleLine(64).test({
  message: problem('timeZoneInvalid'),
  skipAbsent: true,
  test: isTimeZone,
});
const country = rawText()
  .transform((value: unknown) => (typeof value === 'string' ? value.trim().toUpperCase() : value))
  .oneOf(COUNTRIES, problem('countryInvalid'));

export const retentionDays = wholeNumber(1, 36_500);

export const locationEditSchema = yup.object({
  name,
  tz,
  country,
  lat: decimal(-90, 90).nullable(),
  lng: decimal(-180, 180).nullable(),
  geofenceM: wholeNumber(0, 100_000),
  defaultServiceMin: decimal(0.1, 1_440),
  longTerm: flag(),
  whatsappEnabled: flag(),
  templates: templatesSchema,
  gettingClosePosition: wholeNumber(0, 100),
  followupDelayMin: wholeNumber(1, WEEK_MIN).nullable(),
  reminderBeforeMin: wholeNumber(1, WEEK_MIN).nullable(),
  quietHours: quietHoursSchema,
  joinsPerAddress: wholeNumber(1, 1_000_000),
  onePlacePerPhone: flag(),
  fields: fieldDefsSchema,
  waiverText: multiLine(LIMITS.waiverLength),
  waitingRoomMd: multiLine(LIMITS.waitingRoomLength),
  hours: hoursSchema,
  cap: wholeNumber(1, LIMITS.liveEntries).nullable(),
  displayTicketsOnly: flag(),
  retentionDays: retentionDays.nullable(),
  ...webhookFields,
});

export const newLocationSchema = locationEditSchema.shape({
  id: uuid(),
  /** Fills in the settings that are left out. */
  preset: choice(PRESET_KINDS),
  name: name.required(problem('required')),
  tz: tz.required(problem('required')),
  country: country.required(problem('required')),
});

export const copySettingsSchema = yup.object({
  fromLocationId: uuid().required(problem('required')),
});
