import { newApiKeySchema } from '@turnlark/rules/schemas/apiKeys';
import type { NewApiKey } from '@turnlark/rules/types/apiKeys';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormText } from '@/components/form/fields';
import { FormError } from '@/components/form/FormError';
import { SubmitContext } from '@/components/form/SubmitContext';
import { submitWith } from '@/components/form/submitWith';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { OnlineButton } from '@/features/settings/OnlineButton';
import { useServices } from '@/services/ServicesContext';
import { useRefreshApiKeys } from './useApiKeys';

export function NewKeyForm({ onMade }: { onMade: (made: NewApiKey) => void }): ReactElement {
  const { t } = useTranslation('integrations', { keyPrefix: 'create' });
  const { api } = useServices();
  const { id } = useCurrentLocation();
  const refresh = useRefreshApiKeys();
  const form = useSchemaForm(newApiKeySchema, { name: '' });
  const { control } = form;
  const { isSubmitting } = useFormState({ control });

  const submit = submitWith(form, async (input) => {
    onMade(await api.call('createApiKey', { id, input }));
    void refresh();
  });

  return (
    <SubmitContext value={submit}>
      <FormText
        control={control}
        name="name"
        label={t('name')}
        help={t('help')}
        autoComplete="off"
      />
      <FormError control={control} />
      <OnlineButton label={t('submit')} busy={isSubmitting} onPress={submit} />
    </SubmitContext>
  );
}
