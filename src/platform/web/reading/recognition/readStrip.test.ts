import { expect, test } from '@jest/globals';

import { boundsOf } from '../../../../reader/layout/geometry';
import { isDoubtful } from '../../../../reader/layout/sourceLine';
import { SIDE_MARGIN } from '../picture/cutOut';
import { emptyGray } from '../picture/gray';

import type { Engine } from './engine';
import { readStrip } from './readStrip';

const [LEFT, PITCH] = [20, 14];

/** What each model makes of a printed line. A ~ follows a weak character, and a ? a doubted word. */
async function read(printed: string, turkish: string, english: string) {
  const marks = [...printed].flatMap((sign, at) => {
    const left = LEFT + at * PITCH;
    if (sign === ' ') return [];
    return sign === '•'
      ? { box: { left, top: 27, right: left + 8, bottom: 35 }, area: 50 }
      : { box: { left, top: 20, right: left + 12, bottom: 42 }, area: 120 };
  });
  const saying =
    (line: string): Engine =>
    async ({ width }) => {
      const signs = line.match(/.~?/gu) ?? [];
      const pitch = (width - 2 * SIDE_MARGIN) / signs.length;
      return signs.map((sign, at) => ({
        text: sign.charAt(0),
        confidence: sign.length > 1 ? 0.6 : 1,
        left: SIDE_MARGIN + at * pitch,
        right: SIDE_MARGIN + (at + 1) * pitch,
      }));
    };
  const words = await readStrip(
    { box: boundsOf(marks), marks },
    emptyGray(600, 60),
    { tur: saying(turkish), eng: saying(english) },
  );
  return words.map(word => word.text + (isDoubtful(word) ? '?' : '')).join(' ');
}

test.each([
  ['40 g lor', '40 glor', '40 g lor'],
  ['90 g tavuk', '90 gtavuk', '90 g tavuk'],
  ['1 meyve(elma)', '1 meyvelelma)', '1 meyve(elma)'],
  ['Eve dönünce 00.30', 'Eve dönünce 00.30', 'Eve do~ni~nce 00.30'],
  ['3 ana öğün', '3 ana öğün', '3 ana ogun'],
  ['1 elma • 2 ceviz', '1 elma = 2 ceviz', '1 elma = 2 ceviz'],
  ['4. Sebzeler', '4. Sebzeler', '4 Sebzeler'],
  ['1 elma öneren', '1 elma öneren', '1 elma 6neren'],
  ['3', '32~', '32~'],
])('reads “%s” from “%s” and “%s”', async (printed, turkish, english) => {
  expect(await read(printed, turkish, english)).toBe(printed);
});

test.each([
  ['3 köfte', '!~ köfte', 'I~ kofte', '1? köfte'],
  ['1 et değişimi', 'let değişimi', '1 et degisimi', '1et? değişimi'],
  ['Et: 5', 'Et: S', 'Et: S', 'Et: 5?'],
  [
    '3 ince dilim kepekli ekmek',
    '8 ince dilim kepekli ekmek',
    '3 ince dilim kepekli ekmek',
    '8? ince dilim kepekli ekmek',
  ],
])(
  'doubts the amount of “%s”, read as “%s” and “%s”',
  async (printed, turkish, english, words) => {
    expect(await read(printed, turkish, english)).toBe(words);
  },
);
