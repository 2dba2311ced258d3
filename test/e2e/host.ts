import type { Page } from '@playwright/test';
import { GATEWAY_TOKEN, type TestServer } from '../support/server';
import { expect } from './support';

export const EMPTY_LINE = 'No one waiting — add a guest or share your check-in link';

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const row = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
export const messages = (page: Page) =>
  page.getByRole('list', { name: 'Messages' }).getByRole('listitem');
export const history = (page: Page) =>
  page.getByRole('list', { name: 'History' }).getByRole('listitem');

export function showTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

async function fromMenu(page: Page, name: string) {
  await button(page, 'Waitlist options').click();
  await page.getByRole('button', { name }).click();
}

export async function selectAll(page: Page) {
  await fromMenu(page, 'Select guests');
  await button(page, 'Select all').click();
}

export function answer(page: Page, question: string, name: string) {
  return page
    .getByRole('dialog', { name: question })
    .getByRole('button', { name, exact: true })
    .click();
}

export function savedCache(page: Page) {
  return page.evaluate(
    () =>
      new Promise<string>((resolve) => {
        const opening = indexedDB.open('keyval-store');
        opening.onsuccess = () => {
          const reading = opening.result.transaction('keyval').objectStore('keyval').getAll();
          reading.onsuccess = () => resolve(reading.result.join());
        };
      }),
  );
}

export function textsTo(server: TestServer, phone: string, kind: string) {
  return server.gateway.sent.filter((text) => text.to === phone && text.kind === kind);
}

/** Calls the server as the SMS gateway would. */
export async function callBack(server: TestServer, path: '/inbound' | '/status', body: object) {
  const response = await fetch(server.url + path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${GATEWAY_TOKEN}` },
    body: JSON.stringify(body),
  });
  expect(response.ok).toBe(true);
}
