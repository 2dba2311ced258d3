import { LIMITS } from '@turnlark/rules/limits';
import { describe, expect, onTestFinished, test } from 'vitest';
import { keyedHash } from '../../server/src/hashing';
import { deleteExpired } from '../../server/src/jobs/deleteExpired';
import { createApi, newOwner, PASSWORD, startTestServer, uniqueEmail } from '../support';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();

const newcomer = () => ({ email: uniqueEmail(), password: PASSWORD, businessName: 'Juniper' });
const profileOf = (token: string) => createApi(server.url, token).call('getProfile');
const sql = (text: string, bind?: unknown[]) => server.context.db.rows(text, bind);
const expireIn = (token: string, interval: string) =>
  sql('UPDATE sessions SET expires_at = now() + $2::interval WHERE token_hash = $1', [
    keyedHash(server.context.settings, token),
    interval,
  ]);

describe('signing up', () => {
  test('makes an account and its owner', async () => {
    const input = newcomer();
    const { status, body } = await server.api.send('signUp', { input });
    expect(status).toBe(201);
    expect(await profileOf(body.token)).toMatchObject({
      member: { email: input.email, role: 'owner' },
      account: { name: 'Juniper' },
    });
  });

  test('names each bad field', async () => {
    const { status, body } = await server.api.send('signUp', {
      input: { email: 'ana', password: 'short', businessName: ' ' },
    });
    expect(status).toBe(400);
    expect(body.error.fields).toEqual({
      email: 'Enter an email address, such as ana@example.com.',
      password: 'Use at least 8 characters.',
      businessName: 'This is required.',
    });
  });

  test('refuses a taken email, however it is typed, and leaves no account behind', async () => {
    const { email } = await newOwner(server);
    const input = { ...newcomer(), email: ` ${email.toUpperCase()} `, businessName: 'Twin' };
    const { status, body } = await server.api.send('signUp', { input });
    expect([status, body.error.problems?.email?.code]).toEqual([409, 'emailTaken']);
    expect(await sql("SELECT 1 FROM accounts WHERE name = 'Twin'")).toEqual([]);
  });

  test('on a closed server admits one of several at once, who can retry a lost answer', async () => {
    const closed = await startTestServer({ settings: { openSignUp: false } });
    onTestFinished(closed.close);
    const tries = Array.from({ length: 6 }, () => ({ input: newcomer(), idempotencyKey: 'k' }));
    const statuses = await Promise.all(
      tries.map(async (each) => (await closed.api.send('signUp', each)).status),
    );
    expect(statuses.toSorted()).toEqual([201, 403, 403, 403, 403, 403]);

    const winner = tries[statuses.indexOf(201)]!;
    const { token } = await closed.api.call('signUp', winner);
    expect((await createApi(closed.url, token).call('getProfile')).member.email).toBe(
      winner.input.email,
    );
    const guess = { ...winner, input: { ...winner.input, password: 'another password' } };
    expect((await closed.api.send('signUp', guess)).status).toBe(401);
  });

  test('stores neither password nor token, and no email outside the account', async () => {
    const input = newcomer();
    const { token } = await server.api.call('signUp', { input, idempotencyKey: 'k' });
    await server.api.send('signIn', { input: { ...input, password: 'wrong' } });
    const dump = async (...tables: string[]) =>
      JSON.stringify(await Promise.all(tables.map((table) => sql(`SELECT * FROM ${table}`))));
    const stored = await dump('users', 'sessions', 'receipts');
    expect(stored).toContain('$argon2id$');
    expect(stored).not.toContain(PASSWORD);
    expect(stored).not.toContain(token);
    expect(await dump('receipts', 'rate_limits')).not.toContain(input.email);
  });
});

describe('signing in', () => {
  test('takes the email in any case and the password from any keyboard', async () => {
    const input = { ...newcomer(), password: 'caf\u00e9 au lait' };
    await server.api.call('signUp', { input });
    const { token } = await server.api.call('signIn', {
      input: { email: `${input.email.toUpperCase()} `, password: 'cafe\u0301 au lait' },
    });
    expect((await profileOf(token)).member.email).toBe(input.email);
  });

  test('answers a wrong password and an unknown email alike', async () => {
    const { email } = await newOwner(server);
    const wrong = await server.api.send('signIn', { input: { email, password: 'wrong' } });
    const unknown = await server.api.send('signIn', { input: newcomer() });
    expect([wrong.status, unknown.status]).toEqual([401, 401]);
    expect(unknown.body).toEqual(wrong.body);
  });

  test('throttles simultaneous guesses across servers, for that address only', async () => {
    const proxied = await startTestServer({ beside: server, settings: { trustProxy: 1 } });
    onTestFinished(proxied.close);
    const { email, password } = await newOwner(server);
    const replies = await Promise.all(
      Array.from({ length: LIMITS.failedGuesses + 4 }, (_, index) =>
        (index % 2 ? server : proxied).api.send('signIn', { input: { email, password: 'guess' } }),
      ),
    );
    expect(replies.filter(({ status }) => status === 401)).toHaveLength(LIMITS.failedGuesses);

    const fromElsewhere = {
      input: { email, password },
      headers: { 'X-Forwarded-For': '203.0.113.9' },
    };
    const untrusted = await server.api.send('signIn', fromElsewhere);
    expect(untrusted.status).toBe(429);
    expect(untrusted.body.error.message).toContain('after 10 failed tries');
    expect((await proxied.api.send('signIn', fromElsewhere)).status).toBe(200);
  });

  test('does not count the sign-ins that succeed', async () => {
    const { email, password } = await newOwner(server);
    for (let count = 0; count <= LIMITS.failedGuesses; count++) {
      expect((await server.api.send('signIn', { input: { email, password } })).status).toBe(200);
    }
  });
});

describe('a session', () => {
  test('ends at sign-out, on that device only', async () => {
    const { api, email, password } = await newOwner(server);
    const tablet = await server.api.call('signIn', { input: { email, password } });
    expect((await api.send('signOut')).status).toBe(204);
    expect((await api.send('getProfile')).status).toBe(401);
    expect((await profileOf(tablet.token)).member.email).toBe(email);
  });

  test('is extended by use, and expires without it', async () => {
    const { api, token } = await newOwner(server);
    await expireIn(token, '1 hour');
    await api.call('getProfile');
    expect(await sql("SELECT 1 FROM sessions WHERE expires_at < now() + '29 days'")).toEqual([]);
    await expireIn(token, '-1 second');
    expect((await api.send('getProfile')).status).toBe(401);
  });
});

test('the clean-up job deletes what has expired and nothing else', async () => {
  const { token } = await server.api.call('signUp', { input: newcomer(), idempotencyKey: 'k' });
  await server.api.send('signIn', { input: newcomer() });
  const tables = ['sessions', 'rate_limits', 'receipts'];
  const counts = () =>
    Promise.all(tables.map(async (table) => (await sql(`SELECT 1 FROM ${table}`)).length));
  await deleteExpired(server.context.db);
  const [sessions = 0, ...others] = await counts();
  expect(others).not.toContain(0);

  await expireIn(token, '-1 second');
  await sql('UPDATE rate_limits SET expire = 1');
  await sql("UPDATE receipts SET created_at = now() - interval '31 days'");
  await sql("SELECT graphile_worker.add_job('deleteExpired')");
  await expect.poll(counts, { timeout: 20_000 }).toEqual([sessions - 1, 0, 0]);
});
