import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { clamp, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { AppText } from '@/components/ui/AppText';
import { guestName } from '@/features/guest/guestName';
import { themedStyles } from '@/theme/themedStyles';
import { ACTION_WIDTH, type Swiped } from './useSwipe';

interface Props {
  swiped: Swiped;
  offset: SharedValue<number>;
}

/** Says whom the actions are for, once the row's own name has slid out of sight. */
export function SwipedName({ swiped: { entry, actions }, offset }: Props): ReactElement {
  const styles = useStyles();
  const fade = useAnimatedStyle(() => ({ opacity: clamp(-offset.get() / ACTION_WIDTH - 1, 0, 1) }));
  const paddingLeft = actions.length * ACTION_WIDTH;
  return (
    <Animated.View aria-hidden style={[styles.cover, { paddingLeft }, fade]}>
      <AppText variant="heading" numberOfLines={2}>
        {guestName(entry)}
      </AppText>
    </Animated.View>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  cover: {
    ...StyleSheet.absoluteFillObject,
    justifyContent: 'center',
    paddingRight: space.xs,
    borderRadius: radius.row,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
}));
