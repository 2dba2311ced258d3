import { isEligible } from '@turnlark/rules/line/draw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Chat3Line from 'react-native-remix-icon/src/icons/Chat3Line';
import { Button } from '@/components/ui/Button';
import { MessageSheet } from '@/features/lineTools/MessageSheet';
import type { BulkRunner } from '@/features/lineTools/useBulkAction';
import { useLine } from '@/features/sync/useLine';
import { usePastDraws } from './useDraws';

/** Reaches those whom no draw picked. On the waitlist, "Select all" would take in the winners. */
export function MessageTheRest({ bulk }: { bulk: BulkRunner }): ReactElement | null {
  const { t } = useTranslation('draws');
  const { data: draws } = usePastDraws();
  const rest = useLine().ranked.filter((entry) => isEligible(entry, { excludeWinners: true }));
  const [isWriting, setWriting] = useState(false);
  const [sentCount, setSentCount] = useState(0);
  if (!draws?.length || rest.length === 0) return null;

  function finish(): void {
    setWriting(false);
    setSentCount(sentCount + 1);
  }

  return (
    <>
      <Button
        variant="tinted"
        icon={Chat3Line}
        label={t('messageRest', { count: rest.length })}
        onPress={() => setWriting(true)}
      />
      <MessageSheet
        // The key clears the words once they are sent.
        key={sentCount}
        visible={isWriting}
        entries={rest}
        onSend={(draft) => bulk.message(rest, draft).then(finish)}
        onClose={() => setWriting(false)}
      />
    </>
  );
}
