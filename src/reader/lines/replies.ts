import { sumOf } from '../../../core/helpers/decimal.helper';
import { listsFood } from '../counts/amounts';
import { cutBefore, groupBy } from '../runs';
import { hints } from '../vocabulary/cues';
import { has, only } from '../words/terms';

import type { Line } from './line';
import type { Stamp } from './stamps';

type Message = { speaker: string; lines: Line[] };

const STRUCK_OUT = /^\s{0,12}(~~?)\d[^~]{0,80}[^~\s]\1$/;

/** What anyone has already eaten, or has struck out, is no plan. */
function withPastAsRemark(line: Line): Line {
  const { terms, text } = line;
  const isEaten =
    has(terms, 'food') && has(terms, 'verb', 'unknown') && hints(text, 'eaten');
  return isEaten || STRUCK_OUT.test(text) ? { ...line, isRemark: true } : line;
}

function foodsIn(messages: Message[]): number {
  return sumOf(
    messages.flatMap(({ lines }) => lines),
    ({ terms, isRemark }) => (isRemark ? 0 : only(terms, 'food').length),
  );
}

function mealsIn({ lines }: Message): string[] {
  return lines.flatMap(({ terms }) =>
    only(terms.slice(0, 4), 'meal').map(({ meal }) => meal),
  );
}

function isPlain({ terms }: Line): boolean {
  return listsFood(terms) && !has(terms, 'verb', 'question', 'unknown', 'not');
}

/** "Öğlen?" heads the foods that answer it. */
function mealAskedFor(
  { lines }: Message,
  answer: Message | undefined,
): Line | null {
  const line = lines[lines.length - 1];
  const [first] = answer?.lines.filter(({ terms }) => terms.length > 0) ?? [];
  return line &&
    !has(line.terms, 'food') &&
    first &&
    listsFood(first.terms) &&
    !has(first.terms, 'meal', 'not', 'sometimes')
    ? { ...line, terms: only(line.terms, 'meal').slice(0, 1) }
    : null;
}

/** In a chat, whoever names the most foods sent the list. Others only reply, unless they plainly give a meal that it lacks. */
export function withRepliesAsRemarks(
  lines: Line[],
  stamps: (Stamp | null)[],
): Line[] {
  const speakers = stamps.flatMap(stamp => stamp?.speaker || []);
  const messages = cutBefore(
    lines.map(withPastAsRemark),
    (_, at) => stamps[at]?.speaker,
  ).map((said, at): Message => ({
    speaker: speakers[at - 1] ?? '',
    lines: said,
  }));
  const bySpeaker = groupBy(messages.slice(1), ({ speaker }) => speaker);
  const [author] = bySpeaker
    .map(sent => ({ sent, foods: foodsIn(sent) }))
    .sort((a, b) => b.foods - a.foods);
  const meals = new Set(author?.sent.flatMap(mealsIn));
  // Names that each come once may only be the stamps of a printout.
  const isChat = bySpeaker.length < speakers.length;
  return messages.flatMap((message, at) => {
    if (!message.speaker || message.speaker === author?.sent[0]?.speaker)
      return message.lines;
    const addsMeal = mealsIn(message).some(meal => !meals.has(meal));
    const asked = addsMeal ? mealAskedFor(message, messages[at + 1]) : null;
    if (asked) return asked;
    const mayBePlan = (addsMeal || !isChat) && message.lines.some(isPlain);
    return message.lines.map((line): Line =>
      mayBePlan
        ? { ...line, flag: 'unclearPlace' }
        : { ...line, isRemark: true },
    );
  });
}
