import { sumOf } from '../../core/helpers/decimal.helper';
import { LIMITS } from '../../core/limits';
import { GROUPS } from '../../core/schemas/basics.schema';
import { SAMPLE } from '../../test/browser/support/sample';
import { mealOf, outline } from '../../test/readings';

import { readLines, readText } from './readList';

/** Recognition was unsure of what stands between braces. */
function recognised(...lines: string[]) {
  return readLines(
    lines.map(line => {
      const start = line.indexOf('{');
      return {
        text: line.replace(/[{}]/g, ''),
        doubts: start < 0 ? [] : [{ start, end: line.indexOf('}') - 1 }],
      };
    }),
  );
}

it('reads an everyday list into five meals and the totals of its day', () => {
  const { meals } = readText(SAMPLE);
  const items = meals.flatMap(meal => meal.items);

  expect(meals.map(({ name, time }) => [name, time])).toEqual([
    ['Kahvaltı', null],
    ['Ara öğün', null],
    ['Öğle', '12:30'],
    ['Akşam', null],
    ['Ara öğün', null],
  ]);
  expect(
    GROUPS.map(group =>
      sumOf(items, item => (item.group === group ? item.count : 0)),
    ),
  ).toEqual([6, 2, 1, 2, 5, 2]);
  expect(items.filter(item => item.flagged)).toEqual([]);
  expect(meals[0]!.notes).toEqual(['Domates, salatalık, şekersiz çay']);
  expect(items[0]).toEqual({
    group: 'meat',
    count: 1,
    countSource: 'worked',
    name: 'haşlanmış yumurta',
    foodId: 'yumurta',
    amountText: '1 adet',
    note: '',
    flagged: false,
    flagReason: null,
    dishId: null,
    choiceId: null,
    option: 0,
    mealOption: null,
    sourceLine: '1 adet haşlanmış yumurta',
  });
  expect(items.at(-1)).toMatchObject({
    group: 'fruit',
    name: '',
    amountText: '',
    foodId: null,
    countSource: 'stated',
  });
});

it('scenario 7: decimal commas do not split rows', () => {
  expect(outline(readText('Öğle (12:00): 1,5 ekmek, 0,5 süt, 2 et'))).toEqual([
    'Öğle 12:00: bread 1.5, milk 0.5, meat 2',
  ]);
});

it('counts by the portion size that it is given, and leaves stated counts alone', () => {
  const text = 'Öğle: 6 yk bulgur pilavı, 10 zeytin, 2 ekmek';

  expect(outline(readText(text, 'classic'))).toEqual([
    'Öğle: bread 3, fat 2, bread 2',
  ]);
  expect(outline(readText(text, 'current'))).toEqual([
    'Öğle: bread 2, fat 1, bread 2',
  ]);
});

describe('what recognition was unsure of', () => {
  it('flags a number, but not a word that the vocabulary has', () => {
    expect(
      outline(recognised('Sabah', '{3} dilim ekmek', '1 {yumurta}')),
    ).toEqual(['Sabah: bread 3 !doubtfulNumber, meat 1']);
  });

  it('flags a cell of a grid, unless the total bears it out', () => {
    const grid = recognised(
      '\tSabah\tAkşam\tToplam',
      'Et\t{2}\t3\t5',
      'Ekmek\t{7}\t2\t3',
      'Süt\t{?}\t\t',
    );

    expect(outline(grid)).toEqual([
      'Sabah: meat 2, bread 7 !unusualCount, milk 1 !doubtfulNumber',
      'Akşam: meat 3, bread 2 !totalMismatch',
    ]);
  });

  it('flags the rows of a daily total that they do not add up to', () => {
    expect(
      outline(
        recognised('Sabah: 2 ekmek, 1 et', 'Günlük toplam: {8} ekmek, 1 et'),
      ),
    ).toEqual(['Sabah: bread 2 !totalMismatch, meat 1']);
  });
});

describe('the page header', () => {
  const header =
    'ÖRNEK DEVLET HASTANESİ\nZeynep Karakurt\nT.C. Kimlik No: 12345678901\nTanı: Tip 2 şeker\nTel: 0555 000 00 00';

  it.each([
    ['at the top of the next page', header],
    ['on one line, as a footer', 'Karakurt, Zeynep - 12345678901 - Sayfa 1/2'],
    ['as a name alone', 'KARAKURT'],
    ['inside a remark', 'Zeynep Karakurt için hazırlanmıştır'],
  ])('is kept nowhere when it comes again %s', (_, again) => {
    const list = readText(
      `${header}\nSabah\n1 yumurta\n${again}\n2 dilim ekmek\nŞekersiz çay\nAkşam\n90 g tavuk\n${again}`,
    );

    expect(outline(list)).toEqual(['Sabah: meat 1, bread 2', 'Akşam: meat 3']);
    expect(list.meals.flatMap(meal => meal.notes)).toEqual(['Şekersiz çay']);
    expect(JSON.stringify(list)).not.toMatch(
      /karakurt|12345678901|tip 2|0555|hastane/i,
    );
  });

  it("is left out of a row's note", () => {
    expect(
      mealOf('2 dilim ekmek (Zeynep Hanım kızartmadan)').items[0],
    ).toMatchObject({ count: 2, note: '' });
  });
});

it('breaks a long remark into notes that fit, losing no word', () => {
  const remark = Array.from(
    { length: 200 },
    (_, at) => `yavaş${at % 2 ? 'ça' : ''} çiğneyin`,
  ).join(' ');
  const { notes } = mealOf(`1 yumurta\n${remark}`);

  expect(Math.max(...notes.map(note => note.length))).toBeLessThanOrEqual(
    LIMITS.fieldCharacters,
  );
  expect(notes.join(' ')).toBe(remark);
});

it('gives a list far past the limit enough rows to be refused', () => {
  const { meals } = readText(
    'Ara öğün\n1 elma\n'.repeat(4 * LIMITS.itemsPerList),
  );

  expect(sumOf(meals, meal => meal.items.length)).toBeGreaterThan(
    LIMITS.itemsPerList,
  );
});

it.each([
  '',
  ' \n\t\n',
  'Merhaba, yarın görüşelim.',
  '2 dilim ekmek\n1 yumurta',
])('finds no plan in %j', text => {
  expect(readText(text)).toEqual({ meals: [], dayLimits: {}, leftOut: [] });
});
