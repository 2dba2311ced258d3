import { whyNot } from '@turnlark/rules/line/moves';
import type { Entry } from '@turnlark/rules/types/entry';
import fc from 'fast-check';
import { beforeAll, expect, test, vi } from 'vitest';
import { NO_ANSWER } from '@/services/api/ApiError';
import { newBusiness, startTestServer, type TestServer } from '../support';
import { openApp, type App } from './device';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

const FAULTS = {
  mend: ({ network }: App) => network.mend(),
  goOffline: ({ network }: App) => network.setUp(false),
  loseEvents: ({ network }: App) => (network.carryEvent = () => {}),
  swapEvents: ({ network }: App) => {
    const held: (() => void)[] = [];
    network.carryEvent = (_event, deliver) =>
      held.unshift(deliver) === 2 && held.splice(0).forEach((release) => release());
  },
  loseAnswers: ({ network }: App) =>
    (network.carryCall = (_request, send) => send().then(() => ({ status: NO_ANSWER }))),
};

const step = fc.record({
  device: fc.nat(2),
  fault: fc.option(fc.constantFrom(...(Object.keys(FAULTS) as (keyof typeof FAULTS)[])), {
    freq: 2,
  }),
  edit: fc.constantFrom('add', 'resize', 'serve', 'cancel', 'restore', 'moreTime', 'start'),
  pick: fc.nat(20),
});

const summary = (entries: Entry[]) =>
  entries.map(({ id, status, partySize, extraTimeMin, lastMessageStatus }) =>
    [id, status, partySize, extraTimeMin, lastMessageStatus].join(),
  );

test("three devices on a bad network end with the server's line, no edit lost or doubled", async () => {
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 40, maxLength: 40 }),
    async (steps) => {
      const business = await newBusiness(server);
      const apps = await Promise.all([0, 1, 2].map(() => openApp(server, business)));
      const addedIds: string[] = [];

      for (const { device, fault, edit, pick } of steps) {
        const app = apps[device]!;
        if (fault) FAULTS[fault](app);
        const { ranked, serving, done } = app.line();
        const candidates = [...ranked, ...serving, ...done].filter(
          (entry) =>
            edit !== 'add' &&
            !whyNot(entry, edit === 'resize' ? 'serve' : edit, app.engine.clock.now()),
        );
        const entry = candidates[pick % candidates.length];
        if (!entry || edit === 'add') addedIds.push((await app.add(`Guest ${addedIds.length}`)).id);
        else if (edit === 'resize')
          await app.actions.edit(entry, {
            partySize: pick + 1,
            notes: app.engine.services.newId(),
          });
        else await app.actions.act(entry, edit);
        // Lets requests and events interleave with the steps.
        await business.readLine();
      }

      for (const { network } of apps) {
        network.mend();
        network.wake();
      }
      await Promise.all(apps.map((app) => app.sent()));
      await vi.waitFor(async () => {
        const [line, history] = await Promise.all([business.readLine(), business.readLine('done')]);
        for (const app of apps) {
          const { ranked, serving, done } = app.line();
          expect([ranked, serving, done].map(summary)).toEqual(
            [line.entries, line.serving, history.entries].map(summary),
          );
        }
      }, 20_000);

      const stored = await Promise.all(addedIds.map(business.readEntry));
      const applied = stored.flatMap(({ history }) => history);
      const refused = apps.flatMap((app) => app.notices);
      expect(applied.length + refused.length).toBe(steps.length);
      apps.forEach((app) => app.close());
    },
  );
  await fc.assert(property, { seed: 7, numRuns: 4, endOnFailure: true });
});
