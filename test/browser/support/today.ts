import type { Locator, Page } from '@playwright/test';

/** One of the six boxes; it contains "2 / 3". */
export function box(page: Page, group: string): Locator {
  return page.getByRole('group', { name: new RegExp(`^${group}:`) });
}

export function tickOf(page: Page, food: string): Locator {
  return page.getByRole('checkbox', { name: food });
}
