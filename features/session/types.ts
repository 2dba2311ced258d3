import type { OfflinePin } from './offlinePin';

export interface KioskLock {
  locationId: string;
  /** The server has not yet said that its side is locked. */
  unconfirmed?: true;
  offlinePin?: OfflinePin;
  /** The PIN that the kiosk was left with offline, until the server has taken it too. */
  leftWith?: string;
}

/** Stored together, so that even an offline start knows whose queue and cache it may use. */
export interface SignIn {
  token: string;
  memberId: string;
  kiosk?: KioskLock;
}
