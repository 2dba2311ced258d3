import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '@turnlark/rules/refusal';
import type { ServerContext } from '../context';
import type { SendOutcome } from './attempt';
import { Batcher } from './Batcher';
import { postponeTexts } from './queue';

/** Outcomes that come closer together than this are a rush, and wait to share a transaction. */
const RUSH_GAP_MS = 25;
const LINGER_MS = 250;
/** Keeps each hold on the location's lock short. */
const MAX_BATCH = 200;
const RETRY_EVERY_MS = 500;
const TRIES = 600;
const TRIES_WHEN_STOPPING = 6;

export interface Recorder {
  record(locationId: string, outcome: SendOutcome, urgent: boolean): void;
  /** Stores a location's waiting outcomes at once. */
  hurry(locationId: string): void;
  /** The texts whose outcome is known here and not stored yet. */
  pendingIds(): string[];
  finish(): Promise<void>;
}

interface Pending {
  outcomes: SendOutcome[];
  urgent: boolean;
  batcher: Batcher;
}

/** Stores outcomes in batches per location, and keeps them while the database is away. */
export function createRecorder(
  { db, line, log }: ServerContext,
  onStored: (urgent: boolean) => void,
): Recorder {
  const byLocation = new Map<string, Pending>();
  let lastOutcomeAt = -Infinity;
  let maxTries = TRIES;

  async function store(locationId: string, outcomes: SendOutcome[]): Promise<void> {
    const postponements = outcomes.filter((outcome) => 'pauseMs' in outcome);
    const reports = outcomes.filter((outcome) => 'status' in outcome);
    // Applied twice, a WhatsApp failure would also fail the SMS that replaces it.
    const idempotencyKey = reports.some(({ failure }) => failure) ? randomUUID() : undefined;
    const command = { type: 'report', reports } as const;

    for (let tries = 1; ; tries++) {
      try {
        if (postponements.length > 0) await postponeTexts(db, postponements);
        if (reports.length > 0)
          await line.write({ locationId, command, actor: 'system', idempotencyKey });
        return;
      } catch (error) {
        if (error instanceof Refusal || tries >= maxTries) {
          log.error({ err: error, locationId }, 'Could not store the outcome of texts');
          return;
        }
        await sleep(RETRY_EVERY_MS);
      }
    }
  }

  async function flush(locationId: string, pending: Pending): Promise<void> {
    const batch = pending.outcomes.slice(0, MAX_BATCH);
    if (batch.length === 0) return;
    await store(locationId, batch);
    pending.outcomes.splice(0, batch.length);
    if (pending.outcomes.length === 0) byLocation.delete(locationId);
    else pending.batcher.runAfter(batch.length === MAX_BATCH ? 0 : LINGER_MS);
    onStored(pending.urgent);
  }

  function open(locationId: string): Pending {
    const batcher = new Batcher(() => flush(locationId, pending));
    const pending: Pending = { outcomes: [], urgent: false, batcher };
    byLocation.set(locationId, pending);
    return pending;
  }

  function hurry(locationId: string): void {
    const pending = byLocation.get(locationId);
    if (!pending) return;
    pending.urgent = true;
    void pending.batcher.runNow();
  }

  return {
    hurry,
    record: (locationId, outcome, urgent) => {
      const { outcomes, batcher } = byLocation.get(locationId) ?? open(locationId);
      const now = performance.now();
      outcomes.push(outcome);
      if (urgent) hurry(locationId);
      else batcher.runAfter(now - lastOutcomeAt < RUSH_GAP_MS ? LINGER_MS : 0);
      lastOutcomeAt = now;
    },
    pendingIds: () =>
      [...byLocation.values()]
        .flatMap(({ outcomes }) => outcomes)
        .map((outcome) => ('id' in outcome ? outcome.id : outcome.messageId)),
    finish: async () => {
      maxTries = TRIES_WHEN_STOPPING;
      await Promise.all([...byLocation.values()].map(({ batcher }) => batcher.runNow()));
    },
  };
}
