import type { CountryCode } from 'libphonenumber-js';

export type Country = CountryCode;

export const CHECK_IN_STATES = ['open', 'paused', 'closed'] as const;
export type CheckInState = (typeof CHECK_IN_STATES)[number];

export interface LocationSettings {
  name: string;
  tz: string;
  /** Where numbers typed without a prefix belong. */
  country: Country;
  lat: number | null;
  lng: number | null;
  /** 0 is off. */
  geofenceM: number;
  /** Minutes between guests, until the line has learned its own pace. */
  defaultServiceMin: number;
  longTerm: boolean;
  whatsappEnabled: boolean;
  joinsPerAddress: number;
  onePlacePerPhone: boolean;
  /** The host's switch for self check-in. */
  checkInState: CheckInState;
}

export interface Location extends LocationSettings {
  id: string;
  accountId: string;
}

/** A location as the API answers it. */
export interface LocationView extends Location {
  joinUrl: string;
  displayUrl: string;
}
