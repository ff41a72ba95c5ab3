import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Follow } from '../../../core/schemas/share.schema';
import { useServices } from '../../context/services';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useReminderPermission } from '../../hooks/useReminderPermission';
import { useAppDispatch } from '../../hooks/useStore';
import { notifyChosen } from '../../store/follows.slice';
import { leaveFollow } from '../../store/follows.thunks';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { BlockedNotice } from '../Reminders/BlockedNotice';
import { RowCard } from '../RowCard';
import { Toggle } from '../Toggle';

import { ConfirmCall } from './ConfirmCall';

type Props = { follow: Follow };

function ReminderSwitch({ follow }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { permission, allow } = useReminderPermission();
  const inBrowser = useServices().countdown === null;

  async function choose(notify: boolean): Promise<void> {
    if (!notify || (await allow()))
      dispatch(notifyChosen({ id: follow.id, notify }));
  }

  return (
    <RowCard
      icon="bell"
      title={t('share.followed.reminders')}
      trailing={
        <Toggle
          label={t('share.followed.reminders')}
          on={follow.notify && permission !== 'unasked'}
          disabled={permission === 'denied'}
          onChange={choose}
        />
      }
    >
      {permission === 'denied' ? (
        <BlockedNotice />
      ) : (
        <AppText variant="caption" tone="muted">
          {t('share.followed.remindersText')}
          {inBrowser && ` ${t('reminders.whileOpen')}`}
        </AppText>
      )}
    </RowCard>
  );
}

export function FollowSettings({ follow }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [leaving, setLeaving] = useState(false);
  return (
    <>
      {follow.active && <ReminderSwitch follow={follow} />}
      <Button
        kind="quiet"
        icon="signOut"
        label={t('share.leave.open')}
        onPress={() => setLeaving(true)}
      />
      {leaving && (
        <ConfirmCall
          destructive
          title={t('share.leave.title')}
          text={t('share.leave.text')}
          action={t('share.leave.action')}
          call={async () => {
            await dispatch(leaveFollow(follow.id));
            navigation.reset({ routes: [{ name: 'Today' }] });
          }}
          onClose={() => setLeaving(false)}
        />
      )}
    </>
  );
}
