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
