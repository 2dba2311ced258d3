import type { InferType } from 'yup';
import type { Problem } from '../refusal';
import { dayRangeSchema } from './analytics';
import { choice } from './parts';

export const EXPORT_TYPES = ['guests', 'report'] as const;
export const EXPORT_FORMATS = ['xlsx', 'csv'] as const;
export const MAX_WORKBOOK_GUESTS = 120_000;

export const exportSchema = dayRangeSchema.shape({
  type: choice(EXPORT_TYPES).default('guests'),
  format: choice(EXPORT_FORMATS).default('csv'),
});

export type ExportChoice = InferType<typeof exportSchema>;

export function workbookProblem(guests: number): Problem | undefined {
  const max = MAX_WORKBOOK_GUESTS;
  return guests > max ? { code: 'workbookTooLong', values: { max } } : undefined;
}
