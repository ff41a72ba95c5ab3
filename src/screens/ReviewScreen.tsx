import { type ReactNode, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Loading } from '../components/Loading';
import { Page } from '../components/Page';
import { DraftClash } from '../components/Review/DraftClash';
import { DraftPage } from '../components/Review/DraftPage';
import { useLanguage } from '../hooks/useLanguage';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import {
  offerDeclined,
  selectDraft,
  selectOffer,
} from '../store/draft/draft.slice';
import { takeOffer } from '../store/draft/draft.thunks';
import { isUnfinished, resumes } from '../store/draft/open';
import type { ScreenProps } from '../types/routes.type';

export default function ReviewScreen({
  navigation,
}: ScreenProps<'Review'>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const draft = useAppSelector(selectDraft);
  const offer = useAppSelector(selectOffer);
  const unnamed = t('review.meal.unread');
  const unfinished = draft && isUnfinished(draft) ? draft : null;

  useLayoutEffect(() => {
    if (!offer || draft === undefined) return;
    if (!unfinished) dispatch(takeOffer(language, unnamed));
    else if (resumes(offer, unfinished)) dispatch(offerDeclined());
  }, [dispatch, draft, language, offer, unfinished, unnamed]);

  if (offer && unfinished) {
    return (
      <DraftClash
        isEdit={offer.kind === 'activeList'}
        onKeep={() => dispatch(offerDeclined())}
        onReplace={() => dispatch(takeOffer(language, unnamed))}
      />
    );
  }
  if (offer || draft === undefined) return <Loading />;
  if (draft) return <DraftPage key={draft.id} draft={draft} />;
  return (
    <Page title={t('review.title.check')}>
      <EmptyState
        icon="list"
        title={t('review.none.title')}
        text={t('review.none.text')}
      >
        <Button
          label={t('importing.choose.newTitle')}
          onPress={() => navigation.replace('Import')}
        />
      </EmptyState>
    </Page>
  );
}
