import type { QueryClient } from '@tanstack/react-query';
import { Refusal } from '@turnlark/rules/refusal';
import { routes } from '@turnlark/rules/routes/table';
import type { ApiRequest } from '@/services/api/types';
import type { Services } from '@/services/types';
import type { PersistedStore } from '@/store/createStore';
import { refusalsDismissed } from '@/store/refusedSlice';
import { selectOwnRefusals } from '@/store/selectors';
import { kioskEntered, memberChanged } from '@/store/sessionSlice';
import { locationsQuery, profileQuery, refreshAccount } from './accountQueries';
import { createKioskSwitch, type KioskSwitch } from './kioskSwitch';
import { createLeftovers } from './leftovers';
import { createSavedCache } from './savedCache';
import type { SignIn } from './types';

const SECRET_KEY = 'turnlark.session';
const TOPIC = 'session';

export interface Session {
  start(): () => void;
  begin(token: string): Promise<void>;
  /** `revoked` says that the server has already ended this sign-in. */
  signOut(options?: { revoked?: boolean }): Promise<void>;
  token(): string | undefined;
  kiosk: KioskSwitch;
}

export function createSession(
  services: Services,
  { store, restored }: PersistedStore,
  queryClient: QueryClient,
): Session {
  const { api, secrets, cacheStorage, tabs } = services;
  const kiosk = createKioskSwitch(services, store, { read: () => current, save, adopt });
  const cache = createSavedCache(queryClient, cacheStorage);
  const leftovers = createLeftovers(services, store, queryClient);
  let current: SignIn | null = null;

  function become(signIn: SignIn | null): void {
    current = signIn;
    const lock = signIn?.kiosk;
    api.setToken(signIn?.token, lock?.leftWith || lock?.unconfirmed ? kiosk.catchUp : undefined);
    if (lock && !lock.leftWith) store.dispatch(kioskEntered(lock.locationId));
    else store.dispatch(memberChanged(signIn?.memberId ?? null));
  }

  async function leave(): Promise<void> {
    become(null);
    await cache.wipe();
  }

  async function enter(signIn: SignIn, fillCache?: () => void): Promise<void> {
    if (current && current.memberId !== signIn.memberId) await leave();
    if (current?.token !== signIn.token) await Promise.all([restored, cache.open(signIn.memberId)]);
    fillCache?.();
    become(signIn);
    leftovers.expire(signIn.memberId);
    if (store.getState().session.status === 'kiosk') await cache.wipeGuests();
  }

  function save(signIn: SignIn): Promise<void> {
    return secrets.setItem(SECRET_KEY, JSON.stringify(signIn));
  }

  async function adopt(signIn: SignIn, fillCache?: () => void): Promise<void> {
    await save(signIn);
    await enter(signIn, fillCache);
    tabs.tell(TOPIC, signIn);
  }

  async function resume(): Promise<void> {
    // A keychain that was restored to another phone cannot be read.
    const saved = await secrets.getItem(SECRET_KEY).catch(() => null);
    await (saved ? enter(JSON.parse(saved) as SignIn) : leave());
    await restored;
    if (!current) leftovers.expire(null);
  }

  async function begin(token: string): Promise<void> {
    const [profile, { locations }] = await Promise.all([
      api.call('getProfile', { token }),
      api.call('listLocations', { token }),
    ]);
    if (store.getState().session.status === 'kiosk') throw new Refusal('forbidden', 'kioskLocked');
    if (current && current.token !== token) await signOut();
    const signIn = { token, memberId: profile.member.id };
    await adopt(signIn, () => {
      queryClient.setQueryData(profileQuery(api, signIn.memberId).queryKey, profile);
      queryClient.setQueryData(locationsQuery(api, signIn.memberId).queryKey, locations);
    });
  }

  async function end(): Promise<void> {
    tabs.tell(TOPIC, null);
    await Promise.all([leave(), secrets.removeItem(SECRET_KEY)]);
  }

  async function signOut({ revoked = false } = {}): Promise<void> {
    store.dispatch(refusalsDismissed(selectOwnRefusals(store.getState()).map(({ id }) => id)));
    // The device forgets the token even if the server cannot be told to revoke it.
    await Promise.all([
      revoked || api.call('signOut', { token: current?.token }).catch(() => undefined),
      end(),
    ]);
  }

  function onAnswer({ route, token }: ApiRequest, status: number): void {
    if (!current || token !== current.token || routes[route].access === 'public') return;
    if (status === 401) void end();
    const isAccountRead = route === 'getProfile' || route === 'listLocations';
    // A location that was taken from the member may answer as if it did not exist.
    const isRefused = status === 403 || (status === 404 && route === 'listEntries');
    if (isRefused && !isAccountRead) refreshAccount(queryClient);
  }

  function start(): () => void {
    const stops = [
      api.watch((request) => (status) => onAnswer(request, status)),
      tabs.listen<SignIn | null>(TOPIC, (signIn) => void (signIn ? enter(signIn) : leave())),
      leftovers.start(),
      cache.close,
    ];
    void resume();
    return () => stops.forEach((stop) => stop());
  }

  return { start, begin, signOut, kiosk, token: () => current?.token };
}
