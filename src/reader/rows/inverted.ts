import { knownStems, type Match, matchName } from '../words/lexicon';
import { has, is, type Term } from '../words/terms';

function nameFrom(...words: Term[]): Match | null {
  const match = matchName(step => knownStems(words[step]?.text ?? ''));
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
