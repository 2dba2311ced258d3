import { auditChanges, auditGuests, auditTexts, countWrongClients, watchTexts } from './audit';
import { startLoad, type Load } from './load';
import { eventually, type Stage } from './stage';

export const TEXT_DEADLINE_S = 30;

/** Breaks something and puts it right again. */
export type Fault = (stage: Stage, load: Load) => Promise<void>;

async function runsJobs({ sql }: Stage) {
  const { rows } = await sql.query(`SELECT id FROM graphile_worker.add_job('deleteExpired')`);
  const left = () => sql.query('SELECT FROM graphile_worker.jobs WHERE id = $1', [rows[0].id]);
  await eventually(async () => (await left()).rowCount === 0);
}

/** Plays faults under load, each once the last is recovered from, and counts what came of them. */
export async function play(stage: Stage, faults: Fault[]) {
  const countCrashes = () => stage.servers.reduce((sum, server) => sum + server.crashes(), 0);
  const earlierCrashes = countCrashes();
  const load = await startLoad(stage);
  const waits = watchTexts(stage, load);
  const isSettled = async () =>
    (await auditTexts(stage, load)).queued + (await countWrongClients(stage, load)) === 0;
  try {
    await load.isLive();
    for (const fault of faults) {
      await fault(stage, load);
      await load.isLive();
    }
    load.pause();
    await eventually(() => load.hosts.every((host) => host.pending().length === 0));
    await eventually(() => load.guests.pending() === 0);
    await runsJobs(stage);
    // What never settles is counted below.
    await eventually(isSettled).catch(() => {});

    const changes = await auditChanges(stage, load);
    const guests = await auditGuests(stage, load);
    const texts = await auditTexts(stage, load);
    return {
      changes: changes.acknowledged + guests.acknowledged,
      clients: load.hosts.length + load.rooms.size + load.displays.length,
      textsSent: texts.sent,
      textsFailed: texts.failed,
      slowestTextS: Math.max(0, ...waits.seconds()),
      harm: {
        'Acknowledged changes lost': changes.lost + guests.lost,
        'Changes stored twice': changes.storedTwice + guests.storedTwice,
        'Joins and replies refused': guests.refused,
        'Texts that reached the gateway twice': texts.sentTwice,
        'Texts shown as sent that never reached it': texts.lost,
        'Texts dropped or never queued': waits.dropped.size + texts.neverQueued,
        'Texts neither sent nor failed in time': waits
          .seconds()
          .filter((seconds) => seconds > TEXT_DEADLINE_S).length,
        'Clients left with a wrong line': await countWrongClients(stage, load),
        'Answers with status 500': changes.serverErrors,
        'Server crashes': countCrashes() - earlierCrashes,
      },
    };
  } finally {
    waits.stop();
    load.close();
  }
}

export type Findings = Awaited<ReturnType<typeof play>>;
