import { textsGuest } from '@turnlark/rules/line/moves';
import { isAwaitingTurn, isLive } from '@turnlark/rules/line/order';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import EraserLine from 'react-native-remix-icon/src/icons/EraserLine';
import ShuffleLine from 'react-native-remix-icon/src/icons/ShuffleLine';
import { AppText } from '@/components/ui/AppText';
import { Icon, type Glyph } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useCan } from '@/features/auth/useCan';
import { HOST_ACTIONS } from '@/features/guest/hostActions';
import { AnonymizeDialog } from '@/features/privacy/AnonymizeDialog';
import { useIsOnline } from '@/features/sync/useIsOnline';
import type { Tone } from '@/theme/colors';
import { themedStyles } from '@/theme/themedStyles';
import { useTheme } from '@/theme/useTheme';
import { BULK_ACTIONS, type BulkAction, type BulkRunner } from './useBulkAction';
import { useSelectable, type ListName } from './useFilteredLists';
import { useMultiSelect } from './useMultiSelect';

/** Six buttons need a window this wide. In less, they go in two even rows. */
const ONE_ROW_WIDTH = 375;

export function SelectionBar({ list, bulk }: { list: ListName; bulk: BulkRunner }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['lineTools', 'guest', 'draws', 'privacy']);
  const { stop } = useMultiSelect();
  const { checked } = useSelectable(list);
  const isOnline = useIsOnline();
  const canAnonymize = useCan('anonymize');
  const { width, fontScale } = useWindowDimensions();
  const [isAsking, setAsking] = useState(false);
  const inThirds = canAnonymize && width < ONE_ROW_WIDTH * fontScale;
  const named = checked.filter((entry) => !entry.anonymized);

  /** Generous on purpose: a skip says why, and a disabled button cannot. */
  function isOffered(action: BulkAction): boolean {
    if (bulk.running) return bulk.running === action;
    if (action === 'anonymize') return isOnline && named.length > 0;
    if (textsGuest(action) && !isOnline) return false;
    return action === 'restore' ? !checked.every(isAwaitingTurn) : checked.some(isLive);
  }

  function pick(): void {
    stop();
    router.navigate('/draws');
  }

  return (
    <View role="toolbar" aria-label={t('select.bar')} style={styles.bar}>
      {BULK_ACTIONS.map((action) => (
        <BarButton
          key={action}
          inThirds={inThirds}
          icon={HOST_ACTIONS[action].icon}
          tone={HOST_ACTIONS[action].tone}
          label={t(`guest:action.${action}`)}
          disabled={!isOffered(action)}
          busy={bulk.running === action}
          onPress={() => bulk.run(checked, action, stop)}
        />
      ))}
      <BarButton
        inThirds={inThirds}
        icon={ShuffleLine}
        tone="neutral"
        label={t('draws:title')}
        disabled={!isOnline}
        onPress={pick}
      />
      {canAnonymize && (
        <BarButton
          inThirds={inThirds}
          icon={EraserLine}
          tone="neutral"
          label={t('privacy:anonymize.label')}
          disabled={!isOffered('anonymize')}
          busy={bulk.running === 'anonymize'}
          onPress={() => setAsking(true)}
        />
      )}
      {isAsking && (
        <AnonymizeDialog
          entries={named}
          onConfirm={() => bulk.run(named, 'anonymize', stop)}
          onClose={() => setAsking(false)}
        />
      )}
    </View>
  );
}

interface ButtonProps {
  icon: Glyph;
  tone: Tone;
  label: string;
  disabled: boolean;
  busy?: boolean;
  inThirds: boolean;
  onPress: () => void;
}

function BarButton({
  icon,
  tone,
  label,
  disabled,
  busy,
  inThirds,
  onPress,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { ink, tint } = useTheme().tones[tone];
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled}
      onPress={busy ? undefined : onPress}
      style={[styles.button, inThirds && styles.third, { backgroundColor: tint }]}
    >
      {busy ? <ActivityIndicator aria-hidden color={ink} /> : <Icon icon={icon} tone={tone} />}
      <AppText variant="badge" tone={tone} centered>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, radius, shadow, size, space }) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.xs,
    margin: space.sm,
    marginTop: space.xs,
    padding: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadow.floating,
  },
  button: {
    flexGrow: 1,
    minWidth: size.target,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: space.sm,
    borderRadius: radius.row,
  },
  third: { minWidth: '30%' },
}));
