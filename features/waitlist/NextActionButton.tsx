import { textsGuest } from '@turnlark/rules/line/moves';
import type { Entry } from '@turnlark/rules/types/entry';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { guestName } from '@/features/guest/guestName';
import { HOST_ACTIONS, nextAction } from '@/features/guest/hostActions';
import type { TakeAction } from '@/features/guest/useTakeAction';
import { useIsOnline } from '@/features/sync/useIsOnline';
import { useServerNow } from '@/features/sync/useServerNow';

interface Props {
  entry: Entry;
  tabIndex: 0 | -1;
  onAction: TakeAction;
}

export function NextActionButton({ entry, tabIndex, onAction }: Props): ReactElement | null {
  const { t } = useTranslation('guest');
  const isOnline = useIsOnline();
  const action = nextAction(entry, useServerNow());
  if (!action) return null;
  const { icon, tone } = HOST_ACTIONS[action];
  return (
    <IconButton
      variant="tinted"
      icon={icon}
      tone={tone}
      label={t(`actionOn.${action}`, { name: guestName(entry) })}
      tabIndex={tabIndex}
      disabled={textsGuest(action) && !isOnline}
      onPress={() => onAction(entry, action)}
    />
  );
}
