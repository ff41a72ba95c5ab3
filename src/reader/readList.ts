import type { PortionSize } from '../../core/schemas/basics.schema';
import type { ParsedList, SourceLine } from '../types/parsedList.type';

import { cleanLines } from './lines/cleanLines';
import { withGroupsSpelled, withSlashesSettled } from './lines/legend';
import { rewrap } from './lines/rewrap';
import { splitAtMeals } from './lines/splitAtMeals';
import { unfoldTables } from './lines/tables';
import { isPlan, limitsOf, withTotalsChecked } from './meals/checks';
import { finishMeals } from './meals/finish';
import { privacyOf } from './meals/personal';
import { planOf } from './meals/plan';
import { mergeRepeats, withoutEmpty, withoutOverlap } from './meals/repeats';
import { outlineOf } from './outline/outline';

export { readRow } from './rows/readRow';

/** Reads a dietitian's list from its lines. docs/reader.md walks through the stages. */
export function readLines(
  sourceLines: SourceLine[],
  portionSize: PortionSize = 'classic',
): ParsedList {
  const lines = rewrap(unfoldTables(cleanLines(sourceLines)));
  const outline = outlineOf(
    withSlashesSettled(withGroupsSpelled(lines)).flatMap(splitAtMeals),
  );
  const privacy = privacyOf(outline.header);
  const planned = withoutEmpty(planOf(outline, portionSize, privacy));
  const meals = finishMeals(withoutOverlap(mergeRepeats(planned)), privacy);

  // One sentence that names a meal and a food is an article's, or a recipe's.
  const isMention =
    meals.length === 1 &&
    outline.sections.every(
      ({ heading }) => heading.form === 'prose' || heading.form === 'guess',
    );
  if (isMention || !isPlan(meals))
    return { meals: [], dayLimits: {}, leftOut: [] };
  return {
    meals: withTotalsChecked(meals, outline.totals),
    dayLimits: limitsOf(outline.totals),
    leftOut: [...new Set(outline.leftOut)],
  };
}

export function readText(
  text: string,
  portionSize: PortionSize = 'classic',
): ParsedList {
  const lines = text
    .normalize()
    .split(/[\r\n\f\v\u2028\u2029]+/)
    .map(line => ({ text: line, doubts: [] }));
  return readLines(lines, portionSize);
}
