import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import CloseLine from 'react-native-remix-icon/src/icons/CloseLine';
import QrCodeLine from 'react-native-remix-icon/src/icons/QrCodeLine';
import SearchLine from 'react-native-remix-icon/src/icons/SearchLine';
import { Page } from '@/components/layout/Page';
import { IconButton } from '@/components/ui/IconButton';
import { CheckInSheet } from '@/features/checkin/CheckInSheet';
import { wordQuote } from '@/features/guest/wordQuote';
import { LineToolsProvider } from '@/features/lineTools/LineToolsProvider';
import { SearchBox } from '@/features/lineTools/SearchBox';
import { useBackOut } from '@/features/lineTools/useBackOut';
import { useLineFilter } from '@/features/lineTools/useLineFilter';
import { useMultiSelect } from '@/features/lineTools/useMultiSelect';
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
  const { t } = useTranslation(['waitlist', 'lineTools']);
  const location = useCurrentLocation();
  const summary = useSummary();
  const [showsCode, setShowsCode] = useState(false);
  const { isSelecting, stop } = useMultiSelect();
  const { isOpen: isSearching, narrow, close } = useLineFilter();
  const closeSearch = isSearching ? close : undefined;
  useBackOut(isSelecting ? stop : closeSearch);

  return (
    <Page
      title={isSearching ? <SearchBox /> : <LocationSwitcher />}
      subtitle={isSearching ? undefined : summary}
      actions={
        <>
          <IconButton
            icon={isSearching ? CloseLine : SearchLine}
            label={t(isSearching ? 'lineTools:search.close' : 'lineTools:search.label')}
            onPress={closeSearch ?? (() => narrow({}))}
          />
          {!isSearching && (
            <IconButton
              icon={QrCodeLine}
              label={t('showCode')}
              onPress={() => setShowsCode(true)}
            />
          )}
        </>
      }
    >
      <LinePanes key={location.id} />
      <CheckInSheet visible={showsCode} onClose={() => setShowsCode(false)} />
    </Page>
  );
}

/** Whether guests can join, how many are waiting, and how long the next one would. */
function useSummary(): string | undefined {
  const { t } = useTranslation(['waitlist', 'lineTools']);
  const location = useCurrentLocation();
  const { ranked, pace } = useLine();
  const count = ranked.length;
  const state = t(`lineTools:checkIn.state.${location.checkInState}`);
  if (!pace) return state;
  const wait =
    count === 0
      ? [t('summary.empty')]
      : [t('summary.count', { count }), wordQuote(count + 1, pace, location)];
  return [state, ...wait].filter(Boolean).join(' · ');
}
