import { locationEditSchema, newLocationSchema } from '../schemas/location';
import type { LocationSummary, LocationView } from '../types/location';
import { answers, type RouteGroup } from './define';

export const locationRoutes = {
  listLocations: {
    method: 'GET',
    path: '/api/locations',
    summary: 'List the locations you can reach, without archived ones',
    access: 'runLine',
    answer: answers<{ locations: LocationView[] }>(),
  },
  summarizeLocations: {
    method: 'GET',
    path: '/api/location-summaries',
    summary: 'Count who waits at each location you can reach. Owners also get archived ones',
    access: 'runLine',
    answer: answers<{ locations: LocationSummary[] }>(),
  },
  createLocation: {
    method: 'POST',
    path: '/api/locations',
    summary: 'Add a location',
    access: 'addLocations',
    input: newLocationSchema,
    answer: answers<LocationView>(201),
  },
  updateLocation: {
    method: 'PATCH',
    path: '/api/locations/:id',
    summary: "Change a location's settings",
    access: 'editSettings',
    scope: 'location',
    input: locationEditSchema,
    answer: answers<LocationView>(),
  },
  archiveLocation: {
    method: 'POST',
    path: '/api/locations/:id/archive',
    summary: 'Close a location whose line is empty, and keep its history',
    access: 'archiveLocations',
    scope: 'location',
    answer: answers<LocationView>(),
  },
  unarchiveLocation: {
    method: 'POST',
    path: '/api/locations/:id/unarchive',
    summary: 'Bring an archived location back, with check-in open',
    access: 'archiveLocations',
    scope: 'location',
    answer: answers<LocationView>(),
  },
} as const satisfies RouteGroup;
