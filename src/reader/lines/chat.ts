import type { SourceLine } from '../../types/parsedList.type';
import { hints } from '../vocabulary/cues';
import { has, is, only } from '../words/terms';

import { type Line, lineSaying } from './line';

/** What a messaging app puts before a message. */
type Stamp = { speaker: string; length: number };

const STAMP = /[\d./, :]{4,24}(?: ?(?:[AP]M|Ö[ÖS]))?(?:, [\d./]{6,10})?/.source;
const DATED = /\d\d?[./]\d\d?[./]\d{2,4},? \d\d?:\d\d(?: ?(?:[AP]M|Ö[ÖS]))?/
  .source;

/** "[14.04.2025 09:12] Name:" and "14.04.2025 09:12 - Name:", as messaging apps copy them. */
const CHAT_PREFIX = new RegExp(
  `^\\W{0,3}?(?:\\[${STAMP}\\]|${DATED} -) ([^:]{1,40}):`,
  'i',
);

/** "Name, [14.04.2025 09:12]", on a line of its own. */
const CHAT_TITLE = new RegExp(`^([^[]{1,40}), \\[${STAMP}\\]`, 'i');

/** A chat copied without its times. Once, such a label is only a field of the header. */
const LABEL = /^ ?(\p{L}[\p{L}. ]{1,30}):/u;
const USUAL_SPEAKER =
  /^(d[iİı]yet[iİı]syen.*|dyt.*|hocam?|ben|d[iİ]et[iİ]t[iİ]an|me)$/i;

const FEWEST_MESSAGES = 3;

const STRUCK_OUT = /^\s{0,12}(~~?)\d[^~]{0,80}[^~\s]\1$/;

function stampIn(match: RegExpExecArray | null): Stamp | null {
  const speaker = match?.[1]?.trim();
  return match &&
    speaker &&
    !only(lineSaying(speaker).terms, 'meal').some(meal => !meal.doubtful)
    ? { speaker, length: match[0].length }
    : null;
}

function labelsOf(lines: SourceLine[]): (Stamp | null)[] {
  const labels = lines.map(({ text }) => stampIn(LABEL.exec(text)));
  const usual = labels.map(label =>
    label && USUAL_SPEAKER.test(label.speaker) ? label : null,
  );
  if (usual.filter(Boolean).length >= FEWEST_MESSAGES) return usual;

  // Any name is a speaker's once it has stood before several meals.
  const beforeMeals = lines.flatMap(({ text }, at) => {
    const label = labels[at];
    const opening = label && text.slice(label.length, label.length + 20);
    return opening && is(lineSaying(opening).terms[0], 'meal')
      ? label.speaker
      : [];
  });
  const isName = (speaker: string): boolean =>
    !has(
      lineSaying(speaker).terms.filter(term => !term.doubtful),
      'day',
      'dayWord',
      'food',
      'option',
      'clock',
      'with',
      'not',
      'remark',
    );
  const names = beforeMeals.filter(isName);
  return new Set(names).size < names.length
    ? labels.map(label => (label && isName(label.speaker) ? label : null))
    : [];
}

export function stampsOf(lines: SourceLine[]): (Stamp | null)[] {
  const stamps = lines.map(({ text }) =>
    stampIn(CHAT_PREFIX.exec(text) ?? CHAT_TITLE.exec(text)),
  );
  return stamps.some(Boolean) ? stamps : labelsOf(lines);
}

/** In a chat, whoever names the most foods sent the list. What anyone has already eaten is no plan. */
export function withRepliesAsRemarks(
  lines: Line[],
  stamps: (Stamp | null)[],
): Line[] {
  const foods = new Map<string, number>();
  let speaker = '';
  const said = lines.map((line, at) => {
    speaker = stamps[at]?.speaker ?? speaker;
    const isEaten =
      has(line.terms, 'food') &&
      has(line.terms, 'verb', 'unknown') &&
      hints(line.text, 'eaten');
    if (speaker && !isEaten)
      foods.set(
        speaker,
        (foods.get(speaker) ?? 0) + only(line.terms, 'food').length,
      );
    return { line, by: speaker, isEaten };
  });
  const author = [...foods].sort(([, a], [, b]) => b - a)[0]?.[0];
  return said.map(({ line, by, isEaten }) =>
    isEaten || STRUCK_OUT.test(line.text) || (by && by !== author)
      ? { ...line, isRemark: true }
      : line,
  );
}
