import { newAccount } from '../account';
import { save } from '../intents';
import { istanbul, item, list, LIST_A, meal } from '../lists';
import { RICH_LIST } from '../richList';

import { expect, expectAccessible, test } from './support/fixtures';
import { box, button, field, part } from './support/locators';
import { SAMPLE } from './support/sample';
import { offlineReady, storedEntries } from './support/session';
import { paste, saveList, storedList } from './support/steps';

const HEADER = 'Hasta: Örnek Hasta  TC: 12345678901\nTanı: Tip 2 diyabet';

test('a pasted list reaches Today, and neither its header nor its lines reach the server', async ({
  server,
  open,
}) => {
  const account = await newAccount(server);
  const page = await open({
    account,
    path: 'import',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const sent: string[] = [];
  page.on('request', request => sent.push(request.postData() ?? ''));
  await expect(button(page, 'Follow with a code')).toBeVisible();
  await expectAccessible(page);
  await button(page, /Paste text/).click();

  await paste(page, 'ekmek '.repeat(33_334));
  await expect(page.getByText('at most 200,000 characters')).toBeVisible();
  await paste(page, HEADER);
  await expect(page.getByText('No meal plan found')).toBeVisible();
  await expectAccessible(page);
  await page.evaluate(text => navigator.clipboard.writeText(text), SAMPLE);
  await button(page, /^Paste$/).click();
  await expect(field(page, 'The list’s text')).toHaveValue(
    `${HEADER}\n${SAMPLE}`,
  );
  await button(page, 'Read the list').click();

  await expect(page.getByText('5 meals and 13 items.')).toBeVisible();
  await expect(page.getByText('Suggested time')).toHaveCount(4);
  await expect(
    page.getByText('Meat 6 · Milk 2 · Vegetable 1 · Fruit 2 · Bread 5 · Fat 2'),
  ).toBeVisible();
  const { meals, locked } = await saveList(page, account);

  expect(locked).toBe(true);
  expect(meals.map(({ time }) => time)).toEqual([
    '08:00',
    '10:30',
    '12:30',
    '19:00',
    '21:30',
  ]);
  await expect(box(page, 'Meat')).toContainText('0 / 6');
  await expect(box(page, 'Bread')).toContainText('0 / 5');
  expect(sent.join()).toContain('pirinç pilavı');
  const kept = [...sent, ...Object.values(await storedEntries(page))].join();
  expect(kept).not.toMatch(/Hasta|12345678901|diyabet|sourceLine|90 gr ızgara/);
});

test('acceptance 7: a new list puts the old one under Restore, which brings it back, offline too', async ({
  server,
  open,
}) => {
  const account = await newAccount(server, LIST_A);
  const page = await open({
    account,
    path: 'settings',
    serviceWorkers: 'allow',
  });
  await expect(button(page, /Correct the reading/)).toBeVisible();
  await expect(button(page, /Restore previous list/)).toBeHidden();
  await button(page, /Add a new list/).click();
  await expect(page.getByText('restore the old one for 30 days')).toBeVisible();
  await button(page, /Paste text/).click();
  await paste(page, 'Öğle 12:00\n4 yemek kaşığı makarna');
  await saveList(page, account);
  await expect(box(page, 'Bread')).toContainText('0 / 2');

  await offlineReady(page);
  await page.context().setOffline(true);
  await button(page, 'Settings').click();
  await button(page, /Restore previous list/).click();
  await expect(page.getByText('30 days left')).toBeVisible();
  await expect(
    page.getByText('Meat 1 · Milk 1 · Fruit 2 · Bread 3'),
  ).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Restore: Added 8 March/).click();
  await button(page.getByRole('dialog'), 'Restore').click();
  await expect(box(page, 'Bread')).toContainText('0 / 3');
  await page.context().setOffline(false);
  expect(await storedList(page, account)).toEqual(LIST_A);
});

test('scenario 21: a replaced list can be restored on a fresh install for 30 days, and no longer', async ({
  server,
  open,
  travelTo,
}) => {
  const [early, late] = [
    await newAccount(server, LIST_A),
    await newAccount(server, LIST_A),
  ];
  await travelTo(istanbul('03-10 12:00'));
  const pasta = list('pasta', [
    meal('lunch', '12:00', [item('makarna', 'bread', 2)]),
  ]);
  await Promise.all([early.edit(save(pasta)), late.edit(save(pasta))]);

  await travelTo(istanbul('04-08 18:00'));
  const page = await open({ account: early });
  await expect(page.getByRole('checkbox', { name: 'makarna' })).toBeVisible();
  await button(page, 'Settings').click();
  await button(page, /Restore previous list/).click();
  await expect(page.getByText('Last day')).toBeVisible();
  await button(page, /^Restore:/).click();
  await button(page.getByRole('dialog'), 'Restore').click();
  await expect(box(page, 'Bread')).toContainText('0 / 3');
  expect(await storedList(page, early)).toEqual(LIST_A);

  await travelTo(istanbul('04-09 12:01'));
  const later = await open({ account: late, path: 'settings' });
  await expect(button(later, /Correct the reading/)).toBeVisible();
  await expect(button(later, /Restore previous list/)).toBeHidden();
});

test('scenario 6: a manual list keeps its counts through saves in both languages', async ({
  server,
  open,
}) => {
  const account = await newAccount(server);
  const page = await open({ account, path: 'import/manual' });
  await expect(button(page, 'Continue')).toBeDisabled();
  for (const [food, halves] of [
    ['Yogurt', 1],
    ['White cheese', 2],
  ] as const) {
    await button(part(page, 'Lunch'), 'Pick a food').click();
    await page.getByRole('dialog').getByLabel('Search foods').fill(food);
    await button(page.getByRole('dialog'), new RegExp(`^${food}`))
      .first()
      .click();
    await button(page, new RegExp(`^More: ${food}`)).click({
      clickCount: halves,
    });
  }
  await expectAccessible(page);
  await button(page, 'Continue').click();
  const first = await saveList(page, account);
  expect(first).toMatchObject({
    locked: false,
    dayLimits: {},
    meals: [
      {
        items: [
          { foodId: 'yogurt', count: 1.5, name: '', amountText: '' },
          { foodId: 'beyaz-peynir', count: 2, name: '', amountText: '' },
        ],
      },
    ],
  });

  const turkish = await open({ account, language: 'tr' });
  for (const [device, edit, saving, count, shown, milk] of [
    [
      turkish,
      'Listeyi düzenle',
      'Listeyi kaydet',
      'Değişim sayısı: Yoğurt',
      '1,5',
      'Süt',
    ],
    [page, 'Edit the list', 'Save list', /^Exchanges: Yogurt/, '1.5', 'Milk'],
  ] as const) {
    for (let round = 0; round < 3; round++) {
      await button(device, edit).click();
      await expect(field(device, count)).toHaveValue(shown);
      expect(await saveList(device, account, saving)).toEqual(first);
    }
    await expect(box(device, milk)).toContainText(`0 / ${shown}`);
  }
});

test('the quick grid makes a manual list, whose edits leave another device’s alone', async ({
  server,
  open,
}) => {
  const account = await newAccount(server);
  const page = await open({ account, path: 'import/manual' });
  await field(page, 'Meat: Breakfast').fill('2');
  await field(page, 'Bread: Breakfast').fill('1,3');
  await expect(
    page.getByText('Breakfast: a number needs correcting.'),
  ).toBeVisible();
  await field(page, 'Bread: Breakfast').fill('1,5');
  await field(page, 'Fruit: Afternoon').fill('1');
  await button(page, 'Continue').click();
  const { id, meals } = await saveList(page, account);
  expect(meals.map(({ name, time }) => `${name} ${time}`)).toEqual([
    'Breakfast 08:00',
    'Afternoon 16:00',
  ]);
  await expect(box(page, 'Bread')).toContainText('0 / 1.5');

  await button(page, 'Edit the list').click();
  await field(page, 'Exchanges: Bread').fill('3');
  await account.edit({
    kind: 'changeList',
    listId: id,
    patch: { meals: [{ id: meals[0]!.id, time: '07:15' }] },
  });
  expect(await saveList(page, account)).toMatchObject({
    id,
    meals: [{ time: '07:15', items: [{ count: 2 }, { count: 3 }] }, {}],
  });
});

test('an exported list comes back identical on a new account', async ({
  server,
  open,
}) => {
  const old = await open({
    account: await newAccount(server, RICH_LIST),
    path: 'settings',
  });
  const download = old.waitForEvent('download');
  await button(old, /Export as JSON/).click();

  const account = await newAccount(server);
  const page = await open({ account, path: 'import' });
  const stranger = {
    name: 'other.json',
    mimeType: 'application/json',
    buffer: Buffer.from('{"meals":[]}'),
  };
  const pick = async (label: RegExp, file: string | typeof stranger) => {
    const chooser = page.waitForEvent('filechooser');
    await button(page, label).click();
    await (await chooser).setFiles(file);
  };
  await pick(/^Open a Denk file/, stranger);
  await expect(page.getByText('It was not exported by Denk.')).toBeVisible();
  await pick(/^Choose another/, await (await download).path());

  const back = await saveList(page, account);
  expect(back.id).not.toBe(RICH_LIST.id);
  expect({ ...back, id: RICH_LIST.id }).toEqual(RICH_LIST);
});

test('a locked list’s meals can be renamed and moved', async ({
  server,
  open,
}) => {
  const account = await newAccount(server, LIST_A);
  const page = await open({ account, path: 'settings' });
  await button(page, /Meal times/).click();
  await field(page, 'Time: Öğle').fill('25:00');
  await expect(button(page, 'Save')).toBeDisabled();
  await expectAccessible(page);
  await field(page, 'Time: Öğle').fill('13.00');
  await field(page, 'Meal name').first().fill('Kahvaltı');
  await button(page, 'Back').click();
  await button(page.getByRole('dialog'), 'Cancel').click();
  const asked = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  await (await asked).dismiss();
  await button(page, 'Save').click();
  await expect(page).toHaveURL(/settings$/);
  expect(await storedList(page, account)).toMatchObject({
    id: LIST_A.id,
    meals: [{ name: 'Kahvaltı' }, { time: '13:00' }, {}, {}],
  });
});
