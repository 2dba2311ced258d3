import { LIMITS } from '@turnlark/rules/limits';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { MAIL_QUOTA } from '../../server/src/limits/mailQuota';
import { sendMail } from '../../server/src/mail/sendMail';
import { createApi, newOwner, PASSWORD, startTestServer, uniqueEmail } from '../support';
import { serverForFile } from '../support/serverForFile';
import { lastMailTo, startSmtpServer } from '../support/smtp';

const NEW_PASSWORD = 'a brand new password';
const REQUESTS = ['requestSignInLink', 'requestPasswordReset'] as const;

const server = serverForFile({ settings: { trustProxy: 1 } });
const twin = serverForFile({ beside: server, settings: { trustProxy: 1 } });
beforeEach(async () => {
  await server.context.db.rows('DELETE FROM rate_limits');
});

const from = (host: number) => ({ 'X-Forwarded-For': `192.0.2.${host}` });
const either = (turn: number) => (turn % 2 ? server : twin).api;
const statusOf = async (token: string) =>
  (await createApi(server.url, token).send('getProfile')).status;

async function outcome(route, input, api = server.api, headers = {}) {
  const { status, body } = await api.send(route, { input, headers });
  return status < 400 ? 'ok' : (Object.values(body.error.problems ?? {})[0] ?? body.error).code;
}

async function mailed(email: string, route: (typeof REQUESTS)[number] = 'requestSignInLink') {
  await server.api.call(route, { input: { email } });
  return lastMailTo(server.mailer.sent, email);
}

test('a link can be looked at freely, signs in once, and takes its code with it', async () => {
  const { email } = await newOwner(server);
  const { token, code } = await mailed(email);
  const input = { token, purpose: 'signIn' };
  expect(await server.api.call('checkMailedLink', { input })).toEqual({ email });
  const tries = await Promise.all(
    [0, 1, 2].map((turn) => outcome('signInWithLink', { token }, either(turn))),
  );
  expect(tries.sort()).toEqual(['mailedLinkUsed', 'mailedLinkUsed', 'ok']);
  expect(await outcome('signInWithCode', { email, code })).toBe('signInCodeUsed');

  const kept = JSON.stringify([
    server.logs,
    await server.context.db.rows('SELECT * FROM mailed_links'),
  ]);
  for (const secret of [token, code.replace('-', ''), email]) expect(kept).not.toContain(secret);
});

test('a code works as people type it, and only with its own address', async () => {
  const [{ email }, other] = [await newOwner(server), await newOwner(server)];
  const { code } = await mailed(email);
  for (const wrong of [other.email, uniqueEmail()])
    expect(await outcome('signInWithCode', { email: wrong, code })).toBe('signInCodeWrong');
  const input = { email: email.toUpperCase(), code: ` ${code.toLowerCase().replace('-', ' – ')} ` };
  const { token } = await server.api.call('signInWithCode', { input });
  expect((await createApi(server.url, token).call('getProfile')).member.email).toBe(email);
});

test('wrong and expired links and codes say which they are', async () => {
  const { email } = await newOwner(server);
  const { token, code } = await mailed(email);
  expect(await outcome('signInWithLink', { token: token.slice(1) })).toBe('mailedLinkWrong');
  expect(await outcome('resetPassword', { token, password: NEW_PASSWORD })).toBe('mailedLinkWrong');
  await server.context.db.rows('UPDATE mailed_links SET expires_at = now()');
  expect(await outcome('signInWithLink', { token })).toBe('mailedLinkExpired');
  expect(await outcome('signInWithCode', { email, code })).toBe('signInCodeExpired');
});

test('guessing codes is paused across servers, for the guesser alone', async () => {
  const { email } = await newOwner(server);
  const { code } = await mailed(email);
  for (let turn = 0; turn < LIMITS.failedGuesses; turn++)
    await outcome('signInWithCode', { email, code: '0000-0000' }, either(turn), from(1));
  expect(await outcome('signInWithCode', { email, code }, server.api, from(1))).toBe(
    'tooManyCodes',
  );
  expect(await outcome('signInWithCode', { email, code })).toBe('ok');
});

test.each(REQUESTS)('%s answers, mails and throttles every address alike', async (route) => {
  for (const email of [(await newOwner(server)).email, uniqueEmail()]) {
    const answers = [];
    for (let turn = 0; turn < 4; turn++)
      answers.push(await outcome(route, { email }, either(turn), from(1)));
    expect(answers).toEqual(['ok', 'ok', 'ok', 'tooManyMails']);
    expect(await outcome(route, { email })).toBe('ok');
    expect(server.mailer.sent.filter(({ to }) => to === email)).toHaveLength(4);
  }
  expect(server.mailer.sent.at(-1)?.text).not.toContain('http');
});

