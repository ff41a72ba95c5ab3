import { sumOf } from '../../../../core/helpers/decimal.helper';
import type { RecognizedPage, Word } from '../../../types/recognition.type';

/** From this length, a word is wider than it is tall. */
const LONG_WORD = 4;

/** A quarter turn clockwise. */
function turned({ width, height, words }: RecognizedPage): RecognizedPage {
  return {
    width: height,
    height: width,
    words: words.map(word => {
      const { left, top, right, bottom } = word.box;
      const box = {
        left: height - bottom,
        top: left,
        right: height - top,
        bottom: right,
      };
      return { ...word, box };
    }),
  };
}

function liesSideways(words: Word[]): boolean {
  const long = words.filter(({ text }) => text.length >= LONG_WORD);
  return (
    sumOf(long, ({ box }) =>
      Math.sign(box.bottom - box.top - (box.right - box.left)),
    ) > 0
  );
}

/** On a line, each word comes to the left of the one read before it. */
function runsBackwards(words: Word[]): boolean {
  const steps = words.map(({ box }, index) => {
    const next = words[index + 1]?.box;
    const middle = (box.top + box.bottom) / 2;
    return next && next.top < middle && middle < next.bottom
      ? next.left - box.left
      : 0;
  });
  return sumOf(steps, Math.sign) < 0;
}

/** The systems read a page that lies on its side or upside down, but leave its boxes as they lie. */
export function upright(page: RecognizedPage): RecognizedPage {
  const level = liesSideways(page.words) ? turned(page) : page;
  return runsBackwards(level.words) ? turned(turned(level)) : level;
}
