import { holdsAmount } from '../counts/amounts';
import { has, is, namesCountedFood, type Term } from '../words/terms';

import type { Line } from './line';

/** In terms. A longer line that opens with unknown words is a title run together with the plan. */
const LONGEST_LINE_OF_ONE_MEAL = 20;

/** Whether a meal's name in the middle of a line starts that meal: "… 2 dilim ekmek. Öğle: 3 köfte". */
function startsMeal(terms: Term[], at: number): boolean {
  const [before, term] = [terms[at - 1], terms[at]];
  const isTime =
    term?.text === 'saat'
      ? is(terms[at + 1], 'number')
      : /^\d\d?[:.][0-5][05]$/.test(term?.text ?? '');
  if (isTime)
    return (
      !is(before, 'number', 'clock') &&
      holdsAmount(terms.slice(at + 1, at + 5)) &&
      namesCountedFood(terms.slice(at, at + 9))
    );
  if (!is(term, 'meal') || is(before, 'meal', 'same') || term.meal === 'any')
    return false;
  const ahead = terms.slice(at + 1, at + 9);
  const [after] = ahead.filter(next => !is(next, 'meal', 'clock', 'filler'));
  if (is(after, 'colon')) return true;
  const opens = is(after, 'number', 'open', 'dash') || is(before, 'stop');
  return (
    opens &&
    has(ahead, 'number') &&
    namesCountedFood(ahead) &&
    !has(ahead, 'not')
  );
}

/** Gives each meal of a running text a line of its own. */
export function splitAtMeals(line: Line): Line[] {
  if (line.terms.length < 4) return [line];
  const starts = [0];
  let [depth, sawFood] = [0, false];
  line.terms.forEach((term, at) => {
    depth = Math.max(
      0,
      depth + Number(is(term, 'open')) - Number(is(term, 'close')),
    );
    sawFood ||=
      is(term, 'food', 'verb') ||
      (at > 0 &&
        !has(line.terms.slice(0, 2), 'meal') &&
        starts.length === 1 &&
        line.terms.length > LONGEST_LINE_OF_ONE_MEAL &&
        is(line.terms[0], 'unknown'));
    if (!sawFood || depth > 0 || !startsMeal(line.terms, at)) return;
    starts.push(is(line.terms[at - 1], 'ordinal') ? at - 1 : at);
    sawFood = false;
  });
  if (starts.length === 1) return [line];
  return starts.map((from, at) => ({
    ...line,
    terms: line.terms.slice(from, starts[at + 1]),
  }));
}
