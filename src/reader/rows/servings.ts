import { statedIn, weigh } from '../counts/weigh';
import { has, is } from '../words/terms';
import type { Span } from '../words/tokens';

import type { Phrase } from './phrases';
import type { Context, Serving, Slot } from './row';
import {
  amountTextOf,
  endOf,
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

/** "1 meyve (muz)" names its food, and the starred-fruit limit needs to know which. */
function exampleIn({
  named,
  brackets,
}: Phrase): { foodId: string } | undefined {
  const [term, ...others] = brackets.flatMap(({ terms }) => terms);
  if (others.length > 0 || !is(term, 'food') || named?.food.kind !== 'group')
    return undefined;
  return term.food.kind === 'table' && term.food.group === named.food.group
    ? { foodId: term.food.like.id }
    : undefined;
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
    amount => amount !== stated && amount.unit !== 'exchange',
  );
  const namesFood =
    !isCount(phrase) ||
    phrase.words.some(word => word.kind === 'filler' && word.text !== 'of');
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
  const example = stated && exampleIn(phrase);
  return weigh(amounts, phrase.named, words, size).map(reading =>
    Object.assign(reading, wording, example),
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
