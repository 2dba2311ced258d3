import { useQueryClient } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Store2Line from 'react-native-remix-icon/src/icons/Store2Line';
import type { BandProps } from '@/components/layout/Band';
import { Page } from '@/components/layout/Page';
import { ScrollColumn } from '@/components/layout/ScrollColumn';
import { EmptyState } from '@/components/ui/EmptyState';
import { SignOutButton } from '@/features/auth/SignOutButton';
import { refreshAccount } from '@/features/session/accountQueries';

/** With no location there is no socket to say when one is given. */
const CHECK_EVERY_MS = 3_000;

export function NoLocationPage(band: Omit<BandProps, 'title'>): ReactElement {
  const { t } = useTranslation('locations', { keyPrefix: 'none' });
  const queryClient = useQueryClient();

  useEffect(() => {
    const timer = setInterval(() => {
      if (!queryClient.isFetching()) refreshAccount(queryClient);
    }, CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, [queryClient]);

  return (
    <Page title={t('title')} {...band}>
      <ScrollColumn>
        <EmptyState icon={Store2Line} message={t('message')}>
          <SignOutButton />
        </EmptyState>
      </ScrollColumn>
    </Page>
  );
}
