import { upTo } from '../runs';
import { COUNTS_AS } from '../vocabulary/markers';
import { groupNamedBy, has, is, isMark, type Term } from '../words/terms';

const LONGEST_COUNTS = 12;
const REACH = 5;

function isPartOfCounts(term: Term): boolean {
  return (
    groupNamedBy(term) !== null ||
    (is(term, 'unit') && term.unit === 'exchange') ||
    is(term, 'number', 'and', 'plus', 'comma') ||
    /^(olarak|lean)$/.test(term.text)
  );
}

/** "5 kaşık pilav 2 ekmek sayılır" and "1 cup rice counts as 3 starch" read as if the counts stood in brackets. */
function withCountsBracketed(terms: Term[]): Term[] {
  const at = terms.findIndex(
    term => is(term, 'equals', 'instead') && COUNTS_AS.test(term.text),
  );
  if (at < 0 || has(terms, 'open')) return terms;
  const after = terms.slice(at + 1);
  const before = upTo(
    terms.slice(Math.max(0, at - LONGEST_COUNTS), at).reverse(),
    term => !isPartOfCounts(term),
  );
  const first = after.every(isMark)
    ? before.filter(term => is(term, 'number')).pop()
    : is(terms[at], 'equals') && after.every(isPartOfCounts) && terms[at];
  const from = first ? terms.indexOf(first) : 0;
  const food = terms.slice(0, is(terms[from - 1], 'comma') ? from - 1 : from);
  return first &&
    terms.slice(from).some(groupNamedBy) &&
    (first.text.startsWith('count')
      ? has(food, 'food', 'unknown')
      : has(food, 'food') && has(food, 'number'))
    ? [
        ...food,
        { ...first, kind: 'open', end: first.start },
        ...terms.slice(from),
      ]
    : terms;
}

/** Whether a mark or a small word adds nothing to its line. */
function isSpare(terms: Term[], at: number): boolean {
  const term = terms[at];
  // The dot of "e.g." or "zy.", the slash of "w/", the "or" of "meat or substitute"
  if (is(term, 'stop'))
    return is(terms[at - 1], 'example') || terms[at - 1]?.text === 'zy';
  if (is(term, 'or')) return is(terms[at + 1], 'group');
  if (is(term, 'slash')) return terms[at - 1]?.text === 'w';
  // "Bir de yağ değişimi"
  if (term?.text === 'de')
    return (
      is(terms[at - 1], 'number') &&
      groupNamedBy(terms[at + 1]) !== null &&
      (terms[at - 1]?.text !== 'bir' ||
        /^degisim/.test(terms[at + 2]?.text ?? '')) &&
      is(terms[at - 2], 'comma', 'food')
    );
  return false;
}

/** In "(2) Et ( ) Süt (3) Ekmek", each bracket goes with the food after it. */
function withBoxesApart(terms: Term[]): Term[] {
  const first = terms.findIndex(term => is(term, 'open'));
  const isForm =
    (first === 0 || is(terms[first - 1], 'comma', 'cell')) &&
    terms.every((term, at) => !is(term, 'close') || is(terms[at + 1], 'food'));
  return isForm
    ? terms.flatMap(term =>
        is(term, 'open') ? [{ ...term, kind: 'comma' }, term] : term,
      )
    : terms;
}

function describes(term: Term | undefined): boolean {
  return is(term, 'cooked', 'filler', 'participle', 'dry');
}

/** "Izgara veya haşlama tavuk" offers two ways to cook one food. */
function joinsDescribers(terms: Term[], at: number): boolean {
  const [left, right] = [terms[at - 1], terms[at + 1]];
  if (!describes(left) || left?.kind !== right?.kind) return false;
  const isOther = (term: Term): boolean => !describes(term);
  const after = terms.slice(at + 1, at + REACH).find(isOther);
  if (!after || isMark(after)) return is(left, 'cooked');
  return (
    is(after, 'food') &&
    !is(
      terms
        .slice(Math.max(0, at - REACH), at)
        .filter(isOther)
        .pop(),
      'food',
      'unknown',
    )
  );
}

/** The dash of "1 bardak süt - içemezseniz kefir" is a comma. */
function opensRemark(terms: Term[], at: number): boolean {
  const remark = upTo(terms.slice(at + 1, at + 2 * REACH), isMark);
  return (
    is(terms[at - 1], 'food', 'close') &&
    (terms[at - 1]?.end ?? 0) < (terms[at]?.start ?? 0) &&
    has(terms.slice(Math.max(0, at - 2 * REACH), at), 'number') &&
    has(remark, 'instead', 'verb', 'not', 'sometimes', 'equals')
  );
}

function plainOf(term: Term, at: number, terms: Term[]): Term {
  if (is(term, 'or', 'slash') && joinsDescribers(terms, at))
    return { ...term, kind: 'filler' };
  // "Şeker düşmesin diye" and "süt sevmediğiniz için" give a reason, and rule nothing out.
  if (
    is(term, 'not', 'instead') &&
    !/l[ae]r$/.test(term.text) &&
    /^(diye|icin)$/.test(terms[at + 1]?.text ?? '')
  )
    return { ...term, kind: 'verb' };
  // "Başparmağınız kadar" only ends like a verb.
  if (is(term, 'verb') && is(terms[at + 1], 'measured'))
    return { ...term, kind: 'adverb' };
  return is(term, 'dash') && opensRemark(terms, at)
    ? { ...term, kind: 'comma', text: ',' }
    : term;
}

/** How many terms label a later option inside a line: "b)", "Seçenek 2:", "2. seçenek:". */
function optionLabelAt(terms: Term[], at: number): number {
  const [first, second, third] = [terms[at], terms[at + 1], terms[at + 2]];
  if (at === 0 || !first || is(terms[at - 1], 'open')) return 0;
  if (
    /^[b-d]$/.test(first.text) &&
    is(second, 'close') &&
    !is(terms[at - 1], 'number') &&
    is(third, 'number', 'food')
  )
    return 2;
  if (!is(first, 'option', 'number', 'ordinal')) return 0;
  const label = upTo(terms.slice(at, at + REACH - 1), term =>
    is(term, 'colon'),
  );
  const isLabel =
    is(terms[at + label.length], 'colon') &&
    has(label, 'option') &&
    has(label, 'number', 'ordinal') &&
    label.every(
      (term, place) =>
        is(term, 'option', 'number', 'ordinal') ||
        (place === 1 && is(term, 'stop')),
    );
  return isLabel ? label.length + 1 : 0;
}

/** Each such label becomes an "or" between menus. */
function withLabelsAsOr(terms: Term[]): Term[] {
  if (!has(terms, 'option', 'close')) return terms;
  const read: Term[] = [];
  for (let at = 0; at < terms.length; at++) {
    const [term, length] = [terms[at] as Term, optionLabelAt(terms, at)];
    read.push(length > 0 ? { ...term, kind: 'or', text: 'menu' } : term);
    at += Math.max(0, length - 1);
  }
  return read;
}

function isBasic(term: Term): boolean {
  return is(term, 'food', 'number', 'unit', 'size', 'comma', 'plus', 'cooked');
}

/** Rewrites the rarer ways to put a line as the usual ones. */
export function withSyntaxPlain(written: Term[]): Term[] {
  if (written.every(isBasic)) return written;
  const terms = withBoxesApart(withLabelsAsOr(written));
  return withCountsBracketed(
    terms.filter((_, at) => !isSpare(terms, at)).map(plainOf),
  );
}
