import { changePasswordSchema } from '@turnlark/rules/schemas/auth';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormPassword } from '@/components/form/fields';
import { FormError } from '@/components/form/FormError';
import { SubmitContext } from '@/components/form/SubmitContext';
import { submitWith } from '@/components/form/submitWith';
import { UnsavedGuard } from '@/components/form/UnsavedGuard';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { FormPage } from '@/components/layout/FormPage';
import { goBack } from '@/components/layout/goBack';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { showToast } from '@/components/ui/showToast';
import { useSession } from '@/features/session/useSession';
import { useServices } from '@/services/ServicesContext';
import { AuthLink } from './AuthLink';
import { NewPasswordField } from './NewPasswordField';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { api } = useServices();
  const email = useSession().profile?.member.email;
  const form = useSchemaForm(changePasswordSchema, { currentPassword: '', password: '' });
  const { control } = form;
  const { isSubmitting } = useFormState({ control });
  const submit = submitWith(form, async (input) => {
    await api.call('changePassword', { input });
    showToast({ tone: 'success', message: t('passwordChanged') });
    goBack();
  });
  return (
    <FormPage
      title={t('change.title')}
      back
      footer={<Button label={t('change.submit')} busy={isSubmitting} onPress={submit} />}
    >
      <SubmitContext value={submit}>
        <Card>
          <AppText color="textMuted">{t('change.lead')}</AppText>
          <FormPassword
            control={control}
            name="currentPassword"
            label={t('change.current')}
            autoComplete="current-password"
          />
          <NewPasswordField control={control} name="password" label={t('newPassword')} />
          <FormError control={control} />
        </Card>
      </SubmitContext>
      <AuthLink href={{ pathname: '/forgot-password', params: { email } }}>{t('forgot')}</AuthLink>
      <UnsavedGuard control={control} />
    </FormPage>
  );
}
