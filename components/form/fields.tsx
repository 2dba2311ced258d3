import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { ChipRow, type Option } from '../ui/ChipRow';
import { Field, type FieldProps } from '../ui/Field';
import { PasswordField } from '../ui/PasswordField';
import { Stepper, type StepperProps } from '../ui/Stepper';
import { SwitchRow, type SwitchRowProps } from '../ui/SwitchRow';
import { TextField, type TextFieldProps } from '../ui/TextField';
import { useBinding, wordFieldError, type Binding } from './useBinding';

export type Bound<Props, Typed extends FieldValues, Clean> = Binding<Typed, Clean> &
  Omit<Props, 'value' | 'onChange' | 'error' | 'ref'>;

export function FormText<Typed extends FieldValues, Clean>({
  control,
  name,
  ...props
}: Bound<TextFieldProps, Typed, Clean>): ReactElement {
  return <TextField {...useBinding({ control, name })} {...props} />;
}

export function FormPassword<Typed extends FieldValues, Clean>({
  control,
  name,
  ...props
}: Bound<TextFieldProps, Typed, Clean>): ReactElement {
  return <PasswordField {...useBinding({ control, name })} {...props} />;
}

export function FormStepper<Typed extends FieldValues, Clean>({
  control,
  name,
  ...props
}: Bound<StepperProps, Typed, Clean>): ReactElement {
  return <Stepper {...useBinding({ control, name })} {...props} />;
}

export function FormSwitch<Typed extends FieldValues, Clean>({
  control,
  name,
  ...props
}: Bound<SwitchRowProps, Typed, Clean>): ReactElement {
  const { value, onChange } = useController({ control, name }).field;
  return <SwitchRow value={value} onChange={onChange} {...props} />;
}

export function FormChips<Typed extends FieldValues, Clean>({
  control,
  name,
  options,
  ...props
}: Bound<FieldProps & { options: readonly Option[] }, Typed, Clean>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field error={wordFieldError(fieldState.error)} {...props}>
      <ChipRow
        kind="radio"
        label={props.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
