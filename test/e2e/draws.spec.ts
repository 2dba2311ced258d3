import type { Page } from '@playwright/test';
import { button, field, textsTo } from './host';
import { expect, expectAccessible, test } from './support';

const winners = (page: Page) => page.getByRole('dialog').getByRole('listitem');

async function pick(page: Page, count: number) {
  await field(page, 'Guests to pick').fill(String(count));
  await button(page, 'Pick at random').click();
}

test('8. Random pick', async ({ staffPage: page, business, server }) => {
  const guests = await Promise.all(
    [...'ABCDEFGHIJ'].map((letter) => business.addGuest({ name: `Guest ${letter}` })),
  );
  await button(page, 'Waitlist options').click();
  await page.getByRole('button', { name: 'Random pick' }).click();
  await expect(page.getByText('10 guests are eligible')).toBeVisible();
  await pick(page, 3);

  await expect(winners(page)).toHaveCount(3);
  const events = await server.context.db.rows<{ detail: { pool: string[]; winners: string[] } }>(
    "SELECT detail FROM audit_events WHERE location_id = $1 AND action = 'draw'",
    [business.locationId],
  );
  expect(events).toHaveLength(1);
  const { detail } = events[0]!;
  expect(detail.pool).toHaveLength(10);
  expect(new Set(detail.winners).size).toBe(3);
  const picked = detail.winners.map((id) => guests.find((guest) => guest.id === id)!);
  await expect(winners(page)).toContainText(picked.map(({ name }) => name));
  await expectAccessible(page);

  await button(page, 'Notify 3 guests').click();
  await expect(page.getByText('3 done, 0 skipped')).toBeVisible();
  await expect
    .poll(() => new Set(guests.filter(({ phone }) => textsTo(server, phone!, 'ready').length > 0)))
    .toEqual(new Set(picked));

  await button(page, 'Message the 7 not picked').click();
  await field(page, 'Your message').fill('Sorry, we have sold out.');
  await button(page, 'Send to 7 guests').click();
  await expect(page.getByText('7 done, 0 skipped')).toBeVisible();
  await expect
    .poll(() => guests.filter(({ phone }) => textsTo(server, phone!, 'custom').length > 0))
    .toEqual(guests.filter((guest) => !picked.includes(guest)));

  await page.getByRole('button', { name: '3 of 10' }).click();
  await expect(winners(page)).toContainText(['Notified', 'Notified', 'Notified']);
  await expect(page.getByRole('dialog')).toContainText(business.email);
});

test('a draw says when it is of nobody, or its pool is small or empty', async ({
  staffPage: page,
  business,
}) => {
  await business.addGuest({ name: 'Ana', partySize: 2 });
  await business.addGuest({ name: 'Ben', partySize: 6 });
  await page.goto('/draws');

  await pick(page, 0);
  await expect(page.getByText('Enter a whole number from 1 to')).toBeVisible();

  await field(page, 'Party size ≤').fill('4');
  await expect(page.getByText('1 guest is eligible')).toBeVisible();
  await pick(page, 3);
  await expect(page.getByText('You asked for 3, but only 1 guest was eligible.')).toBeVisible();
  await expect(winners(page)).toContainText(['Ana']);
  await button(page, 'Not now').click();

  await expect(page.getByText('No one is eligible')).toBeVisible();
  await pick(page, 1);
  await expect(page.getByText('No one was picked')).toBeVisible();
  await button(page, 'Done').click();

  await page.getByRole('switch', { name: 'Leave out earlier winners' }).click();
  await pick(page, 1);
  await expect(winners(page)).toContainText(['Ana']);
});
