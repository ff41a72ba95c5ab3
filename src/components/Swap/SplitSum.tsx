import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDecimal, sumOf } from '../../../core/helpers/decimal.helper';
import { useLanguage } from '../../hooks/useLanguage';
import { Box } from '../Box';
import { Chip } from '../Chip';

import type { SwapDraft } from './useSwapDraft';

type Props = { draft: SwapDraft; total: number };

/** Says that a split adds up, or what it still needs. */
export function SplitSum({
  draft: { parts, isComplete },
  total,
}: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const sum = sumOf(parts, part => part.count);
  const uneven = sum < total ? 'under' : 'over';
  const state = isComplete ? 'even' : parts.length < 2 ? 'tooFew' : uneven;
  return (
    <Box aria-live="polite" align="center">
      <Chip
        icon={isComplete ? 'check' : 'info'}
        tone={isComplete ? 'accent' : 'warning'}
        text={t(`swap.sum.${state}`, {
          sum: formatDecimal(sum, language),
          total: formatDecimal(total, language),
          gap: formatDecimal(Math.abs(total - sum), language),
        })}
      />
    </Box>
  );
}
