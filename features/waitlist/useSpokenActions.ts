import { textsGuest } from '@turnlark/rules/line/moves';
import type { Entry } from '@turnlark/rules/types/entry';
import { useTranslation } from 'react-i18next';
import type { AccessibilityProps } from 'react-native';
import { useIsOnline } from '@/features/sync/useIsOnline';
import { useServerNow } from '@/features/sync/useServerNow';
import type { Move } from './movesFrom';
import { quickActions } from './quickActions';
import type { RowCommands } from './rowCommands';

/** What a swipe, a long-press and a drag do, as actions for VoiceOver and TalkBack. */
export function useSpokenActions(
  entry: Entry,
  moves: Move[],
  commands: RowCommands,
): AccessibilityProps {
  const { t } = useTranslation(['waitlist', 'guest']);
  const isOnline = useIsOnline();
  const actions = [
    ...quickActions(entry, useServerNow())
      .filter((name) => isOnline || !textsGuest(name))
      .map((name) => ({
        name,
        label: t(`guest:action.${name}`),
        run: () => commands.takeQuickAction(entry, name),
      })),
    { name: 'select', label: t('row.selectAction'), run: () => commands.longPress(entry) },
    ...moves.map(({ name, to }) => ({
      name,
      label: t(`move.${name}`),
      run: () => commands.moveTo(entry, to),
    })),
  ];
  return {
    accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ name }) => name === nativeEvent.actionName)?.run(),
  };
}
