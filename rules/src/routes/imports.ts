import { LIMITS } from '../limits';
import { importOptionsSchema } from '../schemas/imports';
import type { ImportPreview, ImportResult } from '../types/imports';
import { answers, type RouteGroup } from './define';

export const importsRoutes = {
  previewImport: {
    method: 'POST',
    path: '/api/locations/:id/imports/preview',
    summary: 'Show what importing a CSV or XLSX file would do, changing nothing',
    access: 'useReports',
    scope: 'location',
    upload: { maxBytes: LIMITS.importBytes },
    input: importOptionsSchema,
    answer: answers<ImportPreview>(),
  },
  importGuests: {
    method: 'POST',
    path: '/api/locations/:id/imports',
    summary: 'Add the guests of a CSV or XLSX file. Repeating it adds nobody twice',
    access: 'useReports',
    scope: 'location',
    upload: { maxBytes: LIMITS.importBytes },
    input: importOptionsSchema,
    answer: answers<ImportResult>(),
  },
} as const satisfies RouteGroup;
