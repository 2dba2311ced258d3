import { useMutation } from '@tanstack/react-query';
import { whyNotText } from '@turnlark/rules/line/moves';
import type { Entry } from '@turnlark/rules/types/entry';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ChatOffLine from 'react-native-remix-icon/src/icons/ChatOffLine';
import SendPlane2Line from 'react-native-remix-icon/src/icons/SendPlane2Line';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { wordUnsent } from '@/features/guest/wordUnsent';
import { listGuests } from '@/features/sync/listGuests';
import { useIsOnline } from '@/features/sync/useIsOnline';
import { useServices } from '@/services/ServicesContext';
import type { MessageDraft } from '@/store/draftsSlice';

interface Props {
  /** It stays mounted while closed, so that the words outlast a change of mind about who gets them. */
  visible: boolean;
  entries: Entry[];
  onSend: (draft: MessageDraft) => Promise<void>;
  onClose: () => void;
}

export function MessageSheet({ visible, entries, onSend, onClose }: Props): ReactElement {
  const { t } = useTranslation(['lineTools', 'guest']);
  const services = useServices();
  const isOnline = useIsOnline();
  const [draft, setDraft] = useState<MessageDraft>({ body: '', idempotencyKey: '' });
  const sending = useMutation({ mutationFn: onSend, gcTime: 0 });
  const reachable = entries.filter((entry) => !whyNotText(entry));
  const count = reachable.length;

  function type(body: string): void {
    if (sending.isError) sending.reset();
    setDraft({ body, idempotencyKey: services.newId() });
  }

  function close(): void {
    // The same words to other guests are another message.
    type(draft.body);
    onClose();
  }

  const sendButton = (
    <Button
      label={t('message.send', { count })}
      icon={SendPlane2Line}
      busy={sending.isPending}
      disabled={!isOnline || count === 0 || draft.body.trim() === ''}
      onPress={() => sending.mutate(draft)}
    />
  );
  return (
    <Sheet visible={visible} title={t('message.title')} footer={sendButton} onClose={close}>
      {count > 0 && (
        <AppText variant="small" color="textSecondary">
          {t('message.to', { names: listGuests(reachable) })}
        </AppText>
      )}
      <TextField
        multiline
        autoFocus
        label={t('message.body')}
        help={t('message.help')}
        error={sending.isError ? wordUnsent(sending.error) : undefined}
        value={draft.body}
        onChangeText={type}
      />
      {count < entries.length && (
        <Notice
          tone="warning"
          icon={ChatOffLine}
          message={t('message.unreachable', { count: entries.length - count })}
        />
      )}
      {!isOnline && <Notice tone="warning" message={t('guest:reply.offline')} />}
    </Sheet>
  );
}
