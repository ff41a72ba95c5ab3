import { fold } from '../../../core/helpers/text.helper';
import { groupNamedBy, has, only } from '../words/terms';

import {
  type Cell,
  cellAt,
  cellsOf,
  isBlank,
  MOST_COLUMNS,
  namesMeal,
  numbersRows,
} from './cells';
import { type Line, wordsIn } from './line';

/** A `group` column counts one group. A `figure` is a row's number, its calories, a nutrient, a tick or an amount that no longer holds. */
export type Role =
  | 'day'
  | 'meal'
  | 'time'
  | 'food'
  | 'group'
  | 'alternative'
  | 'example'
  | 'remark'
  | 'figure';

/** A column of a table that has a row for each food or meal. `unit` is what its bare numbers count. */
export type Field = Cell & {
  role: Role;
  unit: string;
  /** It holds groups or their counts. */
  counts: boolean;
};

const LONGEST_HEADER = 30;

const FIGURES =
  /^(kalori|calories|k[ck]al|enerji|energy|kh|cho|karb|karbonhidrat|carbs?|pro|prot|lif|posa|fib(er|re)|sodyum|sodium|potasyum|fosfor|gi|puan|points|eski|onceki|old|previous|yedim|durum|done)\b/;
const REMARKS = /^(aciklama|not|notlar|notes?|comments?)\b/;
const HEADINGS =
  /^(?:(?:besin|yiyecek|yemek|gida|iceri[kg]|menu|miktar|olcu|porsiyon|birim|adet|gram|gramaj|agirli[kg]|grup|degisim|sayi|karsili[kg]|aciklama|ornek|alternatif|ogun|saat|zaman)(?:l[ae]r)?s?[iu]?|(?:food|item|amount|quantity|qty|serving|portion|unit|group|exchange|count|meal|time|sample|example)s?|protein|yag|fat|no|sira)$/;
/** Words that only go with one of those: "Besin adı", "Ev ölçüsü". */
const QUALIFIERS = /^(adi|grubu|adedi|turu|ev|gr?|size|name|as)$/;

function roleOf(cell: Line, followsFood: boolean): Role {
  const { terms } = cell;
  const said = fold(cell.text).trim();
  if (
    has(terms, 'otherUnit', 'food') ||
    FIGURES.test(said) ||
    numbersRows(cell)
  )
    return 'figure';
  if (has(terms, 'clock')) return 'time';
  if (wordsIn(terms).length === 1 && has(terms, 'dayWord')) return 'day';
  if (has(terms, 'meal') && !has(terms, 'column', 'example', 'option'))
    return 'meal';
  if (!followsFood) return 'food';
  if (has(terms, 'example') || terms.some(({ text }) => text === 'menu'))
    return 'example';
  if (has(terms, 'option', 'pickOne', 'instead', 'or')) return 'alternative';
  return REMARKS.test(said) ? 'remark' : 'food';
}

/** "Miktar (g)", "Değişim". */
function unitOver({ terms, text }: Line): string {
  const unit = only(terms, 'unit').find(
    term => term.unit === 'gram' || term.unit === 'exchange',
  );
  return unit ? text.slice(unit.start, unit.end) : '';
}

export function labelsRows(field: Field | undefined): boolean {
  return (
    field?.role === 'day' || field?.role === 'meal' || field?.role === 'time'
  );
}

export function fieldsOf(cells: Cell[]): Field[] {
  let followsFood = false;
  const groups = cells.filter(
    ({ terms }) => terms.some(groupNamedBy) && !has(terms, 'unit'),
  );
  return cells.map(cell => {
    const role =
      groups.length > 2 && groups.includes(cell)
        ? 'group'
        : roleOf(cell, followsFood);
    followsFood ||= role === 'food' && !isBlank(cell);
    return {
      ...cell,
      role,
      unit:
        role === 'day' || role === 'group' ? cell.text.trim() : unitOver(cell),
      counts: /degisim|karsili|grup|grubu|exchange|count|group/.test(
        fold(cell.text),
      ),
    };
  });
}

function isHeadingWord(word: string): boolean {
  return [HEADINGS, FIGURES, REMARKS].some(names => names.test(word));
}

/** Whether some words, on their own, are what a column is called. */
export function namesColumn({ text, terms }: Line): boolean {
  if (terms.length > LONGEST_HEADER || has(terms, 'number', 'ordinal', 'colon'))
    return false;
  const words = fold(text).match(/[a-z]+/g) ?? [];
  return (
    words.some(isHeadingWord) &&
    words.every(word => isHeadingWord(word) || QUALIFIERS.test(word))
  );
}

/** Headings that are only a space apart. A word with an ending goes with the one before: "Değişim sayısı". */
function headingWordsOf(line: Line): Cell[] {
  if (
    line.terms.length < 2 ||
    !namesColumn(line) ||
    (has(line.terms, 'food') && !has(line.terms, 'column', 'otherUnit'))
  )
    return [];
  const starts = [...line.text.matchAll(/(?<![\p{L}(])\p{L}+/gu)]
    .filter(([word]) => isHeadingWord(fold(word)) && fold(word) !== 'sayisi')
    .map(({ index }) => index);
  return starts.length > 1
    ? starts.map((start, at) =>
        cellAt(line, start, starts[at + 1] ?? line.text.length),
      )
    : [];
}

/** Reads a heading row such as "Öğün | Besin | Miktar (g) | Kalori". */
export function fieldsOn(line: Line): Field[] | null {
  const { terms } = line;
  if (has(terms, 'number', 'code')) return null;
  const isKnown = has(terms, 'column', 'meal', 'clock', 'group');
  if (!isKnown && !has(terms, 'cell')) return null;
  const cells = cellsOf(line).length > 1 ? cellsOf(line) : headingWordsOf(line);
  const named = cells.filter(cell => !isBlank(cell));
  const isHeader =
    has(terms, 'column') ||
    (isKnown && !has(terms, 'colon', 'food')) ||
    named.every(namesColumn);
  return isHeader &&
    named.length > 1 &&
    cells.length <= MOST_COLUMNS &&
    !cells.some(namesMeal)
    ? fieldsOf(cells)
    : null;
}
