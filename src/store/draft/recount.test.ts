import { findFood, FOODS } from '../../../core/foods/foods';
import { parseDecimal } from '../../../core/helpers/decimal.helper';
import { dishAt, lunch } from '../../../test/drafts';
import type { Draft } from '../../types/draft.type';

import { missingParts } from './mixedDish';
import { dishLinesOf } from './outline';
import { recountsBetween, setPortionSize } from './portionSize';
import { followAmount, setCount, setFood, setGroup, setWords } from './recount';
import { addPart, confirmDish } from './rows';

const BULGUR = '2 yemek kaşığı bulgur pilavı';

function reword(draft: Draft, words: Parameters<typeof setWords>[2]): Draft {
  return setWords(draft, dishAt(draft), words, 'tr');
}

function typeCount(draft: Draft, count: string): Draft {
  return setCount(draft, dishAt(draft), dishAt(draft)[0].id, count);
}

describe('editing a row', () => {
  test('a new amount recounts it', () => {
    expect(dishAt(reword(lunch(BULGUR), { amountText: '3 yk' }))).toMatchObject(
      [{ count: '1,5', flagged: false }],
    );
  });

  test('a new food brings its own group, count and id', () => {
    expect(dishAt(reword(lunch('100 g elma'), { name: 'muz' }))).toMatchObject([
      { group: 'fruit', foodId: 'muz', count: '2' },
    ]);
    expect(
      dishAt(reword(lunch('100 g elma'), { name: 'yoğurt' })),
    ).toMatchObject([{ group: 'milk', foodId: 'yogurt', count: '0,5' }]);
  });

  test.each([
    { amountText: 'göz kararı' },
    { amountText: '3 kürek' },
    { name: 'zırvana' },
  ])('words that cannot be counted leave it flagged: %j', words =>
    expect(dishAt(reword(lunch(BULGUR), words))).toMatchObject([
      { group: 'bread', flagged: true },
    ]),
  );

  test('a typed count stays, and the table’s is offered beside it', () => {
    const typed = reword(typeCount(lunch(BULGUR), '1.5'), {
      amountText: '6 yemek kaşığı',
    });
    expect(dishAt(typed)).toMatchObject([
      { count: '1.5', countSource: 'typed', tableCount: 3 },
    ]);
    expect(dishAt(followAmount(typed, dishAt(typed)[0], 'en'))).toMatchObject([
      { count: '3', countSource: 'worked' },
    ]);
  });

  test('a stated group is not changed by a food of another, but flagged', () => {
    expect(
      dishAt(reword(lunch('2 ekmek değişimi'), { name: 'elma' })),
    ).toMatchObject([
      { group: 'bread', count: '2', foodId: null, flagReason: 'countMismatch' },
    ]);
  });

  test('another group drops the food’s id', () => {
    const draft = lunch('1 küçük muz');
    expect(
      dishAt(
        setGroup(draft, dishAt(draft), dishAt(draft)[0].id, 'bread', 'en'),
      ),
    ).toMatchObject([{ group: 'bread', foodId: null, count: '1' }]);
  });

  test('a mixed dish is recounted in each of its groups', () => {
    const draft = lunch('1 porsiyon menemen');
    const doubled = dishAt(reword(draft, { amountText: '2 porsiyon' }));
    expect(doubled.length).toBeGreaterThan(1);
    expect(doubled).toMatchObject(
      dishAt(draft).map(({ group, count }) => ({
        group,
        count: String(Number(count) * 2),
      })),
    );
  });

  test.each([
    ['1 porsiyon menemen', '2 porsiyon'],
    ['1 porsiyon menemen', '2 kürek'],
    ['1 porsiyon menemen', 'bol'],
    ['8 yemek kaşığı etli taze fasulye', '16 yemek kaşığı'],
    ['1 porsiyon etli sebze (1 et + 1 sebze)', '2 porsiyon'],
  ])(
    '“%s”, confirmed and then made “%s”, asks for a look',
    (line, amountText) => {
      const draft = lunch(line, BULGUR);
      const confirmed = confirmDish(draft, dishAt(draft));
      expect(dishAt(reword(confirmed, { amountText }))).toMatchObject(
        dishAt(draft).map(() => ({ flagged: true, tableCount: null })),
      );
    },
  );

  test.each([
    [['16 yemek kaşığı'], 2],
    [['4 yemek kaşığı'], 0.5],
    [['', '1', '16', '16 y', '16 yemek kaşığı'], 2],
    [['1 yemek kaşığı', '8 yemek kaşığı'], 1],
  ])('a dish’s guessed meat follows its amount through %j', (typed, times) => {
    const draft = lunch('8 yemek kaşığı etli taze fasulye', BULGUR);
    const edited = typed.reduce(
      (held, amountText) => reword(held, { amountText }),
      draft,
    );
    expect(dishAt(draft).map(row => row.group)).toEqual(['vegetable', 'meat']);
    expect(dishAt(edited).map(row => parseDecimal(row.count))).toEqual(
      dishAt(draft).map(row => Number(row.count) * times),
    );
  });

  test.each([
    ['8 yemek kaşığı etli taze fasulye', '16 yemek kaşığı', 'etli bamya'],
    [
      '1 porsiyon etli sebze (1 et + 1 sebze)',
      '2 porsiyon',
      'etli sebze yemeği',
    ],
  ])(
    '“%s”, made “%s” and then renamed, keeps its counts and its flag',
    (line, amountText, name) => {
      const doubled = reword(lunch(line, BULGUR), { amountText });
      expect(dishAt(reword(doubled, { name }))).toMatchObject(
        dishAt(doubled).map(({ count }) => ({ count, flagged: true })),
      );
    },
  );

  test('a food picked from the table is counted by the list’s amount', () => {
    const draft = lunch('100 g elma');
    expect(
      dishAt(setFood(draft, dishAt(draft), findFood('muz')!, 'en')),
    ).toMatchObject([
      { name: '', amountText: '100 g', foodId: 'muz', count: '2' },
    ]);
  });

  test('no table food is miscounted from its own weight without a flag', () => {
    const draft = lunch(BULGUR);
    const miscounted = FOODS.filter(food => {
      const { weight } = food.portions.classic;
      if (!weight || weight.basis) return false;
      const picked = setFood(draft, dishAt(draft), food, 'tr');
      const [row] = dishAt(
        reword(picked, { amountText: `${weight.value * 2} ${weight.unit}` }),
      );
      return row.count !== '2' && !row.flagged;
    });
    expect(miscounted.map(food => food.id)).toEqual([]);
  });

  test('a word passed on the way to another leaves no group behind', () => {
    const typed = ['et', 'etzz'].reduce(
      (draft, name) => reword(draft, { name }),
      lunch(BULGUR),
    );
    expect(dishAt(typed)).toMatchObject([{ group: 'bread', flagged: true }]);
  });

  test('an amount rubbed out leaves no count of its last digit behind', () => {
    const cleared = ['90', '9', ''].reduce(
      (draft, amountText) => reword(draft, { amountText }),
      lunch('90 g tavuk'),
    );
    expect(dishAt(cleared)).toMatchObject([
      { count: '1', flagReason: 'missingAmount' },
    ]);
  });

  test('a mixed dish typed into one row offers its other groups', () => {
    const typed = reword(lunch('1 porsiyon tavuk', BULGUR), {
      name: 'menemen',
    });
    const whole = addPart(
      typed,
      dishAt(typed),
      ...missingParts(dishAt(typed), 'classic', 'en'),
    );
    expect(dishAt(whole)).toMatchObject(
      dishAt(lunch('1 porsiyon menemen')).map(({ group, count }) => ({
        group,
        count,
        flagged: true,
      })),
    );
  });
});

