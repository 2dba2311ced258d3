import { readdirSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { newOwner } from '../support/business';
import { addMember } from '../support/members';
import { expect, expectAccessible, signIn, test } from './support';

const BRAND = { light: 'rgb(1, 79, 143)', dark: 'rgb(38, 211, 194)' };

/** Such as `/guests/[id]/edit`. A new route file is swept without being listed here. */
const ROUTES = readdirSync(new URL('../../app/(staff)', import.meta.url), {
  recursive: true,
  encoding: 'utf8',
})
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
  .map((file) => file.replace(/\.tsx$/, '').split(/[\\/]/))
  .map((parts) => `/${parts.filter((part) => !/^(index$|\()/.test(part)).join('/')}`);

/** What reaches past the window's sides, other than inside a strip that scrolls sideways. */
function overflowing(page: Page) {
  return page.evaluate(() => {
    const isInStrip = ({ parentElement: parent }: Element): boolean =>
      parent !== null && (getComputedStyle(parent).overflow === 'auto hidden' || isInStrip(parent));
    return [...document.querySelectorAll('#root *:not(svg *)')]
      .filter((element) => element.checkVisibility({ opacityProperty: true }))
      .filter((element) => {
        const { left, right, width, height } = element.getBoundingClientRect();
        return width * height > 0 && (left < -1 || right > innerWidth + 1) && !isInStrip(element);
      })
      .map((element) => element.textContent || element.outerHTML);
  });
}

function countPainted(page: Page, paint: string) {
  return page.evaluate(
    (wanted) =>
      [...document.querySelectorAll('#root *')]
        .filter((element) => element.checkVisibility())
        .map((element) => getComputedStyle(element))
        .filter(({ color, backgroundColor, fill }) =>
          [color, backgroundColor, fill].includes(wanted),
        ).length,
    paint,
  );
}

/** The scheme is switched on the open page, as a phone does at dusk. */
async function expectFinished(page: Page) {
  await expect(page.getByRole('main')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  for (const [colorScheme, other] of [
    ['light', 'dark'],
    ['dark', 'light'],
  ] as const) {
    await page.emulateMedia({ colorScheme });
    await expect.poll(() => countPainted(page, BRAND[other])).toBe(0);
    expect(await countPainted(page, BRAND[colorScheme])).toBeGreaterThan(0);
    await expectAccessible(page);
  }
  await expect.poll(() => overflowing(page)).toEqual([]);
}

test.use({ viewport: { width: 320, height: 700 } });

test('every staff screen fits 320 and meets WCAG AA, light and dark', async ({
  staffPage: page,
  newDevice,
  business,
  server,
}) => {
  test.setTimeout(ROUTES.length * 15_000);
  await business.api.call('updateLocation', {
    id: business.locationId,
    input: {
      waiverText: 'I take part at my own risk.',
      fields: [{ label: 'Seating', type: 'select', options: ['Inside', 'Outside'] }],
    },
  });
  const guest = await business.addGuest({ name: 'Maximiliana Featherstonehaugh', notes: 'Patio' });
  const colleague = await addMember(server, business, 'manager');

  for (const route of ROUTES) {
    await test.step(route, async () => {
      const path = route
        .replace('guests/[id]', `guests/${guest.id}`)
        .replace('team/[id]', `team/${colleague.id}`)
        .replace('[kind]', 'ready');
      expect(path, 'a value for each parameter').not.toContain('[');

      // Only an owner without a location gets to see setup.
      const device = path === '/setup' ? await newDevice() : page;
      if (device === page) await page.goto(path);
      else await signIn(device, await newOwner(server));
      await expectFinished(device);
      await expect(device).toHaveURL(path);
    });
  }
});
