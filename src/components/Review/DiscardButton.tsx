import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGoBack } from '../../hooks/useAppNavigation';
import { useAppDispatch } from '../../hooks/useStore';
import { draftChanged } from '../../store/draft/draft.slice';
import { Button } from '../Button';
import { ConfirmCard } from '../ConfirmCard';

type Props = { what: 'list' | 'changes' };

export const DiscardButton = memo(function DiscardButton({
  what,
}: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        kind="muted"
        icon="delete"
        label={t(`review.discard.${what}`)}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmCard
          title={t('review.discard.question')}
          text={t('review.discard.text')}
          action={t('review.discard.action')}
          destructive
          onAgree={() => {
            dispatch(draftChanged(null));
            goBack();
          }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
});
