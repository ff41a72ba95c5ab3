import { formatDecimal } from '../../core/helpers/decimal.helper';
import type { Total } from '../../core/rules/menu';
import type { Language } from '../../core/schemas/basics.schema';

/** Eaten over allowed: "1,5 / 3". */
export function formatTotal(
  { eaten, allowed }: Total,
  language: Language,
): string {
  return `${formatDecimal(eaten, language)} / ${formatDecimal(allowed, language)}`;
}
