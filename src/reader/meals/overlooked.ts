import type { PortionSize } from '../../../core/schemas/basics.schema';
import { listsFood } from '../counts/amounts';
import { type Line, outsideBrackets } from '../lines/line';
import type { Section } from '../outline/heading';
import { readContent } from '../rows/readContent';
import { flagAll, type Row, rowsIn, type Slot } from '../rows/row';
import { cutBefore, onFrom, upTo } from '../runs';
import { has, is, only, type Term } from '../words/terms';

import { isAmong, isRemark } from './asides';
import type { Entry } from './body';

const MOST_LINES = 15;
const LONGEST_PHRASE = 6;

/** Each "amount … food" of a sentence that neither forbids it, weighs it against another, nor keeps it for some case. */
function phrasesIn(sentence: Term[], slots: Slot[]): Term[][] {
  const replaced = upTo(sentence, term => is(term, 'instead'));
  const swaps =
    replaced.length < sentence.length &&
    (replaced.length === 0 ||
      sentence[replaced.length]?.text !== 'yerine' ||
      slots.some(slot => isAmong(slot, only(replaced, 'food'))));
  const terms = sentence.slice(replaced.length % sentence.length);
  if (
    swaps ||
    has(
      terms.slice(1),
      'not',
      'question',
      'equals',
      'example',
      'daily',
      'colon',
    ) ||
    terms.some(
      ({ text }) =>
        /s[ae](n|niz|m)?$|^(if|gunde)$/.test(text) && text !== 'kase',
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

/** The lines from a meal's heading to its last food; if it has none, a line set right under it. */
function linesAmongFoods(
  { heading, lines }: Section,
  entries: Entry[],
): Line[] {
  const last = entries[entries.length - 1]?.line;
  if (last)
    return onFrom([...lines].reverse(), line => line === last).reverse();
  return heading.rest.length === 0 && heading.form === 'title'
    ? lines.slice(0, 1).filter(line => !line.isRemark && !line.flag)
    : [];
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
    if (!has(terms, 'verb', 'unknown', 'habit', 'sometimes') || isRemark(terms))
      continue;
    const added = cutBefore(
      terms,
      term => is(term, 'stop') || /^[;:]$/.test(term.text),
    )
      .flatMap(sentence => phrasesIn(sentence, slots))
      .flatMap(phrase => readContent(phrase, { text, source, size }).slots)
      .filter(slot => isMissing(slot, found[own], rows));
    if (added.length > 0)
      found.splice(next++, 0, {
        slots: flagAll(added, 'unclearPlace'),
        days: found[own]?.days ?? null,
        lead: null,
      });
  }
  return found;
}
