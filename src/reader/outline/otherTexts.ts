import { wordsIn } from '../lines/line';
import { isMainMeal } from '../vocabulary/calendar';
import { hints } from '../vocabulary/cues';
import { has, namesCountedFood } from '../words/terms';

import { type Heading, kindOf } from './heading';
import { LONGEST_NAME, LONGEST_TITLE, type Place } from './place';

/** With more meals than this, a text is a plan whatever its title says. */
const FEW_MEALS = 3;

/** The title above the meals may show them to be a food diary, a shopping list or a pet's. */
export function isSomethingElse({ outline, inRecall }: Place): boolean {
  const { header, sections } = outline;
  const title = header[header.length - 1];
  if (!title) return false;
  const [top = title] = header;
  if (
    sections.length <= FEW_MEALS &&
    top.terms.length <= LONGEST_TITLE &&
    hints(top.text, 'notDiet')
  )
    return true;
  return (
    wordsIn(title.terms).length <= LONGEST_NAME &&
    !has(title.terms, 'food', 'verb', 'not') &&
    ((inRecall && has(title.terms, 'recall')) || hints(title.text, 'shopping'))
  );
}

/** Whether a heading starts the plan, after meals that were only what the person used to eat. */
export function replacesMeals(place: Place, heading: Heading): boolean {
  const { outline, section, aside, days, inRecall } = place;
  const [{ kind } = { kind: 'any' as const }] = heading.sittings;
  if (days || heading.isOption || !isMainMeal(kind)) return false;
  const earlier = outline.sections.slice(0, inRecall ? LONGEST_TITLE : 1);
  if (!earlier.some(above => kindOf(above) === kind)) return false;
  const [title] = (section?.lines ?? aside).slice(-1);
  return (
    inRecall ||
    (!!title &&
      wordsIn(title.terms).length <= LONGEST_NAME &&
      !namesCountedFood(title.terms) &&
      !has(title.terms, 'option', 'number', 'dayWord', 'weekWord', 'verb') &&
      hints(title.text, 'revised'))
  );
}
