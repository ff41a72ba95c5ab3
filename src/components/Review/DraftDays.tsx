import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { type Weekday, WEEKDAYS } from '../../../core/helpers/calendar.helper';
import { mealsOn, shareMenu } from '../../store/draft/meals';
import { emptyDays, flagsIn } from '../../store/draft/problems';
import { clashingFruits, limitsOffSum, sumsOn } from '../../store/draft/totals';
import type { Draft } from '../../types/draft.type';
import { Button } from '../Button';
import { Notice } from '../Notice';

import { WeekdayTabs } from './WeekdayTabs';
import { useEditor } from './editor';
import { wordProblem } from './wording';

type Props = { draft: Draft; day: Weekday };

/** A weekly list's strip of days, and the way out of a day that has no menu. */
export function DraftDays({ draft, day }: Props): ReactNode {
  const { t } = useTranslation();
  const { change, goTo } = useEditor();
  const empty = emptyDays(draft);
  const marked = WEEKDAYS.filter(
    other =>
      empty.includes(other) ||
      mealsOn(draft, other).some(meal => flagsIn(meal).length > 0) ||
      limitsOffSum(draft.limits, sumsOn(draft, other)).length > 0 ||
      clashingFruits(draft, other).length > 0,
  );
  const show = useCallback((other: Weekday) => goTo({ day: other }), [goTo]);

  return (
    <>
      <WeekdayTabs shown={day} marked={marked} onShow={show} />
      {empty.includes(day) && empty.length < WEEKDAYS.length && (
        <Notice
          title={wordProblem({ kind: 'emptyDay', day }, t)}
          text={t('review.days.fill')}
        >
          {WEEKDAYS.filter(other => !empty.includes(other)).map(other => (
            <Button
              key={other}
              pill
              kind="warning"
              label={t('review.days.sameAs', {
                day: t(`common.weekday.${other}`),
              })}
              onPress={() => change(held => shareMenu(held, other, day))}
            />
          ))}
        </Notice>
      )}
    </>
  );
}
