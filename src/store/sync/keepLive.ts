import { HEARTBEAT_MS } from '../../../core/limits';
import { REQUEST_TIMEOUT_MS } from '../../constants/timing';
import { codeOf } from '../../services/requestError';
import type { Device, Unsubscribe } from '../../types/device.type';
import type { StreamListener } from '../../types/stream.type';
import { stopAll } from '../observe';

import { retryDelay } from './retry';

export type LiveStatus =
  'connecting' | 'live' | 'polling' | 'unreachable' | 'forbidden';

export type LiveSource<Data> = {
  watch: (listener: StreamListener<Data>) => Unsubscribe;
  fetch: () => Promise<Data>;
  onData: (data: Data) => void;
  /** Called again with "live" on each sign of life. */
  onStatus: (status: LiveStatus) => void;
};

type Timer = ReturnType<typeof setTimeout> | undefined;

/**
 * Holds a stream open, and polls for as long as it is down. A hidden app only
 * polls: a browser allows an address few connections, shared by all its tabs.
 */
export function keepLive<Data>(
  device: Device,
  source: LiveSource<Data>,
): Unsubscribe {
  let closeStream: Unsubscribe | undefined;
  // Gives up on a silent stream while one is open, and opens the next while none is.
  let streamTimer: Timer;
  let pollTimer: Timer;
  let failures = 0;
  let visible = true;
  let stopped = false;

  function hangUp(): void {
    closeStream?.();
    clearTimeout(streamTimer);
  }

  function stopPolling(): void {
    clearInterval(pollTimer);
    pollTimer = undefined;
  }

  async function poll(round: Timer): Promise<void> {
    try {
      const data = await source.fetch();
      if (round !== pollTimer) return;
      source.onData(data);
      source.onStatus('polling');
    } catch (error) {
      if (round === pollTimer)
        source.onStatus(
          codeOf(error) === 'notShared' ? 'forbidden' : 'unreachable',
        );
    }
  }

  function onEnd(status: number | null): void {
    hangUp();
    if (visible) streamTimer = setTimeout(connect, retryDelay(failures++));
    if (pollTimer === undefined) {
      source.onStatus('connecting');
      pollTimer = setInterval(() => poll(pollTimer), HEARTBEAT_MS);
      poll(pollTimer);
    } else if (status === 401 || status === 403) {
      // A proxy can answer these too: only a request's reply shows whether the server did.
      poll(pollTimer);
    }
  }

  function expectWordWithin(milliseconds: number): void {
    clearTimeout(streamTimer);
    streamTimer = setTimeout(() => onEnd(null), milliseconds);
  }

  function onPing(): void {
    failures = 0;
    stopPolling();
    expectWordWithin(HEARTBEAT_MS + REQUEST_TIMEOUT_MS);
    source.onStatus('live');
  }

  function onData(data: Data): void {
    source.onData(data);
    onPing();
  }

  function connect(): void {
    // React Native still calls a listener that was removed during the same event.
    if (stopped) return;
    if (!visible) return onEnd(null);
    hangUp();
    expectWordWithin(REQUEST_TIMEOUT_MS);
    closeStream = source.watch({ onData, onPing, onEnd });
  }

  source.onStatus('connecting');
  connect();
  return stopAll([
    device.onVisibility(isVisible => {
      visible = isVisible;
      connect();
    }),
    device.onNetwork(connected => {
      failures = 0;
      if (connected) connect();
      else onEnd(null);
    }),
    hangUp,
    stopPolling,
    () => {
      stopped = true;
    },
  ]);
}
