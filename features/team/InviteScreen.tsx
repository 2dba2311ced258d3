import { inviteSchema } from '@turnlark/rules/schemas/team';
import type { SentInvite } from '@turnlark/rules/types/team';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormText } from '@/components/form/fields';
import { FormError } from '@/components/form/FormError';
import { SubmitContext } from '@/components/form/SubmitContext';
import { submitWith } from '@/components/form/submitWith';
import { UnsavedGuard } from '@/components/form/UnsavedGuard';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { FormPage } from '@/components/layout/FormPage';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EMAIL_INPUT } from '@/features/auth/emailInput';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { RequirePermission } from '@/features/shell/RequirePermission';
import { useServices } from '@/services/ServicesContext';
import { AccessFields } from './AccessFields';
import { InviteOutcome } from './InviteOutcome';
import { OnlineButton } from '@/features/settings/OnlineButton';
import { useRefreshTeam } from './useTeam';

interface Invited {
  email: string;
  link: SentInvite;
}

export function InviteScreen(): ReactElement {
  const { t } = useTranslation('team', { keyPrefix: 'invite' });
  const [invited, setInvited] = useState<Invited>();
  const done = <Button label={t('done')} onPress={() => router.dismissTo('/team')} />;
  return (
    <RequirePermission to="manageTeam">
      {invited ? (
        <FormPage back title={t('title')} footer={done}>
          <Card title={invited.email}>
            <InviteOutcome {...invited} />
          </Card>
        </FormPage>
      ) : (
        <InviteForm onInvited={setInvited} />
      )}
    </RequirePermission>
  );
}

function InviteForm({ onInvited }: { onInvited: (invited: Invited) => void }): ReactElement {
  const { t } = useTranslation('team', { keyPrefix: 'invite' });
  const { api } = useServices();
  const refreshTeam = useRefreshTeam();
  const location = useCurrentLocation();
  const form = useSchemaForm(inviteSchema, { email: '', role: 'host', locationIds: [location.id] });
  const { control } = form;
  const { isSubmitting } = useFormState({ control });

  const submit = submitWith(form, async (input) => {
    onInvited({ email: input.email, link: await api.call('inviteMember', { input }) });
    void refreshTeam();
  });

  const footer = (
    <>
      <FormError control={control} />
      <OnlineButton label={t('submit')} busy={isSubmitting} onPress={submit} />
    </>
  );
  return (
    <FormPage back title={t('title')} footer={footer}>
      <SubmitContext value={submit}>
        {/* Autofill would offer the owner's own address. */}
        <FormText
          control={control}
          name="email"
          label={t('email')}
          {...EMAIL_INPUT}
          autoComplete="off"
          textContentType="none"
        />
      </SubmitContext>
      <FormProvider {...form}>
        <AccessFields />
      </FormProvider>
      <UnsavedGuard control={control} />
    </FormPage>
  );
}
