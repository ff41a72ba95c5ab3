import {
  groupNamedBy,
  has,
  is,
  isFree,
  isMark,
  tableIdOf,
  type Term,
} from '../words/terms';
import type { Span } from '../words/tokens';

import type { Bracket } from './brackets';
import { joinOptions, type Part } from './options';
import { isAlternative, isMeasured, type Phrase, toPhrases } from './phrases';
import { type Role, rolesOf } from './roles';
import {
  type Context,
  firstServings,
  flagAll,
  groupOf,
  type Row,
  rowsIn,
  type Slot,
} from './row';
import { shareAmounts } from './series';
import { isCount, slotOf } from './servings';
import { applyCounts, withStatedCounts } from './stated';
import { textOf, tidy } from './wording';

type Inside = { bracket: Bracket; slots: Slot[]; statesCounts: boolean };

const STANDS_FOR = /^(yerine|denk|es|karsilik|sayilir)/;

/** "Peynir (et) 2": the bracket gives the group, so a bare number is the count. */
function regroup(phrase: Phrase, context: Context): Slot | null {
  const bracket = phrase.brackets.find(
    ({ terms }) =>
      groupNamedBy(terms[0]) &&
      terms[0]?.ending !== 'with' &&
      terms.slice(1).every(term => is(term, 'group', 'unit', 'instead')),
  );
  const group = groupNamedBy(bracket?.terms[0]);
  if (!bracket || !group || !isMeasured(phrase)) return null;
  const amounts = phrase.amounts.map(amount =>
    !amount.unit && !amount.size && amount.start > bracket.start
      ? { ...amount, unit: 'exchange' as const }
      : amount,
  );
  const toGroup = (row: Row): Row =>
    row.group === group
      ? row
      : {
          ...row,
          group,
          foodId: null,
          flagReason: row.countSource === 'stated' ? null : 'guessedFood',
        };
  return slotOf({ ...phrase, amounts }, [bracket], context).map(option =>
    option.map(serving => serving.slice(0, 1).map(toGroup)),
  );
}

/** Foods in a bracket are added ("1 tk yağ ile"), unless they only say the same in other words. */
function addsFood({ bracket, slots }: Inside, { named }: Phrase): boolean {
  return (
    has(bracket.terms, 'with') ||
    is(bracket.terms[0], 'plus') ||
    rowsIn(slots).every(row => row.group !== named?.food.group)
  );
}

function isPlainAddition({ bracket, slots }: Inside): boolean {
  return (
    has(bracket.terms, 'with', 'plus', 'ingredient') ||
    rowsIn(slots).every(row => row.group === 'fat')
  );
}

/** "(3 et yerine)" and "(2 dilim ekmeğe denk)" state a count, as "(3 et)" does. */
function readBracket(
  bracket: Bracket,
  outer: Phrase,
  context: Context,
): Inside[] {
  const last = bracket.terms[bracket.terms.length - 1];
  const equates = is(last, 'instead', 'equals') && STANDS_FOR.test(last.text);
  const parts = toParts(
    equates ? bracket.terms.slice(0, -1) : bracket.terms,
    context,
    outer,
  );
  const slots = joinOptions(withStatedCounts(parts, context));
  const statesCounts =
    parts.every(part => part.isNote || isCount(part.phrase)) ||
    ((equates || bracket.terms[0]?.text === '=') &&
      rowsIn(slots).every(row => row.group === outer.named?.food.group));
  return slots.length > 0 && (statesCounts || !equates)
    ? [{ bracket, slots, statesCounts }]
    : [];
}

