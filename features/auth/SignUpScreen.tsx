import { signUpSchema } from '@turnlark/rules/schemas/auth';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormText } from '@/components/form/fields';
import { FormError } from '@/components/form/FormError';
import { submitWith } from '@/components/form/submitWith';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useSession } from '@/features/session/useSession';
import { useServices } from '@/services/ServicesContext';
import { AuthPage } from './AuthPage';
import { EMAIL_INPUT } from './emailInput';
import { NewPasswordField } from './NewPasswordField';

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { api } = useServices();
  const { begin } = useSession();
  const form = useSchemaForm(signUpSchema, { businessName: '', email: '', password: '' });
  const { control } = form;
  const { isSubmitting } = useFormState({ control });
  const submit = submitWith(form, async (input) => {
    const { token } = await api.call('signUp', { input });
    await begin(token);
  });
  return (
    <AuthPage purpose="signUp" busy={isSubmitting} onSubmit={submit}>
      <FormText
        control={control}
        name="businessName"
        label={t('businessName')}
        autoComplete="organization"
        autoCapitalize="words"
      />
      <FormText control={control} name="email" label={t('email')} {...EMAIL_INPUT} />
      <NewPasswordField control={control} name="password" label={t('password')} />
      <FormError control={control} />
    </AuthPage>
  );
}
