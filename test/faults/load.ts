import { newBusiness } from '../support/business';
import { openHost } from './host';
import { openDisplay, openRoom } from './screens';
import { gatherSelfJoiners } from './selfJoiners';
import type { ServerProcess } from './serverProcess';
import { eventually, type Stage } from './stage';

const TAP_EVERY_MS = 80;
const JOIN_EVERY_MS = 300;

/** A new business with guests joining, every waiting room open, and a host and a display on each server. */
export async function startLoad(stage: Stage) {
  const { servers, webhooks } = stage;
  const business = await newBusiness(servers[0]!, { joinsPerAddress: 20_000 });
  await business.api.call('setWebhook', { id: business.locationId, input: { url: webhooks.url } });
  const hosts = await Promise.all(servers.map((server) => openHost(server, business)));
  const displays = servers.map((server) => openDisplay(server, business.location.displayUrl));
  const guests = gatherSelfJoiners(stage, business.location.joinUrl);
  const rooms = new Map<string, ReturnType<typeof openRoom>>();
  let isPaused = false;

  function keepRoomsOpen() {
    for (const guest of [...hosts.flatMap((host) => host.storedGuests()), ...guests.joined]) {
      if (rooms.has(guest.id)) continue;
      rooms.set(guest.id, openRoom(servers[rooms.size % servers.length]!, guest.guestUrl));
    }
    // As the page does when the server has turned it away.
    for (const { socket } of [...rooms.values(), ...displays]) if (!socket.active) socket.connect();
  }

  const pace = setInterval(() => {
    if (!isPaused) for (const host of hosts) void host.tap();
    keepRoomsOpen();
  }, TAP_EVERY_MS);
  const arrivals = setInterval(() => isPaused || guests.sendOne(), JOIN_EVERY_MS);

  return {
    ...{ business, hosts, guests, rooms, displays },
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
      clearInterval(arrivals);
      guests.close();
      for (const host of hosts) host.close();
      for (const { socket } of [...rooms.values(), ...displays]) socket.disconnect();
    },
  };
}

export type Load = Awaited<ReturnType<typeof startLoad>>;
