import { useMutation } from '@tanstack/react-query';
import type { TeamMember } from '@turnlark/rules/types/team';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Notice } from '@/components/ui/Notice';
import { showToast } from '@/components/ui/showToast';
import { useSession } from '@/features/session/useSession';
import { useIsOnline } from '@/features/sync/useIsOnline';
import { wordProblem } from '@/i18n/wordProblem';
import { problemOf } from '@/services/api/ApiError';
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
  const isOnline = useIsOnline();
  const [isAsking, setAsking] = useState(false);
  const remove = useMutation({
    mutationFn: () => api.call('removeMember', { id: member.id }),
    onSuccess: () => {
      showToast({ tone: 'success', message: t('done') });
      return isSelf ? signOut({ revoked: true }) : onRemoved();
    },
  });

  function confirm(): void {
    setAsking(false);
    remove.mutate();
  }

  return (
    <>
      {remove.error && <Notice message={wordProblem(problemOf(remove.error))} />}
      <Button
        label={t('open')}
        variant="outline"
        tone="danger"
        busy={remove.isPending}
        disabled={!isOnline}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        visible={isAsking}
        tone="danger"
        title={t('question')}
        message={t('warning', { email: member.email })}
        confirmLabel={t('confirm')}
        onConfirm={confirm}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
