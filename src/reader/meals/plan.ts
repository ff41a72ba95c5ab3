import { type Weekday, WEEKDAYS } from '../../../core/helpers/calendar.helper';
import { sumOf } from '../../../core/helpers/decimal.helper';
import { LIMITS } from '../../../core/limits';
import type { PortionSize } from '../../../core/schemas/basics.schema';
import { type Days, weekdaysResolver } from '../outline/days';
import type { Section } from '../outline/heading';
import type { Outline } from '../outline/place';
import type { Sitting } from '../outline/sittings';

import { type Entry, readBody } from './body';
import { type Menu, menuOf } from './menus';
import type { Privacy } from './personal';
import { type ReadSection, withCopy } from './sameAs';

export type Planned = Sitting & {
  weekdays: Weekday[] | null;
  menu: Menu;
  notes: string[];
  isOption: boolean;
};

type Resolve = (days: Days | null) => Weekday[] | null;

/** A list this far past the limit will be refused whole, so the rest of it is not worth the wait. */
const HOPELESS = 3 * LIMITS.itemsPerList;

/** Day names inside a meal make it a meal for each set of days that eat the same. */
function byWeekdays(
  { days, body }: ReadSection,
  resolve: Resolve,
): { weekdays: Weekday[] | null; entries: Entry[] }[] {
  const own = resolve(days);
  if (body.entries.every(entry => !entry.days))
    return [{ weekdays: own, entries: body.entries }];
  const within = weekdaysResolver(
    body.entries.flatMap(entry => entry.days ?? []),
  );
  const served = body.entries.map(entry => within(entry.days));
  const menus = new Map<string, { weekdays: Weekday[]; entries: Entry[] }>();
  for (const day of own ?? WEEKDAYS) {
    const isServed = served.map(weekdays => weekdays?.includes(day) ?? true);
    const menu = menus.get(isServed.join()) ?? {
      weekdays: [],
      entries: body.entries.filter((_, at) => isServed[at]),
    };
    menu.weekdays.push(day);
    menus.set(isServed.join(), menu);
  }
  return [...menus.values()].map(menu =>
    menu.weekdays.length < WEEKDAYS.length ? menu : { ...menu, weekdays: null },
  );
}

/** A meal that shares an earlier one's heading ("Öğle ve akşam") comes after the snack between them. */
function inOrderOfDay(groups: Planned[][]): Planned[] {
  const ordered: Planned[] = [];
  let waiting: { meal: Planned; passed: number }[] = [];
  for (const [first, ...later] of groups) {
    if (!first) continue;
    const isDue = ({ meal, passed }: (typeof waiting)[number]): boolean => {
      if (
        String(meal.weekdays) !== String(first.weekdays) &&
        first.kind === 'breakfast'
      )
        return true;
      if (meal.clock && first.clock)
        return (
          first.clock.minutes > meal.clock.minutes || passed > WEEKDAYS.length
        );
      return (
        first.kind === 'night' ||
        first.kind === 'dinner' ||
        (passed > 0 && first.kind !== 'afternoon') ||
        passed > WEEKDAYS.length
      );
    };
    ordered.push(...waiting.filter(isDue).map(({ meal }) => meal), first);
    waiting = [
      ...waiting
        .filter(entry => !isDue(entry))
        .map(({ meal, passed }) => ({ meal, passed: passed + 1 })),
      ...later.map(meal => ({ meal, passed: 0 })),
    ];
  }
  return [...ordered, ...waiting.map(({ meal }) => meal)];
}

function readSections(
  sections: Section[],
  size: PortionSize,
  privacy: Privacy,
): ReadSection[] {
  const read: ReadSection[] = [];
  let slots = 0;
  for (const { heading, days, lines: written } of sections) {
    const lines = written.filter(line => !privacy.hidesLine(line));
    const section = withCopy(
      { heading, days, lines, body: readBody({ heading, days, lines }, size) },
      read,
    );
    read.push(section);
    slots += sumOf(section.body.entries, entry => entry.slots.length);
    if (slots > HOPELESS) break;
  }
  return read;
}

/** Reads each section, and gives a meal for each of its sittings and sets of days. */
export function planOf(
  { sections, repeatedDays }: Outline,
  size: PortionSize,
  privacy: Privacy,
): Planned[] {
  const read = readSections(sections, size, privacy);
  const headings = [
    ...new Set([
      ...read.flatMap(section => section.days ?? []),
      ...repeatedDays.map(({ days }) => days),
    ]),
  ];
  // One day over the whole list is its date, or a sample day.
  const isOneDay =
    new Set(headings.flatMap(days => days.named)).size === 1 &&
    read.every(section => section.days?.named.length === 1);
  const resolveOwn = weekdaysResolver(headings);
  const repeats = repeatedDays.slice(0, WEEKDAYS.length);
  const resolve: Resolve = days => {
    const own = isOneDay ? null : resolveOwn(days);
    const added = repeats
      .filter(({ sameAs }) => own?.some(day => day === sameAs.named[0]))
      .flatMap(repeat => resolveOwn(repeat.days) ?? []);
    return (
      own && WEEKDAYS.filter(day => own.includes(day) || added.includes(day))
    );
  };

  return inOrderOfDay(
    read.flatMap(section => {
      const { sittings, isOption } = section.heading;
      const notes = [...section.heading.notes, ...section.body.notes].filter(
        note => !privacy.hidesText(note),
      );
      return byWeekdays(section, resolve).map(({ weekdays, entries }) => {
        const menu = menuOf(entries);
        return sittings.map(sitting => ({
          ...sitting,
          name:
            !sitting.key && privacy.hidesText(sitting.name) ? '' : sitting.name,
          weekdays,
          menu,
          notes,
          isOption,
        }));
      });
    }),
  );
}
