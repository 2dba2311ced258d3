import { afterAll, beforeAll, expect, jest, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router, useSegments } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { useEffect, type PropsWithChildren } from 'react';
import { createServices } from '@/services/createServices';
import { fill, launch, PASSWORD, press, signIn } from './app';
import { startServerProcess, type ServerProcess } from './serverProcess';

const ROUTES = getMockContext('./app')
  .keys()
  .filter((file) => !file.endsWith('_layout.tsx'))
  .map((file) => file.replace(/^\.\/|(\/index)?\.tsx$/g, ''));

let server: ServerProcess;
beforeAll(async () => {
  server = await startServerProcess();
});
afterAll(() => server.close());

const onRoute = jest.fn();
const seen = new Set<string>();
/** What stands in the brackets of a route, by the folder before them. */
const params: Record<string, string> = { templates: 'ready' };

function RouteWatcher({ children }: PropsWithChildren) {
  const route = useSegments().join('/');
  useEffect(() => void onRoute(route), [route]);
  return children;
}

async function expectShown(route: string) {
  await waitFor(() => {
    expect(onRoute).toHaveBeenLastCalledWith(route);
    expect({
      route,
      titled: screen.queryAllByRole('heading').length > 0,
      loading: screen.queryAllByLabelText('Loading').length > 0,
      failed: screen.queryAllByText(/^(Try again|Not available|Get a new link)$/).length > 0,
    }).toEqual({ route, titled: true, loading: false, failed: false });
  });
  seen.add(route);
}

async function visit(route: string) {
  const path = route.replace(/(\w+)\/\[\w+\]/, (_, folder) => `${folder}/${params[folder]}`);
  act(() => router.navigate(`/${path.replace('+', '')}`));
  await expectShown(route);
  act(() => router.back());
}

test('every screen in app/ renders with real data and no error', async () => {
  const errors = jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = await createServices().serverChoice!.choose(server.url);
  const { api } = createServices(server.url);
  const email = 'owner@example.com';
  const input = { email, password: PASSWORD, businessName: 'Juniper Kitchen' };
  api.setToken((await api.call('signUp', { input })).token);
  await api.call('requestSignInLink', { input: { email } });
  params.link = await server.mailedToken('link');
  await api.call('requestPasswordReset', { input: { email } });
  params.reset = await server.mailedToken('reset');

  launch(services, RouteWatcher);
  await expectShown('(auth)/sign-in');
  for (const route of ROUTES)
    if (route.startsWith('(auth)') && !seen.has(route)) await visit(route);
  await signIn(email);
  await expectShown('(staff)/setup');
  await press('Create location');
  await expectShown('(staff)/(tabs)');

  const { id } = (await api.call('listLocations')).locations[0]!;
  await act(async () => {
    const guest = { name: 'Ana', phone: '+12025550123', partySize: 2 };
    params.guests = (await api.call('addEntry', { id, input: guest })).id;
    const host = { email: 'host@example.com', role: 'host' as const, locationIds: [id] };
    params.team = (await api.call('inviteMember', { input: host })).id;
    params.invite = await server.mailedToken('invite');
    await api.call('setKioskPin', { id, input: { pin: '4821' } });
  });
  for (const route of ROUTES) if (route !== 'kiosk' && !seen.has(route)) await visit(route);

  act(() => router.push('/settings/kiosk'));
  await press('Start kiosk');
  await fill('Staff PIN', '4821');
  await press('Lock and start');
  await expectShown('kiosk');

  expect([...seen].sort()).toEqual([...ROUTES].sort());
  // The server's answers arrive when they will, not inside act().
  expect(errors.mock.calls.filter(([text]) => !String(text).includes('act('))).toEqual([]);
});
