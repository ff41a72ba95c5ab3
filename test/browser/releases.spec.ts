import {
  cp,
  mkdtemp,
  readdir,
  readFile,
  rm,
  writeFile,
} from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { test as base, expect, type Page } from '@playwright/test';

import { startTestServer } from '../server';

import { offlineReady } from './support/session';

/** Turns a build into the next: a mark on the page, and another name for every script of the page's. */
async function renew(folder: string): Promise<void> {
  const names = await readdir(folder, { recursive: true });
  const renamed = (text: string): string =>
    text.replaceAll(/(?<!workbox)(-[\w-]{8})\.js/g, '$1-next.js');
  for (const name of names.filter(file => /\.(js|html)$/.test(file))) {
    const text = await readFile(join(folder, name), 'utf8');
    await rm(join(folder, name));
    await writeFile(
      join(folder, renamed(name)),
      renamed(text)
        .replace('<body', '<body data-release="next"')
        .replaceAll('revision:"', 'revision:"next'),
    );
  }
}

/** A server with a copy of the build, whose files can be replaced under it. */
const test = base.extend<{
  site: { address: string; release: () => Promise<void> };
}>({
  locale: 'en-GB',
  serviceWorkers: 'allow',
  site: async ({ playwright: _ }, use) => {
    const webRoot = await mkdtemp(join(tmpdir(), 'denk-release-'));
    await cp(String(process.env.TEST_WEB_ROOT), webRoot, {
      recursive: true,
      filter: file => !/(\.br|\.gz|assets.reader)$/.test(file),
    });
    const server = await startTestServer({ webRoot });
    await use({
      address: `${server.address}/app/`,
      release: () => renew(webRoot),
    });
    await server.close();
    await rm(webRoot, { recursive: true });
  },
});

function press(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).click();
}

test('an installed app keeps working across a release, and offers the new one', async ({
  page,
  site,
}) => {
  await page.goto(site.address);
  await offlineReady(page);
  await site.release();

  await press(page, /tables/i);
  await expect(page.getByRole('searchbox')).toBeVisible();
  await expect(page.locator('[data-release=next]')).toHaveCount(0);

  await expect(async () => {
    await page.dispatchEvent('html', 'visibilitychange');
    await expect(page.getByText('A new version')).toBeVisible({
      timeout: 1000,
    });
  }).toPass();
  await press(page, 'Update');
  await expect(page.locator('[data-release=next]')).toBeVisible();
  await expect(page.getByRole('searchbox')).toBeVisible();
});

test.describe('with no service worker', () => {
  test.use({ serviceWorkers: 'block' });

  test('a tab left open across a release opens a screen from the new one', async ({
    page,
    site,
  }) => {
    await page.goto(site.address, { waitUntil: 'networkidle' });
    await site.release();
    await press(page, /tables/i);
    await expect(
      page.locator('[data-release=next]').getByRole('searchbox'),
    ).toBeVisible();
  });

  test('texts and screens that could not be fetched come once the network is back', async ({
    page,
    context,
    site,
  }) => {
    await page.route('**/first-*.js', route => route.abort());
    await page.emulateMedia({ colorScheme: 'dark' });
    await page.goto(site.address);
    await expect(page.getByText('Denk could not start')).toBeVisible();
    await expect(page.getByRole('main')).toHaveCSS(
      'background-color',
      'rgb(15, 23, 42)',
    );
    await page.unrouteAll();
    await press(page, 'Retry');
    await expect(page.getByRole('button', { name: 'Türkçe' })).toBeVisible();

    await context.setOffline(true);
    const failed = page.waitForEvent('requestfailed', request =>
      request.url().includes('/first-'),
    );
    await press(page, 'Türkçe');
    await failed;
    await press(page, /tables/i);
    await expect(
      page.getByText('This screen could not be opened'),
    ).toBeVisible();

    await context.setOffline(false);
    await press(page, 'Yeniden dene');
    await expect(page.getByRole('searchbox')).toBeVisible();
  });
});
