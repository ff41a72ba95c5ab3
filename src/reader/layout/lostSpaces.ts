import type { Word } from '../../types/recognition.type';

import { isUnknown, namesFood } from './labels';

/** A one-letter unit that has run into its food, as in "90 get" and "2Dekmek". */
const AFTER_UNIT = /^([(\d,.]*(?:gr?|GR?|D))(\p{L}{2}.*)$/u;
/** "Etx3" */
const BEFORE_TIMES = /^(\p{L}{2,})(x\d.*)$/u;

/** Recognition drops the space beside a lone letter, and the food is then no known word. */
export function withLostSpaces(words: Word[]): Word[] {
  return words.map((word, at) => {
    const isFood = (text: string): boolean =>
      namesFood({ words: [{ ...word, text }] });
    const isCounted =
      /^\(?\d/.test(word.text) || /\d$/.test(words[at - 1]?.text ?? '');
    const [, unit, food = ''] = AFTER_UNIT.exec(word.text) ?? [];
    const [, group = '', times] = BEFORE_TIMES.exec(word.text) ?? [];
    if (!(unit ?? times) || !isUnknown({ words: [word] })) return word;
    if (isCounted && isFood(food.replace(/\P{L}.*/u, '')))
      return { ...word, text: `${unit} ${food}` };
    return isFood(group) ? { ...word, text: `${group} ${times}` } : word;
  });
}
