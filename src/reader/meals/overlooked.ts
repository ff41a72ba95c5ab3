import type { PortionSize } from '../../../core/schemas/basics.schema';
import { listsFood } from '../counts/amounts';
import { type Line, outsideBrackets, wordsIn } from '../lines/line';
import type { Section } from '../outline/heading';
import { readContent } from '../rows/readContent';
import { flagAll, type Row, rowsIn, type Slot } from '../rows/row';
import { isCondition, permits } from '../rows/sentence';
import { noteOf } from '../rows/wording';
import { cutBefore, upTo } from '../runs';
import { says } from '../vocabulary/menuCues';
import { has, is, isFree, only, type Term } from '../words/terms';

import { isAmong, isRemark } from './asides';
import type { Entry } from './body';
import { unknownSlot } from './illegible';
import { isLevelWith } from './nesting';

const MOST_LINES = 15;
const LONGEST_PHRASE = 6;

/** Each "amount … food" of a sentence that neither forbids it, weighs it against another, nor keeps it for some case. */
function phrasesIn(sentence: Term[], slots: Slot[]): Term[][] {
  const replaced = upTo(sentence, term => is(term, 'instead'));
  const swaps =
    replaced.length < sentence.length &&
    (replaced.length === 0 ||
      (has(replaced, 'food') && sentence.some(permits)) ||
      sentence[replaced.length]?.text !== 'yerine' ||
      slots.some(slot => isAmong(slot, only(replaced, 'food'))));
  const terms = sentence.slice(replaced.length % sentence.length);
  if (
    swaps ||
    // A kilo of vegetables and its oil are the pot's.
    only(terms, 'unit').some(({ unit }) => unit === 'kilo') ||
    has(
      terms.slice(1),
      'not',
      'question',
      'equals',
      'example',
      'daily',
      'colon',
    ) ||
    // How often is no condition, and a meal's only food is kept whatever its case.
    terms.some(
      term =>
        (isCondition(term) && slots.length > 0 && !says(term.text, 'often')) ||
        term.text === 'gunde',
    )
  )
    return [];
  const first = upTo(terms, term => is(term, 'or', 'slash'));
  return cutBefore(first, term => is(term, 'number'))
    .filter(run => is(run[0], 'number') && is(run[1], 'unit', 'size', 'food'))
    .map(run => run.slice(0, upTo(run, term => is(term, 'food')).length + 1))
    .filter(phrase => phrase.length <= LONGEST_PHRASE && listsFood(phrase));
}

/** Beside other foods of its line, only a group that the meal lacks is missed. */
function isMissing(slot: Slot, own: Entry | undefined, rows: Row[]): boolean {
  const [row] = rowsIn([slot]);
  return own
    ? rows.every(({ group }) => group !== row?.group) &&
        rowsIn(own.slots).every(
          ({ amountText }) => amountText !== row?.amountText,
        )
    : rows.every(
        ({ group, foodId, name }) =>
          group !== row?.group || (!!name && foodId !== row?.foodId),
      );
}

/** A line that opens with an amount, as the meal's foods do, is a row, unless it is of something free or forbidden. */
function unreadOn(line: Line): Slot[] {
  const words = wordsIn(outsideBrackets(line.terms));
  const isRow =
    is(words[0], 'number') &&
    is(words[1], 'unit', 'size') &&
    !line.isRemark &&
    !only(words, 'food').some(
      ({ food }) => isFree(food) || food.group === 'vegetable',
    ) &&
    !has(words, 'not', 'instead', 'equals', 'question', 'free', 'otherUnit') &&
    !has(line.terms, 'colon');
  return isRow
    ? [unknownSlot(noteOf(line.terms, line.text).join(), line.source)]
    : [];
}

/** The lines down to a meal's last food, and those right under it that are set like it. */
function linesAmongFoods(
  { heading, lines }: Section,
  entries: Entry[],
): Line[] {
  const last = entries[entries.length - 1]?.line;
  const end = last ? lines.indexOf(last) : -1;
  const goesOn = (line: Line, at: number): boolean =>
    !line.isRemark &&
    !line.flag &&
    (last
      ? !line.followsGap &&
        isLevelWith(line, last) &&
        is(wordsIn(line.terms)[0], 'number')
      : at === 0 && heading.rest.length === 0 && heading.form === 'title');
  return upTo(lines, (line, at) => at > end && !goesOn(line, at));
}

/** Among a meal's foods, a measured one that was taken for advice is more likely prescribed than not. */
export function withOverlooked(
  entries: Entry[],
  section: Section,
  size: PortionSize,
): Entry[] {
  if (section.lines.length > MOST_LINES) return entries;
  const slots = entries.flatMap(entry => entry.slots);
  const rows = rowsIn(slots);
  const found = [...entries];
  let next = 0;
  for (const line of linesAmongFoods(section, entries)) {
    const { text, source } = line;
    const own = found.findIndex(entry => entry.line === line);
    next = Math.max(next, own + 1);
    const terms = outsideBrackets(line.terms);
    const amounts = only(terms, 'number').length;
    if (amounts <= (found[own]?.slots.length ?? 0) || isRemark(terms)) continue;
    const sentences = has(terms, 'verb', 'unknown', 'habit', 'sometimes')
      ? cutBefore(terms, term => is(term, 'stop') || /^[;:]$/.test(term.text))
      : [];
    const missed = sentences
      .flatMap(sentence => phrasesIn(sentence, slots))
      .flatMap(phrase => readContent(phrase, { text, source, size }).slots)
      .filter(slot => isMissing(slot, found[own], rows));
    const added = missed.length > 0 || own >= 0 ? missed : unreadOn(line);
    if (added.length > 0)
      found.splice(next++, 0, {
        slots: flagAll(added, 'unclearPlace'),
        days: found[own]?.days ?? null,
        lead: null,
      });
  }
  return found;
}
