import { amountOf } from '../../../core/foods/amount';
import { FOODS } from '../../../core/foods/foods';
import { LANGUAGES, PORTION_SIZES } from '../../../core/schemas/basics.schema';
import { brief } from '../../../test/readings';

import { readRow } from './readRow';

it.each([
  ['3 ince dilim', 'ekmek', 'bread 3'],
  ['100 gr', 'tavuk', 'meat 3.5'],
  ['1 çay bardağı', 'süt', 'milk 0.5'],
  ['1 yemek kaşığı', 'zeytinyağı', 'fat 3 !guessedUnit'],
  ['1 kase (200 g)', 'yoğurt', 'milk 1'],
  ['60 g', 'makarna (çiğ)', 'bread 3'],
  ['130 g', 'makarna', 'bread 2 !guessedUnit'],
  ['2 değişim', 'peynir', 'meat 2'],
  ['5-6 adet', 'zeytin', 'fat 1'],
  ['', 'yarım simit', 'bread 2'],
  ['2-3 dilim', 'ekmek', 'bread 2 !range'],
  ['1 kalın dilim', 'ekmek', 'bread 2 !guessedUnit'],
  ['1 avuç', 'fındık', 'fat 2 !guessedUnit'],
  ['2 kürek', 'yumurta', 'meat 2 !guessedUnit'],
  ['2 dilim (150 g)', 'ekmek', 'bread 2 !countMismatch'],
  ['12 dilim', 'ekmek', 'bread 12 !unusualCount'],
  ['5 kg', 'tavuk', 'meat 30 !unusualCount'],
  ['', 'yoğurt', 'milk 1 !missingAmount'],
  ['2 yk', 'granola', 'bread 0.5 !guessedFood'],
  ['1 tatlı kaşığı', 'bal', 'null 1 !unknownFood'],
  ['2 adet', 'zırtapoz', 'null 1 !unknownFood'],
])('counts "%s" of "%s" as %s', (amount, name, expected) => {
  expect(brief(readRow(amount, name, 'classic'))).toBe(expected);
});

it("takes the part of a mixed dish that has the row's group", () => {
  expect(brief(readRow('2 adet', 'lahmacun', 'classic', 'meat'))).toBe(
    'meat 2 !mixedDish',
  );
});

it("counts an amount with no food by the row's group", () => {
  expect(brief(readRow('2 dilim', '', 'classic', 'bread'))).toBe('bread 2');
});

it.each([
  ['muzun yarısı', 'muz'],
  ['siyah üzüm', 'uzum'],
  ['gün kurusu', 'kuru-kayisi'],
  ['taze incir', 'incir-taze'],
  ['kurutulmuş incir', 'kuru-incir'],
  ['Medine hurması', 'hurma-kuru'],
  ['meyve', null],
])("knows %s as the table's %s", (name, id) => {
  expect(readRow('1 adet', name, 'classic').foodId).toBe(id);
});

// In a list, lemon and şalgam are free, and starch is the bread group.
const PLAINLY_NAMED = FOODS.filter(
  ({ id }) => !['limon', 'salgam-kok', 'nisasta'].includes(id),
);

describe.each(LANGUAGES)("the table's own words, in %s", language => {
  it('name each food', () => {
    const misread = PLAINLY_NAMED.filter(
      ({ id, name }) =>
        readRow('1 değişim', name[language], 'classic').foodId !== id,
    );

    expect(misread.map(({ name }) => name[language])).toEqual([]);
  });

  it.each(PORTION_SIZES)(
    'never give a wrong count without a flag, in %s portions',
    size => {
      const misread = PLAINLY_NAMED.map(food => ({
        food,
        amount: amountOf(food, 2, size, language).replace(/ (veya|or) .*/, ''),
      })).filter(({ food, amount }) => {
        const { count, flagReason } = readRow(
          amount,
          food.name[language],
          size,
          food.group,
        );
        return count !== 2 && !flagReason;
      });

      expect(
        misread.map(({ food, amount }) => `${amount} ${food.name[language]}`),
      ).toEqual([]);
    },
  );
});
