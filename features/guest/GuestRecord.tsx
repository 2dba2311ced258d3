import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { ChipRow } from '@/components/ui/ChipRow';
import type { ShownEntry } from '@/features/sync/useEntry';
import { themedStyles } from '@/theme/themedStyles';
import { NotLoaded } from './NotLoaded';
import { Thread } from './Thread';
import { Timeline } from './Timeline';

const TABS = ['messages', 'history'] as const;
type Tab = (typeof TABS)[number];

export function GuestRecord({ guest }: { guest: ShownEntry }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('guest', { keyPrefix: 'record' });
  const [tab, setTab] = useState<Tab>('messages');
  const options = TABS.map((value) => ({ value, label: t(value) }));
  const { entry, messages, history } = guest;
  return (
    <Card style={styles.card}>
      <ChipRow label={t('label')} options={options} value={tab} onChange={setTab} />
      {!entry || !messages || !history ? (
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
