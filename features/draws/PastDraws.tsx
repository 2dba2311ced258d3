import type { PastDraw } from '@turnlark/rules/types/shift';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import HistoryLine from 'react-native-remix-icon/src/icons/HistoryLine';
import { AppText } from '@/components/ui/AppText';
import { MenuCard } from '@/components/ui/MenuCard';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { NotLoaded } from '@/features/guest/NotLoaded';
import { useLocalTime } from '@/features/guest/useLocalTime';
import { listGuests } from '@/features/sync/listGuests';
import { loadStateOf } from '@/features/sync/loadState';
import { themedStyles } from '@/theme/themedStyles';
import { usePastDraws } from './useDraws';

export function PastDraws({ onOpen }: { onOpen: (draw: PastDraw) => void }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('draws', { keyPrefix: 'past' });
  const localTime = useLocalTime();
  const query = usePastDraws();
  const draws = query.data;

  function describe({ at, winners, poolSize, maxPartySize }: PastDraw): string {
    const values = { time: localTime(at), picked: winners.length, poolSize, maxPartySize };
    return t(maxPartySize === null ? 'detail' : 'detailWithSize', values);
  }

  return (
    <View style={styles.section}>
      <SectionHeading>{t('title')}</SectionHeading>
      {!draws && <NotLoaded state={loadStateOf(query)} />}
      {draws?.length === 0 && (
        <AppText variant="small" color="textMuted">
          {t('none')}
        </AppText>
      )}
      {draws?.map((draw) => (
        <MenuCard
          key={draw.id}
          icon={HistoryLine}
          label={listGuests(draw.winners)}
          detail={describe(draw)}
          onPress={() => onOpen(draw)}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({ section: { gap: space.sm } }));
