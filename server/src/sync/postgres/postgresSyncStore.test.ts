import fc from 'fast-check';

import { settleEdits } from '../../../../core/edits/settle';
import { dateIn, shiftDate } from '../../../../core/helpers/calendar.helper';
import type { Copy } from '../../../../core/schemas/copy.schema';
import type { Edit, Intent } from '../../../../core/schemas/edit.schema';
import type { DietList, ListPatch } from '../../../../core/schemas/list.schema';
import { newAccount, stamped } from '../../../../test/account';
import { save, swap, tick, undoSwap, untick } from '../../../../test/intents';
import { Ledger } from '../../../../test/ledger';
import {
  ISTANBUL,
  item,
  list,
  LIST_A,
  MANUAL,
  meal,
} from '../../../../test/lists';
import { startTestServer, type TestServer } from '../../../../test/server';
import { postgresBacking } from '../../postgresBacking';
import { createEditTaker } from '../editTaker';

const HOUR = 3_600_000;

const SNACK = meal(
  'snack',
  '21:00',
  ['one', 'two'].flatMap(choiceId =>
    [0, 1].map(option =>
      item(choiceId + option, 'milk', 1.5, { choiceId, option, dishId: 'd' }),
    ),
  ),
  { weekdays: [1, 2, 3, 4, 5, 6, 7], notes: ['tea'] },
);
const LISTS = [
  list('A', [...LIST_A.meals, SNACK]),
  list('smaller', LIST_A.meals, { dayLimits: { bread: 1 } }),
  list('manual', [SNACK, ...LIST_A.meals], MANUAL),
];
const PATCHES: ListPatch[] = [
  { removedIds: ['sabah'] },
  { removedIds: ['bulgur'], dayLimits: { milk: 0 } },
  { meals: [{ id: 'ogle', time: '13:00', notify: true, offsetMin: 15 }] },
  { items: [{ id: 'ekmek', count: 0.5, flagged: true, flagReason: 'range' }] },
  {
    addedItems: [{ mealId: 'ogle', position: 0, item: item('oil', 'fat', 1) }],
  },
  {
    portionSize: 'current',
    removedIds: ['ikindi'],
    addedMeals: [meal('late', '23:00', [item('elma', 'fruit', 2)])],
  },
];

const INTENTS: ((plan: DietList, date: string) => Intent)[] = [
  plan => save(plan),
  plan => save(plan, 'A'),
  plan => ({ kind: 'restoreList', listId: plan.id }),
  () => ({ kind: 'changeProfile', fields: { theme: 'dark' } }),
];
for (const patch of PATCHES)
  INTENTS.push(plan => ({ kind: 'changeList', listId: plan.id, patch }));
for (const choiceId of ['one', 'two'])
  INTENTS.push((_, date) => ({ kind: 'pick', date, choiceId, option: 1 }));
for (const [id, makarna] of Object.entries({ ekmek: 2, bulgur: 1 })) {
  INTENTS.push(
    (plan, date) => tick(plan, id, date),
    (plan, date) => untick(plan, id, date),
    (plan, date) => swap(plan, id, { makarna }, date),
    (plan, date) => undoSwap(plan, id, date),
  );
}

const step = fc.record({
  intent: fc.constantFrom(...INTENTS),
  plan: fc.constantFrom(null, ...LISTS),
  day: fc.constantFrom(-1, 0, 0, 1),
  hoursLater: fc.constantFrom(0, 0, 1, 7),
  hoursOffline: fc.constantFrom(0, 0, 2, 30),
});
const batches = fc.array(fc.array(step, { minLength: 1, maxLength: 3 }), {
  minLength: 60,
  maxLength: 60,
});

function inOrder({ profile, lists, versions, days }: Copy): Copy {
  return {
    profile,
    lists: lists.toSorted((a, b) => a.list.id.localeCompare(b.list.id)),
    versions: versions.toSorted((a, b) => a.date.localeCompare(b.date)),
    days: days.toSorted((a, b) => a.date.localeCompare(b.date)),
  };
}

let server: TestServer;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

test('reading and writing only part of an account judges and keeps it as the whole would', async () => {
  const backing = postgresBacking(server.context);
  const property = fc.asyncProperty(batches, async schedule => {
    const { id } = (await newAccount(server)).user;
    const stored = async () =>
      (await backing.syncStore.read(id, { kind: 'changes', since: 0 }))!;
    const ledger = Object.assign(new Ledger(), await stored());
    const take = createEditTaker({ ...backing, now: () => ledger.now });
    const sent: Edit[][] = [];

    async function expectSame(edits: Edit[]) {
      const reply = await take(id, edits);
      expect(reply!.verdicts).toEqual(ledger.settle(edits).verdicts);
      expect(inOrder((await stored()).copy)).toEqual(inOrder(ledger.copy));
      sent.push(edits);
    }

    await expectSame([stamped(save(LISTS[0]!), ledger.now - 48 * HOUR)]);
    for (const steps of schedule) {
      await expectSame(
        steps.map(({ intent, plan, day, hoursLater, hoursOffline }) => {
          ledger.now += hoursLater * HOUR;
          const at = ledger.now - hoursOffline * HOUR;
          const active = LISTS.find(known => known.id === ledger.list.id)!;
          const date = shiftDate(dateIn(ISTANBUL, at), day);
          return stamped(intent(plan ?? active, date), at);
        }),
      );
    }
    await expectSame(sent.flat());
  });
  await fc.assert(property, { seed: 1, numRuns: 4, endOnFailure: true });
});

test('of writes that share a statement, a failing or outrun one leaves nothing and spoils no other', async () => {
  const store = postgresBacking(server.context).syncStore;
  const read = async (ownerId: string, editIds?: string[]) =>
    (await store.read(ownerId, { kind: 'changes', since: 0 }, editIds))!;
  const newOwner = async () => (await newAccount(server, LIST_A)).user.id;
  const [sound, faulty] = [await newOwner(), await newOwner()];
  async function tickOf(ownerId: string, itemId: string) {
    const now = server.clock.now();
    const edits = [stamped(tick(LIST_A, itemId, dateIn(ISTANBUL, now)), now)];
    const before = await read(ownerId);
    return { before, edits, settlement: settleEdits(before, edits, now) };
  }

  const rivals = [await tickOf(sound, 'elma'), await tickOf(sound, 'ekmek')];
  const won = await Promise.all(rivals.map(write => store.write(sound, write)));
  expect(won.toSorted()).toEqual([false, true]);
  expect((await read(sound)).copy.days).toEqual(
    rivals[won.indexOf(true)]!.settlement.written.days,
  );

  await server.context.pool.query(
    `alter table day_rows add check (item_id <> 'armut')`,
  );
  const [good, bad] = [
    await tickOf(sound, 'yogurt'),
    await tickOf(faulty, 'armut'),
  ];
  expect(
    await Promise.allSettled([
      store.write(faulty, bad),
      store.write(sound, good),
    ]),
  ).toMatchObject([{ status: 'rejected' }, { value: true }]);
  expect(await read(faulty, [bad.edits[0]!.id])).toEqual(bad.before);
});
