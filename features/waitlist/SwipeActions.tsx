import { textsGuest } from '@turnlark/rules/line/moves';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { HOST_ACTIONS, type HostAction } from '@/features/guest/hostActions';
import { useIsOnline } from '@/features/sync/useIsOnline';
import { themedStyles } from '@/theme/themedStyles';
import { useTheme } from '@/theme/useTheme';
import { ACTION_WIDTH, STEP_DISTANCE, type Swiped } from './useSwipe';

const FAINT = 0.45;

interface Props {
  swiped: Swiped;
  offset: SharedValue<number>;
  onAction: (action: HostAction) => void;
}

/** What lies under a row. Only the row being swiped mounts it. */
export function SwipeActions({ swiped: { actions, step }, offset, onAction }: Props): ReactElement {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const canTake = (action: HostAction): boolean => isOnline || !textsGuest(action);
  const canStep = step !== undefined && canTake(step);
  // The step lights up once letting go would take it.
  const stepLook = useAnimatedStyle(() => ({
    width: Math.max(0, offset.get()),
    opacity: canStep && offset.get() >= STEP_DISTANCE ? 1 : FAINT,
  }));
  const actionsLook = useAnimatedStyle(() => ({ opacity: offset.get() < 0 ? 1 : 0 }));
  return (
    <View style={styles.under}>
      <Animated.View aria-hidden style={[styles.step, stepLook]}>
        {step && <Tile action={step} />}
      </Animated.View>
      <Animated.View style={[styles.actions, actionsLook]}>
        {actions.map((action) => (
          <Touchable
            key={action}
            disabled={!canTake(action)}
            onPress={() => onAction(action)}
            style={styles.action}
          >
            <Tile action={action} />
          </Touchable>
        ))}
      </Animated.View>
    </View>
  );
}

function Tile({ action }: { action: HostAction }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('guest');
  const { tones } = useTheme();
  const { icon, tone } = HOST_ACTIONS[action];
  return (
    <View style={[styles.tile, { backgroundColor: tones[tone].ink }]}>
      <Icon icon={icon} size={22} color="onButton" />
      <AppText variant="badge" color="onButton" maxFontSizeMultiplier={1.3} style={styles.label}>
        {t(`action.${action}`)}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(({ radius, space }) => ({
  under: StyleSheet.absoluteFillObject,
  step: { flex: 1, overflow: 'hidden' },
  actions: { position: 'absolute', top: 0, right: -space.xs, bottom: 0, flexDirection: 'row' },
  action: { width: ACTION_WIDTH, borderRadius: radius.row, touchAction: 'pan-y' },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    marginRight: space.xs,
    borderRadius: radius.row,
  },
  label: { width: ACTION_WIDTH - space.sm, textAlign: 'center' },
}));
