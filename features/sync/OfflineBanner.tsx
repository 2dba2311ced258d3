import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import WifiOffLine from 'react-native-remix-icon/src/icons/WifiOffLine';
import { useAppSelector } from '@/store/hooks';
import { selectOwnRefusals } from '@/store/selectors';
import { Banner } from './Banner';
import { RefusedEdits } from './RefusedEdits';
import { useIsOnline } from './useIsOnline';
import { usePendingCount } from './usePendingCount';

/** Tells of an outage while it lasts, and afterwards of the edits that could not be saved. */
export function OfflineBanner(): ReactElement {
  const { t } = useTranslation('sync');
  const isOnline = useIsOnline();
  const count = usePendingCount();
  const refused = useAppSelector(selectOwnRefusals);
  const caption = count > 0 ? t('waiting', { count }) : t('offlineHelp');
  return (
    <>
      {!isOnline && (
        <Banner tone="warning" icon={WifiOffLine} title={t('offline')} caption={caption} />
      )}
      {refused.length > 0 && <RefusedEdits edits={refused} />}
    </>
  );
}
