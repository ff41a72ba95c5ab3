import AxeBuilder from '@axe-core/playwright';
import {
  test as base,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
} from '@playwright/test';

import type { Language } from '../../../core/schemas/basics.schema';
import type { TestAccount } from '../../account';
import { ISTANBUL, istanbul } from '../../lists';
import { startTestServer } from '../../server';

import { plantSession } from './session';
import { watchForFaults } from './watch';

export type OpenOptions = BrowserContextOptions & {
  /** Who is signed in already. */
  account?: TestAccount;
  /** Under /app/. */
  path?: string;
  language?: Language;
  width?: number;
  /** 2 is the browser's font size set to 200%. */
  textScale?: number;
};

type Fixtures = {
  /** A new device: a browser of its own, 390 wide, in English and in Istanbul. */
  open: (options?: OpenOptions) => Promise<Page>;
  /** Moves the server's clock, and that of every open device, on to an instant. */
  travelTo: (instant: number) => Promise<void>;
  devices: BrowserContext[];
};

/** Each test starts on 10 March 2027 at 07:00 in Istanbul, against the real server. */
export const test = base.extend<
  Fixtures,
  { server: Awaited<ReturnType<typeof startTestServer>> }
>({
  server: [
    async ({ playwright: _ }, use) => {
      const server = await startTestServer({
        webRoot: process.env.TEST_WEB_ROOT,
      });
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  devices: async ({ server }, use) => {
    server.clock.set(istanbul('03-10 07:00'));
    const devices: BrowserContext[] = [];
    await use(devices);
    await Promise.all(devices.map(context => context.close()));
  },

  open: async ({ browser, server, devices }, use) => {
    const faults: string[] = [];
    await use(async (options = {}) => {
      const {
        account,
        path = '',
        language = 'en',
        width = 390,
        textScale,
        baseURL = server.address,
        ...rest
      } = options;
      const context = await browser.newContext({
        baseURL,
        locale: language === 'tr' ? 'tr-TR' : 'en-GB',
        // A sheet that slides between a press and its release loses the click.
        reducedMotion: 'reduce',
        timezoneId: ISTANBUL,
        viewport: { width, height: 844 },
        ...rest,
      });
      devices.push(context);
      watchForFaults(context, faults);
      await context.clock.install({ time: server.clock.now() });

      const page = await context.newPage();
      if (account) await plantSession(page, baseURL, account);
      if (textScale) {
        const session = await context.newCDPSession(page);
        await session.send('Page.setFontSizes', {
          fontSizes: { standard: 16 * textScale },
        });
      }
      await page.goto(`/app/${path}`);
      return page;
    });
    expect(faults).toEqual([]);
  },

  travelTo: async ({ server, devices }, use) => {
    await use(async instant => {
      server.clock.set(instant);
      for (const context of devices) {
        const [page] = context.pages();
        const behind = page
          ? instant - (await page.evaluate(() => Date.now()))
          : 0;
        // Timers that came due on the way fire once, as they do when a laptop wakes.
        const skipped = Math.min(Math.max(behind, 0), LONGEST_SKIP_MS);
        await context.clock.setSystemTime(instant - skipped);
        await context.clock.fastForward(skipped);
      }
    });
  },
});

/** The most that Playwright's clock takes in one step. */
const LONGEST_SKIP_MS = 2 ** 31 - 1;

export async function expectAccessible(page: Page): Promise<void> {
  // The other mode opens a second page for each check, to gather frames of other origins.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .analyze();
  expect(
    violations.map(
      ({ id, nodes }) =>
        `${id}: ${nodes.map(node => node.html.slice(0, 160)).join(' | ')}`,
    ),
  ).toEqual([]);
}

export { expect };
