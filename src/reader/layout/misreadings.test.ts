import { expect, test } from '@jest/globals';

import { drawnPage } from '../../../test/pages';
import { readLines } from '../readList';

import { layOut } from './layOut';

/** A word with a leading ~ is doubted, and a flagged row ends in a question mark. */
function rowsOf(line: string) {
  const page = drawnPage(`Sabah\n1 küçük elma\n${line}`);
  const words = page.words.map(word => ({
    ...word,
    text: word.text.replace('~', ''),
    confidence: word.text.startsWith('~') ? 0.3 : 1,
  }));
  return readLines(layOut({ ...page, words }))
    .meals.flatMap(({ items }) => items)
    .slice(1)
    .map(
      ({ group, count, flagged }) => `${group} ${count}${flagged ? '?' : ''}`,
    )
    .join(', ');
}

test.each([
  ['90 get', 'meat 3'],
  ['O 1 yumurta\n160 g tavuk\nO 5 zeytin', 'meat 1, meat 5.5?, fat 1'],
  ['Etx3', 'meat 3'],
  ['2Dekmek', 'bread 2'],
  ['~1 2 yumurta', 'meat 2?'],
  ['1 yumurta • 5 zeytin', 'meat 1, fat 1'],
  ['© 1 bardak süt', 'milk 1?'],
])('reads “%s” as %s', (line, rows) => {
  expect(rowsOf(line)).toBe(rows);
});

test.each(['Starch ~HA', '~40 xqzt'])(
  'flags “%s”, and does not drop it',
  line => {
    expect(rowsOf(line)).toMatch(/^\w+ [\d.]+\?$/);
  },
);

test('puts no space into a known word', () => {
  expect(layOut(drawnPage('3 gün'))).toMatchObject([{ text: '3 gün' }]);
});
