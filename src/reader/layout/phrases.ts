import type { Box, Word } from '../../types/recognition.type';

import {
  areLevel,
  around,
  boundsOf,
  centreY,
  heightOf,
  isColumnEdge,
  median,
  runsOf,
  standsBetween,
} from './geometry';

/** Words that follow one another on a line. */
export type Phrase = { words: Word[]; box: Box };

/** In text heights: a wider gap than this is no mere space. */
const WIDEST_SPACE = 1.1;
/** Nor is this one, where it ends at the left edge of a column. */
const NARROWEST_GUTTER = 0.6;
/** Nor even this, if it is also so many times as wide as the line's usual space. */
const [TIGHTEST_GUTTER, WIDER_THAN_SPACE] = [0.4, 1.5];

export function textOf({ words }: Pick<Phrase, 'words'>): string {
  return words.map(word => word.text).join(' ');
}

/** Joins words into phrases, which end at a wide gap or an upright rule. */
export function findPhrases(
  words: Word[],
  uprights: Box[],
  textHeight: number,
): Phrase[] {
  const phrases: Phrase[] = [];
  for (const word of [...words].sort((a, b) => a.box.left - b.box.left)) {
    const offset = ({ box }: Phrase): number =>
      Math.abs(centreY(box) - centreY(word.box));
    const height = Math.max(textHeight, heightOf(word.box));
    const [phrase] = phrases
      .filter(
        ({ box }) =>
          word.box.left - box.right < WIDEST_SPACE * height &&
          areLevel(box, word.box) &&
          !uprights.some(rule => standsBetween(rule, box, word.box)),
      )
      .sort((a, b) => offset(a) - offset(b));
    if (phrase) {
      phrase.words.push(word);
      phrase.box = around([phrase.box, word.box]);
    } else {
      phrases.push({ words: [word], box: word.box });
    }
  }
  return phrases.flatMap(phrase =>
    partedAtColumns(phrase, phrases, textHeight),
  );
}

/** A full cell comes nearly as close to the next as one word to another. */
function partedAtColumns(
  { words }: Phrase,
  all: Phrase[],
  textHeight: number,
): Phrase[] {
  const startsColumn = ({ box }: Word): boolean =>
    isColumnEdge(
      box,
      all.map(other => other.box),
      textHeight / 4,
    );
  const space = median(
    words.slice(1).map(({ box }, at) => box.left - (words[at]?.box.right ?? 0)),
  );
  const gutter = Math.min(
    NARROWEST_GUTTER * textHeight,
    Math.max(TIGHTEST_GUTTER * textHeight, WIDER_THAN_SPACE * space),
  );
  return runsOf(
    words,
    (word, run) =>
      word.box.left - boundsOf(run).right < gutter || !startsColumn(word),
  ).map(run => ({ words: run, box: boundsOf(run) }));
}

/** The phrases that share a line, from the top down and from the left. */
export function inRows(phrases: Phrase[]): Phrase[][] {
  const downwards = [...phrases].sort(
    (a, b) => centreY(a.box) - centreY(b.box),
  );
  return runsOf(downwards, ({ box }, row) => {
    const middle = median(row.map(phrase => centreY(phrase.box)));
    const height = Math.max(
      heightOf(box),
      ...row.map(phrase => heightOf(phrase.box)),
    );
    return centreY(box) - middle < height / 2;
  }).map(row => row.sort((a, b) => a.box.left - b.box.left));
}

export function joined(phrases: Phrase[]): Phrase {
  return {
    words: phrases.flatMap(({ words }) => words),
    box: boundsOf(phrases),
  };
}

/** A whole cell as one phrase, however many lines it takes. */
export function asOne(cell: Phrase[]): Phrase {
  return joined(inRows(cell).flat());
}
