import { outline, sketch } from '../../../test/readings';
import { readText } from '../readList';

const READING = [
  'Sabah: bread 2, meat 1',
  'Öğle: meat 3, milk 1',
  'Akşam: bread 1, milk 1',
];
const GRID =
  'Grup\tSabah\tÖğle\tAkşam\nEkmek\t2\t-\t1\nEt\t1\t3\t-\nSüt\t-\t1\t1';

it.each([
  ['double rules', GRID.replace(/\t/g, ' ║ ')],
  ['rules misread as exclamation marks', GRID.replace(/\t/g, ' ! ')],
  ['tabs that only line it up', GRID.replace(/^(Et|Süt)/gm, '$1\t')],
  [
    'no line breaks',
    `Besin grubu ve öğünler: ${GRID.slice(5).replace(/\s/g, ' ')}`,
  ],
  [
    'long labels and only spaces',
    GRID.replace(/^E\w+/gm, '$& ve benzerleri').replace(/\t/g, ' '),
  ],
  ['drawn counts', GRID.replace(/\d/g, count => '●'.repeat(Number(count)))],
  ['words for none', GRID.replace(/-/g, 'yok')],
  [
    'a page break',
    GRID.replace('\nSüt', '\nÖRNEK HASTANESİ\nGrup\tSabah\tÖğle\tAkşam\nSüt'),
  ],
  ['rows of nutrients', `${GRID}\nProtein (g)\t10\t24\t8\nYağ (g)\t5\t21\t6`],
  ['a key under it', `${GRID}\nSüt: 1 su bardağı\nEt: 30 g`],
  [
    'letters with a key',
    `E = Ekmek, S = Süt\n${GRID.replace('Ekmek', 'E').replace('Süt', 'S')}`,
  ],
  [
    'a column of what one exchange is',
    'Grup\t1 değişim\tSabah\tÖğle\tAkşam\nEkmek\t25 g\t2\t\t1\nEt\t30 g\t1\t3\t\nSüt\t200 ml\t\t1\t1',
  ],
  [
    'foods and their units',
    'Besin\tSabah\tÖğle\tAkşam\nEkmek (g)\t50\t\t25\nKöfte (adet)\t1\t3\t\nYoğurt (yemek kaşığı)\t\t4\t4',
  ],
  [
    'wrapped headings',
    'Öğün Ekmek\ngrubu\nEt\ngrubu\nSüt\ngrubu\nSabah 2 1 0\nÖğle\n0 3 1\nAkşam 1 0 1',
  ],
  [
    'strung counts',
    'Sıra: ekmek/et/süt\nSabah: 2/1/0\nÖğle: 0/3/1\nAkşam: 1/0/1',
  ],
  [
    'one for each meal',
    'Sabah\nEkmek\tEt\n2\t1\nÖğle\nEkmek\tEt\tSüt\n-\t3\t1\nAkşam\nEkmek\tSüt\n1\t1',
  ],
])('reads a grid with %s', (_, text) => {
  const list = readText(text);

  expect(outline(list)).toEqual(READING);
  expect(list.dayLimits).toEqual({});
});

const TALL = [
  ['Öğün', 'Besin', 'Miktar'],
  ['Sabah', 'Ekmek\nYumurta', '2 dilim\n1 adet'],
  ['Öğle', 'Tavuk\nYoğurt', '90 g\n200 g'],
  ['Akşam', 'Çorba\nKefir', '1 kase\n200 ml'],
];
const ROWS = TALL.slice(1);

it.each([
  ['from a word processor', TALL.map(row => row.join('\t'))],
  [
    'from a spreadsheet',
    TALL.map(row => row.map(cell => cell.replace(/.*\n.*/, '"$&"')).join('\t')),
  ],
  [
    'in Markdown',
    TALL.map(row => `| ${row.join(' | ').replace(/\n/g, '<br>')} |`),
  ],
  ['a cell after a cell', ROWS.flat()],
])('reads cells of several lines %s', (_, lines) => {
  expect(outline(readText(lines.join('\n')))).toEqual(READING);
});

const RECORDS = [
  ['Besin', 'Miktar', 'Değişim', 'Grup', 'Kalori'],
  ['Sabah'],
  ['Simit', 'yarım', '2', 'Ekmek', '136'],
  ['Yumurta', '1 adet', '1', 'Et', '69'],
  ['Öğle'],
  ['Tavuk', '100 g', '3', 'Et', '207'],
  ['Cacık', '1 kase', '1', 'Süt', '114'],
  ['Akşam'],
  ['Çorba', '1 kase', '1', 'Ekmek', '68'],
  ['Kefir', '200 ml', '1', 'Süt', '114'],
];

