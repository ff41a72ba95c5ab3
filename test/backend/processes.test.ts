import { setTimeout as sleep } from 'node:timers/promises';

import { Client } from 'pg';

import { dateIn, shiftDate } from '../../core/helpers/calendar.helper';
import { queryOnce } from '../../dev/database';
import { selectFollowedLists } from '../../src/store/follows.slice';
import { refreshFollows, watchFollow } from '../../src/store/follows.thunks';
import { newAccount, stamped } from '../account';
import { createTestDatabase } from '../database';
import { signedInDevice } from '../device';
import { swap, tick } from '../intents';
import { ISTANBUL, item, list, LIST_A, meal } from '../lists';
import { type ServerProcess, startServerProcess } from '../serverProcess';

import { cutConnections } from './cutConnections';
import { call, follow, listen } from './wire';

let database: Awaited<ReturnType<typeof createTestDatabase>>;
let first: ServerProcess;
let second: ServerProcess;

beforeAll(async () => {
  database = await createTestDatabase();
  const start = () => startServerProcess({ databaseUrl: database.url });
  [first, second] = await Promise.all([start(), start()]);
});

afterAll(async () => {
  await Promise.all([first.close(), second.close()]);
  await database.drop();
});

const today = () => dateIn(ISTANBUL, Date.now());

const ROWS = Array.from({ length: 30 }, (_, n) => item(`row${n}`, 'bread', 1));
const LONG = list('long', [meal('meal', '08:00', ROWS)]);

/** Holds the next write up inside the database, and does the harm while it waits there. */
async function harmNextWrite(
  startWriting: () => Promise<unknown>,
  harm: () => Promise<unknown>,
) {
  const blocker = new Client(database.url).on('error', () => undefined);
  await blocker.connect();
  await blocker.query('begin; lock table receipts in share mode');
  const writing = startWriting();
  const waiting = `select from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid)) and not granted`;
  while ((await blocker.query(waiting)).rowCount === 0) await sleep(10);

  await harm();
  await blocker.end();
  await writing;
}

test.each([
  ['the server is killed', () => first.crashAndRestart()],
  ['its database connections are cut', () => cutConnections(database.url)],
])('no acknowledged edit is lost when %s mid-write', async (_, harm) => {
  const accounts = await Promise.all(
    Array.from({ length: 8 }, () => newAccount(first, LONG)),
  );
  const at = Date.now();

  // As a device does: an edit is sent until it is acknowledged, and never after.
  const tickAll = (rows: typeof ROWS) =>
    Promise.all(
      accounts.map(async ({ backend }) => {
        for (const row of rows) {
          const edit = stamped(tick(LONG, row.id, dateIn(ISTANBUL, at)), at);
          while (!(await backend.sync.send([edit]).catch(() => null)))
            await sleep(50);
        }
      }),
    );
  await tickAll(ROWS.slice(0, 15));
  await harmNextWrite(() => tickAll(ROWS.slice(15)), harm);

  for (const account of accounts) {
    const { rows, stamps } = (await account.copy()).days[0]!;
    expect(rows).toMatchObject(
      ROWS.map(row => ({ itemId: row.id, eaten: true })),
    );
    expect(Object.keys(stamps)).toHaveLength(ROWS.length);
  }
});

test('of 20 simultaneous ticks for one last bread on two processes, exactly one counts', async () => {
  const oneBread = { ...LONG, dayLimits: { bread: 1 } };
  for (let round = 0; round < 10; round++) {
    const account = await newAccount(first, oneBread);
    const date = today();
    const replies = await Promise.all(
      ROWS.slice(0, 20).map((row, n) => {
        const edit = stamped(tick(LONG, row.id, date), Date.now());
        return call(
          n % 2 ? first : second,
          account,
          `PUT /intake/${date}`,
          edit,
        );
      }),
    );

    const statuses = replies.map(reply => reply.status).sort();
    expect(statuses).toEqual([200, ...Array(19).fill(409)]);
    expect((await account.copy()).days[0]!.rows).toHaveLength(1);
  }
});

test("a swap reaches a follower on another process, also after that process's restart", async () => {
  const owner = await newAccount(first, LIST_A);
  const cook = await newAccount(second);
  const { id } = await follow(owner, cook);
  const kitchen = await signedInDevice(second, cook);
  await kitchen.dispatch(refreshFollows());
  const stopWatching = kitchen.dispatch(watchFollow(id, () => undefined));
  // A follower sees it whether or not midnight passes meanwhile.
  const tomorrow = shiftDate(today(), 1);
  const swapsSeen = (state = kitchen.store.getState()) =>
    selectFollowedLists(state)[0]!.view!.days.flatMap(day =>
      day.rows.map(row => row.swap!.parts[0]!.foodId),
    );

  await owner.edit(swap(LIST_A, 'bulgur', { makarna: 1 }, tomorrow));
  await kitchen.until(state => swapsSeen(state).includes('makarna'));

  const restarted = second.crashAndRestart();
  await owner.edit(swap(LIST_A, 'elma', { portakal: 1 }, tomorrow));
  await restarted;
  await kitchen.until(state => swapsSeen(state).includes('portakal'));
  expect(swapsSeen()).toEqual(['makarna', 'portakal']);
  stopWatching();
  kitchen.close();
});

test('the logs hold no code, token, name or list', async () => {
  const owner = await newAccount(first, LIST_A);
  const cook = await newAccount(first);
  const { code, stream } = await follow(owner, cook);
  await listen(first, cook, stream).next();
  await fetch(`${first.address}/app/code/${code}?code=${code}`);
  await call(first, cook, 'POST /follow', { code, name: 7 });
  // PostgreSQL's own error quotes the row that failed.
  await queryOnce(
    database.url,
    `alter table day_rows add check (item_id <> 'peynir')`,
  );
  await expect(
    owner.edit(tick(LIST_A, 'peynir', today())),
  ).rejects.toMatchObject({ status: 500 });

  while (!first.output().includes('The server failed')) await sleep(10);
  const secrets = [code, owner.accessToken, owner.email, 'Cook', 'peynir'];
  expect(secrets.filter(text => first.output().includes(text))).toEqual([]);
});
