import { expect, test } from 'vitest';
import { memoryLine, refusalOf } from './memoryLine';

const move = (line, entryId, afterId) => line.run({ type: 'move', entryId, input: { afterId } });

test('a booking waits outside, ranks by its time once arrived, and goes to the top when due', () => {
  const line = memoryLine();
  const booking = line.add('Booked', { appointmentAt: '2027-03-01T13:00' });
  line.add('Ana');
  expect(line.names()).toEqual(['Ana']);
  line.act(booking, 'arrive');
  line.wait(44);
  line.add('Ben');
  line.run({ type: 'tick' });
  expect(line.names()).toEqual(['Ana', 'Ben', 'Booked']);
  line.wait(1);
  line.run({ type: 'tick' });
  expect(line.names()).toEqual(['Booked', 'Ana', 'Ben']);
  line.run({ type: 'edit', entryId: booking, input: { appointmentAt: '2027-03-02T13:00' } });
  expect(line.names()).toEqual(['Ana', 'Ben']);
});

test('a booking in the past, or at a time the clocks skip, is refused', () => {
  const line = memoryLine();
  expect(refusalOf(() => line.add('', { appointmentAt: '2027-03-01T11:59' }))).toBe(
    'bookingInPast',
  );
  expect(refusalOf(() => line.add('', { appointmentAt: '2027-03-14T02:30' }))).toBe(
    'timeDoesNotExist',
  );
});

test('an emergency can pass a due appointment, and stays ahead of the next one', () => {
  const line = memoryLine();
  line.add('First booking', { appointmentAt: '2027-03-01T12:10' });
  line.add('Second booking', { appointmentAt: '2027-03-01T12:20' });
  move(line, line.add('Emergency'), null);
  expect(line.audits.at(-1)).toMatchObject({
    action: 'move',
    actor: 'host',
    detail: { from: 2, to: 1 },
  });
  line.wait(5);
  line.run({ type: 'tick' });
  expect(line.names()).toEqual(['Emergency', 'First booking', 'Second booking']);
});

test('a drag behind a guest who has gone is refused', () => {
  const line = memoryLine();
  const [ana, ben] = ['Ana', 'Ben', 'Cy'].map((name) => line.add(name));
  line.act(ben, 'serve');
  expect(refusalOf(() => move(line, ana, ben))).toBe('anchorGone');
  expect(line.names()).toEqual(['Ana', 'Cy']);
});

test('later walk-ins do not pass a guest who was dragged just ahead of an early booking', () => {
  const line = memoryLine();
  line.act(line.add('Early', { appointmentAt: '2027-03-01T14:00' }), 'arrive');
  const [ana, ben] = ['Ana', 'Ben'].map((name) => line.add(name));
  move(line, ana, ben);
  line.wait(1);
  line.add('Cy');
  expect(line.names()).toEqual(['Ben', 'Ana', 'Cy', 'Early']);
});

test('a guest who was dragged to the front, past an early booking, stays first', () => {
  const line = memoryLine();
  const early = line.add('Early', { appointmentAt: '2027-03-01T14:00' });
  line.act(early, 'arrive');
  const ana = line.add('Ana');
  move(line, ana, early);
  move(line, ana, null);
  line.wait(1);
  line.add('Ben');
  expect(line.names()).toEqual(['Ana', 'Ben', 'Early']);
});
