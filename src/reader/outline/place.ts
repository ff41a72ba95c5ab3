import type { Group } from '../../../core/schemas/basics.schema';
import type { Line } from '../lines/line';
import type { MealKind } from '../vocabulary/calendar';

import type { Days } from './days';
import type { Section } from './heading';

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
  /** In a week or a day that the list has no room for. */
  skips: 'week' | 'day' | null;
  inTotals: boolean;
  /** The meals so far are what the person used to eat, and the plan is still to come. */
  inRecall: boolean;
  /** The lines since a title such as "Öneriler" ended the last meal. */
  aside: Line[];
  /** The keys of the meals so far. */
  keys: Set<string>;
  /** The kinds of meal that have a proper heading somewhere in the list. */
  headed: Set<MealKind>;
  headingsLeft: number;
  /** What tells the list's menus apart, if it has several. */
  menusBy: 'day' | 'date' | null;
};

/** In terms. */
export const LONGEST_TITLE = 9;
export const LONGEST_NAME = 4;
