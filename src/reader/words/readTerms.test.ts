import { FOODS } from '../../../core/foods/foods';
import { fold } from '../../../core/helpers/text.helper';
import { GROUPS } from '../../../core/schemas/basics.schema';
import { SALAD_VEGETABLES } from '../vocabulary/freeFoods';
import {
  RULES_OF_THUMB,
  UNEVEN_FOODS,
  WEIGHED_DRY,
} from '../vocabulary/measures';
import { namesIn } from '../vocabulary/names';

import { allEntries } from './meanings';
import { readTerms } from './readTerms';

const termsOf = (text: string) => readTerms({ text, doubts: [] });

it.each([
  ['1,5', 1.5],
  ['1.5', 1.5],
  ['1½', 1.5],
  ['1 1/2', 1.5],
  ['bir buçuk', 1.5],
  ['birbuçuk', 1.5],
  ['3/4', 0.75],
  ['çeyrek', 0.25],
  ['on iki', 12],
  ['onbeş', 15],
  ['yüz elli', 150],
  ['iki yüz', 200],
  ['4 yarım', 2],
  ['1.200', 1200],
  ['two', 2],
  ['l2', 12],
  ['9O', 90],
  ['O,5', 0.5],
])('reads %s as the one number %d', (text, value) => {
  expect(termsOf(text)).toMatchObject([
    { kind: 'number', value, doubtful: false },
  ]);
});

it.each(['2-3', '2 – 3', '2 ila 3', '2 veya 3', 'iki üç'])(
  'reads %s as a range',
  text => {
    expect(termsOf(text)).toMatchObject([{ value: 2, upTo: { value: 3 } }]);
  },
);

it.each([
  ['1S g', 15],
  ['Sadet', 5],
])('doubts the digit that it finds in %s', (text, value) => {
  expect(termsOf(text)[0]).toMatchObject({ value, doubtful: true });
});

it.each([
  ['ekmeğinden', ['ekmek']],
  ['YOĞURDU', ['yogurt']],
  ['y.kaşığı', ['y kasigi']],
  ['subardağı', ['su bardagi']],
  ['dilimekmek', ['dilim', 'ekmek']],
  ['ekrnek', ['ekmek']],
  ['kiigiik', ['kucuk']],
  ['AK$AM', ['aksam']],
  ['yu murta', ['yumurta']],
  ['1zgara', ['izgara']],
  ['ekmek1', ['ekmek', '1']],
  ['yoðurt', ['yogurt']],
  ['lyumurta', ['1', 'yumurta']],
  ['strawberries', ['strawberry']],
  ['çorba ka ş ı ğ ı', ['corba kasigi']],
  ['tatlı ka ı ı zeytinya ı', ['tatli kasigi', 'zeytinyagi']],
  ['su barda?? yo?urt', ['su bardagi', 'yogurt']],
  ['s\ufffdt', ['sut']],
  ['c¸avdar ekmeg˘i', ['cavdar ekmegi']],
  ['\u041c\u0435\u0443v\u0435', ['meyve']],
  ['5ebze', ['sebze']],
  ['ARA I', ['ara', 'i']],
  ['Meat & alternatives', ['meat and alternative']],
])('finds the words of %s', (text, words) => {
  expect(termsOf(text).map(term => term.text)).toEqual(words);
});

it.each([
  ['yumrta', 'yumurta'],
  ['zytin', 'zeytin'],
  ['pynr', 'peynir'],
  ['çeyrk simit', 'ceyrek'],
])('guesses at the typo in "%s", and says so', (written, text) => {
  expect(termsOf(written)[0]).toMatchObject({ text, doubtful: true });
});

it.each(['kalanını dolapta sakla', 'nothing but rest'])(
  'finds no food in "%s"',
  text => {
    expect(termsOf(text).map(term => term.kind)).not.toContain('food');
  },
);

it.each([
  ['yemeyin', 'not'],
  ['almıyoruz', 'not'],
  ['yiyebilirsiniz', 'verb'],
  ['sevmiyorsanız', 'instead'],
  ['kıymalı', 'ingredient'],
  ['ekmeksiz', 'filler'],
  ['yarım yağlı', 'filler'],
])('tells from its ending that %s is "%s"', (text, kind) => {
  expect(termsOf(text)).toMatchObject([{ kind }]);
});

describe('the vocabulary', () => {
  it('measures only foods and groups that exist', () => {
    const known = new Set<string>([...FOODS.map(food => food.id), ...GROUPS]);
    const named = [
      SALAD_VEGETABLES,
      UNEVEN_FOODS,
      WEIGHED_DRY,
      ...RULES_OF_THUMB.map(rule => rule.foods),
    ].flatMap(namesIn);

    expect(named.filter(id => !known.has(id))).toEqual([]);
  });

  it('gives no name two kinds of meaning', () => {
    const kinds = new Map<string, Set<string>>();
    for (const [names, { kind }] of allEntries())
      for (const name of namesIn(fold(names)))
        kinds.set(name, new Set(kinds.get(name)).add(kind));

    expect(
      [...kinds].filter(([name, found]) => !name || found.size > 1),
    ).toEqual([]);
  });
});
