import { cutBefore, flattened } from '../runs';

import { withFallbacks } from './fallbacks';
import {
  goTogether,
  hasGroupOf,
  MOST_IN_AN_OPTION,
  offersOneCourse,
  partsMenus,
  swaps,
} from './reach';
import { flagAll, groupOf, type Part, type Slot, waysToFill } from './row';
import { withSlashesRead } from './slashes';

/**
 * "A + B or C + D" is two options where B and C differ in group. With a single food on one side,
 * or two main courses at the "or", it can be read either way, so the rows that depend on the
 * reading are flagged.
 */
function chooseBetween(sides: Slot[][]): Slot[] {
  const [first = [], second = []] = sides;
  if (sides.length === 1) return first;
  const lopsided = (first.length === 1) !== (second.length === 1);
  const isInner = offersOneCourse(first, second);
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
        followsChoice &&
        ((!next && side.length === 2) || hasGroupOf(side, own[0]))
          ? 'unclearOptions'
          : null;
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
      !goTogether(side, own, next)
    ) {
      before.push(...waysToFill(own));
      followsChoice = side.length > 1;
    } else sides.push(own);
  });
  close();
  return flattened(done);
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
