import type { FlagReason } from '../../../core/schemas/list.schema';
import type { SourceLine } from '../../types/parsedList.type';
import { flatMapped } from '../runs';
import { readTerms } from '../words/readTerms';
import { groupNamedBy, has, is, isMark, only, type Term } from '../words/terms';

/** The terms of a line, or some of them. Their places count from the start of `text`. */
export type Line = SourceLine & {
  terms: Term[];
  /** What Review shows beside a flagged row. */
  source: string;
  /** It is no part of the plan, whatever foods it names: a reply in a chat, say. */
  isRemark: boolean;
  /** A blank line stands above it. */
  followsGap: boolean;
  /** A doubt about everything on the line. */
  flag: FlagReason | null;
};

/** In "Değişim sayısı", the second word is no misspelt "kayısı". */
function withoutGuessesInTitle(terms: Term[]): Term[] {
  const isGuess = (term: Term): boolean =>
    term.doubtful && term.kind === 'food' && !groupNamedBy(term);
  const isTitle =
    terms.some(isGuess) &&
    !has(terms, 'colon', 'comma') &&
    only(terms, 'number').every(({ text }) => /[:.]\d\d$/.test(text)) &&
    terms.some(
      term =>
        is(term, 'meal', 'day', 'column', 'total', 'daily') ||
        (is(term, 'unit') && term.unit === 'exchange'),
    );
  return isTitle
    ? terms.map(term => (isGuess(term) ? { ...term, kind: 'unknown' } : term))
    : terms;
}

export function lineOf(
  { text, doubts }: SourceLine,
  more?: Partial<Line>,
): Line {
  return {
    text,
    doubts,
    terms: withoutGuessesInTitle(readTerms({ text, doubts })),
    source: more?.source ?? text,
    isRemark: more?.isRemark ?? false,
    followsGap: more?.followsGap ?? false,
    flag: more?.flag ?? null,
  };
}

/** The same line, in other words. */
export function reworded(
  { source, isRemark, followsGap, flag }: Line,
  words: SourceLine,
): Line {
  return lineOf(words, { source, isRemark, followsGap, flag });
}

export function cutOut(
  { text, doubts }: SourceLine,
  from: number,
  to = text.length,
): SourceLine {
  return {
    text: text.slice(from, to),
    doubts: doubts
      .filter(({ start, end }) => end > from && start < to)
      .map(({ start, end }) => ({
        start: Math.max(0, start - from),
        end: end - from,
      })),
  };
}

export function joinUp(lines: SourceLine[], separator: string): SourceLine {
  let offset = 0;
  const doubts = flatMapped(lines, line => {
    const moved = line.doubts.map(({ start, end }) => ({
      start: start + offset,
      end: end + offset,
    }));
    offset += line.text.length + separator.length;
    return moved;
  });
  return { text: lines.map(line => line.text).join(separator), doubts };
}

/** A line in the reader's own words, which the next stages read like any other. */
export function lineSaying(text: string, more?: Partial<Line>): Line {
  return lineOf({ text, doubts: [] }, more);
}

export function wordsIn(terms: Term[]): Term[] {
  return terms.filter(term => !isMark(term));
}

export function outsideBrackets(terms: Term[]): Term[] {
  if (!has(terms, 'open')) return [...terms];
  let depth = 0;
  return terms.filter(term => {
    const wasInside = depth > 0;
    depth = Math.max(
      0,
      depth + Number(is(term, 'open')) - Number(is(term, 'close')),
    );
    return depth === 0 && !wasInside;
  });
}

/** For what several stages ask of the same line. */
export function onceEach<T>(read: (line: Line) => T): (line: Line) => T {
  const known = new WeakMap<Line, { result: T }>();
  return line => {
    let entry = known.get(line);
    if (!entry) known.set(line, (entry = { result: read(line) }));
    return entry.result;
  };
}
