import { newAccount } from '../../account';
import { save, tick } from '../../intents';
import { istanbul, item, LIST_A, meal } from '../../lists';
import { FOUR_BREADS, FULL_LIST } from '../../menus';
import { expect } from '../support/fixtures';
import { button, radio, row } from '../support/locators';

import { dismiss, type Guide, press } from './guide';

const LONG_FOOD =
  'zeytinyağlı, kuşüzümlü ve dolmalık fıstıklı karalahana sarması';
const LONG_MEAL = meal(
  'long',
  '23:00',
  [
    item('sarma', 'vegetable', 12.5, {
      name: LONG_FOOD,
      amountText: '12 parmak kalınlığında, yaklaşık 250 gram',
    }),
  ],
  { name: 'Yatmadan önceki üçüncü ara öğün (ilaçtan sonra)' },
);

export async function today({ server, open, t, stopAt }: Guide): Promise<void> {
  const menu = { ...FULL_LIST, meals: [...FULL_LIST.meals, LONG_MEAL] };
  const page = await open({ account: await newAccount(server, menu) });
  await stopAt(page, t('today.summary.title'));
  await row(page, 'muz').click();
  // At the foot of the window, so that its refusal must bring itself into view.
  const grapes = row(page, 'üzüm').first();
  await grapes.evaluate(node => node.scrollIntoView({ block: 'end' }));
  await grapes.click();
  await expect(button(page, t('today.row.otherFruit'))).toBeInViewport({
    ratio: 0.9,
  });
  await stopAt(page, t('today.row.otherFruit'));

  await press(page, t('today.row.swap', { name: LONG_FOOD }));
  await stopAt(page, t('swap.mode.one'));
  await dismiss(page);
  await press(
    page,
    t('today.row.chooseFor', { group: t('common.group.bread') }),
  );
  await radio(page, t('swap.mode.split')).click();
  for (const food of ['Simit', 'Bulgur']) {
    await page.getByRole('searchbox').fill(food);
    await press(page, food);
  }
  await stopAt(page, t('swap.mode.split'));
  await press(page, t('swap.save'));
  await stopAt(page, t('swap.saved', { food: 'Simit' }));
  await press(page, t('common.close'));
  await radio(page, t('today.days.tomorrow')).click();
  await stopAt(page, t('today.otherDay.tomorrow'));
}

export async function troubleAndHistory({
  server,
  open,
  travelTo,
  t,
  stopAt,
}: Guide): Promise<void> {
  const account = await newAccount(server, LIST_A);
  await account.edit(tick(LIST_A, 'ekmek'));
  await travelTo(istanbul('03-12 07:00'));
  await account.edit(save(FOUR_BREADS));
  const page = await open({ account, path: 'history' });
  await stopAt(page, t('history.chart.title', { days: 30 }));
  for (const [date, words] of [
    ['2027-03-10', t('today.summary.title')],
    ['2027-03-11', t('history.notRecordedText')],
    ['2020-01-01', t('history.unknown.title')],
  ] as const) {
    await page.goto(`/app/history/${date}`);
    await stopAt(page, words);
  }

  await page.route(
    url => !url.pathname.startsWith('/app/'),
    route => route.abort(),
  );
  await page.goto('/app/today');
  await row(page, 'makarna').click();
  await stopAt(page, t('common.offline'));
  for (const bread of ['simit', 'galeta', 'pilav'])
    await account.edit(tick(FOUR_BREADS, bread, '2027-03-12'));
  await page.unrouteAll();
  await travelTo(istanbul('03-12 07:05'));
  await stopAt(page, t('common.dismiss'));
  await account.edit(save({ ...LIST_A, id: 'newer' }));
  await stopAt(page, t('today.earlier.title'));

  await page.route('**/intake/*', () => undefined);
  await row(page, 'elma').click();
  await stopAt(page, t('common.syncing'));
}
