import { takeAction } from '../line/actions';
import type { CommandOf } from '../line/commands';
import type { Draft } from '../line/Draft';
import { whyNot } from '../line/moves';
import type { EntryAction } from '../types/entry';
import { appendMessage, queueTemplate } from './outbox';
import { readReply, type ReplyMeaning } from './replies';

const RESPONSES: Partial<Record<ReplyMeaning, { action: EntryAction; notice?: string }>> = {
  confirm: { action: 'confirm' },
  more: { action: 'moreTime', notice: '{business}: No problem, you have 10 more minutes.' },
  cancel: {
    action: 'cancel',
    notice: '{business}: You are off the list. We hope to see you another time.',
  },
  cancelQuietly: { action: 'cancel' },
};

export function receiveReply(draft: Draft, { entryId, body, ambiguous }: CommandOf<'reply'>): void {
  const entry = draft.entry(entryId);
  if (entry.anonymized) return;
  appendMessage(draft, entry, {
    direction: 'in',
    kind: 'reply',
    body,
    status: 'received',
    failure: null,
  });

  const response = RESPONSES[readReply(body)];
  if (
    !response ||
    (ambiguous && response.action === 'cancel') ||
    whyNot(entry, response.action, draft.at)
  ) {
    // Whatever changed nothing is for a person to read.
    draft.update(entryId, { unreadReplies: entry.unreadReplies + 1 });
    return;
  }
  takeAction(draft, entryId, response.action);
  if (response.notice) queueTemplate(draft, entryId, 'notice', response.notice);
}
