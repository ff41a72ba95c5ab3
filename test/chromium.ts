import type { LaunchOptions } from '@playwright/test';
import which from 'which';

/** The browser is CHROMIUM_PATH, else the one on PATH, else installed Chrome. */
export function chromiumOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser']
      .map(name => which.sync(name, { nothrow: true }))
      .find(Boolean);
  return executablePath ? { executablePath } : { channel: 'chrome' };
}
