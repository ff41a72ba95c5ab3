import { type Line, outsideBrackets, wordsIn } from '../lines/line';
import { upTo } from '../runs';
import {
  groupNamedBy,
  has,
  is,
  isMark,
  namesCountedFood,
  only,
} from '../words/terms';

import { showsClock } from './minutes';

/** "1 ekmek = 1 ince dilim" */
export function defines({ terms }: Line): boolean {
  if (terms.some(term => term.text === '=') && only(terms, 'food').length > 1)
    return true;
  const [first, ...others] = terms.slice(
    terms.findIndex(term => !isMark(term)),
  );
  const sign = others.slice(0, 4).findIndex(term => is(term, 'colon'));
  return (
    is(first, 'number') &&
    first.value === 1 &&
    others.slice(0, Math.max(0, sign)).some(groupNamedBy)
  );
}

/** "Veya …", "Yanında …", "Salı: …", "Haftada 2 gün: …". */
export function continuesMeal({ terms }: Line): boolean {
  return (
    has(terms.slice(0, 3), 'or', 'option') ||
    has(terms.slice(0, 1), 'with', 'plus') ||
    (has(terms.slice(0, 3), 'with', 'day') && !has(terms, 'verb')) ||
    has(terms, 'pickOne') ||
    (has(terms, 'dayWord') && has(terms, 'number') && !has(terms, 'verb'))
  );
}

/** It starts as a row does, whatever it goes on to say. */
export function isMeasured({ terms }: Line): boolean {
  const [first, second] = wordsIn(terms.slice(0, 4));
  return (
    is(first, 'number') &&
    !showsClock([first]) &&
    is(second, 'unit', 'size', 'food') &&
    !(has(terms, 'verb') && has(outsideBrackets(terms), 'verb'))
  );
}

/** A case or a habit comes before its amount: "Çok acıkırsan 1 ayran", "Regl döneminde 1 meyve". */
export function opensAsAdvice(line: Line): boolean {
  const lead = upTo(line.terms, term => is(term, 'number'));
  return (
    !continuesMeal(line) &&
    (has(lead, 'sometimes', 'occasion', 'dayWord', 'health') ||
      (is(wordsIn(outsideBrackets(line.terms)).pop(), 'not') &&
        !isMeasured(line)) ||
      (!has(lead, 'relative', 'meal', 'colon') &&
        lead.some(
          term => is(term, 'unknown') && /[iu]nd[ae]$/.test(term.text),
        )))
  );
}

export function isProse({ terms }: Line): boolean {
  return (
    has(terms, 'verb') ||
    (only(terms, 'unknown').filter(({ text }) => text.length > 1).length > 1 &&
      !is(terms[0], 'number') &&
      !(has(terms, 'unit') && has(terms.slice(-1), 'close', 'unit')))
  );
}

export function isSentence({ terms }: Line): boolean {
  return terms.length > 3 && is(terms[terms.length - 1], 'stop');
}

/** A sentence that neither measures anything nor counts a known food: "13 kayıt listelendi." */
export function isSignOff(line: Line): boolean {
  if (!isSentence(line)) return false;
  const { terms } = line;
  const measures = terms.some(
    (term, at) =>
      is(term, 'unit') && has(terms.slice(Math.max(0, at - 2), at), 'number'),
  );
  if (measures) return false;
  if (!namesCountedFood(terms.filter(term => !term.doubtful))) return true;
  return (
    has(terms, 'verb') &&
    !has(terms, 'unit', 'size') &&
    !only(terms, 'number').some(({ text }) => /\d/.test(text))
  );
}
