import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/services';
import { Button } from '../Button';
import { Notice } from '../Notice';

type Props = { title?: string };

/** Shown beside reminder toggles while the permission is denied. */
export function BlockedNotice({ title }: Props): ReactNode {
  const { t } = useTranslation();
  const { openSettings } = useServices().reminders;
  return (
    <Notice
      icon="bellOff"
      title={title ?? t('reminders.blocked.title')}
      text={t(`reminders.blocked.${openSettings ? 'phone' : 'browser'}`)}
    >
      {openSettings && (
        <Button
          pill
          kind="warning"
          label={t('reminders.blocked.open')}
          onPress={() => openSettings()}
        />
      )}
    </Notice>
  );
}
