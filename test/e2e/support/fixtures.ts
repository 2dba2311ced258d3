import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { newBusiness, type Business } from '../../support/business';
import { startTestServer, type TestServer } from '../../support/server';
import { BrowserErrors } from './BrowserErrors';
import { findChromium } from './chromium';
import { signIn } from './signIn';

interface TestFixtures {
  /** A new account with one location, and shortcuts to its API. */
  business: Business;
  /** `page`, signed in as the business's owner and on the waitlist. */
  staffPage: Page;
  /** The same owner, signed in on a device of its own. */
  secondDevice: Page;
  /** Opens a blank page that shares nothing with the others, such as a guest's phone. */
  newDevice: (options?: BrowserContextOptions) => Promise<Page>;
  /** Any error in any page fails the test, unless it is given to `allow`. */
  browserErrors: BrowserErrors;
}

export const test = base.extend<TestFixtures, { server: TestServer }>({
  launchOptions: [
    ({ launchOptions }, use) => use({ ...launchOptions, executablePath: findChromium() }),
    { scope: 'worker' },
  ],

  server: [
    async ({}, use) => {
      const server = await startTestServer({ webAppDir: process.env.WEB_APP_DIR });
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  baseURL: async ({ server }, use) => {
    await use(server.url);
    server.clock.reset();
  },

  browserErrors: async ({}, use) => {
    const errors = new BrowserErrors();
    await use(errors);
    expect(errors.unexpected(), 'errors in the browser').toEqual([]);
  },

  context: async ({ context, browserErrors }, use) => {
    browserErrors.watch(context);
    await use(context);
  },

  newDevice: async ({ browser, browserErrors }, use) => {
    const devices: BrowserContext[] = [];
    await use(async (options) => {
      const device = await browser.newContext(options);
      devices.push(device);
      browserErrors.watch(device);
      return device.newPage();
    });
    await Promise.all(devices.map((device) => device.close()));
  },

  business: async ({ server }, use) => use(await newBusiness(server)),

  staffPage: async ({ page, business }, use) => {
    await signIn(page, business);
    await use(page);
  },

  secondDevice: async ({ newDevice, business }, use) => {
    const page = await newDevice();
    await signIn(page, business);
    await use(page);
  },
});
