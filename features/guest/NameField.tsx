import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormText } from '@/components/form/fields';
import type { GuestFormState } from './guestDraft';

interface Props {
  control: GuestFormState['control'];
  /** The name from the phone's last visit. */
  suggested: string | undefined;
}

/** A name that was filled in is selected, so a host who types straight on replaces it. */
export function NameField({ control, suggested }: Props): ReactElement {
  const { t } = useTranslation('guest');
  const name = useWatch({ control, name: 'name' });
  const [justFocused, setJustFocused] = useState(false);
  const release = (): void => setJustFocused(false);
  return (
    <FormText
      control={control}
      name="name"
      label={t('form.name')}
      placeholder={t('form.namePlaceholder')}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="done"
      selection={justFocused && name === suggested ? { start: 0, end: name.length } : undefined}
      onFocus={() => setJustFocused(true)}
      onKeyPress={release}
      onPressIn={release}
      onBlur={release}
    />
  );
}
