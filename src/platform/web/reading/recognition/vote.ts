import { fold } from '../../../../../core/helpers/text.helper';

import { inSlots } from './align';
import type { Glyph, Model } from './engine';

export type Opinion = { model: Model; glyphs: Glyph[] };

/** The Turkish model cannot write these, nor the English one those. */
const ENGLISH_ONLY = /[+=]/;
const TURKISH_ONLY = /[çğıöşüâÇĞİÖŞÜ]/;
const DIGIT = /\d/;
/** The confidence given to a number that the readings disagree about. */
const DISPUTED = 0.5;

const textOf = ({ glyphs }: Opinion): string =>
  glyphs.map(({ text }) => text).join('');
const digitsOf = (opinion: Opinion): string =>
  textOf(opinion).replace(/\D/g, '');

/** Settles several readings of a line, character by character. The first is a Turkish one. */
export function vote(first: Opinion, others: Opinion[]): Glyph[] {
  const dealt = [first, ...others].map(({ model, glyphs }) => ({
    model,
    slots: inSlots(first.glyphs, glyphs),
  }));
  const ballots = Array.from(
    { length: 2 * first.glyphs.length + 1 },
    (_, slot) =>
      dealt.map(({ model, slots }) => ({ model, glyphs: slots[slot] ?? [] })),
  );
  const hasSign = ballots.map(ballot =>
    ballot.some(opinion => ENGLISH_ONLY.test(textOf(opinion))),
  );
  const inTurkishWord = turkishSlots(first);
  return ballots.flatMap((ballot, slot) => {
    const texts = ballot.map(textOf).join('');
    const isNearSign = hasSign
      .slice(Math.max(0, slot - 2), slot + 3)
      .includes(true);
    const isTurkish =
      TURKISH_ONLY.test(texts) ||
      (inTurkishWord.has(slot) && !isNearSign && !/[\d( ]/.test(texts));
    if (isTurkish)
      return elect(
        ballot.filter(({ model }) => model === 'tur'),
        1,
      );
    if (hasSign[slot])
      return elect(
        ballot.filter(opinion => ENGLISH_ONLY.test(textOf(opinion))),
        1,
      );
    return elect(ballot, isNearSign ? 0.5 : 1.1);
  });
}

/** The slots in and around each word that has a Turkish letter. */
function turkishSlots(opinion: Opinion): Set<number> {
  const words = [...textOf(opinion).matchAll(/\p{L}+/gu)].filter(([word]) =>
    TURKISH_ONLY.test(word),
  );
  return new Set(
    words.flatMap(({ 0: word, index }) =>
      Array.from(
        { length: 2 * word.length + 1 },
        (_, slot) => 2 * index + slot,
      ),
    ),
  );
}

function elect(ballot: Opinion[], turkishWeight: number): Glyph[] {
  const weightOf = (opinion: Opinion): number =>
    (opinion.model === 'tur' ? turkishWeight : 1) *
    // Both models lean towards letters, so a digit that one saw is likelier than it looks.
    (DIGIT.test(textOf(opinion)) ? 1.2 : 1) *
    (0.2 +
      Math.min(
        opinion.glyphs.length > 0 ? 1 : 0.7,
        ...opinion.glyphs.map(glyph => glyph.confidence),
      ));
  const backing = (opinion: Opinion): number =>
    ballot
      .filter(other => fold(textOf(other)) === fold(textOf(opinion)))
      .reduce((sum, other) => sum + weightOf(other), 0);

  const winner = ballot.reduce((best, opinion) =>
    backing(opinion) > backing(best) ? opinion : best,
  );
  if (!DIGIT.test(textOf(winner))) return winner.glyphs;
  const agreeing = ballot.filter(
    opinion => digitsOf(opinion) === digitsOf(winner),
  );
  const hasRival = ballot.some(
    opinion => !agreeing.includes(opinion) && digitsOf(opinion) !== '',
  );
  const isDisputed = hasRival || agreeing.length <= ballot.length / 2;
  const doubt = agreeing.reduce(
    (left, { glyphs }) =>
      left * (1 - Math.min(...glyphs.map(glyph => glyph.confidence))),
    1,
  );
  return winner.glyphs.map(glyph => ({
    ...glyph,
    confidence: isDisputed ? DISPUTED : 1 - doubt,
  }));
}
