import { textsGuest } from '@turnlark/rules/line/moves';
import { isAwaitingTurn, isLive } from '@turnlark/rules/line/order';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Chat3Line from 'react-native-remix-icon/src/icons/Chat3Line';
import EraserLine from 'react-native-remix-icon/src/icons/EraserLine';
import ShuffleLine from 'react-native-remix-icon/src/icons/ShuffleLine';
import { useToastsAbove } from '@/components/ui/toastClearance';
import { useCan } from '@/features/auth/useCan';
import { HOST_ACTIONS } from '@/features/guest/hostActions';
import { AnonymizeDialog } from '@/features/privacy/AnonymizeDialog';
import { useIsOnline } from '@/features/sync/useIsOnline';
import { themedStyles } from '@/theme/themedStyles';
import { BarButton } from './BarButton';
import { MessageSheet } from './MessageSheet';
import { BULK_ACTIONS, type BulkAction, type BulkRunner } from './useBulkAction';
import { useSelectable, type ListName } from './useFilteredLists';
import { useMultiSelect } from './useMultiSelect';

export function SelectionBar({ list, bulk }: { list: ListName; bulk: BulkRunner }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['lineTools', 'guest', 'draws', 'privacy']);
  const { stop } = useMultiSelect();
  const { checked } = useSelectable(list);
  const isOnline = useIsOnline();
  const canAnonymize = useCan('anonymize');
  const onLayout = useToastsAbove();
  const [isAsking, setAsking] = useState(false);
  const [isWriting, setWriting] = useState(false);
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
    <View role="toolbar" aria-label={t('select.bar')} onLayout={onLayout} style={styles.bar}>
      {BULK_ACTIONS.map((action) => (
        <BarButton
          key={action}
          icon={HOST_ACTIONS[action].icon}
          tone={HOST_ACTIONS[action].tone}
          label={t(`guest:action.${action}`)}
          disabled={!isOffered(action)}
          busy={bulk.running === action}
          onPress={() => bulk.run(checked, action, stop)}
        />
      ))}
      <BarButton
        icon={Chat3Line}
        label={t('message.label')}
        disabled={!isOnline || checked.length === 0 || bulk.running !== undefined}
        onPress={() => setWriting(true)}
      />
      <BarButton icon={ShuffleLine} label={t('draws:title')} disabled={!isOnline} onPress={pick} />
      {canAnonymize && (
        <BarButton
          icon={EraserLine}
          label={t('privacy:anonymize.label')}
          disabled={!isOffered('anonymize')}
          busy={bulk.running === 'anonymize'}
          onPress={() => setAsking(true)}
        />
      )}
      <MessageSheet
        visible={isWriting}
        entries={checked}
        onSend={(draft) => bulk.message(checked, draft).then(stop)}
        onClose={() => setWriting(false)}
      />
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

const useStyles = themedStyles(({ colors, radius, shadow, space }) => ({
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
}));
