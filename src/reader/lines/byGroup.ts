import { MEAL_NAMES } from '../vocabulary/calendar';
import { groupNamedBy, is, only } from '../words/terms';

import { type Line, lineOf } from './line';

type Share = { meal: string; rank: number; count: string };

const KINDS = Object.keys(MEAL_NAMES);
const MOST_MEALS = 12;

/** "Ekmek: sabah 2, öğle 3" */
function sharesOn({ terms, text }: Line): Share[] {
  if (!groupNamedBy(terms[0]) || only(terms, 'food').length > 1) return [];
  const shares: Share[] = [];
  terms.forEach((term, at) => {
    if (!is(term, 'meal')) return;
    const count = terms.slice(at + 1, at + 3).find(next => is(next, 'number'));
    const { start } = is(terms[at - 1], 'ordinal')
      ? (terms[at - 1] ?? term)
      : term;
    const rank =
      term.meal === 'snack'
        ? (shares[shares.length - 1]?.rank ?? KINDS.indexOf('lunch')) + 0.5
        : KINDS.indexOf(term.meal);
    if (count)
      shares.push({
        meal: text.slice(start, term.end),
        rank,
        count: text.slice(count.start, count.end),
      });
  });
  return shares.length === only(terms, 'meal').length &&
    shares.length <= MOST_MEALS
    ? shares
    : [];
}

function gridOf(rows: Line[]): Line[] {
  const shares = rows.map(sharesOn);
  const meals = [
    ...new Set(
      shares
        .flat()
        .sort((a, b) => a.rank - b.rank)
        .map(({ meal }) => meal),
    ),
  ];
  if (rows.length < 2 || meals.length < 2 || meals.length > MOST_MEALS)
    return rows;
  const tabbed = (cells: string[], more?: Partial<Line>): Line =>
    lineOf({ text: cells.join('\t'), doubts: [] }, more);
  return [
    tabbed(['', 'total', ...meals]),
    ...rows.map(({ terms, text, source, doubts }, row) => {
      const [first] = only(terms, 'number', 'meal');
      const total = is(first, 'number')
        ? text.slice(first.start, first.end)
        : '';
      const counts = meals.map(
        meal => shares[row]?.find(share => share.meal === meal)?.count ?? '',
      );
      return tabbed([terms[0]?.text ?? '', total, ...counts], {
        source,
        flag: doubts.length > 0 ? 'doubtfulNumber' : null,
      });
    }),
  ];
}

/** A line for each group, sharing it out over the meals, is a grid in words. */
export function withSharesAsGrid(lines: Line[]): Line[] {
  const runs: Line[][] = [];
  let inRun = false;
  for (const line of lines) {
    const isShared = sharesOn(line).length > 0;
    if (isShared && inRun) runs[runs.length - 1]?.push(line);
    else runs.push([line]);
    inRun = isShared;
  }
  return runs.flatMap(run => (run.length > 1 ? gridOf(run) : run));
}