test('many strangers can neither flood an inbox nor void the link in it', async () => {
  const { email } = await newOwner(server);
  const { token } = await mailed(email);
  for (let host = 1; host < 15; host++)
    await outcome('requestSignInLink', { email }, either(host), from(host));
  expect(server.mailer.sent.filter(({ to }) => to === email)).toHaveLength(MAIL_QUOTA.perInbox);
  expect(await outcome('signInWithLink', { token })).toBe('ok');
});

test.each(['linkMailFailed', 'linkMailNotSetUp'])('%s is told for every address', async (code) => {
  const smtp = await startSmtpServer();
  await smtp.close();
  const mailer = code === 'linkMailFailed' ? smtp.mailer : undefined;
  const mailless = await startTestServer({ beside: server, parts: { mailer } });
  onTestFinished(() => mailless.close());
  for (const email of [(await newOwner(server)).email, uniqueEmail()]) {
    for (let turn = 0; turn <= MAIL_QUOTA.perInboxAndAddress; turn++)
      expect(await outcome('requestSignInLink', { email }, mailless.api)).toBe(code);
    expect(await outcome('requestSignInLink', { email })).toBe('ok');
  }
});

test('a reset ends every other sign-in and link', async () => {
  const { email, token: before } = await newOwner(server);
  const spare = await mailed(email);
  const { token } = await mailed(email, 'requestPasswordReset');
  expect(await outcome('resetPassword', { token, password: 'short' })).toBe('passwordShort');
  const after = await server.api.call('resetPassword', {
    input: { token, password: NEW_PASSWORD },
  });
  expect([await statusOf(before), await statusOf(after.token)]).toEqual([401, 200]);
  expect(await outcome('signInWithLink', { token: spare.token })).toBe('mailedLinkExpired');
  expect(await outcome('signIn', { email, password: PASSWORD })).toBe('wrongCredentials');
  expect(await outcome('signIn', { email, password: NEW_PASSWORD })).toBe('ok');
});

test('a change needs the current password, and ends every other sign-in', async () => {
  const { email, token, api } = await newOwner(server);
  const other = await server.api.call('signIn', { input: { email, password: PASSWORD } });
  const change = (currentPassword: string) =>
    outcome('changePassword', { currentPassword, password: NEW_PASSWORD }, api);
  expect(await change('a guess')).toBe('currentPasswordWrong');
  expect(await change(PASSWORD)).toBe('ok');
  expect([await statusOf(token), await statusOf(other.token)]).toEqual([200, 401]);
  expect(await outcome('signIn', { email, password: NEW_PASSWORD })).toBe('ok');
});

test("signing out everywhere ends one person's sign-ins and nobody else's", async () => {
  const [owner, bystander] = [await newOwner(server), await newOwner(server)];
  const other = await server.api.call('signIn', {
    input: { email: owner.email, password: PASSWORD },
  });
  await owner.api.call('signOutEverywhere');
  const statuses = await Promise.all([owner, other, bystander].map(({ token }) => statusOf(token)));
  expect(statuses).toEqual([401, 401, 200]);
});

test("mail crosses SMTP as text and HTML, and users' text stays text", async () => {
  const smtp = await startSmtpServer();
  onTestFinished(smtp.close);
  const name = '<b>Café</b> & Co';
  const context = { ...server.context, parts: { ...server.context.parts, mailer: smtp.mailer } };
  const subject = 'Hello\r\nBcc: other@example.com';
  expect(
    await sendMail(context, { to: 'ana@example.com', subject, heading: name, paragraphs: [name] }),
  ).toBe('sent');
  expect(smtp.received).toHaveLength(1);
  expect(smtp.received[0].text).toContain(name);
  expect(smtp.received[0].html).toContain('&lt;b>Café');
  expect(smtp.received[0].html).not.toContain('<b>');
});

test.each(REQUESTS)(
  "past a network's quota, %s still mails accounts, and only them",
  async (route) => {
    const [owner, nobody] = [(await newOwner(server)).email, uniqueEmail()];
    for (let turn = 0; turn < MAIL_QUOTA.perAddress; turn++)
      await outcome(route, { email: uniqueEmail() });
    for (const email of [nobody, owner])
      for (const answer of ['ok', 'ok', 'ok', 'tooManyMails'])
        expect(await outcome(route, { email })).toBe(answer);
    const mailsTo = (email: string) => server.mailer.sent.filter(({ to }) => to === email);
    await expect.poll(() => mailsTo(owner)).toHaveLength(MAIL_QUOTA.perInboxAndAddress);
    expect(mailsTo(nobody)).toEqual([]);
  },
);
