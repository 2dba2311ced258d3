import { isDeepStrictEqual } from 'node:util';
import { whyForbidden } from '@turnlark/rules/access';
import type { StaffEventPayloads } from '@turnlark/rules/types/line';
import type { ExtendedError, Socket } from 'socket.io';
import { authorize, readSignedIn, type Caller, type ScopedLocation } from '../auth/access';
import type { ServerContext } from '../context';
import { asRefusal, statusOf } from '../http/errors';

const PERMISSION = 'runLine';

type Watcher = Caller & { location: ScopedLocation };

export function watcherOf(socket: Socket): Watcher {
  return socket.data as Watcher;
}

/** Resolves to the error that turns the socket away, if any. */
export async function admitStaff(
  context: ServerContext,
  socket: Socket,
): Promise<ExtendedError | undefined> {
  try {
    const { token, locationId: id }: Record<string, unknown> = socket.handshake.auth;
    socket.data = await authorize(context, {
      token,
      permission: PERMISSION,
      scope: 'location',
      id,
    });
    return undefined;
  } catch (err) {
    const refusal = asRefusal(err);
    const status = statusOf(refusal);
    if (status >= 500) context.log.error({ err }, 'A socket could not be checked');
    return Object.assign(new Error(refusal?.problem.code ?? 'unexpected'), { data: { status } });
  }
}

/** On this event a device reads its role and its locations again. */
export function askToRefresh(socket: Socket): void {
  const payload: StaffEventPayloads['location.updated'] = {
    locationId: watcherOf(socket).location.id,
  };
  if (socket.connected) socket.emit('location.updated', payload);
}

/** Drops the sockets that would no longer be let in, and tells those whose member has changed. */
export async function recheckAccess({ db }: ServerContext, sockets: Socket[]): Promise<void> {
  if (sockets.length === 0) return;
  const callers = await readSignedIn(
    db,
    sockets.map((socket) => watcherOf(socket).tokenHash),
  );
  for (const socket of sockets) {
    const { tokenHash, location, member } = watcherOf(socket);
    const caller = callers.get(tokenHash);
    if (!caller || whyForbidden({ ...caller, location }, PERMISSION)) socket.disconnect(true);
    else if (!isDeepStrictEqual(caller.member, member)) {
      socket.data = { ...caller, location };
      askToRefresh(socket);
    }
  }
}
