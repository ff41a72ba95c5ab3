import { listsFood } from '../counts/amounts';
import { type Line, onceEach } from '../lines/line';
import { is } from '../words/terms';

/** How a list sets its headings apart from its foods. */
export type Dress = {
  /** The traits that the headings share and the foods lack. */
  headings: string[];
  /** The traits that are usual in the foods' lines. */
  rows: Set<string>;
};

/** Enough lines to tell a list's habits by. */
const SAMPLE = 40;

const NUMBERING = /^\W{0,4}(?:(?:\d\d?|[IVX]{1,4}|[A-H])[.)] |0\d\W+\p{L})/u;

/** Each heading may have an emoji of its own, so they all count as one. */
function ornamentOf(source: string): string {
  if (NUMBERING.test(source)) return 'number';
  const [sign = ''] = /^[^\p{L}\p{N}]?/u.exec(
    source.replace(/^[\s\u200b-\u200f]+/, ''),
  ) ?? [''];
  return sign.length > 1 || /[\u2300-\u23ff\u2600-\u27bf]/.test(sign)
    ? 'emoji'
    : `sign ${sign}`;
}

const traitsOf = onceEach(({ source, terms, followsGap }): string[] => {
  const [opening = ''] = /\p{L}[^(:\d]{2,40}/u.exec(source) ?? [];
  return [
    ornamentOf(source),
    followsGap && 'gap',
    /\p{Lu}{3}/u.test(opening) && !/\p{Ll}{2}/u.test(opening) && 'capitals',
    is(terms[terms.length - 1], 'colon') && 'colon',
    is(terms[terms.length - 1], 'question') && 'question',
  ].filter(trait => trait !== false);
});

function sharedBy(lines: Line[], share: number): string[] {
  const sample = lines.slice(0, SAMPLE);
  const counts = new Map<string, number>();
  for (const line of sample)
    for (const trait of traitsOf(line))
      counts.set(trait, (counts.get(trait) ?? 0) + 1);
  return [...counts.keys()].filter(
    trait => (counts.get(trait) ?? 0) > share * sample.length,
  );
}

/** Looks only between the first heading and the last, which is sure to be the plan. */
export function dressOf(lines: Line[], isHeading: boolean[]): Dress {
  const [first, last] = [isHeading.indexOf(true), isHeading.lastIndexOf(true)];
  const headings = lines.filter((_, at) => at > first && isHeading[at]);
  const foods = lines.filter(
    ({ terms }, at) =>
      at > first && at < last && !isHeading[at] && listsFood(terms),
  );
  const rows = new Set(foods.length > 0 ? sharedBy(foods, 1 / 4) : ['sign ']);
  return {
    headings: sharedBy(headings, 1 / 2).filter(trait => !rows.has(trait)),
    rows,
  };
}

/** Whether a line lacks nothing that marks the headings. In a list that marks them in no way, none does. */
export function mayBeHeading(line: Line, { headings }: Dress): boolean {
  return headings.every(trait => traitsOf(line).includes(trait));
}

export function looksLikeHeading(line: Line, dress: Dress): boolean {
  return dress.headings.length > 0 && mayBeHeading(line, dress);
}

/** In how many ways a line stands out from the foods, as a title does. */
export function prominenceOf(line: Line, { headings, rows }: Dress): number {
  return traitsOf(line).filter(
    trait =>
      !rows.has(trait) &&
      (headings.includes(trait) || !trait.startsWith('sign')),
  ).length;
}
