import fc from 'fast-check';
import * as v from 'valibot';

import { fold } from '../../core/helpers/text.helper';
import { TextSchema, TimeSchema } from '../../core/schemas/basics.schema';
import {
  DayLimitsSchema,
  MealItemSchema,
  MealSchema,
} from '../../core/schemas/list.schema';
import { LABELLED_LISTS } from '../../test/labelledLists';
import { sketch } from '../../test/readings';

import { readText } from './readList';
import { remembering } from './words/remembering';

const SEED = 20270310;

const ReadingSchema = v.object({
  dayLimits: DayLimitsSchema,
  meals: v.array(
    v.object({
      ...v.pick(MealSchema, ['weekdays', 'notes']).entries,
      name: TextSchema,
      time: v.nullable(TimeSchema),
      items: v.pipe(
        v.array(
          v.object({
            ...v.omit(MealItemSchema, ['id', 'group']).entries,
            sourceLine: TextSchema,
          }),
        ),
        v.nonEmpty(),
      ),
    }),
  ),
});

const LINES = LABELLED_LISTS.flatMap(({ text }) => text.split('\n'));
const PIECES = [
  ...new Set(LINES.flatMap(line => line.split(' '))),
  '\n',
  '\nÖğle: ',
  '\t',
  '|',
  '(',
  ')',
  '1/0',
  '0',
  '999',
  'constructor',
];

it('reads any jumble of lines, words and characters into a reading that can be saved', () => {
  const jumble = fc.oneof(
    fc
      .array(fc.constantFrom(...LINES), { maxLength: 30, size: 'max' })
      .map(lines => lines.join('\n')),
    fc
      .array(fc.constantFrom(...PIECES), { maxLength: 80, size: 'max' })
      .map(words => words.join(' ')),
    fc.string({ unit: 'binary', maxLength: 200, size: 'max' }),
  );
  fc.assert(
    fc.property(jumble, text => {
      const reading = readText(`Sabah\n1 yumurta\n2 ekmek\n${text}`);
      const ungrouped = reading.meals
        .flatMap(meal => meal.items)
        .filter(item => !item.group);

      expect(v.safeParse(ReadingSchema, reading).issues).toBeUndefined();
      expect(ungrouped.every(item => item.flagged)).toBe(true);
    }),
    { seed: SEED, numRuns: 300 },
  );
});

it('keeps every word under a meal, in a row or in a note', () => {
  const amount = fc.constantFrom(
    '',
    '1',
    '2 dilim',
    'yarım',
    '90 gr',
    '1 su bardağı',
    '2-3 yemek kaşığı',
    'bol',
    '2 değişim',
  );
  const food = fc.constantFrom(
    'peynir',
    'ızgara tavuk',
    'elma',
    'salata',
    'menemen',
    'zırtapoz',
    'çay',
    'bal',
    'yoğurt',
    'kıymalı ıspanak',
  );
  const remark = fc.constantFrom(
    '',
    '',
    '(tuzsuz olsun)',
    'yemeyin',
    'olabilir',
    '(1 tk zeytinyağı ile)',
    '(2 ekmek)',
    '(veya kefir)',
  );
  const joiner = fc.constantFrom(
    '\n',
    '\n- ',
    ', ',
    ' + ',
    ' veya ',
    ' / ',
    '. ',
    '\t',
    ': ',
  );
  fc.assert(
    fc.property(
      fc.array(fc.tuple(amount, food, remark, joiner), {
        minLength: 1,
        maxLength: 5,
      }),
      phrases => {
        const { meals } = readText(
          `Sabah\n${phrases.map(parts => parts.join(' ')).join('')}\nAkşam\n${'1 süt\n'.repeat(12)}`,
        );
        const kept = meals
          .flatMap(({ notes, items }) => [
            ...notes,
            ...items.flatMap(item => [item.name, item.note]),
          ])
          .join(' ');
        const words = phrases.flatMap(
          ([, name, said]) =>
            `${name} ${said}`.match(
              /(?!ekmek|veya)\b[\p{L}]{5,}|çay|bal|elma/gu,
            ) ?? [],
        );

        expect(words.filter(word => !kept.includes(word))).toEqual([]);
      },
    ),
    { seed: SEED, numRuns: 300 },
  );
});

const REWRITES: Record<string, (text: string) => string> = {
  'upper case': text => text.toLocaleUpperCase('tr'),
  'lower case': text => text.toLocaleLowerCase('tr'),
  'lost accents': fold,
  'decomposed accents': text => text.normalize('NFD'),
  'Windows line ends and a byte order mark': text =>
    `\ufeff${text.replace(/\n/g, '\r\n')}`,
  'spaces at the ends of lines': text => text.replace(/\n/g, '  \n'),
  'no-break spaces': text => text.replace(/ /g, '\u00a0'),
};

const readOnce = remembering(readText);

function meaningOf(text: string) {
  const { meals, dayLimits } = readOnce(text);
  return {
    dayLimits,
    meals: meals.map(({ time, weekdays, items }) => [
      time,
      weekdays,
      sketch(items),
      items.map(item => item.foodId).join(),
    ]),
  };
}

it.each(Object.entries(REWRITES))('reads the same with %s', (_, rewrite) => {
  // Letter case is what tells a misread digit from a letter.
  for (const { name, text } of LABELLED_LISTS.filter(
    list => !list.name.startsWith('ocr'),
  ))
    expect({ name, ...meaningOf(rewrite(text)) }).toEqual({
      name,
      ...meaningOf(text),
    });
});

it.each([
  ['doubled', '\n \n'],
  ['lost', '\n'],
])(
  'loses no row, and adds none unflagged, when blank lines are %s',
  (_, lineEnd) => {
    const rowsOf = (text: string) =>
      readOnce(text).meals.flatMap(({ time, items }) =>
        items.map(({ group, count, name, flagged }) => ({
          flagged,
          row: [time, group, count, name].join(),
        })),
      );
    for (const { name, text } of LABELLED_LISTS) {
      const [before, after] = [
        rowsOf(text),
        rowsOf(text.replace(/\n+/g, lineEnd)),
      ];
      const lost = before.filter(
        ({ row }) => !after.some(other => other.row === row),
      );
      const added = after.filter(
        ({ row, flagged }) =>
          !flagged && !before.some(other => other.row === row),
      );

      expect({ name, lost, added }).toEqual({ name, lost: [], added: [] });
    }
  },
);