describe('changing the portion size', () => {
  test('recounts only what was worked out, and says what changed', () => {
    const draft = typeCount(
      lunch(
        '150 g muz',
        '6 yemek kaşığı makarna',
        '3 ekmek değişimi',
        '1 yumurta',
      ),
      '3',
    );
    const larger = setPortionSize(draft, 'current', 'en');
    expect(recountsBetween(draft, larger)).toEqual([
      { words: '6 yemek kaşığı makarna', from: '3', to: '2' },
    ]);
    expect(
      recountsBetween(draft, setPortionSize(larger, 'classic', 'en')),
    ).toEqual([]);
  });

  test('clears no flag', () => {
    const larger = setPortionSize(lunch('1 porsiyon menemen'), 'current', 'en');
    expect(dishAt(larger).every(row => row.flagged)).toBe(true);
  });
});

test('a count held by a weight in brackets is flagged when only the measure changes', () => {
  const two = reword(lunch('1 tabak (8 yemek kaşığı) barbunya'), {
    amountText: '2 tabak (8 yemek kaşığı)',
  });
  expect(dishAt(two)).toMatchObject([
    { count: '2', flagged: true, flagReason: null },
  ]);
  expect(
    dishAt(reword(two, { amountText: '2 tabak (16 yemek kaşığı)' })),
  ).toMatchObject([{ count: '4', flagged: false }]);
});

test('a doubt that the larger size raises goes when the size is changed back', () => {
  const larger = setPortionSize(lunch('1 büyük mandalina'), 'current', 'en');
  expect(dishAt(larger)).toMatchObject([{ flagReason: 'guessedUnit' }]);
  expect(dishAt(setPortionSize(larger, 'classic', 'en'))).toMatchObject([
    { count: '1', flagged: false },
  ]);
});

test('a range whose ends part in the larger size becomes two options', () => {
  const larger = setPortionSize(lunch('7-8 adet zeytin'), 'current', 'en');
  expect(dishLinesOf(larger.meals[0]!)).toMatchObject([
    {
      link: 'first',
      dish: [{ amountText: '7 adet', count: '0.5', flagged: true }],
    },
    { link: 'or', dish: [{ amountText: '8 adet', count: '1' }] },
  ]);
});
