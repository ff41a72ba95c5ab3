import { listsFood } from '../counts/amounts';
import { outsideBrackets, wordsIn } from '../lines/line';
import { groupNamedBy, has, is, isMark, only, type Term } from '../words/terms';

import { LONGEST_TITLE } from './place';

/** A few words with no amount, which may be a title over the lines below. */
export function mayBeTitle(terms: Term[]): boolean {
  const words = wordsIn(outsideBrackets(terms));
  if (
    words.length > LONGEST_TITLE ||
    listsFood(terms) ||
    has(words, 'with', 'pickOne', 'option', 'or')
  )
    return false;
  if (is(terms[terms.length - 1], 'question')) return true;
  if (is(words[words.length - 1], 'verb', 'not')) return false;
  if (has(words, 'food'))
    return has(words, 'remark', 'sometimes', 'section') && !has(terms, 'comma');
  return (
    has(words, 'sometimes', 'occasion') ||
    (has(words, 'unknown', 'relative', 'meal', 'am', 'pm') &&
      !has(words, 'verb', 'not'))
  );
}

/** "1 dilim ekmek yerine", "Meyveler" and "1 porsiyon ne kadar?" head an exchange table. */
export function headsTable(terms: Term[]): boolean {
  const words = terms.filter(term => !isMark(term));
  const last = words[words.length - 1];
  const isGroups =
    words.length === 1 && !!groupNamedBy(last) && last?.ending === 'plural';
  return (
    isGroups ||
    (/^(list|liste|tablo|table|ek|bolum)$/.test(words[0]?.text ?? '') &&
      is(words[1], 'number') &&
      only(words, 'number', 'unit').length === 1) ||
    is(last, 'instead') ||
    (words[words.length - 2]?.text === 'yerine' &&
      /(ler|lar|leriniz)$/.test(last?.text ?? '')) ||
    !!last?.text.endsWith('yerine gecenler') ||
    (last?.text === '?' &&
      words.some(word => /^(ne|nedir|kac|what|how)$/.test(word.text)))
  );
}
