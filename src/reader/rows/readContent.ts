import { has, type Term } from '../words/terms';
import type { Span } from '../words/tokens';

import { joinOptions } from './options';
import { toParts } from './parts';
import type { Content, Context } from './row';
import { withStatedCounts } from './stated';
import { noteOf, textOf, tidy } from './wording';

/** The foods in a line's terms, and whatever else it says as notes. */
export function readContent(terms: Term[], context: Context): Content {
  const parts = withStatedCounts(toParts(terms, context), context);
  const slots = joinOptions(parts);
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
