import type { Page } from '@playwright/test';
import { DEFAULT_TEMPLATES } from '@turnlark/rules/texts/templates';
import type { Business } from '../support/business';
import { uniquePhone } from '../support/phones';
import { button, field, showTab, textsTo } from './host';
import { expect, expectAccessible, test } from './support';

const card = (page: Page, name: string) =>
  page.getByRole('button', { name: new RegExp(`^${name}`) });
const stored = async ({ api }: Business) => (await api.call('listLocations')).locations[0]!;

async function openTopic(page: Page, name: string) {
  await showTab(page, 'Manage');
  await card(page, 'Settings').click();
  await card(page, name).click();
}

test('an owner rewords a text, a guest gets it as previewed, and reset brings the default back', async ({
  staffPage: page,
  business,
  server,
}) => {
  const message = field(page, 'Message');
  const preview = page.getByRole('region', { name: 'What guests see' });
  await openTopic(page, 'Message templates');
  await card(page, 'Joined the line').click();

  await message.fill('Hi {nmae}, you’re in');
  await expect(preview).toContainText('because of the ’ in “you’re”');
  await button(page, 'Save').click();
  await expect(message).toHaveAccessibleDescription(/^\{nmae\} is not a placeholder/);
  await expect(message).toBeFocused();
  await expectAccessible(page);
  await button(page, 'Use plain punctuation').click();
  await expect(preview).not.toContainText('because of');

  await message.fill('Welcome! Follow:');
  await message.press('Home');
  for (let step = 0; step < 'Welcome'.length; step++) await message.press('ArrowRight');
  await button(page, 'Insert Name').click();
  await page.keyboard.type(' to');
  await button(page, 'Insert Business').click();
  await page.keyboard.press('End');
  await button(page, 'Insert Link').click();
  await expect(message).toHaveValue('Welcome {name} to {business}! Follow: {link}');
  const welcome = 'Welcome Maya Chen to Main Street! Follow: ';
  await expect(preview).toContainText(welcome + server.url);
  const counted = await preview.getByText(/SMS segment$/).textContent();
  await button(page, 'Save').click();
  await expect(card(page, 'Joined the line')).toContainText(welcome);

  const maya = await business.addGuest({ name: 'Maya Chen' });
  const body = welcome + maya.guestUrl;
  await expect.poll(() => textsTo(server, maya.phone!, 'join')).toMatchObject([{ body }]);
  expect(counted).toBe(`${body.length} characters · 1 SMS segment`);

  await card(page, 'Joined the line').click();
  await button(page, 'Reset to default').click();
  await button(page, 'Undo reset').click();
  await expect(message).toHaveValue(/^Welcome/);
  await button(page, 'Reset to default').click();
  await expect(message).toHaveValue(DEFAULT_TEMPLATES.join);
  await button(page, 'Save').click();

  await expect(card(page, 'Getting close')).toContainText('Off');
  await card(page, 'Getting close').click();
  await page.getByRole('switch', { name: 'Send automatically' }).click();
  await field(page, 'Position in line').fill('soon');
  await button(page, 'Save').click();
  await expect(field(page, 'Position in line')).toHaveAccessibleDescription(/whole number/);
  await field(page, 'Position in line').fill('4');
  await expect(preview).toContainText('number 4 in line');
  await button(page, 'Save').click();
  await expect(card(page, 'Getting close')).toContainText('At number 4 in line');

  await card(page, 'Reminder').click();
  await page.getByRole('switch', { name: 'Send automatically' }).click();
  await page.getByRole('radio', { name: '3 hours' }).click();
  await expect(preview).toContainText('6:30 PM');
  await button(page, 'Save').click();
  await expect(card(page, 'Reminder')).toContainText('3 hours before the appointment');
  await expectAccessible(page);
  const location = await stored(business);
  expect(location.templates).toEqual({});
  expect(location).toMatchObject({
    gettingClosePosition: 4,
    reminderBeforeMin: 180,
    followupDelayMin: null,
  });
});

test('an owner sends a test text, and switches on WhatsApp and quiet hours', async ({
  staffPage: page,
  business,
  server,
}) => {
  const phone = uniquePhone();
  await openTopic(page, 'Notifications');
  await expect(page.getByRole('heading', { name: 'Texting is connected' })).toBeVisible();
  await button(page, 'Send a test text').click();
  await field(page, 'Your mobile number').fill('123');
  await button(page, 'Send').click();
  await expect(field(page, 'Your mobile number')).toHaveAttribute('aria-invalid', 'true');
  await field(page, 'Your mobile number').fill(phone);
  await page.getByRole('radio', { name: 'WhatsApp' }).click();
  await button(page, 'Send').click();
  await expect(page.getByText('Check your phone.')).toBeVisible();
  expect(server.gateway.sent.filter(({ to }) => to === phone)).toMatchObject([
    { channel: 'whatsapp' },
  ]);
  await expectAccessible(page);
  await page.keyboard.press('Escape');

  await page.getByRole('switch', { name: 'Offer WhatsApp' }).click();
  await page.getByRole('switch', { name: 'Quiet hours' }).click();
  await page.getByLabel('Quiet until').fill('21:00');
  await button(page, 'Save').click();
  await expect(page.getByText('Choose an end that differs from the start.')).toBeVisible();
  await page.getByLabel('Quiet until').fill('07:30');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(card(page, 'Notifications')).toContainText(
    'SMS and WhatsApp · Quiet 9:00 PM – 7:30 AM',
  );
  expect(await stored(business)).toMatchObject({
    whatsappEnabled: true,
    quietHours: { from: '21:00', to: '07:30' },
  });

  await card(page, 'Integrations').click();
  await expect(page).toHaveURL(/settings\/integrations$/);
});

test('a list that is made long-term resets to its own ready text', async ({
  staffPage: page,
  business,
}) => {
  await business.api.call('updateLocation', {
    id: business.locationId,
    input: { longTerm: true, templates: { ready: DEFAULT_TEMPLATES.ready } },
  });
  await page.reload();
  await openTopic(page, 'Message templates');
  await page.getByRole('button').filter({ hasText: '10 more minutes' }).click();
  await button(page, 'Reset to default').click();
  await expect(field(page, 'Message')).toHaveValue(/we have a place for you/);
  await button(page, 'Save').click();
  await expect.poll(async () => (await stored(business)).templates).toEqual({});
});
