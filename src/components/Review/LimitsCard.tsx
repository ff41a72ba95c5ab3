import { dequal } from 'dequal/lite';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DayLimits } from '../../../core/schemas/list.schema';
import { useLanguage } from '../../hooks/useLanguage';
import { typedByGroup } from '../../store/draft/open';
import { LIMITS_ID } from '../../store/draft/problems';
import { limitsOffSum } from '../../store/draft/totals';
import type { Draft } from '../../types/draft.type';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { Notice } from '../Notice';

import { GroupFields } from './GroupFields';
import { useEditor, useSpot } from './editor';

type Props = Pick<Draft, 'limits'> & { sums: DayLimits; weekly: boolean };

export const LimitsCard = memo(function LimitsCard({
  limits,
  sums,
  weekly,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { change } = useEditor();
  const typedSums = typedByGroup(sums, useLanguage());
  const differing = limitsOffSum(limits, sums);
  return (
    <Box ref={useSpot(LIMITS_ID)} tabIndex={-1} card gap="s">
      <Box>
        <AppText variant="heading" level={2}>
          {t('review.limits.title')}
        </AppText>
        <AppText variant="caption" tone="muted">
          {t(weekly ? 'review.limits.weeklyHint' : 'review.limits.hint')}
        </AppText>
      </Box>
      <GroupFields
        label={t('review.limits.label')}
        values={limits}
        placeholders={typedSums}
        onChange={(group, text) =>
          change(draft => ({
            ...draft,
            limits: { ...draft.limits, [group]: text },
          }))
        }
      />
      {differing.length > 0 && (
        <Notice
          text={[
            ...differing.map(group =>
              t('review.limits.differs', {
                group: t(`common.group.${group}`),
                limit: limits[group].trim(),
                sum: typedSums[group],
              }),
            ),
            t('review.limits.limitCounts'),
          ].join('\n')}
        />
      )}
    </Box>
  );
}, dequal);
