import { settleEdits } from '../../../core/edits/settle';
import { dateIn } from '../../../core/helpers/calendar.helper';
import { pruneCopy } from '../../../core/rules/copy';
import { newAccount, stamped } from '../../../test/account';
import { save, swap, tick } from '../../../test/intents';
import { ISTANBUL, istanbul, LIST_A } from '../../../test/lists';
import { startTestServer, type TestServer } from '../../../test/server';

import { postgresSyncStore } from './postgres/postgresSyncStore';
import { purgeLists } from './purgeLists';

let server: TestServer;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

/** From 8 to 11 March: a new list each noon, a swap and a tick. */
async function busyAccount(timeZone = ISTANBUL) {
  server.clock.set(istanbul('03-08 07:00'));
  const account = await newAccount(server);
  await account.edit({ kind: 'changeProfile', fields: { timeZone } });
  const edits = [];
  for (const day of ['03-08', '03-09', '03-10', '03-11']) {
    const [plan, date] = [{ ...LIST_A, id: day }, `2027-${day}`];
    server.clock.set(istanbul(`${day} 12:00`));
    const made = [
      save(plan),
      swap(plan, 'bulgur', { makarna: 1 }, date),
      tick(plan, 'elma', date),
    ].map(intent => stamped(intent, server.clock.now()));
    await account.backend.sync.send(made);
    edits.push(...made);
  }
  return { ...account, edits };
}

async function purgeAt(dayAndTime: string) {
  server.clock.set(istanbul(dayAndTime));
  await Promise.all([purgeLists(server.context), purgeLists(server.context)]);
}

test.each([
  [ISTANBUL, ['2027-03-11']],
  ['Europe/Berlin', ['2027-03-10', '2027-03-11']],
])('in %s it drops just what a device would', async (timeZone, dates) => {
  const account = await busyAccount(timeZone);
  const before = await account.copy();
  await purgeAt('04-09 00:30');

  const now = server.clock.now();
  const after = await account.copy();
  expect(after).toEqual(pruneCopy(before, dateIn(timeZone, now), now));
  expect(after.days.map(day => day.date).sort()).toEqual(dates);
  expect(after.lists.map(({ list }) => list.id).sort()).toEqual([
    '03-09',
    '03-10',
    '03-11',
  ]);
});

test('it keeps the active list and its version however old, and no row of an old day', async () => {
  const account = await busyAccount();
  await purgeAt('08-01 12:00');

  expect(await account.copy()).toMatchObject({
    lists: [{ list: { ...LIST_A, id: '03-11' } }],
    versions: [{ date: '2027-03-11' }],
    days: [],
  });
  for (const table of ['day_rows', 'swaps', 'receipts']) {
    const left = await server.context.pool.query(
      `select from ${table} where date is not null`,
    );
    expect(left.rowCount).toBe(0);
  }
});

test('a replay after the purge brings nothing back', async () => {
  const account = await busyAccount();
  await purgeAt('08-01 12:00');
  const purged = await account.copy();

  await account.backend.sync.send(account.edits);
  const now = server.clock.now();
  expect(pruneCopy(await account.copy(), '2027-08-01', now)).toEqual(purged);
});

test('a Restore that the purge overtakes cannot make an emptied list active', async () => {
  const { user } = await busyAccount();
  const store = postgresSyncStore(server.context.pool);
  const inTime = istanbul('04-10 11:59');
  const edits = [stamped({ kind: 'restoreList', listId: '03-10' }, inTime)];
  const before = (await store.read(user.id, { kind: 'lists', dates: [] }))!;
  const settlement = settleEdits(before, edits, inTime);
  expect(settlement.reply.verdicts[0]!.refusal).toBeNull();

  await purgeAt('04-10 12:01');
  expect(await store.write(user.id, { before, edits, settlement })).toBe(false);
});
