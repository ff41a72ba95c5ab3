import { dequal } from 'dequal/lite';
import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Refusal } from '../../../core/schemas/edit.schema';
import { useMessages } from '../../context/messages';
import { whyRefused } from '../../helpers/refusal.helper';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLanguage } from '../../hooks/useLanguage';
import { useLayout } from '../../hooks/useLayout';
import { useAppDispatch } from '../../hooks/useStore';
import { saveDraft } from '../../store/draft/draft.thunks';
import type { Problem } from '../../store/draft/problems';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { Button, IconButton } from '../Button';
import { ConfirmCard } from '../ConfirmCard';

import { Signpost } from './Signpost';
import { useEditor } from './editor';
import { wordProblem } from './wording';

/** A new list would be refused for these just the same. */
const OWN_FAULTS: Refusal['reason'][] = ['tooLarge', 'invalid'];

type Props = {
  totals: string;
  problem: Problem | null;
  nextFlagId: string | undefined;
};

export const SaveBar = memo(function SaveBar({
  totals,
  problem,
  nextFlagId,
}: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isCramped } = useLayout();
  const { announce } = useMessages();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { goTo } = useEditor();
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const canBeNew = refusal !== null && !OWN_FAULTS.includes(refusal.reason);
  const NextButton = isCramped ? IconButton : Button;

  function save({ asNew }: { asNew: boolean }): void {
    const refused = dispatch(saveDraft({ asNew }));
    setRefusal(refused);
    if (refused) return;
    announce(t('review.saved'));
    navigation.reset({ routes: [{ name: 'Today' }] });
  }

  return (
    <>
      {problem && <Signpost text={wordProblem(problem, t)} place={problem} />}
      {/* With large text, the limits' card gives the totals, or little room would be left to scroll in. */}
      {!problem && !isCramped && (
        <AppText variant="caption" tone="muted" centered>
          {totals}
        </AppText>
      )}
      <Box horizontal gap="xs" align="stretch">
        {nextFlagId !== undefined && (
          <NextButton
            kind="warning"
            icon="warning"
            label={t('review.nextFlag')}
            onPress={() => goTo({ id: nextFlagId })}
          />
        )}
        <Button
          label={t('review.save')}
          disabled={problem !== null}
          onPress={() => save({ asNew: false })}
          style={styles.save}
        />
      </Box>
      {refusal && (
        <ConfirmCard
          title={t('review.refused.title')}
          text={`${whyRefused(refusal, t, language)} ${t(canBeNew ? 'review.refused.offer' : 'review.refused.kept')}`}
          action={t(
            canBeNew ? 'review.refused.saveAsNew' : 'review.refused.goOn',
          )}
          onAgree={() => (canBeNew ? save({ asNew: true }) : setRefusal(null))}
          onClose={() => setRefusal(null)}
        />
      )}
    </>
  );
}, dequal);

const styles = StyleSheet.create({ save: { flex: 1 } });
