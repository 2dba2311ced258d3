import type { Entry } from '../types/entry';
import type { Command } from './commands';

/** The part of a line that a command reads. */
export interface Needs {
  entryIds?: string[];
  /** With their entries. */
  messageIds?: string[];
  /** Every live entry with one of these numbers. */
  phones?: string[];
  /** Every live entry with the name and number of one of these. */
  people?: Pick<Entry, 'name' | 'phone'>[];
  /** Whether these numbers have opted out. */
  optOutsOf?: (string | null | undefined)[];
  /** Every entry with something due. */
  due?: boolean;
  /** Every live entry. */
  whole?: boolean;
  /** The oldest entries that are past the location's retention and not yet anonymized. */
  expired?: boolean;
  /** Entries with this number, live or ended. */
  visitsOf?: string;
  /** The entry ranked next after this one (the first, for null), and the positions of `entryIds`. */
  behind?: { id: string | null };
  /**
   * No other command may share its batch. One would make a move's positions stale, store and
   * broadcast the very details that are being anonymized, or make an import's step too long.
   */
  alone?: boolean;
}

export function needsOf(command: Command): Needs {
  switch (command.type) {
    case 'add':
      return {
        entryIds: command.input.id ? [command.input.id] : [],
        optOutsOf: [command.input.phone],
      };
    case 'edit':
      return { entryIds: [command.entryId], optOutsOf: [command.input.phone] };
    case 'syncOptOut':
      return { entryIds: command.entryIds, optOutsOf: command.phones };
    case 'selfJoin':
      return {
        phones: command.input.phone ? [command.input.phone] : [],
        optOutsOf: [command.input.phone],
      };
    case 'import':
      return {
        entryIds: command.guests.map(({ id }) => id),
        people: command.guests,
        optOutsOf: command.guests.map(({ phone }) => phone),
        alone: true,
      };
    case 'move': {
      const { afterId } = command.input;
      return {
        entryIds: [command.entryId, ...(afterId ? [afterId] : [])],
        behind: { id: afterId },
        alone: true,
      };
    }
    case 'act':
      return { entryIds: [command.entryId], alone: command.input.action === 'anonymize' };
    case 'bulk':
      return { entryIds: command.input.entryIds, alone: command.input.action === 'anonymize' };
    case 'messageGuests':
      return { entryIds: command.input.entryIds };
    case 'purge':
      return { expired: true, alone: true };
    case 'erasePhone':
      return { visitsOf: command.phone, alone: true };
    case 'draw':
    case 'endDay':
    case 'liftWaiver':
      return { whole: true };
    case 'report':
      return { messageIds: command.reports.map((report) => report.messageId) };
    case 'retryText':
      return { messageIds: [command.messageId] };
    case 'tick':
      return { due: true };
    case 'checkFront':
      return {};
    default:
      return { entryIds: [command.entryId] };
  }
}
