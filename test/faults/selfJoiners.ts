import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { newFormKey } from '../../server/guest/join/joinLine';
import { uniquePhone } from '../support/phones';
import { GATEWAY_TOKEN, type Stage } from './stage';

const MOST_PENDING = 5;
const PATIENCE_MS = 3_000;
const RETRY_MS = 200;

/** Guests who join by the form and then text a reply. Each request is repeated until a server takes it. */
export function gatherSelfJoiners({ servers, sql }: Stage, joinUrl: string) {
  const joined: { id: string; phone: string; guestUrl: string | null }[] = [];
  const replies: string[] = [];
  let [pending, turn, isOver] = [0, 0, false];

  async function post(path: string, fields: Record<string, string>) {
    while (!isOver) {
      const answer = await fetch(servers[turn++ % servers.length]!.url + path, {
        method: 'POST',
        body: new URLSearchParams(fields),
        redirect: 'manual',
        signal: AbortSignal.timeout(PATIENCE_MS),
      }).catch(() => undefined);
      await answer?.text().catch(() => {});
      if (answer && answer.status !== 503) return answer;
      await sleep(RETRY_MS);
    }
  }

  const refusals: number[] = [];
  async function joinAndReply() {
    const phone = uniquePhone();
    const join = await post(new URL(joinUrl).pathname, { name: 'Ben', phone, key: newFormKey() });
    if (join?.status !== 303) return join && refusals.push(join.status);
    const { rows } = await sql.query(
      'SELECT id FROM entries WHERE phone = $1 ORDER BY created_at DESC',
      [phone],
    );
    joined.push({ id: rows[0]?.id, phone, guestUrl: join.headers.get('location') });

    const id = randomUUID();
    const reply = await post(`/inbound?token=${GATEWAY_TOKEN}`, { from: phone, body: id, id });
    if (!reply?.ok) return reply && refusals.push(reply.status);
    replies.push(id);
  }

  return {
    ...{ joined, replies, refusals },
    pending: () => pending,
    sendOne() {
      if (pending >= MOST_PENDING) return;
      pending++;
      // So that joins and replies each go to both servers.
      turn++;
      void joinAndReply().finally(() => pending--);
    },
    close: () => void (isOver = true),
  };
}
