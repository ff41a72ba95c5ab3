import { dequal } from 'dequal/lite';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type Weekday, WEEKDAYS } from '../../../core/helpers/calendar.helper';
import { RADIUS } from '../../constants/theme';
import { useTheme } from '../../context/theme';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { Icon } from '../Icon';
import { Touch } from '../Touch';

const ROOM_FOR_SEVEN = 360;

type Props = {
  shown: Weekday;
  /** The days that need a look. */
  marked?: Weekday[];
  onShow: (day: Weekday) => void;
};

export const WeekdayTabs = memo(function WeekdayTabs({
  shown,
  marked = [],
  onShow,
}: Props): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const inTwoRows = useLayout().room < ROOM_FOR_SEVEN;
  return (
    <Box
      role="radiogroup"
      aria-label={t('review.days.label')}
      horizontal
      wraps
      align="stretch"
      style={styles.strip}
    >
      {WEEKDAYS.map(day => {
        const [chosen, isMarked] = [day === shown, marked.includes(day)];
        const name = t(`common.weekday.${day}`);
        const tone = chosen ? 'onFill' : isMarked ? 'warning' : 'text';
        return (
          <Touch
            key={day}
            role="radio"
            aria-checked={chosen}
            aria-label={
              isMarked ? t('review.days.marked', { day: name }) : name
            }
            onPress={() => onShow(day)}
            style={[
              styles.day,
              inTwoRows && styles.quarter,
              { backgroundColor: theme.card, borderColor: theme.rule },
              isMarked && {
                backgroundColor: theme.warningSurface,
                borderColor: theme.warningBorder,
              },
              chosen && {
                backgroundColor: theme.fill,
                borderColor: theme.fill,
              },
            ]}
          >
            <AppText variant="caption" weight="bold" tone={tone}>
              {t(`common.weekdayShort.${day}`)}
            </AppText>
            {isMarked && <Icon name="warning" tone={tone} size={16} />}
          </Touch>
        );
      })}
    </Box>
  );
}, dequal);

const styles = StyleSheet.create({
  strip: { gap: 3 },
  quarter: { flexBasis: '22%', paddingHorizontal: 0 },
  day: {
    flexGrow: 1,
    alignItems: 'center',
    minHeight: 50,
    padding: 4,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
