import { has, type Term } from '../words/terms';
import type { Span } from '../words/tokens';

import { joinOptions } from './options';
import { toParts } from './parts';
import {
  type Content,
  type Context,
  mapRows,
  type Part,
  type Row,
} from './row';
import { withStatedCounts } from './stated';
import { noteOf, textOf, tidy } from './wording';

/** "1 muz, ezilerek" says more of that food, and nothing to the meal. */
function isSaidOf(
  food: Part | undefined,
  { phrase, isNote, slots, extras }: Part,
  next: Part | undefined,
): boolean {
  return (
    food?.slots.length === 1 &&
    isNote &&
    slots.length + extras.length === 0 &&
    phrase.joiner === 'comma' &&
    !phrase.named &&
    (!next ||
      (!next.isNote && (next.phrase.link === ',' || next.phrase.link === '+')))
  );
}

function withRemarksOnRows(parts: Part[], { text }: Context): Part[] {
  const done: Part[] = [];
  parts.forEach((part, at) => {
    const food = parts[at - 1];
    if (!food || !isSaidOf(food, part, parts[at + 1])) done.push(part);
    else {
      const remark = tidy(textOf(text, part.phrase));
      const noted = (row: Row): Row => ({
        ...row,
        note: [row.note, remark].filter(Boolean).join(', '),
      });
      done.splice(-1, 1, { ...food, slots: mapRows(food.slots, noted) });
    }
  });
  return done;
}

/** The foods in a line's terms, and whatever else it says as notes. */
export function readContent(terms: Term[], context: Context): Content {
  const parts = withRemarksOnRows(
    withStatedCounts(toParts(terms, context), context),
    context,
  );
  const slots = joinOptions(parts, context.text);
  // A sentence makes no sense in pieces, so it is kept whole beside its foods.
  const isSentence = parts.some(
    ({ isNote, phrase }) =>
      isNote &&
      phrase.joiner !== 'stop' &&
      phrase.joiner !== 'comma' &&
      has(phrase.words, 'verb'),
  );
  if (slots.length === 0 || isSentence)
    return { slots, notes: noteOf(terms, context.text) };

  const remarks: Span[] = [];
  parts.forEach(({ isNote, phrase }, at) => {
    if (!isNote) return;
    const start = parts[at - 1]?.isNote ? remarks.pop()?.start : undefined;
    remarks.push({ start: start ?? phrase.start, end: phrase.end });
  });
  return {
    slots,
    notes: remarks
      .map(span => tidy(textOf(context.text, span)))
      .filter(Boolean),
  };
}
