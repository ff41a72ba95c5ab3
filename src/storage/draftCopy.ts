import type { Draft, DraftMeal } from '../types/draft.type';

import type { Shelf } from './shelf';

const WHOLE_KEY = 'draft';
const CHANGES_KEY = 'draft/changes';

/** A draft without what is stored whole: its base is left out, and an unchanged meal is only its id. */
type Changes = Omit<Draft, 'base' | 'meals'> & {
  meals: (DraftMeal | string)[];
};

function changesSince(
  whole: Draft,
  { base, meals, ...fields }: Draft,
): Changes {
  const stored = new Set(whole.meals);
  return {
    ...fields,
    meals: meals.map(meal => (stored.has(meal) ? meal.id : meal)),
  };
}

/** The changes are emptied in the same write, so that old ones are never laid over a newer draft. */
export function saveWholeDraft(
  shelf: Shelf,
  draft: Draft | null,
): Promise<void> {
  return shelf.write({
    [WHOLE_KEY]: draft,
    [CHANGES_KEY]: draft && changesSince(draft, draft),
  });
}

/** Small enough for each keystroke, however long the list is. Null for another draft than the stored one. */
export function saveDraftChanges(
  shelf: Shelf,
  whole: Draft,
  draft: Draft,
): Promise<void> | null {
  return draft.id === whole.id
    ? shelf.write({ [CHANGES_KEY]: changesSince(whole, draft) })
    : null;
}

export async function loadDraft(shelf: Shelf): Promise<Draft | null> {
  const [whole, changes] = await Promise.all([
    shelf.read<Draft>(WHOLE_KEY),
    shelf.read<Changes>(CHANGES_KEY),
  ]);
  if (!whole || changes?.id !== whole.id) return whole;

  const stored = new Map(whole.meals.map(meal => [meal.id, meal]));
  const meals = changes.meals.map(meal =>
    typeof meal === 'string' ? stored.get(meal) : meal,
  );
  // Another tab may have stored a draft that these changes do not fit.
  return meals.every(meal => meal !== undefined)
    ? { ...whole, ...changes, meals }
    : whole;
}
