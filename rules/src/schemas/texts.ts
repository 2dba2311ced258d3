import * as yup from 'yup';
import { LIMITS } from '../limits';
import { unknownPlaceholder } from '../texts/templates';
import type { TemplateKind } from '../types/message';
import { clockTime } from './hours';
import { multiLine, problem, uuidList } from './parts';

/** The wording of a text, with placeholders. */
const templateSchema = multiLine(LIMITS.messageLength)
  .min(1, problem('required'))
  .test((body, { createError }) => {
    const placeholder = unknownPlaceholder(body ?? '');
    return !placeholder || createError({ message: problem('unknownPlaceholder', { placeholder }) });
  });

const resettable = templateSchema.nullable();

export const templatesSchema = yup
  .object({
    join: resettable,
    ready: resettable,
    close: resettable,
    followup: resettable,
    booking: resettable,
    reminder: resettable,
  } satisfies Record<TemplateKind, unknown>)
  .typeError(problem('notTemplates'))
  .nonNullable(problem('notTemplates'))
  .default(undefined)
  .optional();

export const quietHoursSchema = yup
  .object({
    from: clockTime,
    to: clockTime.notOneOf([yup.ref('from')], problem('quietHoursEmpty')),
  })
  .typeError(problem('notQuietHours'))
  .default(undefined)
  .nullable()
  .optional();

export const messageSchema = yup.object({ body: templateSchema.required(problem('required')) });

export const messageGuestsSchema = messageSchema.shape({
  entryIds: uuidList(LIMITS.bulkEntries).required(problem('required')),
});

export type MessageGuestsRequest = yup.InferType<typeof messageGuestsSchema>;
