import { findFood } from '../../../core/foods/foods';
import { mealOf, sketch } from '../../../test/readings';

import { readRow } from './readRow';

const read = (line: string): string => sketch(mealOf(line).items);

it.each([
  ['20 g eski kaşar peyniri', 'meat 1'],
  ['7 adet kaju fıstığı', 'fat 1'],
  ['120 gr köri soslu tavuk', 'meat 4'],
  ['5 adet suda bekletilmiş zeytin', 'fat 1'],
  ['8 yk az yağ ile pişmiş sebze yemeği', 'vegetable 2'],
  ['1 tk yağda 2 yumurta', 'fat 1, meat 2'],
  ['120 g yoğurt ile marine edilmiş tavuk', 'meat 4'],
  ['1 kase mercimek, ezogelin veya tarhana çorbası', 'bread 1'],
  ['8 yk sebze veya yayla çorbası 1 kase', 'vegetable 2 | bread 1'],
  ['1 porsiyon muz ve incir dışında meyve', 'fruit 1'],
  ['2 slices toast without butter', 'bread 2'],
  ['1 çay bardağının yarısı kadar leblebi', 'bread 0.5'],
  ['30 g peynir, tercihen lor', 'meat 1'],
  ['2 yk yulaf yoğurdun içine', 'bread 1'],
  ['8 yk zy kabak yemeği', 'vegetable 2'],
  ['2 yk dereotlu yoğurt', 'milk 0.5'],
  ['4 yk yoğurt cacık olarak', 'milk 1'],
  ['1 kase çorba ekmek doğramadan', 'bread 1'],
  ['1 küçük elma (sütle)', 'fruit 1'],
  ['2 ceviz türk kahvesi', 'fat 1'],
])(
  'finds the food that "%s" measures, and again in its row',
  (line, expected) => {
    expect(read(line)).toBe(expected);
    for (const { amountText, name, group, count, foodId } of mealOf(
      line,
    ).items.filter(item => item.countSource === 'worked'))
      expect(readRow(amountText, name, 'classic', group)).toMatchObject({
        group,
        count,
        foodId,
      });
  },
);

it.each([
  ['120 gr tavuk, derisini çıkarın', 'meat 4'],
  ['1 dilim peynir + 2 adet evde yapılmış köfte', 'meat 1, meat 2'],
  ['1 yumurta ve 40 g lordan oluşan omlet', 'meat 1, meat 1'],
  ['2 cevizi unutmayın', 'fat 1'],
  ['1 dilim ekmek, doymazsanız 1 dilim daha', 'bread 1'],
  ['120 gr balık kızartmayın', 'meat 4 !unclearPlace'],
  ['1 kase çorba, 1 dilim ekmek sayılır', 'bread 1 !unclearPlace'],
  ['1 el ayası kadar biftek (3 et yerine)', 'meat 3'],
  ['6 kaşık erişte (2 dilim ekmek yerine geçer)', 'bread 2'],
  ['Zeytinyağlı salata', 'fat 1 !missingAmount'],
])('keeps the food of "%s", whatever is said of it', (line, expected) => {
  expect(read(line)).toBe(expected);
});

it.each([
  ['1 elma, 1 armut veya 1 portakal', 'fruit 1 | fruit 1 | fruit 1'],
  ['2 ceviz, 6 badem, 6 fındıktan biri', 'fat 1 | fat 1 | fat 1'],
  ['1 yumurta, 1 dilim peynir veya 4 yk lor', 'meat 1, meat 1 | meat 1'],
  ['1 elma ↔ 1 armut', 'fruit 1 | fruit 1'],
  ['1 bardak süt, 4 yk yoğurt da olur', 'milk 1 | milk 1'],
  ['1 elma (alternatif: 1 bardak süt)', 'fruit 1 | milk 1'],
  ['1 kase çorba; çorba yoksa 1 dilim ekmek', 'bread 1 | bread 1'],
])('does not add up the alternatives of "%s"', (line, expected) => {
  expect(read(line)).toBe(expected);
});

it.each([
  ['120 gr pane tavuk', 'meat 4 !guessedFood'],
  ['1 tatlu kaşığı yağ', 'fat 1 !guessedUnit'],
  ['1 küçük kaşık zeytinyağı', 'fat 1 !guessedUnit'],
  ['2 kutu süt (200 ml)', 'milk 2 !guessedUnit'],
  ['60 g az yağlı peynir', 'meat 1.5 !guessedUnit'],
  ['Tavuk 120', 'meat 4 !guessedUnit'],
  ['1 20 gr tavuk', 'meat 0.5 !doubtfulNumber'],
  ['3/4 yk pilav', 'bread 0.5 !doubtfulNumber'],
  ['1 bardak 1,5 yağlı süt', 'milk 1.5 !countMismatch'],
  ['120 gr ızgara', 'meat 4 !guessedFood'],
  ['2 dilim ekmek pilav yemezseniz', 'bread 2 !unclearPlace'],
  ['1 küçük elma, 1 meyve', 'fruit 1 !unclearOptions'],
  ['1 kase yoğurt ~ 1 süt', 'milk 1 !unclearOptions'],
  ['4 köfte yani 120 g et', 'meat 4 !unclearOptions'],
  ['Et: 2 porsiyon', 'meat 2 !guessedUnit'],
  ['1 dilim peynir ekmek', 'meat 1, bread 1 !missingAmount'],
])('flags its guess at "%s"', (line, expected) => {
  expect(read(line)).toBe(expected);
});

it.each([
  ['2 ince dilim ckmek', 'bread 2'],
  ['2 dilim ekkmek', 'bread 2'],
  ['1 tath kasigi zeytinyadi', 'fat 1'],
  ['2 tatl1 kaşığı zeytinya9ı', 'fat 2'],
  ['4 yemek kasigi zeytinyagh taze fasulye', 'vegetable 1'],
  ['200 m1 süt', 'milk 1'],
])('undoes the slips of "%s"', (line, expected) => {
  expect(read(line)).toBe(expected);
});

it.each([
  "Şekeriniz 70'in altına düşerse 4 kesme şeker veya 1 çay bardağı meyve suyu alın",
  '1 dilim ekmek = 2 yk pilav = 1 kase çorba',
  '1 simit 4 dilim ekmeğe denk gelir',
  '4 kişilik yemeğe 2 yk yağ',
  'Canınız tatlı çekerse haftada 1 kase sütlaç',
  'Zeytinler akşamdan suda bekletilir',
  'Çorbalar unsuz',
  'Patates, havuç, bezelyeye dikkat',
  '1 adet multivitamin',
])('makes no row of "%s"', line => {
  const { items, notes } = mealOf(`1 yumurta\n${line}`);

  expect([sketch(items), notes]).toEqual(['meat 1', [line]]);
});

it.each([
  ['1 yk kuş üzümü', [true]],
  ['3 adet çekirdeği çıkarılmış hurma', [true]],
  ['2 meyve: 1 küçük muz + 1 elma', [true, false]],
  ['Muz hariç 1 porsiyon meyve', [false]],
])('knows the starred fruits of "%s"', (line, stars) => {
  expect(
    mealOf(line).items.map(({ foodId }) => !!findFood(foodId)?.fastSugar),
  ).toEqual(stars);
});
