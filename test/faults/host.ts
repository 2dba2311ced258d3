import type { Entry, EntryAction, EntryAnswer } from '@turnlark/rules/types/entry';
import { createEngine } from '@/features/sync/engine/createEngine';
import { showLine, withPendingEdits } from '@/features/sync/engine/shownLine';
import { createTabs } from '@/services/tabs/createTabs';
import { selectIsOnline, selectOwnEdits } from '@/store/selectors';
import type { Business } from '../support/business';
import { uniquePhone } from '../support/phones';
import { deviceServices, Network, newDisk } from '../sync/standIns';
import { eventually } from './stage';

const LINE_LENGTH = 12;
/** A host who is this far ahead of the server waits, so a slow machine is never swamped. */
const MOST_PENDING = 20;

/** The staff app's own engine on one server, and someone who works the line with it. */
export async function openHost({ url }: { url: string }, { token, location }: Business) {
  const network = new Network(url);
  const engine = createEngine(deviceServices(network, newDisk(), createTabs()), {
    editRefused: () => {},
    editNotStored: () => {},
  });
  const actions = engine.actionsAt(location);
  const addedIds: string[] = [];
  /** The guests that an event told of, as opposed to a refetch. */
  const announcedIds = new Set<string>();
  network.carryEvent = (event, deliver) => {
    if (event.name === 'entry.created')
      for (const { id } of event.payload.entries) announcedIds.add(id);
    deliver();
  };

  const stops = [engine.start()];
  await eventually(() => engine.store.getState().session.status !== 'loading');
  await engine.session.begin(token);
  stops.push(engine.follow(location.id));

  const pending = () => selectOwnEdits(engine.store.getState());
  function line() {
    const rows = engine.lineOf(location.id).read()?.rows;
    return showLine(withPendingEdits(rows, pending(), location), undefined, location).ranked;
  }

  let taps = 0;
  const oneOf = (guests: Entry[]) => guests[(taps * 7) % guests.length];
  const oneWhoIs = (status: string) => oneOf(line().filter((guest) => guest.status === status));
  const act = (guest: Entry | undefined, action: EntryAction) =>
    guest && actions.act(guest, action);
  const routine: ((anyone?: Entry) => unknown)[] = [
    async () => {
      const { id } = await actions.add({ name: 'Ana', phone: uniquePhone(), partySize: 2 });
      addedIds.push(id);
    },
    () => act(oneWhoIs('waiting'), 'notify'),
    () => act(oneWhoIs('notified'), 'moreTime'),
    (anyone) => anyone && actions.edit(anyone, { notes: `Tap ${taps} at ${url}` }),
    (anyone) => anyone && actions.move(anyone, null),
    () => {
      // Those who joined by the form stay, since a form that is repeated after a visit starts another.
      const added = line().filter(({ source }) => source === 'staff');
      return added.length > LINE_LENGTH && act(added[0], 'serve');
    },
  ];

  const acknowledged = () =>
    network.answers.filter(
      ({ request, response: { status } }) =>
        request.idempotencyKey && status >= 200 && status < 300,
    );

  return {
    ...{ url, network, addedIds, announcedIds, pending, line, acknowledged },
    isOnline: () => selectIsOnline(engine.store.getState()),
    storedGuests: () =>
      acknowledged()
        .filter(({ request }) => request.route === 'addEntry')
        .map(({ response }) => response.body as EntryAnswer),
    async tap() {
      if (pending().length < MOST_PENDING) await routine[taps++ % routine.length]!(oneOf(line()));
    },
    close() {
      for (const stop of stops) stop();
      network.cut();
      engine.queryClient.clear();
    },
  };
}
