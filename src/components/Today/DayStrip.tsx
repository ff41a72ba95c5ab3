import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACE } from '../../constants/theme';
import { useTheme } from '../../context/theme';
import { formatDate } from '../../helpers/format.helper';
import { useLanguage } from '../../hooks/useLanguage';
import { useLayout } from '../../hooks/useLayout';
import type { OtherDayCountdown } from '../../hooks/useNextMeal';
import { dateOf, type NearDay } from '../../hooks/useShownDay';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { Touch } from '../Touch';

import { wordWait } from './MealHeader';

const NARROWEST_BOX = 86;

type Props = {
  today: string;
  days: readonly NearDay[];
  shown: NearDay;
  countdown?: OtherDayCountdown;
  /** For an old copy, whose days must not be called today and tomorrow. */
  datesOnly?: boolean;
  onShow: (day: NearDay) => void;
};

export const DayStrip = memo(function DayStrip({
  today,
  days,
  shown,
  countdown,
  datesOnly,
  onShow,
}: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const theme = useTheme();
  const flexBasis = NARROWEST_BOX * useLayout().textScale;
  return (
    <Box
      role="radiogroup"
      aria-label={t('today.days.label')}
      horizontal
      wraps
      gap="xs"
    >
      {days.map(day => {
        const date = dateOf(day, today);
        const chosen = day === shown;
        return (
          <Touch
            key={day}
            role="radio"
            aria-checked={chosen}
            onPress={() => onShow(day)}
            style={[
              styles.day,
              {
                flexBasis,
                backgroundColor: chosen ? theme.fill : theme.card,
                borderColor: chosen ? theme.fill : theme.rule,
              },
            ]}
          >
            <AppText
              variant="caption"
              weight="bold"
              tone={chosen ? 'onFill' : 'text'}
            >
              {datesOnly
                ? formatDate(date, 'long', language)
                : t(`today.days.${day}`)}
            </AppText>
            {!datesOnly && (
              <AppText variant="caption" tone={chosen ? 'onFill' : 'muted'}>
                {formatDate(date, 'short', language)}
              </AppText>
            )}
            {countdown?.date === date && day !== 'today' && (
              <AppText
                variant="caption"
                weight="semibold"
                tone="action"
                centered
              >{`${t('reminders.countdown.next')}: ${wordWait(countdown.minutes, t)}`}</AppText>
            )}
          </Touch>
        );
      })}
    </Box>
  );
});

const styles = StyleSheet.create({
  day: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
