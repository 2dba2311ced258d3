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
  recalledIds: string[];
  added: Receipt[];
}

export async function openReceipts(
  { db, settings }: WriterContext,
  transaction: Transaction,
  scope: string,
  requests: WriteRequest[],
): Promise<ReceiptBook> {
  // Per actor, so that one caller cannot replay another's answer by guessing a key.
  const keys = new Map(
    requests.flatMap((request) =>
      request.idempotencyKey
        ? [[request, keyedHash(settings, `${request.actor} ${request.idempotencyKey}`)] as const]
        : [],
    ),
  );
  const stored =
    keys.size === 0
      ? []
      : await db.rows<LineReceipt>(
          `SELECT ${db.raw.receipts.columns} FROM receipts WHERE scope = $1 AND key = ANY($2)`,
          [scope, [...keys.values()]],
          transaction,
        );
  const byKey = new Map(stored.map((receipt) => [receipt.key, receipt]));
  const fingerprintOf = (request: WriteRequest): string =>
    keyedHash(settings, JSON.stringify(request.command));
  const added: Receipt[] = [];

  return {
    added,
    recalledIds: stored.flatMap((receipt) => receipt.outcome.entryIds),
    recall: (request) => {
      const receipt = byKey.get(keys.get(request) ?? '');
      if (receipt && receipt.fingerprint !== fingerprintOf(request))
        throw new Refusal('conflict', 'keyReused');
      return receipt?.outcome;
    },
    record: (request, outcome) => {
      const key = keys.get(request);
      if (!key) return;
      const receipt = { scope, key, fingerprint: fingerprintOf(request), outcome };
      byKey.set(key, receipt);
      added.push(receipt);
    },
  };
}
