import type { Group, PortionSize } from '../../../core/schemas/basics.schema';
import type { RowReading } from '../../types/parsedList.type';
import { type Amount, withAmounts } from '../counts/amounts';
import { nameOf } from '../counts/named';
import { weigh } from '../counts/weigh';
import { readTerms } from '../words/readTerms';
import { has, only, type Term } from '../words/terms';

import { endOf } from './wording';

function atomsOf(text: string): (Term | Amount)[] {
  return withAmounts(readTerms({ text, doubts: [] }));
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
  const [measure, food] = [
    atomsOf(amountText),
    atomsOf(name.trim() || (group ?? '')),
  ];
  const written = only(has(measure, 'amount') ? measure : food, 'amount');
  const words = food.filter(atom => atom.kind !== 'amount');
  const readingAt = (end: 'low' | 'high'): RowReading => {
    const amounts = written.map(amount => endOf(amount, end));
    const parts = weigh(amounts, nameOf(words, amounts), words, portionSize);
    return parts.find(part => part.group === group) ?? (parts[0] as RowReading);
  };

  const reading = readingAt('low');
  const hasUnknownUnit = has(measure, 'unknown') && !written[0]?.unit;
  const doubt = hasUnknownUnit
    ? 'guessedUnit'
    : readingAt('high').count !== reading.count
      ? 'range'
      : null;
  return { ...reading, flagReason: reading.flagReason ?? doubt };
}
