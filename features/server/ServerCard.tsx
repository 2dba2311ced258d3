import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ServerLine from 'react-native-remix-icon/src/icons/ServerLine';
import { MenuCard } from '@/components/ui/MenuCard';
import { useServices } from '@/services/ServicesContext';

/** In an installed app, says where a password is about to go, and lets that be changed. */
export function ServerCard(): ReactElement | null {
  const { t } = useTranslation('auth');
  const url = useServices().serverChoice?.url;
  if (!url) return null;
  return (
    <MenuCard
      icon={ServerLine}
      label={t('server.label')}
      detail={url}
      onPress={() => router.push('/server')}
    />
  );
}
