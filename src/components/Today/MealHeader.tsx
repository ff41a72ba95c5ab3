import { minutesInHour } from 'date-fns/constants';
import type { TFunction } from 'i18next';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { IconName } from '../../constants/icons';
import { SIZE } from '../../constants/theme';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { Chip } from '../Chip';
import { Icon } from '../Icon';
import { Touch } from '../Touch';

/** Dietitians name meals in many ways, so the picture goes by the hour. */
function iconAt(time: string): IconName {
  if (time >= '05:00' && time < '10:00') return 'breakfast';
  if (time >= '11:30' && time < '14:30') return 'meal';
  if (time >= '17:30' && time < '21:00') return 'meal';
  return time >= '21:00' || time < '05:00' ? 'night' : 'snack';
}

export function wordWait(wait: number | null, t: TFunction): string {
  if (wait === null) return t('today.meal.next');
  if (wait === 0) return t('today.meal.now');
  const hours = Math.floor(wait / minutesInHour);
  const minutes = wait % minutesInHour;
  if (hours === 0) return t('today.meal.inMinutes', { minutes });
  return minutes === 0
    ? t('today.meal.inHours', { hours })
    : t('today.meal.inBoth', { hours, minutes });
}

type Props = {
  name: string;
  time: string;
  /** Given for the next meal only. */
  minutes?: number | null;
  /** Given once they are all eaten. */
  eatenPlates?: number;
  folded: boolean;
  /** Given where the meal can fold. */
  onFold?: (folded: boolean) => void;
};

export const MealHeader = memo(function MealHeader({
  name,
  time,
  minutes,
  eatenPlates,
  folded,
  onFold,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Box horizontal gap="xs" style={styles.header}>
      <Box fills horizontal wraps gap="xs" justify="space-between">
        <Box horizontal gap="s" style={styles.title}>
          <Icon name={iconAt(time)} tone="danger" />
          <AppText variant="heading" tone="danger" level={2}>
            {name}
            <AppText tone="muted">{`\u2002${time}`}</AppText>
          </AppText>
        </Box>
        {eatenPlates ? (
          <Chip icon="check" text={`${eatenPlates} / ${eatenPlates}`} />
        ) : (
          minutes !== undefined && (
            <Chip icon="timer" text={wordWait(minutes, t)} />
          )
        )}
      </Box>
      {onFold && (
        <>
          <Icon name={folded ? 'down' : 'up'} tone="muted" />
          {/* Laid over the header, since a heading inside a button is lost to screen readers. */}
          <Touch
            aria-label={t(`today.meal.${folded ? 'show' : 'hide'}`, { name })}
            aria-expanded={!folded}
            onPress={() => onFold(!folded)}
            style={StyleSheet.absoluteFill}
          />
        </>
      )}
    </Box>
  );
});

const styles = StyleSheet.create({
  header: { minHeight: SIZE.touch, paddingVertical: 4 },
  title: { maxWidth: '100%' },
});
