import { Refusal } from '../refusal';
import type { ActionRequest } from '../schemas/entry';
import { followUpTime } from '../texts/followUp';
import { queueText } from '../texts/outbox';
import type { Entry, EntryAction, LiveStatus } from '../types/entry';
import { ANONYMIZED_ENTRY } from './anonymize';
import { admitIfDue, enterLine } from './bookings';
import type { Draft } from './Draft';
import { textsGuest, whyNot } from './moves';
import { endedAt, isLive } from './order';
import { issueTicket } from './tickets';

const MORE_TIME_MIN = 10;

type ActionOptions = Pick<ActionRequest, 'restoreTo'>;

function notify(draft: Draft, { id }: Entry): void {
  draft.update(id, { status: 'notified', notifiedAt: draft.at });
  queueText(draft, id, 'ready');
}

/** Whether an ended entry had got as far as this status. */
function hadReached(entry: Entry, status: LiveStatus): boolean {
  if (status === 'serving') return entry.startedAt !== null;
  return status === 'waiting' || entry.notifiedAt !== null;
}

function restore(draft: Draft, entry: Entry, { restoreTo = 'waiting' }: ActionOptions): void {
  const status = hadReached(entry, restoreTo) ? restoreTo : 'waiting';
  const ended = endedAt(entry);
  if (ended) draft.requireRoom();
  const { restartedAt } = draft.tally.tickets;
  // Once the count has restarted, someone else may hold the old number.
  const ticketLapsed =
    entry.ticket !== null && ended !== null && restartedAt !== null && ended <= restartedAt;
  draft.update(entry.id, {
    status,
    ticket: ticketLapsed ? issueTicket(draft) : entry.ticket,
    servedAt: null,
    cancelledAt: null,
    followUpAt: null,
    waiverPending: entry.waiverPending && draft.location.waiverText !== '',
  });
  if (status === 'serving') return;
  draft.update(entry.id, {
    startedAt: null,
    serviceMin: null,
    // A booking that entered the line only by being served goes back to being expected.
    ...(entry.dueAt && !entry.arrivedAt && { joinedAt: null, ticket: null }),
  });
}

function anonymize(draft: Draft, entry: Entry): void {
  if (isLive(entry)) takeAction(draft, entry.id, 'cancel');
  draft.update(entry.id, ANONYMIZED_ENTRY);
}

const EFFECTS: Record<EntryAction, (draft: Draft, entry: Entry, options: ActionOptions) => void> = {
  notify,
  notifyAgain: notify,
  gettingClose: (draft, { id }) => {
    draft.update(id, { closeSentAt: draft.at });
    queueText(draft, id, 'close');
  },
  restore,
  anonymize,
  confirm: (draft, { id }) => draft.update(id, { status: 'confirmed' }),
  moreTime: (draft, { id, extraTimeMin }) =>
    draft.update(id, { extraTimeMin: extraTimeMin + MORE_TIME_MIN }),
  cancel: (draft, { id }) => draft.update(id, { status: 'cancelled', cancelledAt: draft.at }),
  noShow: (draft, { id }) => draft.update(id, { status: 'no_show', cancelledAt: draft.at }),
  markRead: (draft, { id }) => draft.update(id, { unreadReplies: 0 }),
  arrive: (draft, { id }) => {
    enterLine(draft, id, draft.at);
    draft.update(id, { arrivedAt: draft.at });
  },
  start: (draft, { id }) => {
    enterLine(draft, id, draft.at);
    draft.update(id, { status: 'serving', startedAt: draft.at });
  },
  serve: (draft, { id, startedAt }) => {
    enterLine(draft, id, draft.at);
    draft.update(id, {
      status: 'served',
      startedAt: startedAt ?? draft.at,
      servedAt: draft.at,
      followUpAt: followUpTime(draft),
    });
  },
};

/** Takes an action that `whyNot` has allowed. */
export function takeAction(
  draft: Draft,
  id: string,
  action: EntryAction,
  options: ActionOptions = {},
): void {
  // Before, in case the booking came due a moment ago; after, in case it was just restored.
  admitIfDue(draft, id);
  EFFECTS[action](draft, draft.entry(id), options);
  if (action !== 'markRead') draft.audit(id, action);
  admitIfDue(draft, id);
}

export function act(draft: Draft, id: string, request: ActionRequest): void {
  const entry = draft.entry(id);
  const { action, expectedStatus, expectedNotifiedAt } = request;
  if (!textsGuest(action))
    draft.backdate(request.madeAt, entry.joinedAt, entry.startedAt, endedAt(entry));

  const problem = whyNot(entry, action, draft.occasion.now);
  if (problem) throw new Refusal('conflict', problem.code, { values: problem.values, entryId: id });
  const stale =
    (expectedStatus && expectedStatus !== entry.status) ||
    (expectedNotifiedAt && Date.parse(expectedNotifiedAt) !== Date.parse(entry.notifiedAt ?? ''));
  if (stale) throw new Refusal('conflict', 'statusChanged', { entryId: id });
  takeAction(draft, id, action, request);
}
