/**
 * Lower case without accents, so that "YOĞURT" and "yogurt" compare equal.
 * Hermes has no reliable Turkish casing, so every kind of i is folded by hand.
 */
export function fold(text: string): string {
  if (/^[ -~]*$/.test(text)) return text.toLowerCase();
  return text
    .replace(/[İIı]/g, 'i')
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}
