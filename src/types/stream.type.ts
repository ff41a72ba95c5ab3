import type { Unsubscribe } from './device.type';

/** `end` carries the status that a new request would get, as its data. */
export const STREAM_EVENTS = ['update', 'ping', 'end'] as const;

/** The HTTP status that refused the stream, or null if it merely dropped. */
export type OnStreamEnd = (status: number | null) => void;

/** One server-sent stream, with no retries. Nothing is called after it is closed. */
export type OpenStream = (
  url: string,
  headers: Record<string, string>,
  listener: {
    onEvent: (name: string, data: string) => void;
    onEnd: OnStreamEnd;
  },
) => Unsubscribe;

export type StreamListener<Data> = {
  onData: (data: Data) => void;
  onPing: () => void;
  onEnd: OnStreamEnd;
};
