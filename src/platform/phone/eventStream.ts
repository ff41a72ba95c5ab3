import EventSource from 'react-native-sse';

import { type OpenStream, STREAM_EVENTS } from '../../types/stream.type';

/** The library keeps all that a stream has sent, so a long one is ended for a fresh one. */
const MOST_CHARACTERS = 1_000_000;

export const eventStream: OpenStream = (url, headers, { onEvent, onEnd }) => {
  const source = new EventSource<(typeof STREAM_EVENTS)[number]>(url, {
    headers,
    // Its own retries would go on knocking after a 401.
    pollingInterval: 0,
    timeoutBeforeConnection: 0,
    lineEndingCharacter: '\n',
  });
  let characters = 0;

  function close(): void {
    source.removeAllEventListeners();
    source.close();
  }

  function end(status: number | null): void {
    close();
    onEnd(status);
  }

  for (const name of STREAM_EVENTS) {
    source.addEventListener(name, ({ data }) => {
      characters += data?.length ?? 0;
      if (name === 'ping' && characters > MOST_CHARACTERS) end(null);
      else onEvent(name, data ?? '');
    });
  }
  source.addEventListener('error', event =>
    end(
      event.type === 'error' && event.xhrStatus >= 400 ? event.xhrStatus : null,
    ),
  );
  return close;
};
