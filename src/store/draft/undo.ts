import type { Draft } from '../../types/draft.type';

/** What a deletion took from `before` to leave `after` goes back into `now`, at its old place. */
function putBack<Part extends { id: string }>(
  now: Part[],
  before: Part[],
  after: Part[],
): Part[] {
  const present = new Set([...now, ...after].map(part => part.id));
  const parts = [...now];
  before.forEach((part, place) => {
    if (!present.has(part.id)) parts.splice(place, 0, part);
  });
  return parts;
}

/** Takes back one deletion, and keeps every edit made since. */
export function undoDeletion(now: Draft, before: Draft, after: Draft): Draft {
  const meals = putBack(now.meals, before.meals, after.meals).map(meal => {
    const [was, left] = [before, after].map(draft =>
      draft.meals.find(({ id }) => id === meal.id),
    );
    if (!was || !left || was === left) return meal;
    return {
      ...meal,
      rows: putBack(meal.rows, was.rows, left.rows),
      notes: putBack(meal.notes, was.notes, left.notes),
    };
  });
  return { ...now, meals };
}
