import * as v from 'valibot';

import { save, swap, tick, TODAY, undoSwap } from '../../test/intents';
import { Ledger } from '../../test/ledger';
import { item, list, LIST_A, meal } from '../../test/lists';
import { menuOn } from '../rules/menu';
import { FollowedViewSchema } from '../schemas/share.schema';

import { followedView } from './followedView';

const TOMORROW = '2027-03-11';

function viewOf({ copy, revision, now }: Ledger) {
  const shared = { ...copy, profile: copy.profile! };
  return followedView({ ownerName: 'Owner', copy: shared, revision }, now);
}

test('it holds today and tomorrow, and no field outside its schema', () => {
  const ledger = new Ledger(LIST_A);
  ledger.apply(tick(LIST_A, 'ekmek', '2027-03-09'));
  ledger.apply(tick(LIST_A, 'elma'));
  ledger.apply(swap(LIST_A, 'bulgur', { makarna: 1 }, TOMORROW));

  const view = viewOf(ledger);
  expect(view.days.map(day => day.date)).toEqual([TODAY, TOMORROW]);
  expect(v.parse(FollowedViewSchema, view)).toEqual(view);
  for (const day of view.days)
    expect(menuOn(view.list, day.date, day)).toEqual(ledger.menu(day.date));
});

test("it hides the owner's reminders and undone swaps", () => {
  const ledger = new Ledger(LIST_A);
  const meals = [{ id: 'ogle', notify: true, offsetMin: 30 as const }];
  ledger.apply({ kind: 'changeList', listId: 'A', patch: { meals } });
  ledger.apply(swap(LIST_A, 'bulgur', { makarna: 1 }));
  ledger.apply(tick(LIST_A, 'bulgur'));
  ledger.apply(undoSwap(LIST_A, 'bulgur'));

  expect(viewOf(ledger)).toMatchObject({
    list: LIST_A,
    days: [{ rows: [{ eaten: true, swap: null }] }],
  });
});

test('of a replaced list it shows only what was eaten today', () => {
  const old = list('old', [
    meal('lunch', '12:00', [
      item('eaten', 'meat', 1),
      item('swapped', 'bread', 1),
      item('pear', 'fruit', 1, { choiceId: 'snack' }),
      item('milk', 'milk', 1, { choiceId: 'snack', option: 1 }),
    ]),
  ]);
  const ledger = new Ledger(old);
  ledger.apply(tick(old, 'eaten'));
  ledger.apply(swap(old, 'swapped', { makarna: 1 }));
  ledger.apply(swap(old, 'swapped', { makarna: 1 }, TOMORROW));
  ledger.apply({ kind: 'pick', date: TODAY, choiceId: 'snack', option: 1 });
  expect(viewOf(ledger).days[0]!.picks).toHaveLength(1);

  ledger.apply(save(LIST_A));
  expect(viewOf(ledger).days).toMatchObject([
    { rows: [{ itemId: 'eaten' }], picks: [] },
    { rows: [], picks: [] },
  ]);
});
