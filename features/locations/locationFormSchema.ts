import { newLocationSchema } from '@turnlark/rules/schemas/location';
import { problem } from '@turnlark/rules/schemas/parts';
import { reach, type InferType, type NumberSchema } from 'yup';
import { geofenceSchema, toGeofence } from '@/features/settings/geofence/geofenceDraft';

export const locationFormSchema = newLocationSchema
  .pick(['name', 'tz', 'country', 'longTerm', 'preset'])
  .shape({
    defaultServiceMin: (reach(newLocationSchema, 'defaultServiceMin') as NumberSchema).required(
      problem('required'),
    ),
  })
  .concat(geofenceSchema);

export type CleanLocation = InferType<typeof locationFormSchema>;
export type LocationInput = InferType<typeof newLocationSchema>;

export function toLocationInput({
  coordinates,
  geofenceM,
  ...details
}: CleanLocation): LocationInput {
  return { ...details, ...toGeofence({ coordinates, geofenceM }) };
}
