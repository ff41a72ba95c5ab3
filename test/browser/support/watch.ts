import type { BrowserContext } from '@playwright/test';

/** Notes each request to another host, and each error that the app logs or throws. */
export function watchForFaults(
  context: BrowserContext,
  faults: string[],
): void {
  context.on('request', request => {
    const { protocol, hostname } = new URL(request.url());
    if (
      protocol.startsWith('http') &&
      !['127.0.0.1', 'localhost'].includes(hostname)
    ) {
      faults.push(`Contacted ${request.url()}`);
    }
  });
  context.on('response', response => {
    const isMissingFile =
      response.status() === 404 && response.url().includes('/app/');
    if (isMissingFile || response.status() === 500)
      faults.push(`${response.status()} from ${response.url()}`);
  });
  context.on('console', message => {
    // The browser itself reports each refused or cut request, which many tests cause on purpose.
    if (
      message.type() === 'error' &&
      !message.text().startsWith('Failed to load resource')
    ) {
      faults.push(`Logged: ${message.text()}`);
    }
  });
  context.on('weberror', fault =>
    faults.push(`Thrown: ${fault.error().stack ?? fault.error()}`),
  );
}
