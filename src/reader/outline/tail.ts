import type { Line } from '../lines/line';
import { groupNamedBy, has, is, isMark, only, type Term } from '../words/terms';

import type { Section } from './heading';

/** "1 ekmek = 1 ince dilim" */
function defines({ terms }: Line): boolean {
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

function isTitle({ terms }: Line): boolean {
  const asks = is(terms[terms.length - 1], 'question');
  return (
    !has(terms, 'food', 'number', 'with', 'pickOne', 'option', 'open') &&
    (asks || (has(terms, 'unknown') && !has(terms, 'verb', 'not')))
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
    is(last, 'instead') ||
    !!last?.text.endsWith('yerine gecenler') ||
    (last?.text === '?' &&
      words.some(word => /^(ne|nedir|kac|what|how)$/.test(word.text)))
  );
}

/**
 * Nothing marks where the last meal ends. Lines under it that are written unlike those of the
 * other meals are what comes after the plan: remarks, or at least doubtful.
 */
export function markTail(sections: Section[]): void {
  const earlier = sections.filter(({ lines }) =>
    lines.some(line => has(line.terms, 'food', 'same')),
  );
  const last = earlier.pop();
  if (!last || earlier.length < 2) return;
  const eachOnOneLine = earlier.every(
    ({ heading, lines }) =>
      heading.rest.length > 0 &&
      !lines.slice(1).some(line => has(line.terms, 'number')),
  );
  const othersDefine = earlier.some(({ lines }) =>
    lines.some(line => has(line.terms.slice(1), 'colon')),
  );
  let [sawFood, isPastTitle, inTable] = [false, false, false];
  last.lines = last.lines.map(line => {
    inTable ||= sawFood && !line.isRemark && headsTable(line.terms);
    const isProse =
      has(line.terms, 'verb') || only(line.terms, 'unknown').length > 1;
    const isRemark =
      sawFood &&
      ((eachOnOneLine ? isPastTitle || isProse : isPastTitle && isProse) ||
        (defines(line) && !othersDefine));
    const marked: Line = {
      ...line,
      isRemark: line.isRemark || isRemark || inTable,
      flag: line.flag ?? (isPastTitle ? 'unclearPlace' : null),
    };
    isPastTitle ||= sawFood && isTitle(line);
    sawFood ||= has(line.terms, 'food', 'same');
    return marked;
  });
}
