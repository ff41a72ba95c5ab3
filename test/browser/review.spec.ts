import { menuOnWeekday } from '../../core/rules/menu';
import { newAccount } from '../account';
import { save, swap, tick } from '../intents';
import { istanbul, LIST_A } from '../lists';

import { expect, expectAccessible, test } from './support/fixtures';
import { box, button, field, part } from './support/locators';
import { storedEntries } from './support/session';
import { choose, paste, saveList } from './support/steps';

test('acceptance 3: a flagged row that is edited is stored without its flag', async ({
  server,
  open,
}) => {
  const account = await newAccount(server);
  const page = await open({ account, path: 'import/paste' });
  await paste(page, 'Sabah 08:00\n2 ince dilim ekmek\nBeyaz peynir');
  await button(page, /1 row needs a look/).click();
  const cheese = part(page, 'Beyaz peynir');
  await expect(cheese).toBeFocused();
  await expect(cheese).toContainText('No amount is given here.');
  await expect(cheese).toContainText('Read: “Beyaz peynir”');
  await expect(cheese).toHaveCSS('border-top-color', 'rgb(245, 158, 11)');
  await expectAccessible(page);

  await field(cheese, 'Amount').pressSequentially('2 kibrit kutusu');
  await expect(field(cheese, /^Exchanges/)).toHaveValue('2');
  await expect(button(page, /needs a look/)).toBeHidden();
  const { meals } = await saveList(page, account);
  expect(meals[0]!.items[1]).toMatchObject({
    amountText: '2 kibrit kutusu',
    count: 2,
    flagged: false,
    flagReason: null,
  });
});

for (const [language, correct, count, saving] of [
  ['en', /^Correct the reading/, /^Exchanges/, 'Save list'],
  ['tr', /^Yanlış okunanı düzelt/, /^Değişim sayısı/, 'Listeyi kaydet'],
] as const) {
  test(`scenario 5: a count takes a comma or a dot, and zero blocks Save (${language})`, async ({
    server,
    open,
  }) => {
    for (const typed of ['1,5', '1.5']) {
      const account = await newAccount(server, LIST_A);
      const page = await open({ account, language, path: 'settings' });
      await button(page, correct).click();
      const bulgur = field(part(page, 'bulgur pilavı'), count);
      await bulgur.fill('0,0');
      await expect(button(page, saving)).toBeDisabled();
      await expect(bulgur).toHaveAttribute('aria-invalid', 'true');
      await bulgur.fill(typed);
      const list = await saveList(page, account, saving);
      expect(list.meals[1]!.items[0]!.count).toBe(1.5);
      expect(menuOnWeekday(list, 3).totals.bread.allowed).toBe(3.5);
    }
  });
}

test('scenario 7: decimal commas in one line give three rows, and the draft outlives a reload', async ({
  server,
  open,
}) => {
  const page = await open({
    account: await newAccount(server),
    path: 'import/paste',
  });
  await paste(page, 'Öğle (12:00): 1,5 ekmek, 0,5 süt, 2 et');
  await expect(field(page, /^Time:/)).toHaveValue('12:00');
  await expect(button(page, /Group:/)).toHaveText(['Bread', 'Milk', 'Meat']);
  for (const [index, count] of ['1.5', '0.5', '2'].entries())
    await expect(field(page, /^Exchanges/).nth(index)).toHaveValue(count);

  await field(page, /^Time:/).fill('12:7');
  await page.reload();
  await expect(field(page, /^Time:/)).toHaveValue('12:7');
  await expect(button(page, /a time from 00:00 to 23:59/)).toBeVisible();
  await expect(button(page, 'Save list')).toBeDisabled();

  await page.goto('/app/import');
  await expect(button(page, /Continue where you left off/)).toContainText(
    '1 meal and 3 items',
  );
  await button(page, /Paste text/).click();
  await paste(page, 'Akşam 19:00\n1 küçük elma');
  await expect(
    page.getByRole('heading', { name: 'You have unsaved work' }),
  ).toBeVisible();
  await button(page, /Continue where you left off/).click();
  await expect(field(page, /^Time:/)).toHaveValue('12:7');
});

