import { knownStems, type Match, matchName } from '../words/lexicon';
import { has, is, type Term } from '../words/terms';

function nameFrom(...terms: Term[]): Match | null {
  const words = terms.flatMap(({ text }) => text.split(' '));
  const match = matchName(step => knownStems(words[step] ?? ''));
  return match?.words === words.length ? match : null;
}

/** Diet software prints a name with a comma in it: "Pilav, bulgur". "Çorba, tavuk" may be two foods, so it is doubted. */
export function withNameTurned(terms: Term[]): Term[] {
  const [head, comma, kind] = terms;
  if (!is(head, 'food') || !is(comma, 'comma') || !is(kind, 'food'))
    return terms;
  const rest = terms.slice(3);
  const isKin = head.food.group === kind.food.group;
  const name = nameFrom(kind, head) ?? (isKin ? nameFrom(head, kind) : null);
  return name &&
    is(name.meaning, 'food') &&
    name.meaning.food.group &&
    !has(rest, 'food')
    ? [
        {
          ...head,
          food: name.meaning.food,
          text: name.name,
          end: kind.end,
          doubtful: !isKin,
        },
        ...rest,
      ]
    : terms;
}

/** The same after an amount, where a weight closes the name: "2 dilim ekmek, tam buğday (50 g)". */
export function withLaterNameTurned(terms: Term[]): Term[] {
  const at = terms.findIndex(term => is(term, 'food'));
  if (at <= 0) return withNameTurned(terms);
  if (
    !is(terms[at + 1], 'comma') ||
    !is(terms[terms.length - 2], 'unit') ||
    !is(terms[terms.length - 1], 'close')
  )
    return terms;
  const named = withNameTurned(terms.slice(at));
  return named[0]?.doubtful ? terms : [...terms.slice(0, at), ...named];
}
