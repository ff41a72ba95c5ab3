import type { Food } from '../../../core/foods/foods';
import { formatDecimal } from '../../../core/helpers/decimal.helper';
import type {
  Group,
  Language,
  PortionSize,
} from '../../../core/schemas/basics.schema';
import type { Draft, DraftRow } from '../../types/draft.type';
import type { RowReading } from '../../types/parsedList.type';

import { withDishAmount, withDishName } from './mixedDish';
import { read } from './read';
import { changeRows, type Dish, UNFLAGGED, wordsOf } from './rows';

type Words = Partial<Pick<DraftRow, 'name' | 'amountText'>>;

/** A flag with no reason says that the count may no longer fit the amount. */
export const NOT_RECOUNTED = { flagged: true, flagReason: null } as const;

/** What the row's words come to in its own group, or null where the table cannot say. */
function sureCount(row: DraftRow, reading: RowReading): number | null {
  return reading.group === row.group && !reading.flagReason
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
  const isUnmeasured =
    row.name === '' || reading.flagReason === 'missingAmount';
  if (row.amountText.trim() === '' && isUnmeasured) return row;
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

/** The group follows the food, unless the count was given for that group or the row is a part of a dish. */
function renamed(
  edited: DraftRow,
  size: PortionSize,
  isPart: boolean,
): DraftRow {
  // Afresh on each keystroke, or "yağlama" would keep the group of "yağ".
  const row = {
    ...edited,
    group: edited.givenGroup,
    foodId: null,
    share: undefined,
  };
  if (row.name.trim() === '') return row;
  const { group, foodId } = read(row, size);
  if (group === row.group || !row.group) return { ...row, group, foodId };
  if (group === null || isPart) return row;
  return row.countSource === 'worked'
    ? { ...row, group, foodId }
    : { ...row, flagged: true, flagReason: 'countMismatch' };
}

/** "1 kutu (200 ml)" made "2 kutu (200 ml)": the weight still gives the count, but is likely out of date. */
function isHeldByBracket(before: DraftRow, after: DraftRow): boolean {
  const [was, now] = [before, after].map(({ amountText }) =>
    /^([^(]*)\(.*\d/.exec(amountText)?.[1]?.replace(/\D/g, ''),
  );
  return (
    after.countSource === 'worked' &&
    !after.flagged &&
    after.count === before.count &&
    was !== undefined &&
    now !== undefined &&
    was !== now
  );
}

export function setWords(
  draft: Draft,
  dish: Dish,
  words: Words,
  language: Language,
): Draft {
  const size = draft.portionSize;
  const isMixed = dish.length > 1;
  return changeRows(draft, dish, row => {
    const edited = { ...row, ...words, ...UNFLAGGED };
    if (words.name !== undefined) {
      const named = recounted(renamed(edited, size, isMixed), size, language);
      return isMixed ? withDishName(row, named, size) : named;
    }
    // Rubbing out "90 g" passes through "9", whose count must not be left standing.
    const isRubbedOut =
      edited.amountText.trim() === '' &&
      row.group &&
      row.countSource === 'worked';
    const counted: DraftRow = isRubbedOut
      ? { ...edited, count: '1', flagged: true, flagReason: 'missingAmount' }
      : recounted(edited, size, language);
    if (isMixed) return withDishAmount(row, counted, size, language);
    return isHeldByBracket(row, counted)
      ? { ...counted, ...NOT_RECOUNTED }
      : counted;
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
    if (group === row.group) return { givenGroup: group };
    const moved = {
      ...row,
      group,
      givenGroup: group,
      foodId: null,
      tableCount: null,
    };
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
  return { group, givenGroup: group, foodId: id, name: '', ...UNFLAGGED };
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
