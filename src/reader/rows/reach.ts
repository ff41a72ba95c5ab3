import { flattened } from '../runs';

import { firstRows, groupOf, isMainCourse, type Part, type Slot } from './row';
import { textOf } from './wording';

export const MOST_IN_AN_OPTION = 8;

/** Whether one food is the usual alternative to the other. */
export function swaps(one: Slot | undefined, other: Slot | undefined): boolean {
  return (
    groupOf(one) === groupOf(other) ||
    (isMainCourse(one) && isMainCourse(other))
  );
}

export function hasGroupOf(slots: Slot[], slot: Slot | undefined): boolean {
  return firstRows(slots.slice(-MOST_IN_AN_OPTION)).some(
    ({ group }) => group && group === groupOf(slot),
  );
}

function isSnack(slots: Slot[]): boolean {
  return !slots.some(slot => /meat|vegetable/.test(groupOf(slot) ?? ''));
}

/** A menu has one bread or pilaf, whatever its soup. */
function hasStaple(slots: Slot[]): boolean {
  return firstRows(slots).some(
    ({ group, foodId, name }) =>
      group === 'bread' && !/orba|soup/i.test(foodId ?? name),
  );
}

/** In "çorba + köfte veya sebze + ekmek", the bread is for both. */
export function offersOneCourse(first: Slot[], second: Slot[]): boolean {
  const areCourses =
    isMainCourse(first[first.length - 1]) && isMainCourse(second[0]);
  if (first.length === 1)
    return areCourses && /bread|fat/.test(groupOf(second[1]) ?? '');
  return (
    (areCourses && second.length > first.length) ||
    (!swaps(first[0], second[0]) &&
      !isSnack(first) &&
      !hasStaple(first) &&
      hasStaple(second.slice(1)))
  );
}

/**
 * Whether the two foods after an "or" make one option together: the second makes up what the first
 * lacks ("60 g peynir veya 30 g peynir + 1 yumurta"), or is a cereal's milk, or they mirror a pair
 * ("elma + ceviz veya badem + armut"). A soup before a meat and a bread after it are no mirror.
 */
export function goTogether(
  side: Slot[],
  offered: Slot[],
  next: Part | undefined,
): boolean {
  if (next?.phrase.joiner !== 'and') return false;
  const [[own], [second], last] = [
    firstRows(offered),
    firstRows(next.slots),
    firstRows(side.slice(-1)),
  ];
  if (!own || !second || !last[0]) return false;
  if (last.some(({ group }) => group === second.group))
    return (
      last.length > 1 ||
      (own.count + second.count <= last[0].count + 1 &&
        own.count < last[0].count) ||
      (side.length === 2 && groupOf(side[0]) === own.group)
    );
  return (
    (side.length === 2 && isSnack(side) && groupOf(side[0]) === second.group) ||
    (side.length > 1 &&
      second.group === 'milk' &&
      /^yulaf-ezmesi|gevre/.test(own.foodId ?? ''))
  );
}

/** Whether the "or" at this place stands between two menus: "A, B, C veya D, E". */
export function partsMenus(parts: Part[], at: number, text: string): boolean {
  if (at === 0 || parts[at]?.phrase.joiner !== 'or') return false;
  const slotsIn = (from: number, to: number): Slot[] =>
    flattened(
      parts
        .slice(Math.max(0, from), to)
        .filter((part, place) => place === 0 || part.phrase.joiner !== 'or')
        .map(({ slots }) => slots),
    );
  const [left, right] = [
    slotsIn(at - MOST_IN_AN_OPTION, at),
    slotsIn(at, at + MOST_IN_AN_OPTION),
  ];
  if (parts[at]?.phrase.link === 'menu')
    return left.length > 0 && right.length > 0;
  if (left.length < 2 || right.length < 2 || parts[at]?.slots.length === 0)
    return false;
  const [before, after] = [parts[at - 1] as Part, parts[at] as Part];
  const gap = text.slice(before.phrase.end, after.phrase.start);
  const isEven = left.length === right.length;
  if (swaps(left[left.length - 1], right[0]))
    return isEven && /[.;]|\/\//.test(gap);
  const nearby = parts.slice(
    Math.max(0, at - left.length + 1),
    at + right.length,
  );
  // Punctuation or capitals set an "or" apart.
  return (
    /[.,;]|\/\//.test(gap) ||
    (/[A-Z]{2}/.test(gap) && /[a-z]/.test(textOf(text, after.phrase))) ||
    (before.slots.length > 0 &&
      !nearby.some(({ phrase }) => phrase.joiner === 'stop') &&
      (swaps(left[0], right[0]) ||
        (hasStaple(left) && hasStaple(right)) ||
        (isEven && isSnack(left))))
  );
}
