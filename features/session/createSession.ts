import type { QueryClient } from '@tanstack/react-query';
import { routes } from '@turnlark/rules/routes/table';
import type { ApiRequest } from '@/services/api/types';
import type { Services } from '@/services/types';
import type { PersistedStore } from '@/store/createStore';
import { refusalsDismissed } from '@/store/refusedSlice';
import { selectOwnRefusals } from '@/store/selectors';
import { memberChanged } from '@/store/sessionSlice';
import { locationsQuery, profileQuery, refreshAccount } from './accountQueries';
import { createSavedCache } from './savedCache';

const SECRET_KEY = 'turnlark.session';
const TOPIC = 'session';

/** Stored together, so that even an offline start knows whose queue and cache it may use. */
interface SignIn {
  token: string;
  memberId: string;
}

export interface Session {
  start(): () => void;
  begin(token: string): Promise<void>;
  signOut(): Promise<void>;
  token(): string | undefined;
}

export function createSession(
  { api, secrets, cacheStorage, tabs }: Services,
  { store, restored }: PersistedStore,
  queryClient: QueryClient,
): Session {
  const cache = createSavedCache(queryClient, cacheStorage);
  let current: SignIn | null = null;

  function become(signIn: SignIn | null): void {
    current = signIn;
    api.setToken(signIn?.token);
    store.dispatch(memberChanged(signIn?.memberId ?? null));
  }

  async function leave(): Promise<void> {
    become(null);
    await cache.wipe();
  }

  async function enter(signIn: SignIn, fillCache?: () => void): Promise<void> {
    if (current && current.memberId !== signIn.memberId) await leave();
    await Promise.all([restored, cache.open(signIn.memberId)]);
    fillCache?.();
    become(signIn);
  }

  async function resume(): Promise<void> {
    // A keychain that was restored to another phone cannot be read.
    const saved = await secrets.getItem(SECRET_KEY).catch(() => null);
    await (saved ? enter(JSON.parse(saved) as SignIn) : leave());
  }

  async function begin(token: string): Promise<void> {
    const [profile, { locations }] = await Promise.all([
      api.call('getProfile', { token }),
      api.call('listLocations', { token }),
    ]);
    const signIn = { token, memberId: profile.member.id };
    await secrets.setItem(SECRET_KEY, JSON.stringify(signIn));
    await enter(signIn, () => {
      queryClient.setQueryData(profileQuery(api, signIn.memberId).queryKey, profile);
      queryClient.setQueryData(locationsQuery(api, signIn.memberId).queryKey, locations);
    });
    tabs.tell(TOPIC, signIn);
  }

  async function end(): Promise<void> {
    tabs.tell(TOPIC, null);
    await Promise.all([leave(), secrets.removeItem(SECRET_KEY)]);
  }

  async function signOut(): Promise<void> {
    store.dispatch(refusalsDismissed(selectOwnRefusals(store.getState()).map(({ id }) => id)));
    // The device forgets the token even if the server cannot be told to revoke it.
    await Promise.all([api.call('signOut').catch(() => undefined), end()]);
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
      cache.close,
    ];
    void resume();
    return () => stops.forEach((stop) => stop());
  }

  return { start, begin, signOut, token: () => current?.token };
}
