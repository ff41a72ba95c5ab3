import * as v from 'valibot';

import {
  DietListSchema,
  type DietList,
} from '../../../core/schemas/list.schema';
import { dishAt, lunch, pasted } from '../../../test/drafts';
import { swap, tick } from '../../../test/intents';
import { Ledger } from '../../../test/ledger';
import { LIST_A, MANUAL } from '../../../test/lists';
import { RICH_LIST } from '../../../test/richList';
import type { Draft } from '../../types/draft.type';

import {
  addMealOption,
  changeMeal,
  moveDish,
  removeMeal,
  removeMealOption,
  splitMeal,
  twinsOf,
} from './meals';
import { draftOf } from './open';
import {
  addOption,
  addToOption,
  changeRows,
  joinChoice,
  leaveChoice,
  newRow,
  removeRows,
} from './rows';
import { intentOf, listOf } from './toList';
import { clashingFruits, sumsOn } from './totals';
import { undoDeletion } from './undo';

const editing = (list: DietList): Draft =>
  draftOf({ kind: 'activeList', list }, 'tr');
const withFirstCount = (draft: Draft, count: string): Draft =>
  changeRows(draft, dishAt(draft), () => ({ count }));

function idsIn({ meals }: DietList): string[] {
  return meals
    .flatMap(meal => [
      meal.id,
      ...meal.items.flatMap(item => [item.id, item.dishId, item.choiceId]),
    ])
    .filter(id => id !== null);
}

describe('saving', () => {
  test.each(['tr', 'en'] as const)(
    'a list passes through a draft unchanged (%s)',
    language => {
      const draft = draftOf({ kind: 'wholeList', list: RICH_LIST }, language);
      expect(
        listOf(JSON.parse(JSON.stringify(draft)), RICH_LIST.id),
      ).toStrictEqual(RICH_LIST);
    },
  );

  test('the same text read twice shares no id, and carries nothing but a list’s fields', () => {
    const [first, second] = ['a', 'b'].map(id =>
      listOf(
        lunch('1 porsiyon menemen', '1 küçük elma veya 1 su bardağı süt'),
        id,
      ),
    );
    expect(v.parse(DietListSchema, first)).toStrictEqual(first);
    expect(idsIn(first!).filter(id => idsIn(second!).includes(id))).toEqual([]);
  });

  test('an unchanged list makes no edit', () => {
    expect(intentOf(editing(LIST_A), LIST_A)).toBeNull();
  });

  test('a manual list sends only the changed field', () => {
    const manual = { ...LIST_A, ...MANUAL };
    expect(intentOf(withFirstCount(editing(manual), '2,5'), manual)).toEqual({
      kind: 'changeList',
      listId: 'A',
      patch: { items: [{ id: 'ekmek', count: 2.5 }] },
    });
  });

  test.each([
    ['locked', LIST_A],
    ['manual', { ...LIST_A, ...MANUAL }],
  ])('a row moved in a %s list takes its tick and swap along', (_, list) => {
    const ledger = new Ledger(list);
    ledger.apply(swap(list, 'ekmek', { simit: 2 }));
    ledger.apply(tick(list, 'ekmek'));
    const draft = editing(list);
    const moved = moveDish(draft, dishAt(draft), 'aksam');

    expect(ledger.apply(intentOf(moved, list)!)).toBeNull();
    expect(ledger.box('bread')).toBe('2/3');
    expect(ledger.menu().earlier).toEqual([]);
    expect(ledger.menu().meals[3]!.rows[1]!.record).toMatchObject({
      eaten: true,
      swap: { parts: [{ foodId: 'simit' }] },
    });
  });

  test('a correction keeps its ids, and a time that was changed meanwhile', () => {
    const [first, ...others] = RICH_LIST.meals;
    const active = {
      ...RICH_LIST,
      meals: [{ ...first!, time: '07:00' }, ...others],
    };
    expect(
      intentOf(withFirstCount(editing(RICH_LIST), '3'), active),
    ).toMatchObject({
      kind: 'saveList',
      corrects: 'rich',
      list: {
        locked: true,
        meals: [
          {
            id: 'weekday',
            time: '07:00',
            items: [{ id: 'ekmek', count: 3 }, {}, {}],
          },
          ...others,
        ],
      },
    });
  });
});

