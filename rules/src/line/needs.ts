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
}

export function needsOf(command: Command): Needs {
  switch (command.type) {
    case 'add':
      return { entryIds: command.input.id ? [command.input.id] : [] };
    case 'selfJoin':
      return { phones: command.input.phone ? [command.input.phone] : [] };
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
