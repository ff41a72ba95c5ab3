import { fold } from '../../../core/helpers/text.helper';
import { listsFood } from '../counts/amounts';
import { type Line, wordsIn } from '../lines/line';
import { noteOf } from '../rows/wording';
import { onFrom, upTo } from '../runs';
import { hints } from '../vocabulary/cues';
import { says } from '../vocabulary/menuCues';
import { has, is, isMark, type Term } from '../words/terms';

/** A few words that stand before a line's foods, or on a line of their own. */
export type Title = { line: Line; terms: Term[]; text: string; rest: Term[] };

const LONGEST = 7;
const INDEX = /(?<![a-z\d])(?:[a-e]|i{1,3})(?![a-z\d])|(?<!\d)[1-9](?![\d'])/;
const COUNTING = [
  ['1', '2'],
  ['a', 'b'],
  ['i', 'ii'],
];

function titleOn(line: Line): Title | null {
  const all = onFrom(line.terms, term => !isMark(term));
  const terms = upTo(all, term => is(term, 'colon', 'dash'));
  if (listsFood(terms) || wordsIn(terms).length > LONGEST) return null;
  const [text] = noteOf(terms, line.text);
  return text ? { line, terms, text, rest: all.slice(terms.length + 1) } : null;
}

/** "Tabak 1" and "Tabak 2": the same word, counted on. The courses of one meal are counted too. */
function countedOn(titles: Title[]): Title[] {
  const series = new Map<string, { indexes: string[]; titles: Title[] }>();
  for (const title of titles) {
    const text = fold(title.text);
    const index = INDEX.exec(text);
    if (!index || has(title.terms, 'dayWord', 'otherUnit')) continue;
    const before = text.slice(0, index.index).trim();
    const after = /^[.)] ?([a-z]+)/.exec(text.slice(index[0].length))?.[1];
    const isLone = text.length <= 3 && title.rest.length === 0;
    const word = before || after || (isLone ? '' : null);
    if (word === null || hints(word, 'course') || says(word, 'course'))
      continue;
    const found = series.get(word) ?? { indexes: [], titles: [] };
    found.indexes.push(index[0]);
    found.titles.push(title);
    series.set(word, found);
  }
  const counted = [...series.values()].find(({ indexes }) =>
    COUNTING.some(([one, two]) => indexes[0] === one && indexes[1] === two),
  );
  return counted?.titles ?? [];
}

/** "Et çıkarsa", "Sebze günü", "Etsiz menü", "Yazın". */
function namesCase({ terms }: Title): boolean {
  const words = wordsIn(upTo(terms, term => is(term, 'open')));
  return (
    is(words[words.length - 1], 'sometimes', 'occasion', 'dayWord', 'option') ||
    /^(if|when)$/.test(words[0]?.text ?? '')
  );
}

/** Its own words offer a choice, and not only its place. */
export function saysOption({ terms }: Title): boolean {
  return has(terms, 'option', 'occasion', 'sometimes', 'example');
}

/** Titles that stand in parallel part a meal's options, whatever they call them. */
export function optionTitlesIn(lines: Line[]): Map<Line, Title> {
  const titles = lines.map(titleOn).filter(title => title !== null);
  if (titles.length < 2) return new Map();
  const counted = countedOn(titles);
  const cases = titles.filter(
    title =>
      namesCase(title) &&
      !has(title.terms, 'day', 'ordinal', 'number', 'pickOne') &&
      !says(title.text, 'choose'),
  );
  // Under foods that have no case, "Acıkırsanız: …" adds to them.
  const opening = lines.slice(
    0,
    upTo(lines, ({ terms }) => listsFood(terms)).length + 1,
  );
  // "Protein seçeneği" and "Ekmek seçeneği" are parts of one meal.
  const namesParts = cases.some(({ text }) => says(text, 'part'));
  const opensMeal =
    !namesParts && cases[1] && opening.some(line => line === cases[0]?.line);
  const parallel = counted.length > 0 ? counted : opensMeal ? cases : [];
  return new Map(parallel.map(title => [title.line, title]));
}
