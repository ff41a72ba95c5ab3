import {
  groupNamedBy,
  has,
  is,
  isFree,
  isMark,
  type Term,
} from '../words/terms';
import type { Span } from '../words/tokens';

import { type Bracket, withoutCountsAs } from './brackets';
import { joinOptions } from './options';
import { type Role, roleInBracket } from './phraseRole';
import { isAlternative, isMeasured, type Phrase, toPhrases } from './phrases';
import { applyCounts } from './restate';
import { rolesOf } from './roles';
import {
  type Context,
  firstServings,
  flagAll,
  groupOf,
  type Part,
  type Row,
  rowsIn,
  type Slot,
} from './row';
import { permits } from './sentence';
import { shareAmounts } from './series';
import { isCount, mayBeLoaf, slotOf } from './servings';
import { withStatedCounts } from './stated';
import { textOf, tidy } from './wording';

type Inside = { bracket: Bracket; slots: Slot[]; statesCounts: boolean };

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

/** "Rice (2 cereal exchanges)" */
function isInExchanges({ amounts, named }: Phrase, outer: Phrase): boolean {
  return (
    amounts.length > 0 &&
    amounts.every(({ unit }) => (unit ?? 'exchange') === 'exchange') &&
    amounts.some(({ unit }) => unit) &&
    named?.food.group === outer.named?.food.group
  );
}

function offers({ terms }: Bracket): boolean {
  return is(terms[0], 'or') || isAlternative(terms);
}

/** Foods in a bracket are added ("1 tk yağ ile"), unless they only say the same in other words. */
function addsFood({ bracket, slots }: Inside, { named }: Phrase): boolean {
  return (
    has(bracket.terms, 'with') ||
    is(bracket.terms[0], 'plus') ||
    rowsIn(slots).every(row => row.group !== named?.food.group)
  );
}

/** "1 kase yoğurt (4 kaşık yoğurt + 12 çilek)" and "1 kase tavuklu salata (90 g tavuk ile)" spell out the whole. */
function spellsOut(inside: Inside, phrase: Phrase): boolean {
  const own = inside.slots.filter(
    slot => groupOf(slot) === phrase.named?.food.group,
  );
  if (is(phrase.named?.term, 'ingredient')) return own.length > 0;
  if (is(phrase.named?.food, 'rough') && own.length > 1) return true;
  return (
    !addsFood(inside, phrase) &&
    own.length < inside.slots.length &&
    has(inside.bracket.terms, 'plus')
  );
}

function isPlainAddition({ bracket, slots }: Inside): boolean {
  return (
    (has(bracket.terms, 'with', 'plus', 'ingredient') &&
      !bracket.terms.some(permits)) ||
    rowsIn(slots).every(row => row.group === 'fat')
  );
}

/** "(3 et yerine)" and "(2 dilim ekmeğe denk)" state a count, as "(3 et)" does. */
function readBracket(
  bracket: Bracket,
  outer: Phrase,
  context: Context,
): Inside[] {
  const terms = withoutCountsAs(bracket);
  const equates = terms.length < bracket.terms.length;
  const read = toParts(terms, context, outer);
  // "(1 sebze / 1 süt)" gives both.
  const parts = read.every(
    ({ phrase }) => isCount(phrase) && phrase.joiner !== 'or',
  )
    ? read.map((part): Part => ({
        ...part,
        phrase: { ...part.phrase, joiner: 'and' },
      }))
    : read;
  const slots = joinOptions(withStatedCounts(parts, context), context.text);
  const statesCounts =
    (parts.every(
      ({ isNote, phrase }) =>
        isNote || isCount(phrase) || isInExchanges(phrase, outer),
    ) &&
      !offers(bracket)) ||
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
  // In "Çeyrek ekmek (3 ekmek)", the first is a loaf.
  const isOwnCount = isCount(phrase) && !mayBeLoaf(phrase);
  const stating = insides.filter(inside => inside.statesCounts && !isOwnCount);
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
  // "(1 elma + 2 ceviz) veya (1 bardak süt)"
  if (phrase.atoms.length === 1 && others.length > 0)
    return { ...part, slots: others.flatMap(inside => inside.slots) };
  const isRemark = has(phrase.words, 'not', 'verb', 'instead', 'habit');
  if (role === 'note' && (counts.length === 0 || isRemark || !food?.group))
    return {
      ...part,
      counts: isRemark && food ? [] : counts,
      isNote: true,
      extras:
        isRemark && !(food && isFree(food))
          ? []
          : others.flatMap(inside => inside.slots),
    };

  const offered = others.filter(({ bracket }) => offers(bracket));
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

  const isSpelledOut = added.some(inside => spellsOut(inside, phrase));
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
  return phrases.map((phrase, at) => {
    const role = roles[at] ?? 'note';
    return partOf(
      phrase,
      outer ? roleInBracket(phrase, role, outer, isList) : role,
      context,
    );
  });
}
