import { fold } from '../../../core/helpers/text.helper';
import { holdsAmount } from '../counts/amounts';
import { cutBefore, onFrom, upTo, flattened } from '../runs';
import { MEAL_NAMES } from '../vocabulary/calendar';
import { groupNamedBy, has, is, only, type Term } from '../words/terms';

import { type Line, lineSaying, wordsIn } from './line';

/** What a group gives one meal. `rank` is the meal's place in the day. */
type Share = { meal: string; rank: number; line: Line };

/** A group's shares and daily total, and how many lines they take. */
type Block = { shares: Share[]; total: Line[]; height: number };

const KINDS = Object.keys(MEAL_NAMES);
const MOST_MEALS = 12;
const LONGEST_LINE = 80;

function textOf(terms: Term[], { text }: Line): string {
  return text.slice(terms[0]?.start, terms[terms.length - 1]?.end);
}

/** "sabah 2, öğle 3" or "2 sabah, 3 öğle", a meal to a piece. */
function piecesOf(terms: Term[]): Term[][] {
  const words = wordsIn(upTo(terms, term => is(term, 'total'))).filter(
    term => !is(term, 'and'),
  );
  const isName = (at: number): boolean => is(words[at], 'meal', 'ordinal');
  return cutBefore(
    words,
    (_, at) =>
      at > 0 && isName(at) === isName(0) && isName(at - 1) !== isName(0),
  );
}

/** None unless every piece is a meal with a count, or with a food of the group. */
function sharesIn(
  terms: Term[],
  line: Line,
  group: Term,
  before: Share[],
): Share[] {
  const shares: Share[] = [];
  for (const piece of piecesOf(terms)) {
    const meal = only(piece, 'meal').pop();
    const amount = piece.filter(term => !is(term, 'meal', 'ordinal'));
    const foods = only(amount, 'food');
    const fits =
      foods.length > 0
        ? foods.every(({ food }) => food.group === groupNamedBy(group))
        : only(amount, 'number').length === 1 &&
          !amount.some(term => /\d\d/.test(term.text));
    if (!meal || !holdsAmount(amount) || !fits || has(piece, 'verb', 'not'))
      return [];
    const last = [...before, ...shares].pop()?.rank ?? KINDS.indexOf('lunch');
    shares.push({
      meal: textOf(only(piece, 'meal', 'ordinal'), line),
      rank: meal.meal === 'snack' ? last + 0.5 : KINDS.indexOf(meal.meal),
      line: lineSaying(
        `${textOf(amount, line)} ${foods.length > 0 ? '' : group.text}`,
        {
          source: line.source,
          // Nothing says which of the day's snacks a bare "ara" is.
          flag:
            line.doubts.length > 0
              ? 'doubtfulNumber'
              : meal.meal === 'snack' &&
                  only(piece, 'meal', 'ordinal').length === 1
                ? 'unclearPlace'
                : null,
        },
      ),
    });
  }
  return shares;
}

/** The count beside a group's name, or after "toplam" at the end of its line. */
function totalOn(line: Line, title: Term[], group: Term): Line[] {
  const closing = onFrom(line.terms, term => is(term, 'total'));
  const words = [title, closing].find(holdsAmount) ?? [];
  const counts = only(words, 'number');
  return counts.length === 1 &&
    only(words, 'unit').every(({ unit }) => /exchange|portion/.test(unit))
    ? [lineSaying(`daily ${textOf(counts, line)} ${group.text}`)]
    : [];
}

/** "Ekmek (günde 5): sabah 2, öğle 3", with the shares on the group's line or on those below it. */
function blockAt(lines: Line[], at: number): Block | null {
  const top = lines[at];
  if (!top || top.terms.length > LONGEST_LINE || !top.terms.some(groupNamedBy))
    return null;
  const lead = upTo(
    top.terms,
    (term, place) => is(term, 'meal') || (place > 0 && is(term, 'ordinal')),
  );
  const [group] = only(lead, 'food');
  if (!group || !groupNamedBy(group)) return null;
  const countLeads = is(wordsIn(top.terms).pop(), 'meal');
  const title = countLeads
    ? lead.slice(0, lead.map(term => term.kind).lastIndexOf('number'))
    : lead;
  const shares = sharesIn(top.terms.slice(title.length), top, group, []);
  let height = 1;
  // Under "1 meyve", "Gece: 1 elma" is only the next meal.
  if (!has(top.terms, 'meal') && !is(title[0], 'number'))
    for (const line of lines.slice(at + 1, at + 1 + MOST_MEALS)) {
      const more = sharesIn(line.terms, line, group, shares);
      if (
        more.length === 0 ||
        (holdsAmount(title) &&
          !has(title, 'group', 'daily', 'habit') &&
          has(line.terms, 'food'))
      )
        break;
      shares.push(...more);
      height++;
    }
  const total = totalOn(top, title, group);
  return shares.length > 0 ? { shares, total, height } : null;
}

function byMeal(blocks: Block[]): Line[] {
  const meals = new Map<string, Line[]>();
  const shares = blocks
    .flatMap(block => block.shares)
    .sort((a, b) => a.rank - b.rank);
  for (const { meal, line } of shares) {
    const lines = meals.get(fold(meal)) ?? [lineSaying(meal)];
    lines.push(line);
    meals.set(fold(meal), lines);
  }
  return [
    ...[...meals.values()].flat(),
    ...blocks.flatMap(block => block.total),
  ];
}

/** Rewrites a list that goes group by group, sharing each out over the meals, to go meal by meal. */
export function withGroupsByMeal(lines: Line[]): Line[] {
  const rewritten: Line[][] = [];
  for (let at = 0; at < lines.length;) {
    const blocks: Block[] = [];
    let next = at;
    for (let block = blockAt(lines, at); block; block = blockAt(lines, next)) {
      blocks.push(block);
      next += block.height;
    }
    // "Ekmek 2", then "İkindi 4", may only be a meal's last food and the next one's hour.
    const isByGroup =
      blocks.length > 1 && blocks.some(({ shares }) => shares.length > 1);
    const end = Math.max(next, at + 1);
    rewritten.push(isByGroup ? byMeal(blocks) : lines.slice(at, end));
    at = end;
  }
  return flattened(rewritten);
}
