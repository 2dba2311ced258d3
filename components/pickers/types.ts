import type { Ref } from 'react';
import type { FieldProps } from '../ui/Field';

export interface PickerProps extends FieldProps {
  /** What a calendar or clock shows, in no zone. Blank while a browser's input is half filled. */
  value: string;
  onChange: (value: string) => void;
  /** The earliest date on offer. A browser still lets an earlier one be typed. */
  min?: string;
  /** What Enter does, where there is a keyboard. */
  onSubmit?: () => void;
  /** Set only where the value is typed. */
  ref?: Ref<HTMLInputElement>;
}

export interface PickerFieldProps extends PickerProps {
  mode: 'date' | 'time';
}
