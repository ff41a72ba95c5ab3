import { formatDecimal } from '../helpers/decimal.helper';
import type { Language, PortionSize } from '../schemas/basics.schema';

import type { Food, Measure, Weight } from './foods';
import { BASIS_WORDS, unitName } from './units';

const OR = { tr: 'veya', en: 'or' };
const GLYPHS: Record<string, string> = {
  '1/4': '¼',
  '1/3': '⅓',
  '1/2': '½',
  '2/3': '⅔',
  '3/4': '¾',
};
/** Every quantity of the table, halved, is a whole number of these parts. */
const PARTS = 480;
/** Nobody cuts finer than eighths by eye. */
const FINEST_CUT = 8;

type Fraction = { whole: number; top: number; bottom: number };

function commonDivisor(a: number, b: number): number {
  return b === 0 ? a : commonDivisor(b, a % b);
}

function toFraction(quantity: number): Fraction {
  const parts = Math.round(quantity * PARTS);
  const rest = parts % PARTS;
  const divisor = commonDivisor(PARTS, rest);
  return {
    whole: (parts - rest) / PARTS,
    top: rest / divisor,
    bottom: PARTS / divisor,
  };
}

function suitsKitchen(quantity: number): boolean {
  const { whole, top, bottom } = toFraction(quantity);
  return (
    top === 0 ||
    `${top}/${bottom}` in GLYPHS ||
    (whole === 0 && top === 1 && bottom <= FINEST_CUT)
  );
}

function wordQuantity(quantity: number): string {
  const { whole, top, bottom } = toFraction(quantity);
  if (top === 0) return String(whole);
  const fraction = `${top}/${bottom}`;
  const glyph = GLYPHS[fraction];
  if (whole === 0) return glyph ?? fraction;
  return glyph ? `${whole}${glyph}` : `${whole} + ${fraction}`;
}

function wordMeasure(measure: Measure, language: Language): string {
  const { quantity, upTo, unit, basis } = measure;
  const range = [...new Set([quantity, upTo])].map(wordQuantity).join('–');
  const text = `${range} ${unitName(unit, upTo, language)}`;
  return basis ? `${text}, ${BASIS_WORDS[basis][language]}` : text;
}

function wordWeight(weight: Weight, count: number, language: Language): string {
  const text = `${formatDecimal(weight.value * count, language)} ${weight.unit}`;
  if (!weight.basis) return text;
  const basis = BASIS_WORDS[weight.basis][language];
  return language === 'tr' ? `${basis} ${text}` : `${text} ${basis}`;
}

/**
 * So many exchanges of a food, in words: "1½ su bardağı (300 g) veya 6 yemek kaşığı".
 * Nothing is rounded: a measure that scales to an odd fraction gives way to the weight.
 */
export function amountOf(
  food: Food,
  count: number,
  size: PortionSize,
  language: Language,
): string {
  const { measures, weight } = food.portions[size];
  const [first, ...others] = measures
    .map(measure => ({
      ...measure,
      quantity: measure.quantity * count,
      upTo: measure.upTo * count,
    }))
    .filter(measure => !weight || suitsKitchen(measure.quantity))
    .map(measure => wordMeasure(measure, language));
  const weighed = weight && wordWeight(weight, count, language);
  const main = first && weighed ? `${first} (${weighed})` : (first ?? weighed);
  return [main, ...others].join(` ${OR[language]} `);
}
