import type { ReactElement } from 'react';
import { PickerField } from './PickerField';
import type { PickerProps } from './types';

/** Picks a day, as "2027-03-01". */
export function DateField(props: PickerProps): ReactElement {
  return <PickerField mode="date" {...props} />;
}
