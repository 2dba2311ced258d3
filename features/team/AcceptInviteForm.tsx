import { invitePasswordSchema } from '@turnlark/rules/schemas/team';
import type { InviteView } from '@turnlark/rules/types/team';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormPassword } from '@/components/form/fields';
import { FormError } from '@/components/form/FormError';
import { SubmitContext } from '@/components/form/SubmitContext';
import { submitWith } from '@/components/form/submitWith';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { FormPage } from '@/components/layout/FormPage';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { AuthLink } from '@/features/auth/AuthLink';
import { OpenInApp } from '@/features/auth/OpenInApp';
import { SwitchNotice } from '@/features/auth/SwitchNotice';
import { useSession } from '@/features/session/useSession';
import { useServices } from '@/services/ServicesContext';
import { InviteSummary } from './InviteSummary';
import { useEnterBusiness } from './useEnterBusiness';

interface Props {
  token: string;
  invite: InviteView;
}

export function AcceptInviteForm({ token, invite }: Props): ReactElement {
  const { t } = useTranslation('team');
  const { api } = useServices();
  const { profile } = useSession();
  const enterBusiness = useEnterBusiness();
  const { businessName, email } = invite;
  const form = useSchemaForm(invitePasswordSchema, { password: '' });
  const { control } = form;
  const { isSubmitting } = useFormState({ control });
  const submit = submitWith(form, ({ password }) =>
    enterBusiness(() => api.call('acceptInvite', { input: { token, password } })),
  );

  const footer = (
    <>
      <FormError control={control} />
      <Button label={t('accept.submit')} busy={isSubmitting} onPress={submit} />
    </>
  );
  return (
    <FormPage title={t('accept.title', { business: businessName })} footer={footer}>
      <InviteSummary invite={invite} />
      <SwitchNotice email={email} />
      {profile?.member.email === email && (
        <Notice
          tone="info"
          message={t('accept.otherBusiness', { business: profile.account.name })}
        />
      )}
      <SubmitContext value={submit}>
        <FormPassword
          control={control}
          name="password"
          label={t('accept.password')}
          help={t('accept.passwordHelp')}
          autoComplete="current-password"
          enterKeyHint="go"
        />
      </SubmitContext>
      <AuthLink href="/forgot-password">{t('accept.forgot')}</AuthLink>
      <OpenInApp path={`/invite/${token}`} />
    </FormPage>
  );
}
