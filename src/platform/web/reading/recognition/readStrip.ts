import { runsOf, widthOf } from '../../../../reader/layout/geometry';
import type { Box, Word } from '../../../../types/recognition.type';
import { isBullet, withoutBullet } from '../picture/bullets';
import {
  AS_IT_IS,
  cutOut,
  SIDE_MARGIN,
  type Treatment,
} from '../picture/cutOut';
import type { Gray } from '../picture/gray';
import { LINE } from '../picture/straighten';
import { hasAccent, isDash, type Strip } from '../picture/strips';

import { asManyAsInked, checkedAgainstInk, withLeadingOne } from './byInk';
import type { Engines, Glyph, Model } from './engine';
import { repaired, withHalves } from './lookAlikes';
import { numberedPart } from './numberedPart';
import { isGarbled, mayHideAmount, respelt } from './respell';
import { type Opinion, textOf, vote } from './vote';
import { isKnown, toWords, withNumberDoubted, withWholeApart } from './words';

const SHARPER: Treatment = { stretch: 1.1, sharpen: 1.5 };
const WIDER: Treatment = { stretch: 1.3, sharpen: 1.5 };
const WIDEST: Treatment = { stretch: 1.35, sharpen: 0 };
const SOFTER: Treatment = { stretch: 1.15, sharpen: -0.7 };
const SHARPEST: Treatment = { stretch: 1.05, sharpen: 3.5 };
const SURE = 0.9;

/**
 * Reads one line. Unless that gives plain, sure words, the English model reads
 * its numbers too, and where the two differ, both look again. A word that is
 * garbled even then gets two last tries.
 */
export async function readStrip(
  strip: Strip,
  ink: Gray,
  engines: Engines,
): Promise<Word[]> {
  if (isDash(strip)) return [{ text: '-', box: strip.box, confidence: 1 }];
  if (!hasAccent(strip) && strip.marks.every(mark => isBullet(mark, ink)))
    return [];
  const line = withoutBullet(strip, ink);
  const { box } = line;
  const isLone = widthOf(box) < LINE && !hasAccent(line);

  async function ask(
    model: Model,
    treatment: Treatment,
    part: Box = box,
  ): Promise<Opinion> {
    const onPage = (x: number): number =>
      box.left - SIDE_MARGIN + x / treatment.stretch;
    const glyphs = await engines[model](cutOut(ink, part, treatment));
    const placed = glyphs.map(glyph => ({
      ...glyph,
      left: onPage(glyph.left),
      right: onPage(glyph.right),
    }));
    return { model, glyphs: repaired(asManyAsInked(placed, line), isLone) };
  }

  const first = await ask('tur', AS_IT_IS);
  const words = toWords(first.glyphs, box);
  const isSure = readsSurely(first, words);
  if (isSure && !/\d/.test(textOf(first)) && !isLone)
    return withLeadingOne(words, line);
  const checked = (glyphs: Glyph[]): Word[] =>
    checkedAgainstInk(toWords(glyphs, box), line, ink).map(withWholeApart);
  const part = isSure && numberedPart(words, line);
  if (part && figuresIn(await ask('eng', SHARPER, part)) === figuresIn(first))
    return checked(first.glyphs);

  const second = await ask('eng', SHARPER);
  const isSettled =
    isSure && numbersIn(first) !== '' && numbersIn(first) === numbersIn(second);
  const more = isSettled
    ? []
    : await Promise.all([ask('tur', WIDER), ask('eng', WIDEST)]);
  const others = [second, ...more].map(other =>
    textOf(first).includes('%')
      ? other
      : { ...other, glyphs: withHalves(other.glyphs) },
  );
  const wordsOf = (opinions: Opinion[]): Word[][] =>
    opinions.map(({ glyphs }) => toWords(glyphs, box));
  const voted = checked(repaired(vote(first, others), isLone));
  const rivals = wordsOf([first, ...others]);
  const spelt = (): Word[] => respelt(voted, rivals);
  const hasGarble = (): boolean =>
    spelt().some(word => isGarbled(word, rivals));
  if (isSettled || !hasGarble()) return spelt();

  rivals.push(
    ...wordsOf(await Promise.all([ask('tur', SOFTER), ask('tur', SHARPEST)])),
  );
  // The garbled word may have been a unit, so the numbers beside it cannot be trusted.
  if (!hasGarble()) return spelt();
  return spelt().map(word =>
    isGarbled(word, rivals)
      ? { ...word, confidence: 0 }
      : withNumberDoubted(word),
  );
}

/** A weak letter does no harm in a known word, unless that is so short as to be one letter from another. */
function readsSurely({ glyphs }: Opinion, words: Word[]): boolean {
  const isWeak = ({ confidence }: Glyph): boolean => confidence <= SURE;
  const weak = runsOf(glyphs, ({ text }) => text !== ' ').filter(run =>
    run.some(isWeak),
  );
  if (mayHideAmount(words)) return false;
  return (
    weak.length === 0 ||
    (words.every(isKnown) &&
      weak.every(
        run =>
          /\p{L}{4}/u.test(textOf({ glyphs: run })) &&
          run.filter(isWeak).every(({ text }) => /\p{L}/u.test(text)),
      ))
  );
}

function numbersIn(opinion: Opinion): string {
  return (
    textOf(opinion)
      .match(/(?<![\p{L}\d])\d+([,.:/-]\d+)*/gu)
      ?.join(' ') ?? ''
  );
}

/** The numbers and the signs between them. */
function figuresIn(opinion: Opinion): string {
  return (
    textOf(opinion)
      .match(/\d+([,.]\d+)*|[^\p{L}\s,.]/gu)
      ?.join(' ') ?? ''
  );
}
