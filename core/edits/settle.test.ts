import { stamped } from '../../test/account';
import { save, tick, untick } from '../../test/intents';
import { Ledger } from '../../test/ledger';
import { LIST_A } from '../../test/lists';

test('the edit made last wins, whichever arrives last', () => {
  const ledger = new Ledger(LIST_A).at('03-10 12:00');
  ledger.apply(untick(LIST_A, 'elma'), '03-10 10:00');
  expect(ledger.apply(tick(LIST_A, 'elma'), '03-10 09:00')).toBe('outdated');
  expect(ledger.apply(untick(LIST_A, 'elma'), '03-10 09:00')).toBeNull();
  expect(ledger.box('fruit')).toBe('0/2');
});

test('a tie goes to the later arrival', () => {
  const ledger = new Ledger(LIST_A).at('03-10 12:00');
  ledger.apply(untick(LIST_A, 'elma'), '03-10 10:00');
  ledger.apply(tick(LIST_A, 'elma'), '03-10 10:00');
  expect(ledger.box('fruit')).toBe('1/2');
});

test('a fast clock cannot win against edits made after its own arrived', () => {
  const ledger = new Ledger(LIST_A);
  ledger.apply(tick(LIST_A, 'elma'), '03-10 23:00');
  expect(ledger.apply(untick(LIST_A, 'elma'))).toBeNull();
});

test('a replay gets its first verdict again, with the day as it now stands', () => {
  const plan = { ...LIST_A, dayLimits: { fruit: 1 } };
  const ledger = new Ledger(plan);
  const edits = [
    stamped(tick(plan, 'elma'), ledger.now),
    stamped(tick(plan, 'armut'), ledger.now),
  ];
  const first = ledger.settle(edits);
  ledger.apply(untick(plan, 'elma'));

  const again = ledger.settle(edits);
  expect(first.verdicts.map(({ refusal }) => refusal)).toEqual([
    null,
    { reason: 'limit', group: 'fruit', eaten: 1, allowed: 1 },
  ]);
  expect(again.verdicts).toEqual(first.verdicts);
  expect(again.changes.days).toEqual(ledger.copy.days);
  expect(ledger.box('fruit')).toBe('0/1');
});

test.each([
  ['2027-02-08', 'dayClosed'],
  ['2027-02-09', undefined],
  ['2027-07-10', undefined],
  ['2028-07-10', 'dayClosed'],
])('on 10 March, a tick by a clock that says %s gets %s', (madeOn, reason) => {
  const ledger = new Ledger(LIST_A);
  const ticked = stamped(tick(LIST_A, 'elma', madeOn), ledger.now);
  const [verdict] = ledger.settle([{ ...ticked, madeOn }]).verdicts;
  expect(verdict?.refusal?.reason).toBe(reason);
  expect(ledger.copy.days).toHaveLength(reason ? 0 : 1);
});

test.each([
  ['2026-11-01', []],
  ['2027-07-10', ['2027-07-10 B']],
  ['2028-07-10', []],
])(
  'a list saved by a clock that says %s holds from today, and leaves History alone',
  (madeOn, ahead) => {
    const ledger = new Ledger(LIST_A);
    const saved = stamped(save({ ...LIST_A, id: 'B' }), ledger.now);
    ledger.settle([{ ...saved, madeOn }]);
    expect(
      ledger.copy.versions.map(({ date, list }) => `${date} ${list.id}`),
    ).toEqual(['2027-03-08 A', '2027-03-10 B', ...ahead]);
  },
);
