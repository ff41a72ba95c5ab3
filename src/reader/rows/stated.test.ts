import { mealOf, sketch } from '../../../test/readings';

const read = (line: string): string => sketch(mealOf(line).items);

it.each([
  '5 yk pilav (2 ekmek olarak sayın)',
  '5 yk pilav (2 ekmek karşılığı)',
  '5 yk pilav (100 g = 2 ekmek)',
  '5 yk pilav (100 g / 2 ekmek değişimi)',
  '2 ekmek değişimi olarak 5 yk pilav',
  '2 ekmek, yani 5 yk pilav',
  'Çeyrek ekmek (2 ekmek)',
  'Yarım simit, arkadaşınla paylaş (2 ekmek)',
  '1 cup rice (counts as 2 starch)',
  '2 starch, e.g. 1 cup rice',
])('takes the stated count of "%s", once', line => {
  expect(read(line)).toBe('bread 2');
});

it.each([
  ['1 süt, (2) Et (3) Ekmek', 'milk 1, meat 2, bread 3'],
  ['Et (2) Ekmek (3) Süt (1)', 'meat 2, bread 3, milk 1'],
  ['Süt ve yoğurt: 1 değişim', 'milk 1'],
  ['Et, tavuk, balık, kurubaklagil: 2 değişim', 'meat 2'],
  ['2 et değişimi 60 g peynir', 'meat 2'],
  ['2 dilim ekmek, çay, 5 zeytin = 2 ekmek + 1 yağ', 'bread 2, fat 1'],
  ['(1 meyve, 1 yağ) 1 elma, 2 ceviz', 'fruit 1, fat 1'],
  ['Közlenmiş patlıcan ve kabak (2 sebze)', 'vegetable 2'],
  ['2 x protein portions e.g. 2 eggs', 'meat 2'],
  ['1 et, meyve değişimi: 0', 'meat 1'],
  [
    '3 et değişimi, 1 kepçe çorba, 1 ekmek değişimi',
    'meat 3, bread 1, bread 1',
  ],
  ['1 meyve + 1 süt (1 elma + 1 bardak süt)', 'fruit 1, milk 1'],
  ['etten üç ekmekten iki değişim yarım süt', 'meat 3, bread 2, milk 0.5'],
  ['90 g tavuk (3)', 'meat 3'],
  ['2 ekmek / 3 et', 'bread 2, meat 3'],
  ['Yoğurtlu havuç (1 sebze / 1 süt)', 'vegetable 1 + milk 1'],
  ['Kabak, mantar (1 sebze)', 'vegetable 1'],
  ['Salata + 1 tk yağ (1 sebze + 1 yağ)', 'vegetable 1, fat 1'],
  ["3 ekmek, 1'i çorba olsun", 'bread 3'],
])('pairs the counts of "%s"', (line, expected) => {
  expect(read(line)).toBe(expected);
});

it.each([
  ['5 yk pilav, 2 ekmek değişimi', 'bread 2 !unclearOptions'],
  ['1 tost 2 ekmek 1 et', 'bread 2 !unclearOptions + meat 1 !unclearOptions'],
  ['1 küçük elma / 1 bardak süt', 'fruit 1 !unclearOptions | milk 1'],
  ['2 et: 1 yumurta, 30 g peynir, 5 zeytin', 'meat 2, fat 1 !unclearOptions'],
  ['Zorbix x1', 'null 1 !unknownFood'],
])('flags "%s", which can be read another way', (line, expected) => {
  expect(read(line)).toBe(expected);
});
