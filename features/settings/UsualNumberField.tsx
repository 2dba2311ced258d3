import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useBinding, type Binding } from '@/components/form/useBinding';
import { ChipRow } from '@/components/ui/ChipRow';
import type { FieldProps } from '@/components/ui/Field';
import { TextField } from '@/components/ui/TextField';

interface Props extends Omit<FieldProps, 'error'> {
  usual: readonly number[];
  /** Names the chips for screen readers. */
  usualLabel: string;
  word: (value: number) => string;
}

/** A whole number to type, with its usual values one tap away. */
export function UsualNumberField<Typed extends FieldValues, Clean>({
  control,
  name,
  usual,
  usualLabel,
  word,
  ...words
}: Binding<Typed, Clean> & Props): ReactElement {
  const input = useBinding({ control, name });
  return (
    <>
      <TextField {...input} {...words} inputMode="numeric" selectTextOnFocus />
      <ChipRow
        kind="radio"
        label={usualLabel}
        options={usual.map((value) => ({ value: String(value), label: word(value) }))}
        value={input.value ?? ''}
        onChange={(value) => input.onChangeText?.(value)}
      />
    </>
  );
}
