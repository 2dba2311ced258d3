import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormPassword, type Bound } from '@/components/form/fields';

/** The last field of any form in which someone chooses a password. */
export function NewPasswordField<Typed extends FieldValues, Clean>(
  props: Bound<{ label: string }, Typed, Clean>,
): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <FormPassword
      help={t('passwordHelp')}
      autoComplete="new-password"
      enterKeyHint="go"
      {...props}
    />
  );
}
