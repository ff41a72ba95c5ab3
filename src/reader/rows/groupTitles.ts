import type { Group } from '../../../core/schemas/basics.schema';
import { upTo } from '../runs';
import { groupNamedBy, has, is, isMark, only, type Term } from '../words/terms';

const LONGEST_TITLE = 10;

/** Pulses are often listed with meat, and salad with vegetables. */
function belongsTo(group: Group, term: Term): boolean {
  return (
    !is(term, 'food') ||
    term.food.group === group ||
    (group === 'vegetable' && term.food.kind === 'salad') ||
    (group === 'meat' && /baklagil|bean|pulse|legume/.test(term.text))
  );
}

/** Whether some terms begin with a count, and no measure: "2", ": 2 değişim". */
function opensWithCount(terms: Term[]): boolean {
  const [number, next] = terms.slice(
    is(terms[0], 'colon', 'cell', 'times') ? 1 : 0,
  );
  return (
    is(number, 'number') &&
    (is(next, 'unit')
      ? next.unit === 'exchange' || next.unit === 'portion'
      : !next || isMark(next))
  );
}

/** How many terms spell out the group named at this place: "et-yumurta-peynir grubu", "Süt ve yoğurt: 2". */
export function membersAfter(terms: Term[], at: number): number {
  const group = groupNamedBy(terms[at]);
  if (!group) return 0;
  const ahead = terms.slice(at + 1, at + 1 + LONGEST_TITLE);
  const members = upTo(
    ahead,
    (term, place) =>
      !(
        is(term, 'food', 'dash', 'slash', 'comma', 'and') ||
        term.text === '&' ||
        (is(term, 'same', 'unknown', 'option') &&
          is(ahead[place - 1], 'and', 'plus'))
      ) || (groupNamedBy(term) ?? group) !== group,
  );
  const end = at + 1 + members.length;
  if (is(terms[end], 'group')) return members.length;
  const count = end + Number(/^degisim/.test(terms[end]?.text ?? ''));
  const isTitle =
    (at === 0 || isMark(terms[at - 1])) &&
    (has(members, 'and', 'plus') || only(members, 'comma').length > 1) &&
    !is(members[members.length - 1], 'and', 'plus', 'comma', 'slash') &&
    members.every(term => belongsTo(group, term)) &&
    opensWithCount(terms.slice(count, count + 3));
  return isTitle ? members.length : 0;
}
