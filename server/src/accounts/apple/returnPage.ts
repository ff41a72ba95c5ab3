import { sha256 } from '../../secrets';

const SCRIPT = `window.opener?.postMessage(
  Object.fromEntries(new URLSearchParams(document.body.dataset.fields)),
  location.origin,
);`;

export const RETURN_PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy': `default-src 'none'; frame-ancestors 'none'; script-src 'sha256-${sha256(SCRIPT).toString('base64')}'`,
  // Anything stricter parts a window that comes from another site from its opener.
  'cross-origin-opener-policy': 'unsafe-none',
};

/** Hands what Apple posted to the app's window, by message, so that no token is in an address. */
export function returnPage(fields: Record<string, string>): string {
  return `<!doctype html>
<html lang="tr">
<meta name="viewport" content="width=device-width">
<title>Denk</title>
<body data-fields="${String(new URLSearchParams(fields)).replaceAll('&', '&amp;')}">
<p>Bu pencereyi kapatıp Denk’e dönebilirsiniz.</p>
<p lang="en">You can close this window and go back to Denk.</p>
<script>${SCRIPT}</script>`;
}
