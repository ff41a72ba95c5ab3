import type { Group } from '../../core/schemas/basics.schema';
import type { DayLimits, Meal, MealItem } from '../../core/schemas/list.schema';

/** One line in reading order. A table's cells are separated by tabs. */
export type SourceLine = {
  text: string;
  /** The stretches of `text` that recognition was unsure of. */
  doubts: { start: number; end: number }[];
};

/** `dishId` and `choiceId` are unique only within one reading. */
export type ParsedItem = Omit<MealItem, 'id' | 'group'> & {
  group: Group | null;
  /** The line it was read from: shown in Review, never saved to the account. */
  sourceLine: string;
};

export type ParsedMeal = Pick<Meal, 'name' | 'weekdays' | 'notes'> & {
  time: string | null;
  items: ParsedItem[];
};

/** No meals means that the text holds no plan. */
export type ParsedList = {
  meals: ParsedMeal[];
  dayLimits: DayLimits;
  /** The headings of the menus that one week cannot hold: "8. gün", "2. hafta". */
  leftOut: string[];
};

/** What one row's amount and food come to. */
export type RowReading = Pick<
  ParsedItem,
  'group' | 'count' | 'countSource' | 'foodId' | 'flagReason'
>;
