import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import QrCodeLine from 'react-native-remix-icon/src/icons/QrCodeLine';
import { Page } from '@/components/layout/Page';
import { IconButton } from '@/components/ui/IconButton';
import { CheckInSheet } from '@/features/checkin/CheckInSheet';
import { wordQuote } from '@/features/guest/wordQuote';
import { LineToolsProvider } from '@/features/lineTools/LineToolsProvider';
import { LocationSwitcher } from '@/features/locations/LocationSwitcher';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { useLine } from '@/features/sync/useLine';
import { LinePanes } from './LinePanes';

export function WaitlistScreen(): ReactElement {
  return (
    <LineToolsProvider>
      <WaitlistPage />
    </LineToolsProvider>
  );
}

function WaitlistPage(): ReactElement {
  const { t } = useTranslation('waitlist');
  const location = useCurrentLocation();
  const summary = useSummary();
  const [showsCode, setShowsCode] = useState(false);
  return (
    <Page
      title={<LocationSwitcher />}
      subtitle={summary}
      actions={
        <IconButton icon={QrCodeLine} label={t('showCode')} onPress={() => setShowsCode(true)} />
      }
    >
      <LinePanes key={location.id} />
      <CheckInSheet visible={showsCode} onClose={() => setShowsCode(false)} />
    </Page>
  );
}

/** How many are waiting, and how long the next guest to walk in would. */
function useSummary(): string | undefined {
  const { t } = useTranslation('waitlist', { keyPrefix: 'summary' });
  const location = useCurrentLocation();
  const { ranked, pace } = useLine();
  const count = ranked.length;
  if (!pace) return undefined;
  if (count === 0) return t('empty');
  return [t('count', { count }), wordQuote(count + 1, pace, location)].filter(Boolean).join(' · ');
}
