import { describe, expect, test } from '@jest/globals';

import { drawnPage } from '../../../test/pages';

import { layOut } from './layOut';

/** A word drawn with a leading ~ is doubted. */
function linesOf(drawing: string) {
  const page = drawnPage(drawing);
  const words = page.words.map(word => ({
    ...word,
    text: word.text.replace('~', ''),
    confidence: word.text.startsWith('~') ? 0.5 : 1,
  }));
  return layOut({ ...page, words });
}

const read = (drawing: string) =>
  linesOf(drawing)
    .map(({ text }) => text)
    .filter(Boolean)
    .join('; ');

const MEALS = 'Sabah; 1 yumurta; 5 zeytin; Öğle; 90 g tavuk';

describe('is not misled into columns by', () => {
  test('a letterhead and a footer', () => {
    expect(
      read(`
      Örnek Hastanesi      Tel: 000 00 00
      Sabah                1 yumurta
                           5 zeytin
      Öğle                 90 g tavuk
      \n\n\n\n
      www.ornek.example    Sayfa 1`),
    ).toBe(
      `Örnek Hastanesi; Tel: 000 00 00; ${MEALS}; www.ornek.example; Sayfa 1`,
    );
  });

  test('bullets that stand apart, one of them read as a digit', () => {
    expect(
      read(`
      Sabah     v    1 yumurta
                ~4   5 zeytin
      Öğle      v    90 g tavuk`),
    ).toBe(MEALS);
  });

  test('headings in the middle of the page', () => {
    expect(
      read(`
                        Sabah
      1 yumurta
      5 zeytin
                        Öğle
      90 g tavuk`),
    ).toBe(MEALS);
  });

  test('a count beside each food', () => {
    expect(
      read(`
      Sabah
      2 dilim ekmek      2 ekmek
      1 yumurta          1 et
      Öğle
      90 g tavuk         3 et`),
    ).toBe(
      'Sabah; 2 dilim ekmek\t2 ekmek; 1 yumurta\t1 et; Öğle\t; 90 g tavuk\t3 et',
    );
  });

  test('times beside the meals', () => {
    expect(
      read(`
      08:00     Sabah     1 yumurta
                          5 zeytin
      12:30     Öğle      90 g tavuk`),
    ).toBe('08:00 Sabah; 1 yumurta; 5 zeytin; 12:30 Öğle; 90 g tavuk');
  });
});

test('reads cards across where only their alignment shows it', () => {
  expect(
    read(`
    Sabah            Öğle
    1 yumurta        90 g tavuk
    5 zeytin

    Ara              Akşam
    1 elma           Öğle gibi`),
  ).toBe(`${MEALS}; Ara; 1 elma; Akşam; Öğle gibi`);
});

test('parts the columns of a grid whose rule is hidden', () => {
  expect(
    read(`
    ┼───────┼───────────────┼───────┼
    │       │ Sabah    Öğle │ Akşam │
    ┼───────┼───────────────┼───────┼
    │ Et    │ 1        3    │ 2     │
    ┼───────┼───────────────┼───────┼
    │ Süt   │          1    │ 1     │
    ┼───────┼───────────────┼───────┼`),
  ).toBe('\tSabah\tÖğle\tAkşam; Et\t1\t3\t2; Süt\t\t1\t1');
});

test('parts the rows of a table whose rule is hidden', () => {
  expect(
    read(`
    ┼───────┼─────────────┼
    │ Sabah │ 1 yumurta   │
    │       │ 5 zeytin    │
    │ Öğle  │ 90 g tavuk  │
    ┼───────┼─────────────┼
    │ Akşam │ 1 elma      │
    ┼───────┼─────────────┼`),
  ).toBe(`${MEALS}; Akşam; 1 elma`);
});

test('joins the titles of an open grid that take two lines', () => {
  expect(
    read(`
    Food      Breakfast    Bedtime
                           Snack
    Starch    2            1
    Milk      1            1`),
  ).toBe('Food\tBreakfast\tBedtime Snack; Starch\t2\t1; Milk\t1\t1');
});

test('gives a meal the time in the row under its name', () => {
  expect(
    read(`
    Sabah       1 yumurta

    (08:00)     5 zeytin

    Öğle        90 g tavuk`),
  ).toBe(MEALS.replace('Sabah', 'Sabah (08:00)'));
});

