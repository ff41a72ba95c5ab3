import { withFallbacks } from './fallbacks';
import {
  firstServings,
  flagAll,
  groupOf,
  type Part,
  type Slot,
  waysToFill,
} from './row';
import { isCount } from './servings';

const MOST_IN_AN_OPTION = 8;

/** Several slashes between different groups only list foods: "1 yumurta / 5 zeytin / 2 dilim ekmek". Nor is "2 ekmek / 3 et" a choice. */
function slashesList(parts: Part[]): boolean {
  const across = parts.filter(
    (part, at) =>
      part.phrase.joiner === 'slash' &&
      groupOf(part.slots[0]) !== groupOf(parts[at - 1]?.slots[0]),
  );
  return (
    across.length > 1 ||
    (across.length > 0 &&
      parts.every(({ phrase }) => isCount(phrase)) &&
      parts.some(({ slots }) => /meat|fat/.test(groupOf(slots[0]) ?? '')))
  );
}

/**
 * "A + B or C + D" is two options where B and C differ in group. With a single food on one side
 * it can be read either way, so the rows that depend on the reading are flagged.
 */
function chooseBetween(sides: Slot[][]): Slot[] {
  const [first = [], second = []] = sides;
  if (sides.length === 1) return first;
  const lopsided = (first.length === 1) !== (second.length === 1);
  const doubt = lopsided && first.length === 1 ? 'unclearOptions' : null;
  if (sides.every(side => side.length <= (lopsided ? 2 : MOST_IN_AN_OPTION)))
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
 * it, or makes up what the first lacks ("60 g peynir veya 30 g peynir + 1 yumurta").
 */
function mirrors(
  side: Slot[],
  offered: Slot[],
  next: Part | undefined,
): boolean {
  if (next?.phrase.joiner !== 'and') return false;
  const countOf = (slots: Slot[]): number =>
    firstServings(slots)[0]?.[0]?.count ?? 0;
  const isShort = countOf(offered) < countOf(side.slice(-1));
  return side
    .slice(-MOST_IN_AN_OPTION, isShort ? undefined : -1)
    .some(slot => groupOf(slot) === groupOf(next.slots[0]));
}

/** The parts of a line as slots, with what "veya" or a slash joins as options of one. */
export function joinOptions(written: Part[]): Slot[] {
  const parts = withFallbacks(written);
  const onlyLists = slashesList(parts);
  const done: Slot[][] = [];
  let sides: Slot[][] = [];
  let extras: Slot[][] = [];
  const close = (): void => {
    if (sides.length > 0) done.push(chooseBetween(sides));
    done.push(extras.flat());
    [sides, extras] = [[], []];
  };

  parts.forEach(({ phrase, slots, extras: added }, at) => {
    // "12 kiraz, evde yoksa 1 elma"
    const leadsToOption =
      !phrase.named &&
      slots.length === 0 &&
      parts[at + 1]?.phrase.joiner === 'or';
    if (
      (phrase.joiner === 'comma' && !leadsToOption) ||
      phrase.joiner === 'stop'
    )
      close();
    extras.push(added);
    if (slots.length === 0) return;
    const side = sides[sides.length - 1];
    const before = side?.[side.length - 1];
    const isOption =
      phrase.joiner === 'or' || (phrase.joiner === 'slash' && !onlyLists);
    const own = slots.map(slot => [...slot]);
    // An alternative to a free food ("çay veya 1 bardak süt") may or may not be eaten.
    if (
      isOption &&
      parts[at - 1]?.slots.length === 0 &&
      parts[at - 1]?.phrase.named
    )
      extras.push(flagAll(slots, 'unclearOptions'));
    else if (!side || !before) sides.push(own);
    else if (!isOption) for (const slot of own) side.push(slot);
    else if (
      own.length === 1 &&
      groupOf(before) === groupOf(own[0]) &&
      !mirrors(side, own, parts[at + 1])
    )
      before.push(...waysToFill(own));
    else {
      // "1 elma / 2 ceviz" may as well be a list.
      if (phrase.joiner === 'slash' && groupOf(before) !== groupOf(own[0]))
        side.splice(-1, 1, ...flagAll([before], 'unclearOptions'));
      sides.push(own);
    }
  });
  close();
  return done.flat();
}
