import type { Entry } from '@turnlark/rules/types/entry';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import GroupLine from 'react-native-remix-icon/src/icons/GroupLine';
import StickyNoteLine from 'react-native-remix-icon/src/icons/StickyNoteLine';
import TimeLine from 'react-native-remix-icon/src/icons/TimeLine';
import { AppText } from '@/components/ui/AppText';
import { EntryBadges } from '@/features/guest/EntryBadges';
import { guestName } from '@/features/guest/guestName';
import { PendingMark } from '@/features/guest/PendingMark';
import { useTimeWaited } from '@/features/guest/useTimeWaited';
import { themedStyles } from '@/theme/themedStyles';
import { LastMessage } from './LastMessage';
import { RowFigure } from './RowFigure';
import { useRowMetrics } from './useRowMetrics';

interface Props {
  entry: Entry;
  isPending: boolean;
  tabIndex: 0 | -1;
}

export function RowDetails({ entry, isPending, tabIndex }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['waitlist', 'guest']);
  const { badgeHeight } = useRowMetrics();
  const { partySize } = entry;
  return (
    <View style={styles.details}>
      <View style={styles.title}>
        <AppText variant="heading" numberOfLines={1} style={styles.name}>
          {guestName(entry)}
        </AppText>
        {entry.notes !== '' && <RowFigure icon={StickyNoteLine} label={t('row.hasNotes')} />}
        {isPending && <PendingMark />}
      </View>
      <View style={[styles.figures, { height: badgeHeight }]}>
        <RowFigure
          icon={GroupLine}
          label={t('guest:party', { size: partySize })}
          text={String(partySize)}
        />
        <TimeWaited entry={entry} />
        <LastMessage entry={entry} tabIndex={tabIndex} />
      </View>
      <View style={[styles.badges, { height: badgeHeight }]}>
        <EntryBadges entry={entry} />
      </View>
    </View>
  );
}

/** Apart from the row, so that the clock's tick redraws only this. */
function TimeWaited({ entry }: { entry: Entry }): ReactElement | null {
  const { t } = useTranslation('guest');
  const time = useTimeWaited(entry);
  if (time === null) return null;
  return <RowFigure icon={TimeLine} label={t('waited', { time })} text={time} />;
}

const useStyles = themedStyles(({ fonts, space }) => ({
  details: { flex: 1, gap: 2, pointerEvents: 'box-none' },
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingRight: space.xs,
    pointerEvents: 'none',
  },
  name: { flexShrink: 1, fontFamily: fonts.bold },
  figures: { flexDirection: 'row', alignItems: 'center', gap: space.sm, pointerEvents: 'box-none' },
  // A badge that does not fit wraps out of sight whole, and the guest's page shows it.
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.xs,
    marginTop: 2,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
}));
