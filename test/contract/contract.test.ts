import { beforeAll, describe } from 'vitest';
import { accountsContract } from './accounts';
import { startFake, startReal } from './backends';
import { dataContract } from './data';
import { lineContract } from './line';
import { settingsContract } from './settings';

describe.each([
  ['the in-memory API', startFake],
  ['the real server', startReal],
])('%s', (_name, start) => {
  const backend = {};
  beforeAll(async () => Object.assign(backend, await start()).close);

  accountsContract(backend);
  lineContract(backend);
  settingsContract(backend);
  dataContract(backend);
});
