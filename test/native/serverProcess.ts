import axios from 'axios';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import type { SentText } from '../../dev/standIns/gateway';

/** The real server, in a process of its own since it cannot load under React Native's preset. */
export async function startServerProcess() {
  const child = fork(require.resolve('./serverMain'), { execArgv: ['--import', 'tsx'] });
  const exited = once(child, 'exit');
  const [started] = await Promise.race([once(child, 'message'), exited]);
  if (!started?.url) throw new Error('The server did not start');
  const { url, gatewayToken } = started as { url: string; gatewayToken: string };

  async function sent() {
    child.send('sent');
    return (await once(child, 'message'))[0] as { texts: SentText[]; mails: unknown[] };
  }

  /** Waits for a mail with a link under this path. */
  async function mailedToken(path: string): Promise<string> {
    const mails = JSON.stringify((await sent()).mails);
    return new RegExp(`/${path}/([\\w-]+)`).exec(mails)?.[1] ?? mailedToken(path);
  }

  return {
    url,
    sentTexts: async () => (await sent()).texts,
    mailedToken,
    reply: (from: string, body: string) =>
      axios.post(`${url}/inbound`, { from, body }, { params: { token: gatewayToken } }),
    async close() {
      child.disconnect();
      await exited;
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
