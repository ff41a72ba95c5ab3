import type { Locator, Page } from '@playwright/test';

type Within = Page | Locator;
type Name = string | RegExp;

/** A text must be the whole name: "Save" is not "Save list". */
export function button(within: Within, name: Name): Locator {
  return within.getByRole('button', { name, exact: true });
}

export function field(within: Within, name: Name): Locator {
  return within.getByRole('textbox', { name, exact: true });
}

export function heading(within: Within, name: Name): Locator {
  return within.getByRole('heading', { name });
}

export function radio(within: Within, name: Name): Locator {
  return within.getByRole('radio', { name });
}

/** A food of the day's menu, which is also its tick. */
export function row(within: Within, name: Name): Locator {
  return within.getByRole('checkbox', { name });
}

/** A meal's card or a row in Review, or a food of a split. */
export function part(within: Within, name: Name): Locator {
  return within.getByRole('group', { name, exact: true });
}

/** One of the six boxes; it contains "2 / 3". */
export function box(within: Within, group: string): Locator {
  return part(within, new RegExp(`^${group}:`));
}
