import {
  fromPage,
  openWebReader,
  toPage,
} from '../../src/platform/phone/reading/webReader';

import { expect, test } from './support/fixtures';

test('the phone’s side of the hidden reader gets words from the real page', async ({
  open,
}) => {
  // Chromium plays the WebView.
  const view = await open();
  await view.goto('about:blank');
  await view.setContent(
    '<p style="font: 28px/1.6 serif; margin: 30px">Sabah 08:00<br>2 ince dilim ekmek<br>1 kibrit kutusu peynir</p>',
  );
  const jpeg = await view.screenshot({ type: 'jpeg' });
  await view.exposeFunction('toPhone', (message: string) =>
    fromPage.tell(JSON.parse(message)),
  );
  await view.addInitScript(
    'window.ReactNativeWebView = { postMessage: text => toPhone(text) }',
  );
  const stop = toPage.add(request =>
    request === 'open'
      ? view.goto('/app/reader.html')
      : view.evaluate(`window.denkReader(${JSON.stringify(request)})`),
  );

  const reader = openWebReader(new AbortController().signal);
  const { words } = await reader.recognize(jpeg.toString('base64'));
  expect(words.map(word => word.text).join(' ')).toContain(
    '2 ince dilim ekmek',
  );
  await expect(reader.recognize(btoa('no photo'))).rejects.toMatchObject({
    fault: 'corrupt',
  });
  stop();
});
