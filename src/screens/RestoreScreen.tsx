import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { KEPT_DAYS } from '../../core/limits';
import type { Refusal } from '../../core/schemas/edit.schema';
import { AppText } from '../components/AppText';
import { ConfirmCard } from '../components/ConfirmCard';
import { EmptyState } from '../components/EmptyState';
import { Loading } from '../components/Loading';
import { Notice } from '../components/Notice';
import { Page } from '../components/Page';
import { ArchivedCard } from '../components/Review/ArchivedCard';
import { useMessages } from '../context/messages';
import { whyRefused } from '../helpers/refusal.helper';
import { useLanguage } from '../hooks/useLanguage';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { selectHasSynced } from '../store/copy.slice';
import { submitEdit } from '../store/edit.thunks';
import { selectRestorableLists } from '../store/selectors';
import type { ScreenProps } from '../types/routes.type';

export default function RestoreScreen({
  navigation,
}: ScreenProps<'Restore'>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { toast } = useMessages();
  const dispatch = useAppDispatch();
  const lists = useAppSelector(selectRestorableLists);
  const hasSynced = useAppSelector(selectHasSynced);
  const [chosenId, setChosenId] = useState<string | null>(null);
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const kept = t('importing.restore.kept', { days: KEPT_DAYS });

  function restore(listId: string): void {
    const refused = dispatch(submitEdit({ kind: 'restoreList', listId }));
    setChosenId(null);
    setRefusal(refused);
    if (refused) return;
    toast({ text: t('importing.restore.done') });
    navigation.reset({ routes: [{ name: 'Today' }] });
  }

  return (
    <Page title={t('importing.restore.title')}>
      {refusal && <Notice urgent text={whyRefused(refusal, t, language)} />}
      {lists.length > 0 ? (
        <AppText tone="muted">{kept}</AppText>
      ) : hasSynced ? (
        <EmptyState
          icon="restore"
          title={t('importing.restore.none')}
          text={kept}
        />
      ) : (
        <Loading />
      )}
      {lists.map(stored => (
        <ArchivedCard
          key={stored.list.id}
          stored={stored}
          onRestore={() => setChosenId(stored.list.id)}
        />
      ))}
      {chosenId !== null && (
        <ConfirmCard
          title={t('importing.restore.question')}
          text={t('importing.restore.effect', { days: KEPT_DAYS })}
          action={t('importing.restore.action')}
          onAgree={() => restore(chosenId)}
          onClose={() => setChosenId(null)}
        />
      )}
    </Page>
  );
}
