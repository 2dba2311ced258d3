import type { PositionFailure, SentPosition } from '@turnlark/rules/geofence';

const TIMEOUT_MS = 15_000;

function failureOf(error: GeolocationPositionError): PositionFailure {
  if (!isSecureContext) return 'needsHttps';
  if (error.code === error.PERMISSION_DENIED) return 'denied';
  return error.code === error.TIMEOUT ? 'timedOut' : 'unavailable';
}

/** Where the phone is, or why it will not say. The server judges and words either. */
export function locate(): Promise<SentPosition> {
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          lat: coords.latitude.toFixed(6),
          lng: coords.longitude.toFixed(6),
          accuracy: Math.round(coords.accuracy),
        }),
      (error) => resolve({ positionFailure: failureOf(error) }),
      { enableHighAccuracy: true, timeout: TIMEOUT_MS },
    ),
  );
}
