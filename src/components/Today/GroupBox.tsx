import type { TFunction } from 'i18next';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatDecimal } from '../../../core/helpers/decimal.helper';
import type { Total } from '../../../core/rules/menu';
import type { Group, Language } from '../../../core/schemas/basics.schema';
import { RADIUS, SPACE } from '../../constants/theme';
import { useTheme } from '../../context/theme';
import { useLanguage } from '../../hooks/useLanguage';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { Icon } from '../Icon';
import { Meter } from '../Meter';

type Props = Total & { group: Group; recorded: boolean; pictured: boolean };

function standing(
  { eaten, allowed }: Total,
  t: TFunction,
  language: Language,
): string {
  const amount = formatDecimal(Math.abs(allowed - eaten), language);
  if (eaten > allowed) return t('today.summary.over', { amount });
  if (eaten < allowed) return t('today.summary.left', { amount });
  return t(allowed === 0 ? 'today.summary.none' : 'today.summary.done');
}

export const GroupBox = memo(function GroupBox({
  group,
  recorded,
  pictured,
  ...total
}: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const theme = useTheme();
  const words = {
    group: t(`common.group.${group}`),
    eaten: recorded ? formatDecimal(total.eaten, language) : '–',
    allowed: formatDecimal(total.allowed, language),
    standing: standing(total, t, language),
  };
  const isOver = total.eaten > total.allowed;

  return (
    <Box
      accessible
      role="group"
      aria-label={t(
        recorded ? 'today.summary.spoken' : 'today.summary.spokenAllowance',
        words,
      )}
      fills
      style={[
        styles.box,
        {
          backgroundColor: theme.summaryBox,
          borderColor: isOver ? theme.warningBorder : theme.summaryBox,
        },
      ]}
    >
      <Box horizontal style={styles.name}>
        {pictured && <Icon name={group} tone={group} size={16} />}
        <AppText variant="caption" weight="bold" tone="onSummary">
          {words.group}
        </AppText>
      </Box>
      <AppText variant="title" tone="onSummary">
        {words.eaten}
        <AppText weight="semibold" tone="onSummaryMuted">
          {` / ${words.allowed}`}
        </AppText>
      </AppText>
      {recorded && (
        <>
          <Meter
            share={total.eaten && total.eaten / total.allowed}
            tone={group}
            track="summaryTrack"
          />
          <AppText
            variant="caption"
            weight={isOver ? 'bold' : 'regular'}
            tone={isOver ? 'warning' : 'onSummaryMuted'}
          >
            {words.standing}
          </AppText>
        </>
      )}
    </Box>
  );
});

const styles = StyleSheet.create({
  box: {
    gap: 3,
    paddingHorizontal: 8,
    paddingVertical: SPACE.s,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  name: { gap: 4 },
});
