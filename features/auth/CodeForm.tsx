import { useMutation } from '@tanstack/react-query';
import { codeSignInSchema } from '@turnlark/rules/schemas/auth';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormText } from '@/components/form/fields';
import { FormError } from '@/components/form/FormError';
import { showRefusal } from '@/components/form/showRefusal';
import { submitWith } from '@/components/form/submitWith';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { Button } from '@/components/ui/Button';
import { showToast } from '@/components/ui/showToast';
import { useServices } from '@/services/ServicesContext';
import { AuthPage } from './AuthPage';
import { EMAIL_INPUT } from './emailInput';
import { useEnterApp } from './useEnterApp';

export function CodeForm({ email }: { email: string }): ReactElement {
  const { t } = useTranslation('auth');
  const { api } = useServices();
  const enterApp = useEnterApp();
  const form = useSchemaForm(codeSignInSchema, { email, code: '' });
  const { control } = form;
  const { isSubmitting } = useFormState({ control });
  const submit = submitWith(form, (input) => api.call('signInWithCode', { input }).then(enterApp));
  const resend = useMutation({
    networkMode: 'always',
    onMutate: () => form.clearErrors(),
    mutationFn: () => api.call('requestSignInLink', { input: { email: form.getValues('email') } }),
    onSuccess: () => {
      form.resetField('code');
      showToast({ tone: 'success', message: t('code.resent') });
    },
    onError: (error) => showRefusal(form, error),
  });
  return (
    <AuthPage
      purpose="code"
      busy={isSubmitting}
      onSubmit={submit}
      alternative={
        <Button
          variant="tinted"
          label={t('code.resend')}
          busy={resend.isPending}
          onPress={() => resend.mutate()}
        />
      }
    >
      <FormText control={control} name="email" label={t('email')} {...EMAIL_INPUT} />
      <FormText
        control={control}
        name="code"
        label={t('code.label')}
        autoFocus={email !== ''}
        autoComplete="one-time-code"
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="go"
      />
      <FormError control={control} />
    </AuthPage>
  );
}
