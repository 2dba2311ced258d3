import { LOCATION_DEFAULTS } from '@turnlark/rules/locations';
import { newLocationSchema } from '@turnlark/rules/schemas/location';
import { problem } from '@turnlark/rules/schemas/parts';
import { reach, type InferType, type NumberSchema } from 'yup';

function ruleFor(field: keyof typeof newLocationSchema.fields): NumberSchema {
  return reach(newLocationSchema, field) as NumberSchema;
}

function coordinate(schema: NumberSchema): NumberSchema<number | null | undefined> {
  return schema.nullable().transform((value: unknown) => value ?? null);
}

/** To the API a missing value means "leave it"; in a form, an emptied field means "clear it". */
export const locationFormSchema = newLocationSchema.shape({
  lat: coordinate(ruleFor('lat')),
  lng: coordinate(ruleFor('lng')),
  geofenceM: ruleFor('geofenceM').default(LOCATION_DEFAULTS.geofenceM),
  defaultServiceMin: ruleFor('defaultServiceMin').required(problem('required')),
});

export type LocationInput = InferType<typeof locationFormSchema>;
