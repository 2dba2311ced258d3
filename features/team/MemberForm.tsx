import { useQueryClient } from '@tanstack/react-query';
import { can } from '@turnlark/rules/permissions';
import { accessSchema } from '@turnlark/rules/schemas/team';
import type { TeamMember } from '@turnlark/rules/types/team';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormError } from '@/components/form/FormError';
import { submitWith } from '@/components/form/submitWith';
import { UnsavedGuard } from '@/components/form/UnsavedGuard';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { FormPage } from '@/components/layout/FormPage';
import { showToast } from '@/components/ui/showToast';
import { refreshAccount } from '@/features/session/accountQueries';
import { useSession } from '@/features/session/useSession';
import { useServices } from '@/services/ServicesContext';
import { AccessFields } from './AccessFields';
import { PendingInviteCard } from './PendingInviteCard';
import { RemoveButton } from './RemoveButton';
import { OnlineButton } from '@/features/settings/OnlineButton';
import { useRefreshTeam } from './useTeam';

export function MemberForm({ member }: { member: TeamMember }): ReactElement {
  const { t } = useTranslation(['team', 'common']);
  const { api } = useServices();
  const { profile } = useSession();
  const queryClient = useQueryClient();
  const refreshTeam = useRefreshTeam();
  const { id, email, role, locationIds } = member;
  const form = useSchemaForm(accessSchema, { role, locationIds });
  const { control } = form;
  const { isSubmitting } = useFormState({ control });

  async function backToTeam(): Promise<void> {
    await refreshTeam();
    router.dismissTo('/team');
  }

  function onRemoved(): Promise<void> {
    // There is nobody left to ask about unsaved changes for.
    form.reset();
    return backToTeam();
  }

  const submit = submitWith(form, async (input) => {
    await api.call('updateMember', { id, input });
    showToast({ tone: 'success', message: t('member.saved') });
    const hasSteppedDown = id === profile?.member.id && !can(input.role, 'manageTeam');
    if (!hasSteppedDown) return backToTeam();
    refreshAccount(queryClient);
    router.dismissTo('/');
  });

  const footer = (
    <>
      <FormError control={control} />
      <OnlineButton label={t('common:save')} busy={isSubmitting} onPress={submit} />
    </>
  );
  return (
    <FormPage back title={t('member.title')} subtitle={email} footer={footer}>
      <PendingInviteCard member={member} />
      <FormProvider {...form}>
        <AccessFields />
      </FormProvider>
      <RemoveButton member={member} onRemoved={onRemoved} />
      <UnsavedGuard control={control} />
    </FormPage>
  );
}
