import { dayRangeSchema } from '../schemas/analytics';
import { exportSchema } from '../schemas/exports';
import { answers, answersFile, type RouteGroup } from './define';

export const exportsRoutes = {
  exportFile: {
    method: 'GET',
    path: '/api/locations/:id/export',
    summary: 'Download the guests or the report for a range of local days, as CSV or XLSX',
    access: 'useReports',
    scope: 'location',
    input: exportSchema,
    answer: answersFile(),
  },
  countExportable: {
    method: 'GET',
    path: '/api/locations/:id/export/count',
    summary: 'Count the guests that an export of those days would list',
    access: 'useReports',
    scope: 'location',
    input: dayRangeSchema,
    answer: answers<{ count: number }>(),
  },
} as const satisfies RouteGroup;
