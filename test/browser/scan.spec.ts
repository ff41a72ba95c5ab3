import { readFileSync } from 'node:fs';

import type { Browser, Page } from '@playwright/test';

import { LIMITS } from '../../core/limits';
import type { ReaderMessage } from '../../src/types/readerPage.type';
import { newAccount } from '../account';

import { expect, expectAccessible, test } from './support/fixtures';
import { button } from './support/locators';
import { offlineReady } from './support/session';

const TYPES: Record<string, string> = {
  jpg: 'image/jpeg',
  png: 'image/png',
  pdf: 'application/pdf',
};
const file = (
  name: string,
  buffer: Buffer = readFileSync(`test/fixtures/photos/${name}`),
) => ({
  name,
  buffer,
  mimeType: TYPES[name.slice(-3)]!,
});

/** The first is turned in its EXIF data; the second, a table, in its pixels. */
const [FIRST, SECOND] = [file('page-1.jpg'), file('page-2.jpg')];
const READING = { timeout: 60_000 };

async function pick(
  page: Page,
  opener: RegExp,
  files: ReturnType<typeof file>[],
) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, opener).click();
  await (await chooser).setFiles(files);
}

async function printed(browser: Browser, html: string) {
  const page = await browser.newPage();
  await page.setContent(html);
  return page.pdf({ format: 'A4' }).finally(() => page.close());
}

async function expectReview(page: Page) {
  await expect(
    page.getByRole('heading', { name: 'Check your list' }),
  ).toBeVisible(READING);
}

async function saveAndExpect(page: Page, allowed: Record<string, number>) {
  await expectReview(page);
  await button(page, 'Save list').click();
  for (const [group, count] of Object.entries(allowed)) {
    await expect(
      page.getByRole('group', { name: new RegExp(`^${group}:`) }),
    ).toContainText(`0 / ${count}`);
  }
}

test('acceptance 1: two scanned pages become the day’s six boxes, and neither leaves the device', async ({
  open,
  server,
}) => {
  const page = await open({
    serviceWorkers: 'allow',
    account: await newAccount(server),
  });
  const sent: string[] = [];
  const copies: string[] = [];
  page.context().on('request', request => {
    if (request.url().startsWith('blob:')) copies.push(request.url());
    else sent.push(`${decodeURI(request.url())} ${request.postData() ?? ''}`);
  });

  await button(page, "Add your dietitian's list").click();
  await pick(page, /^Scan/, [SECOND]);
  await pick(page, /^Scan more/, [FIRST]);
  await button(page, 'Move up: Page 2').click();
  await expect(page.getByRole('listitem')).toContainText([
    FIRST.name,
    SECOND.name,
  ]);
  await expectAccessible(page);
  await button(page, 'Read the list').click();
  await expect(
    page.getByText('4 meals and 11 items read from 2 pages'),
  ).toBeVisible(READING);
  await saveAndExpect(page, {
    Meat: 6,
    Milk: 2,
    Vegetable: 1,
    Fruit: 1,
    Bread: 5,
    Fat: 1,
  });

  expect(sent.join()).toMatch(/08:00.*10:30.*13:00.*19:00/);
  expect(sent.join()).not.toMatch(/BESLENME/i);
  expect(Math.max(...sent.map(({ length }) => length))).toBeLessThan(
    FIRST.buffer.length / 8,
  );
  const alive = await page.evaluate(
    uris => Promise.all(uris.map(uri => fetch(uri).then(Boolean, () => false))),
    copies,
  );
  expect(new Set(alive)).toEqual(new Set([false]));
});

test('acceptance 2: of 21 photos 20 are kept, with a notice; Cancel stops their reading', async ({
  open,
  server,
}) => {
  const page = await open({
    account: await newAccount(server),
    path: 'import',
  });
  await pick(page, /^Pick photos/, Array(21).fill(FIRST));
  await expect(page.getByRole('listitem')).toHaveCount(20);
  await expect(page.getByRole('alert')).toContainText(
    /20 pages at most.*last one you picked was left out/,
  );

  await button(page, 'Read the list').click();
  await expect(page.getByText(/Reading page [2-9] of 20/)).toBeVisible(READING);
  await button(page, 'Cancel').click();
  await expect(page.getByRole('listitem')).toHaveCount(0);
  await expect.poll(() => page.workers().length).toBe(0);
});

