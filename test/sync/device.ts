import type { Entry, EntryAction } from '@turnlark/rules/types/entry';
import type { LocationView } from '@turnlark/rules/types/location';
import { expect, onTestFinished } from 'vitest';
import { createEngine } from '@/features/sync/engine/createEngine';
import { doneQuery } from '@/features/sync/engine/queries';
import {
  lastDueTime,
  showDone,
  showLine,
  withPendingEdits,
} from '@/features/sync/engine/shownLine';
import { createTabs } from '@/services/tabs/createTabs.web';
import { selectOwnEdits, selectOwnRefusals } from '@/store/selectors';
import { uniquePhone, waitUntil } from '../support';
import { deviceServices, Network, newDisk, type Backend } from './standIns';

export const namesOf = (entries: Entry[]) => entries.map((entry) => entry.name);

interface Options {
  disk?: ReturnType<typeof newDisk>;
  offline?: boolean;
}

/** The app's engine as the screens use it, signed in and following the location's line. */
export async function openApp(
  server: { url: string } | Backend,
  { token, location }: { token: string; location: LocationView },
  { disk = newDisk(), offline = false }: Options = {},
) {
  const network = new Network('url' in server ? server.url : server);
  network.isUp = !offline;
  const channel = new BroadcastChannel(disk.id);
  const turn = {
    getItem: (key: string) => disk.storage.get(key) ?? null,
    setItem: (key: string, value: string) => void disk.storage.set(key, value),
    removeItem: (key: string) => void disk.storage.delete(key),
  };
  const notices: string[] = [];
  const engine = createEngine(deviceServices(network, disk, createTabs(turn, channel)), {
    editRefused: ({ name }, { code }) => notices.push(`${name}: ${code}`),
    editNotStored: () => notices.push('not stored'),
  });
  const stops = [engine.start(), () => network.cut()];
  const close = () => stops.splice(0).forEach((stop) => stop());
  onTestFinished(close);

  const session = () => engine.store.getState().session;
  const pending = () => selectOwnEdits(engine.store.getState());
  const cached = () => engine.lineOf(location.id).read();
  const actions = engine.actionsAt(location);

  function line() {
    const edited = withPendingEdits(cached()?.rows, pending(), location);
    const shown = showLine(edited, lastDueTime(edited, engine.clock.now()), location);
    const { queryKey } = doneQuery(engine.services.api, location.id);
    return { ...shown, done: showDone(shown, engine.queryClient.getQueryData(queryKey)) };
  }

  function guest(name: string) {
    const { byId, done } = line();
    return [...byId.values(), ...done].find((entry) => entry.name === name)!;
  }

  await waitUntil(() => session().status !== 'loading');
  if (engine.session.token() !== token) await engine.session.begin(token);
  const connected = new Promise<void>((resolve) => network.on('event', resolve));
  stops.push(engine.follow(location.id));
  if (!offline) await connected;
  await waitUntil(() => !engine.queryClient.isFetching());

  return {
    ...{ engine, network, disk, notices, actions, session, pending, cached, line, guest, close },
    refused: () => selectOwnRefusals(engine.store.getState()),
    waiting: () => namesOf(line().ranked),
    add: (name: string, more = {}) =>
      actions.add({ name, phone: uniquePhone(), partySize: 2, ...more }),
    act: (name: string, action: EntryAction) => actions.act(guest(name), action),
    sent: () => expect.poll(pending).toEqual([]),
    calls: (route: string) => network.requests.filter((request) => request.route === route),
  };
}

export type App = Awaited<ReturnType<typeof openApp>>;
