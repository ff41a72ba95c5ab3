import {
  groupNamedBy,
  has,
  is,
  isFree,
  isMark,
  type Term,
} from '../words/terms';
import type { Span } from '../words/tokens';

import { joinOptions, type Part } from './options';
import { type Bracket, isMeasured, type Phrase, toPhrases } from './phrases';
import { type Role, rolesOf } from './roles';
import {
  type Context,
  firstServings,
  flagAll,
  type Row,
  rowsIn,
  type Slot,
} from './row';
import { shareAmounts } from './series';
import { isCount, slotOf } from './servings';
import { applyCounts, withStatedCounts } from './stated';
import { textOf, tidy } from './wording';

type Inside = { bracket: Bracket; slots: Slot[]; statesCounts: boolean };

/** "Peynir (et) 2": the bracket gives the group, so a bare number is the count. */
function regroup(phrase: Phrase, context: Context): Slot | null {
  const bracket = phrase.brackets.find(
    ({ terms }) =>
      groupNamedBy(terms[0]) &&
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

function readBracket(bracket: Bracket, context: Context): Inside[] {
  const parts = toParts(bracket.terms, context, true);
  const slots = joinOptions(withStatedCounts(parts, context));
  const statesCounts = parts.every(part => part.isNote || isCount(part.phrase));
  return slots.length > 0 ? [{ bracket, slots, statesCounts }] : [];
}

function partOf(phrase: Phrase, role: Role, context: Context): Part {
  const insides = phrase.brackets.flatMap(bracket =>
    readBracket(bracket, context),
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

  const offered = others.filter(({ bracket }) => is(bracket.terms[0], 'or'));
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
  if (isRecipe && (!food || food.kind === 'dish' || !isMeasured(phrase)))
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

/** Reads each phrase with its brackets. In a bracket, only a known food with an amount counts. */
export function toParts(
  terms: Term[],
  context: Context,
  inBracket = false,
): Part[] {
  if (terms.every(isMark)) return [];
  const phrases = shareAmounts(toPhrases(terms));
  const roles = rolesOf(phrases);
  return phrases.map((phrase, at) => {
    const role = roles[at] ?? 'note';
    const counts =
      !inBracket ||
      (role === 'item' &&
        phrase.amounts.some(amount => amount.number) &&
        phrase.named);
    return partOf(phrase, counts ? role : 'note', context);
  });
}
