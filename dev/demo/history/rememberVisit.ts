import { DEFAULT_TEMPLATES, fillTemplate } from '@turnlark/rules/texts/templates';
import type { AuditAction, Instant } from '@turnlark/rules/types/entry';
import type { MessageKind } from '@turnlark/rules/types/message';
import type { MemoryLine } from '../../memoryApi/MemoryLine';
import { DEMO_HOST } from '../logins';
import type { PastVisit } from './inventDay';

const ENDINGS = { served: 'serve', cancelled: 'cancel', no_show: 'noShow' } as const;

const PLAIN_WALK_IN = {
  kind: 'walkin',
  channel: 'sms',
  notes: '',
  priority: false,
  appointmentAt: null,
  dueAt: null,
  arrivedAt: null,
  extraTimeMin: 0,
  picked: false,
  waiverPending: false,
  waiverSignedAt: null,
  unreadReplies: 0,
  closeSentAt: null,
  followUpOff: false,
  optedOut: false,
  anonymized: false,
} as const;

/** Ended entries are in no tally, so they need not pass through the write path. */
export function rememberVisit(line: MemoryLine, visit: PastVisit, newId: () => string): void {
  const { confirmedAt, endedAt, delivery, ...details } = visit;
  const entryId = newId();
  const { id: locationId, name: business } = line.location;
  const servedAt = visit.status === 'served' ? endedAt : null;
  line.entries.set(entryId, {
    ...PLAIN_WALK_IN,
    ...details,
    id: entryId,
    locationId,
    sortKey: Date.parse(visit.joinedAt) / 1000,
    startedAt: servedAt,
    servedAt,
    cancelledAt: servedAt ? null : endedAt,
    lastMessageStatus: delivery,
  });

  function happened(
    at: Instant | null,
    actor: string,
    action: AuditAction,
    text?: [MessageKind, string],
  ): void {
    if (!at) return;
    const row = { id: newId(), locationId, entryId };
    line.audits.push({ ...row, actor, action, detail: null, at });
    if (!text) return;
    const [kind, template] = text;
    const status = kind === 'reply' ? 'received' : delivery;
    line.messages.set(row.id, {
      ...row,
      direction: kind === 'reply' ? 'in' : 'out',
      kind,
      channel: 'sms',
      body: fillTemplate(template, { business, name: visit.name }),
      providerId: null,
      status,
      failure: status === 'failed' ? 'undelivered' : null,
      fellBack: false,
      createdAt: at,
    });
  }

  const addedBy = visit.source === 'staff' ? DEMO_HOST : 'guest';
  happened(visit.joinedAt, addedBy, 'add', ['join', '{business}: Hi {name}, you are in line.']);
  happened(visit.notifiedAt, DEMO_HOST, 'notify', ['ready', DEFAULT_TEMPLATES.ready]);
  happened(confirmedAt, 'guest', 'confirm', ['reply', 'Y']);
  happened(endedAt, DEMO_HOST, ENDINGS[visit.status]);
}
