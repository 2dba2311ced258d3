import { expect, test } from 'vitest';
import { readAddress } from '@/features/server/readAddress';
import { storageFor } from '@/services/server/storageFor';
import { memoryStorage } from '../../dev/standIns/memoryStorage';

test.each([
  'line.example.com',
  ' Line.Example.COM. ',
  'line. example. com',
  'Https://line.example.com:443/',
  'https//line.example.com',
  'https:/line.example.com',
  'https:line.example.com',
  '<https://line.example.com/invite/aB3?x=1#y>',
  '\u200Eｌｉｎｅ．example．com',
])('%j is read as the HTTPS address alone', (typed) => {
  expect(readAddress(typed)).toEqual({ origins: ['https://line.example.com'] });
});

test.each([
  '192.168.1.20:3000',
  '10.0.0.5',
  '172.31.0.1',
  'till.local:3000',
  'till:3000',
  '[fd00::1]',
])('%s is local, so plain HTTP is its second choice', (host) => {
  expect(readAddress(host)).toEqual({ origins: [`https://${host}`, `http://${host}`] });
  expect(readAddress(`http://${host}/`)).toEqual({ origins: [`http://${host}`] });
});

test.each(['line.example.com', '203.0.113.7', '172.32.0.1', '10.0.0.5.example.com', '3405803783'])(
  'plain HTTP to %s is refused',
  (host) => expect(readAddress(`http://${host}`)).toEqual({ fault: 'notSecure' }),
);

test.each([
  '',
  'https://',
  'my server',
  'ana@example.com',
  'https://line.example.com@other.example',
  'ftp://line.example.com',
  'line.example.com:99999',
  `${'a'.repeat(200)}.example`,
])('%j is no address', (typed) => expect(readAddress(typed)).toEqual({ fault: 'unreadable' }));

test('what is stored for one server is out of sight for every other', async () => {
  const rows = new Map<string, string>();
  const store = memoryStorage(rows);
  for (const url of [
    'http://till:3000',
    'http://till:30',
    'http://till-30',
    'http://till',
    'https://till',
  ]) {
    const own = storageFor(url, { secrets: store, storage: store, cacheStorage: store });
    expect(await own.storage.getAllKeys()).toEqual([]);
    for (const [name, part] of Object.entries(own)) {
      expect(await part.getItem(name)).toBeNull();
      await part.setItem(name, url);
      expect(await part.getItem(name)).toBe(url);
    }
    expect(await own.storage.getAllKeys()).toEqual(Object.keys(own));
  }
  // The keychain takes no other characters.
  expect([...rows.keys()].join('')).toMatch(/^[\w.-]+$/);
});
