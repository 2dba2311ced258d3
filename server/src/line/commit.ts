import { Batch } from '@turnlark/rules/line/Batch';
import type { Outcome } from '@turnlark/rules/line/commands';
import { needsOf } from '@turnlark/rules/line/needs';
import { WholeLineNeeded } from '@turnlark/rules/line/state';
import { emptyTally } from '@turnlark/rules/line/tally';
import { Refusal } from '@turnlark/rules/refusal';
import { toInstant } from '@turnlark/rules/time';
import type { Entry, EntryView, Instant } from '@turnlark/rules/types/entry';
import type { Transaction } from 'sequelize';
import { v7 } from 'uuid';
import type { Database } from '../db/database';
import { randomToken } from '../randomToken';
import { loadNeeds, loadWholeLine, lockLocation, relearnPace } from './load';
import { isBehindStoredLine, positionsAfter, rankShifts } from './positions';
import { presentEntry } from './present';
import { openReceipts } from './receipts';
import { saveBatch } from './save';
import type { Commit, WriteRequest, WriteResult } from './types';
import type { WriterContext } from './writerContext';

const GUEST_TOKEN_LENGTH = 22;

async function applyRequest(
  db: Database,
  transaction: Transaction,
  batch: Batch,
  { command, actor }: WriteRequest,
  now: Instant,
): Promise<Outcome> {
  const occasion = {
    now,
    actor,
    newId: (): string => v7(),
    newGuestToken: (): string => randomToken(GUEST_TOKEN_LENGTH),
  };
  try {
    return batch.apply(command, occasion);
  } catch (error) {
    if (!(error instanceof WholeLineNeeded)) throw error;
    await loadWholeLine(db, transaction, batch);
    return batch.apply(command, occasion);
  }
}

function describeCommit(batch: Batch, storedRevision: number): Commit {
  const events = batch.events(storedRevision);
  const shifts = rankShifts(batch);
  const movesNobody = shifts.every(
    ({ before, after }) => !before && after && isBehindStoredLine(batch, after),
  );
  return {
    locationId: batch.location.id,
    revision: storedRevision + events.length,
    events,
    shifts: movesNobody ? [] : shifts,
    pace: batch.changes.tally.pace,
    textsQueued: [...batch.changes.messages.values()].some(
      (message) => message.status === 'queued',
    ),
  };
}

/** Runs a location's requests in one transaction. A refused one does not disturb the others. */
export async function runRequests(
  context: WriterContext,
  transaction: Transaction,
  locationId: string,
  requests: WriteRequest[],
): Promise<{ commit: Commit; answers: (WriteResult | Refusal)[] }> {
  const { db, settings, parts } = context;
  const { revision, tally, ...location } = await lockLocation(db, transaction, locationId);
  const now = toInstant(parts.clock());
  const batch = new Batch(location, tally ?? emptyTally(now, location.tz));
  const receipts = await openReceipts(context, transaction, locationId, requests);
  const needs = requests.map((request) => needsOf(request.command));
  await loadNeeds(db, transaction, batch, [...needs, { entryIds: receipts.recalledIds }], now);

  const outcomes: (Outcome | Refusal)[] = [];
  const applied: [WriteRequest, Outcome][] = [];
  for (const request of requests) {
    try {
      let outcome = receipts.recall(request);
      if (!outcome) {
        outcome = await applyRequest(db, transaction, batch, request, now);
        receipts.record(request, outcome);
        applied.push([request, outcome]);
      }
      outcomes.push(outcome);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      outcomes.push(error);
    }
  }

  await relearnPace(db, transaction, batch);
  const answeredIds = outcomes.flatMap((outcome) =>
    outcome instanceof Refusal ? [] : outcome.entryIds,
  );
  const positions = await positionsAfter(db, transaction, batch, [
    ...answeredIds,
    ...batch.unsettledIds(),
  ]);
  const view = (entry: Entry): EntryView =>
    presentEntry(settings, entry, positions.get(entry.id) ?? null);
  batch.settle(view);

  const commit = describeCommit(batch, revision);
  await saveBatch(db, transaction, batch, commit.revision, receipts.added);
  for (const [request, outcome] of applied) await request.alongside?.(transaction, outcome);

  const answers = outcomes.map((outcome) =>
    outcome instanceof Refusal
      ? outcome
      : {
          ...outcome,
          revision: commit.revision,
          entries: outcome.entryIds.flatMap((id) => batch.entries.get(id) ?? []).map(view),
        },
  );
  return { commit, answers };
}
