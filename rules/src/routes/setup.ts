import { copySettingsSchema } from '../schemas/location';
import type { LocationView } from '../types/location';
import type { SignedWaiver } from '../waiver';
import { answers, type RouteGroup } from './define';

export const setupRoutes = {
  copySettings: {
    method: 'POST',
    path: '/api/locations/:id/copy-settings',
    summary: "Replace a location's check-in settings with another's",
    access: 'editSettings',
    scope: 'location',
    input: copySettingsSchema,
    answer: answers<LocationView>(),
  },
  getWaiver: {
    method: 'GET',
    path: '/api/entries/:id/waiver',
    summary: 'Read the waiver as a guest signed it',
    access: 'runLine',
    scope: 'entry',
    answer: answers<SignedWaiver | null>(),
  },
} as const satisfies RouteGroup;
