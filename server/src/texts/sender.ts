import type { ServerContext } from '../context';
import { repeat } from '../jobs/repeat';
import type { Commit } from '../line/types';
import { attemptSend } from './attempt';
import { Batcher } from './Batcher';
import { SEND_TIMEOUT_MS, SWEEP_EVERY_MS } from './deadlines';
import { openFeeds } from './feeds';
import { forgetOldReplies } from './inbound';
import { createOverdueSweep } from './overdue';
import type { ClaimedText } from './queue';
import { createRecorder } from './recorder';
import { applyEarlyStatuses, forgetUnmatchedStatuses } from './statuses';

/** The least time between two claims, unless a ready text is waiting. */
const CLAIM_GAP_MS = 20;
const TIDY_EVERY_MS = 60_000;

function entriesCalledIn({ events }: Commit): string[] {
  return events
    .flatMap((event) => (event.name === 'message.updated' ? event.payload.messages : []))
    .filter(({ kind, status }) => kind === 'ready' && status === 'queued')
    .map(({ entryId }) => entryId);
}

/** Sends queued texts. The function it returns stops it, once the sends in flight are recorded. */
export function startSender(context: ServerContext): () => Promise<void> {
  const { db, log, notices } = context;
  const sending = new Map<ClaimedText, Promise<void>>();
  /** Entries whose ready text may be waiting behind a send that was already under way. */
  const justCalled = new Set<string>();
  const claimer = new Batcher(claim);
  const recorder = createRecorder(context, wake);
  const overdue = createOverdueSweep(context, recorder);
  const feeds = openFeeds(context, () => wake(true));
  let lastClaimAt = -Infinity;
  let stopped = false;

  function wake(urgent: boolean): void {
    if (!stopped) claimer.runAfter(urgent ? 0 : lastClaimAt + CLAIM_GAP_MS - performance.now());
  }

  async function send(text: ClaimedText): Promise<void> {
    const outcome = await attemptSend(context, text);
    sending.delete(text);
    overdue.noteOutcome(text.locationId, outcome);
    for (const feed of feeds) feed.noteOutcome?.(text, outcome);
    recorder.record(text.locationId, outcome, text.urgent || justCalled.has(text.entryId));
    wake(text.urgent);
  }

  function countInFlight(): Map<string, number> {
    const inFlight = new Map<string, number>();
    for (const { lane } of sending.keys()) inFlight.set(lane, (inFlight.get(lane) ?? 0) + 1);
    return inFlight;
  }

  async function claim(): Promise<void> {
    if (stopped) return;
    lastClaimAt = performance.now();
    try {
      for (const feed of feeds)
        for (const text of await feed.claim(countInFlight())) sending.set(text, send(text));
    } catch (error) {
      log.error({ err: error }, 'Could not claim texts');
    }
  }

  notices.subscribe('commit', (commit) => {
    if (!commit.textsQueued) return;
    const called = entriesCalledIn(commit);
    for (const entryId of called) {
      justCalled.add(entryId);
      setTimeout(() => justCalled.delete(entryId), SEND_TIMEOUT_MS).unref();
    }
    if (called.length > 0) recorder.hurry(commit.locationId);
    wake(called.length > 0);
  });

  const sweeps = [
    repeat(log, SWEEP_EVERY_MS, async () => {
      wake(false);
      await overdue.run([...sending.keys()].map(({ id }) => id));
    }),
    repeat(log, SWEEP_EVERY_MS, () => applyEarlyStatuses(context)),
    repeat(log, TIDY_EVERY_MS, async () => {
      await forgetUnmatchedStatuses(db);
      await forgetOldReplies(db);
    }),
  ];

  return async () => {
    stopped = true;
    await Promise.all([claimer.runNow(), ...sweeps.map((stop) => stop())]);
    await Promise.all(sending.values());
    await recorder.finish();
  };
}
