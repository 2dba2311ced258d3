import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Store2Line from 'react-native-remix-icon/src/icons/Store2Line';
import { Page } from '@/components/layout/Page';
import { ScrollColumn } from '@/components/layout/ScrollColumn';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SignOutButton } from '@/features/auth/SignOutButton';
import { useCan } from '@/features/auth/useCan';
import { useLocations } from '@/features/session/useLocations';
import { useSession } from '@/features/session/useSession';
import { NewLocationForm } from './NewLocationForm';

/** Where someone with no location lands: an owner makes one, anyone else must be given one. */
export function SetupScreen(): ReactElement {
  const { t } = useTranslation('locations');
  const { profile } = useSession();
  const { refetch, isFetching } = useLocations();
  const mayAdd = useCan('addLocations');
  const signOut = <SignOutButton round />;
  return mayAdd ? (
    <NewLocationForm
      subtitle={t('create.first')}
      actions={signOut}
      suggestedName={profile?.account.name}
    />
  ) : (
    <Page title={t('none.title')} actions={signOut}>
      <ScrollColumn>
        <EmptyState icon={Store2Line} message={t('none.message')}>
          <Button label={t('none.check')} busy={isFetching} onPress={() => void refetch()} />
        </EmptyState>
      </ScrollColumn>
    </Page>
  );
}
