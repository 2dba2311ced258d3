import type { Role } from '@turnlark/rules/types/account';
import { createMember } from '../../server/src/auth/members';
import { hashPassword } from '../../server/src/auth/passwords';
import { openSession } from '../../server/src/auth/sessions';
import { createApi } from './api';
import { PASSWORD, uniqueEmail, type Business } from './business';
import type { TestServer } from './server';

/** A signed-in colleague, by default at the business's location. */
export async function addMember(
  { context, url }: TestServer,
  { location }: Business,
  role: Role,
  locationIds = [location.id],
) {
  const email = uniqueEmail(role);
  const passwordHash = await hashPassword(PASSWORD);
  const id = await createMember(context.db, {
    accountId: location.accountId,
    email,
    passwordHash,
    role,
    locationIds,
  });
  const token = await openSession(context, id);
  return { id, email, password: PASSWORD, token, api: createApi(url, token) };
}

/** An open invite, by default for a new host at the business's location. */
export async function invite({ api, location }: Business, more: object = {}) {
  const input = { email: uniqueEmail('host'), role: 'host', locationIds: [location.id], ...more };
  const sent = await api.call('inviteMember', { input });
  return { ...sent, email: input.email };
}
