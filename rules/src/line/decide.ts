import { recordDelivery, retryText } from '../texts/delivery';
import { followUpIfDue } from '../texts/followUp';
import { checkFront, holdForQueuedEdits } from '../texts/gettingClose';
import { receiveReply, syncOptOut } from '../texts/inbox';
import { textLink } from '../texts/outbox';
import { remindIfDue } from '../texts/reminders';
import { messageGuest, messageGuests } from '../texts/staffMessages';
import { act } from './actions';
import { add } from './add';
import { admitIfDue } from './bookings';
import { bulk, endDay } from './bulk';
import type { Command, Outcome } from './commands';
import { Draft } from './Draft';
import { draw } from './draw';
import { edit } from './edit';
import { importGuests } from './importing';
import { compareRank } from './order';
import { erasePhone, purge } from './purge';
import { reorder } from './reorder';
import { selfJoin } from './selfJoin';
import { accountForService } from './serviceGap';
import { liftWaiver } from './signing';
import type { Changes, LineState, Occasion } from './state';

function tick(draft: Draft): void {
  const own = [...draft.state.entries.values()].filter(
    (entry) => entry.locationId === draft.location.id,
  );
  for (const { id } of own.sort(compareRank)) {
    admitIfDue(draft, id);
    remindIfDue(draft, id);
    followUpIfDue(draft, id);
  }
}

function run(draft: Draft, command: Command): Outcome | void {
  switch (command.type) {
    case 'add':
      return { entryIds: [add(draft, command.input, command.source)] };
    case 'selfJoin':
      return selfJoin(draft, command.input, command.source);
    case 'import':
      return importGuests(draft, command);
    case 'edit':
      return edit(draft, command.entryId, command.input);
    case 'act':
      return act(draft, command.entryId, command.input);
    case 'move':
      return reorder(draft, command.entryId, command.input);
    case 'bulk':
      return bulk(draft, command.input);
    case 'draw':
      return draw(draft, command.input);
    case 'endDay':
      return endDay(draft);
    case 'liftWaiver':
      return liftWaiver(draft);
    case 'reply':
      return receiveReply(draft, command);
    case 'message':
      return messageGuest(draft, command.entryId, command.body);
    case 'messageGuests':
      return messageGuests(draft, command.input);
    case 'syncOptOut':
      return syncOptOut(draft, command);
    case 'checkFront':
      return checkFront(draft, command);
    case 'textLink':
      return textLink(draft, command.entryId);
    case 'report':
      return command.reports.forEach((report) => recordDelivery(draft, report));
    case 'retryText':
      return { entryIds: [retryText(draft, command.messageId)] };
    case 'purge':
      return purge(draft);
    case 'erasePhone':
      return erasePhone(draft, command.phone);
    case 'tick':
      return tick(draft);
  }
}

/** What a command changes, leaving `state` as it was. Throws a `Refusal` or `WholeLineNeeded`. */
export function decide(
  state: LineState,
  command: Command,
  occasion: Occasion,
): { changes: Changes; outcome: Outcome } {
  const draft = new Draft(state, occasion);
  const outcome = run(draft, command) ?? {
    entryIds: 'entryId' in command ? [command.entryId] : [],
  };
  accountForService(draft);
  holdForQueuedEdits(draft);
  return { changes: draft.changes, outcome };
}
