import type { ReactElement } from 'react';
import { View } from 'react-native';
import CheckLine from 'react-native-remix-icon/src/icons/CheckLine';
import SubtractLine from 'react-native-remix-icon/src/icons/SubtractLine';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { themedStyles } from '@/theme/themedStyles';
import { useWeek } from './useWeek';

interface Props {
  days: number[];
  onChange: (days: number[]) => void;
}

export function DayToggles({ days, onChange }: Props): ReactElement {
  const styles = useStyles();
  const week = useWeek();
  return (
    <View style={styles.week}>
      {week.map(({ day, short, long }) => {
        const isOn = days.includes(day);
        const ink = isOn ? 'onBrand' : 'textSecondary';
        return (
          <Touchable
            key={day}
            role="checkbox"
            aria-label={long}
            aria-checked={isOn}
            onPress={() =>
              onChange(isOn ? days.filter((other) => other !== day) : [...days, day].sort())
            }
            style={[styles.day, isOn && styles.on]}
          >
            <AppText variant="badge" color={ink}>
              {short}
            </AppText>
            <Icon icon={isOn ? CheckLine : SubtractLine} size={14} color={ink} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, size, space, tones }) => ({
  week: { flexDirection: 'row', flexWrap: 'wrap', gap: 3 },
  day: {
    minWidth: size.target,
    minHeight: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.chip,
    backgroundColor: tones.neutral.tint,
  },
  on: { backgroundColor: colors.brand },
}));
