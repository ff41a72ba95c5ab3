import { dishAt, lunch, pasted } from '../../../test/drafts';
import { readText } from '../../reader/readList';
import type { Draft, DraftMeal, DraftRow } from '../../types/draft.type';

import { addRow, changeMeal, confirmTime, setDays, shareMenu } from './meals';
import { draftOf } from './open';
import { locate, pagesOf } from './outline';
import { firstProblem, nextFlag } from './problems';
import {
  changeRows,
  confirmDish,
  keepAsNote,
  newRow,
  removeRows,
} from './rows';

const DRAFT = lunch('1 küçük elma');
const MEAL = DRAFT.meals[0]!;

const withRow = (fields: Partial<DraftRow>): Draft =>
  changeRows(DRAFT, dishAt(DRAFT), () => fields);
const withMeal = (fields: Partial<DraftMeal>): Draft =>
  changeMeal(DRAFT, MEAL.id, () => fields);
const withRows = (length: number): Draft =>
  withMeal({ rows: Array.from({ length }, () => newRow({ group: 'fat' })) });
const withMeals = (length: number): Draft => ({
  ...DRAFT,
  meals: Array.from({ length }, () => lunch('1 küçük elma').meals[0]!),
});

test.each(['1,5', '1.5', ' 2 ', ',5', '30'])(
  'a count of "%s" can be saved',
  count => {
    expect(firstProblem(withRow({ count }))).toBeNull();
  },
);

test.each(['', '0', '0,0', '-1', '1,3', '30,5', '1e1', 'iki'])(
  'a count of "%s" leads to its row',
  count => {
    expect(firstProblem(withRow({ count }))).toEqual({
      kind: 'count',
      id: dishAt(DRAFT)[0].id,
    });
  },
);

test.each([
  ['time', withMeal({ time: '24:00' })],
  ['name', withMeal({ name: '  ' })],
  ['tooLong', withRow({ name: 'a'.repeat(501) })],
  ['tooLong', withMeal({ notes: [{ id: 'note', text: 'a'.repeat(501) }] })],
  ['limit', { ...DRAFT, limits: { ...DRAFT.limits, fat: '1,2' } }],
  ['noRows', removeRows(DRAFT, dishAt(DRAFT))],
  ['tooManyMeals', withMeals(13)],
  ['tooManyItems', withRows(1001)],
])('%s blocks Save', (kind, draft) => {
  expect(firstProblem(draft)?.kind).toBe(kind);
});

test('a list at the limits, or with a row left blank, can be saved', () => {
  const drafts = [
    withMeals(12),
    withRows(1000),
    withRow({ name: 'a'.repeat(500) }),
    addRow(DRAFT, MEAL.id, newRow()),
  ];
  expect(drafts.map(firstProblem)).toEqual([null, null, null, null]);
});

test('a row with no group blocks Save until it is kept as a note', () => {
  const draft = lunch('1 küçük elma', '2 adet zırvana');
  expect(firstProblem(draft)?.kind).toBe('group');
  expect(firstProblem(keepAsNote(draft, dishAt(draft, 1)))).toBeNull();
});

test('a day with no menu blocks Save until it takes another’s', () => {
  const draft = setDays(DRAFT, MEAL.id, [1, 2, 3, 4, 5, 6]);
  expect(firstProblem(draft)).toMatchObject({ kind: 'emptyDay', day: 7 });
  expect(shareMenu(draft, 6, 7)).toEqual(DRAFT);
});

test('the next flag is the one below, even after a confirmation, and then the first again', () => {
  const draft = pasted(
    'Sabah\nBeyaz peynir\n1 yumurta\nÖğle\nYoğurt\nBulgur pilavı\n90 g tavuk\n5 adet zeytin',
  );
  const [first, , second, third] = [0, 1, 2, 3].map(
    index => dishAt(draft, index)[0].id,
  );
  expect(nextFlag(draft, undefined)).toBe(first);
  expect(nextFlag(confirmDish(draft, dishAt(draft, 2)), second)).toBe(third);
  expect(nextFlag(draft, third)).toBe(first);
});

test('a row of a long day is found on its page', () => {
  const draft = withRows(1000);
  expect(locate(draft, dishAt(draft, 999)[0].id, 3)).toEqual({
    day: 3,
    page: pagesOf(draft.meals).length - 1,
  });
});

test('a suggested time that is kept for one day is kept for the week', () => {
  const day = 'Sabah\n1 yumurta\nÖğle 12:00\n90 g tavuk';
  const reading = readText(`Pazartesi\n${day}\nSalı\n${day.replace('1', '2')}`);
  const draft = draftOf(
    { kind: 'reading', reading, source: 'photo', pages: 1 },
    'en',
  );
  const { id } = draft.meals[0]!;
  expect(draft.meals.filter(meal => meal.timeFlagged)).toHaveLength(2);
  expect(nextFlag(draft, undefined)).toBe(id);
  expect(nextFlag(confirmTime(draft, id), id)).toBeUndefined();
});
