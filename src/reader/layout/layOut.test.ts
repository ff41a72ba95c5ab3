import { describe, expect, test } from '@jest/globals';
import fc from 'fast-check';

import { drawnPage } from '../../../test/pages';
import type { RecognizedPage } from '../../types/recognition.type';

import { centreX, moved } from './geometry';
import { layOut } from './layOut';

const linesOf = (page: RecognizedPage) =>
  layOut(page)
    .map(({ text }) => text)
    .filter(Boolean);
const read = (drawing: string) => linesOf(drawnPage(drawing));

const TWO_MEALS = [
  'Sabah',
  '1 yumurta',
  '2 dilim ekmek',
  '5 zeytin',
  'Öğle',
  '90 g tavuk',
];
const TWO_COLUMNS = `
  Sabah               Öğle
  1 yumurta           90 g tavuk
  2 dilim ekmek
  5 zeytin`;

describe('from boxes alone', () => {
  test.each([
    ['two columns', TWO_COLUMNS],
    [
      'labels at the top of their rows',
      `
      Sabah     1 yumurta
                2 dilim ekmek
                5 zeytin
      Öğle      90 g tavuk`,
    ],
    [
      'labels in the middle of their rows',
      `
                1 yumurta
      Sabah     2 dilim ekmek
                5 zeytin
      Öğle      90 g tavuk`,
    ],
  ])('reads %s meal by meal', (_, drawing) => {
    expect(read(drawing)).toEqual(TWO_MEALS);
  });

  test.each([-0.07, 0.03, 0.07])('reads a page with a slope of %d', slope => {
    const page = drawnPage(TWO_COLUMNS);
    const words = page.words.map(word => ({
      ...word,
      box: moved(word.box, 0, slope * centreX(word.box)),
    }));
    expect(
      linesOf({ ...page, words: words.reverse(), rules: undefined }),
    ).toEqual(TWO_MEALS);
  });

  test('reads meals set out as cards across, when the day runs that way', () => {
    expect(
      read(`
      Sabah            Kuşluk
      1 yumurta        1 elma

      Öğle             İkindi
      90 g tavuk       2 ceviz`),
    ).toEqual([
      'Sabah',
      '1 yumurta',
      'Kuşluk',
      '1 elma',
      'Öğle',
      '90 g tavuk',
      'İkindi',
      '2 ceviz',
    ]);
  });

  test('keeps the empty cells of a grid, and its title out of it', () => {
    expect(
      read(`
      Değişimlerin öğünlere dağılımı
      Grup     Sabah    Öğle    Akşam
      Süt        1                1
      Ekmek      2       3
      Yağ                1        2`),
    ).toEqual([
      'Değişimlerin öğünlere dağılımı',
      'Grup\tSabah\tÖğle\tAkşam',
      'Süt\t1\t\t1',
      'Ekmek\t2\t3\t',
      'Yağ\t\t1\t2',
    ]);
  });

  test('does not take a cell that opens with an option for a label', () => {
    expect(
      read(`
      Sabah     Seçenek 1
                1 yumurta
                5 zeytin
      Öğle      90 g tavuk`),
    ).toEqual([
      'Sabah',
      'Seçenek 1',
      '1 yumurta',
      '5 zeytin',
      'Öğle',
      '90 g tavuk',
    ]);
  });

  test('keeps a food beside its amount', () => {
    expect(
      read(`
      Beyaz peynir      30 g
      Ekmek             2 dilim`),
    ).toEqual(['Beyaz peynir\t30 g', 'Ekmek\t2 dilim']);
  });

  test.each([
    `
              Pazartesi       Salı
    Sabah     1 yumurta       30 g peynir
              5 zeytin
    Öğle      90 g tavuk      2 köfte`,
    `
                  Sabah           Öğle
    Pazartesi     1 yumurta       90 g tavuk
                  5 zeytin
    Salı          30 g peynir     2 köfte`,
  ])('reads days by meals a day at a time: %#', drawing => {
    expect(read(drawing).join('; ')).toBe(
      'Pazartesi; Sabah; 1 yumurta; 5 zeytin; Öğle; 90 g tavuk; Salı; Sabah; 30 g peynir; Öğle; 2 köfte',
    );
  });

  test('reads options side by side one after the other', () => {
    expect(
      read(`
      Seçenek 1         Seçenek 2
      1 yumurta         30 g peynir`),
    ).toEqual(['Seçenek 1', '1 yumurta', 'Seçenek 2', '30 g peynir']);
  });
});

test('doubts a number sooner than a word', () => {
  const page = drawnPage('yaklaşık 30 g peynir');
  const words = page.words.map(word => ({ ...word, confidence: 0.6 }));
  expect(layOut({ ...page, words })).toEqual([
    { text: 'yaklaşık 30 g peynir', doubts: [{ start: 9, end: 11 }] },
  ]);
});

test('loses no food, however the page is laid out', () => {
  const cell = fc.constantFrom(
    '',
    '',
    'Sabah',
    'Öğle',
    'Akşam',
    'Salı',
    'Cuma',
    'Seçenek',
    '08:00',
    '2',
    '-',
    '1 elma',
    'ekmek',
  );
  const rows = fc.array(fc.array(cell, { minLength: 4, maxLength: 4 }), {
    maxLength: 7,
  });
  const RULE = `┼${'──────────────┼'.repeat(4)}`;
  fc.assert(
    fc.property(rows, fc.boolean(), (table, isRuled) => {
      const wall = isRuled ? '│' : ' ';
      const lines = table.map(
        row =>
          `${wall}${row.map(text => ` ${text.padEnd(13)}${wall}`).join('')}`,
      );
      const page = drawnPage(
        (isRuled ? [RULE, ...lines.flatMap(line => [line, RULE])] : lines).join(
          '\n',
        ),
      );
      const written = linesOf(page).join(' ').split(/\s+/);
      for (const text of ['elma', 'ekmek']) {
        expect(
          written.filter(word => word === text).length,
        ).toBeGreaterThanOrEqual(
          page.words.filter(word => word.text === text).length,
        );
      }
    }),
    { seed: 1, numRuns: 1000 },
  );
});
