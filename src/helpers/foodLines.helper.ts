import { type Serving, servingsOf } from '../../core/foods/servings';
import { swappedParts } from '../../core/rules/row';
import type {
  Group,
  Language,
  PortionSize,
} from '../../core/schemas/basics.schema';
import type { RowRecord } from '../../core/schemas/day.schema';

export type Exchanges = { group: Group; count: number };
export type FoodLine = Serving & { exchanges: Exchanges[] };

/** A list's item, or a day's record of it. */
type Row = Parameters<typeof servingsOf>[0] & Pick<RowRecord, 'dishId'>;

/** A line for each food to eat. The rows of a dish share one, until one of them is swapped. */
export function foodLinesOf(
  rows: Row[],
  size: PortionSize | null,
  language: Language,
): FoodLine[] {
  const lines = new Map<unknown, FoodLine>();
  for (const row of rows) {
    const parts = swappedParts({ swap: row.swap ?? null });
    servingsOf(row, size, language).forEach((serving, index) => {
      const key = row.dishId && !parts ? row.dishId + serving.name : serving;
      const held = lines.get(key);
      const amounts = [...(held?.amount.split(' + ') ?? []), serving.amount];
      lines.set(key, {
        ...serving,
        amount: [...new Set(amounts)].filter(Boolean).join(' + '),
        starred: serving.starred || Boolean(held?.starred),
        exchanges: [
          ...(held?.exchanges ?? []),
          { group: row.group, count: parts?.[index]?.count ?? row.count },
        ],
      });
    });
  }
  return [...lines.values()];
}

export function nameOfRows(rows: Row[], language: Language): string {
  return foodLinesOf(rows, null, language)
    .map(line => line.name)
    .join(' + ');
}
