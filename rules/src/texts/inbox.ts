import { takeAction } from '../line/actions';
import type { CommandOf } from '../line/commands';
import type { Draft } from '../line/Draft';
import { whyNot } from '../line/moves';
import type { Entry, EntryAction } from '../types/entry';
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

const STARTED = '{business}: You will get our texts again. Reply STOP to opt out.';
const HELP =
  '{business}: We text you about your visit. Details: {link} Reply C to leave, STOP to opt out, or write to our staff here.';

/** Returns whether that settles it. Any other reply is for a person to read. */
function respond(draft: Draft, entry: Entry, meaning: ReplyMeaning, ambiguous: boolean): boolean {
  const { id, optedOut } = entry;
  if (meaning === 'stop') {
    draft.update(id, { optedOut: true });
    return true;
  }
  if (meaning === 'start' && optedOut) {
    draft.update(id, { optedOut: false });
    queueTemplate(draft, id, 'notice', STARTED);
    return true;
  }
  if (meaning === 'help' && !optedOut) queueTemplate(draft, id, 'notice', HELP);

  const { action, notice } = RESPONSES[meaning] ?? {};
  if (!action || (ambiguous && action === 'cancel') || whyNot(entry, action, draft.at))
    return false;
  takeAction(draft, id, action);
  if (notice && !optedOut) queueTemplate(draft, id, 'notice', notice);
  return true;
}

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

  if (!respond(draft, entry, readReply(body), ambiguous))
    draft.update(entryId, { unreadReplies: entry.unreadReplies + 1 });
}

export function syncOptOut(draft: Draft, { phones, entryIds }: CommandOf<'syncOptOut'>): void {
  for (const id of entryIds) {
    const entry = draft.find(id);
    if (!entry?.phone || !phones.includes(entry.phone)) continue;
    const optedOut = draft.hasOptedOut(entry.phone);
    if (optedOut !== entry.optedOut) draft.update(id, { optedOut });
  }
}
