import { signInSchema } from '@turnlark/rules/schemas/auth';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormPassword, FormText } from '@/components/form/fields';
import { FormError } from '@/components/form/FormError';
import { submitWith } from '@/components/form/submitWith';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useSession } from '@/features/session/useSession';
import { useServices } from '@/services/ServicesContext';
import { AuthPage } from './AuthPage';
import { EMAIL_INPUT } from './emailInput';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { api } = useServices();
  const { begin } = useSession();
  const form = useSchemaForm(signInSchema, { email: '', password: '' });
  const { control } = form;
  const { isSubmitting } = useFormState({ control });
  const submit = submitWith(form, async (input) => {
    const { token } = await api.call('signIn', { input });
    await begin(token);
  });
  return (
    <AuthPage purpose="signIn" busy={isSubmitting} onSubmit={submit}>
      <FormText control={control} name="email" label={t('email')} {...EMAIL_INPUT} />
      <FormPassword
        control={control}
        name="password"
        label={t('password')}
        autoComplete="current-password"
        enterKeyHint="go"
      />
      <FormError control={control} />
    </AuthPage>
  );
}
