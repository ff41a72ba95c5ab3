import { COUNT_STEP } from '../limits';
import type { Language } from '../schemas/basics.schema';

/** Reads "1,5" and "1.5" alike. Anything that is not one plain number is null. */
export function parseDecimal(text: string): number | null {
  const plain = text.trim().replace(',', '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : null;
}

export function roundToStep(count: number): number {
  return Math.round(count / COUNT_STEP) * COUNT_STEP;
}

export function sumOf<T>(
  list: readonly T[],
  value: (entry: T) => number,
): number {
  return list.reduce((total, entry) => total + value(entry), 0);
}

/** "1,5" in Turkish and "1.5" in English, never with a thousands mark. */
export function formatDecimal(value: number, language: Language): string {
  return language === 'tr' ? String(value).replace('.', ',') : String(value);
}
