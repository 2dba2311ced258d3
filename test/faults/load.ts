import { io } from 'socket.io-client';
import { followRoom, GUEST_NAMESPACE } from '../../server/guest/live/protocol';
import type { RoomState } from '../../server/guest/room/state';
import { tokenOf } from '../server/guestSupport';
import { newBusiness } from '../support/business';
import { openHost } from './host';
import type { ServerProcess } from './serverProcess';
import { eventually, type Stage } from './stage';

const TAP_EVERY_MS = 80;

function openRoom({ url }: ServerProcess, token: string) {
  const socket = io(url + GUEST_NAMESPACE, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelayMax: 1_000,
  });
  const room = { socket, state: undefined as RoomState | undefined };
  followRoom(socket, (state) => (room.state = state));
  return room;
}

/** A new business, with a host tapping away on each server and every guest's waiting room open. */
export async function startLoad({ servers, webhooks }: Stage) {
  const business = await newBusiness(servers[0]!);
  await business.api.call('setWebhook', { id: business.locationId, input: { url: webhooks.url } });
  const hosts = await Promise.all(servers.map((server) => openHost(server, business)));
  const rooms = new Map<string, ReturnType<typeof openRoom>>();
  let isPaused = false;

  function keepRoomsOpen() {
    for (const guest of hosts.flatMap((host) => host.storedGuests())) {
      if (rooms.has(guest.id)) continue;
      rooms.set(guest.id, openRoom(servers[rooms.size % servers.length]!, tokenOf(guest)));
    }
    // As the page does when the server has turned it away.
    for (const { socket } of rooms.values()) if (!socket.active) socket.connect();
  }

  const pace = setInterval(() => {
    if (!isPaused) for (const host of hosts) void host.tap();
    keepRoomsOpen();
  }, TAP_EVERY_MS);

  return {
    ...{ business, hosts, rooms },
    pause: () => void (isPaused = true),
    resume: () => void (isPaused = false),

    /** Waits until a few more changes are acknowledged by each server, but for `stricken`. */
    async goesOn(stricken?: ServerProcess) {
      const working = hosts.filter(({ url }) => url !== stricken?.url);
      const goals = working.map((host) => ({ host, count: host.acknowledged().length + 5 }));
      await eventually(() => goals.every(({ host, count }) => host.acknowledged().length >= count));
    },

    /** Waits until each host has added another guest, and an event has told both hosts of it. */
    async isLive() {
      const marks = hosts.map(({ addedIds }) => ({ addedIds, from: addedIds.length }));
      const isAnnounced = (id: string) => hosts.every((host) => host.announcedIds.has(id));
      await eventually(() =>
        marks.every(({ addedIds, from }) => addedIds.slice(from).some(isAnnounced)),
      );
    },

    close() {
      clearInterval(pace);
      for (const host of hosts) host.close();
      for (const { socket } of rooms.values()) socket.disconnect();
    },
  };
}

export type Load = Awaited<ReturnType<typeof startLoad>>;
