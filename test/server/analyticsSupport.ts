import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect } from 'vitest';
import type { TestServer } from '../support';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

const drawnVisit = fc.record({
  // Every zone's hours and days begin on a quarter of an hour, so many times sit on or beside one.
  quarter: fc.integer({ min: -6 * 96, max: 3 * 96 }),
  nudge: fc.oneof(fc.constantFrom(0, -1), fc.nat(15 * MINUTE)),
  wait: fc.oneof(fc.constantFrom(0, 15 * MINUTE), fc.nat(90 * MINUTE), fc.nat(2 * DAY)),
  service: fc.option(fc.constantFrom(0, 45 * MINUTE, 180 * MINUTE)),
  status: fc.constantFrom(
    'served',
    'served',
    'served',
    'cancelled',
    'no_show',
    'waiting',
    'serving',
  ),
  booked: fc.constantFrom(true, false, false, false),
  source: fc.constantFrom('staff', 'qr', 'link', 'kiosk', 'import', 'api'),
  partySize: fc.integer({ min: 1, max: 9 }),
  quote: fc.option(fc.constantFrom(0, 7.5, 15, 40)),
  thread: fc.array(
    fc.constantFrom('delivered', 'delivered', 'sent', 'failed', 'skipped', 'received', 'received'),
    { maxLength: 5 },
  ),
});

/** Visits from six days before a date to three days after it. */
export function randomVisits(seed: number, around: string, tz: string) {
  return fc.sample(drawnVisit, { seed, numRuns: 900, unbiased: true }).map((drawn) => {
    const { status, wait, service } = drawn;
    const came = Date.parse(around) + drawn.quarter * 15 * MINUTE + drawn.nudge;
    const seen = status === 'served' || status === 'serving';
    return {
      ...drawn,
      id: randomUUID(),
      tz,
      joined: drawn.booked && !seen ? null : new Date(came),
      started: status === 'serving' || (seen && service !== null) ? new Date(came + wait) : null,
      served: status === 'served' ? new Date(came + wait + (service ?? 0)) : null,
      cancelled: status === 'cancelled' || status === 'no_show' ? new Date(came + wait) : null,
      texts: drawn.thread.map((outcome, index) => ({
        outcome,
        at: new Date(came + index * 15 * MINUTE),
      })),
    };
  });
}

export async function storeVisits({ context }: TestServer, locationId: string, visits: object[]) {
  await context.db.rows(
    `WITH visits AS (
       SELECT * FROM json_to_recordset($2) AS sent(id uuid, status text, source text, "partySize" int, quote float8,
         booked boolean, joined timestamptz, started timestamptz, served timestamptz, cancelled timestamptz, texts json)
     ), stored AS (
       INSERT INTO entries (id, location_id, kind, source, status, name, party_size, sort_key, quoted_min,
         joined_at, started_at, served_at, cancelled_at)
       SELECT id, $1, CASE WHEN booked THEN 'appointment' ELSE 'walkin' END, source, status, 'Ana', "partySize", 0, quote,
         joined, started, served, cancelled FROM visits
     )
     INSERT INTO messages (id, location_id, entry_id, direction, kind, channel, body, status, created_at)
     SELECT gen_random_uuid(), $1, id, CASE outcome WHEN 'received' THEN 'in' ELSE 'out' END,
       CASE outcome WHEN 'received' THEN 'reply' ELSE 'custom' END, 'sms', 'Hello', outcome, at
     FROM visits, json_to_recordset(texts) AS thread(outcome text, at timestamptz)`,
    [locationId, JSON.stringify(visits)],
  );
}

