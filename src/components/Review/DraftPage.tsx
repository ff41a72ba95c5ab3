import type { TFunction } from 'i18next';
import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { sumOf } from '../../../core/helpers/decimal.helper';
import { useLanguage } from '../../hooks/useLanguage';
import { isWeekly } from '../../store/draft/meals';
import { isUnfinished } from '../../store/draft/open';
import { firstProblem, flagsIn, nextFlag } from '../../store/draft/problems';
import { numbersByGroup } from '../../store/draft/toList';
import { sumsOn } from '../../store/draft/totals';
import type { Draft } from '../../types/draft.type';
import { Box } from '../Box';
import { Notice } from '../Notice';
import { StepPage } from '../StepPage';

import { DayEditor } from './DayEditor';
import { DiscardButton } from './DiscardButton';
import { LimitsCard } from './LimitsCard';
import { PortionQuestion } from './PortionQuestion';
import { SaveBar } from './SaveBar';
import { Signpost } from './Signpost';
import { EditorContext } from './editor';
import { type DraftView, useDraftView } from './useDraftView';
import { shortened, wordFlags, wordSize, wordTotals } from './wording';

function headingOf(
  { base, meals, pages }: Draft,
  t: TFunction,
): { title: string; subtitle: string } {
  if (base?.locked)
    return {
      title: t('review.title.correct'),
      subtitle: t('review.subtitle.correct'),
    };
  const size = wordSize(
    meals.length,
    sumOf(meals, meal => meal.rows.length),
    t,
  );
  return {
    title: t(base ? 'review.title.edit' : 'review.title.check'),
    subtitle:
      pages > 0
        ? t('review.subtitle.pages', { size, count: pages })
        : `${size}.`,
  };
}

const DraftContent = memo(function DraftContent({
  draft,
  day,
  page,
  target,
  editor,
  scrollRef,
  contentRef,
}: DraftView): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  // Unsaid, changes left from an earlier visit could pass for the saved list.
  const [resumed] = useState(draft.base !== null && draft.touched);
  const weekly = isWeekly(draft);
  const flags = draft.meals.flatMap(meal => flagsIn(meal));
  const times = draft.meals.filter(meal => meal.timeFlagged).length;
  const sums = sumsOn(draft, day);
  const allowed = { ...sums, ...numbersByGroup(draft.limits) };
  const totals = wordTotals(group => allowed[group] ?? 0, t, language);

  return (
    <EditorContext value={editor}>
      <StepPage
        step={3}
        {...headingOf(draft, t)}
        scrollRef={scrollRef}
        footer={
          <SaveBar
            totals={
              weekly ? `${t(`common.weekday.${day}`)}: ${totals}` : totals
            }
            problem={firstProblem(draft)}
            nextFlagId={nextFlag(draft, target?.id)}
          />
        }
      >
        <Box ref={contentRef} collapsable={false} gap="s">
          {resumed && <Notice tone="accent" text={t('review.resumed')} />}
          {flags.length > 0 && (
            <Signpost
              text={wordFlags(flags.length - times, times, t)}
              place={{ id: flags[0] }}
            />
          )}
          {draft.leftOut.length > 0 && (
            <Notice
              text={t('review.leftOut', {
                menus: shortened(draft.leftOut.join(', ')),
              })}
            />
          )}
          <PortionQuestion
            portionSize={draft.portionSize}
            sizeKnown={draft.sizeKnown}
          />
          <DayEditor
            draft={draft}
            day={day}
            page={page}
            targetId={target?.id}
          />
          <LimitsCard limits={draft.limits} sums={sums} weekly={weekly} />
          {isUnfinished(draft) && (
            <DiscardButton what={draft.base ? 'changes' : 'list'} />
          )}
        </Box>
      </StepPage>
    </EditorContext>
  );
});

type Props = { draft: Draft };

export function DraftPage({ draft }: Props): ReactNode {
  return <DraftContent {...useDraftView(draft)} />;
}
