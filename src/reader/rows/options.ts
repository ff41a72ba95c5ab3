import { cutBefore, flattened } from '../runs';

import { withFallbacks } from './fallbacks';
import {
  firstRows,
  firstServings,
  flagAll,
  groupOf,
  isMainCourse,
  type Part,
  type Slot,
  waysToFill,
} from './row';
import { withSlashesRead } from './slashes';

const MOST_IN_AN_OPTION = 8;

/** Whether one food is the usual alternative to the other. */
function swaps(one: Slot | undefined, other: Slot | undefined): boolean {
  return (
    groupOf(one) === groupOf(other) ||
    (isMainCourse(one) && isMainCourse(other))
  );
}

function hasGroupOf(slots: Slot[], slot: Slot | undefined): boolean {
  return firstRows(slots.slice(-MOST_IN_AN_OPTION)).some(
    ({ group }) => group && group === groupOf(slot),
  );
}

/**
 * "A + B or C + D" is two options where B and C differ in group. With a single food on one side,
 * or two main courses at the "or", it can be read either way, so the rows that depend on the
 * reading are flagged.
 */
function chooseBetween(sides: Slot[][]): Slot[] {
  const [first = [], second = []] = sides;
  if (sides.length === 1) return first;
  const lopsided = (first.length === 1) !== (second.length === 1);
  const isInner =
    (first.length > 1 || /bread|fat/.test(groupOf(second[1]) ?? '')) &&
    second.length > first.length &&
    isMainCourse(first[first.length - 1]) &&
    isMainCourse(second[0]);
  const doubt =
    isInner || (lopsided && first.length === 1) ? 'unclearOptions' : null;
  if (
    !isInner &&
    sides.every(side => side.length <= (lopsided ? 2 : MOST_IN_AN_OPTION))
  )
    return flagAll([sides.flatMap(waysToFill)], doubt);

  const slots = [...first];
  for (const [next = [], ...rest] of sides.slice(1)) {
    slots[slots.length - 1]?.push(...next);
    for (const slot of flagAll(rest, doubt)) slots.push(slot);
  }
  return slots;
}

/**
 * Whether the foods after an "or" make one option together: the second repeats a group from before
 * it, makes up what the first lacks ("60 g peynir veya 30 g peynir + 1 yumurta"), or is a cereal's milk.
 */
function mirrors(
  side: Slot[],
  offered: Slot[],
  next: Part | undefined,
): boolean {
  if (next?.phrase.joiner !== 'and') return false;
  const [[own] = []] = firstServings(offered);
  const [[last, ...mixedIn] = []] = firstServings(side.slice(-1));
  const isShort = (own?.count ?? 0) < (last?.count ?? 0) || mixedIn.length > 0;
  return (
    hasGroupOf(
      isShort ? side : side.slice(-MOST_IN_AN_OPTION, -1),
      next.slots[0],
    ) ||
    (/^yulaf-ezmesi|gevre/.test(own?.foodId ?? '') &&
      side.length > 1 &&
      groupOf(next.slots[0]) === 'milk')
  );
}

/** One menu's parts as slots. An "or" reaches no further than a comma. */
function slotsOf(parts: Part[]): Slot[] {
  const done: Slot[][] = [];
  let sides: Slot[][] = [];
  let extras: Slot[][] = [];
  let followsChoice = false;
  const close = (): void => {
    if (sides.length > 0) done.push(chooseBetween(sides));
    done.push(flattened(extras));
    [sides, extras, followsChoice] = [[], [], false];
  };

  parts.forEach(({ phrase, slots, extras: added }, at) => {
    const [previous, next] = [parts[at - 1], parts[at + 1]];
    // "12 kiraz, evde yoksa 1 elma"
    const leadsToOption =
      !phrase.named && slots.length === 0 && next?.phrase.joiner === 'or';
    if (
      (phrase.joiner === 'comma' && !leadsToOption) ||
      phrase.joiner === 'stop'
    )
      close();
    extras.push(added);
    if (slots.length === 0) return;
    const side = sides[sides.length - 1] ?? [];
    const before = side[side.length - 1];
    const own = slots.map(slot => [...slot]);
    // "Köfte + salata veya balık" offers no fish for the salad.
    const isRival =
      previous?.phrase.joiner === 'and' &&
      !!before &&
      swaps(side[0], own[0]) &&
      (groupOf(own[0]) !== 'vegetable' || next?.phrase.joiner === 'and');
    if (phrase.joiner !== 'or') {
      // The D of "A + B or C + D" may belong to C alone.
      const doubt =
        followsChoice && !next && side.length === 2 ? 'unclearOptions' : null;
      if (before) side.push(...flagAll(own, doubt));
      else sides.push(own);
    } else if (
      previous?.slots.length === 0 &&
      previous.phrase.named &&
      !isRival
    )
      // An alternative to a free food ("çay veya 1 bardak süt") may or may not be eaten.
      extras.push(flagAll(slots, 'unclearOptions'));
    else if (
      before &&
      own.length === 1 &&
      groupOf(before) === groupOf(own[0]) &&
      !mirrors(side, own, next)
    ) {
      before.push(...waysToFill(own));
      followsChoice = side.length > 1;
    } else sides.push(own);
  });
  close();
  return flattened(done);
}

/** A full stop, a label or capitals set an "or" apart: "…. Ya da …", "… VEYA …", "… b) …". */
function isSetApart(parts: Part[], at: number, text: string): boolean {
  const [before, after] = [parts[at - 1]?.phrase, parts[at]?.phrase];
  const gap = text.slice(before?.end, after?.start);
  return (
    /[.,;:)]|\/\//.test(gap) ||
    (/[A-Z]{2}/.test(gap) && /[a-z]/.test(text.slice(after?.start, after?.end)))
  );
}

/** Whether the "or" at this place stands between two menus: "A, B, C veya D, E". */
function partsMenus(parts: Part[], at: number, text: string): boolean {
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
  const [isApart, repeats] = [
    isSetApart(parts, at, text),
    right.filter(slot => hasGroupOf(left, slot)).length,
  ];
  return swaps(left[left.length - 1], right[0])
    ? isApart &&
        left.length === right.length &&
        (repeats > 1 || left.length > 2)
    : isApart ||
        (parts[at - 1]?.slots.length !== 0 &&
          (repeats > 0 || left.length === right.length));
}

/** The parts of a line as slots, with what "veya" or a slash joins as options of one. */
export function joinOptions(written: Part[], text: string): Slot[] {
  if (written.length < 2) return slotsOf(written);
  const parts = withSlashesRead(withFallbacks(written));
  const menus = cutBefore(parts, (_, at) => partsMenus(parts, at, text));
  if (menus.length === 1) return slotsOf(parts);
  const isSure =
    !parts.some(({ phrase }) => phrase.joiner === 'comma') ||
    menus[1]?.[0]?.phrase.link === 'menu';
  return flagAll(
    [menus.map(slotsOf).flatMap(waysToFill)],
    isSure ? null : 'unclearOptions',
  );
}
