import { rereadAt } from './numberLookalikes';
import { is, type Term, type TermOf } from './terms';

type NumberTerm = TermOf<'number'>;

/** "1,5", "1.5", "3/2" and "½" as numbers. A time has no value. */
export function valueOf(digits: string): number {
  if (/^\d+$/.test(digits)) return Number(digits);
  const [top = '', bottom = '1'] = digits.normalize('NFKC').split(/[/⁄]/);
  const plain = /^[1-9]\d?\.\d{3}$/.test(top)
    ? top.replace('.', '')
    : top.replace(',', '.');
  return Number(plain) / Number(bottom);
}

function isSpelled(term: Term): boolean {
  return /^[a-z]/.test(term.text);
}

export function rangeOf(low: NumberTerm, high: NumberTerm): NumberTerm {
  return {
    ...low,
    end: high.end,
    doubtful: low.doubtful || high.doubtful,
    upTo: { value: high.value, gap: { start: low.end, end: high.start } },
  };
}

/** Two numbers side by side that are one: "1 1/2", "on iki", "iki yüz", "iki üç". */
function combine(a: NumberTerm, b: NumberTerm): NumberTerm | null {
  const as = (value: number): NumberTerm => ({
    ...a,
    value,
    end: b.end,
    ending: b.ending,
    doubtful: a.doubtful || b.doubtful,
  });
  // "Yedide sekiz kaşık" is a time and an amount.
  if (a.upTo || a.ending === 'at' || !Number.isInteger(a.value)) return null;
  if (!isSpelled(b))
    return /^\d$/.test(a.text) && b.value < 1 && !/[.,]/.test(b.text)
      ? as(a.value + b.value)
      : null;
  // "4 yarım ceviz" is four halves.
  if (b.value < 1 && a.value <= 12) return as(a.value * b.value);
  if (b.text === 'cift') return as(a.value * 2);
  if (!isSpelled(a)) return null;
  if (b.value === 100) return as(a.value * 100);
  if (a.value % 10 === 0 && b.value < (a.value % 100 === 0 ? 100 : 10))
    return as(a.value + b.value);
  return b.value === a.value + 1 ? rangeOf(a, b) : null;
}

function isRange(low: NumberTerm, high: NumberTerm): boolean {
  const isClock = /[.,]\d\d$|^0\d/.test(low.text);
  return (
    !low.upTo &&
    !isClock &&
    high.value > low.value &&
    high.value <= low.value * 4
  );
}

/** Two numbers that a word or mark makes one: "2-3", "2 ile 3 dilim", "1 ve 1/2 bardak", "1, 5 bardak". */
function link(
  joined: Term[],
  b: NumberTerm,
  next: Term | undefined,
): NumberTerm | null {
  const a = joined[joined.length - 2];
  if (!is(a, 'number')) return null;
  const between = joined[joined.length - 1] as Term;
  const measures = is(next, 'unit', 'size');
  const sum = { ...a, value: a.value + b.value, end: b.end };
  // "Twenty-four", "a hundred and twenty"
  if (
    isSpelled(b) &&
    ((between.text === 'and' && a.value % 100 === 0) ||
      (is(between, 'dash') && isSpelled(a) && a.value >= 20 && b.value < 10))
  )
    return sum;
  // "1\2"
  if (
    between.text === '\\' &&
    b.start === a.end + 1 &&
    a.value === 1 &&
    /^[2348]$/.test(b.text)
  )
    return { ...sum, value: 1 / b.value };
  // "1-1/2 cups"
  if (
    is(between, 'dash') &&
    b.start === a.end + 1 &&
    measures &&
    /^\d$/.test(a.text) &&
    b.text === '1/2'
  )
    return { ...sum, doubtful: true };
  const spans =
    between.text === 'ile' ? measures : is(between, 'dash', 'through', 'or');
  if (spans) return isRange(a, b) ? rangeOf(a, b) : null;
  // After a food or a colon the first number is an amount of its own: "Yumurta 1 + 1/2 dilim ekmek".
  const before = joined[joined.length - 3];
  if (
    !measures ||
    !/^[1-4]$/.test(a.text) ||
    (before && !is(before, 'plus', 'comma'))
  )
    return null;
  if (is(between, 'and', 'plus') && b.value < 1) return sum;
  return between.text === ',' && b.text === '5'
    ? { ...a, value: a.value + 0.5, end: b.end, doubtful: true }
    : null;
}

/** Joins the pieces of each number, fraction and range into one term. */
export function joinNumbers(terms: Term[]): Term[] {
  const joined: Term[] = [];
  for (let at = 0; at < terms.length; at++) {
    const term = terms[at] as Term;
    const last = joined[joined.length - 1];
    const reread = rereadAt(terms, at, last);
    if (reread) {
      joined.push(...reread.terms);
      at += reread.taken - 1;
    } else if (is(term, 'andAHalf') && is(last, 'number'))
      joined.splice(-1, 1, {
        ...last,
        value: last.value + 0.5,
        doubtful: last.doubtful || term.doubtful,
        end: term.end,
        ending: term.ending,
      });
    else if (!is(term, 'number')) joined.push(term);
    else {
      const linked = link(joined, term, terms[at + 1]);
      const both = is(last, 'number') ? combine(last, term) : null;
      joined.length -= linked ? 2 : both ? 1 : 0;
      joined.push(linked ?? both ?? term);
    }
  }
  return joined;
}
