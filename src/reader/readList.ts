import type { Group, PortionSize } from '../../core/schemas/basics.schema';
import type {
  ParsedList,
  RowReading,
  SourceLine,
} from '../types/parsedList.type';

import { withAmounts } from './counts/amounts';
import { nameOf } from './counts/named';
import { weigh } from './counts/weigh';
import { cleanLines } from './lines/cleanLines';
import { withGroupsSpelled } from './lines/legend';
import { rewrap, splitAtMeals } from './lines/rewrap';
import { unfoldTables } from './lines/tables';
import { finishMeals, isPlan, limitsOf } from './meals/finish';
import { outlineOf } from './meals/outline';
import { planOf } from './meals/plan';
import { mergeRepeats, withoutEmpty, withoutOverlap } from './meals/repeats';
import { readTerms } from './words/readTerms';
import { only, type Term } from './words/terms';

/** Reads a dietitian's list from its lines. docs/reader.md walks through the stages. */
export function readLines(
  sourceLines: SourceLine[],
  portionSize: PortionSize = 'classic',
): ParsedList {
  const lines = withGroupsSpelled(
    rewrap(unfoldTables(cleanLines(sourceLines))),
  ).flatMap(splitAtMeals);
  const outline = outlineOf(lines);
  const meals = finishMeals(
    withoutOverlap(mergeRepeats(withoutEmpty(planOf(outline, portionSize)))),
  );
  // One sentence that names a meal and a food is an article's, or a recipe's.
  const isMention =
    meals.length === 1 &&
    outline.sections.every(({ heading }) => heading.inProse);
  return isPlan(meals) && !isMention
    ? {
        meals,
        dayLimits: limitsOf(outline.totals),
        leftOut: [...new Set(outline.leftOut)],
      }
    : { meals: [], dayLimits: {}, leftOut: [] };
}

export function readText(
  text: string,
  portionSize: PortionSize = 'classic',
): ParsedList {
  const lines = text
    .split(/[\r\n\f\v\u2028\u2029]+/)
    .map(line => ({ text: line, doubts: [] }));
  return readLines(lines, portionSize);
}

function termsOf(text: string): Term[] {
  return readTerms({ text, doubts: [] });
}

/**
 * Counts one row from its amount and food. `group` is the row's own: it picks the part of a mixed
 * dish, and stands for the food where the name is empty.
 */
export function readRow(
  amountText: string,
  name: string,
  portionSize: PortionSize,
  group?: Group | null,
): RowReading {
  const words = termsOf(name.trim() || (group ?? ''));
  const amounts = only(withAmounts(termsOf(amountText)), 'amount');
  const parts = weigh(amounts, nameOf(words, amounts), words, portionSize);
  return parts.find(part => part.group === group) ?? (parts[0] as RowReading);
}
