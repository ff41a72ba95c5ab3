import { listsFood } from '../counts/amounts';
import { type Line, lineSaying } from '../lines/line';
import { upTo } from '../runs';
import { isMainMeal } from '../vocabulary/calendar';
import { has, only } from '../words/terms';

import { kindOf, type Section } from './heading';

const LONGEST_POOL = 40;
const SHORTEST_SENTENCE = 3;

/** Above breakfast, a meal that is only talked about, and comes again below, is advice. */
export function withoutPreamble(sections: Section[]): Section[] {
  const above = upTo(sections, section => kindOf(section) === 'breakfast');
  const below = new Set(sections.slice(above.length).map(kindOf));
  // One sentence may speak of several meals.
  const sentences = new Set(
    above
      .filter(section => !section.days && below.has(kindOf(section)))
      .flatMap(({ lines }) => lines.filter(({ terms }) => has(terms, 'food')))
      .map(({ text }) => text),
  );
  const advice = new Set(
    [...sentences].filter(text => has(lineSaying(text).terms, 'verb')),
  );
  return sections.filter(
    ({ lines }, at) =>
      at >= above.length || !lines.some(({ text }) => advice.has(text)),
  );
}

/** Above the plan, a meal's name may open a line about pills or habits. The meal itself then comes again. */
export function withoutFalseStart(sections: Section[]): Section[] {
  const hasDays = !!sections[sections.length - 1]?.days;
  const above = upTo(
    sections,
    ({ heading: { rest }, days }) =>
      (days && hasDays) ||
      rest.length < (days ? 1 : SHORTEST_SENTENCE) ||
      only(rest, 'food').some(({ food }) => food.group) ||
      has(rest, 'option', 'pickOne', 'occasion'),
  );
  const below = new Set(sections.slice(above.length).map(kindOf));
  return above.every(
    section => isMainMeal(kindOf(section)) && below.has(kindOf(section)),
  )
    ? sections.slice(above.length)
    : sections;
}

/**
 * "Ara öğün seçenekleri", after dinner, gives its foods to the snacks above that have none. Where
 * they all have their own, it is a remark and not one more meal.
 */
export function withSnacksShared(sections: Section[]): Section[] {
  const above = sections.slice(0, -1);
  const [last, pool] = sections.slice(-2);
  if (!last || !pool || kindOf(pool) !== 'snack') return sections;
  const { sittings, rest, days } = pool.heading;
  if (
    sittings[0]?.clock ||
    !above.some(section => kindOf(section) === 'dinner')
  )
    return sections;

  const isPlural =
    has(rest, 'pickOne') || /(ler|snacks)$/i.test(sittings[0]?.name ?? '');
  const snacks = above.filter(
    section => !isMainMeal(kindOf(section)) && kindOf(section) !== 'waking',
  );
  const empty = snacks.filter(
    ({ lines }) =>
      !lines.some(({ terms }) => has(terms, 'food', 'same', 'not')),
  );
  if (empty.length > (isPlural ? 0 : 1)) {
    const lines = pool.lines.slice(0, LONGEST_POOL);
    for (const snack of empty) snack.lines = lines;
    return above;
  }
  if (
    !isPlural ||
    snacks.some(
      ({ heading }) =>
        has(heading.rest, 'pickOne') ||
        (heading.sittings[0]?.name === sittings[0]?.name &&
          !has(rest, 'pickOne')),
    )
  )
    return sections;
  // Under a week's last day, they are every day's.
  if (snacks.length === 0) return [...above, { ...pool, days }];
  if (!has(rest, 'pickOne')) return sections;
  last.lines = [
    ...last.lines,
    ...pool.lines.map(line => ({ ...line, isRemark: true })),
  ];
  return above;
}

/** A food right above "SABAH 2 dilim ekmek" shows that each name stood beside the middle of its meal, so that no meal's start is known. */
export function withCentredNamesDoubted(
  sections: Section[],
  header: Line[],
): Section[] {
  const [first] = sections;
  const [top] = first?.lines ?? [];
  const above = upTo(
    header.slice(-LONGEST_POOL).reverse(),
    ({ terms }) => !listsFood(terms) || has(terms, 'colon', 'verb'),
  ).reverse();
  if (
    !first ||
    !top ||
    above.length === 0 ||
    top.followsGap ||
    !listsFood(first.heading.rest) ||
    /\D:/.test(top.text)
  )
    return sections;
  const doubted = (line: Line): Line => ({ ...line, flag: 'unclearPlace' });
  return sections.map(section => ({
    ...section,
    lines: [...(section === first ? above : []), ...section.lines].map(line =>
      line.terms === section.heading.rest ? line : doubted(line),
    ),
  }));
}