describe('options', () => {
  const draft = lunch('1 küçük elma', '1 su bardağı süt');

  test('only the first counts towards the day', () => {
    const either = addOption(draft, dishAt(draft), newRow({ group: 'bread' }));
    const both = addToOption(either, dishAt(either), newRow({ group: 'fat' }));
    expect(sumsOn(both, 1)).toMatchObject({
      fruit: 1,
      fat: 1,
      milk: 1,
      bread: 0,
    });
    expect(sumsOn(removeRows(either, dishAt(either)), 1)).toMatchObject({
      fruit: 0,
      bread: 1,
    });
  });

  test('a row can join the one above as its option, and leave again', () => {
    const joined = joinChoice(draft, dishAt(draft, 1), dishAt(draft));
    expect(sumsOn(joined, 1)).toMatchObject({ fruit: 1, milk: 0 });
    expect(sumsOn(leaveChoice(joined, dishAt(joined, 1)), 1)).toEqual(
      sumsOn(draft, 1),
    );
  });

  test('a meal’s second menu takes over when the first is deleted', () => {
    const { id } = draft.meals[0]!;
    const two = addMealOption(draft, id, newRow({ group: 'meat' }));
    expect(sumsOn(two, 1)).toEqual(sumsOn(draft, 1));
    expect(sumsOn(removeMealOption(two, id, 0), 1)).toMatchObject({
      meat: 1,
      fruit: 0,
      milk: 0,
    });
  });
});

describe('weekdays', () => {
  test('a day’s own copy of a meal shares no id with it', () => {
    const draft = editing(RICH_LIST);
    const split = splitMeal(draft, 'ara', 4, 'copy');
    const copy = listOf(split, 'new').meals.filter(meal => meal.id === 'copy');
    expect(copy).toMatchObject([{ weekdays: [4] }]);
    expect(
      idsIn({ ...RICH_LIST, meals: copy }).filter(id =>
        idsIn(RICH_LIST).includes(id),
      ),
    ).toEqual([]);
    expect([sumsOn(split, 3), sumsOn(split, 4)]).toEqual([
      sumsOn(draft, 3),
      sumsOn(draft, 4),
    ]);
  });

  test('the second snack of one day is the twin of the other’s second', () => {
    const day =
      'Ara öğün\n1 küçük elma\nÖğle\n90 g tavuk\nAra öğün\n1 su bardağı süt';
    const { meals } = pasted(`Pazartesi\n${day}\nSalı\n${day}`);
    expect(twinsOf(meals, meals[2]!.id)).toEqual([meals[5]]);
  });
});

test.each([
  [['100 g muz'], 0],
  [['1 küçük muz veya 15 adet üzüm'], 0],
  [['1 küçük muz', '1 küçük elma veya 15 adet üzüm'], 2],
  [['25 g muz', '40 g taze incir', '25 g muz'], 3],
  [['25 g muz', '40 g taze incir'], 0],
  [['1 küçük muz', '1 küçük elma', '1 adet taze incir'], 2],
])('%j has %i starred fruits to ask about', (lines, length) => {
  expect(clashingFruits(lunch(...lines), 1)).toHaveLength(length);
});

test('undoing a deletion puts it back in place and keeps later edits', () => {
  const draft = editing(LIST_A);
  const rename = (held: Draft): Draft =>
    changeMeal(held, 'sabah', () => ({ name: 'Kahvaltı' }));
  for (const after of [
    removeRows(draft, dishAt(draft)),
    removeMeal(draft, 'ogle'),
  ])
    expect(undoDeletion(rename(after), draft, after)).toEqual(rename(draft));
});
