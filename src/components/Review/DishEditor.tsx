import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import type { PortionSize } from '../../../core/schemas/basics.schema';
import { DishFormSchema } from '../../../core/schemas/draft.schema';
import { RADIUS, SPACE } from '../../constants/theme';
import { useServices } from '../../context/services';
import { useTheme } from '../../context/theme';
import { useLanguage } from '../../hooks/useLanguage';
import { type Dish, isBlank, noteOf, setNote } from '../../store/draft/rows';
import { Box } from '../Box';
import { Chip } from '../Chip';

import { DishPart } from './DishPart';
import { DishRemarks } from './DishRemarks';
import { DishWords } from './DishWords';
import { FieldError } from './FieldError';
import { WrappingField } from './WrappingField';
import { useEditor, useSpot } from './editor';
import { useDraftForm } from './useDraftForm';
import { nameOfDish } from './wording';

type Props = { dish: Dish; portionSize: PortionSize };

/** A row: its amount and food, then its group and count. A mixed dish has several of the latter. */
export function DishEditor({ dish, portionSize }: Props): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const { change } = useEditor();
  const [first] = dish;
  const name = nameOfDish(dish, t, useLanguage());
  const { control, formState, setFocus } = useDraftForm(
    DishFormSchema,
    useMemo(
      () => ({
        name: dish[0].name,
        amountText: dish[0].amountText,
        note: noteOf(dish),
        counts: dish.map(row => row.count),
      }),
      [dish],
    ),
  );
  const { Form } = useServices();
  const { errors } = formState;
  const noteShown = dish.some(row => row.noteShown);
  const awaited =
    noteShown && !noteOf(dish) ? 'note' : isBlank(first) && 'amountText';
  const spot = useSpot(first.id, awaited ? () => setFocus(awaited) : undefined);

  return (
    <Box
      ref={spot}
      role="group"
      aria-label={name}
      tabIndex={-1}
      gap="xs"
      style={[
        styles.dish,
        dish.some(row => row.flagged) && {
          backgroundColor: theme.warningSurface,
          borderColor: theme.warningBorder,
        },
      ]}
    >
      {dish.length > 1 && (
        <Box align="flex-start">
          <Chip icon="meal" text={t('review.row.mixedDish')} />
        </Box>
      )}
      <Form>
        <DishWords control={control} dish={dish} />
        {dish.map((part, index) => (
          <DishPart
            key={part.id}
            control={control}
            dish={dish}
            part={part}
            index={index}
            name={name}
            portionSize={portionSize}
          />
        ))}
        {noteShown && (
          <WrappingField
            control={control}
            name="note"
            icon="note"
            label={t('review.note.label')}
            text={noteOf(dish)}
            onChange={note => change(draft => setNote(draft, dish, note))}
          />
        )}
      </Form>
      {errors.counts && <FieldError kind="count" />}
      {(errors.name || errors.amountText || errors.note) && (
        <FieldError kind="tooLong" />
      )}
      <DishRemarks dish={dish} portionSize={portionSize} />
    </Box>
  );
}

const styles = StyleSheet.create({
  // The border is always there, so that no field moves when a flag comes or goes.
  dish: {
    marginHorizontal: -SPACE.xs - 2,
    padding: SPACE.xs,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.panel,
    // A browser then repaints only the row being typed in, not the whole list.
    ...Platform.select<object>({ web: { contain: 'content' } }),
  },
});
