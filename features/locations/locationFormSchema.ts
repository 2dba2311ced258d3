import { newLocationSchema } from '@turnlark/rules/schemas/location';
import { problem } from '@turnlark/rules/schemas/parts';
import type { InferType, NumberSchema } from 'yup';

const { lat, lng, geofenceM, defaultServiceMin } = newLocationSchema.fields as Record<
  'lat' | 'lng' | 'geofenceM' | 'defaultServiceMin',
  NumberSchema
>;

function coordinate(schema: NumberSchema): NumberSchema<number | null | undefined> {
  return schema
    .nullable()
    .transform((value: unknown) => value ?? null)
    .when('geofenceM', {
      is: (radius: number) => radius > 0,
      then: (centre) => centre.required(problem('required')),
    });
}

/** To the API a missing value means "leave it"; in a form, an emptied field means "clear it". */
export const locationFormSchema = newLocationSchema.shape({
  lat: coordinate(lat),
  lng: coordinate(lng),
  geofenceM: geofenceM.default(0),
  defaultServiceMin: defaultServiceMin.required(problem('required')),
});

export type LocationInput = InferType<typeof locationFormSchema>;
