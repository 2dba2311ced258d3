import { Validator } from '@seriousme/openapi-schema-validator';
import { routes, type RouteName } from '@turnlark/rules/routes/table';
import { DAY_MS } from '@turnlark/rules/time';
import { Ajv2020 } from 'ajv/dist/2020.js';
import { beforeAll, expect, test } from 'vitest';
import { createApi, newBusiness, uniquePhone, type CallOptions } from '../support';
import { serverForFile } from '../support/serverForFile';

type Operation = { operationId: string; security: object[] };

const ajv = new Ajv2020({ strict: false, validateFormats: false });
const server = serverForFile();
let document: Record<string, unknown>;
let operations: Operation[];

beforeAll(async () => {
  document = await server.api.call('getOpenApi');
  const paths = document.paths as Record<string, Record<string, Operation>>;
  operations = Object.values(paths).flatMap((methods) => Object.values(methods));
  ajv.addSchema(document, 'api');
});

/** What the document finds wrong with a route's request body or answer. */
function faultsIn(name: RouteName, part: string, value: unknown) {
  const { path, method } = routes[name];
  const pathKey = encodeURIComponent(path.replace(':id', '{id}').replaceAll('/', '~1'));
  const $ref = `api#/paths/${pathKey}/${method.toLowerCase()}/${part}/content/application~1json/schema`;
  return ajv.validate({ $ref }, value) ? [] : ajv.errors;
}

test('the document is valid OpenAPI 3.1, and has every route', async () => {
  const validator = new Validator();
  expect(await validator.validate(structuredClone(document))).toEqual({ valid: true });
  expect(validator.version).toBe('3.1');
  expect(document.servers).toEqual([{ url: server.url }]);
  expect(operations.map(({ operationId }) => operationId).sort()).toEqual(
    Object.keys(routes).sort(),
  );
  expect(operations.find(({ operationId }) => operationId === 'listAppointments')).toMatchObject({
    parameters: [
      { name: 'id', in: 'path' },
      { name: 'day', in: 'query', required: true },
    ],
  });
});

test('every call that a key can make is sent and answered as documented', async () => {
  const { api: owner, locationId } = await newBusiness(server);
  const { key } = await owner.call('createApiKey', { id: locationId, input: { name: 'Till' } });
  const tried = new Set<string>();

  async function check<Name extends RouteName>(name: Name, call: CallOptions, refusal?: number) {
    const { status, body } = await createApi(server.url, key).send(name, {
      id: locationId,
      ...call,
    });
    expect(status, name).toBe(refusal ?? routes[name].answer.status);
    expect(faultsIn(name, `responses/${refusal ? 'default' : status}`, body), name).toEqual([]);
    if (routes[name].method !== 'GET')
      expect(faultsIn(name, 'requestBody', call.input), name).toHaveLength(status === 400 ? 1 : 0);
    tried.add(name);
    return body;
  }

  const day = new Date(Date.now() + 3 * DAY_MS).toISOString().slice(0, 10);
  const { id } = await check('addEntry', { input: { name: 'Ana', phone: uniquePhone() } });
  await check('addEntry', { input: { noPhone: true, appointmentAt: `${day}T12:00` } });
  await check('listAppointments', { input: { day } });
  await check('listEntries', {});
  await check('editEntry', { id, input: { partySize: 4 } });
  await check('actOnEntry', { id, input: { action: 'serve' } });
  await check('actInBulk', { input: { action: 'notify', entryIds: [id] } });
  await check('listEntries', { input: { view: 'done' } });
  const detail = await check('getEntry', { id });
  expect(faultsIn('getEntry', 'responses/200', { ...detail, status: 'gone' })).toHaveLength(1);

  await check('actOnEntry', { id, input: { action: 'notify' } }, 409);
  for (const input of [{}, { action: 'dance' }]) await check('actOnEntry', { id, input }, 400);
  for (const input of [{ partySize: 0 }, { partySize: 1.5 }, { name: 'a'.repeat(101) }])
    await check('editEntry', { id, input }, 400);

  const openToKeys = operations.filter(({ security }) => security.some((way) => 'apiKey' in way));
  expect(tried).toEqual(new Set(openToKeys.map(({ operationId }) => operationId)));
});
