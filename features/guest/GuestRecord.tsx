import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { ChipRow } from '@/components/ui/ChipRow';
import type { ShownEntry } from '@/features/sync/useEntry';
import { WaiverRecord } from '@/features/waiver/WaiverRecord';
import { themedStyles } from '@/theme/themedStyles';
import { NotLoaded } from './NotLoaded';
import { Thread } from './Thread';
import { Timeline } from './Timeline';

const TABS = ['messages', 'history', 'waiver'] as const;
type Tab = (typeof TABS)[number];

export function GuestRecord({ guest }: { guest: ShownEntry }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('guest', { keyPrefix: 'record' });
  const [chosen, setChosen] = useState<Tab>('messages');
  const { entry, isPending, messages, history } = guest;
  const tabs = TABS.filter(
    (name) => name !== 'waiver' || entry?.waiverPending || entry?.waiverSignedAt,
  );
  const tab = tabs.includes(chosen) ? chosen : 'messages';
  const options = tabs.map((value) => ({ value, label: t(value) }));
  return (
    <Card style={styles.card}>
      <ChipRow label={t('label')} options={options} value={tab} onChange={setChosen} />
      {entry && tab === 'waiver' ? (
        <WaiverRecord entry={entry} isPending={isPending} />
      ) : !entry || !messages || !history ? (
        <NotLoaded state={guest} />
      ) : tab === 'messages' ? (
        <Thread entry={entry} messages={messages} />
      ) : (
        <Timeline history={history} />
      )}
    </Card>
  );
}

const useStyles = themedStyles(() => ({ card: { flexGrow: 1 } }));
