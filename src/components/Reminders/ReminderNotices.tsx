import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/services';
import { useLanguage } from '../../hooks/useLanguage';
import type { ReminderPermission } from '../../hooks/useReminderPermission';
import { useAppSelector } from '../../hooks/useStore';
import { useSystemAnswer } from '../../hooks/useSystemAnswer';
import { planReminders } from '../../notifications/reminderPlan';
import {
  selectReminderSources,
  selectWantsReminders,
} from '../../store/reminders.selectors';
import { Button } from '../Button';
import { Notice } from '../Notice';

function useLeftOff(): string[] {
  const { t } = useTranslation();
  const language = useLanguage();
  const { device, reminders } = useServices();
  const sources = useAppSelector(selectReminderSources);
  return useMemo(
    () =>
      reminders.limit === Infinity
        ? []
        : planReminders(sources, reminders.limit, {
            now: device.now(),
            deviceZone: device.timeZone(),
            voice: { t, language },
          }).leftOff,
    [sources, reminders, device, t, language],
  );
}

/** Whatever stands between the reminders that are on and their coming on time. */
export function ReminderNotices({
  permission,
  allow,
}: ReminderPermission): ReactNode {
  const { t } = useTranslation();
  const { exactAlarms } = useServices().reminders;
  const exact = useSystemAnswer(exactAlarms?.allowed);
  const leftOff = useLeftOff();
  if (!useAppSelector(selectWantsReminders)) return null;

  // They were switched on from another device.
  if (permission === 'unasked') {
    return (
      <Notice icon="bellOff" text={t('reminders.unasked.text')}>
        <Button
          pill
          kind="warning"
          label={t('reminders.unasked.allow')}
          onPress={allow}
        />
      </Notice>
    );
  }
  return (
    <>
      {exact === false && (
        <Notice icon="clock" text={t('reminders.exact.text')}>
          <Button
            pill
            kind="warning"
            label={t('reminders.exact.allow')}
            onPress={() => exactAlarms?.offer()}
          />
        </Notice>
      )}
      {leftOff.length > 0 && (
        <Notice
          title={t('reminders.leftOff.title')}
          text={t('reminders.leftOff.text', { meals: leftOff.join(', ') })}
        />
      )}
    </>
  );
}