test('names each file that cannot be read, and goes on with a scanned PDF', async ({
  open,
  server,
  browser,
}) => {
  const scan = await printed(
    browser,
    `<img width="700" src="data:image/jpeg;base64,${SECOND.buffer.toString('base64')}">
     <p>Scanned with a phone</p><p style="break-before: page">&nbsp;</p>`,
  );
  // A PNG's header alone, for 10,000 pixels by 10,000.
  const vast = Buffer.from(
    '89504e470d0a1a0a0000000d4948445200002710000027100800000000',
    'hex',
  );
  const page = await open({
    account: await newAccount(server),
    path: 'import/pages',
  });
  await pick(page, /PDF/, [
    file('scan.pdf', scan),
    file('locked.pdf'),
    file('torn.pdf', Buffer.from('%PDF-1.4')),
    file('torn.jpg', FIRST.buffer.subarray(0, 200)),
    file('blurred.jpg'),
    file('vast.png', vast),
  ]);
  const dataTransfer = await page.evaluateHandle(bytes => {
    const dragged = new DataTransfer();
    dragged.items.add(new File([new Uint8Array(bytes)], 'heavy.jpg'));
    return dragged;
  }, LIMITS.fileBytes + 1);
  await page.dispatchEvent('body', 'drop', { dataTransfer });

  await button(page, 'Read the list').click();
  for (const problem of [
    'File 1, page 2: No print was found',
    'File 2: It is locked',
    'File 3: It is damaged',
    'Page 4: It is damaged',
    'Page 5: It is too blurred',
    'Page 6: It is larger than 50 megapixels',
    'Page 7: It is larger than 25 MB',
  ]) {
    await expect(page.getByRole('alert')).toContainText(problem, READING);
  }
  await expectAccessible(page);
  await button(page, 'Go on with the page that was read').click();
  await saveAndExpect(page, { Meat: 5, Milk: 1, Vegetable: 1, Bread: 3 });
});

test('reads a week’s table from a PDF’s text, without fetching the recogniser', async ({
  open,
  server,
  browser,
}) => {
  const days = [
    'Pazartesi',
    'Salı',
    'Çarşamba',
    'Perşembe',
    'Cuma',
    'Cumartesi',
    'Pazar',
  ];
  const row = (label: string, cell: (day: string, index: number) => string) =>
    `<tr><td>${[label, ...days.map(cell)].join('<td>')}`;
  const week = await printed(
    browser,
    `<table border="1" cellpadding="4" style="border-collapse: collapse; font: 13px sans-serif">
      ${row('Öğün', day => day)}
      ${row('Sabah 08:00', (_, index) => `${index + 1} ince dilim tam buğday ekmeği<br>5 adet zeytin`)}
      ${row('Akşam 19:00', (_, index) => `${30 * (index + 2)} g ızgara tavuk<br>1 su bardağı yoğurt`)}
    </table>`,
  );
  const page = await open({
    account: await newAccount(server),
    path: 'import',
  });
  const fetched: string[] = [];
  page.context().on('request', request => fetched.push(request.url()));
  await pick(page, /PDF/, [file('week.pdf', week)]);
  await button(page, 'Read the list').click();

  // The tests' today is a Wednesday.
  await saveAndExpect(page, { Bread: 3, Fat: 1, Meat: 4, Milk: 1 });
  expect(fetched.join()).toContain('pdf.worker');
  expect(fetched.join()).not.toContain('traineddata');
});

test('offers Retry until the reader has been downloaded once, and then reads offline', async ({
  open,
  server,
}) => {
  const page = await open({
    serviceWorkers: 'allow',
    account: await newAccount(server),
    path: 'import/pages',
  });
  const context = page.context();
  await offlineReady(page);
  await pick(page, /^Pick photos/, [FIRST]);

  for (const part of [
    /reader\.worker/,
    /worker\.min/,
    /tesseract-core/,
    /eng\.traineddata/,
  ]) {
    await context.route(part, route => route.abort());
    await button(page, 'Read the list').click();
    await expect(page.getByRole('alert')).toContainText(
      'The reader could not be downloaded',
      READING,
    );
    await context.unroute(part);
  }
  await expect(button(page, 'Paste text')).toBeVisible();
  await button(page, 'Retry').click();
  await expectReview(page);

  await context.setOffline(true);
  await context.route(/assets\/reader/, route => route.abort());
  await page.goto('/app/import/pages');
  await pick(page, /^Pick photos/, [SECOND]);
  await button(page, 'Read the list').click();
  await expect(page).toHaveURL(/review/, READING);
});

test('the page that phones load answers a JPEG with its words', async ({
  open,
}) => {
  const page = await open({ path: 'icon.svg' });
  const messages: ReaderMessage[] = [];
  await page.exposeFunction('toPhone', (json: string) =>
    messages.push(JSON.parse(json)),
  );
  await page.addInitScript(
    'window.ReactNativeWebView = { postMessage: json => toPhone(json) }',
  );
  const kinds = () => messages.map(({ kind }) => kind).join();

  await page.context().route(/traineddata/, route => route.abort());
  await page.goto('/app/reader.html');
  await expect.poll(kinds, READING).toBe('downloading,failed');
  await page.context().unrouteAll();
  await page.reload();
  await expect.poll(kinds, READING).toMatch(/downloading,ready$/);

  for (const request of [
    { id: 1, jpeg: 'AAAA' },
    { id: 2, jpeg: FIRST.buffer.toString('base64') },
  ]) {
    await page.evaluate(`denkReader(${JSON.stringify(request)})`);
  }
  await expect
    .poll(() => messages.slice(-2), READING)
    .toMatchObject([
      { kind: 'fault', id: 1, fault: 'corrupt' },
      {
        kind: 'page',
        id: 2,
        page: {
          words: expect.arrayContaining([
            expect.objectContaining({ text: 'haşlanmış' }),
          ]),
        },
      },
    ]);
});
