import { expect, test } from '@jest/globals';

import { drawnPage } from '../../../../../test/pages';
import { isDoubtful } from '../../../../reader/layout/sourceLine';

import { withWeakPrintDoubted } from './weakPrint';

const CLEAR = Array(12).fill('1 su bardağı süt').join('\n');

function doubtedIn(drawing: string): string[] {
  const words = drawnPage(drawing).words.map(word => ({
    ...word,
    confidence: word.text.includes('~') ? 0.7 : 1,
  }));
  return withWeakPrintDoubted(words)
    .filter(isDoubtful)
    .map(({ text }) => text);
}

test('doubts the numbers in a patch of weak print, and no others', () => {
  expect(doubtedIn(`2 d~lim ekm~k\n5 ad~t zeyt~n\n\n\n\n\n${CLEAR}`)).toEqual([
    '2',
    '5',
  ]);
});

test('lets a weak word or two pass', () => {
  expect(doubtedIn(`2 d~lim ekm~k\n${CLEAR}`)).toEqual([]);
});
