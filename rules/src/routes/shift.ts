import {
  bulkSchema,
  checkInStateSchema,
  daySchema,
  drawSchema,
  moveSchema,
  prefillSchema,
} from '../schemas/shift';
import type { Entry, EntryAnswer } from '../types/entry';
import type { LocationView } from '../types/location';
import type { BulkAnswer, DrawAnswer, PastDraw, Prefill } from '../types/shift';
import { answers, type RouteGroup } from './define';

const atLocation = { access: 'runLine', scope: 'location' } as const;

export const shiftRoutes = {
  moveEntry: {
    method: 'POST',
    path: '/api/entries/:id/move',
    summary: 'Put a guest behind another, or first',
    access: 'runLine',
    scope: 'entry',
    input: moveSchema,
    answer: answers<EntryAnswer>(),
  },
  actInBulk: {
    ...atLocation,
    access: 'handleGuests',
    method: 'POST',
    path: '/api/locations/:id/bulk',
    summary: 'Take one action on many guests',
    input: bulkSchema,
    answer: answers<BulkAnswer>(),
  },
  endDay: {
    ...atLocation,
    method: 'POST',
    path: '/api/locations/:id/end-day',
    summary: 'Cancel everyone in line',
    answer: answers<BulkAnswer>(),
  },
  draw: {
    ...atLocation,
    method: 'POST',
    path: '/api/locations/:id/draws',
    summary: 'Pick waiting guests at random',
    input: drawSchema,
    answer: answers<DrawAnswer>(),
  },
  listDraws: {
    ...atLocation,
    method: 'GET',
    path: '/api/locations/:id/draws',
    summary: 'List the latest draws',
    answer: answers<{ draws: PastDraw[] }>(),
  },
  getPrefill: {
    ...atLocation,
    method: 'GET',
    path: '/api/locations/:id/prefill',
    summary: "Look up a returning guest's details",
    input: prefillSchema,
    answer: answers<Prefill | null>(),
  },
  listAppointments: {
    ...atLocation,
    access: 'handleGuests',
    method: 'GET',
    path: '/api/locations/:id/appointments',
    summary: "List a local day's bookings, whatever became of them",
    input: daySchema,
    answer: answers<{ revision: number; entries: Entry[] }>(),
  },
  setCheckInState: {
    ...atLocation,
    method: 'PUT',
    path: '/api/locations/:id/check-in',
    summary: 'Open, pause or close self check-in',
    input: checkInStateSchema,
    answer: answers<LocationView>(),
  },
} as const satisfies RouteGroup;
