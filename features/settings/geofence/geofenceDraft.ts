import { parseCoordinates } from '@turnlark/rules/coordinates';
import { locationEditSchema } from '@turnlark/rules/schemas/location';
import type { LocationSettings } from '@turnlark/rules/types/location';
import { object, reach, string, type InferType, type NumberSchema } from 'yup';
import { i18n } from '@/i18n';

type Geofence = Pick<LocationSettings, 'lat' | 'lng' | 'geofenceM'>;

export type GeofenceDraft = Record<'coordinates' | 'geofenceM', string>;

export function geofenceDraftOf({ lat, lng, geofenceM }: Geofence): GeofenceDraft {
  return {
    coordinates: lat === null || lng === null ? '' : `${lat}, ${lng}`,
    geofenceM: String(geofenceM),
  };
}

export const geofenceSchema = object({
  // To the API a missing value means "leave it"; in a form, an emptied field means "off".
  geofenceM: (reach(locationEditSchema, 'geofenceM') as NumberSchema).default(0),
  coordinates: string()
    .trim()
    .defined()
    .test({
      message: () => i18n.t('geofence.needed', { ns: 'settings' }),
      test: (text, { parent }) => text !== '' || !(parent.geofenceM > 0),
    })
    .test({
      message: () => i18n.t('geofence.unreadable', { ns: 'settings' }),
      test: (text) => text === '' || parseCoordinates(text) !== null,
    }),
});

export function toGeofence({ coordinates, geofenceM }: InferType<typeof geofenceSchema>): Geofence {
  return { lat: null, lng: null, ...parseCoordinates(coordinates), geofenceM };
}
