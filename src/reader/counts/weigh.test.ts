import { mealOf, sketch } from '../../../test/readings';

const read = (line: string): string => sketch(mealOf(line).items);

it.each([
  ['1 ve 1/2 dilim ekmek', 'bread 1.5'],
  ['1+1/2 su bardağı süt', 'milk 1.5'],
  ['Yumurta 1 + 1/2 dilim ekmek', 'meat 1, bread 0.5'],
  ['a cup and a half of milk', 'milk 1.5'],
  ['4 adet yarım ceviz', 'fat 1'],
  ['120.gr tavuk', 'meat 4'],
  ['3 şiş köfte (toplam 90 gr)', 'meat 3'],
  ['150 g barbunya balığı', 'meat 4.5'],
  ['4 yk tatlı lor', 'meat 1'],
  ['8 yk ıspanak kavurma', 'vegetable 2'],
  ['8 yk zy. pırasa', 'vegetable 2'],
  ['1/8 böreklik yufka', 'bread 1'],
  ['4 tepeleme yk yeşil mercimek', 'bread 2'],
  ['5 adet diyet tuzlu bisküvi', 'bread 1'],
  ['10 erik', 'fruit 1'],
  ["Yoğurt '/2 su bardağı", 'milk 0.5'],
  ['Sebze yem. 8 yemek kaşığı', 'vegetable 2'],
  ['1 orta boy meyve', 'fruit 1'],
  ['1 adet 3 yumurtalı omlet', 'meat 3'],
  ['bir çift ceviz', 'fat 1'],
  ['5 tahıllı 1 dilim ekmek', 'bread 1'],
  ['1\\2 bardak süt', 'milk 0.5'],
  ['1/3 pint milk', 'milk 1'],
  ['one hundred and twenty grams chicken', 'meat 4'],
  ['1 large egg', 'meat 1'],
  ['2 starchy portions', 'bread 2'],
])('counts "%s" without a doubt', (line, reading) => {
  expect(read(line)).toBe(reading);
});

it.each([
  ['30 gramlık 3 köfte', 'meat 3 !countMismatch'],
  ['150 g çiğ tavuk', 'meat 5 !guessedUnit'],
  ['8 yk mercimek yemeği', 'bread 4 !guessedUnit'],
  ['1 kaşık zeytinyağı', 'fat 3 !guessedUnit'],
  ['4 bisküvi', 'bread 1 !guessedFood'],
  ['4 pötibör bisküvi', 'bread 1 !guessedFood'],
  ['1 orta boy elma', 'fruit 1 !guessedUnit'],
  ['1 sül', 'milk 1 !guessedFood'],
  ['Z sebze', 'vegetable 2 !doubtfulNumber'],
  ['4 yk çiğ pirinç', 'bread 2 !guessedUnit'],
  ['30 g kabuklu ceviz', 'fat 4 !guessedFood'],
  ['1 konserve şeftali', 'fruit 1 !guessedFood'],
  ['1 tabak biber yemeği', 'vegetable 2 !guessedUnit'],
  ["4'te 1 simit", 'bread 1 !doubtfulNumber'],
  ['1 kase (6 yk) yoğurt', 'milk 1 !countMismatch'],
  ['1 porsiyon zeytinyağlı sebze', 'vegetable 1 !guessedUnit'],
  ['yemek kaşığı bulgur pilav1', 'bread 0.5 !doubtfulNumber'],
  ['5 erik', 'fruit 0.5 !guessedFood'],
  ['1 sucuklu yumurta', 'meat 1 !guessedFood'],
  ['bir buçk dilim ekmek', 'bread 1.5 !doubtfulNumber'],
  ['1, 5 bardak süt', 'milk 1.5 !doubtfulNumber'],
  ['2 ile 3 dilim ekmek', 'bread 2 !range | bread 3'],
])('flags the guess in "%s"', (line, reading) => {
  expect(read(line)).toBe(reading);
});

it.each([
  ['2 kıymalı kabak dolması', 'bread meat vegetable'],
  ['2 zeytinyağlı biber dolması', 'bread fat vegetable'],
  ['1 çiğ köfte dürüm', 'bread fat'],
  ['1 tantuni dürüm', 'bread fat meat'],
  ['1 patatesli gözleme', 'bread fat'],
  ['1 tam buğday tost', 'bread meat'],
  ['8 yk etsiz musakka', 'fat vegetable'],
  ['1 sebzeli omlet', 'fat meat'],
  ['1 tabak yoğurtlu mantı', 'bread meat milk'],
  ['2 dilim yumurtalı ekmek', 'bread meat'],
  ['4 kestane kebap', 'bread'],
])('finds the groups of "%s", and flags each', (line, groups) => {
  const { items } = mealOf(line);

  expect(items.map(item => item.group).sort()).toEqual(groups.split(' '));
  expect(items.filter(item => !item.flagReason)).toEqual([]);
});
