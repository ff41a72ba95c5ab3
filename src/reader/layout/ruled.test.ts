import { describe, expect, test } from '@jest/globals';

import { drawnPage } from '../../../test/pages';

import { layOut } from './layOut';

const read = (...drawings: string[]) =>
  layOut(...drawings.map(drawnPage))
    .map(({ text }) => text)
    .filter(Boolean);

describe('with rules', () => {
  test('puts a meal before its foods, and joins only the lines that wrapped', () => {
    expect(
      read(`
      ┼────────┼──────────────────────┼
      │        │ 2 ince dilim kepekli │
      │ Sabah  │ ekmek                │
      │ 08:00  │ 1 yumurta            │
      │        │ domates              │
      ┼────────┼──────────────────────┼
      │ Öğle   │ 90 g tavuk           │
      ┼────────┼──────────────────────┼
      Bol su için.`),
    ).toEqual([
      'Sabah 08:00',
      '2 ince dilim kepekli ekmek',
      '1 yumurta',
      'domates',
      'Öğle',
      '90 g tavuk',
      'Bol su için.',
    ]);
  });

  test('gives a merged cell to its first row', () => {
    expect(
      read(`
      ┼───────┼─────────┼─────────┼
      │       │ Yumurta │ 1 adet  │
      │       ┼─────────┼─────────┼
      │ Sabah │ Ekmek   │ 2 dilim │
      ┼───────┼─────────┼─────────┼`),
    ).toEqual(['Sabah\tYumurta\t1 adet', '\tEkmek\t2 dilim']);
  });

  test('gives a cell that is merged over several days to each of them', () => {
    expect(
      read(`
      ┼───────┼────────────┼─────────────┼
      │       │ Pazartesi  │ Salı        │
      ┼───────┼────────────┼─────────────┼
      │ Sabah │ 1 yumurta                │
      ┼───────┼────────────┼─────────────┼
      │ Öğle  │ 90 g tavuk │ 120 g balık │
      ┼───────┼────────────┼─────────────┼`).join(', '),
    ).toBe(
      'Pazartesi, Sabah, 1 yumurta, Öğle, 90 g tavuk, Salı, Sabah, 1 yumurta, Öğle, 120 g balık',
    );
  });

  test('reads boxes that each hold a whole meal', () => {
    expect(
      read(`
      ┼───────────────────────┼────────────────┼
      │ Sabah                 │ Öğle           │
      ┼───────────────────────┼────────────────┼
      │ 1 yumurta             │ 90 g tavuk     │
      │ 2 dilim ekmek         │                │
      │ 5 zeytin              │                │
      ┼───────────────────────┼────────────────┼`),
    ).toEqual([
      'Sabah',
      '1 yumurta',
      '2 dilim ekmek',
      '5 zeytin',
      'Öğle',
      '90 g tavuk',
    ]);
  });

  test('keeps a label whole, with its counts or its second meal', () => {
    expect(
      read(`
      ┼──────────────┼───────────────┼
      │ Sabah (1 et, │ 1 yumurta     │
      │ 2 ekmek)     │ 2 dilim ekmek │
      ┼──────────────┼───────────────┼
      │ Öğle ve      │ 90 g tavuk    │
      │              │ 1 kase çorba  │
      │ Akşam        │ 1 kase yoğurt │
      ┼──────────────┼───────────────┼`).join('; '),
    ).toBe(
      'Sabah (1 et, 2 ekmek); 1 yumurta; 2 dilim ekmek; Öğle ve Akşam; 90 g tavuk; 1 kase çorba; 1 kase yoğurt',
    );
  });

  test('knows a label by its time, whatever its name', () => {
    expect(
      read(`
      ┼──────────┼───────────┼
      │ Yola     │ 2 yumurta │
      │ çıkmadan │           │
      │ (05.30)  │           │
      ┼──────────┼───────────┼`),
    ).toEqual(['Yola çıkmadan (05.30)', '2 yumurta']);
  });

  test('gives a snack in a table of its own the time under its name', () => {
    expect(
      read(`
      ┼───────┼─────────┼
      │ Ara   │ 1 elma  │
      ┼───────┼─────────┼
      │ 09.30 │ 2 ceviz │
      ┼───────┼─────────┼`),
    ).toEqual(['Ara 09.30', '1 elma', '2 ceviz']);
  });

  test('takes no food for a label in a table of two rows', () => {
    expect(
      read(`
      ┼───────┼───────────┼────────┼
      │ Ara   │ 10:00     │        │
      ┼───────┼───────────┼────────┼
      │ Meyve │ 1 değişim │ 1 elma │
      ┼───────┼───────────┼────────┼`),
    ).toContain('Meyve\t1 değişim\t1 elma');
  });
});

describe('a table that runs over a page', () => {
  const FIRST = `
    ┼───────┼───────────────┼───────────────┼
    │       │ Pazartesi     │ Salı          │
    ┼───────┼───────────────┼───────────────┼
    │ Sabah │ 1 yumurta     │ 30 g peynir   │
    ┼───────┼───────────────┼───────────────┼
    Sayfa 1`;
  const readAfterFirst = (drawing: string) => read(FIRST, drawing);

  test('keeps its columns’ days, and mends a row that was cut in two', () => {
    expect(
      readAfterFirst(`
    ┼───────┼───────────────┼───────────────┼
    │       │ 5 zeytin      │ 2 ceviz       │
    ┼───────┼───────────────┼───────────────┼
    │ Öğle  │ 90 g tavuk    │ 120 g balık   │
    ┼───────┼───────────────┼───────────────┼`).join(', '),
    ).toBe(
      'Sayfa 1, Pazartesi, Sabah, 1 yumurta, 5 zeytin, Öğle, 90 g tavuk, ' +
        'Salı, Sabah, 30 g peynir, 2 ceviz, Öğle, 120 g balık',
    );
  });

  test('takes in a last row that stands alone on its page', () => {
    expect(
      readAfterFirst(`
    ┼───────┼───────────────┼───────────────┼
    │ Öğle  │ 90 g tavuk    │ 120 g balık   │
    ┼───────┼───────────────┼───────────────┼`).slice(4, 7),
    ).toEqual(['Öğle', '90 g tavuk', 'Salı']);
  });

  test('ends where the next page has a heading of its own', () => {
    expect(
      readAfterFirst(`
    Çarşamba
    ┼───────┼───────────────┼───────────────┼
    │ Öğle  │ Tavuk         │ 90 g          │
    ┼───────┼───────────────┼───────────────┼
    │ Akşam │ Balık         │ 120 g         │
    ┼───────┼───────────────┼───────────────┼`).slice(-3),
    ).toEqual(['Çarşamba', 'Öğle\tTavuk\t90 g', 'Akşam\tBalık\t120 g']);
  });
});
