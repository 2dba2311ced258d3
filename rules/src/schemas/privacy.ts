import * as yup from 'yup';
import { COUNTRIES, examplePhone, normalizePhone } from '../phones';
import { newLocationSchema, retentionDays } from './location';
import { problem, rawText } from './parts';

export const purgeableSchema = yup.object({
  days: retentionDays.required(problem('required')),
});

/** Gives E.164. An account's locations may be in several countries, so the caller names one. */
export const personSchema = newLocationSchema.pick(['country']).shape({
  phone: rawText()
    .defined(problem('required'))
    .when('country', ([sent], schema) => {
      const country = COUNTRIES.find((known) => known === sent);
      if (!country) return schema;
      return schema
        .transform((typed: unknown) =>
          typeof typed === 'string' ? (normalizePhone(typed, country) ?? '') : typed,
        )
        .required(problem('phoneInvalid', { example: examplePhone(country) }));
    }),
});
