import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { Client } from 'pg';

import type { Context } from '../context';

import { SIGNALS } from './signals';

const CHANNEL = 'denk_signals';
/** Keeps a payload under PostgreSQL's 8,000 bytes. */
const SIGNALS_PER_NOTICE = 150;
/** NOTIFY takes a lock that all databases share, so a busy process sends batches. */
const NOTICE_GAP_MS = 5;
const RECONNECT_MS = 500;
const TIMEOUT_MS = 5000;

/**
 * Carries signals between server processes over LISTEN/NOTIFY, on a connection
 * of its own that it opens again whenever it is lost. Returns what stops it.
 */
export function startRelay(context: Context): () => Promise<void> {
  const { settings, signals, log } = context;
  const sender = randomUUID();
  const unsent = new Set<string>();
  const stopping = new AbortController();

  function receive(payload = ''): void {
    const [from, ...entries] = payload.split(' ');
    if (from === sender) return;
    for (const [name, userId] of entries.map(entry => entry.split(':'))) {
      const signal = SIGNALS.find(known => known === name);
      if (signal && userId) signals.emit(signal, userId);
    }
  }

  async function sendBatch(client: Client): Promise<void> {
    const batch = [...unsent].slice(0, SIGNALS_PER_NOTICE);
    batch.forEach(entry => unsent.delete(entry));
    try {
      const payload = [sender, ...batch].join(' ');
      await client.query('select pg_notify($1, $2)', [CHANNEL, payload]);
    } catch (error) {
      batch.forEach(entry => unsent.add(entry));
      throw error;
    }
  }

  /** Rejects when the connection is lost, or the relay stopped. */
  async function relayOn(client: Client): Promise<never> {
    const lost = new AbortController();
    const signal = AbortSignal.any([stopping.signal, lost.signal]);
    client.on('error', error => lost.abort(error));
    client.on('notification', ({ payload }) => receive(payload));
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    signals.emit('missed');

    for (;;) {
      if (unsent.size === 0) await once(signals, 'sent', { signal });
      await sendBatch(client);
      await sleep(NOTICE_GAP_MS);
    }
  }

  async function run(): Promise<void> {
    const { signal } = stopping;
    while (!signal.aborted) {
      const client = new Client({
        connectionString: settings.databaseUrl,
        connectionTimeoutMillis: TIMEOUT_MS,
        query_timeout: TIMEOUT_MS,
        keepAlive: true,
        keepAliveInitialDelayMillis: TIMEOUT_MS,
      });
      const err = await relayOn(client).catch((error: unknown) => error);
      await client.end();
      if (signal.aborted) return;
      log.warn({ err }, 'Lost touch with the other server processes');
      await sleep(RECONNECT_MS);
    }
  }

  signals.on('sent', (signal, userId) => unsent.add(`${signal}:${userId}`));
  const running = run();
  return () => {
    stopping.abort();
    return running;
  };
}
