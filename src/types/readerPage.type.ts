import type { PageFault } from './reading.type';
import type { RecognizedPage } from './recognition.type';

/**
 * What a phone asks of the page at /app/reader.html, once that is `ready`,
 * by running `window.denkReader(request)` in its WebView.
 */
export type ReaderRequest = {
  id: number;
  /** Base64, with no `data:` prefix. */
  jpeg: string;
};

/** What the page sends, as JSON, through `ReactNativeWebView.postMessage`. */
export type ReaderMessage =
  | { kind: 'downloading' }
  | { kind: 'ready' }
  | { kind: 'failed' }
  | { kind: 'page'; id: number; page: RecognizedPage }
  | { kind: 'fault'; id: number; fault: PageFault };
