import type { Database } from '../../src/db/database';
import { readRooms, type GuestLink, type RoomsSnapshot } from './queries';
import type { RoomState } from './state';

interface Read {
  tokens: string[];
  started: boolean;
  snapshot: Promise<RoomsSnapshot | undefined>;
}

/**
 * Reads rooms for pages that are loading. A location has one read running, and pages that come
 * meanwhile share the next, so a crowd that reloads takes one database connection.
 */
export function createRoomReader(
  db: Database,
): (link: GuestLink) => Promise<RoomState | undefined> {
  const latest = new Map<string, Read>();

  function nextRead(locationId: string): Read {
    const last = latest.get(locationId);
    if (last && !last.started) return last;
    const read: Read = {
      tokens: [],
      started: false,
      snapshot: Promise.allSettled([last?.snapshot])
        .then(() => {
          read.started = true;
          return readRooms(db, locationId, read.tokens);
        })
        .finally(() => {
          if (latest.get(locationId) === read) latest.delete(locationId);
        }),
    };
    latest.set(locationId, read);
    return read;
  }

  return async ({ locationId, token }) => {
    const read = nextRead(locationId);
    read.tokens.push(token);
    return (await read.snapshot)?.rooms.get(token);
  };
}
