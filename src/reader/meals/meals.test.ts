import { mealOf, outline, sketch } from '../../../test/readings';
import { readText } from '../readList';

it.each([
  ['Seçenek 1\n1 et\n2 ekmek\nSeçenek 2\n1 süt', 'meat 1, bread 2 || milk 1'],
  [
    '1 yağ\n1. seçenek: 1 et\n2. seçenek: 1 süt\nYanında 1 meyve',
    'fat 1; meat 1 || milk 1; fruit 1',
  ],
  ['1 et\n2 ekmek\nVEYA\n1 süt\n1 meyve', 'meat 1, bread 2 || milk 1, fruit 1'],
  ['1 yumurta\nveya\n60 g peynir\n2 ekmek', 'meat 1 | meat 2, bread 2'],
  ['2 ekmek\n1 meyve\nya da 1 süt', 'bread 2, fruit 1 | milk 1'],
  [
    '2 ekmek\nAşağıdakilerden biri:\n3 köfte\n1 süt',
    'bread 2, meat 3 | milk 1',
  ],
  ['Evde: 1 et + 1 ekmek\nDışarıda: 1 süt', 'meat 1, bread 1 || milk 1'],
])('sorts %j into options', (lines, expected) => {
  expect(sketch(mealOf(lines).items)).toBe(expected);
});

it.each([
  ['Akşam: öğle yemeğinin aynısı', 'Akşam: meat 3, bread 2'],
  ['Akşam öğle gibi + 1 süt', 'Akşam: meat 3, bread 2, milk 1'],
  ['Akşam: öğle ile aynı, ekmek hariç', 'Akşam: meat 3 !unclearPlace'],
  ['Akşam: aynı', 'Akşam: meat 3, bread 2'],
  [
    'Akşam\n1 süt\nGerisi öğle gibi',
    'Akşam: meat 3 !unclearPlace, bread 2 !unclearPlace, milk 1',
  ],
  ['Akşam: kahvaltı gibi', 'Akşam: null 1 !unknownFood'],
])('fills in %j', (line, expected) => {
  expect(outline(readText(`Öğle: 3 köfte, 2 dilim ekmek\n${line}`))[1]).toBe(
    expected,
  );
});

it('puts the second meal of a shared heading in its place in the day', () => {
  expect(
    outline(readText('Öğle ve akşam: 2 et\nİkindi: 1 meyve\nGece: 1 süt')),
  ).toEqual([
    'Öğle: meat 2',
    'İkindi: fruit 1',
    'akşam: meat 2',
    'Gece: milk 1',
  ]);
});

it('never gives two lunches: a second is an option, or goes on with the first', () => {
  expect(outline(readText('Öğle\n2 et\nÖğle\n3 et'))).toEqual([
    'Öğle: meat 2 || meat 3 !unclearOptions',
  ]);
  expect(outline(readText('Öğle\n2 et\nÖğle (devam)\n1 et'))).toEqual([
    'Öğle: meat 2, meat 1',
  ]);
});

it('keeps a heading with only free foods as a note on its neighbour', () => {
  const { meals } = readText(
    'Uyanınca: 1 bardak su\nSabah: 1 et\nAra öğün\nYeşil çay\nÖğle: 2 et',
  );

  expect(meals.map(meal => meal.notes)).toEqual([
    ['Uyanınca: 1 bardak su', 'Ara öğün: Yeşil çay'],
    [],
  ]);
});

it('keeps advice between two meals as notes, and leaves out the tables after the last', () => {
  const list = readText(
    'Sabah\n1 et\nÖneriler\nYavaş yiyin\nAkşam\n2 et\nEKMEK DEĞİŞİMİ\nPilav 2 yemek kaşığı',
  );

  expect(outline(list)).toEqual(['Sabah: meat 1', 'Akşam: meat 2']);
  expect(list.meals.map(meal => meal.notes)).toEqual([
    ['Öneriler', 'Yavaş yiyin'],
    [],
  ]);
});

it('flags a meal that has the same food twice', () => {
  expect(sketch(mealOf('2 dilim ekmek\n1 dilim ekmek').items)).toBe(
    'bread 2 !unclearOptions, bread 1 !unclearOptions',
  );
});

it('gives the snacks listed after dinner to each snack that has none', () => {
  expect(
    outline(
      readText(
        'Sabah: 1 et\nAra öğün\nAkşam: 2 et\nAra öğün seçenekleri\n1 meyve\n1 süt',
      ),
    ),
  ).toEqual(['Sabah: meat 1', 'Ara öğün: fruit 1 | milk 1', 'Akşam: meat 2']);
});

it.each([
  'ZEYNEP KARAKURT',
  'Nazlıhan Karakurt',
  'Tip 2 şeker hastalığı, KBY evre 3',
  'HbA1c 8,2',
  'Örnek Cad. No: 12',
])('keeps %j out of a meal, though no header has it', line => {
  expect(mealOf(`1 yumurta\n${line}`)).toMatchObject({
    notes: [],
    items: [{ name: 'yumurta', note: '' }],
  });
});

it.each([
  'Diyabetik reçel ve çikolata önerilmez',
  'Diyabet ürünlerini tüketmeyin',
])('keeps the advice %j, which names no diagnosis', line => {
  const { meals } = readText(
    `Diyabetik ürünler önerilmez\nSabah\n1 yumurta\n${line}`,
  );

  expect(meals[0]?.notes).toEqual([line]);
});
