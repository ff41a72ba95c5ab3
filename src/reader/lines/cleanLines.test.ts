import { outline } from '../../../test/readings';
import { readText } from '../readList';

const MEALS = [
  ['Sabah', '2 ince dilim ekmek', '30 g peynir', '5 zeytin'],
  ['Öğle', '90 g tavuk', '1 su bardağı yoğurt'],
  ['Akşam', '8 yemek kaşığı sebze yemeği', '1 kase çorba'],
];
const READING = [
  'Sabah: bread 2, meat 1, fat 1',
  'Öğle: meat 3, milk 1',
  'Akşam: vegetable 2, bread 1',
];
const PLAIN = MEALS.flat().join('\n');

it.each([
  'ü ',
  'l ',
  'o\t',
  '[ ] ',
  '    > ',
  '(N) ',
  '[N] ',
  'N - ',
  'N\t',
  '#N ',
  '00N ',
  'M.N ',
])('takes %j before each food for no amount', lead => {
  const lines = MEALS.flatMap(([name, ...foods], meal) => [
    name,
    ...foods.map(
      (food, at) =>
        lead.replace('M', `${meal + 1}`).replace('N', `${at + 1}`) + food,
    ),
  ]);

  expect(outline(readText(lines.join('\n')))).toEqual(READING);
});

it.each(['(N) ', 'N - ', 'N.', '...N... ', 'N\n'])(
  "takes %j for the count where the numbers don't count up",
  lead => {
    const text =
      'Sabah\n2 Ekmek\n1 Et\nÖğle\n3 Et\n1 Süt\nAkşam\n3 Sebze\n1 Ekmek'.replace(
        /(\d) /g,
        (_, count: string) => lead.replace('N', count),
      );

    expect(outline(readText(text))).toEqual([
      'Sabah: bread 2, meat 1',
      'Öğle: meat 3, milk 1',
      'Akşam: vegetable 3, bread 1',
    ]);
  },
);

it.each([
  '[12 Mar 2025 TIME] NAME: TEXT',
  'TIME:22 From NAME to Everyone:\nTEXT',
  'TIME NAME: TEXT',
  'NAME (TIME): TEXT',
  'NAME — Bugün TIME\nTEXT',
  'NAME\nTIME\nTEXT',
  '~NAME\nTEXT TIME ✓✓',
  'NAME · 2 saat önce\nTEXT\nBeğen Yanıtla',
  '12 Mar 2025 Çar, TIME tarihinde NAME <a@example.com> şunu yazdı:\nTEXT',
  'NAME: TEXT',
])('reads a chat stamped %j, without its replies', shape => {
  const messages = MEALS.flatMap(meal => [
    ['Dyt. Ad Soyad', meal.join('\n')],
    ['Örnek Danışan', 'yanına 2 poğaça alsam'],
  ]).map(([name = '', text = ''], at) =>
    shape
      .replace('NAME', name)
      .replace('TIME', `14:${10 + 3 * at}`)
      .replace('TEXT', text),
  );

  expect(outline(readText(messages.join('\n')))).toEqual(READING);
});

it.each([24, 31, 37, 43, 52])(
  'joins meals that a page broke at %i letters',
  width => {
    const text = MEALS.map(([name, ...foods]) => `${name}: ${foods.join(', ')}`)
      .join('\n')
      .replace(new RegExp(`(.{1,${width}})(?:\\s|$)`, 'g'), '$1\n');

    expect(outline(readText(text))).toEqual(READING);
  },
);

it.each([
  [
    'spaces around Turkish letters',
    PLAIN.replace(/[çğıöşüÖ]/g, ' $& ')
      .replace(/ +/g, ' ')
      .replace(/^ | $/gm, ''),
  ],
  [
    'UTF-8 read as Western',
    PLAIN.replace(/ğ/g, 'ÄŸ').replace(/ı/g, 'Ä±').replace(/ş/g, 'ÅŸ'),
  ],
  [
    "a web page's source",
    PLAIN.replace(/\n/g, '<br>').replace('Ö', '&Ouml;').replace(/ğ/g, '&#287;'),
  ],
  [
    'bullets with no line breaks',
    MEALS.map(meal => meal.join(' ✓ ')).join(' '),
  ],
  [
    'a page number inside a line',
    PLAIN.replace('su bardağı', 'su\nSayfa 1 / 2\nbardağı'),
  ],
  ['a struck-out amount', PLAIN.replace('90 g', '~120 g~ 90 g')],
  [
    'each amount under its food',
    PLAIN.replace(/^(\d.*(?:dilim|g|ğı|kase)) (.*)/gm, '$2\n$1'),
  ],
])('reads through %s', (_, text) => {
  expect(outline(readText(text))).toEqual(READING);
});

it("leaves out the groups of a form's empty boxes", () => {
  expect(
    outline(
      readText(
        'Sabah\n( 2 ) Ekmek  (   ) Süt  ( 1 ) Et\nAkşam\n(   ) Ekmek  ( ½ ) Süt  ( 3 ) Et',
      ),
    ),
  ).toEqual(['Sabah: bread 2, meat 1', 'Akşam: milk 0.5, meat 3']);
});

it('flags a bar that may be a misread 1', () => {
  expect(outline(readText(PLAIN.replace('1 kase', '| kase')))[2]).toBe(
    'Akşam: vegetable 2, bread 1 !doubtfulNumber',
  );
});

it('keeps, flagged, a meal that someone else adds to a chat', () => {
  expect(
    outline(
      readText(
        '[09:15] Dyt: Sabah 2 ekmek, 1 et\n[09:16] Dyt: Öğle 3 et\n[09:31] Asistan: Akşam 2 sebze',
      ),
    )[2],
  ).toBe('Akşam: vegetable 2 !unclearPlace');
});

it("takes no meal's odd time for a message's", () => {
  expect(
    outline(readText('Sahur 04:52\n2 ekmek, 1 et\nİftar 19:07\n3 et')),
  ).toEqual(['Sahur 04:52: bread 2, meat 1', 'İftar 19:07: meat 3']);
});

it('takes a question in a chat for the heading of its answer', () => {
  expect(
    outline(
      readText(
        'Siz (09:02): Sabah?\nDyt (09:10): 2 ekmek, 1 et\nSiz (09:11): Peki akşam\nDyt (09:12): 3 et',
      ),
    ),
  ).toEqual(['Sabah: bread 2, meat 1', 'akşam: meat 3']);
});
