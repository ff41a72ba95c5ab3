import { readText } from '../src/reader/readList';
import type {
  ParsedItem,
  ParsedList,
  ParsedMeal,
} from '../src/types/parsedList.type';

/** "bread 2", with "!reason" if it is flagged. */
export function brief({
  group,
  count,
  flagReason,
}: Pick<ParsedItem, 'group' | 'count' | 'flagReason'>): string {
  return `${group} ${count}${flagReason ? ` !${flagReason}` : ''}`;
}

/** "+" joins foods that go together in an option, "|" a row's options, and "||" a whole meal's. */
export function sketch(items: ParsedItem[]): string {
  const joiner = (item: ParsedItem, last: ParsedItem): string => {
    if (item.mealOption !== last.mealOption)
      return item.mealOption ? ' || ' : '; ';
    if (item.choiceId && item.choiceId === last.choiceId)
      return item.option === last.option ? ' + ' : ' | ';
    return item.dishId && item.dishId === last.dishId ? ' + ' : ', ';
  };
  return items
    .map(
      (item, at) => (at > 0 ? joiner(item, items[at - 1]!) : '') + brief(item),
    )
    .join('');
}

/** A line for each meal: "Öğle 12:30 [1,3]: meat 3, bread 2". */
export function outline({ meals }: ParsedList): string[] {
  return meals.map(({ name, time, weekdays, items }) => {
    const title = [name, time, weekdays && `[${weekdays}]`].filter(Boolean);
    return `${title.join(' ')}: ${sketch(items)}`;
  });
}

/** Reads some lines as the first meal of a list. */
export function mealOf(lines: string): ParsedMeal {
  const [meal] = readText(`Sabah\n${lines}\nAkşam\n3 et\n2 ekmek\n1 süt`).meals;
  return meal!.name === 'Sabah' ? meal! : { ...meal!, items: [] };
}
