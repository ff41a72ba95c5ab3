import type { Locator, Page } from '@playwright/test';

import { newAccount } from '../account';
import { LIST_A } from '../lists';

import { expect, test } from './support/fixtures';
import { button, field, radio, row } from './support/locators';
import { SAMPLE } from './support/sample';
import { expectBoxes } from './support/steps';

/** A field's ring is drawn by its frame. */
function focusShows(page: Page): Promise<boolean> {
  return page.evaluate(() => {
    const focused = document.activeElement!;
    if (focused.matches('input, textarea'))
      return getComputedStyle(focused.parentElement!).boxShadow !== 'none';
    const { outlineStyle, outlineWidth } = getComputedStyle(focused);
    // Past the last control, the focus is the browser's.
    return (
      focused === document.body ||
      (outlineStyle !== 'none' && outlineWidth !== '0px')
    );
  });
}

/** Presses Tab until the control has the focus, which must show at every stop. */
async function tabTo(control: Locator, key = 'Tab'): Promise<void> {
  const page = control.page();
  const element = await control.elementHandle();
  for (let stop = 0; stop < 60; stop++) {
    if (await element!.evaluate(node => node === document.activeElement)) break;
    await page.keyboard.press(key);
    await expect.poll(() => focusShows(page)).toBe(true);
  }
  await expect(control).toBeFocused();
  await expect(control).toBeInViewport();
}

test('the main job is done by keyboard alone, and each tick is spoken', async ({
  open,
}) => {
  const page = await open();
  const { keyboard } = page;
  const spoken = (words: string) => page.getByRole('status').getByText(words);
  const operate = async (control: Locator, key = 'Enter') => {
    await tabTo(control);
    await keyboard.press(key);
  };

  await operate(button(page, 'Create account'));
  await tabTo(field(page, 'E-mail'));
  await keyboard.insertText(`${crypto.randomUUID()}@example.com`);
  await tabTo(field(page, 'Password'));
  await keyboard.type('a long password\n');

  await operate(button(page, /^Paste text/));
  await tabTo(field(page, 'The list’s text'));
  await keyboard.insertText(SAMPLE);
  await operate(button(page, 'Read the list'));
  await tabTo(field(page, 'Time: Kahvaltı'));
  await keyboard.type('07:30');
  await tabTo(button(page, 'Save list'), 'Shift+Tab');
  await keyboard.press('Enter');
  await expect(page.getByText('in 30 min')).toBeVisible();

  await operate(button(page, 'Swap tam buğday ekmeği'));
  await tabTo(page.getByRole('searchbox'));
  await keyboard.type('simit');
  await expect(radio(page, 'Bulgur')).toHaveCount(0);
  await operate(radio(page, 'Simit').first(), 'Space');
  await operate(button(page, 'Save swap'));
  await expect(button(page, 'Swap Simit')).toBeFocused();
  await expect(spoken('Swapped to Simit')).toBeVisible();

  await tabTo(row(page, 'Simit'), 'Shift+Tab');
  await keyboard.press('Space');
  await expect(spoken('Simit ticked. Bread: 2 of 5.')).toBeAttached();
  await expectBoxes(page, { Bread: '2 / 5' });

  await operate(button(page, 'Undo the swap to Simit'));
  await expect(row(page, 'tam buğday ekmeği')).toBeFocused();
  await keyboard.press('Space');
  await expect(spoken('ekmeği unticked. Bread: 0 of 5.')).toBeAttached();
});

test('a sheet and a dialog hold the focus, and give it back', async ({
  server,
  open,
}) => {
  const page = await open({ account: await newAccount(server, LIST_A) });
  const dialog = page.getByRole('dialog');
  for (const [path, name] of [
    ['today', 'Swap yoğurt'],
    ['settings', 'Sign out'],
  ] as const) {
    await page.goto(`/app/${path}`);
    await button(page, name).press('Enter');
    await expect(dialog.locator(':focus')).toBeVisible();
    for (const key of ['Tab', 'Shift+Tab']) {
      for (let stop = 0; stop < 8; stop++) {
        await page.keyboard.press(key);
        await expect(dialog.locator(':focus:not([aria-hidden])')).toBeVisible();
      }
    }
    await page.keyboard.press('Escape');
    await expect(button(page, name)).toBeFocused();
  }
});

test('the code’s eight boxes are one stop for Tab', async ({ open }) => {
  const page = await open({ path: 'code' });
  await field(page, 'Share code').pressSequentially('ab');
  await page.keyboard.press('Shift+Tab');
  await expect(button(page, 'Paste')).toBeFocused();
  await page.keyboard.press('Tab');
  await expect(field(page, 'Share code')).toBeFocused();
  await page.keyboard.press('Tab');
  await expect(field(page, 'Your name')).toBeFocused();
});

for (const reducedMotion of ['reduce', 'no-preference'] as const) {
  test(`bars and sheets glide only where motion is wanted (${reducedMotion})`, async ({
    server,
    open,
  }) => {
    const page = await open({
      account: await newAccount(server, LIST_A),
      reducedMotion,
    });
    await expectBoxes(page, { Milk: '0 / 1' });
    // With the clock in hand, a busy machine skips no frame.
    await page.clock.pauseAt(server.clock.now() + 60_000);
    const drawn = await page.evaluateHandle(() => {
      const transforms: string[] = [];
      new MutationObserver(changes => {
        for (const { target } of changes)
          if (target instanceof HTMLElement)
            transforms.push(target.style.transform);
      }).observe(document, { subtree: true, attributeFilter: ['style'] });
      return transforms;
    });

    await row(page, 'yoğurt').press('Space');
    await button(page, 'Swap elma').press('Enter');
    await expect(async () => {
      await page.clock.runFor(50);
      expect(await drawn.jsonValue()).toEqual(
        expect.arrayContaining(['scaleX(1)', 'translateY(0px)']),
      );
    }).toPass({ intervals: [50] });

    const frames = (await drawn.jsonValue()).join();
    const glides = reducedMotion === 'no-preference';
    await expect(page.locator('[style*="scaleX(1)"]')).toHaveCSS(
      'transition-duration',
      glides ? '0.22s' : '0s',
    );
    expect(/translateY\(\d+\.\d/.test(frames)).toBe(glides);
  });
}

test('a toast leaves Save free, and the Offline badge moves nothing', async ({
  server,
  open,
}) => {
  const page = await open({
    account: await newAccount(server, LIST_A),
    path: 'settings',
  });
  await button(page, /^Correct the reading/).click();
  await button(page, 'Delete: beyaz peynir').click();
  const undo = (await button(page, 'Undo').boundingBox())!;
  const save = (await button(page, 'Save list').boundingBox())!;
  expect(undo.y + undo.height).toBeLessThan(save.y);

  const time = field(page, 'Time: Sabah');
  const before = await time.boundingBox();
  await page.context().setOffline(true);
  await expect(
    page.getByRole('status').filter({ hasText: 'Offline' }),
  ).toBeInViewport();
  expect(await time.boundingBox()).toEqual(before);
});
