import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PortionSize } from '../../../core/schemas/basics.schema';
import type { MealItem } from '../../../core/schemas/list.schema';
import { useDayActions } from '../../context/dayActions';
import { foodLinesOf } from '../../helpers/foodLines.helper';
import { useLanguage } from '../../hooks/useLanguage';
import { Notice } from '../Notice';

import { wordMeasure } from './FoodLines';

type Props = { items: MealItem[]; size: PortionSize | null };

/** Under a row that a tick or a swap holds as it was, so that its old amount is not taken for the list's. */
export function ChangedNotice({ items, size }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const listed = foodLinesOf(items, size, language)
    .map(line => `${line.name} · ${wordMeasure(line, t, language)}`)
    .join(' + ');
  return (
    <Notice
      title={t('today.row.changed', { listed })}
      text={useDayActions() ? t('today.row.followChange') : undefined}
    />
  );
}