test('does not take a row with a time in words for titles', () => {
  expect(
    read(`
    ┼───────┼────────┼──────────┼
    │ Noon  │ Lunch  │ 2 starch │
    ┼───────┼────────┼──────────┼
    │ 18:00 │ Dinner │ 3 meat   │
    ┼───────┼────────┼──────────┼`),
  ).toBe('Noon Lunch; 2 starch; 18:00 Dinner; 3 meat');
});

test('keeps the space that sets a paragraph apart', () => {
  const lines = ['Akşam', '1 kase çorba', '1 elma', '', 'Öneriler'];
  expect(linesOf(lines.join('\n')).map(({ text }) => text)).toEqual(lines);
});

test.each([
  ['10:30', 0],
  ['19:30', 1],
  ['10:38', 1],
])('between 08:00 and 13:00, a doubted %s keeps %d doubts', (time, doubts) => {
  expect(
    linesOf(`Sabah 08:00\nAra ~${time}\nÖğle 13:00`)[1]?.doubts,
  ).toHaveLength(doubts);
});

describe('a table with no rules', () => {
  test('keeps the counts in its labels out of its foods', () => {
    expect(
      read(`
      Sabah (1       1 yumurta
      et, 1 yağ)     5 zeytin

      Öğle (3        90 g tavuk
      et)`),
    ).toBe('Sabah (1 et, 1 yağ); 1 yumurta; 5 zeytin; Öğle (3 et); 90 g tavuk');
  });

  test('takes in neither a centred title nor the lines under it', () => {
    expect(
      read(`
                        Öğün Planı
      Günlük toplam
      Et 4

      Sabah             1 yumurta
      08:00             5 zeytin
      Öğle              90 g tavuk
      12:30`),
    ).toBe(
      'Öğün Planı; Günlük toplam; Et 4; Sabah 08:00; 1 yumurta; 5 zeytin; Öğle 12:30; 90 g tavuk',
    );
  });

  test('is not parted by rules that stop short of its labels', () => {
    expect(
      read(`
                1 yumurta
               ──────────────
      Sabah     5 zeytin
               ──────────────
                1 elma
      ───────────────────────
      Öğle      90 g tavuk`),
    ).toBe('Sabah; 1 yumurta; 5 zeytin; 1 elma; Öğle; 90 g tavuk');
  });

  test('is not two columns, though a line stands between its rows', () => {
    expect(
      read(`
      Öğle           90 g tavuk
      Saat 4 gibi
      1 elma
      Akşam          1 kase çorba`),
    ).toMatch(/Öğle.*tavuk.*elma.*Akşam.*çorba/);
  });

  test('gives a time with a colon a row of its own', () => {
    expect(
      read(`
      Sabah:     1 yumurta
      10.00:     1 elma
      Öğle:      90 g tavuk`),
    ).toBe('Sabah:; 1 yumurta; 10.00:; 1 elma; Öğle:; 90 g tavuk');
  });

  test.each([
    `
              Sabah Öğle Akşam
      Süt       1     2    1
      Et        2     3    2`,
    `
              Sabah Öğle    Akşam
      Süt       1     2       1
      Et        2     3       2`,
  ])(
    'parts titles that stand a space apart by the figures under them',
    grid => {
      expect(read(grid)).toBe(
        '\tSabah\tÖğle\tAkşam; Süt\t1\t2\t1; Et\t2\t3\t2',
      );
    },
  );

  test('is no letterhead, though its figures look like a phone number', () => {
    expect(
      read(`
      Grup      KH     Protein    Yağ
      Süt       18     12         12
      Toplam    156    60         47

      Sabah
      1 yumurta`),
    ).toContain('Süt\t18\t12\t12');
  });
});

test('reads numbered options down their columns', () => {
  expect(
    read(`
    Sabah-1          Öğle-2
    1 yumurta        120 g balık
    Sabah-2          Akşam-1
    30 g peynir      1 kase çorba
    Öğle-1           Akşam-2
    90 g tavuk       1 kase yoğurt`).match(/\S+-\d/g),
  ).toEqual(['Sabah-1', 'Sabah-2', 'Öğle-1', 'Öğle-2', 'Akşam-1', 'Akşam-2']);
});

test('reads cards across, though a heading has advice in brackets', () => {
  expect(
    read(`
    08.00 Sabah       10.30 Ara (atlamayın!)
    1 yumurta         1 elma
    13.00 Öğle        15.30 Ara (atlamayın!)
    90 g tavuk        2 ceviz`).match(/\d\d\.\d\d/g),
  ).toEqual(['08.00', '10.30', '13.00', '15.30']);
});
