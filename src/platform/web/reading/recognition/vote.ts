import { fold } from '../../../../../core/helpers/text.helper';

import { inSlots } from './align';
import type { Glyph, Model } from './engine';

export type Opinion = { model: Model; glyphs: Glyph[] };

/** What each reading has at one place in the line. */
type Ballot = Opinion[];

/** The Turkish model misses these, and the English one cannot write those. */
const SIGN = /[+=½%]/;
const TURKISH_ONLY = /[çğıöşüâÇĞİÖŞÜ]/;
const DIGIT = /\d/;
const WITHIN_NUMBER = /[\d.,:/-]/;
/** The confidence given to a number that the readings disagree about. */
export const DISPUTED = 0.5;

export const textOf = ({ glyphs }: Pick<Opinion, 'glyphs'>): string =>
  glyphs.map(({ text }) => text).join('');
const digitsOf = (opinion: Opinion): string =>
  textOf(opinion).replace(/\D/g, '');
const saying = (ballot: Ballot, pattern: RegExp): Ballot =>
  ballot.filter(opinion => pattern.test(textOf(opinion)));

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
  const line = textOf(first);
  const turkishWords = turkishSlots(line);
  const elected = ballots.map((ballot, slot) => {
    const isNearSign =
      saying(ballots.slice(Math.max(0, slot - 2), slot + 3).flat(), SIGN)
        .length > 0;
    const before = line.slice(0, Math.floor(slot / 2));
    const after = line.slice(Math.ceil(slot / 2));
    return elect(
      entitled(ballot, before, after, turkishWords.has(slot) && !isNearSign),
      isNearSign ? 0.5 : 1.1,
    );
  });

  // A number is also in doubt if a reading saw a further digit next to it.
  const lost = ballots.map(
    (ballot, slot) =>
      elected[slot]?.length === 0 &&
      saying(ballot, DIGIT).some(opinion => confidenceOf(opinion) > 0.9),
  );
  return elected.flatMap((glyphs, slot) =>
    glyphs.map(glyph =>
      DIGIT.test(glyph.text) &&
      lost.slice(Math.max(0, slot - 2), slot + 3).includes(true)
        ? { ...glyph, confidence: DISPUTED }
        : glyph,
    ),
  );
}

/** Where some readings saw what the others are known to miss, only they have a say. */
function entitled(
  ballot: Ballot,
  before: string,
  after: string,
  inTurkishWord: boolean,
): Ballot {
  const isTurkish =
    saying(ballot, TURKISH_ONLY).length > 0 ||
    (inTurkishWord && saying(ballot, /[\d( ]/).length === 0);
  const isBesideDigit = /\d$/.test(before) || /^\d/.test(after);
  const claims = [
    isTurkish && !isBesideDigit
      ? ballot.filter(({ model }) => model === 'tur')
      : [],
    new Set(saying(ballot, DIGIT).map(({ model }) => model)).size < 2
      ? saying(ballot, SIGN)
      : [],
    /\d ?$/.test(before) && saying(ballot, /9/).length > 0
      ? saying(ballot, /g/)
      : [],
    /\d$/.test(before) &&
    /^\d/.test(after) &&
    saying(ballot, DIGIT).length === 0
      ? saying(ballot, WITHIN_NUMBER)
      : [],
  ];
  return claims.find(claim => claim.length > 0) ?? ballot;
}

/** The slots in and around each word that has a Turkish letter. */
function turkishSlots(line: string): Set<number> {
  const words = [...line.matchAll(/\p{L}+/gu)].filter(([word]) =>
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

function confidenceOf({ glyphs }: Opinion): number {
  return glyphs.length > 0
    ? Math.min(...glyphs.map(({ confidence }) => confidence))
    : 1;
}

function elect(ballot: Ballot, turkishWeight: number): Glyph[] {
  const weightOf = (opinion: Opinion): number =>
    (opinion.model === 'tur' ? turkishWeight : 1) *
    // Both models lean towards letters, so a digit that one saw is likelier than it looks.
    (digitsOf(opinion) && saying(ballot, /\p{L}/u).length > 0 ? 1.2 : 1) *
    (0.2 + confidenceOf(opinion));
  const backing = (opinion: Opinion): number =>
    ballot
      .filter(other => fold(textOf(other)) === fold(textOf(opinion)))
      .reduce((sum, other) => sum + weightOf(other), 0);

  const winner = ballot.reduce((best, opinion) =>
    backing(opinion) > backing(best) ? opinion : best,
  );
  if (!digitsOf(winner)) return winner.glyphs;
  const agreeing = ballot.filter(
    opinion => digitsOf(opinion) === digitsOf(winner),
  );
  const isDisputed =
    saying(ballot, DIGIT).length > agreeing.length ||
    agreeing.length <= ballot.length / 2;
  // The readings all look at the same ink, so weak ones do not add up to a sure one.
  const surest = Math.max(...agreeing.map(confidenceOf));
  return winner.glyphs.map(glyph => ({
    ...glyph,
    confidence: isDisputed ? DISPUTED : surest,
  }));
}
