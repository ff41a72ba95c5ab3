import { dequal } from 'dequal/lite';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PortionSize } from '../../../core/schemas/basics.schema';
import { RADIUS, SIZE, SPACE } from '../../constants/theme';
import { useTheme } from '../../context/theme';
import { removeMealOption } from '../../store/draft/meals';
import type { Line, OptionLine } from '../../store/draft/outline';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { IconButton } from '../Button';

import { AddRowButtons } from './AddRowButtons';
import { DishEditor } from './DishEditor';
import { NoteEditor } from './NoteEditor';
import { useEditor } from './editor';

type HeadProps = { mealId: string; line: OptionLine };

function OptionHead({ mealId, line: { option, place } }: HeadProps): ReactNode {
  const { t } = useTranslation();
  const { remove } = useEditor();
  const name = t('review.meal.option', { place });
  return (
    <Box
      horizontal
      justify="space-between"
      style={[styles.head, { backgroundColor: useTheme().accentSurface }]}
    >
      <AppText weight="bold" tone="accent">
        {option === null
          ? t('review.meal.everyOption')
          : place > 1
            ? `${t('review.link.or')} ${name}`
            : name}
      </AppText>
      {option !== null && (
        <IconButton
          kind="plain"
          icon="delete"
          label={t('review.delete', { name })}
          onPress={() =>
            remove(draft => removeMealOption(draft, mealId, option), name)
          }
        />
      )}
    </Box>
  );
}

type Props = { mealId: string; line: Line; portionSize: PortionSize };

export const MealLine = memo(function MealLine({
  mealId,
  line,
  portionSize,
}: Props): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  switch (line.kind) {
    case 'note':
      return (
        <Box style={styles.note}>
          <NoteEditor mealId={mealId} id={line.id} text={line.text} />
        </Box>
      );
    case 'optionHead':
      return <OptionHead mealId={mealId} line={line} />;
    case 'optionFoot':
      return (
        <AddRowButtons
          mealId={mealId}
          mealOption={line.option}
          portionSize={portionSize}
        />
      );
    case 'dish': {
      const joint = line.link === 'first' ? null : line.link;
      return (
        <Box style={!joint && [styles.apart, { borderColor: theme.rule }]}>
          <Box
            style={line.link && [styles.choice, { borderColor: theme.accent }]}
          >
            {joint && (
              <AppText weight="bold" tone="accent">
                {t(`review.link.${joint}`)}
              </AppText>
            )}
            <DishEditor dish={line.dish} portionSize={portionSize} />
          </Box>
        </Box>
      );
    }
  }
}, dequal);

const styles = StyleSheet.create({
  head: {
    minHeight: SIZE.touch,
    marginTop: SPACE.xs,
    paddingLeft: SPACE.s,
    borderRadius: RADIUS.control,
  },
  apart: { marginTop: 4, paddingTop: 4, borderTopWidth: 2 },
  choice: { marginLeft: -SPACE.xs, paddingLeft: SPACE.s, borderLeftWidth: 3 },
  note: { marginTop: SPACE.xs },
});
