import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { GROUPS } from '../../../core/schemas/basics.schema';
import { RADIUS } from '../../constants/theme';
import { useTheme } from '../../context/theme';
import {
  averageOf,
  countedDays,
  type PastDay,
  standingOf,
} from '../../export/visit';
import { formatDate } from '../../helpers/format.helper';
import { formatTotal } from '../../helpers/total.helper';
import { useLanguage } from '../../hooks/useLanguage';
import { AppText } from '../AppText';
import { Box } from '../Box';

import { GroupStrip } from './GroupStrip';

type Props = {
  /** Newest first. */
  days: PastDay[];
  today: string;
};

export function MonthChart({ days, today }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const inOrder = [...days].reverse();
  const counted = countedDays(days, today);
  const wentOver = days.some(({ menu }) =>
    GROUPS.some(group => standingOf(menu.totals[group]) === 'over'),
  );
  const caption = (text: string): ReactNode => (
    <AppText variant="caption" tone="onSummaryMuted">
      {text}
    </AppText>
  );

  return (
    <Box
      gap="s"
      padding="m"
      style={[styles.panel, { backgroundColor: useTheme().summary }]}
    >
      <AppText variant="heading" tone="onSummary" level={2}>
        {t('history.chart.title', { days: days.length })}
      </AppText>
      {GROUPS.map(group => (
        <Box key={group}>
          <Box horizontal wraps gap="xs" justify="space-between">
            <AppText weight="bold" tone="onSummary">
              {t(`common.group.${group}`)}
            </AppText>
            {counted.length > 0 &&
              caption(
                t('history.chart.average', {
                  total: formatTotal(averageOf(counted, group), language),
                }),
              )}
          </Box>
          <GroupStrip group={group} days={inOrder} counted={counted} />
        </Box>
      ))}
      <Box aria-hidden horizontal justify="space-between">
        {caption(formatDate(inOrder[0]?.date ?? today, 'short', language))}
        {caption(t('history.today'))}
      </Box>
      {caption(t('history.chart.legend'))}
      {wentOver && caption(t('history.chart.over'))}
    </Box>
  );
}

const styles = StyleSheet.create({ panel: { borderRadius: RADIUS.panel } });
