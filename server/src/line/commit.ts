import { Batch } from '@turnlark/rules/line/Batch';
import { needsOf } from '@turnlark/rules/line/needs';
import { emptyTally } from '@turnlark/rules/line/tally';
import { toInstant } from '@turnlark/rules/time';
import type { Transaction } from 'sequelize';
import { loadOptOuts } from '../texts/optOuts';
import { applyTurn, type AppliedTurn } from './applyTurn';
import { loadNeeds, lockLocations } from './load';
import { openReceipts } from './receipts';
import { saveTurns } from './save';
import type { LockedTurn, StoredRanks, Turn } from './types';
import type { WriterContext } from './writerContext';

/** The body of a transaction. Gives a result for each location that it could lock. */
export async function runTurns(
  context: WriterContext,
  ranks: StoredRanks,
  transaction: Transaction,
  turns: Turn[],
  waitForLock: boolean,
): Promise<Map<string, AppliedTurn>> {
  const { db, parts } = context;
  const locations = await lockLocations(
    db,
    transaction,
    turns.map((turn) => turn.locationId),
    waitForLock,
  );
  const now = toInstant(parts.clock());
  const receipts = await openReceipts(
    context,
    transaction,
    turns.flatMap((turn) => turn.requests),
  );

  const locked = turns.flatMap(({ locationId, requests }): LockedTurn[] => {
    const row = locations.get(locationId);
    if (!row) return [];
    const batch = new Batch(row, row.tally ?? emptyTally(now, row.tz));
    const needs = [
      ...requests.map((request) => needsOf(request.command)),
      { entryIds: receipts.recalledIds(locationId) },
    ];
    return [{ locationId, requests, batch, needs, storedRevision: row.revision }];
  });
  await loadNeeds(db, transaction, locked, now);
  await loadOptOuts(context, transaction, locked);

  const sitting = { transaction, ranks, receipts, now, ...context };
  const results = new Map<string, AppliedTurn>();
  for (const turn of locked) results.set(turn.locationId, await applyTurn(sitting, turn));

  await saveTurns(db, transaction, [...results.values()], receipts.added);
  for (const { applied } of results.values()) {
    for (const [request, outcome] of applied) await request.alongside?.(transaction, outcome);
  }
  return results;
}
