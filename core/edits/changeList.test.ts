import { save } from '../../test/intents';
import { Ledger } from '../../test/ledger';
import { item, list, LIST_A, MANUAL, meal } from '../../test/lists';
import { diffLists } from '../rules/listDiff';
import type { Intent } from '../schemas/edit.schema';
import type { ListPatch } from '../schemas/list.schema';

const MANUAL_A = { ...LIST_A, ...MANUAL };

function change(patch: ListPatch): Intent {
  return { kind: 'changeList', listId: 'A', patch };
}

describe.each<[string, ListPatch]>([
  [
    'an added item',
    {
      addedItems: [
        { mealId: 'ogle', position: 0, item: item('new', 'fat', 1) },
      ],
    },
  ],
  [
    'an added meal',
    { addedMeals: [meal('gece', '22:00', [item('new', 'fat', 1)])] },
  ],
  ['a raised count', { items: [{ id: 'ekmek', count: 2.5 }] }],
  ['a changed group', { items: [{ id: 'ekmek', group: 'fat' }] }],
  ['a changed food', { items: [{ id: 'elma', foodId: 'muz' }] }],
  ['a raised limit', { dayLimits: { bread: 3.5 } }],
  ['a lifted limit', { dayLimits: { fruit: null } }],
  ['larger portions', { portionSize: 'current' }],
  ['other weekdays', { meals: [{ id: 'ogle', weekdays: [1] }] }],
])('%s', (_, patch) => {
  const dayLimits = { fruit: 1 };

  test('is refused in a locked list', () => {
    const ledger = new Ledger({ ...LIST_A, dayLimits });
    expect(ledger.apply(change(patch))).toBe('locked');
    expect(ledger.list).toEqual({ ...LIST_A, dayLimits });
  });

  test('is made in a manual one, and is all that differs', () => {
    const ledger = new Ledger({ ...MANUAL_A, dayLimits });
    expect(ledger.apply(change(patch))).toBeNull();
    expect(diffLists({ ...MANUAL_A, dayLimits }, ledger.list)).toEqual(patch);
  });
});

test('a locked list’s meal names, times and reminders stay editable', () => {
  const ledger = new Ledger(LIST_A);
  const fields = {
    id: 'ogle',
    name: 'Lunch',
    time: '13:00',
    notify: true,
    offsetMin: 30,
  } as const;
  expect(ledger.apply(change({ meals: [fields] }))).toBeNull();
  expect(ledger.list.meals[1]).toMatchObject(fields);
});

test('each field goes to the edit made last, and the loser is told', () => {
  const ledger = new Ledger(LIST_A).at('03-10 12:00');
  ledger.apply(
    change({ meals: [{ id: 'ogle', time: '13:00' }] }),
    '03-10 10:00',
  );
  const earlier = change({
    meals: [{ id: 'ogle', time: '12:30', name: 'Lunch' }],
  });
  expect(ledger.apply(earlier, '03-10 09:00')).toBe('outdated');
  expect(ledger.list.meals[1]).toMatchObject({ time: '13:00', name: 'Lunch' });
});

test('a removal loses to a later edit inside it, and an edit of a removed row is refused', () => {
  const ledger = new Ledger(MANUAL_A).at('03-10 12:00');
  ledger.apply(change({ items: [{ id: 'elma', count: 2 }] }), '03-10 10:00');
  expect(
    ledger.apply(change({ removedIds: ['ikindi', 'armut'] }), '03-10 09:00'),
  ).toBe('outdated');
  expect(ledger.box('fruit')).toBe('0/2');
  expect(ledger.apply(change({ items: [{ id: 'armut', count: 2 }] }))).toBe(
    'rowDeleted',
  );
});

test('a change of an archived list is refused', () => {
  const ledger = new Ledger(LIST_A);
  ledger.apply(save({ ...LIST_A, id: 'B' }));
  expect(ledger.apply(change({ meals: [{ id: 'ogle', time: '13:00' }] }))).toBe(
    'listReplaced',
  );
});

test('a change cannot take a day past its twelve meals', () => {
  const meals = Array.from({ length: 12 }, (_, index) =>
    meal(`m${index}`, '08:00', []),
  );
  const ledger = new Ledger(list('A', meals, MANUAL));
  expect(
    ledger.apply(change({ addedMeals: [meal('more', '09:00', [])] })),
  ).toBe('tooLarge');
});
