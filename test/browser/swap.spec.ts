import type { Page } from '@playwright/test';

import { newAccount } from '../account';
import { item, list, LIST_A, meal } from '../lists';

import { expect, expectAccessible, test } from './support/fixtures';
import { box, row } from './support/locators';

function controls(page: Page) {
  const sheet = page.getByRole('dialog');
  return {
    sheet,
    save: sheet.getByRole('button', { name: 'Save swap' }),
    toastUndo: page.getByRole('status').getByRole('button', { name: 'Undo' }),
    part: (name: string) => sheet.getByRole('group', { name }),
    openSwap: (name: string) =>
      page.getByRole('button', { name: `Swap ${name}` }).click(),
    pick: (name: RegExp) => sheet.getByRole('radio', { name }).click(),
    add: (name: RegExp) => sheet.getByRole('button', { name }).click(),
  };
}

test('acceptance 5: a swap keeps its count, and Undo brings the food back', async ({
  server,
  open,
}) => {
  const bread = item('ekmek', 'bread', 3, { amountText: '3 ince dilim' });
  const account = await newAccount(
    server,
    list('one', [meal('lunch', '12:00', [bread], { notes: ['Bol salata'] })]),
  );
  const page = await open({ account });
  const { sheet, save, toastUndo, openSwap } = controls(page);
  const stored = async () => (await account.copy()).days[0]?.rows[0]?.swap;

  await openSwap('ekmek');
  await expect(sheet).toContainText('Bol salata');
  await expect(save).toBeDisabled();
  // By keyboard: the foods are one stop for Tab, and Save is the next.
  await sheet.getByRole('searchbox').fill('pilaf');
  await expect(sheet.getByRole('radio')).toHaveText([
    'One food',
    'Split',
    /^Bulgur/,
    /^Rice/,
  ]);
  // The first Tab reaches the button that clears the search.
  for (const key of ['Tab', 'Tab', 'ArrowDown', 'Tab'])
    await page.keyboard.press(key);
  await expect(save).toBeFocused();
  await expectAccessible(page);
  await page.keyboard.press('Enter');
  await expect(row(page, 'Rice pilaf')).toContainText(
    /Bread\s×3.*6\stablespoons/,
  );
  await expect
    .poll(stored)
    .toMatchObject({ parts: [{ foodId: 'pirinc-pilavi', count: 3 }] });

  await toastUndo.click();
  await expect(row(page, 'ekmek')).toContainText('3 ince dilim');
  await expect.poll(stored).toMatchObject({ undone: true });
});

test('acceptance 6: a second starred fruit is refused, by swap or by Undo', async ({
  server,
  open,
}) => {
  const fruits = ['muz', 'uzum'].map(id =>
    item(id, 'fruit', 1, { foodId: id }),
  );
  const page = await open({
    account: await newAccount(
      server,
      list('two', [meal('Ara', '10:00', fruits)]),
    ),
  });
  const { sheet, save, toastUndo, openSwap, pick } = controls(page);

  await row(page, 'muz').click();
  await openSwap('uzum');
  await pick(/^Watermelon/);
  await expect(sheet.getByRole('alert')).toContainText(
    '1 portion a day. Already on the day’s menu: muz.',
  );
  await expect(sheet.getByRole('alert')).toBeInViewport();
  await expect(save).toBeDisabled();

  await sheet.getByRole('button', { name: 'Choose Apple instead' }).click();
  await save.click();
  await row(page, 'Apple').click();
  await toastUndo.click();
  await expect(page.getByText('The swap was not undone.')).toBeVisible();
  await expect(row(page, 'Apple')).toBeChecked();
});

test('scenario 8: starred halves add up to the day’s one portion', async ({
  server,
  open,
}) => {
  const page = await open({ account: await newAccount(server, LIST_A) });
  const { sheet, save, part, openSwap, pick, add } = controls(page);

  await openSwap('elma');
  await pick(/^Split/);
  await add(/^Banana/);
  await add(/^Orange 1/);
  await expectAccessible(page);
  await save.click();
  await expect(row(page, 'Banana')).toContainText('25 g');
  await row(page, 'Banana').click();
  await expect(box(page, 'Fruit')).toContainText('1 / 2');

  await openSwap('armut');
  await pick(/^Grapes/);
  await expect(
    sheet.getByRole('button', { name: 'Choose Apple instead' }),
  ).toBeVisible();
  await expect(save).toBeDisabled();
  await pick(/^Split/);
  await add(/^Strawberry/);
  await save.click();
  await row(page, 'Grapes').click();
  await expect(box(page, 'Fruit')).toContainText('2 / 2');

  await openSwap('Banana');
  await expect(part('Banana')).toContainText('25 g');
  await expect(part('Orange')).toContainText('50 g');
});

test('scenario 23: a split can be read and made at 320 points with 200% text', async ({
  server,
  open,
}) => {
  const page = await open({
    account: await newAccount(server, LIST_A),
    viewport: { width: 320, height: 568 },
    textScale: 2,
  });
  const { sheet, save, part, openSwap, pick, add } = controls(page);

  await row(page, 'beyaz peynir').click();
  for (const group of ['Meat', 'Milk', 'Vegetable', 'Fruit', 'Bread', 'Fat']) {
    await box(page, group).scrollIntoViewIfNeeded();
    await expect(box(page, group)).toBeInViewport({ ratio: 0.99 });
  }

  await openSwap('tam buğday ekmeği');
  await pick(/^Split/);
  await add(/^Rice pilaf/);
  await add(/^Pasta/);
  await add(/^More: Rice pilaf/);
  await expect(sheet).toContainText('2.5 of 2');
  await expect(save).toBeDisabled();
  await add(/^Less: Pasta/);

  const amounts = [
    part('Rice pilaf').getByText('3 tablespoons'),
    part('Pasta').getByText('1 tablespoon,'),
  ];
  const buttons = [
    ...(await sheet.getByRole('button', { name: /^(More|Less):/ }).all()),
    save,
  ];
  for (const shown of [...amounts, ...buttons]) {
    await shown.scrollIntoViewIfNeeded();
    await expect(shown).toBeInViewport({ ratio: 0.99 });
  }
  for (const button of buttons) {
    const { width, height } = (await button.boundingBox())!;
    expect(Math.round(Math.min(width, height))).toBeGreaterThanOrEqual(44);
  }
  await save.click();
  await expect(row(page, 'Rice pilaf + Pasta')).toContainText('3 tablespoons');
});

test('the sheet uses the list’s portion size, and a drag closes it unsaved', async ({
  server,
  open,
}) => {
  const account = await newAccount(server, {
    ...LIST_A,
    portionSize: 'current',
  });
  const page = await open({ account });
  const { sheet, openSwap, pick } = controls(page);

  await openSwap('elma');
  await expect(sheet.getByRole('radio').last()).toContainText(
    'advised against',
  );
  await pick(/^Banana.*85\sg/);
  await sheet.getByRole('heading', { name: 'Swap Fruit ×1' }).hover();
  await page.mouse.down();
  await page.mouse.move(150, 600, { steps: 12 });
  await page.mouse.up();
  await expect(sheet).toBeHidden();
  await expect(row(page, 'elma')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Swap elma' })).toBeFocused();
});
