import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import getPort from 'get-port';
import { onTestFinished } from 'vitest';
import { GATEWAY_TOKEN } from './server';
import { waitUntil } from './waitUntil';

const BEARERBOX = '/usr/sbin/bearerbox';
const SMSBOX = '/usr/sbin/smsbox';
const FAKESMSC = '/usr/lib/kannel/test/fakesmsc';
const HOST = '127.0.0.1';
const OUR_NUMBER = '12025550100';
const PASSWORD = 'only for tests';

export const hasKannel = [BEARERBOX, SMSBOX, FAKESMSC].every((program) => existsSync(program));

function run(program: string, args: string[]) {
  const child = spawn(program, args);
  const exited = once(child, 'exit');
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exited;
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', (chunk) => (output += chunk));
  const until = (check: () => unknown) =>
    waitUntil(() => {
      if (child.exitCode !== null) throw new Error(`${program} ended:\n${output}`);
      return check();
    });
  return { stdin: child.stdin, output: () => output, until };
}

async function listensOnLoopbackOnly(port: number) {
  const hex = port.toString(16).toUpperCase().padStart(4, '0');
  const sockets = await readFile('/proc/net/tcp', 'utf8');
  const address = new RegExp(`(\\w{8}):${hex} 0{8}:0000 0A`).exec(sockets)?.[1];
  if (address && address !== '0100007F')
    throw new Error(`Kannel opened port ${port} to the network`);
  return address !== undefined;
}

function bytesOf(urlEncoded: string) {
  const latin1 = urlEncoded
    .replaceAll('+', ' ')
    .replace(/%(..)/g, (_escape, hex) => String.fromCharCode(parseInt(hex, 16)));
  return Buffer.from(latin1, 'latin1');
}

/** Puts the parts that fakesmsc printed together, as a phone would. */
function readTexts(output: string, phone: string) {
  const texts: string[] = [];
  const parts = output.matchAll(/Got message \d+: <\S+ (\S+) (?:udh (\S+) )?(\S+) (.*)>$/gm);
  for (const [, to, header, type, content = ''] of parts) {
    if (to !== phone) continue;
    const bytes = type === 'text' ? Buffer.from(content) : bytesOf(content);
    // fakesmsc does not print a part's coding, but only UCS-2 has zero bytes.
    const text = bytes.includes(0) ? bytes.swap16().toString('utf16le') : bytes.toString();
    const continues = header !== undefined && bytesOf(header).at(-1) !== 1;
    texts.push(continues ? texts.pop() + text : text);
  }
  return texts;
}

/** Kannel with the sample configuration, on free loopback ports, for as long as the running test. */
export async function startKannel(publicUrl: string) {
  const folder = await mkdtemp(join(tmpdir(), 'turnlark-kannel-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await Promise.all(['store', 'dlr'].map((name) => mkdir(join(folder, name))));
  const free = () => getPort({ host: HOST });
  const [admin, boxes, sendsms, carrier] = [await free(), await free(), await free(), await free()];
  const ours: Record<string, string | number> = {
    13000: admin,
    13001: boxes,
    13013: sendsms,
    10000: carrier,
    '/var/spool/kannel': folder,
    YOUR_ADMIN_PASSWORD: PASSWORD,
    YOUR_KANNEL_PASSWORD: PASSWORD,
    YOUR_PUBLIC_URL: publicUrl,
    YOUR_GATEWAY_TOKEN: GATEWAY_TOKEN,
  };
  const sample = await readFile('gateways/kannel.conf', 'utf8');
  const config = join(folder, 'kannel.conf');
  await writeFile(
    config,
    sample.replace(new RegExp(Object.keys(ours).join('|'), 'g'), (word) => String(ours[word])),
  );

  const bearerbox = run(BEARERBOX, [config]);
  for (const port of [admin, carrier, boxes])
    await bearerbox.until(() => listensOnLoopbackOnly(port));
  const smsbox = run(SMSBOX, [config]);
  await smsbox.until(() => listensOnLoopbackOnly(sendsms));
  await smsbox.until(() => smsbox.output().includes('Connected to bearerbox'));
  const phones = run(FAKESMSC, ['-H', HOST, '-r', String(carrier), '-i', '0']);
  await phones.until(() => bearerbox.output().includes('Fakesmsc client connected'));

  return {
    environment: {
      KANNEL_URL: `http://${HOST}:${sendsms}`,
      KANNEL_PASSWORD: PASSWORD,
      KANNEL_FROM: OUR_NUMBER,
    },
    textsTo: (phone: string) => readTexts(phones.output(), phone),
    reply: (phone: string, text: string) =>
      phones.stdin.write(`${phone} ${OUR_NUMBER} text ${text}\n`),
    replyInUcs2(phone: string, text: string) {
      const encoded = Buffer.from(text, 'utf16le').swap16().toString('hex').replace(/../g, '%$&');
      phones.stdin.write(`${phone} ${OUR_NUMBER} ucs2 ${encoded}\n`);
    },
  };
}
