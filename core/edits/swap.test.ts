import { swap, tick, undoSwap, untick } from '../../test/intents';
import { Ledger } from '../../test/ledger';
import { item, list, LIST_A, MANUAL, meal } from '../../test/lists';
import { rowsOf } from '../rules/menu';
import { swappedParts } from '../rules/row';

function partsOf(ledger: Ledger, itemId: string, date?: string) {
  return swappedParts(
    rowsOf(ledger.menu(date)).find(row => row.item.id === itemId)!.record,
  );
}

function fruits(...rows: [foodId: string, count: number][]) {
  return list('F', [
    meal(
      'm',
      '10:00',
      rows.map(([foodId, count]) => item(foodId, 'fruit', count, { foodId })),
    ),
  ]);
}

test.each([
  ['another count', { makarna: 1.5 }],
  ['another group', { elma: 2 }],
  ['an unknown food', { nothing: 2 }],
])('a swap to %s is refused', (_, foods) => {
  expect(new Ledger(LIST_A).apply(swap(LIST_A, 'ekmek', foods))).toBe(
    'badSwap',
  );
});

test('a swap changes a ticked row’s foods, and Undo goes back to the list’s own', () => {
  const ledger = new Ledger(LIST_A);
  ledger.apply(tick(LIST_A, 'ekmek'));
  ledger.apply(swap(LIST_A, 'ekmek', { makarna: 2 }));
  ledger.apply(swap(LIST_A, 'ekmek', { 'pirinc-pilavi': 1.5, makarna: 0.5 }));
  expect(partsOf(ledger, 'ekmek')).toHaveLength(2);

  ledger.apply(undoSwap(LIST_A, 'ekmek'));
  expect(partsOf(ledger, 'ekmek')).toBeNull();
  expect(ledger.box('bread')).toBe('2/3');
});

test('a swap for tomorrow leaves today alone', () => {
  const ledger = new Ledger(LIST_A);
  ledger.apply(swap(LIST_A, 'elma', { muz: 1 }, '2027-03-11'));
  expect(partsOf(ledger, 'elma', '2027-03-11')).toEqual([
    { foodId: 'muz', count: 1 },
  ]);
  expect(partsOf(ledger, 'elma')).toBeNull();
});

describe('starred fruit', () => {
  test.each([LIST_A, { ...LIST_A, ...MANUAL }])(
    'halves add up to one portion (locked: $locked)',
    plan => {
      const ledger = new Ledger(plan);
      ledger.apply(swap(plan, 'elma', { muz: 0.5, portakal: 0.5 }));
      ledger.apply(tick(plan, 'elma'));
      expect(ledger.apply(swap(plan, 'armut', { uzum: 1 }))).toBe('starred');
      expect(
        ledger.apply(swap(plan, 'armut', { uzum: 0.5, cilek: 0.5 })),
      ).toBeNull();
      expect(ledger.apply(tick(plan, 'armut'))).toBeNull();
    },
  );

  test('a swap never uses up a prescribed one that is still to be eaten', () => {
    const plan = fruits(['elma', 1], ['muz', 1]);
    expect(new Ledger(plan).apply(swap(plan, 'elma', { uzum: 1 }))).toBe(
      'starred',
    );
  });

  test('one prescribed row is ticked whole, and takes the day’s portion', () => {
    const plan = fruits(['muz', 2], ['uzum', 0.5]);
    const ledger = new Ledger(plan);
    expect(ledger.apply(tick(plan, 'muz'))).toBeNull();
    expect(ledger.apply(tick(plan, 'uzum'))).toBe('starred');
    ledger.apply(untick(plan, 'muz'));
    ledger.apply(tick(plan, 'uzum'));
    expect(ledger.apply(tick(plan, 'muz'))).toBe('starred');
  });

  test('Undo cannot bring a second one back onto a ticked row, but can onto an unticked one', () => {
    const plan = fruits(['muz', 1], ['uzum', 1]);
    const ledger = new Ledger(plan);
    ledger.apply(swap(plan, 'uzum', { elma: 1 }));
    ledger.apply(tick(plan, 'uzum'));
    ledger.apply(tick(plan, 'muz'));
    expect(ledger.apply(undoSwap(plan, 'uzum'))).toBe('starred');
    ledger.apply(untick(plan, 'uzum'));
    expect(ledger.apply(undoSwap(plan, 'uzum'))).toBeNull();
  });
});
