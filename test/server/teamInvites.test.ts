import { LIMITS } from '@turnlark/rules/limits';
import { INVITE_DAYS, INVITE_MAILS_PER_DAY } from '@turnlark/rules/team';
import { expect, onTestFinished, test } from 'vitest';
import { keyedHash } from '../../server/src/hashing';
import {
  addMember,
  createApi,
  invite,
  newBusiness,
  PASSWORD,
  startTestServer,
  uniqueEmail,
} from '../support';
import { serverForFile } from '../support/serverForFile';
import { lastMailTo } from '../support/smtp';

const server = serverForFile();

type Link = { inviteUrl: string };
const tokenOf = ({ inviteUrl }: Link) => inviteUrl.split('/').at(-1)!;
const preview = (link: Link) =>
  server.api.send('previewInvite', { input: { token: tokenOf(link) } });
const accept = (link: Link, password = PASSWORD, idempotencyKey?: string) =>
  server.api.send('acceptInvite', { input: { token: tokenOf(link), password }, idempotencyKey });
const signIn = (email: string, password = PASSWORD) =>
  server.api.send('signIn', { input: { email, password } });
const apiOf = ({ body }: { body: { token: string } }) => createApi(server.url, body.token);

test('an invite is mailed, can be looked at freely, and is accepted on a closed server', async () => {
  const business = await newBusiness(server);
  const email = uniqueEmail();
  const sent = await invite(business, { email: ` ${email.toUpperCase()} `, role: 'manager' });
  expect(sent.mail).toBe('sent');
  expect(server.mailer.sent.find(({ to }) => to === email)?.text).toContain(sent.inviteUrl);

  await preview(sent);
  expect((await preview(sent)).body).toEqual({
    businessName: 'Juniper Kitchen',
    email,
    role: 'manager',
    locationNames: ['Main Street'],
  });
  expect((await accept(sent, 'short')).body.error.fields).toHaveProperty('password');

  const closed = await startTestServer({ beside: server, settings: { openSignUp: false } });
  onTestFinished(closed.close);
  const accepted = await closed.api.send('acceptInvite', {
    input: { token: tokenOf(sent), password: PASSWORD },
  });
  const { member } = await apiOf(accepted).call('getProfile');
  expect(member).toMatchObject({ id: sent.id, role: 'manager', status: 'active' });
  expect((await signIn(email)).status).toBe(200);

  const stored = await server.context.db.rows('SELECT * FROM invite_links');
  expect(JSON.stringify([stored, server.logs, closed.logs])).not.toContain(tokenOf(sent));
});

test('a used, revoked, expired or wrong link says which', async () => {
  const business = await newBusiness(server);
  const [used, revoked, expired] = await Promise.all([
    invite(business),
    invite(business),
    invite(business),
  ]);
  const copy = await business.api.call('createInviteLink', { id: used.id });
  await accept(used);
  await business.api.call('removeMember', { id: revoked.id });
  server.clock.advanceMinutes(INVITE_DAYS * 24 * 60);
  onTestFinished(server.clock.reset);

  const links = {
    inviteUsed: copy,
    inviteRevoked: revoked,
    inviteExpired: expired,
    inviteUnknown: { inviteUrl: 'wrong' },
  };
  for (const [code, link] of Object.entries(links)) {
    expect((await preview(link)).body.error.code).toBe(code);
    expect((await accept(link)).body.error.code).toBe(code);
  }
  const { members } = await business.api.call('listTeam');
  expect(members.find(({ id }) => id === expired.id)?.invite?.isExpired).toBe(true);
  expect((await business.api.send('resendInvite', { id: used.id })).status).toBe(409);
  expect((await accept(await business.api.call('resendInvite', { id: expired.id }))).status).toBe(
    200,
  );
});

test('one of two simultaneous accepts wins, and a repeat still needs the password', async () => {
  const sent = await invite(await newBusiness(server));
  const passwords = ['first password', 'second password'];
  const replies = await Promise.all(passwords.map((password) => accept(sent, password, password)));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  const winner = passwords[replies.findIndex(({ status }) => status === 200)];
  expect((await accept(sent, winner, winner)).status).toBe(200);
  expect((await accept(sent, 'something else', winner)).status).toBe(401);
});

test.each([
  ['notSetUp', undefined],
  ['failed', { send: () => Promise.reject(new Error('Mail is down')) }],
])('when mail is %s the owner is told, and the link works', async (mail, mailer) => {
  const silent = await startTestServer({ beside: server, parts: { mailer } });
  onTestFinished(silent.close);
  const sent = await invite(await newBusiness(silent));
  expect(sent.mail).toBe(mail);
  expect((await accept(sent)).status).toBe(200);
});

test('a bad invite names its field and adds nobody', async () => {
  const [business, other] = await Promise.all([newBusiness(server), newBusiness(server)]);
  const good = { email: uniqueEmail(), role: 'host', locationIds: [business.locationId] };
  const mistakes = [
    { email: 'ana@' },
    { email: business.email },
    { email: (await invite(business)).email },
    { role: 'kiosk' },
    { locationIds: [] },
    { locationIds: null },
    { locationIds: 'all' },
    { locationIds: [other.locationId] },
  ];
  for (const mistake of mistakes) {
    const { body } = await business.api.send('inviteMember', { input: { ...good, ...mistake } });
    expect(Object.keys(body.error.fields ?? {})).toEqual(Object.keys(mistake));
  }
  expect((await business.api.call('listTeam')).members).toHaveLength(2);
});

