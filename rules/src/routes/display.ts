import type { LocationView } from '../types/location';
import { answers, type RouteGroup } from './define';

export const displayRoutes = {
  replaceDisplayLink: {
    method: 'POST',
    path: '/api/locations/:id/display-link',
    summary: 'Give the public display a new link, and cut off screens on the old one',
    access: 'editSettings',
    scope: 'location',
    answer: answers<LocationView>(),
  },
} as const satisfies RouteGroup;
