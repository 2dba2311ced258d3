import { resetPasswordSchema } from '@turnlark/rules/schemas/auth';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormError } from '@/components/form/FormError';
import { submitWith } from '@/components/form/submitWith';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { showToast } from '@/components/ui/showToast';
import { useServices } from '@/services/ServicesContext';
import { AuthPage } from './AuthPage';
import { MailedLink, type GoodLink } from './MailedLink';
import { NewPasswordField } from './NewPasswordField';
import { OpenInApp } from './OpenInApp';
import { SwitchNotice } from './SwitchNotice';
import { useEnterApp } from './useEnterApp';

function ResetForm({ token, email, path, catchDead }: GoodLink): ReactElement {
  const { t } = useTranslation('auth');
  const { api } = useServices();
  const enterApp = useEnterApp();
  const form = useSchemaForm(resetPasswordSchema, { token, password: '' });
  const { control } = form;
  const { isSubmitting } = useFormState({ control });
  const submit = submitWith(form, (input) =>
    api.call('resetPassword', { input }).then((answer) => {
      showToast({ tone: 'success', message: t('passwordChanged') });
      return enterApp(answer);
    }, catchDead),
  );
  return (
    <AuthPage
      purpose="reset"
      email={email}
      busy={isSubmitting}
      onSubmit={submit}
      alternative={<OpenInApp path={path} />}
    >
      <SwitchNotice email={email} />
      <NewPasswordField control={control} name="password" label={t('newPassword')} />
      <FormError control={control} />
    </AuthPage>
  );
}

export function ResetPasswordScreen(): ReactElement {
  return <MailedLink purpose="reset">{(link) => <ResetForm {...link} />}</MailedLink>;
}
