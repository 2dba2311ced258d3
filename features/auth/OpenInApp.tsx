import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { AuthLink } from './AuthLink';

/** In a browser, offers the screen at `path` in the phone app. */
export function OpenInApp({ path }: { path: string }): ReactElement | null {
  const { t } = useTranslation('auth');
  if (Platform.OS !== 'web') return null;
  return <AuthLink href={`turnlark://${path.slice(1)}`}>{t('openInApp')}</AuthLink>;
}
