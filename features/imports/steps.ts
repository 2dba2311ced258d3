import type { ImportPreview } from '@turnlark/rules/types/imports';

/** `dates` comes up only for a file that leaves the order of day and month open. */
export type Step = 'file' | 'columns' | 'dates' | 'review';

export function stepAfter(step: Step, { dateQuestion }: ImportPreview): Step {
  if (step === 'file') return 'columns';
  return step === 'columns' && dateQuestion ? 'dates' : 'review';
}

export function stepBefore(step: Step, { dateQuestion }: ImportPreview): Step {
  if (step === 'review') return dateQuestion ? 'dates' : 'columns';
  return step === 'dates' ? 'columns' : 'file';
}
