import { LIMITS } from '../../../core/limits';
import { kindOf, type Section } from '../outline/heading';
import { flagAll } from '../rows/row';
import { isMainMeal, type MealKind } from '../vocabulary/calendar';

import { isAmong } from './asides';
import type { Body, Entry } from './body';
import { unknownSlot } from './illegible';
import type { Reference } from './reference';

export type ReadSection = Section & { body: Body };

/** "Same as lunch" looks no further back than a week of meals, and copies no more lines than a meal has. */
const REACH = 50;

/** The main meal that each section is, or else comes after. */
function mainsOf(sections: Section[]): (MealKind | null)[] {
  let main: MealKind | null = null;
  return sections
    .map(kindOf)
    .map(kind => (main = isMainMeal(kind) ? kind : main));
}

function sourceOf(
  { kind, nth, after, clock, days }: Reference,
  section: Section,
  others: ReadSection[],
): ReadSection | undefined {
  const mains = mainsOf([...others, section]);
  const written = others.filter(other => other.body.entries.length > 0);
  if (clock)
    return written.find(
      ({ heading }) => heading.sittings[0]?.clock?.minutes === clock.minutes,
    );

  const wanted = kind ?? kindOf(section);
  const day = (days ?? (kind && section.days))?.named[0];
  const onDay = written.filter(
    other => day === undefined || (other.days?.named.includes(day) ?? true),
  );
  const alike = onDay.filter(other =>
    other.heading.sittings.some(sitting => sitting.kind === wanted),
  );
  if (nth) return alike[nth - 1];
  const main = after ?? (kind ? null : mains[others.length]);
  const found =
    alike
      .filter(other => main && mains[others.indexOf(other)] === main)
      .pop() ?? alike.pop();
  // A dinner that is just "aynı" is the same as lunch.
  return (
    found ??
    (!kind && wanted === 'dinner'
      ? onDay.filter(other => kindOf(other) === 'lunch').pop()
      : undefined)
  );
}

/** A reference to a meal that is not there is a row for a person to fill in. */
function unread(words: string): Entry {
  return { days: null, lead: null, slots: [unknownSlot(words, words)] };
}

/** Fills in "öğle yemeğinin aynısı", if the meal that it points to is among these. */
export function withCopy(
  section: ReadSection,
  others: ReadSection[],
): ReadSection {
  const { body } = section;
  const source =
    body.sameAs && sourceOf(body.sameAs, section, others.slice(-REACH));
  if (!body.sameAs || !source) return section;
  const { exact, without, words } = body.sameAs;
  const copied = source.body.entries.slice(0, REACH).map(entry => ({
    ...entry,
    slots: flagAll(
      entry.slots.filter(slot => !isAmong(slot, without)),
      exact ? null : 'unclearPlace',
    ),
  }));
  const notes = exact ? body.notes : [...words, ...body.notes];
  return {
    ...section,
    body: { entries: [...copied, ...body.entries], notes, sameAs: null },
  };
}

/** Settles the references that are left: to a meal further down, or to none. */
export function withLaterCopies(sections: ReadSection[]): ReadSection[] {
  return sections.map((written, at) => {
    const below =
      written.body.sameAs?.kind && at < REACH
        ? sections.slice(at + 1, at + LIMITS.mealsPerDay)
        : [];
    const section = withCopy(written, below);
    const { entries, notes, sameAs } = section.body;
    if (!sameAs) return section;
    return {
      ...section,
      body: {
        entries: entries.length > 0 ? entries : sameAs.words.map(unread),
        notes: [...sameAs.words, ...notes],
        sameAs: null,
      },
    };
  });
}
