import { Readable } from 'node:stream';

import { HEARTBEAT_MS } from '../../../core/limits';

export const STREAM_HEADERS = {
  'content-type': 'text/event-stream; charset=utf-8',
  'cache-control': 'no-store, no-transform',
  // Or nginx would hold events back until its buffer fills.
  'x-accel-buffering': 'no',
};

/** Encoded once, an event can go to any number of streams. */
export function encodeEvent(
  name: 'update' | 'ping' | 'end',
  data: unknown,
): Buffer {
  return Buffer.from(`event: ${name}\ndata: ${JSON.stringify(data)}\n\n`);
}

const PING = encodeEvent('ping', 1);

/** The body of one server-sent stream. It pings by itself. */
export class EventStream extends Readable {
  /** The reader has fallen behind. Send nothing until `onRoom` is called. */
  isFull = false;
  private readonly onRoom: () => void;
  private readonly pinger = setInterval(() => {
    if (!this.isFull) this.send(PING);
  }, HEARTBEAT_MS);

  constructor(onRoom: () => void) {
    super();
    this.onRoom = onRoom;
  }

  send(event: Buffer): void {
    this.isFull = !this.push(event);
  }

  /** With the status that a new request would get, or none if the reader should just come back. */
  finish(status?: 401 | 403): void {
    clearInterval(this.pinger);
    if (this.isFull) {
      this.destroy();
      return;
    }
    if (status) this.push(encodeEvent('end', status));
    this.push(null);
  }

  override _read(): void {
    if (!this.isFull) return;
    this.isFull = false;
    this.onRoom();
  }

  override _destroy(
    error: Error | null,
    done: (error: Error | null) => void,
  ): void {
    clearInterval(this.pinger);
    done(error);
  }
}
