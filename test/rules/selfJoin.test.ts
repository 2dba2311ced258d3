import { expect, test } from 'vitest';
import { memoryLine, refusalOf } from './memoryLine';

test('joining again adds nothing and texts the link, throttled', () => {
  const line = memoryLine();
  const [id] = line.join('Lucía').entryIds;
  expect(line.join('lucia')).toEqual({ entryIds: [id], repeated: true });
  line.join('LUCÍA');
  expect(line.names()).toEqual(['Lucía']);
  expect(line.texts(id).map((text) => text.kind)).toEqual(['join', 'link']);
});

test("joining marks today's booking as arrived, and leaves next week's alone", () => {
  const line = memoryLine();
  const today = line.add('Ana', { appointmentAt: '2027-03-01T16:00' });
  const nextWeek = line.add('Ben', { appointmentAt: '2027-03-08T16:00' });
  expect(line.join('Ana').repeated).toBe(true);
  expect(line.join('Ben').repeated).toBeUndefined();
  expect(line.get(today).arrivedAt).toBe(line.now);
  expect(line.get(nextWeek).joinedAt).toBeNull();
});

test('a phone holds four places, or one where the location says so', () => {
  const line = memoryLine();
  for (const name of ['A', 'B', 'C', 'D']) line.join(name);
  expect(refusalOf(() => line.join('E'))).toBe('placesPerPhone');
  expect(refusalOf(() => line.add('E'))).toBeNull();

  const event = memoryLine({ onePlacePerPhone: true });
  event.join('A');
  expect(refusalOf(() => event.join('B'))).toBe('onePlacePerPhone');
});

test('self-joined foreign numbers get 100 texts a day', () => {
  const line = memoryLine();
  const textOf = (serial) => line.texts(line.join('A', `+447400123${serial}`).entryIds[0])[0];
  for (let serial = 100; serial < 200; serial++) expect(textOf(serial).status).toBe('queued');
  expect(textOf(200)).toMatchObject({ status: 'failed', failure: 'foreignLimit' });
  line.wait(24 * 60);
  expect(textOf(201).status).toBe('queued');
});
