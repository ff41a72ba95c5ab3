import { type Stem, stemsOf, verbKindOf } from './endings';
import { kindOf, knownStems, matchName, WORDS } from './lexicon';
import { remembering } from './remembering';

/** A written word, or one of several that were run together. No stems means unknown. */
type Piece = { length: number; stems: Stem[]; guessed: boolean };

const LONGEST_WORD = 40;
const LONGEST_PIECE = 14;
const SHORTEST_GUESS = 5;

/** The same for the letters that recognition confuses: ü and ii, ç and g, m and rn, ı and l. */
function shapeOf(word: string): string {
  return word
    .replace(/rn/g, 'm')
    .replace(/ii|[lu]/g, 'i')
    .replace(/[gq]/g, 'c')
    .replace(/v/g, 'y');
}

/** Slips that leave no doubt of the word, once undone: a doubled key, "ri" for n, "d" for ğ. */
const UNDOINGS: [RegExp, string][] = [
  [/l$/, 'i'],
  [/ii/, 'il'],
  [/ii/, 'li'],
  [/iu/, 'u'],
  [/j$/, 'g'],
  [/sch/g, 's'],
  [/w$/, 'v'],
  [/rn/g, 'm'],
  [/c(?=[^c]*$)/, 'e'],
  [/(?<=..)in(?=..)/, 'm'],
  [/(?<=.)h/, 'li'],
  [/(?<=[aeiou])d/, 'g'],
  [/(?<=...)g|(?<=.)g(?=..)/, 's'],
  [/ri(?!.*ri)/, 'n'],
  [/(?<=.)g/g, 's'],
  [/ri/, 'n'],
  [/lc/, 'k'],
  [/ti/, 'u'],
  [/(.)\1/, '$1'],
];

/** Three groups' names are too short for any slip to be guessed at, save these. */
const SHORT_NAMES: [RegExp, string][] = [
  [/^s([uo][tlf]|ilt)$/, 'sut'],
  [/^yo[gq]$/, 'yag'],
  [/^(ef|ct)$/, 'et'],
];

type Index = {
  byShape: Map<string, string>;
  byEdge: Map<string, string[]>;
  byConsonants: Map<string, string[]>;
};
let index: Index | undefined;

/** One slip leaves either the first two letters of a word as they were, or the last two. */
function edgesOf(word: string): string[] {
  return [`${word.slice(0, 2)}-`, `-${word.slice(-2)}`];
}

function consonantsOf(word: string): string {
  return word.charAt(0) + word.slice(1).replace(/[aeiou]/g, '');
}

function file(lists: Map<string, string[]>, key: string, word: string): void {
  const words = lists.get(key);
  if (words) words.push(word);
  else lists.set(key, [word]);
}

function buildIndex(): Index {
  const built: Index = {
    byShape: new Map(),
    byEdge: new Map(),
    byConsonants: new Map(),
  };
  for (const word of WORDS) {
    const shape = shapeOf(word);
    if (word.length > 2 && !built.byShape.has(shape))
      built.byShape.set(shape, word);
    if (word.length < SHORTEST_GUESS) continue;
    for (const edge of edgesOf(word)) file(built.byEdge, edge, word);
    file(built.byConsonants, consonantsOf(word), word);
  }
  return built;
}

/** One letter added, dropped or changed, or two swapped. */
function isOneSlipFrom(a: string, b: string): boolean {
  if (Math.abs(a.length - b.length) > 1) return false;
  let start = 0;
  while (start < a.length && a[start] === b[start]) start++;
  let [endA, endB] = [a.length, b.length];
  while (endA > start && endB > start && a[endA - 1] === b[endB - 1]) {
    endA--;
    endB--;
  }
  const differing = Math.max(endA, endB) - start;
  const swapped =
    endA === endB && a[start] === b[start + 1] && a[start + 1] === b[start];
  return differing === 1 || (differing === 2 && swapped);
}