test('correcting the reading keeps ticks and swaps, and a refused correction can become a new list', async ({
  server,
  open,
}) => {
  const account = await newAccount(server, LIST_A);
  await account.edit(tick(LIST_A, 'ekmek'));
  await account.edit(swap(LIST_A, 'elma', { portakal: 1 }));
  const page = await open({ account, path: 'settings' });
  await button(page, /Correct the reading/).click();
  await field(part(page, 'bulgur pilavı'), 'Amount').fill('4 yemek kaşığı');
  expect(await saveList(page, account)).toMatchObject({ locked: true });
  await expect(box(page, 'Bread')).toContainText('2 / 4');
  await expect(
    page.getByRole('checkbox', { name: 'tam buğday ekmeği' }),
  ).toBeChecked();
  await expect(page.getByRole('checkbox', { name: 'Orange' })).toBeVisible();

  await button(page, 'Settings').click();
  await button(page, /Correct the reading/).click();
  await field(page, 'Bread: daily limit').fill('3');
  await expect(
    page.getByText('the limit is 3, but the rows add up to 4'),
  ).toBeVisible();
  await account.edit(save({ ...LIST_A, id: 'elsewhere' }));
  await expect
    .poll(async () => JSON.stringify(await storedEntries(page)))
    .toContain('elsewhere');
  await button(page, 'Save list').click();
  await expect(page.getByRole('dialog')).toContainText(
    'Nothing you entered is lost',
  );
  expect(await saveList(page, account, 'Save as a new list')).toMatchObject({
    locked: true,
    dayLimits: { bread: 3 },
  });
});

test('options, dishes, unknown foods and deletions are settled in Review', async ({
  server,
  open,
}) => {
  const account = await newAccount(server);
  const page = await open({ account, path: 'import/paste' });
  await paste(
    page,
    'Sabah 08:00\n1 porsiyon menemen\n2 adet zırvana\nİkindi 16:00\n1 küçük elma veya 1 su bardağı süt',
  );
  await expect(button(page, 'Save list')).toBeDisabled();
  await button(page, /A row has no group yet/).click();
  await expect(part(page, 'zırvana')).toBeFocused();
  await button(page, 'Keep as a note').click();
  await expect(part(page, 'menemen')).toContainText('One dish, several groups');
  await button(page, 'Looks right').click();

  await button(page, 'Delete: süt').click();
  await field(page, 'Meal name').last().fill('Ara');
  await button(page, 'Undo').click();
  await choose(page, 'elma', 'Add an “or” option');
  await expect(field(part(page, 'New item'), 'Amount')).toBeFocused();
  await page.keyboard.type('2 ince dilim');
  await page.keyboard.press('Tab');
  await page.keyboard.type('ekmek');
  await expect(part(page, 'Ara').getByText('or', { exact: true })).toHaveCount(
    2,
  );
  await choose(page, 'Sabah', 'Add another menu');
  await field(part(page, 'New item'), 'Food').fill('yoğurt');
  await expect(part(page, 'Sabah')).toContainText('or Option 2');
  await expectAccessible(page);

  const [breakfast, snack] = (await saveList(page, account)).meals;
  expect(breakfast!.notes).toEqual(['2 adet zırvana']);
  expect(breakfast!.items[0]).toMatchObject({
    name: 'menemen',
    mealOption: 0,
    flagged: false,
  });
  expect(breakfast!.items.at(-1)).toMatchObject({
    group: 'milk',
    foodId: 'yogurt',
    mealOption: 1,
  });
  expect(snack).toMatchObject({
    name: 'Ara',
    items: [
      { group: 'fruit', option: 0 },
      { group: 'milk', option: 1 },
      { group: 'bread', option: 2, count: 2 },
    ],
  });
  await button(page, /Have this.*ekmek|ekmek.*Have this/).click();
  await expect(box(page, 'Bread')).toContainText('0 / 2');
});

