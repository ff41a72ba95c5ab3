export const tables = {
  title: 'Exchange tables',
  pick: 'Choose a food',
  search: 'Search foods',
  groups: 'Food group',
  found: 'Results: {{total}}',
  oneExchange: '1 exchange',
  exchanges: '{{total}} exchanges',
  showAll: 'Show all',
  noFood: 'No food found',
  noFoodHint: 'Check the spelling, or try a shorter word.',
  noFoodInGroup:
    'Only the {{group}} group is searched here. Check the spelling, or try another food.',
  starLegend: '* Raises blood sugar fast: 1 portion a day.',
  discouraged: 'Usually advised against',
  footnote:
    'Weights are of the part you eat. Your dietitian’s amounts come first.',
  size: {
    label: 'Portion size',
    classic: 'Classic portions',
    current: 'Larger portions',
    check: '{{size}}: one exchange of banana is {{grams}} g.',
    ofList: '{{size}}, as on the list: one exchange of banana is {{grams}} g.',
  },
  rules: {
    title: 'Rules',
    unreviewed:
      'No dietitian has reviewed these tables. They were compiled from copies of Turkish exchange lists.',
    exchange: {
      title: 'What an exchange is',
      points: [
        'Foods fall into six groups: meat, milk, vegetable, fruit, bread and fat.',
        'One exchange is a set amount of a food. Within a group, each exchange gives about the same energy and nutrients, so one can stand in for another.',
        'Swap only within a group, and keep the count.',
        'Cheese and eggs count as meat. Legumes, potato, peas, corn and soups count as bread. Olives, nuts and avocado count as fat.',
        'Soups, pilafs and dishes cooked in oil usually hold about one fat exchange too.',
        'Lists come in two portion sizes, which differ most in fruit. Denk uses the size of your list.',
      ],
    },
    stars: {
      title: 'Starred fruit',
      points: [
        'A star (*) marks fruit that dietitians’ lists limit because it can raise blood sugar fast: banana, fig, grapes, mulberry, melon, watermelon, dried fruit and juice.',
        'Together they are limited to 1 portion, that is one exchange, a day. Two halves make one portion.',
        'A fruit with no star still counts. For some, such as mango and persimmon, the sources say nothing either way: ask your dietitian.',
      ],
    },
    measures: {
      title: 'Measures',
      points: [
        'A glass holds 200 ml, and a tea glass 100 ml.',
        'A tablespoon holds 15 ml, and a teaspoon (tatlı kaşığı) 5 ml.',
        'A ladle holds 125 ml, and a small bowl 150–180 ml.',
        'A thin slice of bread weighs 25–30 g.',
        'A matchbox-sized piece of cheese weighs 30 g, and so does a meatball-sized piece of cooked meat.',
        'Weights leave out peel, stones, shells and bones. Sizes vary, so go by the weight when in doubt.',
      ],
    },
    free: {
      title: 'Free foods',
      points: [
        'Lettuce, rocket, cress, parsley, dill and mint are not counted.',
        'Nor are unsweetened tea and linden tea.',
      ],
    },
    habits: {
      title: 'What lists commonly advise',
      points: [
        'Eat every meal on your list, at about the same times each day.',
        'Keep to the amounts. Eating less can make blood sugar fall too low.',
        'Drink 8–10 glasses of water a day.',
        'Prefer wholegrain bread and bulgur to white bread and rice.',
        'Choose whole fruit over juice, and have it with milk or yogurt.',
        'Grapefruit can interact with some medicines: ask your doctor.',
        'Have legumes several days a week, and fish once or twice.',
        'Grill, boil or steam rather than fry, and use olive oil in place of solid fats.',
        'Go easy on processed meat, offal, sweets, pastries and sugary drinks, and avoid alcohol.',
        'Keep salt under 5 g a day.',
        'Eat slowly, and move regularly.',
      ],
    },
    sources: {
      title: 'Sources',
      points: [
        'Classic portions and stars: a six-group dietitian’s list, as transcribed in the DiyetDegisim project.',
        'Larger portions: the exchange lists of Ayba Derslik, Diyet Asistanı, Chia and NutriBase, and a copy of Kayseri City Hospital’s diabetes education list.',
        'Foods that no list gives were worked out from TürKomp and USDA nutrient data. A fruit that the classic list lacks takes 70% of its larger portion.',
        'Measures and general notes: these lists, Türkiye Beslenme Rehberi (TÜBER) 2022, and patient education pages and press articles.',
      ],
    },
  },
};
