import type { Box } from '../../types/recognition.type';

import { areLevel, boundsOf, standsBetween } from './geometry';
import { joined, type Phrase, textOf } from './phrases';
import { DOUBTED, isDoubtful } from './sourceLine';

/** In text heights. */
const WIDEST_INDENT = 3;

const NUMBERING = /^(\d\d?[.)]|[a-h]\))$/i;
/** Dashes, stars, rings, ticks and arrows, as recognition gives them. */
const BULLET = /^([-–—*»>©®°o0v/]|[*»>%+-]{2})$/i;

/** A list's bullets or numbers can stand apart from their lines, but are no column. Bullets are dropped. */
export function withMarkersSettled(
  phrases: Phrase[],
  uprights: Box[],
  textHeight: number,
): Phrase[] {
  const whole = new Set(
    withoutMisreadBullets(phrases, textHeight)
      .map(withoutStrayDigit)
      .map(withOptionDoubted),
  );
  for (const marker of [...whole]) {
    const isNumber = NUMBERING.test(textOf(marker));
    if (!isNumber && !BULLET.test(textOf(marker))) continue;
    const line = [...whole].find(
      phrase =>
        leadsInto(marker.box, phrase, textHeight) &&
        !uprights.some(rule => standsBetween(rule, marker.box, phrase.box)),
    );
    if (!line) continue;
    whole.delete(marker);
    if (!isNumber) continue;
    whole.delete(line);
    whole.add(joined([marker, line]));
  }
  return [...whole];
}

function leadsInto(marker: Box, line: Phrase, textHeight: number): boolean {
  return (
    areLevel(line.box, marker) &&
    line.box.left > marker.left &&
    line.box.left - marker.right < WIDEST_INDENT * textHeight &&
    /\p{L}{2}/u.test(textOf(line))
  );
}

/** In a column of bullets, a doubted character before a line's own start is one more bullet. */
function withoutMisreadBullets(
  phrases: Phrase[],
  textHeight: number,
): Phrase[] {
  const bullets = phrases
    .flatMap(({ words }) => words.slice(0, 1))
    .filter(({ text }) => BULLET.test(text));
  return phrases.flatMap(phrase => {
    const [first, ...words] = phrase.words;
    // One side of its own bullet may have become its first digit: "160 g" for "☐ 60 g".
    if (
      first &&
      /^[01]\d+$/.test(first.text) &&
      bullets.some(
        ({ box }) =>
          box.left - textHeight / 3 < first.box.left &&
          first.box.left < box.right,
      )
    )
      return [
        { ...phrase, words: [{ ...first, confidence: DOUBTED }, ...words] },
      ];
    if (first?.text.length !== 1 || first.text === '½' || !isDoubtful(first))
      return [phrase];
    const rest = words.length > 0 ? [{ words, box: boundsOf(words) }] : [];
    const isBullet =
      bullets.filter(
        ({ box }) => Math.abs(box.left - first.box.left) < textHeight / 3,
      ).length > 1 &&
      (words.length > 0 ? rest : phrases).some(
        line =>
          leadsInto(first.box, line, textHeight) &&
          /^[\d\p{Lu}]/u.test(textOf(line)),
      );
    return isBullet ? rest : [phrase];
  });
}

/** A doubted digit before a line's own amount is most often a tick box. The amount takes over the doubt. */
function withoutStrayDigit(phrase: Phrase): Phrase {
  const [first, amount, ...rest] = phrase.words;
  if (
    !first ||
    !amount ||
    !isDoubtful(first) ||
    !/^[01] [1-9]\d* \p{L}/u.test(textOf(phrase))
  )
    return phrase;
  return {
    ...phrase,
    words: [{ ...amount, confidence: first.confidence }, ...rest],
  };
}

/** A ringed number is read as a © or an @, and may have made its line one option of several. */
function withOptionDoubted(phrase: Phrase): Phrase {
  if (!/^[©®@] \d/.test(textOf(phrase))) return phrase;
  return {
    ...phrase,
    words: phrase.words.map(word =>
      /^\d/.test(word.text) ? { ...word, confidence: DOUBTED } : word,
    ),
  };
}
