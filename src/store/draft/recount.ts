import { findFood, type Food } from '../../../core/foods/foods';
import {
  formatDecimal,
  parseDecimal,
} from '../../../core/helpers/decimal.helper';
import { LIMITS } from '../../../core/limits';
import type {
  Group,
  Language,
  PortionSize,
} from '../../../core/schemas/basics.schema';
import { readRow } from '../../reader/readList';
import type { Draft, DraftRow } from '../../types/draft.type';
import type { RowReading } from '../../types/parsedList.type';

import { changeRows, type Dish, UNFLAGGED, wordsOf } from './rows';

type Words = Partial<Pick<DraftRow, 'name' | 'amountText'>>;

/** A flag with no reason says that the count may no longer fit the amount. */
const NOT_RECOUNTED = { flagged: true, flagReason: null } as const;

function read(row: DraftRow, size: PortionSize): RowReading {
  const name = row.name || (findFood(row.foodId)?.name.tr ?? '');
  const reading = readRow(
    row.amountText.slice(0, LIMITS.fieldCharacters),
    name.slice(0, LIMITS.fieldCharacters),
    size,
    row.group,
  );
  // A food picked from the table must not be counted as another of a like name.
  const isOtherFood = !row.name && row.foodId && reading.foodId !== row.foodId;
  return isOtherFood ? { ...reading, group: null } : reading;
}

/** What the row's words come to in its own group, or null where the table cannot say. */
function sureCount(row: DraftRow, reading: RowReading): number | null {
  const isKnownDish = row.dishId !== null && reading.flagReason === 'mixedDish';
  return reading.group === row.group && (!reading.flagReason || isKnownDish)
    ? reading.count
    : null;
}

function recounted(
  row: DraftRow,
  size: PortionSize,
  language: Language,
): DraftRow {
  const reading = read(row, size);
  const count = sureCount(row, reading);
  if (row.countSource !== 'worked') return { ...row, tableCount: count };
  // With no amount written, the table words one for the count, so the two cannot disagree.
  if (row.amountText.trim() === '' && !/\d/.test(row.name)) return row;
  if (count !== null) return { ...row, count: formatDecimal(count, language) };
  if (reading.group === null || reading.group !== row.group)
    return row.group ? { ...row, ...NOT_RECOUNTED } : row;
  return {
    ...row,
    count: formatDecimal(reading.count, language),
    flagged: true,
    flagReason: reading.flagReason,
  };
}

/** The group follows the food, unless the list states it or the row is a part of a dish. */
function renamed(row: DraftRow, size: PortionSize, isPart: boolean): DraftRow {
  if (row.name.trim() === '') return { ...row, foodId: null };
  const { group, foodId } = read(row, size);
  if (group === null) return { ...row, foodId: null };
  if (group === row.group || !row.group) return { ...row, group, foodId };
  if (isPart) return { ...row, foodId: null };
  return row.countSource === 'stated'
    ? { ...row, foodId: null, flagged: true, flagReason: 'countMismatch' }
    : { ...row, group, foodId };
}

export function setWords(
  draft: Draft,
  dish: Dish,
  words: Words,
  language: Language,
): Draft {
  const size = draft.portionSize;
  return changeRows(draft, dish, row => {
    const edited = { ...row, ...words, ...UNFLAGGED };
    const named =
      words.name === undefined
        ? edited
        : renamed(edited, size, dish.length > 1);
    return recounted(named, size, language);
  });
}

/** Changes one row of a dish, and clears the flag of them all. */
function changePart(
  draft: Draft,
  dish: Dish,
  partId: string,
  change: (row: DraftRow) => Partial<DraftRow>,
): Draft {
  return changeRows(draft, dish, row => ({
    ...UNFLAGGED,
    ...(row.id === partId && change({ ...row, ...UNFLAGGED })),
  }));
}

export function setCount(
  draft: Draft,
  dish: Dish,
  partId: string,
  count: string,
): Draft {
  return changePart(draft, dish, partId, row => ({
    count,
    countSource: 'typed',
    tableCount: row.amountText
      ? sureCount(row, read(row, draft.portionSize))
      : null,
  }));
}

/** Lets the count follow the amount again. */
export function followAmount(
  draft: Draft,
  part: DraftRow,
  language: Language,
): Draft {
  return changeRows(draft, [part], row =>
    recounted(
      { ...row, countSource: 'worked', tableCount: null },
      draft.portionSize,
      language,
    ),
  );
}

export function setGroup(
  draft: Draft,
  dish: Dish,
  partId: string,
  group: Group,
  language: Language,
): Draft {
  return changePart(draft, dish, partId, row => {
    if (group === row.group) return row;
    const moved = { ...row, group, foodId: null, tableCount: null };
    if (wordsOf(moved) === '') return moved;
    const reading = read(moved, draft.portionSize);
    if (reading.group !== group) return moved;
    const { foodId } = reading;
    return {
      ...recounted({ ...moved, foodId }, draft.portionSize, language),
      ...UNFLAGGED,
    };
  });
}

/** It has no words of its own, so it is shown in the viewer's language and the list's size. */
export function tableFood({ id, group }: Food): Partial<DraftRow> {
  return { group, foodId: id, name: '', ...UNFLAGGED };
}

/** An amount that the list gives stays, and is counted as this food. */
export function setFood(
  draft: Draft,
  dish: Dish,
  food: Food,
  language: Language,
): Draft {
  return changeRows(draft, dish, row =>
    recounted({ ...row, ...tableFood(food) }, draft.portionSize, language),
  );
}

function resized(
  row: DraftRow,
  from: PortionSize,
  to: PortionSize,
  language: Language,
): DraftRow {
  if (row.countSource !== 'worked') return { ...row, tableCount: null };
  const [before, after] = [read(row, from), read(row, to)];
  if (before.group !== row.group || wordsOf(row) === '') return row;
  const newDoubt = after.flagReason !== before.flagReason && after.flagReason;
  if (before.count === after.count && !newDoubt) return row;
  if (before.count !== parseDecimal(row.count))
    return { ...row, ...NOT_RECOUNTED };
  return {
    ...row,
    count: formatDecimal(after.count, language),
    ...(newDoubt && { flagged: true, flagReason: newDoubt }),
  };
}

export function setPortionSize(
  draft: Draft,
  portionSize: PortionSize,
  language: Language,
): Draft {
  if (portionSize === draft.portionSize) return draft;
  const meals = draft.meals.map(meal => ({
    ...meal,
    rows: meal.rows.map(row =>
      resized(row, draft.portionSize, portionSize, language),
    ),
  }));
  return { ...draft, portionSize, meals };
}

export type Recount = { words: string; from: string; to: string };

/** The rows whose count differs between two states of a draft. */
export function recountsBetween(before: Draft, after: Draft): Recount[] {
  const counts = new Map(
    before.meals.flatMap(meal => meal.rows.map(row => [row.id, row.count])),
  );
  return after.meals
    .flatMap(meal => meal.rows)
    .map(row => ({
      words: wordsOf(row),
      from: counts.get(row.id) ?? row.count,
      to: row.count,
    }))
    .filter(({ from, to }) => from !== to);
}
