import { groupBy, flatMapped } from '../runs';

import { inPlace } from './typography';

/** A number that starts a line. `style` is the signs around it, and `rest` what follows them. */
type Lead = { at: number; value: number; style: string; rest: string };

export const ROMAN = ['i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix'];

const LEAD =
  /^[\s\u200b]{0,24}([([#]?)(\d\.(?=\d[. \t]))?(0?\d\d?|[ivxIVX]{1,4})((?: ?[-–.:)\]]){1,2}[ \t]?|[ \t])/;
const LETTER = /^(\s{0,12})([a-hç])[.)](?=[ \t][^\t]*$)/i;

const FEWEST_STEPS = 3;

function leadOn(text: string, at: number): Lead[] {
  const [lead, before, chapter = '', number = '', after = ''] =
    LEAD.exec(text) ?? [];
  const rest = text.slice(lead?.length);
  // "1.5" and "8:30" are one number. A table's own rules tell what its first column holds.
  if (
    !lead ||
    (/^[.:]$/.test(after) && /^[\dOo]/.test(rest) && !/^.\p{Ll}/u.test(rest)) ||
    (/^\s$/.test(after) && /[\t|]/.test(rest))
  )
    return [];
  const isRoman = /\D/.test(number);
  return [
    {
      at,
      value: isRoman ? ROMAN.indexOf(number.toLowerCase()) + 1 : Number(number),
      style: `${before}${chapter && '1.'}${isRoman ? 'i' : /^0\d+\s$/.test(number + after) ? '01' : '1'}${after === '\t' ? after : after.trimEnd()}`,
      rest,
    },
  ];
}

function stepsIn(leads: Lead[]): number {
  return leads.filter(({ value }, at) => value - 1 === leads[at - 1]?.value)
    .length;
}

/** Whether the numbers of one style count their lines, from the top of the list or of each meal. */
function countsUp(leads: Lead[]): boolean {
  const steps = stepsIn(leads);
  const starts = leads.filter(({ value }) => value === 1).length;
  const strays = leads.length - steps - starts;
  const mostHave = (amount: RegExp): boolean =>
    leads.filter(({ rest }) => amount.test(rest)).length * 2 > leads.length;
  const style = leads[0]?.style ?? '';
  // "1 süt", "2 et", "3 ekmek" only happen to count up.
  if (style.trim() === '1')
    return (
      steps >= FEWEST_STEPS &&
      strays === 0 &&
      mostHave(style === '1' ? /^\s*\d/ : /^(\p{Lu}.*)?\d/u)
    );
  if (strays === 0 && leads.length > 2 && mostHave(/^\s*\d/))
    return !/[-–]$/.test(style) || steps > 0;
  return (
    steps >= (mostHave(/\d/) || style.includes('i') ? 1 : FEWEST_STEPS) &&
    strays * 4 < steps
  );
}

/** "2- 3 dilim" numbers its line, and "2-3 dilim" is a range, unless the lines around it count on. */
function isDashed(leads: Lead[], at: number, text: string): boolean {
  const { value, rest, at: line } = leads[at] as Lead;
  const follows = (step: number): boolean =>
    leads[at + step]?.value === value + step &&
    leads[at + step]?.at === line + step;
  return (
    !(parseInt(rest, 10) > value) ||
    /^\W*\d+[-–] /.test(text) ||
    (follows(-1) && (follows(-2) || follows(1))) ||
    (follows(1) && follows(2))
  );
}

/** What a lead is rewritten as: "2)" if it numbers its line, "2" if it is an amount, and null to leave it. */
function settler(
  leads: Lead[],
  texts: string[],
): (at: number) => string | null {
  const isCounted = countsUp(leads);
  const isHabit = isCounted && stepsIn(leads) >= FEWEST_STEPS;
  const areAmounts =
    stepsIn(leads) * 2 <= leads.length &&
    !isCounted &&
    leads.some(({ value }) => value > 1) &&
    leads.length > FEWEST_STEPS + 1 &&
    leads.every(({ rest }) => !/\d/.test(rest));
  return at => {
    const { value, style, rest, at: line } = leads[at] as Lead;
    // "2 - ekmek", and "2.Dilim" from a phone that puts a full stop for a space.
    if (areAmounts && /^1 ?[-–.)]$/.test(style)) return `${value}`;
    if (/^1 ?[-–]$/.test(style))
      return isHabit || isDashed(leads, at, texts[line] ?? '')
        ? `${value})`
        : null;
    // A form's box holds a count: "(3) Et".
    if (/^[([]1[)\]]$/.test(style))
      return isCounted || /^\s*\d/.test(rest) ? '' : `${value}`;

    if (/^1[.)]$/.test(style))
      return rest.includes('\t') ? null : `${value}${style.charAt(1)}`;
    // No amount is written "02".
    if (style === '01' && /\d/.test(rest)) return '';
    if (!isCounted) return null;
    if (style.includes('i'))
      return /^\s*(g[uü]n|hafta|[oö][gğ][uü]n|ara|se[cç]|men[uü]|alt)/i.test(
        rest,
      )
        ? `${value}.`
        : '';
    return style.trim() === '1' || style.includes('1.1') ? '' : `${value})`;
  };
}

/** "b. peynir" is white cheese, unless the list has an "a." as well. */
function withLettersSettled(texts: string[]): string[] {
  const letters = new Set(texts.map(text => LETTER.exec(text)?.[2]));
  return (letters.has('a') && letters.has('b')) ||
    (letters.has('A') && letters.has('B'))
    ? texts.map(text =>
        text.replace(
          LETTER,
          (_, indent: string, letter: string) =>
            `${inPlace()(indent)}${letter})`,
        ),
      )
    : texts;
}

/** Tells the numbers that count a list's lines from those that count its foods, by how each style of them runs. */
export function withNumberingSettled(texts: string[]): string[] {
  const settled = [...texts];
  for (const leads of groupBy(flatMapped(texts, leadOn), lead => lead.style)) {
    const settle = settler(leads, texts);
    leads.forEach(({ at: line, rest }, at) => {
      const lead = settle(at);
      const room = (texts[line]?.length ?? 0) - rest.length;
      if (lead !== null)
        settled[line] =
          `${lead} `.slice(0, room).padStart(room, '\u200b') + rest;
    });
  }
  return withLettersSettled(settled);
}
