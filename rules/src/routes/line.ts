import { actionSchema, entryEditSchema, entryListSchema, newEntrySchema } from '../schemas/entry';
import type { EntryDetail, EntryAnswer } from '../types/entry';
import type { LineView } from '../types/line';
import { answers, type RouteGroup } from './define';

export const lineRoutes = {
  listEntries: {
    method: 'GET',
    path: '/api/locations/:id/entries',
    summary: 'Read the line, or a page of its history',
    access: 'handleGuests',
    scope: 'location',
    input: entryListSchema,
    answer: answers<LineView>(),
  },
  addEntry: {
    method: 'POST',
    path: '/api/locations/:id/entries',
    summary: 'Add a walk-in or book an appointment',
    access: 'handleGuests',
    scope: 'location',
    input: newEntrySchema,
    answer: answers<EntryAnswer>(201),
  },
  getEntry: {
    method: 'GET',
    path: '/api/entries/:id',
    summary: 'Read an entry with its messages and history',
    access: 'handleGuests',
    scope: 'entry',
    answer: answers<EntryDetail>(),
  },
  editEntry: {
    method: 'PATCH',
    path: '/api/entries/:id',
    summary: "Change a guest's details",
    access: 'handleGuests',
    scope: 'entry',
    input: entryEditSchema,
    answer: answers<EntryAnswer>(),
  },
  actOnEntry: {
    method: 'POST',
    path: '/api/entries/:id/actions',
    summary: 'Notify, serve, cancel or restore a guest',
    access: 'handleGuests',
    scope: 'entry',
    input: actionSchema,
    answer: answers<EntryAnswer>(),
  },
} as const satisfies RouteGroup;
