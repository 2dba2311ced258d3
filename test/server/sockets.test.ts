import { expect, test } from 'vitest';
import { addMember, connectStaff, newBusiness, waitUntil } from '../support';
import { serverForFile } from '../support/serverForFile';

const here = serverForFile({ settings: { logLevel: 'silent' } });
const there = serverForFile({ beside: here });

type Device = Awaited<ReturnType<typeof connectStaff>>;

function revisionsSeen({ events }: Device) {
  return events.flatMap(({ name, payload }) =>
    name !== 'heartbeat' && 'revision' in payload ? [payload.revision] : [],
  );
}

test('a socket is refused as a route would be', async () => {
  const business = await newBusiness(here);
  const { token, locationId } = business;
  const refusals = [
    [{ locationId }, 401],
    [{ token: { length: 1 }, locationId }, 401],
    [{ token: 'made-up', locationId }, 401],
    [{ token }, 404],
    [{ token, locationId: [locationId] }, 404],
    [{ token: (await newBusiness(here)).token, locationId }, 404],
    [{ token: (await addMember(here, business, 'manager', [])).token, locationId }, 403],
  ] as const;
  for (const [auth, status] of refusals) {
    await expect(connectStaff(here, auth)).rejects.toMatchObject({ data: { status } });
  }
});

test('the first heartbeat gives the revision', async () => {
  const business = await newBusiness(here);
  const { revision } = await business.addGuest();
  const [heartbeat] = (await connectStaff(there, business)).payloads('heartbeat');
  expect(heartbeat?.revision).toBeGreaterThanOrEqual(revision);
});

test("devices on both servers get each of their location's revisions once, and no other's", async () => {
  const [business, neighbour] = await Promise.all([newBusiness(here), newBusiness(here)]);
  const devices = await Promise.all([connectStaff(here, business), connectStaff(there, business)]);
  const nextDoor = await connectStaff(there, neighbour);

  // Long notes push a notice past what one NOTIFY can carry.
  const added = await Promise.all(
    Array.from({ length: 20 }, () => business.addGuest({ notes: '語'.repeat(2_000) })),
  );
  const last = Math.max(...added.map(({ revision }) => revision));
  for (const device of devices) {
    const seen = () => revisionsSeen(device).filter((revision) => revision <= last);
    await waitUntil(() => seen().length >= last);
    expect(seen().sort((a, b) => a - b)).toEqual(
      Array.from({ length: last }, (_, index) => index + 1),
    );
  }
  expect(revisionsSeen(nextDoor)).toEqual([]);
});

test('a changed location is announced on the other server', async () => {
  const business = await newBusiness(here);
  const device = await connectStaff(there, business);
  const earlier = device.payloads('location.updated').length;
  await business.api.call('updateLocation', { id: business.locationId, input: { name: 'Patio' } });
  expect(await waitUntil(() => device.payloads('location.updated')[earlier])).toEqual({
    locationId: business.locationId,
  });
});

test("signing out drops that sign-in's sockets on every server, and no others", async () => {
  const business = await newBusiness(here);
  const { email, password, locationId } = business;
  const { token } = await here.api.call('signIn', { input: { email, password } });
  const tablet = await connectStaff(there, { token, locationId });
  const leaving = await Promise.all([connectStaff(here, business), connectStaff(there, business)]);

  await business.api.call('signOut');
  await waitUntil(() => leaving.every(({ socket }) => socket.disconnected));
  expect(tablet.socket.connected).toBe(true);
});

test('a socket whose access ended with no notice is dropped by the next heartbeat', async () => {
  const business = await newBusiness(here);
  const host = await addMember(here, business, 'host');
  const owner = await connectStaff(here, business);
  const device = await connectStaff(here, { ...host, locationId: business.locationId });
  await here.context.db.Member.update({ locationIds: [] }, { where: { id: host.id } });
  await waitUntil(() => device.socket.disconnected && owner.payloads('heartbeat').length > 1);
  expect(owner.socket.connected).toBe(true);
});

test("a listener's fault fails neither the write nor other listeners", async () => {
  const business = await newBusiness(here);
  const heard: string[] = [];
  here.context.notices.subscribe('commit', () => {
    if (!heard.includes(business.locationId)) throw new Error('A fault that this test provokes');
  });
  here.context.notices.subscribe('commit', ({ locationId }) => heard.push(locationId));
  expect((await business.addGuest()).position).toBe(1);
  expect(heard).toContain(business.locationId);
});
