import type { ReactNode } from 'react';
import type { Control, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { findFood } from '../../../core/foods/foods';
import type { DishForm } from '../../../core/schemas/draft.schema';
import { FONT } from '../../constants/theme';
import { useTheme } from '../../context/theme';
import { useLanguage } from '../../hooks/useLanguage';
import { useLayout } from '../../hooks/useLayout';
import { setWords } from '../../store/draft/recount';
import type { Dish } from '../../store/draft/rows';
import { Box } from '../Box';

import { DraftField } from './DraftField';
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
    <Box horizontal wraps gap="xs">
      <DraftField
        control={control}
        name="amountText"
        label={t('review.row.amount')}
        placeholder={t('review.row.amount')}
        autoCapitalize="none"
        onChange={amountText =>
          change(draft => setWords(draft, dish, { amountText }, language))
        }
        outerStyle={[styles.amount, { flexBasis: 136 * textScale }]}
      />
      <DraftField
        control={control}
        name="name"
        label={t('review.row.food')}
        placeholder={tableName ?? t('review.row.food')}
        placeholderTextColor={tableName ? theme.text : theme.muted}
        autoCapitalize="none"
        onChange={name =>
          change(draft => setWords(draft, dish, { name }, language))
        }
        outerStyle={[styles.food, { flexBasis: 150 * textScale }]}
        style={styles.foodText}
      />
    </Box>
  );
}

const styles = StyleSheet.create({
  amount: { flexGrow: 1, flexShrink: 1 },
  food: { flexGrow: 4, flexShrink: 1 },
  foodText: { fontFamily: FONT.medium },
});
