import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { pageServerUrl } from '@/services/server/findServer.web';
import { AuthLink } from './AuthLink';

/** Offers the screen at `path` in the phone app, which may be on another server or on none yet. */
export function OpenInApp({ path }: { path: string }): ReactElement {
  const { t } = useTranslation('auth');
  const server = encodeURIComponent(pageServerUrl());
  return (
    <AuthLink href={`turnlark://${path.slice(1)}?server=${server}`}>{t('openInApp')}</AuthLink>
  );
}