it.each(['\t', ',', ' ', '\n'])(
  'reads foods beside their counts, with %j between the cells',
  separator => {
    const rows = RECORDS.map(row =>
      separator === ',' && row.length === 1
        ? `${row[0]},,,,`
        : row.join(separator),
    );

    expect(outline(readText(rows.join('\n')))).toEqual(READING);
  },
);

it.each([
  [
    'a column of meals, then one of foods',
    'Sabah\nÖğle\nAkşam\n2 ekmek, 1 et\n3 et, 1 süt\n1 ekmek, 1 süt',
  ],
  [
    'meals that span two columns',
    'Sabah\t\tÖğle\t\tAkşam\t\nEkmek\t2 dilim\tTavuk\t90 g\tÇorba\t1 kase\nYumurta\t1 adet\tSüt\t200 ml\tSüt\t200 ml',
  ],
  [
    'a row for each course',
    '\tSabah\tÖğle\tAkşam\nAna yemek\t2 ekmek\t3 et\t1 ekmek\nYanında\t1 et\t1 süt\t1 süt',
  ],
  [
    'a menu longer than its counts',
    'Öğün\tDeğişim\tÖrnek\nSabah\t2 ekmek, 1 et\t2 dilim ekmek\n\t\t1 yumurta\nÖğle\t3 et, 1 süt\t\nAkşam\t1 ekmek, 1 süt\t',
  ],
  [
    'old amounts and blank ones',
    'Öğün\tGrup\tEski\tDeğişim\nSabah\tEkmek\t3\t2\n\tEt\t2\t1\n\tSüt\t1\t-\nÖğle\tEt\t3\t3\n\tSüt\t2\t1\nAkşam\tEkmek\t2\t1\n\tSüt\t1\t1',
  ],
])('reads a table with %s', (_, text) => {
  expect(outline(readText(text))).toEqual(READING);
});

it('keeps the last lines of a left column in its meal', () => {
  expect(
    outline(
      readText('Sabah            Akşam\nEkmek   2        Et   3\nEt      1'),
    ),
  ).toEqual(['Sabah: bread 2, meat 1', 'Akşam: meat 3']);
});

it("reads a name, its time and a wrapped cell inside a table's rules", () => {
  expect(
    outline(
      readText(
        '| Sabah | 2 dilim ekmek, 1 |\n| 08:00 | adet yumurta |\n| Akşam | 90 g tavuk |',
      ),
    ),
  ).toEqual(['Sabah 08:00: bread 2, meat 1', 'Akşam: meat 3']);
});

it("flags a column of foods that can't be dealt out to its column of meals", () => {
  const items = readText(
    'Sabah\nÖğle\nAkşam\n2 ekmek\n3 et\n1 süt\n2 sebze',
  ).meals.flatMap(meal => meal.items);

  expect(items.map(item => item.flagged)).toEqual([true, true, true, true]);
});

it.each([
  [
    'a dash for each group that a meal lacks',
    'Sabah  Ekmek 2  Et 1  Süt -\nÖğle  Ekmek -  Et 3  Süt 1\nAkşam  Ekmek 1  Et -  Süt 1',
  ],
  [
    'dotted lines between its counts',
    'Öğün  Ekmek  Et  Süt\nSabah ... 2 ... 1 ... -\nÖğle ... - ... 3 ... 1\nAkşam ... 1 ... - ... 1',
  ],
  [
    "a count's foods on two lines",
    'Sabah\n2 ekmek    1 dilim ekmek\n           2 yk yulaf\n1 et\nÖğle\n3 et, 1 süt\nAkşam\n1 ekmek, 1 süt',
  ],
])('reads a typed table with %s', (_, text) => {
  expect(outline(readText(text))).toEqual(READING);
});

it.each(['Sabah 07:30 1 tablet\nAkşam 20:00 1 tablet\n', 'Sabah\nÖğle\nAkşam'])(
  'deals no foods out to %j above the plan',
  above => {
    const { meals } = readText(
      `${above}\nKahvaltı\n2 ekmek\n1 et\n1 yağ\n1 süt\nÖğle\n3 et`,
    );

    expect(meals.map(({ items }) => sketch(items))).toEqual([
      'bread 2, meat 1, fat 1, milk 1',
      'meat 3',
    ]);
  },
);
