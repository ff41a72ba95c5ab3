import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { findFood } from '../../../core/foods/foods';
import {
  PORTION_SIZES,
  type PortionSize,
} from '../../../core/schemas/basics.schema';
import { useAppDispatch } from '../../hooks/useStore';
import { preferencesChanged } from '../../store/preferences.slice';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { Segments } from '../Segments';

type Props = {
  size: PortionSize;
  /** A list sets the size, so there is nothing to choose. */
  ofList: boolean;
};

export function PortionSizeChoice({ size, ofList }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Box gap="xs">
      {!ofList && (
        <Segments
          label={t('tables.size.label')}
          options={PORTION_SIZES.map(value => ({
            value,
            label: t(`tables.size.${value}`),
          }))}
          value={size}
          onChange={guestPortionSize =>
            dispatch(preferencesChanged({ guestPortionSize }))
          }
        />
      )}
      <AppText variant="caption" tone="muted" centered>
        {t(ofList ? 'tables.size.ofList' : 'tables.size.check', {
          size: t(`tables.size.${size}`),
          grams: findFood('muz')?.portions[size].weight?.value,
        })}
      </AppText>
    </Box>
  );
}
