import { mealOf, sketch } from '../../../test/readings';

const read = (line: string): string => sketch(mealOf(line).items);

it.each([
  ['8 yk sebze yemeği; 1 kg sebzeye 2 yk yağ', 'vegetable 2'],
  ['10 zeytin, meyveyi günde 2 porsiyonla sınırlayın', 'fat 2'],
  ['Derisini yememek şartıyla 120 g tavuk', 'meat 4'],
  ['Yumurta (2 adet, omlet olabilir)', 'meat 2'],
  ['Ekmek (2 dilimden fazla değil)', 'bread 2'],
  ['2 dilim ekmek (her biri 25 g)', 'bread 2'],
  ['90 (doksan) gram tavuk', 'meat 3'],
  ['4 yk pilav, mümkünse bulgur', 'bread 2'],
  ['Zeytin 5 tane, ızgara veya haşlama tavuk 90 g', 'fat 1, meat 3'],
  ['No more than 2 slices of bread', 'bread 2'],
  ['2 slices wholemeal bread instead of white', 'bread 2'],
  ['2 slices toast w/ 1 tsp butter', 'bread 2, fat 1'],
  ['1 egg, 2 tsp sugar-free jam (free)', 'meat 1'],
  ['Eggs, boiled or poached: 2', 'meat 2'],
  ['90 g tavuk, patatesini tabakta bırak', 'meat 3'],
  ['Tavuklu salata, sosunu ayrı isteyin', 'meat 3 !missingAmount'],
  ['1 cup milk for cereal', 'milk 1'],
  ['1 piece of fruit, e.g. an apple or a pear', 'fruit 1'],
])('reads "%s" past what is said of the food', (line, expected) => {
  expect(read(line)).toBe(expected);
});

it.each([
  ['Menemen, 2 yumurtayla', 'meat 2'],
  ['1 tost - 2 dilim ekmek, 40 g kaşar', 'bread 2, meat 2'],
  ['2 dilim ekmek + 40 g kaşar, tost şeklinde', 'bread 2, meat 2'],
  ['1 yumurta + 1 küçük muz ile kek', 'meat 1, fruit 1'],
  ['1 kase hellimli salata (60 g hellim ile)', 'meat 2'],
  ['1 avuç kuruyemiş: 2 ceviz, 6 badem', 'fat 1, fat 1'],
  ['Omelet made with 2 eggs and 30 g cheese', 'meat 2, meat 1'],
])('counts the recipe of "%s", and not its name too', (line, expected) => {
  expect(read(line)).toBe(expected);
});

it.each([
  ['1 bardak süt, dokunuyorsa 4 yk yoğurt', 'milk 1 | milk 1'],
  ['1 bardak süt - içemezseniz 1 bardak kefir', 'milk 1 | milk 1'],
  ['1 yumurta; bazı günler 30 g peynir', 'meat 1 | meat 1'],
  ['5 zeytin veya zeytin bulunmayan günlerde 2 ceviz', 'fat 1 | fat 1'],
  ['120 g tavuk, 150 g balık (dönüşümlü)', 'meat 4 | meat 5'],
  ['2 galeta, 3 grissini veya 2 etimek', 'bread 1 | bread 1 | bread 1'],
  [
    '(1 elma + 2 ceviz) veya (1 bardak süt + 2 galeta)',
    'fruit 1 + fat 1 | milk 1 + bread 1',
  ],
])('offers a choice for "%s"', (line, expected) => {
  expect(read(line).replace(/ !\w+$/, '')).toBe(expected);
});

it.each([
  'Salata (isterseniz 1 tk yağ)',
  'Salata (1 tatlı kaşığından fazla yağ koymayın)',
])('flags the oil of "%s" rather than lose it', line => {
  expect(read(line)).toMatch(/^fat 1 !\w+$/);
});

it('shows a look-alike as the digit that it was read as', () => {
  expect(mealOf('9O g tavuk').items).toMatchObject([{ amountText: '90 g' }]);
});

it.each(['Dön kaşık bulgur', '2 köfte kadar ot'])(
  'flags the misread row "%s", and does not drop it',
  line => {
    expect(mealOf(line).items.map(item => item.flagged)).toEqual([true]);
  },
);
