import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Select, type SelectProps } from '../ui/Select';
import type { Bound } from './fields';
import { wordFieldError } from './useBinding';

/** Apart from the other fields, so that signing in does not wait for the dropdown's library. */
export function FormSelect<Typed extends FieldValues, Clean>({
  control,
  name,
  ...props
}: Bound<SelectProps, Typed, Clean>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Select
      value={field.value}
      onChange={field.onChange}
      error={wordFieldError(fieldState.error)}
      {...props}
    />
  );
}
