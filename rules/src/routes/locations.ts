import { locationEditSchema, newLocationSchema } from '../schemas/location';
import type { LocationView } from '../types/location';
import { answers, type RouteGroup } from './define';

export const locationRoutes = {
  listLocations: {
    method: 'GET',
    path: '/api/locations',
    summary: 'List the locations you can reach',
    access: 'runLine',
    answer: answers<{ locations: LocationView[] }>(),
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
} as const satisfies RouteGroup;
