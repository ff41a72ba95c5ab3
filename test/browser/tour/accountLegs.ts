import { newAccount } from '../../account';
import { save, swap, tick } from '../../intents';
import { LIST_A } from '../../lists';
import { FULL_LIST } from '../../menus';
import { RICH_LIST } from '../../richList';
import { newFollower, newOwner } from '../../sharing';
import { field } from '../support/locators';

import { dismiss, type Guide, press } from './guide';

const LONG_NAME = 'Anneannem Ümmügülsüm Afyonkarahisarlı';

export async function signedOut({ open, t, stopAt }: Guide): Promise<void> {
  const page = await open();
  await stopAt(page, t('account.welcome.smallPrint'));
  await press(page, t('account.welcome.tables'));
  await stopAt(page, t('tables.oneExchange'));
  await page.getByRole('searchbox').fill('zzz');
  await stopAt(page, t('tables.noFoodHint'));
  await press(page, t('tables.rules.title'));
  await stopAt(page, t('common.disclaimer'));

  await page.goto('/app/register');
  await press(page, t('account.register.title'));
  await stopAt(page, t('account.problem.emailMissing'));
  for (const [path, words] of [
    ['sign-in', t('account.signIn.text')],
    ['forgot-password', t('account.forgot.title')],
    ['code#ABCD2345', t('share.entry.code')],
    ['privacy', t('settings.privacy.promise')],
    ['delete-account', t('account.deletion.signInFirst')],
  ] as const) {
    await page.goto(`/app/${path}`);
    await stopAt(page, words);
  }
}

export async function settings({
  server,
  open,
  t,
  stopAt,
}: Guide): Promise<void> {
  const account = await newAccount(server, LIST_A);
  await account.edit(save(RICH_LIST));
  const page = await open({ account, path: 'settings' });
  await stopAt(page, t('settings.group.list'));
  await press(page, t('importing.restore.title'));
  await stopAt(page, t('importing.restore.daysLeft', { count: 30 }));
  await press(page, t('importing.restore.action'));
  await stopAt(page, t('importing.restore.question'));
  await dismiss(page);

  await page.goto('/app/meal-times');
  await field(page, t('review.meal.time', { name: 'İkindi' })).fill('25');
  await stopAt(page, t('review.problem.time'));
  await press(page, t('common.back'));
  await stopAt(page, t('review.discard.text'));
  await press(page, t('review.discard.action'));

  await page.goto('/app/settings/account');
  await stopAt(page, account.email);
  await press(page, t('account.change.title'));
  await stopAt(page, t('account.change.text'));
  await press(page, t('common.back'));
  await press(page, t('account.deletion.title'));
  await stopAt(page, t('account.deletion.final'));
  await page.goto('/app/settings');
  await press(page, t('settings.signOut.action'));
  await stopAt(page, t('settings.signOut.title'));
}

export async function sharing({
  server,
  open,
  t,
  stopAt,
}: Guide): Promise<void> {
  const unshared = await open({
    account: await newAccount(server, LIST_A),
    path: 'share',
  });
  await stopAt(unshared, t('share.intro'));
  await unshared.goto('/app/code');
  await field(unshared, t('share.entry.code')).fill('WWWWMMMM');
  await field(unshared, t('share.name.label')).fill(LONG_NAME);
  await press(unshared, t('share.entry.follow'));
  await stopAt(unshared, t('share.refusal.codeNotValid'));

  const account = await newOwner(server, FULL_LIST);
  await account.backend.share.change({ active: true, ownerName: LONG_NAME });
  await account.edit(tick(FULL_LIST, 'egg'));
  await account.edit(swap(FULL_LIST, 'anyBread', { simit: 2 }));
  const cook = await newFollower(server, account.code, LIST_A);
  const follower = await open({
    account: cook,
    path: `followed/${cook.followId}`,
  });
  await stopAt(follower, t('share.followed.readOnly'));

  const owner = await open({ account, path: 'share' });
  await stopAt(owner, t('share.code.title'));
  await press(owner, t('share.renew.action'));
  await stopAt(owner, t('share.renew.title'));
  await dismiss(owner);
  await press(owner, t('share.remove.action'));
  await stopAt(owner, t('share.remove.text'));
  await press(owner, t('share.remove.action'));

  await stopAt(follower, t('share.ended.title'));
  await press(follower, t('share.leave.open'));
  await stopAt(follower, t('share.leave.text'));
}
