import { swap, tick } from '../intents';
import { istanbul, LIST_A } from '../lists';
import { newFollower, newOwner } from '../sharing';

import { expect, test } from './support/fixtures';
import { button, heading, radio, row } from './support/locators';
import { offlineReady, storedEntries } from './support/session';
import { chooseFood, expectBoxes } from './support/steps';

test('scenario 3: a follower in Berlin sees the owner’s day, and never an old copy as today', async ({
  server,
  open,
  travelTo,
}) => {
  const account = await newOwner(server, LIST_A);
  await travelTo(istanbul('03-11 00:30'));
  const owner = await open({ account });
  await row(owner, 'elma').click();
  await expect(heading(owner, 'Thursday 11 March')).toBeVisible();
  await expectBoxes(owner, { Fruit: '1 / 2' });

  const cook = await open({
    serviceWorkers: 'allow',
    account: await newFollower(server, account.code),
    timezoneId: 'Europe/Berlin',
  });
  await expect(cook.getByText('Today · Thursday 11 March')).toBeVisible();
  await expectBoxes(cook, { Fruit: '1 / 2' });
  expect((await account.copy()).days.map(day => day.date)).toEqual([
    '2027-03-11',
  ]);

  await offlineReady(cook);
  await expect
    .poll(async () => JSON.stringify(await storedEntries(cook)))
    .toContain('elma');
  await cook.context().setOffline(true);
  await cook.reload();
  await expect(cook.getByText(/^Not live · updated/)).toBeVisible();
  await travelTo(istanbul('03-12 09:00'));
  await expect(cook.getByText('Old copy · Thursday 11 March')).toBeVisible();
  await expect(
    cook.getByText(/^Not live · updated 10 March at 22:3/),
  ).toBeVisible();
  await expect(cook.getByRole('radio', { name: 'Today' })).toBeHidden();

  await cook.context().setOffline(false);
  await expect(cook.getByText('Today · Friday 12 March')).toBeVisible();
  await expectBoxes(cook, { Fruit: '0 / 2' });
});

test('scenario 19: with its stream down, a followed list keeps up by polling', async ({
  server,
  open,
  travelTo,
}) => {
  const owner = await newOwner(server, LIST_A);
  const cook = await open({
    account: await newFollower(server, owner.code),
  });
  await expect(cook.getByText('Live', { exact: true })).toBeVisible();
  await owner.edit(swap(LIST_A, 'bulgur', { makarna: 1 }));
  await expect(row(cook, 'Pasta')).toBeVisible({ timeout: 5000 });

  // A minute without a ping ends the open stream, and no new one gets through.
  await cook.route('**/follow/*/stream', route => route.abort());
  await travelTo(server.clock.now() + 60_000);
  await expect(cook.getByText('Not live · updated just now')).toBeVisible();

  await owner.edit(tick(LIST_A, 'yogurt'));
  await travelTo(server.clock.now() + 15_000);
  await expect(row(cook, 'yoğurt')).toBeChecked({ timeout: 5000 });
  await expectBoxes(cook, { Milk: '1 / 1' });

  await travelTo(server.clock.now() + 20 * 60_000);
  await owner.edit(tick(LIST_A, 'elma'));
  await travelTo(server.clock.now() + 15_000);
  await expect(row(cook, 'elma')).toBeChecked({ timeout: 5000 });
  await expectBoxes(cook, { Fruit: '1 / 2' });
});

const WEEK = Object.entries({
  Pazartesi: '1 kibrit kutusu beyaz peynir',
  Salı: '1 su bardağı süt',
  Çarşamba: '5 adet zeytin',
  Perşembe: '1 adet haşlanmış yumurta',
  Cuma: '1 su bardağı kefir',
  Cumartesi: '2 ince dilim tam buğday ekmeği',
  Pazar: '1 su bardağı yoğurt',
})
  .map(
    ([day, food]) =>
      `${day}\nKahvaltı (08:00)\n${food}\nAra öğün (10:30)\n1 meyve değişimi`,
  )
  .join('\n\n');

test('a pasted week follows the day, and the cook sees a swap in the list’s larger portions', async ({
  server,
  open,
  travelTo,
}) => {
  await travelTo(istanbul('03-11 07:00'));
  const account = await newOwner(server);
  const cook = await open({ account: await newFollower(server, account.code) });
  await expect(cook.getByText('as soon as Mum adds one')).toBeVisible();

  const owner = await open({ account });
  await button(owner, "Add your dietitian's list").click();
  await button(owner, /^Paste text/).click();
  await owner.getByRole('textbox').fill(WEEK);
  await button(owner, 'Read the list').click();
  await radio(owner, '85').click();
  await button(owner, 'Save list').click();
  await button(owner, 'Choose a food: Fruit').click();
  await chooseFood(owner, 'Banana');

  for (const page of [owner, cook]) {
    await expect(row(page, 'Banana')).toContainText(/85\sg/);
    await expect(page.getByRole('checkbox')).toHaveText([/yumurta/, /Banana/]);
    await radio(page, 'Tomorrow').click();
    await expect(page.getByRole('checkbox')).toHaveText([/kefir/, /Apple/]);
  }
});
