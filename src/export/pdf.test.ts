import { keptDates } from '../../core/rules/copy';
import { isRecorded, menuOn } from '../../core/rules/menu';
import type { RowRecord } from '../../core/schemas/day.schema';
import { rowOf, TODAY } from '../../test/intents';
import { item, list, LIST_A, meal } from '../../test/lists';
import { MARKUP, RICH_LIST } from '../../test/richList';
import { createTranslator, loadAllTexts, speak } from '../i18n/translator';

import { listPdf } from './listPdf';
import { missedMeals } from './visit';
import { visitPdf } from './visitPdf';

const translator = createTranslator();
const wording = { t: translator.t, language: 'en' } as const;
beforeAll(async () => {
  await speak(translator, 'en');
  await loadAllTexts(translator);
});

function textOf(page: string): string {
  return page.replace(/<head>.*<\/head>|<[^>]*>/gs, ' ').replace(/\s+/g, ' ');
}

function eaten(itemId: string, swappedTo?: string, plan = LIST_A): RowRecord {
  const row = rowOf(plan, itemId);
  const swap = swappedTo
    ? {
        id: 'swap',
        parts: [{ foodId: swappedTo, count: row.count }],
        undone: false,
      }
    : null;
  return { ...row, eaten: true, swap };
}

/** The records of today, of yesterday, and so on back. */
function history(records: RowRecord[][], plan = LIST_A) {
  return keptDates(TODAY).map((date, back) => {
    const day = { rows: records[back] ?? [], picks: [] };
    return { date, menu: menuOn(plan, date, day), recorded: isRecorded(day) };
  });
}

describe('the list', () => {
  test.each([
    'Monday, Tuesday, Wednesday, Thursday, Friday Daily exchanges Meat Milk Vegetable Fruit Bread Fat 4.5 0.5 0 1 2 2',
    'Saturday, Sunday Daily exchanges Meat Milk Vegetable Fruit Bread Fat 5 0.5 1 1 0 2',
    'Kahvaltı 08:00 Wholemeal bread Or another food of this group 2 thin slices (50 g) Bread ×2',
    'peynir az tuzlu 45 g Meat ×1.5',
    'Şekersiz çay',
    'Kahvaltı 10:00 menemen 1 tabak Meat ×2, Vegetable ×1 İkindi',
    'muz * 1 small (50 g) Fruit ×1 or kefir 1 glass (200 ml) Milk ×1 + badem 5 adet Fat ×1',
    'Milk ×0.5 Option 1 tavuk 90 g Meat ×3 Or option 2 nohut 8 kaşık Bread ×2',
    'Denk is not a medical device',
  ])('prints "%s"', line => {
    expect(textOf(listPdf(RICH_LIST, TODAY, wording))).toContain(line);
  });
});

describe('the visit', () => {
  const days = history([
    [eaten('peynir')],
    [eaten('ekmek'), eaten('bulgur', 'makarna'), eaten('elma')],
    [{ ...eaten('elma', 'kivi'), eaten: false }],
    [eaten('bulgur', 'makarna'), { ...eaten('armut', 'kivi'), eaten: false }],
  ]);

  test('leaves today and unrecorded days out of its figures', () => {
    const text = textOf(visitPdf(days, TODAY, wording));
    expect(text).toContain('Days counted: 2 of 30');
    expect(text).toContain('Meat 0 / 1 2 0 0');
    expect(text).toContain('Bread 2 / 3 1 1 0');
    expect(text).toContain('8 Mar Not recorded');
  });

  test('ranks meals with no tick, and only the swaps that were eaten', () => {
    const text = textOf(visitPdf(days, TODAY, wording));
    expect(text).toContain('Akşam 19:00 Days: 2 of 2 Sabah 08:00 Days: 1 of 2');
    expect(text).toContain('Pasta Instead of bulgur pilavı 2 times');
    expect(text).not.toMatch(/Öğle|Kiwi/);
  });

  test('gives no average before a recorded day is over', () => {
    expect(
      textOf(visitPdf(history([[eaten('ekmek')]]), TODAY, wording)),
    ).not.toMatch(/Daily average|NaN/);
  });

  test('tells two snacks of one name apart, and skips a day whose list was replaced', () => {
    const snacks = list('snacks', [
      meal('first', '10:00', [item('a', 'fruit', 1)], { name: 'Ara' }),
      meal('second', '16:00', [item('b', 'fruit', 1)], { name: 'Ara' }),
    ]);
    const both = history(
      [[eaten('a', undefined, snacks)], [eaten('ekmek')]],
      snacks,
    ).slice(0, 2);
    expect(missedMeals(both)).toEqual([
      { name: 'Ara', time: '16:00', missed: 1, served: 1 },
    ]);
  });
});

test('what the user wrote stays text in both', () => {
  const row = item('row', 'fruit', 1, {
    name: MARKUP,
    amountText: MARKUP,
    note: MARKUP,
  });
  const plan = list('markup', [
    meal('one', '08:00', [row], { notes: [MARKUP] }),
    meal('two', '09:00', [item('other', 'fat', 1)], { name: MARKUP }),
  ]);
  const pages =
    listPdf(plan, TODAY, wording) +
    visitPdf(history([[], [eaten('row', 'kivi', plan)]], plan), TODAY, wording);
  expect(pages).not.toContain('<img');
  expect(pages.match(/&lt;img/g)).toHaveLength(7);
});
