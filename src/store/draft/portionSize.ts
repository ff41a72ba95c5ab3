import { nanoid } from 'nanoid';

import {
  formatDecimal,
  parseDecimal,
} from '../../../core/helpers/decimal.helper';
import type {
  Language,
  PortionSize,
} from '../../../core/schemas/basics.schema';
import type { Draft, DraftRow } from '../../types/draft.type';

import { read } from './read';
import { NOT_RECOUNTED } from './recount';
import { UNFLAGGED, wordsOf } from './rows';

function resized(
  row: DraftRow,
  from: PortionSize,
  to: PortionSize,
  language: Language,
): DraftRow {
  if (row.countSource !== 'worked') return { ...row, tableCount: null };
  const [before, after] = [read(row, from), read(row, to)];
  if (before.group !== row.group || row.amountText === '') return row;
  const { count, flagReason } = after;
  const hasSameDoubt = flagReason === before.flagReason;
  if (before.count === count && hasSameDoubt) return row;
  if (before.count !== parseDecimal(row.count))
    return { ...row, ...NOT_RECOUNTED };
  // A doubt that came with one size goes with it. Any other flag stays.
  const flagFollows =
    !hasSameDoubt &&
    (flagReason !== null || row.flagReason === before.flagReason);
  return {
    ...row,
    count: formatDecimal(count, language),
    ...(flagFollows && { flagged: flagReason !== null, flagReason }),
  };
}

/** "7-8 adet" can be one count in one size and two in the other. Its ends are then two options. */
function withEnds(
  row: DraftRow,
  size: PortionSize,
  language: Language,
): DraftRow[] {
  const [, low, high, unit] =
    /^([\d.,]+) ?[-–] ?([\d.,]+)(\D*)$/.exec(row.amountText) ?? [];
  if (!low || row.flagReason !== 'range' || row.choiceId || row.dishId)
    return [row];
  const choiceId = nanoid();
  return [low, high].map((end, option) => {
    const ended = { ...row, amountText: `${end}${unit}`, choiceId, option };
    return {
      ...ended,
      count: formatDecimal(read(ended, size).count, language),
      ...(option > 0 && { id: nanoid(), ...UNFLAGGED }),
    };
  });
}

export function setPortionSize(
  draft: Draft,
  portionSize: PortionSize,
  language: Language,
): Draft {
  if (portionSize === draft.portionSize) return draft;
  const meals = draft.meals.map(meal => ({
    ...meal,
    rows: meal.rows
      .map(row => resized(row, draft.portionSize, portionSize, language))
      .flatMap(row => withEnds(row, portionSize, language)),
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
