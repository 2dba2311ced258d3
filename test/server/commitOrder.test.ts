import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import type { Commit } from '../../server/src/line/types';
import { orderCommits } from '../../server/src/realtime/commitOrder';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function startOrder() {
  const told: number[] = [];
  const order = orderCommits(({ revision }) => told.push(revision));
  const arrive = (...revisions: number[]) =>
    revisions.forEach((revision) => order.add({ revision, events: [{}] } as Commit));
  return { told, arrive };
}

test('commits that overtake each other reach devices in order, with no wait', () => {
  const { told, arrive } = startOrder();
  arrive(7, 10, 9, 8, 11);
  expect(told).toEqual([7, 8, 9, 10, 11]);
  expect(vi.getTimerCount()).toBe(0);
});

test('lost commits hold the others up only briefly, and a late one is still passed on', () => {
  const { told, arrive } = startOrder();
  arrive(7, 9, 11, 12);
  expect(told).toEqual([7]);
  vi.advanceTimersToNextTimer();
  arrive(8, 13);
  expect(told).toEqual([7, 9, 11, 12, 8, 13]);
});
