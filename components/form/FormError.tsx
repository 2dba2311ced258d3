import type { ReactElement } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { Notice } from '../ui/Notice';
import type { Binding } from './useBinding';

/** Why a save failed, when the reason belongs to no one field. */
export function FormError<Typed extends FieldValues, Clean>({
  control,
}: Pick<Binding<Typed, Clean>, 'control'>): ReactElement | null {
  const message = useFormState({ control }).errors.root?.message;
  return message ? <Notice message={message} /> : null;
}
