import { once } from 'node:events';

import { sql } from 'kysely';

import { startTestServer } from '../../test/server';

import { isOutage, LONGEST_USE_MS } from './database';

test('a connection that never answers is cut, and its transaction with it', async () => {
  const server = await startTestServer();
  const { db, pool } = server.context;
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const removed = once(pool, 'remove');
  const failure = await db
    .transaction()
    .execute(async transaction => {
      await sql`create table unfinished ()`.execute(transaction);
      setImmediate(() => jest.advanceTimersByTime(LONGEST_USE_MS));
      await sql`select pg_sleep(60)`.execute(transaction);
    })
    .catch(error => error);
  await removed;
  jest.useRealTimers();

  const { rows } = await pool.query(
    `select to_regclass('unfinished') as found`,
  );
  await server.close();
  expect([isOutage(failure), rows]).toEqual([true, [{ found: null }]]);
});