test('a weekly list leaves no day empty, and its portion size recounts it', async ({
  server,
  open,
  travelTo,
}) => {
  await travelTo(istanbul('03-11 07:00'));
  const account = await newAccount(server);
  const page = await open({ account, path: 'import/paste' });
  const lunches = {
    Pazartesi: '6 yemek kaşığı bulgur pilavı',
    Salı: '1 küçük muz\n1 adet taze incir',
    Çarşamba: '90 g tavuk',
    Perşembe: '1 su bardağı kefir',
    Cuma: '1 orta armut',
    Cumartesi: '3 ekmek değişimi',
  };
  await paste(
    page,
    Object.entries(lunches)
      .map(
        ([day, foods]) =>
          `${day}\nSabah 08:00\n1 yumurta\nÖğle 12:30\n${foods}`,
      )
      .join('\n\n'),
  );
  await page.getByRole('radio', { name: '85 g' }).click();
  await expect(
    page.getByText('6 yemek kaşığı bulgur pilavı: was 3, now 2'),
  ).toBeVisible();
  await page.getByRole('radio', { name: 'Tuesday, needs a look' }).click();
  await expect(
    page.getByText('Ask your dietitian about the fruit'),
  ).toBeVisible();
  await field(page, 'Time: Sabah').fill('7.30');
  await choose(page, 'Sabah', 'Use 07:30 on the other days too');

  await expect(button(page, 'Save list')).toBeDisabled();
  await button(page, /Sunday has no menu/).click();
  await expectAccessible(page);
  await button(page, 'Same as Saturday').click();
  const list = await saveList(page, account);

  expect(list.portionSize).toBe('current');
  expect(menuOnWeekday(list, 1).totals.bread.allowed).toBe(2);
  expect(menuOnWeekday(list, 7).totals.bread.allowed).toBe(3);
  expect(menuOnWeekday(list, 7).meals[0]!.meal.time).toBe('07:30');
  await expect(page.getByRole('checkbox', { name: 'kefir' })).toBeVisible();
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await expect(page.getByText('armut')).toBeVisible();
});

test('what is typed outlives a reload that comes before storage has answered', async ({
  server,
  open,
}) => {
  const page = await open({
    account: await newAccount(server),
    path: 'import/paste',
  });
  // An endless transaction holds back every write behind it.
  const stallStorage = () =>
    page.evaluate(async () => {
      const opening = indexedDB.open('denk', 1);
      await new Promise(resolve =>
        opening.addEventListener('success', resolve),
      );
      const entries = opening.result
        .transaction('entries', 'readwrite')
        .objectStore('entries');
      const goOn = (): void =>
        entries.count().addEventListener('success', goOn);
      goOn();
    });
  const text = 'Öğle 12:00\n2 ince dilim ekmek';

  await expect(field(page, 'The list’s text')).toBeVisible();
  await stallStorage();
  await field(page, 'The list’s text').fill(text);
  await page.reload();
  await expect(field(page, 'The list’s text')).toHaveValue(text);

  await button(page, 'Read the list').click();
  await stallStorage();
  await field(page, 'Amount').fill('3 ince dilim');
  await page.reload();
  await expect(field(page, 'Amount')).toHaveValue('3 ince dilim');
  await expect(field(page, /^Exchanges/)).toHaveValue('3');
});

test('flags are confirmed one after another, or a meal’s at once with Undo', async ({
  server,
  open,
}) => {
  const account = await newAccount(server);
  const page = await open({ account, path: 'import/paste' });
  await paste(
    page,
    'Sabah 08:00\n1 yumurta\nBeyaz peynir\nÖğle 12:00\n90 g tavuk\n2 ince dilim ekmek\nYoğurt\nBulgur pilavı\nZeytin',
  );
  await button(part(page, 'Yoğurt'), 'Looks right').click();
  await expect(part(page, 'Yoğurt')).toBeFocused();
  await button(page, 'Next flag').click();
  await expect(part(page, 'Bulgur pilavı')).toBeFocused();

  await button(page, 'These 2 rows look right').click();
  await expect(button(page, 'Looks right')).toHaveCount(1);
  await button(page, 'Undo').click();
  await expect(part(page, 'Zeytin')).toContainText('No amount is given here.');
  await button(page, 'These 2 rows look right').click();
  const { meals } = await saveList(page, account);
  expect(
    meals.flatMap(meal => meal.items.filter(item => item.flagged)),
  ).toMatchObject([{ name: 'Beyaz peynir' }]);
  expect(await button(page, 'Undo').count()).toBe(0);
});
