import { rowOf, save, swap, tick, TODAY, untick } from '../../test/intents';
import { Ledger } from '../../test/ledger';
import { item, list, LIST_A, MANUAL, meal } from '../../test/lists';

const FOUR_BREADS = [
  meal(
    'm',
    '08:00',
    ['a', 'b', 'c', 'd'].map(id => item(id, 'bread', 1)),
  ),
];
const LIMITED = list('L', FOUR_BREADS, { dayLimits: { bread: 3 } });
const PASTA = list('P', [meal('p', '12:00', [item('makarna', 'bread', 2)])]);

describe('limits', () => {
  test('a locked list refuses the tick that would pass its limit, until one is unticked', () => {
    const ledger = new Ledger(LIMITED);
    expect(
      ['a', 'b', 'c', 'd'].map(id => ledger.apply(tick(LIMITED, id))),
    ).toEqual([null, null, null, 'limit']);
    expect(ledger.box('bread')).toBe('3/3');
    ledger.apply(untick(LIMITED, 'a'));
    expect(ledger.apply(tick(LIMITED, 'd'))).toBeNull();
  });

  test('a manual list shows the excess instead', () => {
    const manual = { ...LIMITED, ...MANUAL };
    const ledger = new Ledger(manual);
    ['a', 'b', 'c', 'd'].forEach(id => ledger.apply(tick(manual, id)));
    expect(ledger.box('bread')).toBe('4/3');
  });

  test('a row counts once, and as the locked list has it', () => {
    const ledger = new Ledger(LIST_A);
    ledger.apply({
      kind: 'tick',
      date: TODAY,
      rows: [{ ...rowOf(LIST_A, 'ekmek'), count: 0.5 }],
      eaten: true,
    });
    expect(ledger.apply(tick(LIST_A, 'ekmek'))).toBeNull();
    expect(ledger.box('bread')).toBe('2/3');
  });

  test('a mixed dish counts whole or not at all', () => {
    const parts = [
      item('meat', 'meat', 1, { dishId: 'd' }),
      item('rice', 'bread', 2, { dishId: 'd' }),
    ];
    const dolma = list('D', [meal('m', '12:00', parts)], {
      dayLimits: { bread: 1 },
    });
    const ledger = new Ledger(dolma);
    const rows = parts.map(({ id }) => rowOf(dolma, id));
    expect(ledger.apply({ kind: 'tick', date: TODAY, rows, eaten: true })).toBe(
      'limit',
    );
    expect(ledger.box('meat')).toBe('0/1');
  });
});

test.each([
  ['2027-03-08', 'dayClosed'],
  ['2027-03-09', null],
  ['2027-03-11', 'dayClosed'],
])('on 10 March, a tick for %s gets %s', (date, verdict) => {
  expect(new Ledger(LIST_A).apply(tick(LIST_A, 'elma', date))).toBe(verdict);
});

describe('a list replaced at noon', () => {
  test('keeps what was eaten, grants no second allowance, and lets it be unticked', () => {
    const ledger = new Ledger(LIST_A);
    ledger.apply(tick(LIST_A, 'ekmek'));
    ledger.apply(tick(LIST_A, 'bulgur'));
    ledger.at('03-10 12:00').apply(save(PASTA));

    expect(ledger.box('bread')).toBe('3/2');
    expect(ledger.menu().earlier.map(row => row.itemId)).toEqual([
      'ekmek',
      'bulgur',
    ]);
    expect(ledger.apply(tick(PASTA, 'makarna'))).toBe('limit');
    expect(ledger.apply(untick(LIST_A, 'ekmek'))).toBeNull();
    expect(ledger.box('bread')).toBe('1/2');
  });

  test('holds a late tick to the list it was made on, not to one that a swap of its row was', () => {
    const roomier = { ...LIST_A, id: 'A2', dayLimits: { bread: 2 } };
    const ledger = new Ledger({ ...LIST_A, dayLimits: { bread: 1 } });
    ledger.apply(save(roomier, 'A'));
    ledger.apply(swap(roomier, 'ekmek', { makarna: 2 }));
    ledger.at('03-10 12:00').apply(save({ ...PASTA, dayLimits: { bread: 1 } }));
    expect(ledger.apply(tick(LIST_A, 'ekmek'), '03-10 08:05')).toBe('limit');
  });

  test('still counts a morning tick that arrives in the evening', () => {
    const ledger = new Ledger(LIST_A);
    ledger.at('03-10 12:00').apply(save(PASTA));
    expect(
      ledger.at('03-10 20:00').apply(tick(LIST_A, 'peynir'), '03-10 08:05'),
    ).toBeNull();
    expect(ledger.box('meat')).toBe('1/0');
  });
});

test('a ticked row keeps its count when the list changes it', () => {
  const manual = { ...LIST_A, ...MANUAL };
  const ledger = new Ledger(manual);
  ledger.apply(tick(manual, 'ekmek'));
  ledger.apply({
    kind: 'changeList',
    listId: 'A',
    patch: { items: [{ id: 'ekmek', count: 4 }] },
  });
  expect(ledger.box('bread')).toBe('2/5');

  ledger.apply(untick(manual, 'ekmek'));
  ledger.apply(tick(ledger.list, 'ekmek'));
  expect(ledger.box('bread')).toBe('4/5');
});
