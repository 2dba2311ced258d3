import type { Batch } from '@turnlark/rules/line/Batch';
import type { Outcome } from '@turnlark/rules/line/commands';
import { WholeLineNeeded } from '@turnlark/rules/line/state';
import { Refusal } from '@turnlark/rules/refusal';
import { frontCheckFor } from '@turnlark/rules/texts/gettingClose';
import type { Entry, EntryView, Instant } from '@turnlark/rules/types/entry';
import type { Transaction } from 'sequelize';
import { v7 } from 'uuid';
import { randomToken } from '../randomToken';
import { loadFront } from './front';
import { loadWholeLine, relearnPace } from './load';
import { isBehindStoredLine, loadPositions, positionsAfter, rankShifts } from './positions';
import { presentEntry } from './present';
import type { ReceiptBook } from './receipts';
import type { Commit, LockedTurn, StoredRanks, WriteRequest, WriteResult } from './types';
import type { WriterContext } from './writerContext';

const SECRET_LENGTH = 22;

/** What the turns of one transaction share. */
interface Sitting extends WriterContext {
  transaction: Transaction;
  ranks: StoredRanks;
  receipts: ReceiptBook;
  now: Instant;
}

export interface AppliedTurn {
  batch: Batch;
  commit: Commit;
  answers: (WriteResult | Refusal)[];
  /** The requests that were neither refused nor repeats. */
  applied: Map<WriteRequest, Outcome>;
}

async function applyRequest(
  { db, transaction, now }: Sitting,
  batch: Batch,
  { command, actor }: Pick<WriteRequest, 'command' | 'actor'>,
): Promise<Outcome> {
  const occasion = {
    now,
    actor,
    newId: (): string => v7(),
    newSecret: (): string => randomToken(SECRET_LENGTH),
  };
  try {
    return batch.apply(command, occasion);
  } catch (error) {
    if (!(error instanceof WholeLineNeeded)) throw error;
    await loadWholeLine(db, transaction, batch);
    return batch.apply(command, occasion);
  }
}

function describeCommit({ batch, storedRevision }: LockedTurn): Commit {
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

/** Works out what a location's requests change. A refused one does not disturb the others. */
export async function applyTurn(sitting: Sitting, turn: LockedTurn): Promise<AppliedTurn> {
  const { db, settings, transaction, ranks, receipts } = sitting;
  const { batch, requests } = turn;
  await loadPositions(ranks, transaction, turn);
  const outcomes: (Outcome | Refusal)[] = [];
  const applied = new Map<WriteRequest, Outcome>();
  for (const request of requests) {
    try {
      let outcome = receipts.recall(request);
      if (!outcome) {
        outcome = await applyRequest(sitting, batch, request);
        receipts.record(request, outcome);
        applied.set(request, outcome);
      }
      outcomes.push(outcome);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      outcomes.push(error);
    }
  }

  const frontCheck = frontCheckFor(batch, sitting.now);
  if (frontCheck) {
    await loadFront(db, transaction, batch);
    await applyRequest(sitting, batch, { command: frontCheck, actor: 'system' });
  }

  await relearnPace(db, transaction, batch);
  const answeredIds = outcomes.flatMap((outcome) =>
    outcome instanceof Refusal ? [] : outcome.entryIds,
  );
  const positions = await positionsAfter(ranks, transaction, turn, [
    ...answeredIds,
    ...batch.unsettledIds(),
  ]);
  const view = (entry: Entry): EntryView =>
    presentEntry(settings, entry, positions.get(entry.id) ?? null);
  batch.settle(view);

  const commit = describeCommit(turn);
  const answers = outcomes.map((outcome) =>
    outcome instanceof Refusal
      ? outcome
      : {
          revision: commit.revision,
          entries: outcome.entryIds.flatMap((id) => batch.entries.get(id) ?? []).map(view),
          ...outcome,
        },
  );
  return { batch, commit, answers, applied };
}
