import { GROUPS } from '../../../core/schemas/basics.schema';
import type { Line } from '../lines/line';
import { rowsIn } from '../rows/row';
import { cutBefore } from '../runs';
import { says } from '../vocabulary/menuCues';
import { has, is } from '../words/terms';

import type { Entry } from './body';
import { doubtedAs, withRivals } from './rivals';

const OFFERING: Entry['lead'][] = ['option', 'or', 'loneOr', 'pickOne'];

function isCombination({ slots }: Entry): boolean {
  return slots.length > 1 || !!rowsIn(slots)[0]?.sourceLine.includes('+');
}

function areAll(lead: Entry['lead'], entries: Entry[]): boolean {
  return entries.length > 1 && entries.every(entry => entry.lead === lead);
}

/** Every line has several foods, and one group is in them all. Any course may have its own oil, though. */
function lookLikeMenus(entries: Entry[]): boolean {
  return (
    entries.length > 1 &&
    entries.every(({ slots }) => slots.length > 1) &&
    GROUPS.some(
      group =>
        group !== 'fat' &&
        entries.every(({ slots }) =>
          rowsIn(slots).some(row => row.group === group),
        ),
    )
  );
}

/** Each line is of one group, and no two of the same. */
function areCourses(entries: Entry[]): boolean {
  const groups = entries.flatMap(({ slots }) => [
    ...new Set(rowsIn(slots).map(row => row.group)),
  ]);
  return (
    entries.length > 2 &&
    groups.length === entries.length &&
    new Set(groups).size === groups.length
  );
}

function areNumberedMenus(entries: Entry[]): boolean {
  if (areAll('numbered', entries))
    return (
      entries.filter(isCombination).length * 2 > entries.length &&
      !areCourses(entries)
    );
  return (
    areAll('lettered', entries) &&
    // A first option is a whole meal.
    entries.slice(0, 1).some(isCombination) &&
    !areCourses(entries) &&
    (entries.every(isCombination) ||
      entries.some(({ slots }) => rowsIn(slots).some(row => row.name)))
  );
}

function areNumbered(entries: Entry[]): boolean {
  return areAll('numbered', entries) || areAll('lettered', entries);
}

function isNumbered({ lead }: Entry): boolean {
  return lead === 'numbered' || lead === 'lettered';
}

/** A numbered menu may run over several lines. Plain lines under the last one alone are for them all. */
function numberedMenusIn(entries: Entry[]): {
  menus: Entry[];
  shared: Entry[];
} {
  const [above = [], ...blocks] = cutBefore(entries, isNumbered);
  if (
    above.length > 0 ||
    entries.some(
      entry => entry.lead && entry.lead !== 'with' && !isNumbered(entry),
    )
  )
    return { menus: [], shared: [] };
  const runOn = blocks.slice(0, -1).some(block => block.length > 1);
  const shared = runOn ? [] : (blocks[blocks.length - 1]?.splice(1) ?? []);
  const menus = blocks.flatMap(block =>
    block[0] ? { ...block[0], slots: block.flatMap(({ slots }) => slots) } : [],
  );
  return { menus, shared };
}

/** Where most meals number whole menus, the single foods that a snack numbers are options too. */
function numberingOf(meals: Entry[][]): OptionStyle {
  const numbered = meals
    .map(entries => numberedMenusIn(entries).menus)
    .filter(areNumbered);
  const menus = numbered.filter(areNumberedMenus).length;
  if (
    menus * 2 > numbered.length ||
    (menus > 1 && menus * 2 === numbered.length)
  )
    return 'numbered';
  return numbered.length > 2 && menus === 1 ? 'bullets' : null;
}

/** Which lines of a meal are its options, by the habit of the whole list. With `bullets`, its numbers mark none. */
export type OptionStyle = 'numbered' | 'eachLine' | 'bullets' | null;

export function optionStyleOf(meals: Entry[][], header: Line[]): OptionStyle {
  // "Her öğünde yalnızca bir satırı seçin", over meals that mark no options.
  const asksToChoose =
    header.some(
      ({ text, terms }) =>
        says(text, 'choose') &&
        says(text, 'justOne') &&
        !has(terms, 'food', 'group', 'section'),
    ) &&
    meals
      .flat()
      .every(
        ({ lead, slots, days }) =>
          !days &&
          !OFFERING.includes(lead) &&
          slots.every(slot => slot.length === 1),
      );
  const numbering = numberingOf(meals);
  if (numbering) return numbering;
  return asksToChoose &&
    meals.some(entries => entries.filter(isCombination).length > 1)
    ? 'eachLine'
    : null;
}

/** "Birini seçin", below what it offers. */
function endsInChoice(entries: Entry[]): boolean {
  const last = entries[entries.length - 1];
  return (
    entries.length > 2 &&
    last?.lead === 'pickOne' &&
    last.slots.length === 0 &&
    entries
      .slice(0, -1)
      .every(
        ({ lead, slots }) =>
          lead !== 'or' &&
          lead !== 'option' &&
          slots.length > 0 &&
          slots.every(slot => slot.length === 1),
      )
  );
}

/** Marks the lines that are options though no word before them says so. */
export function withUnsaidOptions(
  entries: Entry[],
  style: OptionStyle,
): Entry[] {
  if (entries.length < 2) return entries;
  const { menus, shared } = numberedMenusIn(entries);
  if (
    style !== 'bullets' &&
    (areNumberedMenus(menus) || (style && areNumbered(menus)))
  )
    return [...doubtedAs('option', menus), ...doubtedAs('with', shared)];
  if (
    (areAll('labelled', entries) &&
      lookLikeMenus(entries) &&
      !entries.some(({ terms }) => is(terms?.[0], 'relative'))) ||
    (style === 'eachLine' && entries.length > 1) ||
    endsInChoice(entries)
  )
    return doubtedAs('option', entries);
  if (areAll(null, entries) && lookLikeMenus(entries))
    return doubtedAs(null, entries);
  return withRivals(entries);
}
