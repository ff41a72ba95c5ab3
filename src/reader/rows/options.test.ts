import { mealOf, sketch } from '../../../test/readings';

const read = (line: string): string => sketch(mealOf(line).items);
const unflagged = (line: string): string => read(line).replace(/ !\w+/g, '');

it.each([
  ['4 köfte + salata veya 150 g balık + roka', 'meat 4 | meat 5'],
  [
    '1 yumurta + 2 dilim ekmek veya 4 yk yulaf + 1 bardak süt',
    'meat 1 + bread 2 | bread 2 + milk 1',
  ],
  ['1 elma, 2 ceviz. Seçenek 2: 1 bardak süt', 'fruit 1 + fat 1 | milk 1'],
  [
    '1 elma / 1 bardak süt / 2 ceviz (birini seçin)',
    'fruit 1 | milk 1 | fat 1',
  ],
  ['1 bardak süt (2 galeta ile değiştirebilirsiniz)', 'milk 1 | bread 1'],
  ['4 köfte, 120 g tavuk, 150 g balık', 'meat 4 | meat 4 | meat 5'],
  [
    '1 yumurta, 30 g peynir veya 1 bardak süt, 2 dilim ekmek',
    'meat 1, meat 1 | milk 1, bread 2',
  ],
  ['1 yumurta / 30 g peynir / 5 zeytin', 'meat 1, meat 1, fat 1'],
  [
    '1 kase çorba, 4 köfte veya 8 yk sebze, 1 dilim ekmek',
    'bread 1, meat 4 | vegetable 2, bread 1',
  ],
])('knows how far the choice of "%s" reaches', (line, expected) => {
  expect(read(line)).toBe(expected);
});

it.each([
  [
    '1 yumurta, 2 dilim ekmek VEYA 1 bardak süt, 4 yk yulaf',
    'meat 1 + bread 2 | milk 1 + bread 2',
  ],
  [
    '1 kase çorba + 4 köfte veya 120 g tavuk + 1 dilim ekmek',
    'bread 1, meat 4 | meat 4, bread 1',
  ],
  ['4 köfte / 8 yk nohut / 8 yk sebze', 'meat 4 | bread 2 | vegetable 2'],
  ['1 elma / 1 bardak süt / 2 galeta', 'fruit 1, milk 1, bread 1'],
  [
    '1 bardak süt + 1 elma veya 1 kivi + 2 ceviz',
    'milk 1, fruit 1 | fruit 1, fat 1',
  ],
])('flags its guess at the choice of "%s"', (line, expected) => {
  expect(unflagged(line)).toBe(expected);
  expect(read(line)).toContain('!unclearOptions');
});
