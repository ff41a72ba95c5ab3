import { outline } from '../../../test/readings';
import { readText } from '../readList';

const daysOf = (...headings: string[]) =>
  readText(
    headings.map(heading => `${heading}\nÖğle: 2 et`).join('\n'),
  ).meals.map(meal => meal.weekdays?.join(''));

it.each([
  [
    ['Pazartesi', 'SALI', '12 Mayıs Çarşamba'],
    ['1', '2', '3'],
  ],
  [
    ['1. gün', 'Gün 2', '3. GÜN (Cuma)'],
    ['1', '2', '5'],
  ],
  [
    ['Hafta içi', 'Hafta sonu'],
    ['12345', '67'],
  ],
  [
    ['Pazartesi', 'Salı-Perşembe', 'Cuma-Pazar'],
    ['1', '234', '567'],
  ],
  [
    ['Pzt-Çrş-Cuma', 'Salı-Perşembe'],
    ['135', '24'],
  ],
  [
    ['Salı ve Cuma', 'Diğer günler'],
    ['25', '13467'],
  ],
  [
    ['1-3. gün', '4-7. gün'],
    ['123', '4567'],
  ],
  [
    ['Monday to Friday', 'Sunday'],
    ['12345', '7'],
  ],
])('reads %j', (headings, weekdays) => {
  expect(daysOf(...headings)).toEqual(weekdays);
});

it.each([
  ['Diyet listesi (1. gün)', 'Diyet listesi (2. gün)'],
  ['I. GÜN', 'II. GÜN'],
  ['Mon, May 12', 'Tue, May 13'],
  ['Pazartesi - 1500 kcal', 'Salı - 1450 kcal'],
  ['12.05.2025', '13.05.2025'],
])('knows %j and %j by the menus under them', (first, second) => {
  expect(
    outline(
      readText(
        `${first}\nSabah: 1 et\nÖğle: 3 et\n${second}\nSabah: aynı\nÖğle: 2 et`,
      ),
    ),
  ).toEqual([
    'Sabah [1]: meat 1',
    'Öğle [1]: meat 3',
    'Sabah [2]: meat 1',
    'Öğle [2]: meat 2',
  ]);
});

it('takes a lone day for the date of a list for every day', () => {
  expect(daysOf('9 Eylül Salı')).toEqual([undefined]);
});

it.each([
  '\tPazartesi\tSalı\nSabah\t1 yumurta\t1 süt\nAkşam\t90 g et\t2 sebze',
  'Pazartesi\tSalı\nSabah\n1 yumurta\t1 süt\nAkşam\n90 g et\t2 sebze',
  'Öğün,1. gün,2. gün\nSabah,1 yumurta,1 süt\nAkşam,90 g et,2 sebze',
  'Gün;Öğün;Menü\n1;Sabah;1 yumurta\n1;Akşam;90 g et\n2;Sabah;1 süt\n2;Akşam;2 sebze',
  'Gün | Sabah | Akşam\nPazartesi | 1 yumurta | 90 g et\nSalı | 1 süt | 2 sebze',
])('reads a table of days by meals: %j', text => {
  expect(outline(readText(text))).toEqual([
    'Sabah [1]: meat 1',
    'Akşam [1]: meat 3',
    'Sabah [2]: milk 1',
    'Akşam [2]: vegetable 2',
  ]);
});

it('splits a meal by the days named inside it', () => {
  expect(
    outline(
      readText('Öğle\n1 ekmek\nSalı, Cuma: 120 g balık\nDiğer günler: 60 g et'),
    ),
  ).toEqual([
    'Öğle [1,3,4,6,7]: bread 1, meat 2',
    'Öğle [2,5]: bread 1, meat 4',
  ]);
});

it("gives one day's breakfast to that day alone", () => {
  expect(
    outline(readText('Kahvaltı: 1 et\nPazar kahvaltısı: 2 et\nÖğle: 3 et')),
  ).toEqual([
    'Kahvaltı [1,2,3,4,5,6]: meat 1',
    'Pazar kahvaltısı [7]: meat 2',
    'Öğle: meat 3',
  ]);
});

it('repeats a day that is the same as another', () => {
  expect(
    outline(
      readText(
        'Pazartesi\nÖğle: 1 et\nSalı\nÖğle: 2 et\nÇarşamba: pazartesi ile aynı',
      ),
    ),
  ).toEqual(['Öğle [1,3]: meat 1', 'Öğle [2]: meat 2']);
});

it('gives a day the meals that it says are the same', () => {
  expect(
    outline(
      readText(
        'Pazartesi\nSabah: 1 et\nAra: 1 süt\nÖğle: 3 et\nSalı\nSabah ve ara öğün aynı\nÖğle: 2 et',
      ),
    ),
  ).toEqual([
    'Sabah [1,2]: meat 1',
    'Ara [1,2]: milk 1',
    'Öğle [1]: meat 3',
    'Öğle [2]: meat 2',
  ]);
});

it('names the days past the seventh, and reads none of them', () => {
  const list = readText(
    Array.from({ length: 9 }, (_, day) => `${day + 1}. gün\nÖğle: 2 et`).join(
      '\n',
    ),
  );

  expect([list.meals.length, list.leftOut]).toEqual([7, ['8. gün', '9. gün']]);
});

it('starts the week anew in a list that begins at day 8', () => {
  expect(daysOf('8. gün', '9. gün')).toEqual(['1', '2']);
});

it('names a second week, and reads only the first', () => {
  const week = (number: number) =>
    `${number}. HAFTA\nPazartesi\nÖğle: ${number} et\nSalı\nÖğle: ${number} süt\n`;
  const list = readText(week(1) + week(2));

  expect([outline(list), list.leftOut]).toEqual([
    ['Öğle [1]: meat 1', 'Öğle [2]: milk 1'],
    ['2. HAFTA'],
  ]);
});
