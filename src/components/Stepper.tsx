import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatDecimal } from '../../core/helpers/decimal.helper';
import { COUNT_STEP } from '../../core/limits';
import { useLanguage } from '../hooks/useLanguage';

import { AppText } from './AppText';
import { Box } from './Box';
import { IconButton } from './Button';

type Props = {
  name: string;
  count: number;
  min: number;
  max: number;
  onChange: (count: number) => void;
};

/** Counts exchanges, half at a time. */
export function Stepper({ name, count, min, max, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Box horizontal gap="xs">
      <IconButton
        icon="subtract"
        kind="soft"
        label={t('common.less', { name })}
        disabled={count <= min}
        onPress={() => onChange(count - COUNT_STEP)}
      />
      <AppText
        aria-live="polite"
        variant="heading"
        centered
        style={styles.count}
      >
        {formatDecimal(count, language)}
      </AppText>
      <IconButton
        icon="add"
        kind="soft"
        label={t('common.more', { name })}
        disabled={count >= max}
        onPress={() => onChange(count + COUNT_STEP)}
      />
    </Box>
  );
}

const styles = StyleSheet.create({ count: { minWidth: 34 } });
