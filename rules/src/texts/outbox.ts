import { LIMITS } from '../limits';
import type { Draft } from '../line/Draft';
import { isForeignPhone } from '../phones';
import { minutesBetween } from '../time';
import type { Entry } from '../types/entry';
import type { Message, MessageKind, TemplateKind } from '../types/message';
import { wordingOf } from './templates';

const LINK_AGAIN_AFTER_MIN = 2;
const LINK_TEXT = '{business}: Hi {name}, see or give up your place here: {link}';
const UNSIGNED_LINK_TEXT =
  '{business}: Hi {name}, we still need your signature. See your place and sign the waiver here: {link}';

const SELF_SOURCES: readonly Entry['source'][] = ['qr', 'link', 'kiosk'];

/** Counts a text against the day's limits, or fails it at once if it may not go. */
export function admitText(draft: Draft, entry: Entry): Pick<Message, 'status' | 'failure'> {
  if (entry.optedOut) return { status: 'failed', failure: 'optedOut' };
  const day = draft.today;
  const sent = draft.tally.texts.day === day ? draft.tally.texts : { all: 0, foreign: 0 };
  const foreign =
    SELF_SOURCES.includes(entry.source) &&
    isForeignPhone(entry.phone ?? '', draft.location.country);
  if (sent.all >= LIMITS.textsPerDay) return { status: 'failed', failure: 'dailyLimit' };
  if (foreign && sent.foreign >= LIMITS.foreignTextsPerDay)
    return { status: 'failed', failure: 'foreignLimit' };
  draft.tally.texts = { day, all: sent.all + 1, foreign: sent.foreign + Number(foreign) };
  return { status: 'queued', failure: null };
}

export function appendMessage(
  draft: Draft,
  entry: Entry,
  content: Pick<Message, 'direction' | 'kind' | 'body' | 'status' | 'failure'>,
): string {
  const id = draft.occasion.newId();
  const channel = draft.location.whatsappEnabled ? entry.channel : 'sms';
  draft.changes.messages.set(id, {
    id,
    locationId: entry.locationId,
    entryId: entry.id,
    channel,
    providerId: null,
    fellBack: content.direction === 'out' && channel !== entry.channel,
    createdAt: draft.occasion.now,
    ...content,
  });
  // A reply must not hide that the guest never got their last text.
  if (content.direction === 'out' || entry.lastMessageStatus !== 'failed')
    draft.update(entry.id, { lastMessageId: id, lastMessageStatus: content.status });
  return id;
}

/** Does nothing for a guest without a phone. */
export function queueTemplate(
  draft: Draft,
  entryId: string,
  kind: MessageKind,
  template: string,
): void {
  const entry = draft.entry(entryId);
  if (entry.phone === null) return;
  if (entry.silent) draft.update(entryId, { silent: false });
  draft.changes.unworded.push(
    appendMessage(draft, entry, {
      direction: 'out',
      kind,
      body: template,
      ...admitText(draft, entry),
    }),
  );
}

export function queueText(draft: Draft, entryId: string, kind: TemplateKind): void {
  queueTemplate(draft, entryId, kind, wordingOf(kind, draft.location));
}

/** Whether the texts that nobody asked for go to this guest: getting close, reminder, follow-up. */
export function getsAutomaticTexts({ phone, optedOut, silent }: Entry): boolean {
  return phone !== null && !optedOut && !silent;
}

export function isWelcome({ kind }: Message): boolean {
  return kind === 'join' || kind === 'booking';
}

/** Tells a guest, or their new number, where they stand. */
export function queueWelcome(draft: Draft, entryId: string): void {
  const { kind, status } = draft.entry(entryId);
  if (status === 'waiting') queueText(draft, entryId, kind === 'appointment' ? 'booking' : 'join');
  else queueText(draft, entryId, 'ready');
}

/** Throttled, because a stranger can ask for it as often as they like. */
export function textLink(draft: Draft, entryId: string, { askToSign = false } = {}): void {
  const { linkTextedAt } = draft.entry(entryId);
  if (linkTextedAt && minutesBetween(linkTextedAt, draft.at) < LINK_AGAIN_AFTER_MIN) return;
  draft.update(entryId, { linkTextedAt: draft.at });
  queueTemplate(draft, entryId, 'link', askToSign ? UNSIGNED_LINK_TEXT : LINK_TEXT);
}
