import * as v from 'valibot';

import type { Bearer } from '../types/backend.type';
import type { Unsubscribe } from '../types/device.type';
import type { OpenStream, StreamListener } from '../types/stream.type';

import { bearerHeaders } from './http';

export type Watch = <Data>(
  path: string,
  schema: v.GenericSchema<unknown, Data>,
  listener: StreamListener<Data>,
) => Unsubscribe;

/** Does for streams what `createHttp` does for requests: the token, and checked data. */
export function createWatch(
  address: string,
  openStream: OpenStream,
  currentBearer: () => Bearer | null,
): Watch {
  return (path, schema, listener) => {
    const eventSchema = v.pipe(v.string(), v.parseJson(), schema);
    let closed = false;
    let closeStream: Unsubscribe | undefined;

    function close(): void {
      closed = true;
      closeStream?.();
    }

    function onEnd(status: number | null): void {
      if (closed) return;
      close();
      listener.onEnd(status);
    }

    function onEvent(name: string, data: string): void {
      if (closed) return;
      if (name === 'ping') listener.onPing();
      if (name === 'end') onEnd(Number(data));
      if (name !== 'update') return;
      const event = v.safeParse(eventSchema, data);
      if (event.success) listener.onData(event.output);
      else onEnd(null);
    }

    bearerHeaders(currentBearer()).then(
      headers => {
        if (!closed)
          closeStream = openStream(address + path, headers, { onEvent, onEnd });
      },
      () => onEnd(null),
    );
    return close;
  };
}
