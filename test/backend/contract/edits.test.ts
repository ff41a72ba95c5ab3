import { LIMITS } from '../../../core/limits';
import { newAccount, stamped } from '../../account';
import { save, swap, tick, TODAY, undoSwap, untick } from '../../intents';
import { item, list, LIST_A, MANUAL, meal } from '../../lists';
import { call } from '../wire';

import { onBothBackends } from './backends';

const TWO_BREADS = { ...LIST_A, dayLimits: { bread: 2 } };
const INTAKE = `PUT /intake/${TODAY}`;

onBothBackends(server => {
  const made: (intent: Parameters<typeof stamped>[0]) => object = intent =>
    stamped(intent, server.clock.now());

  test('a new list archives the old one, and Restore trades their places', async () => {
    const account = await newAccount(server);
    const lists = async () => (await call(server, account, 'GET /list')).body;
    expect(await lists()).toEqual({ active: null, archived: [] });

    const corrected = { ...TWO_BREADS, id: 'B' };
    await account.edit(save(LIST_A));
    await account.edit(save(corrected, 'A'));
    expect(await lists()).toMatchObject({
      active: { list: corrected },
      archived: [{ list: LIST_A }],
    });

    await account.edit({ kind: 'restoreList', listId: 'A' });
    expect(await lists()).toMatchObject({
      active: { list: LIST_A, archivedAt: null },
      archived: [{ list: corrected }],
    });
  });

  test('text comes back as it was written', async () => {
    const text = `İğ'"\\ {NULL}, $1; -- 🍞\n</b>`;
    const row = item('row', 'fat', 0.5, { name: text, note: text });
    const notes = [text, '', 'NULL'];
    const odd = list('odd', [meal('m', '00:00', [row], { notes })], MANUAL);
    const account = await newAccount(server, odd);
    await account.edit(tick(odd, 'row'));

    const { lists, versions, days } = await account.copy();
    expect([lists[0]!.list, versions[0]!.list]).toEqual([odd, odd]);
    expect(days[0]!.rows[0]!.name).toBe(text);
  });

  test('a day holds its ticks and swaps, and Undo keeps the tick', async () => {
    const account = await newAccount(server, LIST_A);
    const day = async () =>
      (await call(server, account, `GET /intake/${TODAY}`)).body.day;
    expect(await day()).toBeNull();

    await account.edit(swap(LIST_A, 'bulgur', { makarna: 1 }));
    await account.edit(tick(LIST_A, 'bulgur'));
    const parts = [{ foodId: 'makarna', count: 1 }];
    expect((await day()).rows).toMatchObject([
      { itemId: 'bulgur', eaten: true, swap: { parts, undone: false } },
    ]);

    await account.edit(undoSwap(LIST_A, 'bulgur'));
    expect((await day()).rows).toMatchObject([
      { eaten: true, swap: { undone: true } },
    ]);
  });

  test('one refused edit is a 409 that says why and carries the day', async () => {
    const account = await newAccount(server, TWO_BREADS);
    await account.edit(tick(LIST_A, 'ekmek'));

    expect(
      await call(server, account, INTAKE, made(tick(LIST_A, 'bulgur'))),
    ).toMatchObject({
      status: 409,
      body: {
        verdicts: [{ refusal: { reason: 'limit', eaten: 2, allowed: 2 } }],
        changes: { days: [{ rows: [{ itemId: 'ekmek' }] }] },
      },
    });
  });

  test('a backlog is judged in order, and a refusal stops nothing', async () => {
    const account = await newAccount(server);
    const edits = [
      save(TWO_BREADS),
      tick(LIST_A, 'ekmek'),
      tick(LIST_A, 'bulgur'),
      tick(LIST_A, 'elma'),
    ].map(made);

    const reply = await call(server, account, 'POST /edits', { edits });
    expect(reply.status).toBe(200);
    expect(reply.body.verdicts).toMatchObject([
      { refusal: null },
      { refusal: null },
      { refusal: { reason: 'limit' } },
      { refusal: null },
    ]);
    expect((await account.copy()).days).toEqual(reply.body.changes.days);
  });

  test('a replay gets its first verdict and changes nothing', async () => {
    const account = await newAccount(server, TWO_BREADS);
    const counted = made(tick(LIST_A, 'ekmek'));
    const refused = made(tick(LIST_A, 'bulgur'));
    await call(server, account, INTAKE, counted);
    await call(server, account, INTAKE, refused);
    await account.edit(untick(LIST_A, 'ekmek'));
    const before = await account.copy();

    expect((await call(server, account, INTAKE, counted)).status).toBe(200);
    expect((await call(server, account, INTAKE, refused)).status).toBe(409);
    expect(await account.copy()).toEqual(before);
  });

  test.each([
    ['PUT /intake/2027-03-09', tick(LIST_A, 'elma')],
    ['POST /swaps/another/undo', undoSwap(LIST_A, 'elma')],
    ['POST /swaps', tick(LIST_A, 'elma')],
    ['PUT /list', save({ ...LIST_A, id: 'B', locked: false })],
    ['POST /edits', tick(LIST_A, 'elma')],
  ])('%s refuses a body that does not fit it', async (route, intent) => {
    const account = await newAccount(server, LIST_A);
    const before = await account.copy();

    expect(await call(server, account, route, made(intent))).toMatchObject({
      status: 400,
      body: { code: 'invalid' },
    });
    expect(await account.copy()).toEqual(before);
  });

  test('a request may hold 1 MB and no more', async () => {
    const account = await newAccount(server, LIST_A);
    const edit = { ...made(tick(LIST_A, 'elma')), filler: '' };
    const room = LIMITS.requestBytes - Buffer.byteLength(JSON.stringify(edit));
    const send = (bytes: number) =>
      call(server, account, INTAKE, { ...edit, filler: 'x'.repeat(bytes) });

    expect(await send(room + 1)).toMatchObject({
      status: 413,
      body: { code: 'tooLarge' },
    });
    expect((await account.copy()).days).toEqual([]);
    expect((await send(room)).status).toBe(200);
  });

  test('of 20 simultaneous ticks for one last bread, exactly one counts', async () => {
    const rows = Array.from({ length: 20 }, (_, n) =>
      item(`b${n}`, 'bread', 1),
    );
    const breads = list('breads', [meal('m', '08:00', rows)], {
      dayLimits: { bread: 1 },
    });
    const account = await newAccount(server, breads);

    const replies = await Promise.all(
      rows.map(row =>
        call(server, account, INTAKE, made(tick(breads, row.id))),
      ),
    );
    expect(replies.map(reply => reply.status).sort()).toEqual([
      200,
      ...Array(19).fill(409),
    ]);
    expect((await account.copy()).days[0]!.rows).toHaveLength(1);
  });
});