function partOf(phrase: Phrase, role: Role, context: Context): Part {
  const insides = phrase.brackets.flatMap(bracket =>
    readBracket(bracket, phrase, context),
  );
  const stating = insides.filter(
    inside => inside.statesCounts && !isCount(phrase),
  );
  const others = insides.filter(inside => !stating.includes(inside));
  const counts = stating.flatMap(inside => firstServings(inside.slots).flat());
  const part: Part = {
    phrase,
    slots: [],
    extras: [],
    counts: [],
    isNote: false,
  };
  const food = phrase.named?.food;

  if (role === 'label' && counts.length === 0)
    return {
      ...part,
      extras: others.flatMap(inside => inside.slots),
      isNote: !phrase.words.every(
        word => groupNamedBy(word) || isMark(word) || is(word, 'group'),
      ),
    };
  const isRemark = has(phrase.words, 'not', 'verb', 'instead', 'habit');
  if (role === 'note' && (counts.length === 0 || isRemark))
    return {
      ...part,
      isNote: true,
      extras:
        isRemark && !(food && isFree(food))
          ? []
          : others.flatMap(inside => inside.slots),
    };

  const offered = others.filter(
    ({ bracket }) => is(bracket.terms[0], 'or') || isAlternative(bracket.terms),
  );
  const added = others.filter(inside => !offered.includes(inside));
  const [example] = added;
  if (isCount(phrase) && example && !example.statesCounts) {
    const own = firstServings([
      slotOf(phrase, [example.bracket], context),
    ]).flat();
    return {
      ...part,
      slots: applyCounts(
        own,
        example.slots,
        tidy(textOf(context.text, example.bracket)),
      ),
    };
  }
  const isRecipe = added.some(inside =>
    rowsIn(inside.slots).some(
      row => row.group !== 'fat' || food?.group === 'fat',
    ),
  );
  // "1 kase yoğurt (4 kaşık yoğurt + 12 çilek)" spells out the whole.
  const isSpelledOut = added.some(
    inside =>
      !addsFood(inside, phrase) &&
      inside.slots.some(slot => groupOf(slot) !== food?.group) &&
      has(inside.bracket.terms, 'plus'),
  );
  if (
    isRecipe &&
    (!food || food.kind === 'dish' || !isMeasured(phrase) || isSpelledOut)
  )
    return {
      ...part,
      isNote: food?.kind !== 'group',
      slots: added.flatMap(inside => inside.slots),
      counts,
    };

  const extras = added.filter(inside => addsFood(inside, phrase));
  const used: Span[] = [...stating, ...offered, ...extras].map(
    inside => inside.bracket,
  );
  const slot = [
    ...(regroup(phrase, context) ?? slotOf(phrase, used, context)),
    ...offered.flatMap(inside => inside.slots.flat()),
  ];
  return {
    ...part,
    counts,
    slots: flagAll([slot], role === 'aside' ? 'unclearPlace' : null),
    extras: extras.flatMap(inside =>
      flagAll(inside.slots, isPlainAddition(inside) ? null : 'unclearPlace'),
    ),
  };
}

/** In a bracket, a food counts only with an amount, or as a salad's oil; an unknown one only among known ones. */
function countsInBracket(
  { named, amounts, words }: Phrase,
  outer: Phrase,
  isList: boolean,
): boolean {
  if (!named)
    return (
      isList &&
      has(words, 'unknown') &&
      amounts.some(({ number, unit }) => number && unit)
    );
  return (
    amounts.some(({ number }) => number) ||
    (outer.named?.food.kind === 'salad' &&
      tableIdOf(named.food) === 'zeytinyagi')
  );
}

/** In "(2 ekmek) 1 patates + 1 dilim ekmek", the count is for both foods, as it would be after them. */
function withCountsLast(parts: Part[]): Part[] {
  const [first, ...others] = parts;
  if (
    !first ||
    !is(first.phrase.atoms[0], 'bracket') ||
    others.some(({ counts }) => counts.length > 0)
  )
    return parts;
  const last = others
    .filter(
      ({ slots, phrase }) =>
        phrase.joiner === 'and' &&
        first.counts.some(({ group }) => group === groupOf(slots[0])),
    )
    .pop();
  return last
    ? parts.map(part => ({
        ...part,
        counts: part === last ? first.counts : [],
      }))
    : parts;
}

/** Reads each phrase with its brackets. `outer` is the phrase whose bracket holds these terms. */
export function toParts(
  terms: Term[],
  context: Context,
  outer?: Phrase,
): Part[] {
  if (terms.every(isMark)) return [];
  const phrases = shareAmounts(toPhrases(terms));
  const roles = rolesOf(phrases);
  const isList = phrases.some(({ named }) => named);
  const parts = phrases.map((phrase, at) => {
    const role = roles[at] ?? 'note';
    const counts =
      !outer || (role === 'item' && countsInBracket(phrase, outer, isList));
    return partOf(phrase, counts ? role : 'note', context);
  });
  return withCountsLast(parts);
}
