import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Weekday } from '../../../core/helpers/calendar.helper';
import { nameOfRows } from '../../helpers/foodLines.helper';
import { useLanguage } from '../../hooks/useLanguage';
import { LIMITS_ID } from '../../store/draft/problems';
import { clashingFruits, limitsOffSum, sumsOn } from '../../store/draft/totals';
import type { Draft } from '../../types/draft.type';
import { Notice } from '../Notice';

import { Signpost } from './Signpost';
import { shortened } from './wording';

type Props = { draft: Draft; day: Weekday };

/** What looks wrong in a day as a whole. Neither blocks Save: the paper may really say so. */
export function DayWarnings({ draft, day }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const fruits = clashingFruits(draft, day);
  return (
    <>
      {limitsOffSum(draft.limits, sumsOn(draft, day)).length > 0 && (
        <Signpost text={t('review.limits.offSum')} place={{ id: LIMITS_ID }} />
      )}
      {fruits.length > 0 && (
        <Notice
          title={t('review.starred.title')}
          text={t('review.starred.text', {
            fruits: shortened(nameOfRows(fruits, language)),
          })}
        />
      )}
    </>
  );
}
