import type { Command } from './commands';

/** The part of a line that a command reads. */
export interface Needs {
  entryIds?: string[];
  /** With their entries. */
  messageIds?: string[];
  /** Every live entry with one of these numbers. */
  phones?: string[];
  /** Every entry with something due. */
  due?: boolean;
  /** Every live entry. */
  whole?: boolean;
  /**
   * The entry ranked next after this one (the first, for null), and the positions of `entryIds`.
   * Another command would make them stale, so this one must be alone in its batch.
   */
  behind?: { id: string | null };
}

export function needsOf(command: Command): Needs {
  switch (command.type) {
    case 'add':
      return { entryIds: command.input.id ? [command.input.id] : [] };
    case 'selfJoin':
      return { phones: command.input.phone ? [command.input.phone] : [] };
    case 'move': {
      const { afterId } = command.input;
      return {
        entryIds: [command.entryId, ...(afterId ? [afterId] : [])],
        behind: { id: afterId },
      };
    }
    case 'bulk':
      return { entryIds: command.input.entryIds };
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
    default:
      return { entryIds: [command.entryId] };
  }
}
