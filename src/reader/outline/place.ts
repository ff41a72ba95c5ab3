import type { Group } from '../../../core/schemas/basics.schema';
import type { Line } from '../lines/line';
import type { MealKind } from '../vocabulary/calendar';
import { has } from '../words/terms';

import type { Days } from './days';
import type { Dress } from './dress';
import type { Section } from './heading';
import type { Sitting } from './sittings';

/** `label` tells apart the totals that add up to one group: bread, and pulses. */
export type Total = {
  group: Group;
  label: string;
  count: number;
  doubtful: boolean;
};

/** Counts that stand together, and what the list calls them. */
export type Totals = {
  called: 'daily' | 'total' | 'past' | null;
  counts: Total[];
};

export type Outline = {
  /** The lines above the first meal. */
  header: Line[];
  sections: Section[];
  /** "Perşembe: pazartesi ile aynı". */
  repeatedDays: { days: Days; sameAs: Days }[];
  totals: Totals[];
  /** The later lines that may change each meal. */
  amendments: Map<Section, Line[]>;
  leftOut: string[];
};

/** Where the reading has got to. */
export type Place = {
  outline: Outline;
  section: Section | null;
  days: Days | null;
  week: number | null;
  /** The whole weeks before the list's first numbered day, in days. */
  daysBefore: number;
  /** In a week or a day that the list has no room for. */
  skips: 'week' | 'day' | null;
  inTotals: boolean;
  /** The meals so far are what the person used to eat, and the plan is still to come. */
  inRecall: boolean;
  /** The last line that names no meal. It may say what the times under it are for. */
  topic: Line | null;
  timetable: Sitting[];
  /** The lines since a title such as "Öneriler" ended the last meal. */
  aside: Line[];
  /** The keys of the meals so far. */
  keys: Set<string>;
  /** The kinds of meal that have a proper heading somewhere in the list. */
  headed: Set<MealKind>;
  hasMealsBelow: boolean;
  dress: Dress;
  /** The line that may head a breakfast which has no known name. */
  opener: Line | undefined;
  /** What tells the list's menus apart, if it has several. */
  menusBy: 'day' | 'date' | null;
};

/** In terms. */
export const LONGEST_TITLE = 9;
export const LONGEST_NAME = 4;

/** Right under a heading, a title is that meal's own. */
export function followsFoods({ section }: Place): boolean {
  return !!section?.lines
    .slice(-LONGEST_TITLE)
    .some(({ terms }) => has(terms, 'food', 'same'));
}
