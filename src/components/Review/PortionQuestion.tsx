import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { findFood } from '../../../core/foods/foods';
import {
  PORTION_SIZES,
  type PortionSize,
} from '../../../core/schemas/basics.schema';
import { useLanguage } from '../../hooks/useLanguage';
import {
  type Recount,
  recountsBetween,
  setPortionSize,
} from '../../store/draft/portionSize';
import type { Draft } from '../../types/draft.type';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { Notice } from '../Notice';
import { Segments } from '../Segments';

import { useEditor } from './editor';
import { shortened } from './wording';

const NAMED_RECOUNTS = 8;

type Props = Pick<Draft, 'portionSize' | 'sizeKnown'>;

/** Asked by the banana, which every hand-out lists, and which differs most plainly between the sizes. */
export const PortionQuestion = memo(function PortionQuestion({
  portionSize,
  sizeKnown,
}: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { change } = useEditor();
  const [recounts, setRecounts] = useState<Recount[] | null>(null);
  const answer = sizeKnown ? portionSize : 'unknown';

  function choose(chosen: PortionSize | 'unknown'): void {
    const size = chosen === 'unknown' ? 'classic' : chosen;
    change(draft => {
      const resized = setPortionSize(draft, size, language);
      setRecounts(
        size === portionSize ? null : recountsBetween(draft, resized),
      );
      return { ...resized, sizeKnown: chosen !== 'unknown' };
    });
  }

  return (
    <Box card gap="xs">
      <AppText weight="semibold">{t('review.portion.question')}</AppText>
      <Segments
        label={t('review.portion.question')}
        options={[
          ...PORTION_SIZES.map(size => ({
            value: size,
            label: `${findFood('muz')?.portions[size].weight?.value} g`,
          })),
          { value: 'unknown' as const, label: t('review.portion.dontKnow') },
        ]}
        value={answer}
        onChange={choose}
      />
      <AppText variant="caption" tone="muted">
        {t(`review.portion.${answer}`)}
      </AppText>
      {recounts && (
        <Notice
          urgent
          tone="accent"
          title={
            recounts.length > 0
              ? t('review.portion.recounted', { count: recounts.length })
              : t('review.portion.unchanged')
          }
          text={[
            ...recounts.slice(0, NAMED_RECOUNTS).map(({ words, from, to }) =>
              t('review.portion.recount', {
                name: shortened(words),
                from,
                to,
              }),
            ),
            ...(recounts.length > NAMED_RECOUNTS ? ['…'] : []),
          ].join('\n')}
        />
      )}
    </Box>
  );
});
