import { COUNT_STEP } from '../../../core/limits';
import type { PortionSize } from '../../../core/schemas/basics.schema';
import { type RowReading } from '../../types/parsedList.type';
import type { Amount } from '../counts/amounts';
import { type Named, nameOf } from '../counts/named';
import { statedIn, weigh } from '../counts/weigh';
import { has, tableIdOf } from '../words/terms';
import type { Span } from '../words/tokens';

import { numberIn } from './brackets';
import type { Phrase } from './phrases';
import type { Context, Row, Serving, Slot } from './row';
import {
  amountTextOf,
  endOf,
  isGrammar,
  leftOver,
  nameSpanOf,
  textOf,
  textOfEnd,
} from './wording';

/** "2 ekmek", "Süt: 1 değişim": a group and its count, with no food or measure. */
export function isCount({ amounts, named, words }: Phrase): boolean {
  if (named?.food.kind !== 'group' || has(words, 'cooked', 'ingredient'))
    return false;
  const stated = statedIn(amounts, named);
  return (
    stated !== undefined &&
    amounts.every(amount => !amount.number || amount === stated)
  );
}

/** "Yarım ekmek" and "1 köy ekmeği" need not be counts. */
export function mayBeLoaf({ amounts, named, words }: Phrase): boolean {
  return (
    named?.food.group === 'bread' &&
    amounts.every(({ unit }) => !unit) &&
    ((amounts[0]?.number?.value ?? 1) < 1 || has(words, 'filler', 'unknown'))
  );
}

/** The one food that a bracket narrows its phrase down to: "1 meyve (muz)", "60 g peynir (kaşar)". */
function narrowedTo({ named, brackets, amounts }: Phrase): Named | null {
  const terms = brackets.flatMap(bracket => bracket.terms);
  const inner = terms.length === 1 ? nameOf(terms, amounts) : null;
  return inner?.food.kind === 'table' && inner.food.group === named?.food.group
    ? inner
    : null;
}

/** The starred-fruit limit needs to know a stated row's food. A worked row is flagged if it would count otherwise. */
function narrow(
  row: Row,
  phrase: Phrase,
  amounts: Amount[],
  size: PortionSize,
): Row {
  const named = narrowedTo(phrase);
  if (!named) return row;
  if (row.countSource === 'stated')
    return { ...row, foodId: tableIdOf(named.food) };
  const [other] = weigh(amounts, named, [], size);
  return other?.flagReason || other?.count === row.count
    ? row
    : { ...row, flagReason: row.flagReason ?? 'guessedFood' };
}

/** The "(2)" of "5 kaşık pilav (2)" is its count if it is near; further off, it may be pieces or a footnote. */
function withNumberStated(row: Row, { brackets }: Phrase): Row {
  const count = brackets.map(numberIn).find(Boolean);
  if (!count || count === row.count || row.flagReason === 'mixedDish')
    return row;
  const isNear =
    (Math.abs(count - row.count) < 1 || !!row.flagReason) &&
    count % COUNT_STEP === 0;
  return {
    ...row,
    ...(isNear && { count, countSource: 'stated' }),
    flagReason: row.group ? 'countMismatch' : row.flagReason,
  };
}

/** Spelled out, since engines copy a spread many times slower. */
function rowOf(
  { group, count, countSource, foodId, flagReason }: RowReading,
  { name, amountText, note, sourceLine }: Omit<Row, keyof RowReading>,
): Row {
  return {
    group,
    count,
    countSource,
    foodId,
    flagReason,
    name,
    amountText,
    note,
    sourceLine,
  };
}

function servingOf(
  phrase: Phrase,
  end: 'low' | 'high',
  used: Span[],
  { text, source, size }: Context,
): Serving {
  const amounts = phrase.amounts.map(amount => endOf(amount, end));
  const nameSpan = nameSpanOf(phrase);
  const stated = statedIn(phrase.amounts, phrase.named);
  const measures = phrase.amounts.filter(
    amount =>
      amount !== stated &&
      amount.unit !== 'exchange' &&
      !(stated && !amount.number && amount.unit === 'portion'),
  );
  const namesFood =
    !isCount(phrase) ||
    phrase.words.some(word => word.kind === 'filler' && !isGrammar(word));
  const understood = namesFood ? nameSpan : phrase.named?.term;
  const groupWords = phrase.words.filter(word => word.kind === 'group');
  const words = phrase.words.filter(
    word =>
      nameSpan && word.start >= nameSpan.start && word.end <= nameSpan.end,
  );
  const wording = {
    name: nameSpan && namesFood ? textOf(text, nameSpan) : '',
    amountText: amountTextOf(
      measures.map(amount => textOfEnd(text, amount, end)),
    ),
    note: leftOver(text, phrase, [
      ...phrase.amounts,
      ...used,
      ...groupWords,
      ...(understood ? [understood] : []),
    ]),
    sourceLine: source,
  };

  return weigh(amounts, phrase.named, words, size).map(reading =>
    withNumberStated(
      narrow(rowOf(reading, wording), phrase, amounts, size),
      phrase,
    ),
  );
}

/**
 * A phrase's food. A range whose ends give different counts is two options.
 * `used` holds the brackets that were read already, and so are no remark.
 */
export function slotOf(phrase: Phrase, used: Span[], context: Context): Slot {
  const low = servingOf(phrase, 'low', used, context);
  if (!phrase.amounts.some(amount => amount.number?.upTo)) return [[low]];
  const high = servingOf(phrase, 'high', used, context);
  if (low[0]?.count !== high[0]?.count)
    return [
      [low.map(row => ({ ...row, flagReason: row.flagReason ?? 'range' }))],
      [high],
    ];
  const amountText = amountTextOf(
    phrase.amounts.map(amount => textOf(context.text, amount)),
  );
  return [[low.map(row => ({ ...row, amountText }))]];
}
