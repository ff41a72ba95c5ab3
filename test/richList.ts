import { item, list, meal } from './lists';

export const MARKUP = '<img src=x onerror=alert(1)>';

/** A weekly list with each thing that a list can hold, and a food named like markup. */
export const RICH_LIST = list(
  'rich',
  [
    meal(
      'weekday',
      '08:00',
      [
        item('ekmek', 'bread', 2, { name: '' }),
        item('peynir', 'meat', 1.5, { amountText: '45 g', note: 'az tuzlu' }),
        item('markup', 'fat', 1, {
          name: MARKUP,
          flagged: true,
          flagReason: 'unknownFood',
        }),
      ],
      { name: 'Kahvaltı', weekdays: [1, 2, 3, 4, 5], notes: ['Şekersiz çay'] },
    ),
    meal(
      'weekend',
      '10:00',
      [
        item('yumurta', 'meat', 2, {
          name: 'menemen',
          amountText: '1 tabak',
          dishId: 'menemen',
        }),
        item('domates', 'vegetable', 1, {
          name: 'menemen',
          amountText: '1 tabak',
          dishId: 'menemen',
        }),
      ],
      { name: 'Kahvaltı', weekdays: [6, 7] },
    ),
    meal(
      'ara',
      '16:00',
      [
        item('muz', 'fruit', 1, { foodId: 'muz', choiceId: 'choice' }),
        item('kefir', 'milk', 1, {
          foodId: 'kefir',
          choiceId: 'choice',
          option: 1,
        }),
        item('badem', 'fat', 1, {
          amountText: '5 adet',
          choiceId: 'choice',
          option: 1,
        }),
      ],
      { name: 'İkindi' },
    ),
    meal(
      'aksam',
      '19:00',
      [
        item('ayran', 'milk', 0.5, { foodId: 'ayran' }),
        item('tavuk', 'meat', 3, { amountText: '90 g', mealOption: 0 }),
        item('nohut', 'bread', 2, { amountText: '8 kaşık', mealOption: 1 }),
      ],
      { name: 'Akşam' },
    ),
  ],
  { dayLimits: { fat: 2 } },
);
