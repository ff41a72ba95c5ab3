import type { PortionSize } from '../../core/schemas/basics.schema';
import type { ParsedList, SourceLine } from '../types/parsedList.type';

import { cleanLines } from './lines/cleanLines';
import {
  withDatesSettled,
  withLabelsSettled,
  withSnackHoursSettled,
} from './lines/labels';
import { withGroupsSpelled, withSlashesSettled } from './lines/legend';
import { withMealsFirst } from './lines/mealsLast';
import { rewrap } from './lines/rewrap';
import { splitAtMeals } from './lines/splitAtMeals';
import { unfoldTables } from './lines/tables';
import { finishMeals } from './meals/finish';
import { dailyTotals, limitsOf, withTotalsChecked } from './meals/limits';
import { inOrderOfDay } from './meals/order';
import { isOtherText } from './meals/otherText';
import { privacyOf } from './meals/personal';
import { planOf } from './meals/plan';
import {
  mergeRepeats,
  withoutEmpty,
  withoutOverlap,
  withoutStamps,
} from './meals/repeats';
import { outlineOf } from './outline/outline';
import { flatMapped } from './runs';
import { has } from './words/terms';

export { readRow } from './rows/readRow';

function noPlan(): ParsedList {
  return { meals: [], dayLimits: {}, leftOut: [] };
}

/** Reads a dietitian's list from its lines. docs/reader.md walks through the stages. */
export function readLines(
  sourceLines: SourceLine[],
  portionSize: PortionSize = 'classic',
): ParsedList {
  const written = withDatesSettled(cleanLines(sourceLines));
  if (!written.some(({ terms }) => has(terms, 'food', 'meal', 'unknown')))
    return noPlan();
  const lines = withMealsFirst(rewrap(unfoldTables(written)));
  const outline = outlineOf(
    flatMapped(
      withSnackHoursSettled(withSlashesSettled(withGroupsSpelled(lines))),
      line => splitAtMeals(withLabelsSettled(line)),
    ),
  );
  const privacy = privacyOf(outline.header);
  const planned = withoutEmpty(
    withoutStamps(planOf(outline, portionSize, privacy)),
  );
  const meals = finishMeals(
    inOrderOfDay(withoutOverlap(mergeRepeats(planned))),
    privacy,
  );

  if (isOtherText(meals, outline, written)) return noPlan();
  const totals = dailyTotals(outline.totals, meals, written);
  return {
    meals: withTotalsChecked(meals, totals),
    dayLimits: limitsOf(totals),
    leftOut: [...new Set(outline.leftOut)],
  };
}

export function readText(
  text: string,
  portionSize: PortionSize = 'classic',
): ParsedList {
  const lines = text
    .normalize()
    .split(/\r\n|[\r\n\f\v\u2028\u2029]/)
    .map(line => ({ text: line, doubts: [] }));
  return readLines(lines, portionSize);
}
