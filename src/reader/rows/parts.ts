import type { FlagReason } from '../../../core/schemas/list.schema';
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
import {
  addsFood,
  type Inside,
  isInExchanges,
  isPlainAddition,
  offers,
  regroup,
  spellsOut,
  withFillingsChecked,
} from './insides';
import { joinOptions } from './options';
import { type Role, roleInBracket } from './phraseRole';
import { isMeasured, type Phrase, toPhrases } from './phrases';
import { applyCounts } from './restate';
import { rolesOf } from './roles';
import { type Context, firstRows, flagAll, type Part, rowsIn } from './row';
import { shareAmounts } from './series';
import { isCount, mayBeLoaf, slotOf } from './servings';
import { withStatedCounts } from './stated';
import { textOf, tidy } from './wording';

/** "(3 et yerine)" and "(2 dilim ekmeğe denk)" state a count, as "(3 et)" does. */
function readBracket(
  bracket: Bracket,
  outer: Phrase,
  context: Context,
): Inside[] {
  if (!has(bracket.terms, 'number', 'food', 'ingredient', 'share')) return [];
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
  if (phrase.brackets.length > 0 || role === 'label')
    return withBrackets(phrase, role, context);
  const isNote = role === 'note';
  const slots = isNote
    ? []
    : flagAll([slotOf(phrase, [], context)], doubtOf(role));
  return { phrase, slots, extras: [], counts: [], isNote };
}

function doubtOf(role: Role): FlagReason | null {
  return role === 'aside' ? 'unclearPlace' : null;
}

function withBrackets(phrase: Phrase, role: Role, context: Context): Part {
  const insides = phrase.brackets.flatMap(bracket =>
    readBracket(bracket, phrase, context),
  );
  // In "Çeyrek ekmek (3 ekmek)", the first is a loaf.
  const isOwnCount = isCount(phrase) && !mayBeLoaf(phrase);
  const stating = insides.filter(inside => inside.statesCounts && !isOwnCount);
  const others = insides.filter(inside => !stating.includes(inside));
  const counts = stating.flatMap(inside => firstRows(inside.slots));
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
      counts:
        has(phrase.words, 'not', 'instead', 'habit') && food
          ? []
          : isRemark && food
            ? counts.map(row => ({ ...row, flagReason: 'unclearPlace' }))
            : counts,
      isNote: true,
      extras:
        isRemark && !(food && isFree(food))
          ? []
          : others.flatMap(({ bracket, slots }) =>
              flagAll(slots, offers(bracket) ? 'unclearOptions' : null),
            ),
    };

  const offered = others.filter(({ bracket }) => offers(bracket));
  const added = others.filter(inside => !offered.includes(inside));
  const [example] = added;
  if (isCount(phrase) && example && !example.statesCounts) {
    const own = firstRows([slotOf(phrase, [example.bracket], context)]);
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
      slots: withFillingsChecked(
        added.flatMap(inside => inside.slots),
        phrase,
      ),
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
    slots: flagAll([slot], doubtOf(role)),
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
