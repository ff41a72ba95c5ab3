import { tick, TODAY, untick } from '../../test/intents';
import { Ledger } from '../../test/ledger';
import { item, list, meal } from '../../test/lists';
import { rowsOf } from '../rules/menu';
import type { Intent } from '../schemas/edit.schema';

const OPTIONS = list('O', [
  meal('breakfast', '08:00', [
    item('olives', 'fat', 1),
    item('egg', 'meat', 1, { mealOption: 0 }),
    item('pear', 'fruit', 1, { mealOption: 1, choiceId: 'side', option: 0 }),
    item('milk', 'milk', 1, { mealOption: 1, choiceId: 'side', option: 1 }),
  ]),
  meal('thursday', '07:00', [item('soup', 'bread', 1)], { weekdays: [4] }),
]);

function pick(choiceId: string, option: number): Intent {
  return { kind: 'pick', date: TODAY, choiceId, option };
}

function served(ledger: Ledger, date?: string) {
  return rowsOf(ledger.menu(date)).map(row => row.item.id);
}

test('the menu holds each first option until another is picked, for that date alone', () => {
  const ledger = new Ledger(OPTIONS);
  expect(served(ledger)).toEqual(['olives', 'egg']);
  ledger.apply(pick('breakfast', 1));
  ledger.apply(pick('side', 1));

  expect(served(ledger)).toEqual(['olives', 'milk']);
  expect([ledger.box('meat'), ledger.box('milk')]).toEqual(['0/0', '0/1']);
  expect(served(ledger, '2027-03-11')).toEqual(['soup', 'olives', 'egg']);
});

test('two options of one choice are never both eaten', () => {
  const ledger = new Ledger(OPTIONS);
  expect(ledger.apply(tick(OPTIONS, 'pear'))).toBe('otherOption');
  ledger.apply(tick(OPTIONS, 'egg'));
  expect(ledger.apply(pick('breakfast', 1))).toBe('optionTicked');
  ledger.apply(untick(OPTIONS, 'egg'));
  expect(ledger.apply(pick('breakfast', 1))).toBeNull();
});

test('a stated limit still caps the picked option', () => {
  const ledger = new Ledger({ ...OPTIONS, dayLimits: { fruit: 0 } });
  ledger.apply(pick('breakfast', 1));
  expect(ledger.apply(tick(OPTIONS, 'pear'))).toBe('limit');
});

test('an option that the list lacks is refused', () => {
  expect(new Ledger(OPTIONS).apply(pick('breakfast', 2))).toBe('rowDeleted');
});
