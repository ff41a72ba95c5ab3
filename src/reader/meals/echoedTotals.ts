import { sumOf } from '../../../core/helpers/decimal.helper';
import { type Group, GROUPS } from '../../../core/schemas/basics.schema';
import type { Line } from '../lines/line';
import type { Total } from '../outline/place';
import { cutBefore } from '../runs';
import { hints } from '../vocabulary/cues';
import { says } from '../vocabulary/menuCues';
import {
  groupNamedBy,
  has,
  is,
  only,
  type Term,
  type TermOf,
} from '../words/terms';

const FEWEST_AGREEING = 3;
const MOST_LINES = 3 * GROUPS.length;
const MOST_TERMS = 200;
const COLUMNS = [0, 1, 2];

type Numbers = TermOf<'number'>[];

/** A group's name, and the numbers between it and the names on either side. */
type Mention = { group: Group; label: string; before: Numbers; after: Numbers };

function mentionsIn(terms: Term[]): Mention[] {
  const runs = cutBefore(terms, groupNamedBy);
  return runs.flatMap(([name, ...rest], at) => {
    const group = groupNamedBy(name);
    if (!group || !name) return [];
    const before = only(runs[at - 1] ?? [], 'number');
    return { group, label: name.text, before, after: only(rest, 'number') };
  });
}

/** The last mention of each name. Earlier ones are a table's column titles. */
function eachOnce(mentions: Mention[]): Mention[] {
  return [...new Map(mentions.map(found => [found.group, found])).values()];
}

/** Each way that the numbers may belong to the names: before them, in a column after them, or in a row below them. */
function waysToRead(lines: Line[]): Total[][] {
  const terms = lines.flatMap(line => line.terms).slice(0, MOST_TERMS);
  const mentions = eachOnce(mentionsIn(terms));
  const paired = (
    names: Mention[],
    pick: (mention: Mention, at: number) => Term | undefined,
  ): Total[] =>
    names.flatMap((mention, at) => {
      const [number, { group, label }] = [pick(mention, at), mention];
      return is(number, 'number') && !number.upTo
        ? { group, label, count: number.value, doubtful: number.doubtful }
        : [];
    });
  const below = lines.flatMap((line, at) => {
    const names = has(line.terms, 'number') ? [] : mentionsIn(line.terms);
    return lines
      .slice(at + 1, at + 1 + COLUMNS.length)
      .map(row => only(row.terms, 'number'))
      .filter(numbers => numbers.length >= names.length)
      .map(numbers => numbers.slice(-names.length))
      .map(numbers => paired(names, (_, column) => numbers[column]));
  });
  return [
    ...below,
    paired(mentions, ({ before }) => before[before.length - 1]),
    paired(mentions, ({ after }) => after[after.length - 1]),
    ...COLUMNS.map(column => paired(mentions, ({ after }) => after[column])),
  ];
}

/**
 * Daily totals in a table or sentence of any shape, known by their numbers alone: it is no chance
 * that most of them are just what the meals add up to.
 */
export function echoedTotals(
  lines: Line[],
  served: Map<Group, number>,
): Total[] {
  const gapOf = ({ group, count }: Total): number =>
    Math.abs(count - (served.get(group) ?? 0));
  const agreeing = (totals: Total[]): number =>
    totals.filter(total => total.count > 1 && gapOf(total) === 0).length;
  const isPart = ({ terms }: Line): boolean =>
    terms.some(groupNamedBy) || has(terms, 'number');
  const ways = cutBefore(lines, line => !isPart(line) || line.followsGap)
    .filter(
      run =>
        run.length <= MOST_LINES &&
        sumOf(run, ({ terms }) => terms.filter(groupNamedBy).length) >=
          FEWEST_AGREEING &&
        !run.some(
          ({ text }) =>
            hints(text, 'past', 'least', 'weekly') && !says(text, 'present'),
        ),
    )
    .slice(0, MOST_LINES)
    .flatMap(waysToRead)
    .filter(
      totals =>
        agreeing(totals) >= FEWEST_AGREEING &&
        // Cooking oil may be in the day's totals and in no meal.
        totals.every(
          total => gapOf(total) <= total.count / 2 || total.group === 'fat',
        ) &&
        totals.filter(gapOf).length * 3 <= totals.length,
    );
  return ways.sort((a, b) => agreeing(b) - agreeing(a))[0] ?? [];
}
