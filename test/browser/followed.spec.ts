import { swap, tick } from '../intents';
import { istanbul, LIST_A } from '../lists';
import { newFollower, newOwner } from '../sharing';

import { expectBoxes, heading, row } from './day';
import { expect, test } from './support/fixtures';
import { offlineReady, storedEntries } from './support/session';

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
    serviceWorkers: 'block',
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
