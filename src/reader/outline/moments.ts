import { has, is, type Term } from '../words/terms';

const PART_OF_DAY = /^(arasi|oncesi|sonrasi|donusu|cikisi|vakti|\w+rken)$/;
/** "… molası", "… çıkınca", "… gitmeden", "… geldiğinizde". */
const CLOSES =
  /^(bitimi|karsisinda|sirasinda|zamani?|saati|molasi|paydosu|later|time|\w{2,}([iu]nc[ae]|m[ae]d[ae]n|[dt][iu]g[iu]n([iu]z)?d[ae]))$/;
const OPENS = /^(after|before|when|during|pre|post)$/;

/** Steps of one meal, and cases that may not arise, are no time of day. */
const NO_MOMENT =
  /^(yeme[kg]|sofra|pis|acik|dus|yuksel|hasta|meal|eating|hungry|sick|ill$|low$)/;

/** "Ders arası" and "Dizi izlerken" are moments wherever they stand. */
export function namesPartOfDay(words: Term[]): boolean {
  return (
    PART_OF_DAY.test(words[words.length - 1]?.text ?? '') &&
    has(words, 'unknown', 'participle')
  );
}

/** Whether a few words may give a moment of the day, though not by the clock: "Eve gelince", "After work". */
export function saysWhen(words: Term[]): boolean {
  const [first, last] = [words[0], words[words.length - 1]];
  if (!first || !last || first === last) return false;
  return (
    (is(last, 'relative') ||
      PART_OF_DAY.test(last.text) ||
      CLOSES.test(last.text) ||
      OPENS.test(first.text)) &&
    !has(words, 'sometimes', 'health', 'habit') &&
    !words.some(({ text }) => NO_MOMENT.test(text))
  );
}
