import type { ParsedMeal } from '../../types/parsedList.type';
import { listsFood } from '../counts/amounts';
import type { Line } from '../lines/line';
import type { Outline } from '../outline/place';
import { hints } from '../vocabulary/cues';
import { speaksOf } from '../vocabulary/subjects';
import { isPrice } from '../words/terms';

/** So many exchanges of one food are bought or cooked, and not eaten at a sitting. */
const BULK = 10;

const FEW = 4;

/** Menus, price lists and shopping lists name meals and foods too, but give few amounts that one person eats. */
function isPlan(meals: ParsedMeal[]): boolean {
  const items = meals.flatMap(meal => meal.items);
  const measured = items.filter(
    item =>
      item.group &&
      item.flagReason !== 'unusualCount' &&
      item.flagReason !== 'missingAmount' &&
      item.count < BULK &&
      (item.amountText || item.countSource === 'stated'),
  );
  const sure = measured.filter(
    ({ flagReason }) =>
      flagReason !== 'guessedUnit' && flagReason !== 'guessedFood',
  );
  return (
    (measured.length > (meals.length === 1 ? 2 : 1) ||
      (measured.some(item => !item.flagged) && meals.length === 1)) &&
    (sure.length * 2 >= meals.length || measured.length > 2 * FEW) &&
    measured.length * 4 >= items.length &&
    measured.length * 2 >= items.filter(item => !item.group).length &&
    measured.length > 2 * items.filter(item => item.count >= BULK).length
  );
}

/** A café's menu may give meals and amounts just as a list does, but puts a price on them. */
function isPriced({ sections }: Outline): boolean {
  const priced = sections.filter(({ lines }) =>
    lines.some(({ terms }) => terms.some(isPrice)),
  );
  return priced.length > 1 && priced.length * 2 > sections.length;
}

/** A lone meal that is one sentence or a recipe, or has more foods above it than under it, is an article's or a table's. */
function isMention({ sections, header }: Outline): boolean {
  const foodsOn = (lines: Line[]): number =>
    lines.filter(({ terms }) => listsFood(terms)).length;
  const below = sections.flatMap(section => section.lines);
  return (
    sections.every(
      ({ heading }) => heading.form === 'prose' || heading.form === 'guess',
    ) ||
    foodsOn(header) > foodsOn(below) ||
    (sections.length > FEW && foodsOn(below) < FEW) ||
    below.filter(({ text }) => text.includes('?')).length > 1 ||
    below.some(({ text }) => hints(text, 'recipe'))
  );
}

/** Less than a day's food, in a text that opens or closes on another subject, and has no word of a diet. */
function isOffSubject(meals: ParsedMeal[], lines: Line[]): boolean {
  const items = meals.flatMap(meal => meal.items);
  if (items.length > 2 * FEW || meals.length >= FEW) return false;
  const ends = [...lines.slice(0, 2), ...lines.slice(-1)];
  return (
    ends.some(({ text }) => speaksOf(text, 'other')) &&
    !lines.some(({ text }) => speaksOf(text, 'diet'))
  );
}

/** Whether what was read as meals is some other text that names them. */
export function isOtherText(
  meals: ParsedMeal[],
  outline: Outline,
  lines: Line[],
): boolean {
  return (
    !isPlan(meals) ||
    (meals.length === 1 && isMention(outline)) ||
    isPriced(outline) ||
    isOffSubject(meals, lines)
  );
}
