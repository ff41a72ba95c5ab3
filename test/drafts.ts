import { readText } from '../src/reader/readList';
import { draftOf } from '../src/store/draft/open';
import { dishLinesOf } from '../src/store/draft/outline';
import type { Dish } from '../src/store/draft/rows';
import type { Draft } from '../src/types/draft.type';

export function pasted(text: string): Draft {
  return draftOf(
    { kind: 'reading', reading: readText(text), source: 'text', pages: 0 },
    'en',
  );
}

/** A pasted list of one meal. */
export function lunch(...lines: string[]): Draft {
  return pasted(['Öğle 12:00', ...lines].join('\n'));
}

export function dishAt(draft: Draft, index = 0): Dish {
  return draft.meals.flatMap(dishLinesOf)[index]!.dish;
}