function byShape(word: string, { byShape: known }: Index): Stem[] {
  const readings = [word];
  for (const [slip, right] of UNDOINGS) {
    const undone = word.replace(slip, right);
    if (undone !== word && (undone.length > 2 || undone === 'et'))
      readings.push(undone);
  }
  const stems: Stem[] = [];
  for (const reading of readings)
    for (const stem of stemsOf(reading))
      if (stem.ending === 'none' || stem.word.length >= SHORTEST_GUESS)
        stems.push(stem);
  const exact = stems.filter(stem => WORDS.has(stem.word));
  if (exact.length > 0) return exact;
  return stems.flatMap(stem => {
    const found = known.get(shapeOf(stem.word));
    return found ? [{ ...stem, word: found }] : [];
  });
}

/** One typo, or every vowel left out: "yumrta", "pynr". */
function bySlip(word: string, { byEdge, byConsonants }: Index): Stem[] {
  const full = byConsonants.get(word);
  if (full) return full.flatMap(knownStems);
  if (word.length < SHORTEST_GUESS - 1) return [];
  const stems: Stem[] = [];
  for (const edge of edgesOf(word))
    for (const known of byEdge.get(edge) ?? [])
      if (isOneSlipFrom(word, known)) stems.push(...knownStems(known));
  return stems;
}

function pieceOf(word: string): Piece {
  return { length: word.length, stems: knownStems(word), guessed: false };
}

/** "incedilim" is two words. Only the last may have a case ending, and few are shorter than three letters. */
function unglue(word: string, piecesLeft = 4): Piece[] | null {
  const whole = pieceOf(word);
  if (whole.stems.some(stem => stem.word.length > 2 || word === 'et'))
    return [whole];
  for (let cut = word.length - 2; piecesLeft > 1 && cut >= 2; cut--) {
    if (cut > LONGEST_PIECE) continue;
    const first = word.slice(0, cut);
    if (
      !(
        WORDS.has(first) ||
        (/(l[iu]|s[iu]z)$/.test(first) &&
          knownStems(first).some(stem => stem.word.length > 2))
      ) ||
      (cut === 2 && !/su|on|gr|yk|tk|sb|kk|uc|ml|cc/.test(first))
    )
      continue;
    const rest = unglue(word.slice(cut), piecesLeft - 1);
    if (rest) return [pieceOf(first), ...rest];
  }
  return null;
}

/** Recognition reads a leading digit as a letter, and joins it to its word: "lyumurta", "Sadet". */
function withLeadingDigit(word: string): Piece[] | null {
  const rest = /^[litzsb]/.test(word)
    ? word === 'lsu'
      ? [pieceOf('su')]
      : unglue(word.slice(1))
    : null;
  const kind = rest && matchName(at => rest[at]?.stems ?? [])?.meaning.kind;
  const follows =
    /^.(yemek|tatli)$/.test(word) ||
    kind === 'unit' ||
    (/^[li]/.test(word) && (kind === 'food' || kind === 'size'));
  return rest && follows
    ? [{ length: 1, stems: [], guessed: false }, ...rest]
    : null;
}

function work(word: string): Piece[] {
  const whole = pieceOf(word);
  // "Zytin" only seems to be the abbreviation "zyt" with an ending.
  const isFalseStem =
    word.length >= SHORTEST_GUESS &&
    whole.stems.every(stem => !/[aeiou]/.test(stem.word)) &&
    !kindOf(whole.stems);
  if (whole.stems.length > 0 && !isFalseStem) return [whole];
  const short = SHORT_NAMES.find(([slips]) => slips.test(word))?.[1];
  if (short) return [{ ...whole, stems: knownStems(short), guessed: true }];
  if (
    word.length > LONGEST_WORD ||
    word.length < 3 ||
    // "Ckmek" and "yeşilmercimek" only look like verbs.
    (verbKindOf(word) && !/(m[ae][kz]|m[iu]s|s[iu]z)$/.test(word))
  )
    return [whole];
  index ??= buildIndex();
  const shaped = byShape(word, index);
  if (shaped.length > 0) return [{ ...whole, stems: shaped }];
  const guess = { ...whole, stems: bySlip(word, index), guessed: true };
  // "Mondalina" is a fruit, though it comes apart into known words too.
  const isFood = kindOf(guess.stems) === 'food';
  return withLeadingDigit(word) ?? (isFood ? null : unglue(word)) ?? [guess];
}

/** What a folded word can stand for, allowing for endings, typos and recognition slips. */
export const spell = remembering(work);
