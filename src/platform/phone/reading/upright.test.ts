import type { Box, RecognizedPage } from '../../../types/recognition.type';

import { upright } from './upright';

const [WIDTH, HEIGHT] = [600, 800];

const PAGE: RecognizedPage = {
  width: WIDTH,
  height: HEIGHT,
  words: ['Sabah', '2 ince dilim ekmek', '1 kibrit kutusu peynir'].flatMap(
    (line, row) =>
      line.split(' ').map((text, column) => {
        const [left, top] = [40 + column * 100, 50 + row * 40];
        const box = {
          left,
          top,
          right: left + text.length * 12,
          bottom: top + 20,
        };
        return { text, box, confidence: 1 };
      }),
  ),
};

function lying(width: number, height: number, move: (box: Box) => number[]) {
  const words = PAGE.words.map(word => {
    const [left, top, right, bottom] = move(word.box);
    return { ...word, box: { left, top, right, bottom } as Box };
  });
  return { width, height, words };
}

test.each([
  ['upright', PAGE],
  [
    'on its right side',
    lying(HEIGHT, WIDTH, b => [
      HEIGHT - b.bottom,
      b.left,
      HEIGHT - b.top,
      b.right,
    ]),
  ],
  [
    'on its left side',
    lying(HEIGHT, WIDTH, b => [
      b.top,
      WIDTH - b.right,
      b.bottom,
      WIDTH - b.left,
    ]),
  ],
  [
    'upside down',
    lying(WIDTH, HEIGHT, b => [
      WIDTH - b.right,
      HEIGHT - b.bottom,
      WIDTH - b.left,
      HEIGHT - b.top,
    ]),
  ],
])('a page that lies %s comes out upright', (_, page) => {
  expect(upright(page)).toEqual(PAGE);
});
