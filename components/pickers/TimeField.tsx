import type { ReactElement } from 'react';
import { PickerField } from './PickerField';
import type { PickerProps } from './types';

/** Picks a time of day, as "19:30". */
export function TimeField(props: Omit<PickerProps, 'min'>): ReactElement {
  return <PickerField mode="time" {...props} />;
}
