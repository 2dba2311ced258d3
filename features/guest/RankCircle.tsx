import type { Entry, EntryStatus } from '@turnlark/rules/types/entry';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import CalendarLine from 'react-native-remix-icon/src/icons/CalendarLine';
import CheckDoubleLine from 'react-native-remix-icon/src/icons/CheckDoubleLine';
import CloseLine from 'react-native-remix-icon/src/icons/CloseLine';
import ServiceBellLine from 'react-native-remix-icon/src/icons/ServiceBellLine';
import UserUnfollowLine from 'react-native-remix-icon/src/icons/UserUnfollowLine';
import { AppText } from '@/components/ui/AppText';
import { Icon, type Glyph } from '@/components/ui/Icon';
import { themedStyles } from '@/theme/themedStyles';

const UNRANKED: Partial<Record<EntryStatus, Glyph>> = {
  serving: ServiceBellLine,
  served: CheckDoubleLine,
  cancelled: CloseLine,
  no_show: UserUnfollowLine,
};

interface Props {
  entry: Entry;
  position: number | null;
  size: number;
}

/** A guest's place in line, or a sign of why they have none. */
export function RankCircle({ entry, position, size }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('guest');
  const circle = [styles.circle, { width: size, height: size }];
  if (position === null) {
    return (
      <View style={circle}>
        <Icon icon={UNRANKED[entry.status] ?? CalendarLine} size={size * 0.53} tone="neutral" />
      </View>
    );
  }
  const fontSize = size * Math.min(0.45, 1.4 / String(position).length);
  return (
    <View
      accessible
      role="img"
      aria-label={t('position', { position })}
      style={[circle, styles.ranked]}
    >
      <AppText variant="title" color="onBrand" allowFontScaling={false} style={{ fontSize }}>
        {position}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, tones }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: tones.neutral.tint,
    pointerEvents: 'none',
  },
  ranked: { backgroundColor: colors.brand },
}));
