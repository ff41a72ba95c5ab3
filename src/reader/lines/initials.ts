import { fold } from '../../../core/helpers/text.helper';
import { cutBefore } from '../runs';
import { MEAL_INITIALS } from '../vocabulary/calendar';

import { type Line, lineSaying } from './line';

const LONE_LETTER = /(?<![\p{L}\d(])\p{L}(?![\p{L}\d)])/gu;
const LABEL =
  /^\s{0,4}(?:\p{L}[1-3]?|Ak[şs]?)(?= ?[:=)\t|-]|$| \(?\d\d?[:.]\d\d| \(\d\d?\))/u;

/** The meals that some letters stand for, if they spell a whole day in order. */
function mealsFor(letters: string[]): string[] | undefined {
  const initials = fold(
    letters.map(letter => letter.trim().charAt(0)).join(''),
  );
  return MEAL_INITIALS.flatMap(([day, names]) => {
    const found = day.exec(initials);
    return found ? [names.filter((_, at) => found[at + 1])] : [];
  })[0];
}

function spelled(line: Line, letter: RegExp, meals: string[]): Line {
  return lineSaying(
    line.text.replace(letter, () => meals.shift() ?? ''),
    {
      source: line.source,
      flag: line.doubts.length > 0 ? 'doubtfulNumber' : null,
    },
  );
}

/** "S, Ö, A" or "B, L, D": across the top of a grid, or each at the start of its line. */
export function withInitialsSpelled(lines: Line[]): Line[] {
  const labels = lines.flatMap(({ text }) => LABEL.exec(text)?.[0] ?? []);
  const days = cutBefore(
    labels,
    (label, at) => at > 0 && label === labels[0],
  ).map(mealsFor);
  const down = days.every(Boolean) && days.flatMap(meals => meals ?? []);
  return lines.map(line => {
    if (down && LABEL.test(line.text)) return spelled(line, LABEL, down);
    const across =
      !/\d/.test(line.text) && mealsFor(line.text.match(LONE_LETTER) ?? []);
    return across ? spelled(line, LONE_LETTER, across) : line;
  });
}
