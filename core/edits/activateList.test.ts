import { save, tick } from '../../test/intents';
import { Ledger } from '../../test/ledger';
import { istanbul, item, list, LIST_A, MANUAL, meal } from '../../test/lists';
import { pruneCopy, restorableLists } from '../rules/copy';

const PASTA = list('P', [meal('p', '12:00', [item('makarna', 'bread', 2)])]);

function restorable(ledger: Ledger) {
  return restorableLists(ledger.copy, ledger.now).map(stored => stored.list.id);
}

test('a new list leaves past days with their own', () => {
  const ledger = new Ledger(LIST_A);
  ledger.apply(tick(LIST_A, 'ekmek'));
  ledger.at('03-11 09:00').apply(save(PASTA));
  expect([ledger.box('bread'), ledger.box('bread', '2027-03-11')]).toEqual([
    '2/3',
    '0/2',
  ]);
});

test('a change that arrives late is never dated before the previous version', () => {
  const ledger = new Ledger({ ...LIST_A, ...MANUAL }).at('03-12 09:00');
  ledger.apply({
    kind: 'changeList',
    listId: 'A',
    patch: { items: [{ id: 'elma', count: 3 }] },
  });
  ledger.apply(
    {
      kind: 'changeList',
      listId: 'A',
      patch: { items: [{ id: 'ekmek', count: 5 }] },
    },
    '03-10 09:00',
  );
  expect([
    ledger.box('fruit'),
    ledger.box('bread'),
    ledger.box('bread', '2027-03-12'),
  ]).toEqual(['0/2', '0/3', '0/6']);
});

test('a version dated far ahead by a wrong clock does not hold later lists back', () => {
  const ledger = new Ledger(LIST_A);
  ledger.apply(save({ ...LIST_A, id: 'B' }), '11-10 07:00');
  ledger.apply(save(PASTA));
  expect([ledger.box('bread'), ledger.at('03-12 07:00').box('bread')]).toEqual([
    '0/2',
    '0/2',
  ]);
});

test('restoring swaps the two lists, for thirty days', () => {
  const ledger = new Ledger(LIST_A);
  ledger.at('03-10 11:59').apply(save(PASTA));
  expect(
    ledger.at('04-09 12:00').apply({ kind: 'restoreList', listId: 'A' }),
  ).toBe('listExpired');
  expect(
    ledger.at('04-09 11:58').apply({ kind: 'restoreList', listId: 'A' }),
  ).toBeNull();
  expect([ledger.list, restorable(ledger)]).toEqual([LIST_A, ['P']]);
});

test('a new list that loses to a later one goes under Restore', () => {
  const ledger = new Ledger(LIST_A).at('03-10 12:00');
  ledger.apply(save(PASTA));
  expect(ledger.apply(save({ ...LIST_A, id: 'B' }), '03-10 09:00')).toBe(
    'newerList',
  );
  expect([ledger.list.id, restorable(ledger)]).toEqual(['P', ['B', 'A']]);
});

describe('correcting the reading', () => {
  const corrected = { ...LIST_A, id: 'A2', dayLimits: { bread: 4 } };

  test('keeps ticks and reminders', () => {
    const ledger = new Ledger(LIST_A);
    ledger.apply(tick(LIST_A, 'ekmek'));
    ledger.apply({
      kind: 'changeList',
      listId: 'A',
      patch: { meals: [{ id: 'sabah', notify: true }] },
    });
    expect(ledger.apply(save(corrected, 'A'))).toBeNull();
    expect([
      ledger.box('bread'),
      ledger.menu().earlier,
      ledger.list.meals[0]!.notify,
    ]).toEqual(['2/4', [], true]);
  });

  test('is refused once the list is replaced, and never unlocks it', () => {
    const ledger = new Ledger(LIST_A);
    expect(ledger.apply(save({ ...corrected, ...MANUAL }, 'A'))).toBe('locked');
    ledger.apply(save(PASTA));
    expect(ledger.apply(save(corrected, 'A'))).toBe('listReplaced');
  });
});

test('pruning keeps thirty days, and the version that the oldest of them needs', () => {
  const ledger = new Ledger(LIST_A);
  ledger.apply(tick(LIST_A, 'elma', '2027-03-09'));
  ledger.apply(tick(LIST_A, 'elma'));
  ledger.at('03-11 09:00').apply(save(PASTA));
  const kept = (day: string) => {
    const { days, versions, lists } = pruneCopy(
      ledger.copy,
      `2027-${day}`,
      istanbul(`${day} 12:00`),
    );
    return [
      days.map(({ date }) => date),
      versions.map(({ date }) => date),
      lists.length,
    ];
  };
  expect(kept('04-08')).toEqual([
    ['2027-03-10'],
    ['2027-03-08', '2027-03-11'],
    2,
  ]);
  expect(kept('04-10')).toEqual([[], ['2027-03-11'], 1]);
});
