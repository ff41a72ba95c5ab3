import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GROUPS } from '../../../core/schemas/basics.schema';
import { SPACE } from '../../constants/theme';
import type { PastDay } from '../../export/visit';
import { formatDate } from '../../helpers/format.helper';
import { formatTotal } from '../../helpers/total.helper';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLanguage } from '../../hooks/useLanguage';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { Icon } from '../Icon';
import { Touch } from '../Touch';

const ROOM_FOR_SIX = 375;

type Props = PastDay & { isToday: boolean };

export const DayCard = memo(function DayCard({
  date,
  menu,
  recorded,
  isToday,
}: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { isCramped, room } = useLayout();
  const day = formatDate(date, 'long', language);

  return (
    <Touch onPress={() => navigation.navigate('HistoryDay', { date })}>
      <Box card gap="xs">
        <Box horizontal gap="xs">
          <Box fills horizontal wraps gap="xs" justify="space-between">
            <AppText variant="strong">
              {isToday ? `${t('history.today')} · ${day}` : day}
            </AppText>
            {!recorded && (
              <AppText variant="caption" tone="muted">
                {t('history.notRecorded')}
              </AppText>
            )}
          </Box>
          <Icon name="forward" tone="muted" />
        </Box>
        {recorded && (
          <View style={!isCramped && styles.spread}>
            {GROUPS.map(group => (
              <View
                key={group}
                style={
                  isCramped
                    ? styles.spread
                    : room < ROOM_FOR_SIX && styles.third
                }
              >
                <AppText variant="caption" weight="semibold" tone={group}>
                  {t(`common.group.${group}`)}
                </AppText>
                <AppText>{formatTotal(menu.totals[group], language)}</AppText>
              </View>
            ))}
          </View>
        )}
      </Box>
    </Touch>
  );
});

const styles = StyleSheet.create({
  third: { width: '30%' },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.s,
  },
});
