import { LIMITS } from '../../../core/limits';
import { listsFood } from '../counts/amounts';
import { upTo } from '../runs';
import { isMainMeal } from '../vocabulary/calendar';
import { has } from '../words/terms';

import { kindOf, type Section } from './heading';

function hasFoods({ lines }: Section): boolean {
  return lines.some(({ terms }) => listsFood(terms));
}

/** Above breakfast, a meal that is only talked about, and comes again below, is advice. */
export function withoutPreamble(sections: Section[]): Section[] {
  const above = upTo(sections, section => kindOf(section) === 'breakfast');
  const below = new Set(sections.slice(above.length).map(kindOf));
  return sections.filter(
    (section, at) =>
      at >= above.length ||
      section.days ||
      !below.has(kindOf(section)) ||
      !section.lines.some(
        ({ terms }) => has(terms, 'verb') && has(terms, 'food'),
      ),
  );
}

/**
 * "Ara öğün seçenekleri", after dinner, gives its foods to the snacks above that have none. Where
 * they all have their own, it is a remark and not one more meal.
 */
export function withSnacksShared(sections: Section[]): Section[] {
  const above = sections.slice(0, -1);
  const [last, pool] = sections.slice(-2);
  const snacks = above.filter(
    section => !isMainMeal(kindOf(section)) && kindOf(section) !== 'waking',
  );
  if (!last || !pool || kindOf(pool) !== 'snack' || snacks.length === 0)
    return sections;
  const [{ name = '', clock = null } = {}] = pool.heading.sittings;
  const isPool =
    pool.heading.rest.some(term =>
      /^(secenek|alternatif)ler|^options/.test(term.text),
    ) || /(ler|snacks)$/i.test(name);
  if (!isPool || clock || !above.some(section => kindOf(section) === 'dinner'))
    return sections;

  const empty = snacks
    .filter(section => !hasFoods(section))
    .slice(0, LIMITS.mealsPerDay);
  for (const snack of empty) snack.lines = pool.lines;
  if (empty.length > 0) return above;
  // Each snack may be headed this way.
  if (snacks.some(({ heading }) => has(heading.rest, 'pickOne')))
    return sections;
  last.lines = [
    ...last.lines,
    ...pool.lines.map(line => ({ ...line, isRemark: true })),
  ];
  return above;
}
