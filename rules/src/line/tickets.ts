import type { Draft } from './Draft';
import type { Tally } from './tally';

function toRuns(numbers: number[]): [number, number][] {
  const runs: [number, number][] = [];
  for (const number of numbers.sort((a, b) => a - b)) {
    const run = runs.at(-1);
    if (run?.[1] === number - 1) run[1] = number;
    else runs.push([number, number]);
  }
  return runs;
}

function todaysTickets(draft: Draft): Tally['tickets'] {
  const day = draft.today;
  if (draft.location.longTerm || draft.tally.tickets.day === day) return draft.tally.tickets;
  const held = toRuns(draft.allLive().flatMap((entry) => entry.ticket ?? []));
  return { day, last: 0, restartedAt: draft.occasion.now, held };
}

/** Numbers restart each local day and step over those that yesterday's guests still hold. */
export function issueTicket(draft: Draft): number {
  const tickets = todaysTickets(draft);
  let ticket = tickets.last + 1;
  const run = tickets.held[0];
  if (run?.[0] === ticket) ticket = run[1] + 1;
  draft.tally.tickets = {
    ...tickets,
    last: ticket,
    held: tickets.held.filter(([first]) => first > ticket),
  };
  return ticket;
}
