import {
  formatDecimal,
  parseDecimal,
  roundToStep,
} from '../../../core/helpers/decimal.helper';
import { COUNT_STEP, LIMITS } from '../../../core/limits';
import {
  GROUPS,
  type Language,
  type PortionSize,
} from '../../../core/schemas/basics.schema';
import type { DraftRow } from '../../types/draft.type';

import { read } from './read';
import { type Dish, newRow } from './rows';

/** The meat of "etli fasulye" is read as the same guess, whatever the amount. */
function isGuessed(part: DraftRow, size: PortionSize): boolean {
  const [few, many] = ['1 porsiyon', '9 porsiyon'].map(amountText =>
    read({ ...part, amountText }, size),
  );
  return few?.group === part.group && few.count === many?.count;
}

/** Recipes vary, so a dish's new words always ask for a look. */
function flagged(part: DraftRow): DraftRow {
  return part.flagged
    ? part
    : { ...part, flagged: true, flagReason: 'mixedDish' };
}

/** A part that is still a guess keeps its count, which may have followed a new amount. */
export function withDishName(
  before: DraftRow,
  counted: DraftRow,
  size: PortionSize,
): DraftRow {
  const part = flagged(counted);
  return isGuessed(before, size) && isGuessed(part, size)
    ? { ...part, count: before.count }
    : part;
}

/** A guessed part keeps its share of the main food. */
export function withDishAmount(
  before: DraftRow,
  counted: DraftRow,
  size: PortionSize,
  language: Language,
): DraftRow {
  const part = flagged(counted);
  if (part.countSource !== 'worked' || !isGuessed(part, size)) return part;

  const mainCount = (row: DraftRow): number =>
    read({ ...row, group: null }, size).count;
  // Taken once, or the rounding of each keystroke would add up.
  const {
    share = before.amountText.trim() === ''
      ? null
      : (parseDecimal(before.count) ?? 1) / mainCount(before),
  } = before;
  if (share === null) return { ...part, share };
  const count = Math.min(
    Math.max(roundToStep(share * mainCount(part)), COUNT_STEP),
    LIMITS.count,
  );
  return { ...part, share, count: formatDecimal(count, language) };
}

/** The other groups of a mixed dish that was typed into a single row. */
export function missingParts(
  [row, ...others]: Dish,
  size: PortionSize,
  language: Language,
): DraftRow[] {
  if (others.length > 0 || row.flagReason !== 'mixedDish') return [];
  return GROUPS.filter(group => group !== row.group).flatMap(group => {
    const { count, ...reading } = read({ ...row, group }, size);
    return reading.group === group
      ? newRow({
          ...reading,
          count: formatDecimal(count, language),
          flagged: true,
        })
      : [];
  });
}
