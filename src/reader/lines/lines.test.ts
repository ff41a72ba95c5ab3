import { outline } from '../../../test/readings';
import { readText } from '../readList';

const GRID = [
  ['Grup', 'Sabah', 'Öğle', 'Akşam', 'Toplam'],
  ['Et', '1', '3', '-', '4'],
  ['Ekmek', '2', '-', '1.5', '3.5'],
  ['Süt', '-', '1', '1', '2'],
];
const TURNED = GRID[0]!.map((_, column) => GRID.map(row => row[column]));

describe.each([
  ['groups down the side', GRID],
  ['groups across the top', TURNED],
])('a grid with %s', (_, rows) => {
  it.each(['\t', ' | ', ';', ',', ', ', '    ', ' ', '\n'])(
    'is read with %j between its cells',
    separator => {
      const list = readText(rows.map(row => row.join(separator)).join('\n'));

      expect(outline(list)).toEqual([
        'Sabah: meat 1, bread 2',
        'Öğle: meat 3, milk 1',
        'Akşam: bread 1.5, milk 1',
      ]);
      expect(list.dayLimits).toEqual({ meat: 4, bread: 3.5, milk: 2 });
    },
  );
});

it('flags a row of a grid that does not add up to its total', () => {
  expect(
    outline(readText('\tSabah\tAkşam\tToplam\nEt\t1\t2\t5\nSüt\t1\t\t1')),
  ).toEqual([
    'Sabah: meat 1 !totalMismatch, milk 1',
    'Akşam: meat 2 !totalMismatch',
  ]);
});

it('keeps, flagged, the meal of a grid whose name cannot be read', () => {
  expect(outline(readText('\tSabah\tXqzw\tAkşam\nEt\t1\t3\t2'))).toEqual([
    'Sabah: meat 1',
    '2. öğün: meat 3 !unclearPlace',
    'Akşam: meat 2',
  ]);
});

it('keeps, with no group, the counts of a grid under a group that cannot be read', () => {
  expect(
    outline(
      readText(
        'Öğün\tEkmek\tBı\tSüt\tYağ\nSabah\t2\t3\t0\tc\nAkşam\t1\t0\t1\t0',
      ),
    ),
  ).toEqual([
    'Sabah: bread 2, null 3 !unknownFood, fat 1 !doubtfulNumber',
    'Akşam: bread 1, milk 1',
  ]);
});

it('flags a row of a grid whose empty cells were lost', () => {
  expect(outline(readText('Sabah Öğle Akşam\nEt 1 3 2\nSüt 1'))[0]).toBe(
    'Sabah: meat 1, milk 1 !unclearPlace',
  );
});

it.each([
  ['bullets', 'Sabah\n• 2 dilim ekmek\no 1 yumurta\n- 5 zeytin'],
  [
    'numbers that look like ranges',
    'Sabah\n1-2 dilim ekmek\n2-1 yumurta\n3-5 zeytin',
  ],
  ['broken lines', 'Sabah: 2 ince\ndilim ekmek, 1 yumur-\nta, 5\nzeytin'],
  [
    'chat stamps',
    '[1.02.2027 09:12] Dyt: Sabah\n[1.02.2027 09:13] Dyt: 2 dilim ekmek, 1 yumurta, 5 zeytin\n[1.02.2027 09:15] Ben: 1 simit',
  ],
  [
    'units in the column heading',
    'Besin\tMiktar (g)\nSabah\nEkmek\t50\nPeynir\t30\nZeytinyağı\t5',
  ],
  ['letters with a key', 'E = Ekmek, T = Et, Y = Yağ\nSabah: 2 E + 1 T + 1 Y'],
])('reads through %s', (_, text) => {
  expect(outline(readText(text))).toEqual(['Sabah: bread 2, meat 1, fat 1']);
});

it.each([
  [
    'a grid with its labels in a later column',
    'No,Grup,Sabah,Akşam\n1,Ekmek,2,\n2,Et,1,3',
  ],
  [
    'a grid with columns of nutrients',
    'Besin\tProtein\tYağ\tSabah\tAkşam\nEkmek (25 g)\t4\t0\t2\t\nEt (30 g)\t24\t20\t1\t3',
  ],
  [
    'a table that names the meal last',
    'Besin;Miktar;Kalori;Öğün\nEkmek;2 dilim;136;Sabah\nYumurta;1 adet;69;Sabah\nTavuk;90 g;207;Akşam',
  ],
  [
    'a table with a column of examples',
    'Öğün\tDeğişim\tÖrnek\nSabah\t2 ekmek + 1 et\t2 dilim ekmek + 1 yumurta\nAkşam\t3 et\t',
  ],
  ['cells with line breaks', 'Öğün\tMenü\nSabah\t"2 ekmek\n1 et"\nAkşam\t3 et'],
  [
    'a list that goes group by group',
    'EKMEK GRUBU\nSabah: 2 değişim\nET GRUBU\nSabah 1, Akşam 3',
  ],
  ['meals named after their foods', '2 ekmek, 1 et (Sabah)\n3 et - Akşam'],
  ['one paragraph with an opening', 'Diyet: Sabah 2 ekmek, 1 et / Akşam 3 et'],
  [
    'Markdown',
    '### Sabah\n- **Ekmek:** 2\n- **Et:** 1\n### Akşam\n- **Et:** 3',
  ],
  [
    'a chat with only names',
    'Abla: Sabah 2 ekmek 1 et\nAbla: Akşam 3 et\nKardeş: 2 ekmek aldım',
  ],
])('reads %s', (_, text) => {
  expect(outline(readText(text))).toEqual([
    'Sabah: bread 2, meat 1',
    'Akşam: meat 3',
  ]);
});

it('takes the column that sums up the meals for the totals, whatever its heading', () => {
  expect(
    readText(
      'Grup\tSayı\tS\tÖ\tA\nEt\t6\t1\t3\t2\nSüt\t2\t1\t\t1\nYağ\t3\t1\t1\t1',
    ).dayLimits,
  ).toEqual({ meat: 6, milk: 2, fat: 3 });
});

it('reads a column of alternatives as options', () => {
  expect(
    outline(readText('Öğün\tBesin\tAlternatif\nSabah\t1 yumurta\t60 g peynir')),
  ).toEqual(['Sabah: meat 1 | meat 2']);
});

it('takes no date before a breakfast for its time', () => {
  const { meals } = readText(
    '12.05 Sabah: 1 et. Öğle: 3 et\n13.05 Sabah: 2 et. Öğle: 4 et',
  );

  expect(meals.map(meal => meal.time)).toEqual([null, null]);
});

it("flags the foods after a paragraph's unreadable meal name", () => {
  expect(
    outline(readText('Sabah: 2 ekmek. Kxşlvq: 1 meyve. Öğle: 3 et')),
  ).toEqual([
    'Sabah: bread 2',
    'Kxşlvq: fruit 1 !unclearPlace',
    'Öğle: meat 3',
  ]);
});
