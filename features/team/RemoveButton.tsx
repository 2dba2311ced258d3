import { useMutation } from '@tanstack/react-query';
import type { TeamMember } from '@turnlark/rules/types/team';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CallError } from '@/components/form/CallError';
import { showToast } from '@/components/ui/showToast';
import { useSession } from '@/features/session/useSession';
import { DangerButton } from '@/features/settings/DangerButton';
import { useServices } from '@/services/ServicesContext';

interface Props {
  member: TeamMember;
  /** Not called for someone who removes themselves: they are signed out. */
  onRemoved: () => Promise<void>;
}

export function RemoveButton({ member, onRemoved }: Props): ReactElement {
  const { profile, signOut } = useSession();
  const isSelf = member.id === profile?.member.id;
  const removal = member.invite ? 'revoke' : 'remove';
  const { t } = useTranslation('team', { keyPrefix: isSelf ? 'leave' : removal });
  const { api } = useServices();
  const remove = useMutation({
    mutationFn: () => api.call('removeMember', { id: member.id }),
    onSuccess: () => {
      showToast({ tone: 'success', message: t('done') });
      return isSelf ? signOut({ revoked: true }) : onRemoved();
    },
  });

  return (
    <>
      <CallError error={remove.error} />
      <DangerButton
        label={t('open')}
        question={t('question')}
        warning={t('warning', { email: member.email })}
        confirmLabel={t('confirm')}
        busy={remove.isPending}
        onConfirm={remove.mutate}
      />
    </>
  );
}
