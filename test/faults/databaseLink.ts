import { connect, createServer, type Socket } from 'node:net';
import pg from 'pg';
import { listen } from './listen';

/** How PostgreSQL's message that names a connection's backend begins. */
const BACKEND_KEY = Buffer.from('K\0\0\0\x0c');

interface Wire {
  near: Socket;
  far?: Socket;
  pid?: number;
  /** Nothing passes any more, not even word that one end has closed. */
  isSilent?: boolean;
}

/** The network between one server and PostgreSQL, as a proxy that can be made to fail. */
export async function openDatabaseLink(databaseUrl: string) {
  const { host, port, user = '', password, database } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const wires = new Set<Wire>();
  let newcomers: 'pass' | 'wait' | 'fail' = 'pass';
  let onCommit: (() => void) | undefined;

  function putThrough(wire: Wire) {
    const { near } = wire;
    const far = (wire.far = connect(target).setNoDelay());
    far.on('error', () => {});
    far.on('close', () => wire.isSilent || near.end());
    near.on('close', () => wire.isSilent || far.end());
    far.on('data', (bytes) => {
      if (!wire.pid && bytes.includes(BACKEND_KEY))
        wire.pid = bytes.readInt32BE(bytes.indexOf(BACKEND_KEY) + BACKEND_KEY.length);
      if (!wire.isSilent) near.write(bytes);
    });
    near.on('data', (bytes) => {
      if (wire.isSilent) return;
      far.write(bytes);
      if (onCommit && bytes.includes('COMMIT')) onCommit();
    });
  }

  const proxy = await listen(
    createServer({ noDelay: true }, (near) => {
      if (newcomers === 'fail') return void near.resetAndDestroy();
      const wire: Wire = { near };
      wires.add(wire);
      near.on('close', () => wire.isSilent || wires.delete(wire));
      if (newcomers === 'pass') putThrough(wire);
    }),
  );
  const login = [user, password ?? ''].map(encodeURIComponent).join(':');

  function cut() {
    newcomers = 'fail';
    for (const { near, far } of wires) for (const end of [near, far]) end?.destroy();
    wires.clear();
  }

  return {
    url: `postgres://${login}@${proxy.address}/${database}`,
    pids: () => [...wires].flatMap(({ pid, isSilent }) => (pid && !isSilent ? pid : [])),
    /** Whether the server still believes in a connection that leads nowhere. */
    hasDeadWire: () => [...wires].some(({ near, isSilent }) => isSilent && !near.destroyed),
    /** Resolves when a COMMIT is on its way, and before its answer is. */
    nextCommit: () => new Promise<void>((resolve) => (onCommit = resolve)),
    cut,
    /** Open connections go silent for good, and new ones hang until the link is mended. */
    blackHole() {
      newcomers = 'wait';
      for (const wire of wires) wire.isSilent = true;
    },
    silence(pids: number[]) {
      for (const wire of wires) wire.isSilent ||= pids.includes(wire.pid ?? 0);
    },
    mend() {
      newcomers = 'pass';
      for (const wire of wires) {
        if (wire.isSilent) wire.far?.destroy();
        else if (!wire.far) putThrough(wire);
      }
    },
    close() {
      cut();
      proxy.close();
    },
  };
}
