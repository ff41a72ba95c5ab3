import type { ReactNode } from 'react';
import type { Control, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { findFood } from '../../../core/foods/foods';
import type { DishForm } from '../../../core/schemas/draft.schema';
import { useTheme } from '../../context/theme';
import { useLanguage } from '../../hooks/useLanguage';
import { useLayout } from '../../hooks/useLayout';
import { setWords } from '../../store/draft/recount';
import type { Dish } from '../../store/draft/rows';
import { Box } from '../Box';

import { WrappingField } from './WrappingField';
import { useEditor } from './editor';

type Props = { control: Control<DishForm, unknown, FieldValues>; dish: Dish };

/** The amount and the food, in the order that a list writes them. */
export function DishWords({ control, dish }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const theme = useTheme();
  const { textScale } = useLayout();
  const { change } = useEditor();
  const tableName = findFood(dish[0].foodId)?.name[language];
  return (
    <Box horizontal wraps gap="xs" align="flex-start">
      <WrappingField
        control={control}
        name="amountText"
        label={t('review.row.amount')}
        text={dish[0].amountText}
        autoCapitalize="none"
        onChange={amountText =>
          change(draft => setWords(draft, dish, { amountText }, language))
        }
        outerStyle={[styles.amount, { flexBasis: 130 * textScale }]}
      />
      <WrappingField
        control={control}
        name="name"
        label={t('review.row.food')}
        text={dish[0].name}
        placeholder={tableName}
        placeholderTextColor={tableName ? theme.text : theme.muted}
        autoCapitalize="none"
        onChange={name =>
          change(draft => setWords(draft, dish, { name }, language))
        }
        outerStyle={[styles.food, { flexBasis: 110 * textScale }]}
      />
    </Box>
  );
}

const styles = StyleSheet.create({
  amount: { flexGrow: 1, flexShrink: 1 },
  food: { flexGrow: 5, flexShrink: 1 },
});
