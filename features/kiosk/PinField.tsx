import type { ReactElement } from 'react';
import { FormText } from '@/components/form/fields';
import type { SchemaForm } from '@/components/form/useSchemaForm';

interface Props<Clean> {
  control: SchemaForm<{ pin: string }, Clean>['control'];
  label: string;
  help: string;
  autoFocus?: boolean;
  onSubmitEditing: () => void;
}

export function PinField<Clean>(props: Props<Clean>): ReactElement {
  return (
    <FormText
      name="pin"
      inputMode="numeric"
      secureTextEntry
      // Browsers ignore "off" on a hidden field, and would offer a saved PIN to any guest.
      autoComplete="one-time-code"
      {...props}
    />
  );
}
