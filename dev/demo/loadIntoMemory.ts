import { listDays } from '@turnlark/rules/analytics/range';
import { localDay, plusDays, plusMinutes } from '@turnlark/rules/time';
import { addPlace } from '../memoryApi/places';
import type { Store } from '../memoryApi/Store';
import { deliverTexts } from '../memoryApi/texts';
import { inventDay } from './history/inventDay';
import { rememberVisit } from './history/rememberVisit';
import { HISTORY_DAYS, TRADES } from './history/trade';
import { DEMO_LOCATIONS } from './locations';
import { DEMO_ACCOUNT, DEMO_LOGINS, DEMO_PASSWORD } from './logins';
import { momentsInOrder } from './moments';
import { DEMO_VISITS } from './visits';

function loadHistory(store: Store, tz: string): void {
  const until = plusMinutes(store.now(), -60);
  const to = localDay(until, tz);
  for (const day of listDays({ from: plusDays(to, -HISTORY_DAYS), to })) {
    for (const trade of TRADES) {
      const ended = inventDay(trade, day, tz).filter(({ endedAt }) => endedAt <= until);
      for (const visit of ended) rememberVisit(store.place(trade.locationId), visit, store.newId);
    }
  }
}

/** Gives an empty in-memory API the demo's business, team, guests and history. */
export function loadIntoMemory(store: Store, tz: string): void {
  const accountId = DEMO_ACCOUNT.id;
  store.accounts.set(accountId, DEMO_ACCOUNT);
  for (const location of DEMO_LOCATIONS)
    addPlace(store, accountId, { ...location, tz, country: 'US' });
  for (const login of DEMO_LOGINS) {
    store.passwords.set(login.email, DEMO_PASSWORD);
    store.addMember({ ...login, accountId, status: 'active' });
  }

  const visits = DEMO_VISITS.map((visit) => ({ ...visit, entryId: store.newId() }));
  for (const { visit, command, actor, at } of momentsInOrder(visits, store.now())) {
    const place = store.place(visit.location.id);
    store.write(place, command, actor, at);
    deliverTexts(store, place, at);
  }
  loadHistory(store, tz);
}
