import { listsFood } from '../counts/amounts';
import { cutBefore, onFrom } from '../runs';
import { isMainMeal } from '../vocabulary/calendar';
import { has, is, isMark, only, type Term } from '../words/terms';

import { CLOCK } from './cells';
import { cutOut, joinUp, type Line, lineOf, wordsIn } from './line';

type Clause = { meal: Term; foods: Term[] };

/** The time that ends a line: "(sabah, 08:00)". */
function closingTime({ terms }: Line): Term[] {
  return wordsIn(terms)
    .slice(-1)
    .filter(({ text }) => CLOCK.test(text));
}

/** None unless each part of the line is some foods and then a meal. */
function clausesOn(line: Line): Clause[] {
  if (line.isRemark || !has(line.terms, 'meal')) return [];
  const [time] = closingTime(line);
  const terms = line.terms.filter(term => term !== time);
  if (!is(wordsIn(terms).pop(), 'meal')) return [];
  const clauses = cutBefore(terms, (_, at) =>
    is(terms[at - 1], 'meal'),
  ).flatMap(part => {
    const [meal, ...before] = onFrom(part, term =>
      is(term, 'number', 'food', 'meal'),
    ).reverse();
    const foods = onFrom(
      before,
      term =>
        is(term, 'close') ||
        !(isMark(term) || is(term, 'filler', 'clock', 'with')),
    );
    return meal ? { meal, foods: foods.reverse() } : [];
  });
  return clauses.every(({ foods }) => listsFood(foods)) ? clauses : [];
}

/** Turns round a list that names each meal after its foods: "2 ekmek (sabah)", "2 starch for lunch". */
export function withMealsFirst(lines: Line[]): Line[] {
  const clauses = lines.map(clausesOn);
  const mains = (terms: Term[]): number =>
    only(terms, 'meal').filter(({ meal }) => isMainMeal(meal)).length;
  const closing = mains(clauses.flat().map(({ meal }) => meal));
  if (closing < 2 || mains(lines.flatMap(({ terms }) => terms.slice(0, 2))) > 1)
    return lines;
  return lines.flatMap((line, at) => {
    const turned = (clauses[at] ?? []).map(({ meal, foods }, place, all) => {
      const parts = [
        ...[meal, ...(place === all.length - 1 ? closingTime(line) : [])].map(
          ({ start, end }) => cutOut(line, start, end),
        ),
        cutOut(line, foods[0]?.start ?? 0, foods[foods.length - 1]?.end),
      ];
      return lineOf(joinUp(parts, '\t'), { source: line.source });
    });
    return turned.length > 0 ? turned : line;
  });
}
