import { tally } from '../runs';
import { is } from '../words/terms';

import { lineSaying } from './line';
import { isName, type Stamp, timedStampsOf } from './stamps';

/** A chat copied without its times. Once, such a label is only a field of the header. */
const LABEL = /^ ?(\p{L}[\p{L}. ]{1,30}):/u;
const LONE_NAME = /^~? ?(?:\p{Lu}\p{Ll}{0,15}\.? ?){1,4}$/u;
const FULL_NAME = /^\p{Lu}\p{Ll}+ \p{Lu}\p{Ll}*\.?$/u;
const USUAL_SPEAKER =
  /^(d[iİı]yet[iİı]syen.*|(uzm\.? ?)?dyt.*|hocam?|ben|s[iİ]z|hasta|dan[ıi][şs]an|d[iİ]et[iİ]t[iİ]an|me|you|client|patient)$/i;

const FEWEST_MESSAGES = 3;
/** More lines than this under a name are no reply. */
const LONGEST_REPLY = 3;

function repeats(speakers: unknown[]): boolean {
  return new Set(speakers).size < speakers.length;
}

function labelsOf(texts: string[]): (Stamp | null)[] {
  const labels = texts.map((text): Stamp | null => {
    const [label, name] = LABEL.exec(text) ?? [];
    return label && name && (USUAL_SPEAKER.test(name) || isName(name))
      ? { speaker: name.trim(), from: label.length }
      : null;
  });
  const isUsual = (label: Stamp | null): boolean =>
    USUAL_SPEAKER.test(label?.speaker ?? '');
  const usual = labels.filter(isUsual).map(label => label?.speaker);
  if (usual.length >= FEWEST_MESSAGES && repeats(usual))
    return labels.map(label =>
      isUsual(label) || FULL_NAME.test(label?.speaker ?? '') ? label : null,
    );

  // Any name is a speaker's once it has stood before several meals.
  const names = texts.flatMap((text, at) => {
    const label = labels[at];
    const opening = label && text.slice(label.from, label.from + 20);
    return opening && is(lineSaying(opening).terms[0], 'meal')
      ? label.speaker
      : [];
  });
  return repeats(names) ? labels : [];
}

/**
 * Names on lines of their own, beside a time or over several messages. Titles can look the same,
 * so none counts unless the messages of all but one are short enough for replies.
 */
function loneNamesOf(
  texts: string[],
  timed: (Stamp | null)[],
): (Stamp | null)[] {
  const names = texts.map(text =>
    text.length < 40 && LONE_NAME.test(text) ? text : '',
  );
  const uses = tally(names.filter(Boolean));
  const isTime = (at: number): boolean => !!timed[at] && !timed[at].speaker;
  const isChat =
    timed.filter(Boolean).length > 1 ||
    [...uses].some(
      ([name, count]) => count >= FEWEST_MESSAGES && USUAL_SPEAKER.test(name),
    );
  if (!isChat) return [];
  const stamps = texts.map((text, at) => {
    const isLone = names[at]
      ? isTime(at - 1) || isTime(at + 1) || (uses.get(text) ?? 0) > 1
      : false;
    return isLone && isName(text) ? { speaker: text, from: text.length } : null;
  });
  const starts = stamps.flatMap((stamp, at) => (stamp ? at : []));
  const atLength = starts
    .filter(
      (start, at) =>
        texts
          .slice(start + 1, starts[at + 1])
          .filter(
            (text, down) => /\d/.test(text) && !timed[start + 1 + down]?.from,
          ).length >= LONGEST_REPLY,
    )
    .map(start => texts[start]);
  return new Set(atLength).size > 1 ? [] : stamps;
}

/** What a messaging app added to each line, if the text is a chat. */
export function stampsOf(texts: string[]): (Stamp | null)[] {
  const timed = timedStampsOf(texts);
  if (timed.filter(stamp => stamp?.speaker).length > 1) return timed;
  const [labels, names] = [labelsOf(texts), loneNamesOf(texts, timed)];
  return timed.map((stamp, at) => {
    const named = labels[at] ?? names[at];
    return named && !stamp?.speaker ? { ...stamp, ...named } : stamp;
  });
}
