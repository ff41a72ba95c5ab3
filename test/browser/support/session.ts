import type { Page } from '@playwright/test';

import type { TestAccount } from '../../account';

/** Leaves in the browser what signing in would, so that a test can start at its own screen. */
export async function plantSession(
  page: Page,
  address: string,
  account: TestAccount,
): Promise<void> {
  await page.goto(`${address}/app/icon.svg`);
  await page.evaluate(
    async ({ accessToken, user }) => {
      localStorage.setItem(
        'denk.token',
        JSON.stringify({ userId: user.id, token: accessToken }),
      );
      const opening = indexedDB.open('denk', 1);
      opening.addEventListener('upgradeneeded', () =>
        opening.result
          .createObjectStore('entries')
          .put(JSON.stringify(user), 'device/user'),
      );
      await new Promise(resolve =>
        opening.addEventListener('success', resolve),
      );
      opening.result.close();
    },
    await account.signInAgain(),
  );
}

/** Everything the app has stored in this browser, by key. */
export function storedEntries(page: Page): Promise<Record<string, string>> {
  return page.evaluate(async () => {
    const opening = indexedDB.open('denk', 1);
    await new Promise(resolve => opening.addEventListener('success', resolve));
    const entries = opening.result
      .transaction('entries')
      .objectStore('entries');
    const [keys, values] = [entries.getAllKeys(), entries.getAll()];
    await new Promise(resolve => values.addEventListener('success', resolve));
    opening.result.close();
    return {
      ...localStorage,
      ...Object.fromEntries(
        keys.result.map((key, index) => [key, values.result[index]]),
      ),
    };
  });
}

/** Resolves once a reload would work with no network. */
export async function offlineReady(page: Page): Promise<void> {
  await page.waitForFunction(
    () => navigator.serviceWorker.controller?.state === 'activated',
  );
}
