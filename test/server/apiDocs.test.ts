import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { newBusiness, startTestServer } from '../support';

const EXAMPLE = /```sh\n([^`]+)```\n\n```json\n([^`]+)```/g;

function readShownAnswer(json: string) {
  return JSON.parse(json, (_key, value) => (value === '…' ? expect.any(String) : value));
}

test('each example in the API guide gives the answer shown below it', async () => {
  const guide = await readFile(new URL('../../docs/api.md', import.meta.url), 'utf8');
  const examples = [...guide.matchAll(EXAMPLE)];
  expect(examples).toHaveLength(guide.match(/^curl /gm)!.length);

  const server = await startTestServer();
  onTestFinished(server.close);
  // Keeps the example's appointment in the future.
  server.clock.set('2027-11-01T16:00Z');
  const { api, locationId } = await newBusiness(server);
  const { key } = await api.call('createApiKey', { id: locationId, input: { name: 'Till' } });
  const env: NodeJS.ProcessEnv = {
    PATH: process.env.PATH,
    TURNLARK_URL: server.url,
    TURNLARK_KEY: key,
    LOCATION_ID: locationId,
  };

  for (const [, command = '', shown = ''] of examples) {
    const answer = JSON.parse((await promisify(execFile)('sh', ['-uc', command], { env })).stdout);
    expect(answer, command).toMatchObject(readShownAnswer(shown));
    env.ENTRY_ID ??= answer.id;
  }
});
