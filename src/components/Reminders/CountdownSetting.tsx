import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useReminderPermission } from '../../hooks/useReminderPermission';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useSystemAnswer } from '../../hooks/useSystemAnswer';
import {
  preferencesChanged,
  selectPreferences,
} from '../../store/preferences.slice';
import type { LiveCountdown } from '../../types/reminders.type';
import { RowCard } from '../RowCard';
import { Toggle } from '../Toggle';

import { BlockedNotice } from './BlockedNotice';

type Props = { countdown: LiveCountdown };

export function CountdownSetting({ countdown }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const wanted = useAppSelector(selectPreferences).countdown;
  const permission = useSystemAnswer(countdown.permission);
  const notifications = useReminderPermission();

  function change(on: boolean): void {
    dispatch(preferencesChanged({ countdown: on }));
    // On Android the countdown is a notification.
    if (on && permission === 'unasked') notifications.allow();
  }

  return (
    <RowCard
      icon="timer"
      title={t('reminders.countdown.title')}
      text={t('reminders.countdown.text')}
      trailing={
        <Toggle
          label={t('reminders.countdown.title')}
          on={wanted && permission === 'granted'}
          disabled={permission === 'denied'}
          onChange={change}
        />
      }
    >
      {/* Blocked notifications have their notice in the card above. */}
      {permission === 'denied' && notifications.permission !== 'denied' && (
        <BlockedNotice title={t('reminders.countdown.blocked')} />
      )}
    </RowCard>
  );
}
