import type { Entry, Instant } from '../types/entry';
import type { Location } from '../types/location';
import type { Command } from './commands';
import { decide } from './decide';
import { emptyTally } from './tally';

/** The entries a command would change, for a device to show before the server has answered. */
export function previewCommand(
  entries: ReadonlyMap<string, Entry>,
  command: Command,
  location: Location,
  now: Instant,
): Entry[] {
  const state = {
    location,
    tally: emptyTally(now, location.tz),
    entries,
    messages: new Map(),
    positions: new Map(),
    optedOut: new Set<string>(),
    whole: true,
  };
  const { changes } = decide(state, command, {
    now,
    actor: '',
    newId: () => '',
    newSecret: () => '',
  });
  // Only the server knows the next ticket.
  return [...changes.entries.values()].map((entry) => ({
    ...entry,
    ticket: entry.ticket && (entries.get(entry.id)?.ticket ?? null),
  }));
}
