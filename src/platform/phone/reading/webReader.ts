import { millisecondsInMinute } from 'date-fns/constants';

import { createListeners } from '../../../helpers/listeners.helper';
import { ModelMissingError, PageError } from '../../../reader/layout/failures';
import type {
  ReaderMessage,
  ReaderRequest,
} from '../../../types/readerPage.type';
import type { RecognizedPage } from '../../../types/recognition.type';

/** For the download on a slow line, or a page on a slow phone. */
const PATIENCE_MS = 3 * millisecondsInMinute;

/** What HiddenReader is asked to do, and what its page answers. */
export const toPage = createListeners<'open' | 'close' | ReaderRequest>();
export const fromPage = createListeners<ReaderMessage>();

type WebReader = {
  /** False if it could not be fetched. */
  download: () => Promise<boolean>;
  recognize: (base64Jpeg: string) => Promise<RecognizedPage>;
  close: () => void;
};

/** The web app's reader, for an iPhone whose system reads no Turkish. */
export function openWebReader(signal: AbortSignal): WebReader {
  let isReady = false;
  let id = 0;

  /** No answer in time, and Cancel, both count as `failed`. */
  function ask(request: 'open' | ReaderRequest): Promise<ReaderMessage> {
    return new Promise(resolve => {
      function settle(answer: ReaderMessage): void {
        if (answer.kind === 'downloading') return;
        stopListening();
        clearTimeout(timer);
        signal.removeEventListener('abort', giveUp);
        resolve(answer);
      }
      const giveUp = (): void => settle({ kind: 'failed' });
      const stopListening = fromPage.add(settle);
      const timer = setTimeout(giveUp, PATIENCE_MS);
      signal.addEventListener('abort', giveUp);
      if (signal.aborted) giveUp();
      else toPage.tell(request);
    });
  }

  async function download(): Promise<boolean> {
    isReady ||= (await ask('open')).kind === 'ready';
    return isReady;
  }

  function close(): void {
    isReady = false;
    toPage.tell('close');
  }

  async function recognize(jpeg: string): Promise<RecognizedPage> {
    if (!(await download())) throw new ModelMissingError();
    const answer = await ask({ id: ++id, jpeg });
    if (answer.kind === 'page') return answer.page;
    if (answer.kind === 'fault') throw new PageError(answer.fault);
    // The system ended the web view, so the next page gets a new one.
    close();
    throw new PageError('corrupt');
  }

  return { download, recognize, close };
}
