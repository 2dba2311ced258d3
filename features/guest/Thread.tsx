import type { Entry } from '@turnlark/rules/types/entry';
import type { Message } from '@turnlark/rules/types/message';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Chat3Line from 'react-native-remix-icon/src/icons/Chat3Line';
import EraserLine from 'react-native-remix-icon/src/icons/EraserLine';
import { EmptyState } from '@/components/ui/EmptyState';
import { themedStyles } from '@/theme/themedStyles';
import { MessageBubble } from './MessageBubble';
import { useMarkRead } from './useMarkRead';

export function Thread({ entry, messages }: { entry: Entry; messages: Message[] }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('guest');
  useMarkRead(entry, messages);
  if (entry.anonymized)
    return <EmptyState icon={EraserLine} tone="neutral" message={t('detailsRemoved')} />;
  if (messages.length === 0) {
    return (
      <EmptyState
        icon={Chat3Line}
        message={t(entry.phone ? 'messages.none' : 'messages.noPhone')}
      />
    );
  }
  return (
    <View role="list" aria-label={t('record.messages')} style={styles.thread}>
      {messages.map((message) => (
        <MessageBubble key={message.id} entry={entry} message={message} />
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({ thread: { gap: space.sm } }));
