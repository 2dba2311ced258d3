import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import LogoutBoxRLine from 'react-native-remix-icon/src/icons/LogoutBoxRLine';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { useSession } from '@/features/session/useSession';
import { usePendingCount } from '@/features/sync/usePendingCount';

/** Signing out clears this device, so it asks first while edits are still unsent. */
export function SignOutButton({ round }: { round?: boolean }): ReactElement {
  const { t } = useTranslation('auth', { keyPrefix: 'signOut' });
  const { signOut } = useSession();
  const unsent = usePendingCount();
  const [asking, setAsking] = useState(false);
  const button = {
    icon: LogoutBoxRLine,
    label: t('label'),
    onPress: (): void => (unsent > 0 ? setAsking(true) : void signOut()),
  };
  if (asking && unsent === 0) setAsking(false);
  return (
    <>
      {round ? <IconButton {...button} /> : <Button variant="tinted" tone="danger" {...button} />}
      <ConfirmDialog
        visible={asking}
        tone="danger"
        title={t('unsentTitle')}
        message={t('unsent', { count: unsent })}
        confirmLabel={t('confirm')}
        cancelLabel={t('stay')}
        onConfirm={() => void signOut()}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
