import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectQueue } from '../../store/copy.slice';
import { selectDraft } from '../../store/draft/draft.slice';
import { isUnfinished } from '../../store/draft/open';
import { signOut } from '../../store/session.thunks';
import { ConfirmCard } from '../ConfirmCard';
import { Notice } from '../Notice';
import { RowCard } from '../RowCard';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const unsent = useAppSelector(selectQueue).length;
  const draft = useAppSelector(selectDraft);
  const [asking, setAsking] = useState(false);
  return (
    <>
      <RowCard
        icon="signOut"
        title={t('settings.signOut.action')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmCard
          title={t('settings.signOut.title')}
          text={t('settings.signOut.text')}
          action={t(
            unsent ? 'settings.signOut.anyway' : 'settings.signOut.action',
          )}
          destructive={unsent > 0}
          onAgree={() => dispatch(signOut())}
          onClose={() => setAsking(false)}
        >
          {unsent > 0 && (
            <Notice
              urgent
              title={t('settings.signOut.unsent', { count: unsent })}
              text={t('settings.signOut.loses')}
            />
          )}
          {draft && isUnfinished(draft) && (
            <Notice urgent text={t('settings.signOut.draft')} />
          )}
        </ConfirmCard>
      )}
    </>
  );
}
