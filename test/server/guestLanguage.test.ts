import { afterAll, beforeAll, expect, test } from 'vitest';
import displayEn from '../../server/guest/display/locales/en.json';
import displayEs from '../../server/guest/display/locales/es.json';
import en from '../../server/guest/locales/en.json';
import es from '../../server/guest/locales/es.json';
import posterEn from '../../server/guest/poster/locales/en.json';
import posterEs from '../../server/guest/poster/locales/es.json';
import { newBusiness } from '../support/business';
import { startTestServer, type TestServer } from '../support/server';
import { openPage, textOf } from './guestSupport';

const headers = { 'Accept-Language': 'es-MX,es;q=0.9,en;q=0.8' };
const open = (url: string | null) => openPage(url, { headers });
const post = (url: string, fields: Record<string, string> = {}) =>
  openPage(url, { headers, method: 'POST', body: new URLSearchParams(fields) });

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  server.clock.set('2030-03-05T15:00:00Z');
});
afterAll(() => server.close());

function keysAndPlaceholders(words: object) {
  return JSON.parse(JSON.stringify(words), (_key, value) =>
    typeof value === 'string'
      ? (value
          .match(/{{\w+}}/g)
          ?.sort()
          .join() ?? '')
      : value,
  );
}

test.each([
  ['guest pages', en, es],
  ['display', displayEn, displayEs],
  ['poster', posterEn, posterEs],
])('the %s have the same keys and placeholders in both languages', (_name, english, spanish) => {
  expect(keysAndPlaceholders(spanish)).toEqual(keysAndPlaceholders(english));
});

test.each([
  ['es', es],
  ['ES-419', es],
  ['fr-CA,es;q=0.8,en;q=0.5', es],
  ['es-MX,en-US;q=0.9,es;q=0.8', es],
  ['en;q=0.2,es;q=0.9', es],
  ['en-US,es;q=0.9', en],
  ['es;q=0', en],
  ['de', en],
  ['*', en],
  ['', en],
  ['constructor,;;q=', en],
])('a browser that asks for "%s" gets the best language on offer', async (wanted, words) => {
  const page = await openPage(`${server.url}/w/nobody`, { headers: { 'Accept-Language': wanted } });
  expect(page.html).toContain(`<html lang="${words.language}">`);
  expect(textOf(page)).toContain(words.notices.unknownLink.title);
});

test('every page speaks Spanish, and carries no English', async () => {
  const { location, addGuest } = await newBusiness(server, { waiverText: 'Acepto el riesgo.' });
  const { guestUrl } = await addGuest();
  const booking = await addGuest({ appointmentAt: '2030-03-06T13:30' });
  const pages: [string | null, string | RegExp][] = [
    [location.joinUrl, 'Estados Unidos (+1)'],
    [`${location.joinUrl}/preview`, 'Tu lugar en la fila 4'],
    [`${location.joinUrl}/poster`, 'Imprimir'],
    [guestUrl, 'Sigues tú'],
    [`${guestUrl}/waiver`, 'Firmar la exención'],
    [booking.guestUrl, /mié.* 6 (de )?mar.* 1:30 p\. ?m\./],
    [location.displayUrl, 'Espera estimada'],
    [`${server.url}/d/nobody`, 'Este enlace de pantalla no funciona'],
  ];
  for (const [url, words] of pages) {
    const page = await open(url);
    expect(textOf(page)).toMatch(words);
    expect(page.html).toContain(`<html lang="${es.language}">`);
    expect(page.html).not.toMatch(/\b(the|your?) /i);
    expect(page.headers.get('vary')).toContain('Accept-Language');
  }
  expect((await openPage(guestUrl)).html).not.toContain(es.room.place);
});

test('refusals are in Spanish: at a field, about distance, and when closed', async () => {
  const { location, api, addGuest } = await newBusiness(server, { waiverText: 'Acepto.' });
  const change = (input: object) => api.call('updateLocation', { id: location.id, input });
  const { guestUrl } = await addGuest();
  expect(textOf(await post(`${guestUrl}/waiver`))).toContain('Firma la exención o escribe');

  await change({ waiverText: '', lat: 38.9, lng: -77, geofenceM: 200 });
  const wrong = textOf(await post(location.joinUrl, { phone: '5', partySize: '99' }));
  expect(wrong).toContain('revisa: Número de celular y Número de personas');
  expect(wrong).toContain('Escribe un número entero entre 1 y 50.');

  const far = { phone: '2025550123', partySize: '1', lat: '38.909', lng: '-77', accuracy: '10' };
  expect(textOf(await post(location.joinUrl, far))).toContain('Estás a aproximadamente 1 km');

  await change({ hours: [{ day: 3, opens: '09:00', closes: '17:00' }] });
  expect(textOf(await open(location.joinUrl))).toMatch(/Abre mañana, 9:00 a\. ?m\./);
});

test('the API answers a Spanish browser in English', async () => {
  const url = `${server.url}/api/nowhere`;
  expect((await open(url)).html).toBe((await openPage(url)).html);
});

test('a long-term list offers a place, in both languages, and calls nobody to the front', async () => {
  const { addGuest, act } = await newBusiness(server, { longTerm: true });
  const { id, guestUrl } = await addGuest();
  await act(id, 'notify');
  const offer = textOf(await openPage(guestUrl));
  expect(offer).toMatch(/We have a place for you.*I want the place/);
  expect(offer).not.toMatch(/front|more time/);

  await post(`${guestUrl}/confirm`);
  expect(textOf(await open(guestUrl))).toContain('Gracias por confirmar');
});