const clocks = {};
/** As "2026-03-08 19:30". */
function onTheWall(time, tz) {
  clocks[tz] ??= new Intl.DateTimeFormat('sv-SE', {
    timeZone: tz,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  return time ? clocks[tz].format(time) : '';
}

const sum = (numbers) => numbers.reduce((a, b) => a + b, 0);
const share = (part, whole) => (whole ? expect.closeTo(part / whole, 3) : null);
const mean = (numbers) => share(sum(numbers), numbers.length);
const waitOf = (visit) => ((visit.started ?? visit.served) - visit.joined) / MINUTE;

/** The documented definitions, one visit at a time and with none of the product's code. */
function plainFigures(visits, days: string[]) {
  const counts = (time, tz) => days.includes(onTheWall(time, tz).slice(0, 10));
  const joined = visits.filter((visit) => counts(visit.joined, visit.tz));
  const served = visits.filter((visit) => counts(visit.served, visit.tz));
  const left = visits.filter((visit) => counts(visit.cancelled, visit.tz));
  const quoted = served.filter(({ quote }) => quote !== null);
  const waits = served.map(waitOf).sort((a, b) => a - b);
  const joinHours = joined.map(
    (visit) => new Date(`${onTheWall(visit.joined, visit.tz).slice(0, 13)}:00Z`),
  );
  const byHour = (times) =>
    Array.from(
      { length: 24 },
      (_, hour) => times.filter((time) => time.getUTCHours() === hour).length,
    );

  const texts = { sent: 0, delivered: 0, failed: 0, replied: 0 };
  for (const visit of visits) {
    const exchanged = visit.texts.filter(
      ({ outcome }) => outcome !== 'failed' && outcome !== 'skipped',
    );
    for (const text of visit.texts) {
      if (['received', 'skipped'].includes(text.outcome) || !counts(text.at, visit.tz)) continue;
      texts.sent++;
      if (text.outcome === 'delivered') texts.delivered++;
      if (text.outcome === 'failed') texts.failed++;
      else if (exchanged[exchanged.indexOf(text) + 1]?.outcome === 'received') texts.replied++;
    }
  }

  const flow = {
    joined: joined.length,
    served: served.length,
    cancelled: left.filter(({ status }) => status === 'cancelled').length,
    noShow: left.filter(({ status }) => status === 'no_show').length,
    averageWaitMin: mean(waits),
    quotedWaitMin: mean(quoted.map(({ quote }) => quote)),
    actualWaitMin: mean(quoted.map(waitOf)),
  };
  const period = {
    from: days[0],
    to: days.at(-1),
    ...flow,
    people: sum(joined.map(({ partySize }) => partySize)),
    medianWaitMin: mean(
      waits.slice(Math.ceil(waits.length / 2) - 1, Math.floor(waits.length / 2) + 1),
    ),
    guestsPerDay: share(joined.length, days.length),
    guestsPerHour: share(joined.length, new Set(joinHours.map(Number)).size),
    withinQuoteRate: share(
      quoted.filter((visit) => waitOf(visit) <= visit.quote).length,
      quoted.length,
    ),
    texts: {
      ...texts,
      deliveredRate: share(texts.delivered, texts.sent),
      failedRate: share(texts.failed, texts.sent),
      repliedRate: share(texts.replied, texts.sent),
    },
  };
  const charts = {
    hours: byHour(joinHours),
    heatmap: [1, 2, 3, 4, 5, 6, 0].map((weekday) =>
      byHour(joinHours.filter((time) => time.getUTCDay() === weekday)),
    ),
    sources: [...new Set(joined.map(({ source }) => source))]
      .sort()
      .map((source) => ({
        source,
        joined: joined.filter((visit) => visit.source === source).length,
      }))
      .sort((a, b) => b.joined - a.joined),
  };
  return { flow, period, charts };
}

/** The whole answer for a date with the day before and the day after it. */
export function plainAnalytics(visits, around: string) {
  const dayAt = (offset) => new Date(Date.parse(around) + offset * DAY).toISOString().slice(0, 10);
  const days = [-1, 0, 1].map(dayAt);
  const { period, charts } = plainFigures(visits, days);
  return {
    ...period,
    ...charts,
    days: days.map((day) => ({ day, ...plainFigures(visits, [day]).flow })),
    previous: plainFigures(visits, [-4, -3, -2].map(dayAt)).period,
  };
}
