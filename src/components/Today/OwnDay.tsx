import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DayActionsContext } from '../../context/dayActions';
import { formatDate } from '../../helpers/format.helper';
import { type Swapping, useDayEditing } from '../../hooks/useDayEditing';
import { useLanguage } from '../../hooks/useLanguage';
import { useLayout } from '../../hooks/useLayout';
import { useNextMeal } from '../../hooks/useNextMeal';
import { useOwnTimetable } from '../../hooks/useOwnTimetable';
import { useShownDay } from '../../hooks/useShownDay';
import { useAppSelector } from '../../hooks/useStore';
import { selectToday } from '../../store/clock.slice';
import { selectListSizes, selectMenu, selectPlan } from '../../store/selectors';
import { Notice } from '../Notice';
import { onNeed } from '../onNeed';

import { DayPage } from './DayPage';
import { DayStrip } from './DayStrip';
import { EditListButton } from './EditListButton';
import { HomeHeader } from './HomeHeader';
import { ListSwitcher } from './ListSwitcher';
import { RefusedEdits } from './RefusedEdits';

const SwapSheet = onNeed(() => import('../Swap/SwapSheet'));

const DAYS = ['yesterday', 'today', 'tomorrow'] as const;

export function OwnDay(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isCramped } = useLayout();
  const today = useAppSelector(selectToday);
  const { day, date, show } = useShownDay(today);
  const plan = useAppSelector(state => selectPlan(state, date));
  const menu = useAppSelector(state => selectMenu(state, date));
  const listSizes = useAppSelector(selectListSizes);
  const [swapping, setSwapping] = useState<Swapping>();
  const { actions, blocked } = useDayEditing(date, setSwapping);

  const timetable = useOwnTimetable();
  const { next, otherDay } = useNextMeal(timetable, date);

  return (
    <DayActionsContext value={actions}>
      <DayPage
        title={t(`today.days.${day}`)}
        header={
          <HomeHeader
            caption={t(`today.days.${day}`)}
            title={formatDate(date, isCramped ? 'short' : 'long', language)}
          />
        }
        date={date}
        menu={menu}
        plan={plan}
        listSizes={listSizes}
        recorded={actions.canTick}
        next={next}
        blocked={blocked}
        after={
          // An edit never reaches back to yesterday's menu.
          day !== 'yesterday' &&
          plan?.locked === false && (
            <EditListButton kind="secondary" label={t('today.editList')} />
          )
        }
      >
        <ListSwitcher />
        <RefusedEdits />
        <DayStrip
          today={today}
          days={DAYS}
          shown={day}
          countdown={otherDay}
          onShow={show}
        />
        {plan && day !== 'today' && (
          <Notice
            tone="accent"
            icon="calendar"
            text={t(`today.otherDay.${day}`)}
          />
        )}
      </DayPage>
      {swapping && (
        <SwapSheet {...swapping} onClose={() => setSwapping(undefined)} />
      )}
    </DayActionsContext>
  );
}
