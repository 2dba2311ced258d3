import type { Entry, Instant } from '@turnlark/rules/types/entry';
import type { Message } from '@turnlark/rules/types/message';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Chat3Line from 'react-native-remix-icon/src/icons/Chat3Line';
import EraserLine from 'react-native-remix-icon/src/icons/EraserLine';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { themedStyles } from '@/theme/themedStyles';
import { MessageBubble } from './MessageBubble';
import { useLocalTime } from './useLocalTime';
import { useMarkRead } from './useMarkRead';

interface Props {
  entry: Entry;
  messages: Message[];
  consentAt: Instant | null;
}

export function Thread({ entry, messages, consentAt }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('guest');
  const localTime = useLocalTime();
  useMarkRead(entry, messages);
  if (entry.anonymized)
    return <EmptyState icon={EraserLine} tone="neutral" message={t('detailsRemoved')} />;
  return (
    <View style={styles.thread}>
      {consentAt && (
        <AppText variant="meta" color="textMuted" centered>
          {t('messages.consent', { time: localTime(consentAt) })}
        </AppText>
      )}
      {messages.length === 0 ? (
        <EmptyState icon={Chat3Line} message={t('messages.none')} />
      ) : (
        <View role="list" aria-label={t('record.messages')} style={styles.thread}>
          {messages.map((message) => (
            <MessageBubble key={message.id} entry={entry} message={message} />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({ thread: { flexGrow: 1, gap: space.sm } }));
