import { LIMITS } from '@turnlark/rules/limits';
import { testTextSchema } from '@turnlark/rules/schemas/gateway';
import type { Channel } from '@turnlark/rules/types/message';
import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import CheckboxCircleLine from 'react-native-remix-icon/src/icons/CheckboxCircleLine';
import { FormChips, FormText } from '@/components/form/fields';
import { FormError } from '@/components/form/FormError';
import { SubmitContext } from '@/components/form/SubmitContext';
import { submitWith } from '@/components/form/submitWith';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { CountryPrefix } from '@/features/guest/CountryPrefix';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { OnlineButton } from '@/features/settings/OnlineButton';
import { useServices } from '@/services/ServicesContext';

interface Props {
  visible: boolean;
  /** The connected ones. */
  channels: Channel[];
  onClose: () => void;
}

export function TestTextSheet({ visible, channels, onClose }: Props): ReactElement {
  const { t } = useTranslation(['texts', 'guest']);
  const { api } = useServices();
  const location = useCurrentLocation();
  const form = useSchemaForm(testTextSchema, { phone: '', channel: channels[0] }, location);
  const { control } = form;
  const { isSubmitting, isSubmitSuccessful } = useFormState({ control });
  const typed = useWatch({ control, name: 'phone' });

  const submit = submitWith(form, async (input) => {
    const { status, failure } = await api.call('sendTestText', { id: location.id, input });
    if (status === 'failed')
      form.setError('root', { message: t(`test.failure.${failure ?? 'refused'}`, LIMITS) });
  });

  function close(): void {
    // Keeps the number for another try, and forgets the outcome.
    form.reset(form.getValues());
    onClose();
  }

  return (
    <Sheet
      visible={visible}
      title={t('test.title')}
      onClose={close}
      footer={<OnlineButton label={t('test.send')} busy={isSubmitting} onPress={submit} />}
    >
      <SubmitContext value={submit}>
        <FormText
          control={control}
          name="phone"
          label={t('test.phone')}
          help={t('guest:form.phoneHelp')}
          leading={!typed.includes('+') && <CountryPrefix country={location.country} />}
          inputMode="tel"
          autoComplete="tel"
        />
      </SubmitContext>
      {channels.length > 1 && (
        <FormChips
          control={control}
          name="channel"
          label={t('test.channel')}
          options={channels.map((value) => ({ value, label: t(`connection.${value}.label`) }))}
        />
      )}
      <FormError control={control} />
      {isSubmitSuccessful && !isSubmitting && (
        <Notice tone="success" icon={CheckboxCircleLine} message={t('test.sent')} />
      )}
    </Sheet>
  );
}
