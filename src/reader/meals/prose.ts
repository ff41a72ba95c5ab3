import { fold } from '../../../core/helpers/text.helper';
import { outsideBrackets } from '../lines/line';
import { flagAll, groupOf, rowsIn, type Slot } from '../rows/row';
import { onFrom } from '../runs';
import { has, namesCountedFood, only, type Term } from '../words/terms';

const WORDY = 3;
const MOST_SLOTS = 12;

/** What a line says before one of its foods. */
function saidBefore(slot: Slot, terms: Term[], text: string): Term[] {
  const at = text.lastIndexOf(rowsIn([slot])[0]?.name ?? '');
  return at < 0 ? [] : terms.filter(term => term.end <= at);
}

/** In a sentence, a food after a condition may be only for that case, and one among many unknown words may be advice. */
export function withProseDoubted(
  slots: Slot[],
  all: Term[],
  text: string,
): Slot[] {
  const terms = outsideBrackets(all);
  const isWordy =
    only(terms, 'unknown', 'verb', 'participle', 'sometimes').length >= WORDY;
  if (slots.length > MOST_SLOTS || !(isWordy || has(terms, 'sometimes')))
    return slots;
  return slots.flatMap((slot, at) => {
    const before = saidBefore(slot, terms, text);
    const followsFood = onFrom(before, term => namesCountedFood([term]));
    const isDoubtful =
      at === 0
        ? isWordy &&
          !/\d|^(bir|iki|yarim)/.test(
            fold(rowsIn([slot])[0]?.amountText || '1'),
          )
        : has(followsFood, 'sometimes', 'occasion', 'instead') ||
          (isWordy && slots.slice(0, at).map(groupOf).includes(groupOf(slot)));
    return flagAll([slot], isDoubtful ? 'unclearPlace' : null);
  });
}
