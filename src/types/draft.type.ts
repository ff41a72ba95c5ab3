import type { Group, PortionSize } from '../../core/schemas/basics.schema';
import type { DietList, Meal } from '../../core/schemas/list.schema';

import type { ParsedItem, ParsedList } from './parsedList.type';

/** What Review is asked to open. */
export type Offer =
  | {
      kind: 'reading';
      reading: ParsedList;
      source: DietList['source'];
      pages: number;
    }
  | { kind: 'activeList'; list: DietList }
  | { kind: 'wholeList'; list: DietList };

export type DraftRow = Omit<ParsedItem, 'count'> & {
  id: string;
  /** From the list or the user. `group` follows the food as it is typed, and falls back on this. */
  givenGroup: Group | null;
  /** As typed. */
  count: string;
  /** What the amount comes to, where a stated or typed count says otherwise. */
  tableCount: number | null;
  /** For a guessed part of a dish, its count for each exchange of the main food. Null where the dish had no amount. */
  share?: number | null;
  /** The note has a field on screen, even while it is empty. */
  noteShown: boolean;
};

export type DraftNote = { id: string; text: string };

export type DraftMeal = Omit<Meal, 'items' | 'notes'> & {
  /** The list gave no time, and the user has not changed Denk's. */
  timeSuggested: boolean;
  /** The suggestion asks for a look, since the page may give a time that could not be read. */
  timeFlagged?: boolean;
  rows: DraftRow[];
  notes: DraftNote[];
};

/** A list under review. It stays on the device, and may hold what cannot be saved yet. */
export type Draft = {
  id: string;
  /** The active list as it was when Review opened; null for a new list. */
  base: DietList | null;
  source: DietList['source'];
  /** How many pages were read; 0 if it came from none. */
  pages: number;
  leftOut: string[];
  portionSize: PortionSize;
  /** False while the answer is "I don't know". */
  sizeKnown: boolean;
  /** As typed; empty where the rows' sum is the limit. */
  limits: Record<Group, string>;
  meals: DraftMeal[];
  /** For each id in the copy of a split meal, the id that it was first copied from. */
  originals?: Record<string, string>;
  touched: boolean;
};

/** One meal of manual entry: exchanges typed by group, and foods picked from the table. */
export type GridMeal = {
  counts: Record<Group, string>;
  foods: { foodId: string; count: number }[];
};
