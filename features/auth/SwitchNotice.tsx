import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useSession } from '@/features/session/useSession';
import { usePendingCount } from '@/features/sync/usePendingCount';

/** Warns that going on signs out whoever is on this device, unless that is `email`. */
export function SwitchNotice({ email }: { email?: string }): ReactElement | null {
  const { t } = useTranslation('auth');
  const current = useSession().profile?.member.email;
  const unsent = usePendingCount();
  if (!current || current === email) return null;
  return (
    <>
      <Notice tone="warning" message={t('switching', { email: current })} />
      {unsent > 0 && <Notice tone="warning" message={t('signOut.unsent', { count: unsent })} />}
    </>
  );
}
