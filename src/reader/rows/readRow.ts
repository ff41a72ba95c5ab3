import type { Group, PortionSize } from '../../../core/schemas/basics.schema';
import type { RowReading } from '../../types/parsedList.type';
import { type Amount, withAmounts } from '../counts/amounts';
import { nameOf } from '../counts/named';
import { weigh } from '../counts/weigh';
import { upTo } from '../runs';
import { readTerms } from '../words/readTerms';
import { has, is, only, type Term } from '../words/terms';

import { withDescribers } from './describers';
import { withNameTurned } from './inverted';
import { endOf } from './wording';

function atomsOf(text: string): (Term | Amount)[] {
  return withAmounts(
    withDescribers(withNameTurned(readTerms({ text, doubts: [] }))),
  );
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
  const terms = food.filter(atom => atom.kind !== 'amount');
  // In "Yufka (böreklik)", what follows the food only describes it.
  const own = upTo(
    terms,
    (term, at) => is(term, 'open', 'comma') && has(terms.slice(0, at), 'food'),
  );
  const words = [
    ...own,
    ...terms.slice(own.length).filter(term => !is(term, 'food', 'ingredient')),
    ...only(measure, 'dry', 'cooked'),
  ];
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
