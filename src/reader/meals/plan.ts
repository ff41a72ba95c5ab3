import { type Weekday, WEEKDAYS } from '../../../core/helpers/calendar.helper';
import { sumOf } from '../../../core/helpers/decimal.helper';
import type { PortionSize } from '../../../core/schemas/basics.schema';
import type { Line } from '../lines/line';
import { weekdaysResolver } from '../outline/days';
import { kindOf, type Section } from '../outline/heading';
import type { Outline } from '../outline/place';
import type { Sitting } from '../outline/sittings';
import { isMainMeal } from '../vocabulary/calendar';
import { hints } from '../vocabulary/cues';

import { withLostCount } from './blanks';
import { type Body, type Entry, HOPELESS, readBody } from './body';
import { boxReaderOf } from './boxes';
import { saysTwice } from './countPairs';
import { withAmendments, withRepeatsFlagged } from './doubts';
import { withEveryMealFoods } from './everyMeal';
import { type Menu, menuOf } from './menus';
import type { Privacy } from './personal';
import { withoutRestating } from './restated';
import { type ReadSection, withCopy, withLaterCopies } from './sameAs';
import { optionStyleOf, withUnsaidOptions } from './unsaidOptions';

export type Planned = Sitting & {
  weekdays: Weekday[] | null;
  menu: Menu;
  notes: string[];
  isOption: boolean;
};

/** Day names inside a meal make it a meal for each set of days that eat the same. */
function byWeekdays(
  { body }: ReadSection,
  own: Weekday[] | null,
): { weekdays: Weekday[] | null; entries: Entry[] }[] {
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

/** The same meal again, after a "veya" or with another word in its bracket: "Kahvaltı (tuzlu)", "Kahvaltı (tatlı)". */
function isOffered(section: Section, above: ReadSection | undefined): boolean {
  if (!above || kindOf(above) !== kindOf(section)) return false;
  const { entries } = above.body;
  const [word, other] = [section, above].map(({ heading }) => heading.notes[0]);
  return (
    entries[entries.length - 1]?.lead === 'loneOr' ||
    (isMainMeal(kindOf(section)) &&
      !!word &&
      !!other &&
      word !== other &&
      !hints(word, 'page', 'course') &&
      !/\d/.test(word))
  );
}

function sizeOf({ entries, sameAs }: Body): number {
  return sumOf(entries, entry => entry.slots.length) + Number(!!sameAs);
}

function readSections(
  { header, sections, amendments }: Outline,
  size: PortionSize,
  privacy: Privacy,
): ReadSection[] {
  const written: (ReadSection & { changes: Line[] })[] = [];
  const withBox = boxReaderOf(sections);

  let slots = 0;
  for (const section of sections) {
    const lines = section.lines
      .filter(line => !privacy.hidesLine(line))
      .map(withBox)
      .map(withLostCount);
    const body = readBody({ ...section, lines }, size);
    written.push({ ...section, body, changes: amendments.get(section) ?? [] });
    slots += sizeOf(body);
    if (slots > HOPELESS) break;
  }

  const isTwice = saysTwice(written.map(({ body }) => body));
  const read: ReadSection[] = [];
  slots = 0;
  for (const section of written) {
    const { body } = withCopy(
      { ...section, body: withoutRestating(section.body, isTwice, size) },
      read,
    );
    read.push({ ...section, body: withAmendments(body, section.changes) });
    slots += sizeOf(body);
    if (slots > HOPELESS) break;
  }
  return withEveryMealFoods(withLaterCopies(read), header, size);
}

/** Reads each section, and gives a meal for each of its sittings and sets of days. */
export function planOf(
  outline: Outline,
  size: PortionSize,
  privacy: Privacy,
): Planned[] {
  const { repeatedDays } = outline;
  const read = readSections(outline, size, privacy);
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
  const given = new Set(
    read.flatMap(
      ({ days, heading }) =>
        (repeats.length > 0 &&
          resolveOwn(days)?.map(
            day => `${heading.sittings[0]?.kind} ${day}`,
          )) ||
        [],
    ),
  );
  // A day that is the same as another has that day's meals, but for any of its own.
  const resolve = ({ days, heading }: Section): Weekday[] | null => {
    const own = isOneDay ? null : resolveOwn(days);
    const added = repeats
      .filter(({ sameAs }) => own?.some(day => day === sameAs.named[0]))
      .flatMap(repeat => resolveOwn(repeat.days) ?? [])
      .filter(day => !given.has(`${heading.sittings[0]?.kind} ${day}`));
    return (
      own && WEEKDAYS.filter(day => own.includes(day) || added.includes(day))
    );
  };

  const style = optionStyleOf(
    read.map(({ body }) => body.entries),
    outline.header,
  );
  return read.flatMap((section, at) => {
    const { sittings } = section.heading;
    const isOption =
      section.heading.isOption || isOffered(section, read[at - 1]);
    const notes = [...section.heading.notes, ...section.body.notes]
      .map(privacy.cleared)
      .filter(Boolean);
    return byWeekdays(section, resolve(section)).flatMap(
      ({ weekdays, entries }) => {
        const menu = withRepeatsFlagged(
          menuOf(withUnsaidOptions(entries, style)),
        );
        return sittings.map(sitting => ({
          ...sitting,
          name: sitting.key ? sitting.name : privacy.cleared(sitting.name),
          weekdays,
          menu,
          notes,
          isOption,
        }));
      },
    );
  });
}
