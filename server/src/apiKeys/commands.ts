import { checkNewKey, keyEnding } from '@turnlark/rules/apiKeys';
import { Refusal } from '@turnlark/rules/refusal';
import type { Routes } from '@turnlark/rules/routes/table';
import { UUID } from '@turnlark/rules/schemas/parts';
import type { NewApiKey } from '@turnlark/rules/types/apiKeys';
import { v7 } from 'uuid';
import type { ServerContext } from '../context';
import { keyedHash } from '../hashing';
import type { HandlerRequest } from '../http/handlers';
import { writeOnce } from '../http/writeOnce';
import { readApiKeys } from './queries';
import { secretFor } from './secret';

export async function createApiKey(
  context: ServerContext,
  { member, id: locationId, input, idempotencyKey }: HandlerRequest<Routes['createApiKey']>,
): Promise<NewApiKey> {
  const { db, settings } = context;
  const request = ['createApiKey', locationId, input];
  const attempt = { scope: member.accountId, actor: member.id, idempotencyKey, request };
  const id = v7();
  const secret = secretFor(settings, id, idempotencyKey);

  const { outcome, repeated } = await writeOnce(context, attempt, async (transaction) => {
    if (!(await db.Location.findByPk(locationId, { attributes: ['id'], lock: true, transaction })))
      throw new Refusal('missing', 'notFound');
    const others = await readApiKeys(db, locationId, transaction);
    checkNewKey(input.name, others);
    await db.rows(
      'INSERT INTO api_keys (id, location_id, name, token_hash, ending) VALUES ($1, $2, $3, $4, $5)',
      [id, locationId, input.name, keyedHash(settings, secret), keyEnding(secret)],
      transaction,
    );
    return { id };
  });

  const made = (await readApiKeys(db, locationId)).find((key) => key.id === outcome.id);
  if (!made) throw new Refusal('missing', 'apiKeyNotFound');
  return { ...made, key: repeated ? secretFor(settings, made.id, idempotencyKey) : secret };
}

export async function revokeApiKey(
  context: ServerContext,
  { member, id, idempotencyKey }: HandlerRequest<Routes['revokeApiKey']>,
): Promise<void> {
  const request = ['revokeApiKey', id];
  const attempt = { scope: member.accountId, actor: member.id, idempotencyKey, request };
  await writeOnce(context, attempt, async (transaction) => {
    const [revoked] = await context.db.rows<{ id: string }>(
      `DELETE FROM api_keys USING locations
       WHERE api_keys.id = $1 AND locations.id = location_id AND account_id = $2
       RETURNING api_keys.id`,
      [UUID.test(id) ? id : null, member.accountId],
      transaction,
    );
    if (!revoked) throw new Refusal('missing', 'apiKeyNotFound');
    return revoked;
  });
}
