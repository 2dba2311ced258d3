import { liveFields } from './fields';
import { LIMITS } from './limits';
import { Refusal, type Problem } from './refusal';
import { replacingAllTemplates } from './texts/templates';
import type { Instant } from './types/entry';
import type { Location, LocationEdit, LocationSettings } from './types/location';

type Fence = Pick<LocationSettings, 'lat' | 'lng' | 'geofenceM'>;
type Standing = Pick<Location, 'archivedAt' | 'checkInState'>;

export const LOCATION_DEFAULTS: Omit<Location, 'id' | 'accountId' | 'name' | 'tz' | 'country'> = {
  lat: null,
  lng: null,
  geofenceM: 0,
  defaultServiceMin: 5,
  longTerm: false,
  whatsappEnabled: false,
  gettingClosePosition: 0,
  followupDelayMin: null,
  reminderBeforeMin: null,
  quietHours: null,
  joinsPerAddress: LIMITS.joinsPerAddress,
  onePlacePerPhone: false,
  checkInState: 'open',
  fields: [],
  waiverText: '',
  waitingRoomMd: '',
  hours: null,
  cap: null,
  displayTicketsOnly: false,
  retentionDays: null,
  templates: {},
  hasKioskPin: false,
  fieldsTightenedAt: null,
  archivedAt: null,
};

/** Refuses settings that are each valid but do not fit together. */
export function checkLocation(settings: Fence & Standing): void {
  if (settings.archivedAt && settings.checkInState !== 'closed')
    throw new Refusal('conflict', 'locationArchived');
  const fields: Record<string, Problem> = {};
  for (const axis of ['lat', 'lng'] as const) {
    if (settings.geofenceM > 0 && settings[axis] === null)
      fields[axis] = { code: 'coordinateNeeded' };
  }
  if (Object.keys(fields).length > 0) throw new Refusal('invalid', 'invalid', { fields });
}

/** Refused while any entry is live, so that archiving neither strands nor cancels a guest. */
export function archiving(live: number, now: Instant): Standing {
  if (live > 0) throw new Refusal('conflict', 'lineNotEmpty');
  return { archivedAt: now, checkInState: 'closed' };
}

export function unarchiving(): Standing {
  return { archivedAt: null, checkInState: 'open' };
}

/** How one location runs its check-in, without what belongs to the place itself. */
export function copiedSettings(source: Location, target: Fence): LocationEdit {
  return {
    // A radius means nothing until the target has coordinates of its own.
    geofenceM: target.lat === null || target.lng === null ? 0 : source.geofenceM,
    defaultServiceMin: source.defaultServiceMin,
    longTerm: source.longTerm,
    whatsappEnabled: source.whatsappEnabled,
    gettingClosePosition: source.gettingClosePosition,
    followupDelayMin: source.followupDelayMin,
    reminderBeforeMin: source.reminderBeforeMin,
    quietHours: source.quietHours,
    joinsPerAddress: source.joinsPerAddress,
    onePlacePerPhone: source.onePlacePerPhone,
    // Without ids, so that a field the target already asks keeps its own, and its answers.
    fields: liveFields(source).map((field) => ({ ...field, id: undefined })),
    waiverText: source.waiverText,
    waitingRoomMd: source.waitingRoomMd,
    hours: source.hours,
    cap: source.cap,
    displayTicketsOnly: source.displayTicketsOnly,
    templates: replacingAllTemplates(source.templates),
  };
}
