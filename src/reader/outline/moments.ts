import { has, is, type Term } from '../words/terms';

/** "… molası", "… çıkınca", "… izlerken", "… gitmeden", "… geldiğinizde". */
const CLOSES =
  /^(arasi|donusu|cikisi|bitimi|vakti|zamani?|saati|molasi|paydosu|later|time|\w{2,}(rken|[iu]nc[ae]|m[ae]d[ae]n|[dt][iu]g[iu]n([iu]z)?d[ae]))$/;
const OPENS = /^(after|before|when|during|pre|post)$/;

/** Steps of one meal, and cases that may not arise, are no time of day. */
const NO_MOMENT =
  /^(yeme[kg]|sofra|pis|acik|dus|yuksel|hasta|meal|eating|hungry|sick|ill$|low$)/;

/** Whether a few words give a moment of the day, though not by the clock: "Eve gelince", "After work". */
export function saysWhen(words: Term[]): boolean {
  const [first, last] = [words[0], words[words.length - 1]];
  if (!first || !last || first === last) return false;
  return (
    (is(last, 'relative') ||
      CLOSES.test(last.text) ||
      OPENS.test(first.text)) &&
    !has(words, 'sometimes', 'health', 'habit') &&
    !words.some(({ text }) => NO_MOMENT.test(text))
  );
}
