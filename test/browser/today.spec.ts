import { newAccount } from '../account';
import { save, tick } from '../intents';
import { istanbul, item, list, LIST_A, meal } from '../lists';
import { FOUR_BREADS, FULL_LIST } from '../menus';

import { expect, expectAccessible, test } from './support/fixtures';
import { button, heading, radio, row } from './support/locators';
import { chooseFood, expectBoxes } from './support/steps';

test('acceptance 4: a tick past a locked limit is blocked, and the box stays full', async ({
  server,
  open,
}) => {
  const account = await newAccount(server, FOUR_BREADS);
  const page = await open({ account });
  for (const bread of ['simit', 'galeta', 'pilav'])
    await row(page, bread).click();
  await expectBoxes(page, { Bread: '3 / 3' });

  await row(page, 'makarna').evaluate(node => node.scrollIntoView(false));
  await row(page, 'makarna').click();
  const limit = page
    .getByRole('main')
    .getByText('The day’s Bread limit is reached: 3 of 3 eaten.');
  await expect(limit).toBeInViewport({ ratio: 1 });
  await expect(row(page, 'makarna')).not.toBeChecked();
  await expectBoxes(page, { Bread: '3 / 3' });

  await button(page, 'Tick the whole meal: Dinner').click();
  await expect(page.getByText('Not counted: makarna')).toBeVisible();
  await expectBoxes(page, { Bread: '3 / 3', Milk: '1 / 1' });
  await expectAccessible(page);
});

test('options, dishes and starred fruit, by keyboard too', async ({
  server,
  open,
}) => {
  const page = await open({ account: await newAccount(server, FULL_LIST) });

  await button(page, /yulaf ezmesi/).click();
  await expect(row(page, 'kefir')).toBeVisible();
  await expect(row(page, 'yumurta')).toBeHidden();
  await button(page, /^or süt/).press('Enter');
  await expect(button(page, /^or armut/)).toBeFocused();
  await row(page, 'süt').press('Space');
  await expect(row(page, 'süt')).toBeFocused();
  await expect(button(page, /^or armut/)).toBeHidden();
  await expect(
    page.getByRole('status').getByText('süt ticked. Milk: 1 of 2.'),
  ).toBeAttached();

  await row(page, 'mantı').click();
  await expectBoxes(page, { Meat: '1 / 1', Bread: '2 / 3', Fruit: '0 / 2' });
  await button(page, 'Swap the Bread in mantı').click();
  await chooseFood(page, 'Pasta');
  await expect(row(page, 'mantı + Pasta')).toBeChecked();
  await button(page, 'Undo the swap to Pasta').press('Enter');
  await expect(row(page, 'mantı')).toBeFocused();
  await expect(row(page, 'Pasta')).toBeHidden();

  await row(page, 'muz').click();
  await row(page, 'üzüm').click();
  await button(page, 'Choose another fruit').press('Enter');
  await chooseFood(page, 'Orange');
  await expect(row(page, 'Orange')).toBeFocused();
  await page.keyboard.press('Space');
  await expectBoxes(page, { Fruit: '2 / 2' });
  await expectAccessible(page);

  await page.reload();
  await expect(button(page, 'Undo the swap to Orange')).toBeVisible();
  await button(page, 'Show Afternoon').click();
  await expect(row(page, 'süt')).toBeChecked();
});

test('scenario 1: Today rolls over at midnight, open or in the background', async ({
  server,
  open,
  travelTo,
}) => {
  const account = await newAccount(server, LIST_A);
  const page = await open({ account });
  await travelTo(istanbul('03-10 23:50'));
  await row(page, 'ekmeği').click();
  await expect.poll(async () => (await account.copy()).days).toHaveLength(1);
  await radio(page, 'Tomorrow').click();

  await travelTo(istanbul('03-11 00:01'));
  await expect(heading(page, 'Thursday 11 March')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Today' })).toBeChecked();
  await expectBoxes(page, { Bread: '0 / 3' });
  await row(page, 'ekmeği').click();
  await expect.poll(async () => (await account.copy()).days).toHaveLength(2);

  // In the background no timer fires: only the return tells the app the time.
  server.clock.set(istanbul('03-12 07:00'));
  await page.clock.setSystemTime(istanbul('03-12 07:00'));
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );
  await expect(heading(page, 'Friday 12 March')).toBeVisible();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);

  await page.goto('/app/history/2027-03-10');
  await expectBoxes(page, { Bread: '2 / 3' });
});

test('yesterday can be finished, and tomorrow planned but not ticked', async ({
  server,
  open,
}) => {
  const account = await newAccount(server, LIST_A);
  const page = await open({ account, width: 1280 });
  await expect(page.getByText('in 1 h')).toBeVisible();

  await radio(page, 'Yesterday').click();
  await expect(heading(page, 'Tuesday 9 March')).toBeVisible();
  await button(page, 'Tick the whole meal: Sabah').click();
  await expectBoxes(page, { Bread: '2 / 3', Meat: '1 / 1' });

  await radio(page, 'Tomorrow').click();
  await expect(row(page, 'yoğurt')).toBeDisabled();
  await button(page, 'Swap bulgur pilavı').click();
  await chooseFood(page, 'Pasta');
  await expect(row(page, 'Pasta')).toBeVisible();
  await expectAccessible(page);

  await radio(page, 'Today').click();
  await expect(row(page, 'bulgur pilavı')).toBeEnabled();
  await expectBoxes(page, { Bread: '0 / 3' });
  await expect
    .poll(async () => (await account.copy()).days.map(day => day.date).sort())
    .toEqual(['2027-03-09', '2027-03-11']);
});

test('a tick that the server refuses is told, and what a former list allowed still counts', async ({
  server,
  open,
}) => {
  const account = await newAccount(server, FOUR_BREADS);
  const page = await open({ account, path: 'tables' });
  // Going offline does not end a stream that is open already.
  await page.route('**/stream?*', route => route.abort());
  await page.goto('/app/today');
  await expectBoxes(page, { Bread: '0 / 3' });

  await page.context().setOffline(true);
  await row(page, 'makarna').click();
  for (const bread of ['simit', 'galeta', 'pilav'])
    await account.edit(tick(FOUR_BREADS, bread));
  await page.unrouteAll();
  await page.context().setOffline(false);
  const words = 'Not counted on Wednesday 10 March: makarna';
  const notice = page.getByRole('alert').getByText(words);
  await expect(notice).toBeVisible();
  await expect(page.getByRole('status').getByText(words)).toBeInViewport();
  await expectBoxes(page, { Bread: '3 / 3' });
  await button(page, 'Got it').click();
  await expect(notice).toBeHidden();

  await account.edit(
    save(
      list('smaller', [meal('Dinner', '19:00', [item('lavas', 'bread', 1)])]),
    ),
  );
  await expect(heading(page, 'Eaten from the previous list')).toBeVisible();
  await expectBoxes(page, { Bread: '3 / 1' });
  await expect(page.getByText('2 over')).toBeVisible();
  await row(page, 'simit').click();
  await expect(row(page, 'simit')).not.toBeChecked();
  await expectBoxes(page, { Bread: '2 / 1' });
});
