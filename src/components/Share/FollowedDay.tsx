import { type ReactNode, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { dateIn } from '../../../core/helpers/calendar.helper';
import { menuOn } from '../../../core/rules/menu';
import type { Follow, FollowedView } from '../../../core/schemas/share.schema';
import { formatDate } from '../../helpers/format.helper';
import { useLanguage } from '../../hooks/useLanguage';
import { useNextMeal } from '../../hooks/useNextMeal';
import { useShownDay } from '../../hooks/useShownDay';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { refreshView } from '../../store/follows.thunks';
import { selectServerNow } from '../../store/selectors';
import { Notice } from '../Notice';
import { DayPage } from '../Today/DayPage';
import { DayStrip } from '../Today/DayStrip';
import { HomeHeader } from '../Today/HomeHeader';
import { ListSwitcher } from '../Today/ListSwitcher';

import { FollowSettings } from './FollowSettings';
import { Freshness } from './Freshness';

const DAYS = ['today', 'tomorrow'] as const;

type Props = { follow: Follow; view: FollowedView; live: boolean };

/** The owner's Today, by the owner's calendar. */
export function FollowedDay({ follow, view, live }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { day, date, show } = useShownDay(view.today);
  const dated = formatDate(date, 'long', useLanguage());
  const isOld =
    view.today < dateIn(view.timeZone, useAppSelector(selectServerNow));
  const { next, otherDay } = useNextMeal(isOld ? null : view, date);
  const menu = useMemo(
    () =>
      menuOn(
        view.list,
        date,
        view.days.find(held => held.date === date),
      ),
    [view, date],
  );

  useEffect(() => {
    // The stream brings the new day too, but only with its next ping. A failure shows as the old copy.
    if (isOld) dispatch(refreshView(follow.id)).catch(() => undefined);
  }, [dispatch, follow.id, isOld]);

  return (
    <DayPage
      title={follow.ownerName}
      header={
        <HomeHeader
          following
          title={follow.ownerName}
          caption={`${t(isOld ? 'share.old.caption' : `today.days.${day}`)} · ${dated}`}
        />
      }
      date={date}
      menu={menu}
      plan={view.list}
      recorded={day === 'today'}
      next={next}
      after={<FollowSettings follow={follow} />}
    >
      <ListSwitcher followId={follow.id} />
      <Freshness followId={follow.id} live={live && !isOld} />
      {isOld && (
        <Notice title={t('share.old.title')} text={t('share.old.text')} />
      )}
      <DayStrip
        today={view.today}
        days={DAYS}
        shown={day}
        countdown={otherDay}
        datesOnly={isOld}
        onShow={show}
      />
    </DayPage>
  );
}
