import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDecimal } from '../../../core/helpers/decimal.helper';
import type { Language } from '../../../core/schemas/basics.schema';
import type { Exchanges, FoodLine } from '../../helpers/foodLines.helper';
import { useLanguage } from '../../hooks/useLanguage';
import { AppText } from '../AppText';
import { Box } from '../Box';

function wordExchanges(
  { group, count }: Exchanges,
  t: TFunction,
  language: Language,
): string {
  return `${t(`common.group.${group}`)} ×${formatDecimal(count, language)}`;
}

/** "Bread ×2 · 2 ince dilim" */
export function wordMeasure(
  { exchanges, amount }: FoodLine,
  t: TFunction,
  language: Language,
): string {
  const counts = exchanges.map(part => wordExchanges(part, t, language));
  return [counts.join(' + '), amount].filter(Boolean).join(' · ');
}

/** After "Fat ×1", a "5" alone would read as another count of exchanges. */
const BARE_NUMBER = /^[\d\s.,/½¼¾–-]+$/;

type Props = { lines: FoodLine[]; light?: boolean };

export function FoodLines({ lines, light }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  return lines.map(({ name, starred, exchanges, amount }, position) => (
    <Box key={position}>
      <AppText variant={light ? 'body' : 'strong'}>
        {name}
        {starred && (
          <AppText weight="bold" tone="bread">
            {'\u00a0*'}
          </AppText>
        )}
      </AppText>
      <AppText variant="caption">
        {exchanges.map((part, index) => (
          <AppText
            key={index}
            variant="caption"
            weight="bold"
            tone={part.group}
          >
            {index > 0 && ' + '}
            {wordExchanges(part, t, language)}
          </AppText>
        ))}
        {amount && ` · ${amount}`}
        {BARE_NUMBER.test(amount) && ` ${name}`}
      </AppText>
    </Box>
  ));
}
