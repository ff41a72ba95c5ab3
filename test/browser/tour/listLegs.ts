import { newAccount } from '../../account';
import { expect } from '../support/fixtures';
import { field, radio } from '../support/locators';

import { dismiss, type Guide, press } from './guide';

const WEEK = `Pazartesi
Sabah 08:00
1 porsiyon menemen
5-10 adet zeytin
2 adet zırvana
Öğle
6 yemek kaşığı bulgur pilavı
1 küçük elma veya 1 su bardağı süt
Bol salata

Salı
Sabah 08:00
1 küçük muz
1 adet taze incir`;

export async function waysToAdd({
  server,
  open,
  t,
  stopAt,
}: Guide): Promise<void> {
  const page = await open({
    account: await newAccount(server),
    path: 'review',
  });
  await stopAt(page, t('review.none.title'));
  await page.goto('/app/today');
  await stopAt(page, t('today.empty.title'));
  await press(page, t('today.open.History'));
  await stopAt(page, t('history.empty.title'));
  await press(page, t('common.back'));
  await press(page, t('today.empty.add'));
  await stopAt(page, t('importing.choose.subtitle'));

  const pickLocked = async (way: string) => {
    const chooser = page.waitForEvent('filechooser');
    await press(page, way);
    await (await chooser).setFiles('test/fixtures/photos/locked.pdf');
  };
  await pickLocked(t('importing.file.title'));
  await stopAt(page, t('importing.file.failed'));
  await dismiss(page);
  await pickLocked(t('importing.pdf.title'));
  await stopAt(page, 'locked.pdf');
  await press(page, t('importing.paste.read'));
  await stopAt(page, t('scan.nothing'));

  await page.goto('/app/import/manual');
  await stopAt(page, t('importing.manual.subtitle'));
  await press(page, t('importing.manual.pick'));
  await stopAt(page, t('tables.pick'));
  await page.getByRole('searchbox').fill('kefir');
  await press(page, 'Kefir');
  await stopAt(page, `${t('common.group.milk')} 1`);
}

export async function review({
  server,
  open,
  t,
  stopAt,
}: Guide): Promise<void> {
  const page = await open({
    account: await newAccount(server),
    path: 'import/paste',
  });
  await press(page, t('importing.paste.read'));
  await stopAt(page, t('importing.paste.empty.title'));
  await field(page, t('importing.paste.field')).fill(WEEK);
  await press(page, t('importing.paste.read'));
  await radio(page, t('common.weekday.3')).click();
  await stopAt(page, t('review.days.fill'));
  await press(page, t('review.problem.group'));
  await expect(page.getByText(t('review.row.noGroup'))).toBeInViewport();
  await stopAt(page, t('review.row.mixedDish'));

  await press(page, t('review.more', { name: 'Sabah' }));
  await stopAt(page, t('review.meal.addOption'));
  await press(page, t('review.days.choose'));
  await stopAt(page, t('review.days.question'));
  await dismiss(page);
  await press(page, t('review.more', { name: 'elma' }));
  await stopAt(page, t('review.row.pickFood'));
  await press(page, t('review.row.move'));
  await stopAt(page, t('review.row.move'));
  await dismiss(page);
  await press(page, t('review.row.noGroup'));
  await stopAt(page, t('review.groupHolds.meat'));
  await dismiss(page);
  await press(page, t('review.delete', { name: 'bulgur' }));
  await stopAt(page, t('review.deleted', { name: 'bulgur' }));
  await press(page, t('review.discard.list'));
  await stopAt(page, t('review.discard.text'));
  await dismiss(page);

  await page.goto('/app/import/paste');
  await field(page, t('importing.paste.field')).fill('Akşam 19:00\n1 elma');
  await press(page, t('importing.paste.read'));
  await stopAt(page, t('review.clash.title'));
}
