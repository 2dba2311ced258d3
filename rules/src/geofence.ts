import { decimal } from './schemas/parts';
import type { LocationSettings } from './types/location';

const EARTH_RADIUS_M = 6_371_009;

/** Phones indoors are seldom surer than this, so even a small fence accepts it. */
const ACCEPTED_ACCURACY_M = 100;

/** Why a browser gave no position. */
const POSITION_FAILURES = ['denied', 'timedOut', 'unavailable', 'needsHttps'] as const;
export type PositionFailure = (typeof POSITION_FAILURES)[number];

export interface Point {
  lat: number;
  lng: number;
}

/** What a device says about where it is, unchecked. */
export interface SentPosition {
  lat?: unknown;
  lng?: unknown;
  /** Metres. */
  accuracy?: unknown;
  positionFailure?: unknown;
}

export type GeofenceRefusal =
  | { reason: PositionFailure | 'missing' | 'invalid' | 'imprecise' }
  | { reason: 'tooFar'; distanceM: number };

function haversineM(a: Point, b: Point): number {
  const radians = (degrees: number): number => (degrees * Math.PI) / 180;
  const halfChord = Math.sqrt(
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
      Math.cos(radians(a.lat)) *
        Math.cos(radians(b.lat)) *
        Math.sin(radians(b.lng - a.lng) / 2) ** 2,
  );
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, halfChord));
}

function numberWithin(sent: unknown, min: number, max: number): number | undefined {
  if (typeof sent !== 'string' && typeof sent !== 'number') return undefined;
  const schema = decimal(min, max);
  return schema.isValidSync(sent) ? schema.cast(sent) : undefined;
}

/** Why a self check-in from this position is refused, or null if it is allowed. */
export function checkGeofence(
  fence: Pick<LocationSettings, 'lat' | 'lng' | 'geofenceM'>,
  sent: SentPosition,
): GeofenceRefusal | null {
  if (fence.geofenceM === 0 || fence.lat === null || fence.lng === null) return null;

  const lat = numberWithin(sent.lat, -90, 90);
  const lng = numberWithin(sent.lng, -180, 180);
  if (lat === undefined || lng === undefined) {
    const failure = POSITION_FAILURES.find((known) => known === sent.positionFailure);
    return { reason: failure ?? (sent.lat || sent.lng ? 'invalid' : 'missing') };
  }

  const distanceM = haversineM({ lat: fence.lat, lng: fence.lng }, { lat, lng });
  const accuracyM = numberWithin(sent.accuracy, 0, Infinity) ?? 0;
  const couldBeInside = distanceM - accuracyM <= fence.geofenceM;
  if (couldBeInside && accuracyM > Math.max(fence.geofenceM, ACCEPTED_ACCURACY_M))
    return { reason: 'imprecise' };
  return distanceM > fence.geofenceM ? { reason: 'tooFar', distanceM } : null;
}
