import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { newAccount } from '../account';
import { save, swap, tick } from '../intents';
import { istanbul, item, list, LIST_A, meal } from '../lists';

import { expect, expectAccessible, test } from './support/fixtures';

/** Presses a button, and makes the PDF that its print dialog would: the text of each page. */
async function printWith(page: Page, name: string): Promise<string[]> {
  const watch = await page.evaluateHandle(() => ({
    printed: new Promise<string>(resolve =>
      document.addEventListener(
        'load',
        ({ target }) => {
          if (target instanceof HTMLIFrameElement)
            target.contentWindow!.addEventListener('beforeprint', () =>
              resolve(target.srcdoc),
            );
        },
        true,
      ),
    ),
  }));
  await page.getByRole('button', { name }).click();
  const html = await watch.evaluate(({ printed }) => printed);

  const paper = await page.context().newPage();
  await paper.setContent(html);
  const data = new Uint8Array(await paper.pdf({ preferCSSPageSize: true }));
  await paper.close();
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data }).promise;
  return Promise.all(
    Array.from({ length: pdf.numPages }, async (_, index) => {
      const { items } = await (await pdf.getPage(index + 1)).getTextContent();
      return items
        .map(run => ('str' in run ? run.str + (run.hasEOL ? ' ' : '') : ''))
        .join('')
        .replace(/\s+/g, ' ');
    }),
  );
}

test('scenario 4: a past day keeps its own list, in History and for the visit', async ({
  server,
  open,
  travelTo,
}) => {
  const account = await newAccount(server, LIST_A);
  await account.edit(tick(LIST_A, 'ekmek'));
  await account.edit(tick(LIST_A, 'bulgur'));
  await account.edit(swap(LIST_A, 'elma', { kivi: 1 }));
  await account.edit(tick(LIST_A, 'elma'));
  await travelTo(istanbul('03-11 09:00'));
  await account.edit(
    save(list('B', [meal('lunch', '12:00', [item('makarna', 'bread', 2)])])),
  );

  const page = await open({ account });
  const bread = page.getByRole('group', { name: /^Bread:/ });
  await expect(bread).toContainText('0 / 2');
  await page.getByRole('button', { name: 'History' }).click();
  await expect(
    page.getByRole('button', { name: /March|February/ }),
  ).toHaveCount(30);
  await expect(
    page.getByRole('button', { name: 'Tuesday 9 March' }),
  ).toContainText('Not recorded');
  await expect(
    page.getByRole('img', { name: 'Bread. Days in full: 1.' }),
  ).toBeVisible();
  await expectAccessible(page);

  const pages = await printWith(page, 'PDF for your dietitian');
  expect(pages).toHaveLength(1);
  for (const line of [
    'knows only what was ticked',
    'Days counted: 1 of 30',
    'Bread 3 / 3',
    '(no tick) Akşam 19:00',
    'Instead of elma',
  ])
    expect(pages[0]).toContain(line);

  await page.getByRole('button', { name: /10 March.*Bread 3 \/ 3/ }).click();
  await expect(bread).toContainText('3 / 3');
  for (const name of ['tam buğday ekmeği', 'bulgur pilavı'])
    await expect(page.getByRole('checkbox', { name })).toBeChecked();
  await expect(page.getByRole('checkbox', { name: 'yoğurt' })).toBeDisabled();
  await expectAccessible(page);
});

test('a day’s address is safe whatever it holds', async ({ server, open }) => {
  const page = await open({
    account: await newAccount(server, LIST_A),
    path: 'history/2027-03-09',
  });
  await expect(page.getByText('Nothing was ticked on this day')).toBeVisible();
  await page.goto('/app/history/2027-03-01');
  await expect(page.getByText('You had no list')).toBeVisible();
  for (const date of ['2027-02-30', '2027-03-11', 'soon']) {
    await page.goto(`/app/history/${date}`);
    await expect(page.getByText('not in your history')).toBeVisible();
  }
  await page.getByRole('button', { name: 'Open History' }).click();
  await expect(page.getByText('Nothing recorded yet')).toBeVisible();
});

test('scenario 22: the PDF and the JSON hold the whole list', async ({
  server,
  open,
}) => {
  const account = await newAccount(server, LIST_A);
  await account.edit(tick(LIST_A, 'ekmek'));
  const page = await open({ account, path: 'settings', language: 'tr' });

  expect(await printWith(page, 'PDF olarak')).toEqual([
    expect.stringContaining(
      [
        'Sabah 08:00',
        'tam buğday ekmeği 2 ince dilim Ekmek ×2',
        'beyaz peynir 1 kibrit kutusu Et ×1',
        'Öğle 12:00',
        'bulgur pilavı 2 yemek kaşığı Ekmek ×1',
        'yoğurt 1 su bardağı Süt ×1',
        'İkindi 16:00',
        'elma 1 küçük Meyve ×1',
        'Akşam 19:00',
        'armut 1 orta Meyve ×1',
      ].join(' '),
    ),
  ]);

  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: 'JSON' }).click();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('denk-liste-2027-03-10.json');
  expect(
    JSON.parse(await readFile(await download.path(), 'utf8')),
  ).toMatchObject({
    list: LIST_A,
    history: {
      versions: [{ date: '2027-03-08', list: LIST_A }],
      days: [{ date: '2027-03-10', rows: [{ itemId: 'ekmek', eaten: true }] }],
    },
  });
});
