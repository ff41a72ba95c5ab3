import { type ReactNode, type Ref, useImperativeHandle, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MealFormSchema } from '../../../core/schemas/draft.schema';
import type { Meal } from '../../../core/schemas/list.schema';
import { FONT } from '../../constants/theme';
import { useServices } from '../../context/services';
import { useLayout } from '../../hooks/useLayout';
import { Box } from '../Box';

import { DraftField } from './DraftField';
import { FieldError } from './FieldError';
import { useDraftForm } from './useDraftForm';
import { shortened } from './wording';

type Heading = Pick<Meal, 'name' | 'time'>;

export type MealFieldsHandle = { focusName: () => void };

type Props = Heading & {
  ref?: Ref<MealFieldsHandle>;
  onChange: (fields: Partial<Heading>) => void;
  /** Enter, in either field. */
  onSubmit?: () => void;
  /** A button after the time. */
  children?: ReactNode;
};

export function MealFields({
  ref,
  name,
  time,
  onChange,
  onSubmit,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { TimeField } = useServices();
  const { textScale } = useLayout();
  const { control, formState, setFocus } = useDraftForm(
    MealFormSchema,
    useMemo(() => ({ name, time }), [name, time]),
  );
  const { errors } = formState;
  useImperativeHandle(ref, () => ({ focusName: () => setFocus('name') }));
  return (
    <Box gap="xs">
      <Box horizontal wraps gap="xs" justify="space-between">
        <DraftField
          control={control}
          name="name"
          label={t('review.meal.name')}
          placeholder={t('review.meal.nameShort')}
          onChange={text => onChange({ name: text })}
          onSubmitEditing={onSubmit}
          outerStyle={[styles.name, { flexBasis: 100 * textScale }]}
          style={styles.nameText}
        />
        <TimeField
          label={t('review.meal.time', {
            name: shortened(name) || t('review.meal.unnamed'),
          })}
          value={time}
          invalid={Boolean(errors.time)}
          onChange={text => onChange({ time: text })}
          onSubmit={onSubmit}
        />
        {children}
      </Box>
      {errors.name && <FieldError kind={name.trim() ? 'tooLong' : 'name'} />}
      {errors.time && <FieldError kind="time" />}
    </Box>
  );
}

const styles = StyleSheet.create({
  name: { flexGrow: 1, flexShrink: 1 },
  nameText: { fontFamily: FONT.bold },
});
