import type { Page } from '@playwright/test';

import { SIZE } from '../../../src/constants/theme';
import { texts } from '../../../src/i18n/en';

const RAW_TEXT = new RegExp(
  `\\b(${Object.keys(texts).join('|')})\\.[a-z]\\w+|\\{\\{|undefined|NaN`,
  'g',
);

/** What runs off the side, is too small for a thumb, or shows a key in place of its words. */
export async function faultsOn(page: Page): Promise<string[]> {
  const { faults, words } = await page.evaluate(touch => {
    const controls =
      'a, button, input, textarea, [role=button], [role=checkbox], [role=radio], [role=switch]';
    const found: string[] = [];
    for (const element of document.querySelectorAll('body *')) {
      if (
        !element.checkVisibility() ||
        element.closest('svg, [aria-hidden=true]')
      )
        continue;
      const { left, right, width, height } = element.getBoundingClientRect();
      const name = element.ariaLabel ?? element.textContent?.slice(0, 40);
      if (left < -1 || right > innerWidth + 1) found.push(`Overflows: ${name}`);
      // A button shrinks a little while it is pressed.
      if (element.matches(controls) && Math.min(width, height) < touch - 1)
        found.push(`Only ${width} × ${height}: ${name}`);
    }
    return { faults: found, words: document.body.innerText };
  }, SIZE.touch);
  return [...faults, ...(words.match(RAW_TEXT) ?? [])];
}
