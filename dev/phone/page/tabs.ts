import type { Inbox } from '../types';
import { shownPhone } from './format';
import type { ListRow } from './ListScreen';

function conversationRows({ texts, names }: Inbox): ListRow[] {
  const latestByPhone = new Map(texts.map((text) => [text.phone, text]));
  return [...latestByPhone.values()]
    .sort((a, b) => b.at.localeCompare(a.at))
    .map(({ phone, body, fromGuest, at }) => ({
      key: phone,
      title: names[phone] || shownPhone(phone),
      detail: names[phone] && shownPhone(phone),
      preview: fromGuest ? `You: ${body}` : body,
      at,
    }));
}

function mailRows({ mails }: Inbox): ListRow[] {
  return mails
    .map(({ id, to, subject, at }) => ({ key: id, title: to, preview: subject, at }))
    .reverse();
}

export const TABS = [
  {
    title: 'Messages',
    icon: 'chat',
    whenEmpty: 'No texts yet. Add a guest to the line and theirs arrives here.',
    rowsOf: conversationRows,
  },
  {
    title: 'Mail',
    icon: 'mail',
    whenEmpty: 'No mail yet. Whatever Turnlark mails arrives here.',
    rowsOf: mailRows,
  },
] as const;

export type Tab = (typeof TABS)[number];
