import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/services';
import { useReminderPermission } from '../../hooks/useReminderPermission';
import { useAppSelector } from '../../hooks/useStore';
import { slotsOf } from '../../notifications/slots';
import { selectActiveList } from '../../store/selectors';
import { AppText } from '../AppText';
import { RowCard } from '../RowCard';

import { BlockedNotice } from './BlockedNotice';
import { CountdownSetting } from './CountdownSetting';
import { ReminderNotices } from './ReminderNotices';
import { SlotSetting } from './SlotSetting';

export function ReminderSettings(): ReactNode {
  const { t } = useTranslation();
  const { countdown, reminders } = useServices();
  const access = useReminderPermission();
  const list = useAppSelector(selectActiveList);

  return (
    <>
      <RowCard
        icon="bell"
        title={t('reminders.title')}
        text={t(`reminders.${reminders.onlyWhileOpen ? 'whileOpen' : 'text'}`)}
      >
        {access.permission === 'denied' ? (
          <BlockedNotice />
        ) : (
          <ReminderNotices {...access} />
        )}
        {list ? (
          slotsOf(list.meals).map(slot => (
            <SlotSetting
              key={slot[0].id}
              listId={list.id}
              slot={slot}
              {...access}
            />
          ))
        ) : (
          <AppText tone="muted">{t('reminders.noList')}</AppText>
        )}
      </RowCard>
      {countdown && list && <CountdownSetting countdown={countdown} />}
    </>
  );
}
