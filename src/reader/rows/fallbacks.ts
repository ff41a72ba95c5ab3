import { is, isFree, type Term, has } from '../words/terms';

import { swaps } from './reach';
import { flagAll, groupOf, type Part } from './row';
import { isCondition } from './sentence';

const WANTS_MORE = /^(acik|doymaz|ister|diler|yetmez)/;
const ADDS = /^(daha|ek|ekle.*|ilave.*|ekstra|extra|add|another)$/;

/** What is said between two foods, from the last separator up to the second one's amount. */
function leadTo(part: Part, between: Part[], before: Part): Term[] {
  const { words, amounts } = part.phrase;
  const lead = words.filter(({ start }) => start < (amounts[0]?.start ?? 0));
  let { joiner } = part.phrase;
  for (const { phrase } of [...between].reverse()) {
    if (joiner !== 'none') break;
    lead.push(...phrase.words);
    joiner = phrase.joiner;
  }
  return joiner === 'none' ? [...lead, ...before.phrase.words.slice(-1)] : lead;
}

/** "1 bardak süt, dokunursa 4 kaşık yoğurt" gives a food for the same place, where "acıkırsanız 1 dilim daha" adds one. */
function isFallback(part: Part, between: Part[], before: Part): boolean {
  const { phrase, slots } = part;
  const [opening, ...rest] = [...between, part].map(each => each.phrase);
  // "5 zeytin veya zeytin istemediğiniz gün 2 ceviz"
  if (
    opening?.joiner === 'or' &&
    (rest.every(({ joiner }) => joiner === 'none') ||
      (rest.length === 1 && !opening.named && opening.words.some(isCondition)))
  )
    return !opening.named || !isFree(opening.named.food);
  const lead = leadTo(part, between, before);
  // "3 gün sebze, 2 gün et"
  const takesTurns =
    has(lead, 'dayWord') && has(before.phrase.words, 'dayWord');
  return (
    (lead.some(({ text }) => /^(onun|bunun) yerine$/.test(text)) &&
      opening?.joiner !== 'stop') ||
    ((takesTurns ||
      lead.some(word => isCondition(word) && !WANTS_MORE.test(word.text))) &&
      swaps(before.slots[0], slots[0]) &&
      phrase.joiner !== 'and' &&
      !phrase.words.some(word => !is(word, 'food') && ADDS.test(word.text)))
  );
}

/** Words that the reader doesn't know may say the same. */
function mayBeFallback(part: Part, between: Part[], before: Part): boolean {
  return (
    groupOf(before.slots[0]) === groupOf(part.slots[0]) &&
    part.phrase.joiner !== 'and' &&
    leadTo(part, between, before).some(
      word =>
        is(word, 'unknown', 'dayWord', 'day', 'not') && word.text.length > 2,
    )
  );
}

/** Joins each fallback to the food before it with an "or", past the words between them. */
export function withFallbacks(written: Part[]): Part[] {
  const parts = [...written];
  let last = -1;
  written.forEach((part, at) => {
    if (part.slots.length === 0) return;
    const before = written[last];
    if (before && isFallback(part, written.slice(last + 1, at), before)) {
      parts.copyWithin(last + 2, last + 1, at);
      parts[last + 1] = { ...part, phrase: { ...part.phrase, joiner: 'or' } };
    } else if (
      before &&
      mayBeFallback(part, written.slice(last + 1, at), before)
    )
      parts[at] = { ...part, slots: flagAll(part.slots, 'unclearOptions') };
    last = at;
  });
  return parts;
}
