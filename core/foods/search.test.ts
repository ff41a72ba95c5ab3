import { LANGUAGES } from '../schemas/basics.schema';

import { searchFoods } from './search';

describe.each(LANGUAGES)('with the app in %s', language => {
  const ids = (query: string) =>
    searchFoods(query, language).map(food => food.id);

  test.each([
    ['ispanak', 'ispanak'],
    ['INCIR', 'incir-taze'],
    ['İNCİR', 'incir-taze'],
    [' cilek ', 'cilek'],
    ['elma', 'elma'],
    ['apple', 'elma'],
    ['egg', 'yumurta'],
    ['YOĞURT', 'yogurt'],
    ['pilav bulgur', 'bulgur-pilavi'],
    ['zeytin yağı', 'zeytinyagi'],
    ['kurufasulye', 'kuru-fasulye'],
    ['strawberries', 'cilek'],
    ['eggplant', 'patlican'],
  ])('"%s" finds %s first', (query, id) => {
    expect(ids(query)[0]).toBe(id);
  });

  test('a word is found with its Turkish ending', () => {
    expect(ids('ekmek')).toContain('cavdar-ekmegi');
    expect(ids('yogurt')).toContain('ev-yogurdu');
  });

  test.each(['zzz', '[a-z]+', 'constructor'])('"%s" finds nothing', query => {
    expect(ids(query)).toEqual([]);
  });
});

test('a group comes in Turkish alphabetical order', () => {
  const initials = searchFoods('', 'tr', 'vegetable').map(
    food => food.name.tr[0],
  );
  expect([...new Set(initials)].join('')).toBe('ABÇDEHIKMPRSŞTY');
});
