import type { Entry } from '@turnlark/rules/types/entry';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { HOST_ACTIONS } from '@/features/guest/hostActions';
import { useLocalTime } from '@/features/guest/useLocalTime';
import { useIsOnline } from '@/features/sync/useIsOnline';
import { useShownLine } from '@/features/sync/useShownLine';
import { usePastDraws, type ShownDraw } from './useDraws';
import { WinnerRow } from './WinnerRow';

const PAGE = 50;

interface Props {
  draw: ShownDraw;
  onNotify: (entries: Entry[]) => void;
  onClose: () => void;
}

/** A draw's winners as they stand now, with an offer to notify those still waiting. */
export function WinnersSheet({ draw, onNotify, onClose }: Props): ReactElement {
  const { t } = useTranslation('draws', { keyPrefix: 'result' });
  const localTime = useLocalTime();
  const isOnline = useIsOnline();
  const { byId } = useShownLine().line;
  const [listed, setListed] = useState(PAGE);
  const { winners, poolSize, count, at, actor } = draw;
  const pastWinners = usePastDraws().data?.flatMap((past) => past.winners);
  const lastRead = new Map(pastWinners?.map((winner) => [winner.id, winner]));
  const waiting = winners
    .flatMap(({ id }) => byId.get(id) ?? [])
    .filter(({ status }) => status === 'waiting');

  function notify(): void {
    onClose();
    onNotify(waiting);
  }

  const offer = waiting.length > 0 && (
    <Button
      icon={HOST_ACTIONS.notify.icon}
      label={t('notify', { count: waiting.length })}
      disabled={!isOnline}
      onPress={notify}
    />
  );
  return (
    <Sheet
      visible
      title={t('title', { count: winners.length })}
      onClose={onClose}
      footer={
        <>
          {offer}
          {/* Last, where a double tap on Pick lands. */}
          <Button
            label={t(offer ? 'later' : 'done')}
            variant="tinted"
            tone="neutral"
            onPress={onClose}
          />
        </>
      }
    >
      {poolSize < count ? (
        <Notice tone="warning" message={t('short', { count: poolSize, asked: count })} />
      ) : (
        <AppText variant="small" color="textMuted">
          {t('pool', { count: poolSize })}
        </AppText>
      )}
      {winners.length > 0 && (
        <View role="list">
          {winners.slice(0, listed).map((winner) => (
            <WinnerRow
              key={winner.id}
              winner={byId.get(winner.id) ?? lastRead.get(winner.id) ?? winner}
            />
          ))}
        </View>
      )}
      {winners.length > listed && (
        <Button label={t('more')} variant="plain" onPress={() => setListed(listed + PAGE)} />
      )}
      {at !== undefined && (
        <AppText variant="caption" color="textMuted">
          {t('by', { time: localTime(at), actor })}
        </AppText>
      )}
    </Sheet>
  );
}
