import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import DeviceLine from 'react-native-remix-icon/src/icons/DeviceLine';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { MenuCard } from '@/components/ui/MenuCard';
import { useSession } from '@/features/session/useSession';
import { announceFailure } from '@/features/sync/announceFailure';
import { usePendingCount } from '@/features/sync/usePendingCount';
import { useServices } from '@/services/ServicesContext';

export function SignOutEverywhereCard(): ReactElement {
  const { t } = useTranslation('auth');
  const { api } = useServices();
  const { signOut } = useSession();
  const unsent = usePendingCount();
  const [asking, setAsking] = useState(false);
  const { mutate, isPending } = useMutation({
    networkMode: 'always',
    onMutate: () => setAsking(false),
    mutationFn: () => api.call('signOutEverywhere'),
    onSuccess: () => signOut({ revoked: true }),
    onError: announceFailure,
  });
  const warnings: string[] = [t('everywhere.message')];
  if (unsent > 0) warnings.push(t('signOut.unsent', { count: unsent }));
  return (
    <>
      <MenuCard
        icon={DeviceLine}
        label={t('everywhere.label')}
        detail={t('everywhere.detail')}
        trailingIcon={null}
        disabled={isPending}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        visible={asking}
        tone="danger"
        title={t('everywhere.title')}
        message={warnings.join('\n\n')}
        confirmLabel={t('everywhere.confirm')}
        cancelLabel={t('signOut.stay')}
        onConfirm={() => mutate()}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
