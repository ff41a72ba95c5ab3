import { expect, test } from '@jest/globals';

import { isDoubtful } from '../../../../reader/layout/sourceLine';

import type { Model } from './engine';
import { repaired } from './lookAlikes';
import { vote } from './vote';
import { toWords } from './words';

function opinion(model: Model, line: string) {
  const glyphs = [...line].map((text, at) => ({
    text,
    confidence: 1,
    left: at,
    right: at + 1,
  }));
  return { model, glyphs: repaired(glyphs, false) };
}

/** Readings alternate between the models. A doubted word is marked with a question mark. */
function settled([first = '', ...others]: string[]) {
  const glyphs = vote(
    opinion('tur', first),
    others.map((line, index) => opinion(index % 2 ? 'tur' : 'eng', line)),
  );
  return toWords(glyphs, { left: 0, top: 0, right: 99, bottom: 9 })
    .map(word => word.text + (isDoubtful(word) ? '?' : ''))
    .join(' ');
}

test.each([
  ['2 kaşığı süt', ['2 kaşığı süt', '2 kasig1 siit']],
  ['peynir+1 elma', ['peynir*1 elma', 'peynir+1 elma']],
  ['8 yk', ['B yk', '8 yk', '8 yk', '8 yk']],
  ['75g', ['759', '75g', '759', '759']],
  ['1,5 dilim', ['15 dilim', '1,5 dilim', '15 dilim', '1,5 dilim']],
  ['3? köfte', ['3 köfte', '3 kofte', '8 köfte', '3 kofte']],
  ['2? ceviz', ['2 ceviz', '12 ceviz', '2 ceviz', '2 ceviz']],
  ['50? g', ['S0 g', 'S0 g']],
  ['8? kaşık', ['B kaşık', 'B kasik']],
  ['Meyve: 1', ['Meyve: |', 'Meyve: |']],
  ['½? yağ', ['Ya yağ', '% yag']],
])('settles on “%s”', (expected, readings) => {
  expect(settled(readings)).toBe(expected);
});
