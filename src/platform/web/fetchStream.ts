import type { OpenStream } from '../../types/stream.type';

/** The browser's EventSource takes no headers, and a token must stay out of the address. */
export const fetchStream: OpenStream = (url, headers, { onEvent, onEnd }) => {
  const controller = new AbortController();
  const { signal } = controller;

  async function read(): Promise<number | null> {
    const [response, { EventSourceParserStream }] = await Promise.all([
      fetch(url, { headers, signal, cache: 'no-store' }),
      import('eventsource-parser/stream'),
    ]);
    if (!response.ok || !response.body) return response.status;
    const events = response.body
      .pipeThrough(new TextDecoderStream())
      .pipeThrough(new EventSourceParserStream());
    await events.pipeTo(
      new WritableStream({
        write: ({ event, data }) => onEvent(event ?? 'message', data),
      }),
      { signal },
    );
    return null;
  }

  read()
    .catch(() => null)
    .then(status => signal.aborted || onEnd(status));
  return () => controller.abort();
};
