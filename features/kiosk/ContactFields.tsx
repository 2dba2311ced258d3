import { LIMITS } from '@turnlark/rules/limits';
import type { KioskView } from '@turnlark/rules/routes/kiosk';
import type { SelfJoin } from '@turnlark/rules/schemas/entry';
import { CHANNELS } from '@turnlark/rules/types/message';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormChips, FormStepper, FormText } from '@/components/form/fields';
import type { SchemaForm } from '@/components/form/useSchemaForm';
import { CountryPrefix } from '@/features/guest/CountryPrefix';
import type { KioskDraft } from './kioskDraft';

/** Neither the browser nor the keyboard may offer one guest what another typed. */
const FORGETFUL = { autoComplete: 'off', autoCorrect: false, importantForAutofill: 'no' } as const;

interface Props {
  form: SchemaForm<KioskDraft, SelfJoin>;
  location: KioskView['location'];
}

export function ContactFields({ form: { control, setFocus }, location }: Props): ReactElement {
  const { t } = useTranslation(['kiosk', 'guest']);
  const phone = useWatch({ control, name: 'phone' });
  return (
    <>
      <FormText
        control={control}
        name="phone"
        label={t('form.phone')}
        leading={!phone.includes('+') && <CountryPrefix country={location.country} />}
        inputMode="tel"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('name')}
        {...FORGETFUL}
      />
      <FormText
        control={control}
        name="name"
        label={t('form.name')}
        autoCapitalize="words"
        {...FORGETFUL}
      />
      <FormStepper
        control={control}
        name="partySize"
        label={t('form.partySize')}
        min={1}
        max={LIMITS.partySize}
      />
      {location.whatsappEnabled && (
        <FormChips
          control={control}
          name="channel"
          label={t('form.channel')}
          options={CHANNELS.map((value) => ({ value, label: t(`guest:channel.${value}`) }))}
        />
      )}
    </>
  );
}
