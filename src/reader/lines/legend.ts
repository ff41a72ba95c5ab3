import { fold } from '../../../core/helpers/text.helper';
import { USUAL_LETTERS } from '../vocabulary/tableFoods';
import { readTerms } from '../words/readTerms';
import { groupNamedBy, has, is, isMark, only, type Term } from '../words/terms';

import { type Line, reworded } from './line';

const LONGEST_LETTERS = 3;
const LONE_LETTERS = /(?<=^|[\t|;] ?| {2})\p{L}{1,3}(?= ?[\t|;]| {2}|$)/gu;

/** "E = Ekmek, S = Süt" */
function legendOf(lines: Line[]): Map<string, Term> {
  const entries = lines
    .filter(({ terms }) =>
      terms.some(
        (term, at) => is(term, 'colon') && groupNamedBy(terms[at + 1]),
      ),
    )
    .flatMap(({ terms }) =>
      terms.flatMap((term, at): [string, Term][] => {
        const [mark, group, after] = [
          terms[at + 1],
          terms[at + 2],
          terms[at + 3],
        ];
        const isLetters =
          term.text.length <= LONGEST_LETTERS &&
          /^[a-z]/.test(term.text) &&
          !is(term, 'food', 'meal', 'number', 'not', 'example', 'day');
        return isLetters &&
          is(mark, 'colon') &&
          group &&
          groupNamedBy(group) &&
          !is(after, 'number') &&
          !is(terms[at - 1], 'number')
          ? [[term.text, group]]
          : [];
      }),
    );
  return new Map(entries);
}

const GUESSED = Object.entries(USUAL_LETTERS).flatMap(([letters, text]) =>
  readTerms({ text, doubts: [] }).map((term): [string, Term] => [
    letters,
    { ...term, doubtful: true },
  ]),
);

/** Spells out the groups of "2 E + 1 S", by the list's own key where it has one. */
export function withGroupsSpelled(lines: Line[]): Line[] {
  const legend = legendOf(lines);
  const letters = new Map([...GUESSED, ...legend]);
  return lines.map(line =>
    !line.terms.some(term => letters.has(term.text))
      ? line
      : {
          ...line,
          terms: line.terms.map((term, at, terms) => {
            const [group, before, after] = [
              letters.get(term.text),
              terms[at - 1],
              terms[at + 1],
            ];
            if (!group) return term;
            const isCounted =
              is(before, 'number') &&
              (!after ||
                is(after, 'number') ||
                (isMark(after) && !is(after, 'stop')));
            const isLabel =
              (legend.has(term.text) || /^(mey|seb)$/.test(term.text)) &&
              !is(before, 'number') &&
              is(isMark(after) ? terms[at + 2] : after, 'number');
            return isCounted || isLabel
              ? { ...group, start: term.start, end: term.end }
              : term;
          }),
        },
  );
}

/** Spells out the same letters where they head a grid's columns or rows. */
export function withGridLettersSpelled(lines: Line[]): Line[] {
  const legend = legendOf(lines);
  if (legend.size < 2) return lines;
  return lines.map(line => {
    const text = line.text.replace(
      LONE_LETTERS,
      letters => legend.get(fold(letters))?.text ?? letters,
    );
    return text === line.text || line.doubts.length > 0
      ? line
      : reworded(line, { text, doubts: [] });
  });
}

function slashesBetweenCounts({ terms }: Line): Term[] {
  const isAllCounts =
    only(terms, 'food').every(groupNamedBy) && !has(terms, 'plus', 'comma');
  return isAllCounts
    ? terms.filter(
        (term, at) =>
          is(term, 'slash') &&
          has(terms.slice(at + 1, at + 4), 'food') &&
          has(terms.slice(at + 1, at + 4), 'number'),
      )
    : [];
}

/** "1 meyve / 1 süt" is a choice, unless the list also writes whole meals as "2 ekmek / 1 et / 1 yağ". */
export function withSlashesSettled(lines: Line[]): Line[] {
  const slashes = lines.map(line =>
    has(line.terms, 'slash') ? slashesBetweenCounts(line) : [],
  );
  if (slashes.every(found => found.length < 2)) return lines;
  const commas = new Set(slashes.flat());
  return lines.map((line, at) =>
    slashes[at]?.length
      ? {
          ...line,
          terms: line.terms.map(term =>
            commas.has(term) ? { ...term, kind: 'comma' } : term,
          ),
        }
      : line,
  );
}
