import type { Outcome } from '@turnlark/rules/line/commands';
import { Refusal } from '@turnlark/rules/refusal';
import type { Transaction } from 'sequelize';
import type { Receipt } from '../db/models/line';
import { keyedHash } from '../hashing';
import type { WriteRequest } from './types';
import type { WriterContext } from './writerContext';

type LineReceipt = Receipt & { outcome: Outcome };

export interface ReceiptBook {
  /** What the request came to when it was first made, if it was. */
  recall(request: WriteRequest): Outcome | undefined;
  record(request: WriteRequest, outcome: Outcome): void;
  /** The entries that earlier outcomes name. */
  recalledIds(locationId: string): string[];
  added: Receipt[];
}

export async function openReceipts(
  { db, settings }: WriterContext,
  transaction: Transaction,
  requests: WriteRequest[],
): Promise<ReceiptBook> {
  // Per actor, so that one caller cannot replay another's answer by guessing a key.
  const keys = new Map(
    requests.flatMap((request) =>
      request.idempotencyKey
        ? [
            [
              request,
              keyedHash(
                settings,
                `${request.locationId} ${request.actor} ${request.idempotencyKey}`,
              ),
            ] as const,
          ]
        : [],
    ),
  );
  const stored =
    keys.size === 0
      ? []
      : await db.rows<LineReceipt>(
          `SELECT ${db.raw.receipts.columns} FROM receipts JOIN unnest($1::uuid[], $2::text[]) AS asked(scope, key) USING (scope, key)`,
          [[...keys.keys()].map((request) => request.locationId), [...keys.values()]],
          transaction,
        );
  const byKey = new Map(stored.map((receipt) => [receipt.key, receipt]));
  const fingerprintOf = (request: WriteRequest): string =>
    keyedHash(settings, JSON.stringify(request.command));
  const added: Receipt[] = [];

  return {
    added,
    recalledIds: (locationId) =>
      stored.flatMap(({ scope, outcome }) => (scope === locationId ? outcome.entryIds : [])),
    recall: (request) => {
      const receipt = byKey.get(keys.get(request) ?? '');
      if (receipt && receipt.fingerprint !== fingerprintOf(request))
        throw new Refusal('conflict', 'keyReused');
      return receipt?.outcome;
    },
    record: (request, outcome) => {
      const key = keys.get(request);
      if (!key) return;
      const receipt = {
        scope: request.locationId,
        key,
        fingerprint: fingerprintOf(request),
        outcome,
      };
      byKey.set(key, receipt);
      added.push(receipt);
    },
  };
}
