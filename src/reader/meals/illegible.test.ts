import { expect, test } from '@jest/globals';

import type { SourceLine } from '../../types/parsedList.type';
import { readLines } from '../readList';

const GARBLE = 'Pxr bnerk fwtre';

function breakfastWith(line: SourceLine) {
  const clear = ['Sabah 08:00', '2 ince dilim ekmek', '1 yumurta'];
  return readLines([...clear.map(text => ({ text, doubts: [] })), line])
    .meals[0];
}

test('a line that could not be made out is a flagged row', () => {
  const meal = breakfastWith({ text: GARBLE, doubts: [{ start: 0, end: 9 }] });
  expect(meal?.items[2]).toMatchObject({
    group: null,
    flagged: true,
    sourceLine: GARBLE,
  });
});

test('the same words, read surely, are a note', () => {
  expect(breakfastWith({ text: GARBLE, doubts: [] })?.notes).toEqual([GARBLE]);
});
