import type { Problem } from '@turnlark/rules/refusal';
import type { SchemaContext } from '@turnlark/rules/schemas/parse';
import { use } from 'react';
import {
  useController,
  type Control,
  type FieldError,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import { wordProblem } from '@/i18n/wordProblem';
import type { TextFieldProps } from '../ui/TextField';
import { SubmitContext } from './SubmitContext';

export interface Binding<Typed extends FieldValues, Clean> {
  control: Control<Typed, SchemaContext, Clean>;
  name: Path<Typed>;
}

/** The schemas' messages are `Problem`s; those given to `setError` are already words. */
export function wordFieldError(error: FieldError | undefined): string | undefined {
  const message = error?.message as Problem | string | undefined;
  return typeof message === 'object' ? wordProblem(message) : message;
}

/** The props that tie a text input to one field of a form. */
export function useBinding<Typed extends FieldValues, Clean>(
  binding: Binding<Typed, Clean>,
): Partial<TextFieldProps> {
  const { field, fieldState, formState } = useController(binding);
  const submit = use(SubmitContext);
  return {
    ref: field.ref,
    value: String(field.value ?? ''),
    error: wordFieldError(fieldState.error),
    onChangeText: field.onChange,
    onBlur: field.onBlur,
    onSubmitEditing: formState.isSubmitting ? undefined : () => submit?.(),
    // Otherwise Enter takes the focus away from the field that turns out to be wrong.
    blurOnSubmit: false,
  };
}
