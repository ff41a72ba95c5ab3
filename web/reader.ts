// The reader without the app: for a phone's hidden WebView, and for `npm run read`.
import {
  readInWorker,
  startReader,
} from '../src/platform/web/reading/startReader';
import type {
  ReaderMessage,
  ReaderRequest,
} from '../src/types/readerPage.type';
import type { ListReader } from '../src/types/reading.type';

type WebViewBridge = { postMessage: (message: string) => void };

declare global {
  interface Window {
    ReactNativeWebView?: WebViewBridge;
    denkReader: (request: ReaderRequest) => void;
    denkListReader: ListReader;
  }
}

function serve(bridge: WebViewBridge): void {
  const send = (message: ReaderMessage): void =>
    bridge.postMessage(JSON.stringify(message));
  const { calls, undelivered } = startReader();
  window.denkReader = request => void calls.answer(request).then(send);
  send({ kind: 'downloading' });
  Promise.race([
    calls.prepare(),
    undelivered.then(() => Promise.reject()),
  ]).then(
    () => send({ kind: 'ready' }),
    () => send({ kind: 'failed' }),
  );
}

window.denkListReader = { read: readInWorker };
if (window.ReactNativeWebView) serve(window.ReactNativeWebView);