test('an existing user accepts with their own password, and can switch business', async () => {
  const [own, other] = await Promise.all([newBusiness(server), newBusiness(server)]);
  const sent = await invite(other, { email: own.email });
  expect((await accept(sent, 'a new password')).status).toBe(401);
  expect((await signIn(own.email, 'a new password')).status).toBe(401);
  const api = apiOf(await accept(sent));
  const signsInTo = async () =>
    (await apiOf(await signIn(own.email)).call('getProfile')).account.id;
  expect(await signsInTo()).toBe(other.location.accountId);

  const { memberships } = await api.call('listMemberships');
  expect(memberships.map(({ role }) => role)).toEqual(['host', 'owner']);
  const switchTo = (memberId?: string, password = PASSWORD) =>
    api.send('switchBusiness', { input: { memberId, password } });
  expect((await switchTo((await other.api.call('getProfile')).member.id)).status).toBe(404);
  expect((await switchTo(memberships[1]?.memberId, 'a guess')).status).toBe(400);
  const switched = apiOf(await switchTo(memberships[1]?.memberId));
  expect((await switched.call('getProfile')).account.id).toBe(own.location.accountId);
  expect(await signsInTo()).toBe(own.location.accountId);
});

test('removal from one business leaves the other untouched', async () => {
  const [own, other] = await Promise.all([newBusiness(server), newBusiness(server)]);
  const sent = await invite(other, { email: own.email });
  await accept(sent);
  await other.api.call('removeMember', { id: sent.id });
  for (const api of [own.api, apiOf(await signIn(own.email))])
    expect((await api.call('getProfile')).account.id).toBe(own.location.accountId);
});

test('guesses through an invite count against the sign-in limit', async () => {
  const [own, other] = await Promise.all([newBusiness(server), newBusiness(server)]);
  const sent = await invite(other, { email: own.email });
  await Promise.all(
    Array.from({ length: LIMITS.failedGuesses }, () => accept(sent, 'a wrong guess')),
  );
  expect((await accept(sent)).status).toBe(429);
  expect((await signIn(own.email)).status).toBe(429);
});

test("accepting a copied link opens nothing that the address's owner is invited to later", async () => {
  const [first, second] = await Promise.all([newBusiness(server), newBusiness(server)]);
  const copied = await invite(first);
  const password = 'chosen by the inviter';
  const holder = apiOf(await accept(copied, password));
  const later = await invite(second, { email: copied.email });

  expect((await holder.call('listMemberships')).memberships).toHaveLength(1);
  expect(
    (await holder.send('switchBusiness', { input: { memberId: later.id, password } })).status,
  ).toBe(404);
  expect((await accept(later)).status).toBe(401);

  await server.api.call('requestPasswordReset', { input: { email: copied.email } });
  const { token } = lastMailTo(server.mailer.sent, copied.email);
  await server.api.call('resetPassword', { input: { token, password: PASSWORD } });
  expect((await accept(later)).status).toBe(200);
  expect((await holder.send('listMemberships')).status).toBe(401);
  expect((await signIn(copied.email, password)).status).toBe(401);
});

test('links made by someone who is no longer an owner stop working', async () => {
  const business = await newBusiness(server);
  const { id, api } = await addMember(server, business, 'owner');
  const kept = await invite({ ...business, api }, { role: 'owner' });
  await business.api.call('removeMember', { id });
  expect((await accept(kept)).body.error.code).toBe('inviteExpired');
});

test('someone removed from their only team cannot sign in, but can be invited back or sign up', async () => {
  const business = await newBusiness(server);
  const { id, email } = await addMember(server, business, 'host');
  await business.api.call('removeMember', { id });
  expect((await signIn(email)).status).toBe(401);

  const again = await invite(business, { email });
  expect((await accept(again, 'a fresh password')).status).toBe(200);
  await business.api.call('removeMember', { id: again.id });
  const input = { email, password: PASSWORD, businessName: 'Own Place' };
  expect((await server.api.send('signUp', { input })).status).toBe(201);
});

test('neither a preview nor a short password tells who has a login', async () => {
  const [own, other] = await Promise.all([newBusiness(server), newBusiness(server)]);
  const [known, unknown] = [await invite(other, { email: own.email }), await invite(other)];
  expect((await preview(known)).body).toEqual({
    ...(await preview(unknown)).body,
    email: own.email,
  });
  expect((await accept(known, 'short')).body).toEqual((await accept(unknown, 'short')).body);
});

test('only sent invites count, a repeat sends none, and past the quota the link still works', async () => {
  const business = await newBusiness(server);
  const { api, location } = business;
  const { db, settings } = server.context;
  await invite(business);
  await db.rows('UPDATE rate_limits SET points = $1 WHERE key = $2', [
    INVITE_MAILS_PER_DAY - 2,
    `invites:${keyedHash(settings, location.accountId)}`,
  ]);
  const input = { email: uniqueEmail(), role: 'owner' };
  const create = () => api.call('inviteMember', { input, idempotencyKey: 'a' });
  const { id } = await create();
  expect(await create()).toMatchObject({ id, mail: 'repeated' });
  expect((await api.send('inviteMember', { input })).status).toBe(409);
  for (const mail of ['sent', 'repeated'])
    expect(await api.call('resendInvite', { id, idempotencyKey: 'b' })).toMatchObject({ mail });
  expect(server.mailer.sent.filter(({ to }) => to === input.email)).toHaveLength(2);

  const over = await invite(business);
  expect(over.mail).toBe('overQuota');
  expect(server.mailer.sent.map(({ to }) => to)).not.toContain(over.email);
  expect((await accept(over)).status).toBe(200);
});
