import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../helpers/format.helper';
import { useLanguage } from '../../hooks/useLanguage';
import { useAppSelector } from '../../hooks/useStore';
import { selectNow } from '../../store/clock.slice';
import { selectHeardAt } from '../../store/follows.slice';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { Chip } from '../Chip';

type Props = { followId: string; live: boolean };

/** Says that a followed list is live, or else how old it is. */
export function Freshness({ followId, live }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useAppSelector(selectNow);
  const heardAt = useAppSelector(state => selectHeardAt(state, followId));

  function age(): string {
    // `now` is read once a minute; further behind than that, the clock was set back.
    if (heardAt === undefined || heardAt > now + 2 * millisecondsInMinute)
      return t('share.age.unknown');
    const minutes = Math.round((now - heardAt) / millisecondsInMinute);
    if (minutes < 1) return t('share.age.now');
    return minutes < minutesInHour
      ? t('share.age.minutes', { minutes })
      : t('share.age.at', { moment: formatDate(heardAt, 'moment', language) });
  }

  return (
    <Box horizontal wraps gap="xs" justify="space-between">
      {live ? (
        <Chip icon="renew" text={t('share.age.live')} />
      ) : (
        <Chip icon="clock" tone="warning" text={age()} />
      )}
      <AppText variant="caption" tone="muted">
        {t('share.followed.readOnly')}
      </AppText>
    </Box>
  );
}
