import type { Tabs } from './types';

/** A phone runs one copy of the app. */
export function createTabs(): Tabs {
  return { tell: () => {}, listen: () => () => {}, takeTurn: () => true, endTurn: () => {} };
}
