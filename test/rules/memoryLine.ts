import { arrangeLine } from '@turnlark/rules/line/order';
import { LOCATION_DEFAULTS } from '@turnlark/rules/locations';
import { plusMinutes } from '@turnlark/rules/time';
import { MemoryLine } from '../../dev/memoryApi/MemoryLine';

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

  const surroundings = { publicUrl: 'https://line.example', optedOut: new Set() };
  const line = Object.assign(new MemoryLine(location, start, surroundings), {
    now: start,
    wait: (minutes) => (line.now = plusMinutes(line.now, minutes)),
    ranked: () => arrangeLine(line.entries.values()).ranked,
    names: () => line.ranked().map((entry) => entry.name),
    get: (id) => line.entries.get(id),
    texts: (id) => line.thread(id).filter((text) => text.direction === 'out'),
    run: (command) =>
      line.apply(command, { now: line.now, actor: 'host', newId, newSecret: newId }).outcome,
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
  });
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
