import type { Draft, DraftMeal, DraftRow } from '../types/draft.type';

import type { Shelf } from './shelf';

const WHOLE_KEY = 'draft';
const CHANGES_KEY = 'draft/changes';

/** They fit no draft, so an earlier release may go on writing the whole alone. */
const NO_CHANGES = { id: null };

type MealChanges = Omit<DraftMeal, 'rows'> & { rows: (DraftRow | string)[] };

/** A draft without what is stored whole: its base is left out, and an unchanged meal or row is only its id. */
type Changes = Omit<Draft, 'base' | 'meals'> & {
  meals: (MealChanges | string)[];
};

function byId<Part extends { id: string }>(
  parts: Part[] = [],
): Map<string, Part> {
  return new Map(parts.map(part => [part.id, part]));
}

function changesSince(whole: Draft, { base, ...draft }: Draft): Changes {
  const stored = byId(whole.meals);
  const meals = draft.meals.map(meal => {
    const before = stored.get(meal.id);
    if (before === meal) return meal.id;
    const rows = new Set(before?.rows);
    return {
      ...meal,
      rows: meal.rows.map(row => (rows.has(row) ? row.id : row)),
    };
  });
  return { ...draft, meals };
}

function mealFrom(
  changes: MealChanges,
  before?: DraftMeal,
): DraftMeal | undefined {
  const stored = byId(before?.rows);
  const rows = changes.rows.map(row =>
    typeof row === 'string' ? stored.get(row) : row,
  );
  return rows.every(row => row !== undefined)
    ? { ...changes, rows }
    : undefined;
}

/** The changes are emptied in the same write, so that old ones are never laid over a newer draft. */
export function saveWholeDraft(
  shelf: Shelf,
  draft: Draft | null,
): Promise<void> {
  return shelf.write({
    [WHOLE_KEY]: draft,
    [CHANGES_KEY]: draft && NO_CHANGES,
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
    shelf.read<Changes | typeof NO_CHANGES>(CHANGES_KEY),
  ]);
  if (!whole || changes?.id !== whole.id) return whole;

  const stored = byId(whole.meals);
  const meals = changes.meals.map(meal =>
    typeof meal === 'string'
      ? stored.get(meal)
      : mealFrom(meal, stored.get(meal.id)),
  );
  // Another tab may have stored a draft that these changes do not fit.
  return meals.every(meal => meal !== undefined)
    ? { ...whole, ...changes, meals }
    : whole;
}
