import { fold } from '../../../core/helpers/text.helper';
import type { SourceLine } from '../../types/parsedList.type';
import { namesIn } from '../vocabulary/names';
import { ABBREVIATED_FOODS } from '../vocabulary/tableFoods';

import { mendBreaks } from './breaks';
import { isEverydayWord, isLikely, type Word } from './context';
import { type Ending, type Stem, verbKindOf } from './endings';
import { knownStems, type Match, matchName } from './lexicon';
import { joinNumbers, valueOf } from './numbers';
import { remembering } from './remembering';
import { mendSlips } from './slips';
import { spell } from './spelling';
import type { Meaning, Term } from './terms';
import { type Token, tokenize } from './tokens';

const LONGEST_ABBREVIATION = 4;
const LONGEST_CELL = 24;
const ABBREVIATED = new Set(namesIn(fold(ABBREVIATED_FOODS)));
const NO_STEMS: Stem[] = [];

function toWords(tokens: Token[]): Word[] {
  const words: Word[] = [];
  for (const { kind, text, start, end } of tokens) {
    if (kind !== 'word') {
      // "Meat & alternatives"
      const stems = text === '&' ? knownStems('and') : NO_STEMS;
      words.push({ kind, text, start, end, stems, guessed: false });
      continue;
    }
    let cut = 0;
    for (const { length, stems, guessed } of spell(text)) {
      const piece = text.slice(cut, cut + length);
      const stop = cut + length === text.length ? end : start + cut + length;
      words.push({
        kind,
        text: piece,
        start: start + cut,
        end: stop,
        stems,
        guessed,
      });
      cut += length;
    }
  }
  return words;
}

/** The place of the next word of a name, past the dot of "y. kaşığı" or the hyphen of "low-fat". */
function nextPlace(words: Word[], at: number): number {
  const word = words[at];
  const mark = words[at + 1];
  if (!word || mark?.start !== word.end) return at + 1;
  const isDot = mark.text === '.' && word.text.length <= LONGEST_ABBREVIATION;
  const isHyphen = mark.kind === 'dash' && words[at + 2]?.start === mark.end;
  return isDot || isHyphen ? at + 2 : at + 1;
}

function placeOf(words: Word[], from: number, steps: number): number {
  return steps === 0 ? from : placeOf(words, nextPlace(words, from), steps - 1);
}

/** The name that starts at a word, unless the words around it speak against it. */
function matchAt(words: Word[], at: number, before: Term[]): Match | null {
  const word = words[at] as Word;
  if (word.kind !== 'word' || word.stems.length === 0) return null;
  const match = matchName(
    step => words[placeOf(words, at, step)]?.stems ?? NO_STEMS,
  );
  if (match?.words !== 1) return match;
  const fits = word.guessed
    ? isLikely(match.meaning, before, words, at)
    : !isEverydayWord(match.name, before[before.length - 1], words[at + 1]);
  return fits ? match : null;
}

function meaningOf(word: Word, match: Match | null): Meaning {
  if (word.kind === 'digits')
    return { kind: 'number', value: valueOf(word.text) };
  if (word.kind !== 'word') return { kind: word.kind };
  if (!match) return { kind: verbKindOf(word.text) ?? 'unknown' };
  const { meaning, ending } = match;
  if (ending === 'lacking') return { kind: 'filler' };
  return meaning.kind === 'food' && ending === 'having'
    ? { ...meaning, kind: 'ingredient' }
    : meaning;
}

function endsAbbreviation(word: Word, last: Term | undefined): boolean {
  return (
    word.text === '.' &&
    last?.end === word.start &&
    (['unit', 'size', 'otherUnit', 'day'].includes(last.kind) ||
      ABBREVIATED.has(last.text) ||
      (last.text.length < 4 &&
        ['unknown', 'cooked', 'filler'].includes(last.kind)))
  );
}

/** Every term gets every field, since engines read objects of one shape several times faster. */
function termOf(
  meaning: Meaning,
  start: number,
  end: number,
  text: string,
  ending: Ending,
  doubtful: boolean,
): Term {
  const {
    kind,
    food,
    unit,
    size,
    meal,
    days,
    value,
    upTo,
  }: Record<string, unknown> = meaning;
  return {
    kind,
    start,
    end,
    text,
    ending,
    doubtful,
    food,
    unit,
    size,
    meal,
    days,
    value,
    upTo,
  } as Term;
}

function termsOf(line: SourceLine): Term[] {
  const mended = mendSlips(line.text);
  const doubts = [...line.doubts, ...mended.doubts];
  const doubted = doubts.length > 0 ? new Uint8Array(line.text.length) : null;
  for (const { start, end } of doubts) doubted?.fill(1, start, end);

  const words = toWords(mendBreaks(tokenize(mended.text), mended.text));
  const terms: Term[] = [];
  for (let at = 0; at < words.length; at++) {
    const first = words[at] as Word;
    if (endsAbbreviation(first, terms[terms.length - 1])) continue;
    const match = matchAt(words, at, terms);
    const guessed = match?.words === 1 && first.guessed;
    if (match) at = placeOf(words, at, match.words - 1);
    const { end } = words[at] as Word;
    const meaning = meaningOf(first, match);
    // A word that is in the vocabulary was read right, however unsure recognition was.
    const unsure =
      (!match || end - first.start < 3) &&
      !!doubted?.subarray(first.start, end).includes(1);
    const doubtful = guessed || (unsure && meaning.kind !== 'food');
    terms.push(
      termOf(
        meaning,
        first.start,
        end,
        match?.name ?? first.text,
        match?.ending ?? 'none',
        doubtful,
      ),
    );
  }
  return joinNumbers(terms);
}

const termsOfCell = remembering(text => termsOf({ text, doubts: [] }));

/** A line as the foods, units, numbers, meals and marks that it holds. */
export function readTerms(line: SourceLine): Term[] {
  return line.doubts.length === 0 && line.text.length <= LONGEST_CELL
    ? [...termsOfCell(line.text)]
    : termsOf(line);
}
