import { problem, singleLine } from '@turnlark/rules/schemas/parts';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { FormText } from '@/components/form/fields';
import { FormError } from '@/components/form/FormError';
import { submitWith } from '@/components/form/submitWith';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { AuthPage } from '@/features/auth/AuthPage';
import { useServices } from '@/services/ServicesContext';
import { MAX_ADDRESS_LENGTH } from './readAddress';
import { useConnect } from './useConnect';

const schema = yup.object({
  address: singleLine(MAX_ADDRESS_LENGTH).required(problem('required')),
});

export function ServerScreen(): ReactElement {
  const { t } = useTranslation('auth', { keyPrefix: 'server' });
  const connect = useConnect('/sign-in');
  const form = useSchemaForm(schema, { address: useServices().serverChoice?.url ?? '' });
  const { control } = form;
  const { isSubmitting } = useFormState({ control });
  const submit = submitWith(form, async ({ address }) => {
    const message = await connect(address);
    if (message) form.setError('address', { message }, { shouldFocus: true });
  });
  return (
    <AuthPage purpose="server" busy={isSubmitting} onSubmit={submit}>
      <FormText
        control={control}
        name="address"
        label={t('address')}
        help={t('help')}
        inputMode="url"
        autoComplete="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
      />
      <FormError control={control} />
    </AuthPage>
  );
}
