import * as yup from 'yup';
import { LIMITS } from '../limits';
import { foldName } from '../names';
import { FIELD_TYPES } from '../types/location';
import { choice, flag, isRecord, listOf, problem, singleLine, uuid } from './parts';

function without(unwanted: (item: unknown) => boolean): (sent: unknown) => unknown {
  return (sent) => (Array.isArray(sent) ? sent.filter((item) => !unwanted(item)) : sent);
}

const options = listOf(
  singleLine(LIMITS.labelLength).required(problem('required')),
  LIMITS.fieldOptions,
  without((option) => typeof option === 'string' && option.trim() === ''),
)
  .default([])
  .test({
    message: problem('optionsNeeded'),
    test: (list, { parent }) => (parent as { type?: string }).type !== 'select' || list.length > 0,
  });

const fieldDefSchema = yup
  .object({
    id: uuid(),
    label: singleLine(LIMITS.labelLength).required(problem('required')),
    type: choice(FIELD_TYPES).required(problem('required')),
    options,
    required: flag().default(false),
  })
  .required(problem('required'));

function unique(key: 'id' | 'label'): yup.TestFunction<unknown[] | undefined> {
  return (fields = [], { path, createError }) => {
    const values = fields.map((field) => {
      const value = isRecord(field) && field[key];
      return typeof value === 'string' ? foldName(value) : '';
    });
    const twin = values.findIndex((value, index) => value && values.indexOf(value) < index);
    return (
      twin < 0 ||
      createError({ path: `${path}[${twin}].${key}`, message: problem('fieldRepeated') })
    );
  };
}

/** The whole list of live fields. Archived ones are skipped, so a list can be sent back as read. */
export const fieldDefsSchema = listOf(
  fieldDefSchema,
  LIMITS.fields,
  without((field) => isRecord(field) && field.archived === true),
)
  .test(unique('id'))
  .test(unique('label'));
