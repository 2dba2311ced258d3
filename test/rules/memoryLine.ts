import { Batch } from '@turnlark/rules/line/Batch';
import { arrangeLine } from '@turnlark/rules/line/order';
import { emptyTally } from '@turnlark/rules/line/tally';
import { LOCATION_DEFAULTS } from '@turnlark/rules/locations';
import { plusMinutes } from '@turnlark/rules/time';

/** A line kept in maps, with a clock that the test moves. */
export function memoryLine(settings = {}, start = '2027-03-01T19:00:00.000Z') {
  const location = {
    id: 'here',
    accountId: 'ours',
    name: 'Harbor Kitchen',
    tz: 'America/Denver',
    country: 'US',
    ...LOCATION_DEFAULTS,
    ...settings,
  };
  let serial = 0;
  const newId = () => String(++serial).padStart(6, '0');

  const line = {
    now: start,
    tally: emptyTally(start, location.tz),
    entries: new Map(),
    messages: new Map(),
    audits: [],
    wait: (minutes) => (line.now = plusMinutes(line.now, minutes)),
    ranked: () => arrangeLine(line.entries.values()).ranked,
    names: () => line.ranked().map((entry) => entry.name),
    get: (id) => line.entries.get(id),
    texts: (id) =>
      [...line.messages.values()].filter((text) => text.entryId === id && text.direction === 'out'),
    run(command) {
      const batch = new Batch(location, line.tally);
      batch.load({ entries: line.entries.values(), messages: line.messages.values(), whole: true });
      const outcome = batch.apply(command, {
        now: line.now,
        actor: 'host',
        newId,
        newSecret: newId,
      });
      const changed = new Set(batch.paceChanges());
      batch.relearnPace([...batch.entries.values()].filter((entry) => !changed.has(entry)));
      const order = arrangeLine(batch.entries.values()).ranked.map((entry) => entry.id);
      batch.settle((entry) => ({
        ...entry,
        position: order.indexOf(entry.id) + 1 || null,
        guestUrl: `https://line.example/w/${entry.guestToken}`,
      }));
      line.tally = batch.changes.tally;
      line.entries = batch.entries;
      line.messages = new Map([...line.messages, ...batch.changes.messages]);
      line.audits.push(...batch.changes.audits);
      return outcome;
    },
    add: (name, more = {}) =>
      line.run({
        type: 'add',
        source: 'staff',
        input: { name, phone: '+12025550123', partySize: 2, ...more },
      }).entryIds[0],
    join: (name, phone = '+12025550123') =>
      line.run({ type: 'selfJoin', source: 'qr', input: { name, phone, partySize: 2 } }),
    act: (entryId, action, more = {}) =>
      line.run({ type: 'act', entryId, input: { action, ...more } }),
    reply: (entryId, body, ambiguous = false) =>
      line.run({ type: 'reply', entryId, body, ambiguous }),
  };
  return line;
}

/** The code a call is refused with, taken from its first bad field if it has one. */
export function refusalOf(call) {
  try {
    call();
  } catch (error) {
    if (!error.problem) throw error;
    return (Object.values(error.fields ?? {})[0] ?? error.problem).code;
  }
  return null;
}
