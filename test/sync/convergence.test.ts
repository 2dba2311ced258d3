import { whyNot } from '@turnlark/rules/line/moves';
import { plusMinutes } from '@turnlark/rules/time';
import type { EntryAction, EntryView } from '@turnlark/rules/types/entry';
import type { BulkAnswer } from '@turnlark/rules/types/shift';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { NO_ANSWER } from '@/services/api/ApiError';
import { newBusiness, type Business } from '../support';
import { serverForFile } from '../support/serverForFile';
import { openApp, type App } from './device';

const server = serverForFile();

const FAULTS = {
  mend: ({ network }: App) => network.mend(),
  goOffline: ({ network }: App) => network.setUp(false),
  restart: (app: App) => app.close(),
  loseEvents: ({ network }: App) => (network.carryEvent = () => {}),
  swapEvents: ({ network }: App) => {
    const held: (() => void)[] = [];
    network.carryEvent = (_event, deliver) =>
      held.unshift(deliver) === 2 && held.splice(0).forEach((release) => release());
  },
  loseAnswers: ({ network }: App) =>
    (network.carryCall = (_request, send) => send().then(() => ({ status: NO_ANSWER }))),
};

const choose = <Item>(items: Item[], pick: number) => items[pick % items.length];
const everyone = (app: App) => {
  const { ranked, serving, upcoming, done } = app.line();
  return [...ranked, ...serving, ...upcoming, ...done];
};
/** Half of the bookings are due at once. */
const slot = (app: App, pick: number) => plusMinutes(app.engine.clock.now(), pick % 2 ? 10 : 120);

const act = (action: EntryAction) => (app: App, pick: number) => {
  const allowed = everyone(app).filter((entry) => !whyNot(entry, action, app.engine.clock.now()));
  const entry = choose(allowed, pick);
  return entry && app.actions.act(entry, action);
};

/** Each gives undefined if the line has nobody to do it to. */
const EDITS = {
  add: (app: App, pick: number) => app.add(`Guest ${pick}`),
  book: (app: App, pick: number) => app.add(`Booking ${pick}`, { appointmentAt: slot(app, pick) }),
  reschedule: (app: App, pick: number) => {
    const entry = choose(app.line().upcoming, pick);
    return entry && app.actions.edit(entry, { appointmentAt: slot(app, pick) });
  },
  resize: (app: App, pick: number) => {
    const entry = choose(everyone(app), pick);
    const notes = app.engine.services.newId();
    return entry && app.actions.edit(entry, { partySize: pick + 1, notes });
  },
  moveFirst: (app: App, pick: number) => {
    const entry = choose(app.line().ranked.slice(1), pick);
    return entry && app.actions.move(entry, null);
  },
  moveBack: (app: App, pick: number) => {
    const [first, ...others] = app.line().ranked;
    const anchor = choose(others, pick);
    return anchor && app.actions.move(first!, anchor.id);
  },
  serve: act('serve'),
  cancel: act('cancel'),
  restore: act('restore'),
  moreTime: act('moreTime'),
  start: act('start'),
  arrive: act('arrive'),
  bulk: (app: App, pick: number) => {
    const entries = everyone(app).filter((_entry, index) => (index + pick) % 2 === 0);
    const action = choose<EntryAction>(['serve', 'cancel', 'restore'], pick)!;
    return entries.length > 0 ? app.actions.bulk(entries, action) : undefined;
  },
};

const keyOf = <Table extends object>(table: Table) =>
  fc.constantFrom(...(Object.keys(table) as (keyof Table)[]));

const step = fc.record({
  device: fc.nat(2),
  fault: fc.oneof(keyOf(FAULTS), fc.constantFrom(null, null, 'mend' as const)),
  edit: keyOf(EDITS),
  pick: fc.nat(20),
});

async function expectServersLine(business: Business, apps: App[]) {
  const [line, history] = await Promise.all([business.readLine(), business.readLine('done')]);
  const stored = (entries: EntryView[]) => entries.map(({ position, guestUrl, ...entry }) => entry);
  for (const app of apps) {
    const { ranked, serving, upcoming, done } = app.line();
    expect([ranked, serving, upcoming, done]).toMatchObject(
      [line.entries, line.serving, line.upcoming, history.entries].map(stored),
    );
  }
}

/** Holds the edits that each device made against the server's answers and its audit trail. */
async function expectEachOnce(business: Business, opened: App[], madeBy: Set<string>[]) {
  const writes = opened
    .flatMap(({ network }) => network.answers)
    .map(({ request, response }) => ({
      key: request.idempotencyKey!,
      route: request.route,
      ...response,
    }))
    .filter(({ key }) => key);
  const sent = [
    ...new Set(writes.filter(({ route }) => route !== 'actInBulk').map(({ key }) => key)),
  ];
  for (const made of madeBy) expect(sent.filter((key) => made.has(key))).toEqual([...made]);
  expect(sent).toHaveLength(madeBy.flatMap((made) => [...made]).length);

  const taken = new Map(
    writes.filter(({ status }) => status < 300).map((write) => [write.key, write]),
  );
  const refused = sent.filter((key) => !taken.has(key));
  expect(opened.flatMap((app) => app.notices)).toHaveLength(refused.length);

  const stored = await Promise.all(
    everyone(opened.at(-1)!).map(({ id }) => business.readEntry(id)),
  );
  const audited = stored.flatMap(({ history }) => history.map(({ action }) => action));
  const changes = [...taken.values()].flatMap(({ route, body }) =>
    Array(route === 'actInBulk' ? (body as BulkAnswer).done : 1).fill(route),
  );
  const moves = changes.filter((route) => route === 'moveEntry').length;
  expect(audited.filter((action) => action !== 'admit' && action !== 'move')).toHaveLength(
    changes.length - moves,
  );
  // A move to where the guest already is leaves no trace.
  expect(audited.filter((action) => action === 'move').length).toBeLessThanOrEqual(moves);
}

test("three devices on a bad network end with the server's line, no edit lost or doubled", async () => {
  const shift = fc.noBias(fc.array(step, { minLength: 60, maxLength: 60 }));
  const property = fc.asyncProperty(shift, async (steps) => {
    const business = await newBusiness(server);
    const apps = await Promise.all([0, 1, 2].map(() => openApp(server, business)));
    const opened = [...apps];
    const madeBy = apps.map(() => new Set<string>());

    for (const { device, fault, edit, pick } of steps) {
      if (fault) FAULTS[fault](apps[device]!);
      if (fault === 'restart') {
        const { disk, network } = apps[device]!;
        apps[device] = await openApp(server, business, { disk, offline: !network.isUp });
        opened.push(apps[device]);
      }
      const app = apps[device]!;
      const stopNoting = app.engine.store.subscribe(() =>
        app.pending().forEach(({ id }) => madeBy[device]!.add(id)),
      );
      await (EDITS[edit](app, pick) ?? EDITS.add(app, pick));
      stopNoting();
      // Lets requests and events interleave with the steps.
      await business.readLine();
    }

    apps.forEach(({ network }) => network.mend());
    await Promise.all(apps.map((app) => app.sent()));
    apps.forEach(({ network }) => network.wake());
    await vi.waitFor(() => expectServersLine(business, apps), 20_000);
    await expectEachOnce(business, opened, madeBy);
    apps.forEach((app) => app.close());
  });
  await fc.assert(property, { seed: 7, numRuns: 3, endOnFailure: true });
});
