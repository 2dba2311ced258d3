import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import LockPasswordLine from 'react-native-remix-icon/src/icons/LockPasswordLine';
import { Page } from '@/components/layout/Page';
import { ScrollColumn } from '@/components/layout/ScrollColumn';
import { MenuCard } from '@/components/ui/MenuCard';
import { useSession } from '@/features/session/useSession';
import { ProfileMenu } from './ProfileMenu';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const { profile } = useSession();
  return (
    <Page back title={t('title')} subtitle={profile?.account.name}>
      <ScrollColumn>
        <ProfileMenu>
          <MenuCard
            icon={LockPasswordLine}
            label={t('changePassword')}
            onPress={() => router.push('/profile/password')}
          />
        </ProfileMenu>
      </ScrollColumn>
    </Page>
  );
}
