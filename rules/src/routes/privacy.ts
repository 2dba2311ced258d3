import { personSchema, purgeableSchema } from '../schemas/privacy';
import { answers, type RouteGroup } from './define';

/** How many entries in the account have a phone number, and how many of those are live. */
export interface PersonFound {
  entries: number;
  live: number;
}

export const privacyRoutes = {
  countPurgeable: {
    method: 'GET',
    path: '/api/locations/:id/purge',
    summary: 'Count the entries that a purge at this retention would anonymize now',
    access: 'managePrivacy',
    scope: 'location',
    input: purgeableSchema,
    answer: answers<{ count: number }>(),
  },
  purge: {
    method: 'POST',
    path: '/api/locations/:id/purge',
    summary: "Start anonymizing the entries that are past the location's saved retention",
    access: 'managePrivacy',
    scope: 'location',
    answer: answers<{ count: number }>(202),
  },
  // A POST keeps the number out of addresses, which proxies log.
  findPerson: {
    method: 'POST',
    path: '/api/people/find',
    summary: "Count a phone number's entries at every location",
    access: 'managePrivacy',
    input: personSchema,
    answer: answers<PersonFound>(),
  },
  erasePerson: {
    method: 'POST',
    path: '/api/people/erase',
    summary: "Anonymize a phone number's entries at every location",
    access: 'managePrivacy',
    input: personSchema,
    answer: answers<{ erased: number }>(),
  },
} as const satisfies RouteGroup;
