import { is } from '../words/terms';

import { groupOf, type Part, type Row } from './row';

export function isCountedBy({ phrase, slots }: Part, { group }: Row): boolean {
  const food = phrase.named?.food;
  return (
    group === (is(food, 'salad') ? 'vegetable' : food?.group) ||
    group === groupOf(slots[0])
  );
}

/** In "Yarım simit, susamı az olsun (2 ekmek)", the count follows a remark, and is the food's before it. */
function withCountsHandedBack(written: Part[]): Part[] {
  const parts = [...written];
  for (let at = parts.length - 1; at > 0; at--) {
    const [before, part] = [parts[at - 1] as Part, parts[at] as Part];
    const isRemark = part.isNote && !part.phrase.named?.food.group;
    if (
      isRemark &&
      before.counts.length === 0 &&
      part.counts.some(row => isCountedBy(before, row)) &&
      !part.counts.some(row => isCountedBy(part, row))
    ) {
      parts[at - 1] = { ...before, counts: part.counts };
      parts[at] = withoutCounts(part);
    }
  }
  return parts;
}

function withoutCounts(part: Part): Part {
  const { phrase } = part;
  const end = phrase.brackets[phrase.brackets.length - 1]?.start ?? phrase.end;
  return { ...part, counts: [], phrase: { ...phrase, end } };
}

/** In "(2 ekmek) 1 patates + 1 dilim ekmek", the count is for both foods, as it would be after them. */
function withCountsLast(parts: Part[]): Part[] {
  const [first, ...others] = parts;
  if (
    !first ||
    !is(first.phrase.atoms[0], 'bracket') ||
    others.some(({ counts }) => counts.length > 0)
  )
    return parts;
  const last = others
    .filter(
      ({ slots, phrase }) =>
        (phrase.joiner === 'and' ||
          (phrase.joiner === 'comma' &&
            groupOf(slots[0]) !== groupOf(first.slots[0]))) &&
        first.counts.some(({ group }) => group === groupOf(slots[0])),
    )
    .pop();
  return last
    ? parts.map(part => ({
        ...part,
        counts: part === last ? first.counts : [],
      }))
    : parts;
}

/** Moves each bracket's counts to the last food that they are for. */
export function withCountsPlaced(parts: Part[]): Part[] {
  return withCountsHandedBack(withCountsLast(parts));
}
