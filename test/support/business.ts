import { randomUUID } from 'node:crypto';
import { createApi } from './api';
import { uniquePhone } from './phones';

export const PASSWORD = 'correct horse battery';
export const LOCATION = { name: 'Main Street', tz: 'America/New_York', country: 'US' };

export function uniqueEmail(name = 'owner') {
  return `${name}-${randomUUID().slice(0, 8)}@example.com`;
}

/** A new account with no location yet. */
export async function newOwner({ url }: { url: string }) {
  const login = { email: uniqueEmail(), password: PASSWORD };
  const { token } = await createApi(url).call('signUp', {
    input: { ...login, businessName: 'Juniper Kitchen' },
  });
  return { ...login, token, api: createApi(url, token) };
}

/** A new account with one location, and its owner's shortcuts for running that line. */
export async function newBusiness(server: { url: string }, settings: object = {}) {
  const owner = await newOwner(server);
  const { api } = owner;
  const location = await api.call('createLocation', { input: { ...LOCATION, ...settings } });
  return {
    ...owner,
    location,
    locationId: location.id,
    addGuest: (guest: object = {}) =>
      api.call('addEntry', {
        id: location.id,
        input: {
          name: 'Ana',
          phone: 'phone' in guest ? undefined : uniquePhone(),
          partySize: 2,
          ...guest,
        },
      }),
    act: (id: string, action: string, more: object = {}) =>
      api.call('actOnEntry', { id, input: { action, ...more } }),
    readLine: (view: 'line' | 'done' = 'line') =>
      api.call('listEntries', { id: location.id, input: { view } }),
    readEntry: (id: string) => api.call('getEntry', { id }),
  };
}

export type Business = Awaited<ReturnType<typeof newBusiness>>;
