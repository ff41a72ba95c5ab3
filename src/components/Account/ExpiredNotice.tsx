import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useStore';
import { selectExpiredUser } from '../../store/session.slice';
import { Notice } from '../Notice';

/** Says why, when it was the server that ended the sign-in. */
export function ExpiredNotice(): ReactNode {
  const { t } = useTranslation();
  return (
    useAppSelector(selectExpiredUser) && (
      <Notice
        urgent
        title={t('account.expired.title')}
        text={t('account.expired.text')}
      />
    )
  );
}
