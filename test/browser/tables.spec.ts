import { newAccount } from '../account';
import { LIST_A } from '../lists';

import { expect, expectAccessible, test } from './support/fixtures';

test('acceptance 12: signed out, a search shows one exchange, in either size', async ({
  open,
}) => {
  const page = await open({ path: 'tables' });
  const rows = page.getByRole('listitem');
  await page.getByRole('searchbox').fill('banana');
  await expect(rows).toContainText(['1 small (50 g)']);
  await page.getByRole('radio', { name: 'Larger portions' }).click();
  await expect(rows).toContainText(['1 small (85 g)']);
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Fat', exact: true }).click();
  await expect(rows.filter({ hasText: /^Butter/ })).toContainText(
    'advised against',
  );

  await page.getByRole('button', { name: 'Rules' }).click();
  await expect(page.getByText('not a medical device')).toContainText(
    'No dietitian has reviewed',
  );
  await expectAccessible(page);
});

const QUERIES = ['yogurt', 'YOĞURT', 'ispanak', 'INCIR', 'cilek', 'zzz'];
const RESULTS = {
  tr: [
    'Yoğurt',
    'Yoğurt',
    'Ispanak',
    'İncir (taze) *',
    'Çilek',
    'Besin bulunamadı',
  ],
  en: [
    'Yogurt, plain, whole',
    'Yogurt, plain, whole',
    'Spinach',
    'Fig, fresh *',
    'Strawberry',
    'No food found',
  ],
};

for (const language of ['tr', 'en'] as const)
  test(`scenario 9: search ignores case and accents (${language})`, async ({
    open,
  }) => {
    const page = await open({ path: 'tables', language });
    for (const [index, query] of QUERIES.entries()) {
      await page.getByRole('searchbox').fill(query);
      await expect(
        page.getByText(RESULTS[language][index]!, { exact: true }),
      ).toBeVisible();
    }
  });

test('an owner’s tables are in the size of the list', async ({
  server,
  open,
}) => {
  const account = await newAccount(server, {
    ...LIST_A,
    portionSize: 'current',
  });
  const page = await open({ account, path: 'tables?size=huge' });
  await page.getByRole('searchbox').fill('muz');
  await expect(page.getByRole('listitem')).toContainText(['85 g']);
  await expect(
    page.getByRole('radiogroup', { name: 'Portion size' }),
  ).toBeHidden();
});
