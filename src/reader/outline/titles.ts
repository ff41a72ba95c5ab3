import { listsFood } from '../counts/amounts';
import { type Line, outsideBrackets, wordsIn } from '../lines/line';
import { onFrom, upTo } from '../runs';
import { hints } from '../vocabulary/cues';
import { groupNamedBy, has, is, isMark, only, type Term } from '../words/terms';

import { isExchange } from './dayCounts';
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
  const words = wordsIn(outsideBrackets(terms));
  const last = words[words.length - 1];
  const afterInstead = onFrom(words, word => is(word, 'instead'));
  const isGroups =
    words.length === 1 && !!groupNamedBy(last) && last?.ending === 'plural';
  return (
    isGroups ||
    (/^(list|liste|tablo|table|ek|bolum)$/.test(words[0]?.text ?? '') &&
      is(words[1], 'number') &&
      only(words, 'number', 'unit').filter(word => !isExchange(word)).length ===
        1) ||
    is(last, 'instead') ||
    (words[0]?.text === '1' &&
      has(afterInstead, 'pickOne', 'verb') &&
      !has(afterInstead, 'food')) ||
    (words[words.length - 2]?.text === 'yerine' &&
      /(ler|lar|leriniz)$/.test(last?.text ?? '')) ||
    (!!last?.text.endsWith('yerine gecenler') &&
      !(has(words, 'number') && last.text.startsWith('ve '))) ||
    (last?.text === '?' &&
      words.some(word => /^(ne|nedir|kac|what|how)$/.test(word.text)))
  );
}

/** The words that a line would have as a title: those before any colon, without its number and brackets. */
export function titleIn(terms: Term[]): Term[] {
  const all = onFrom(outsideBrackets(terms), term => !isMark(term));
  const isNumbered =
    is(all[0], 'ordinal') ||
    (is(all[0], 'number') && is(all[1], 'slash', 'dash', 'stop', 'close'));
  return wordsIn(
    upTo(all.slice(Number(isNumbered)), term => is(term, 'colon')),
  );
}

/** "1 porsiyon meyve:" and "Each of these counts as one fruit" lead into a table. */
export function explainsPortion({ terms }: Line): boolean {
  const words = outsideBrackets(terms);
  return (
    only(terms, 'number').some(({ value }) => value === 1) &&
    terms.some(groupNamedBy) &&
    (has(words, 'equals') ||
      is(words[words.length - 1], 'colon') ||
      (has(words, 'group') && !has(words, 'number')))
  );
}

/** A dish's name over its ingredients, with a word on how it is made or how much it makes. */
export function titlesRecipe([title, ...below]: Line[]): boolean {
  const recipe = upTo(below, line => line.followsGap);
  return (
    !!title &&
    !listsFood(titleIn(title.terms)) &&
    recipe.filter(line => listsFood(line.terms)).length > 1 &&
    [title, ...recipe].some(
      line =>
        (line === title || !listsFood(line.terms)) &&
        hints(line.text, 'cooking'),
    )
  );
}
