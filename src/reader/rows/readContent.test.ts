import { mealOf, sketch } from '../../../test/readings';

const read = (line: string): string => sketch(mealOf(line).items);

it.each([
  ['2 dilim ekmek 1 yumurta 5 zeytin', 'bread 2, meat 1, fat 1'],
  ['Ekmek 2 Süt 1', 'bread 2, milk 1'],
  ['yumurta 1 adet - ekmek 1 dilim - roka', 'meat 1, bread 1'],
  ['2 dilim ekmek, çorba', 'bread 2, bread 1 !missingAmount'],
  ['30 g peynir + omlet', 'meat 1, meat 2 !mixedDish + fat 1 !mixedDish'],
  ['meyve - 1 yumurta - 5 zeytin', 'fruit 1 !missingAmount, meat 1, fat 1'],
  ['4 yarım ceviz, tavuk', 'fat 1, meat 3 !missingAmount'],
  ['5 zeytin omlet', 'fat 1, meat 2 !mixedDish + fat 1 !mixedDish'],
  ['tavuk 120 gr salata', 'meat 4'],
  ['çay 1 yumurta 5 zeytin ekmek 2 dilim', 'meat 1, fat 1, bread 2'],
  ['süt 1 bardak 200 ml elma 1 küçük 100 gr', 'milk 1, fruit 1'],
  ['1 yumurta peynir 1 dilim', 'meat 1, meat 1'],
  ['1 meyve ... 2 ceviz', 'fruit 1, fat 1'],
  ['1 kase çorba - 2 ekmek - 3 köfte', 'bread 1, bread 2, meat 3'],
  ['2 dilim ekmek ❌ poğaça', 'bread 2'],
  ['Yumurta, 1 adet', 'meat 1'],
  ['Süt\t1 su bardağı\t200 ml', 'milk 1'],
  ['orta boy 1 portakal', 'fruit 1'],
  ['2 peynir değişimi', 'meat 2'],
  ['birer dilim ekmek ve peynir', 'bread 1, meat 1'],
  ['Salata (1 tatlı kaşığı zeytinyağı ile)', 'fat 1'],
  ['Omlet: 2 yumurta, 1 tk tereyağı', 'meat 2, fat 1'],
  ['1 tost (2 dilim ekmek + 20 g kaşar)', 'bread 2, meat 1'],
  [
    '1 kase çorba, pilav yerine 4 yk bulgur, 1 süt',
    'bread 1, bread 2 !unclearPlace, milk 1',
  ],
  ['2 dilim ekmek\nEkmek yerine 4 yk pilav', 'bread 2'],
  ['60 g kıymadan 2 köfte', 'meat 2'],
  ['1 dilim peynir + çırpılmış yumurta', 'meat 1, meat 1 !missingAmount'],
])('pairs the amounts and foods of "%s"', (line, expected) => {
  expect(read(line)).toBe(expected);
});

it.each([
  ['3 yk bulgur (1 ekmek)', 'bread 1'],
  ['(2 et) 8 yk mercimek', 'meat 2'],
  ['2 et: 1 yumurta, 30 g peynir', 'meat 2'],
  ['1 yumurta + 30 g peynir = 2 et', 'meat 1, meat 1'],
  ['1 küçük elma + 2 ceviz (1 meyve + 1 yağ)', 'fruit 1, fat 1'],
  ['Tas kebabı (3 et + 1 yağ)', 'meat 3 + fat 1'],
  ['1 dilim ekmek (4 ekmek)', 'bread 4 !countMismatch'],
])('lets the stated count of "%s" win', (line, expected) => {
  expect(read(line)).toBe(expected);
});

it.each([
  ['1 küçük elma ya da 1 bardak süt', 'fruit 1 | milk 1'],
  ['1 su bardağı süt veya ayran', 'milk 1 | milk 0.5'],
  ['90 g et/tavuk/balık', 'meat 3 | meat 3 | meat 3'],
  ['Et, tavuk veya balık: 60 g', 'meat 2 | meat 2 | meat 2'],
  ['1 meyve + 2 ceviz veya 6 badem', 'fruit 1, fat 1 | fat 1'],
  [
    '1 meyve + 1 süt veya 1 ekmek + 1 et',
    'fruit 1 + milk 1 | bread 1 + meat 1',
  ],
  [
    '1 meyve veya 1 ekmek + 1 et',
    'fruit 1 !unclearOptions | bread 1 !unclearOptions + meat 1 !unclearOptions',
  ],
  ['2 ekmek / 1 et / 1 süt', 'bread 2, meat 1, milk 1'],
])('finds the options of "%s"', (line, expected) => {
  expect(read(line)).toBe(expected);
});

it('makes two options of a range whose ends differ, each in its own words', () => {
  expect(mealOf('2-3 ince dilim ekmek').items).toMatchObject([
    { amountText: '2 ince dilim', count: 2, option: 0, flagReason: 'range' },
    { amountText: '3 ince dilim', count: 3, option: 1, flagReason: null },
  ]);
});

it('makes one flagged dish of the groups in a mixed one', () => {
  expect(read('1 lahmacun')).toBe(
    'bread 2 !mixedDish + meat 1 !mixedDish + fat 1 !mixedDish',
  );
  expect(read('8 yk kıymalı ıspanak')).toBe(
    'vegetable 2 !mixedDish + meat 1 !mixedDish',
  );
});

it.each([
  'Domates, salatalık, şekersiz çay',
  '2 bardak su',
  'Pilav, makarna yok',
  '❌ 1 dilim kek',
  'Ekmek yerine 2 yk pilav olabilir',
  'Günde 3 tatlı kaşığı yağ kullanın',
  'Çorba içerseniz 1 dilim ekmeği çıkarın',
  'Not: 1 kg sebzeye 2 yk yağ',
  '15 dakika bekleyin',
])('keeps "%s" as a note', line => {
  const { items, notes } = mealOf(`1 yumurta\n${line}`);

  expect([sketch(items), notes]).toEqual(['meat 1', [line]]);
});

it("keeps the dietitian's words, and a remark on its row", () => {
  expect(mealOf('150gr Fırında TAVUK göğsü(pişmiş hali)').items).toMatchObject([
    { amountText: '150gr', name: 'Fırında TAVUK göğsü', note: 'pişmiş hali' },
  ]);
});
