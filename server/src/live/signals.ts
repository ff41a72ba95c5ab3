import { EventEmitter } from 'node:events';

/**
 * `changed`: the account's lists, days or sharing did.
 * `signedOut`: some or all of its sessions ended, or it was deleted.
 */
export const SIGNALS = ['changed', 'signedOut'] as const;
export type Signal = (typeof SIGNALS)[number];

type Events = Record<Signal, [userId: string]> & {
  /** A signal that began in this process, for the relay to pass on. */
  sent: [signal: Signal, userId: string];
  /** Signals from other processes may have been lost. */
  missed: [];
};

/** Tells open streams to look at an account again. A signal carries no data, so a lost one costs only time. */
export class Signals extends EventEmitter<Events> {
  /** Call it after the commit. */
  send(signal: Signal, userId: string): void {
    this.emit(signal, userId);
    this.emit('sent', signal, userId);
  }
}
