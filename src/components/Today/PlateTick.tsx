import { type ReactNode, type Ref, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { factsOf, swappedParts } from '../../../core/rules/row';
import { SIZE, SPACE } from '../../constants/theme';
import { useDayActions } from '../../context/dayActions';
import { type FoodLine, nameOfRows } from '../../helpers/foodLines.helper';
import { isEaten, type Plate } from '../../helpers/plates.helper';
import { useLanguage } from '../../hooks/useLanguage';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { Touch } from '../Touch';

import { FoodLines, wordMeasure } from './FoodLines';
import { TickMark } from './TickMark';

/** The row's buttons move to a line of their own before the food gets less room than this. */
const NARROWEST = { oneFood: 170, several: 240 };

type Props = { plate: Plate; lines: FoodLine[]; ref: Ref<View> };

/** The tick and its foods, all of it one checkbox. */
export function PlateTick({ plate, lines, ref }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const actions = useDayActions();
  const wordsId = useId();
  const eaten = isEaten(plate);
  const replaced = plate.records.filter(swappedParts).map(factsOf);
  const remarks = [
    replaced.length > 0 &&
      t(plate.records.length > 1 ? 'today.row.partOf' : 'today.row.insteadOf', {
        name: nameOfRows(replaced, language),
        group: replaced.map(row => t(`common.group.${row.group}`)).join(', '),
      }),
    lines.some(line => line.example) && t('today.row.example'),
    ...plate.notes,
  ].filter(Boolean);

  const narrowest =
    NARROWEST[
      lines.length > 1 || plate.records.length > 1 ? 'several' : 'oneFood'
    ];
  const checkbox = {
    ref,
    role: 'checkbox',
    'aria-checked': eaten,
    'aria-label': lines.map(line => line.name).join(' + '),
    'aria-describedby': wordsId,
    accessibilityHint: [
      ...lines.map(line => wordMeasure(line, t, language)),
      ...remarks,
      ...(lines.some(line => line.starred) ? [t('today.starNote')] : []),
    ].join('. '),
    style: [styles.tick, { flexBasis: narrowest * useLayout().textScale }],
    children: (
      <>
        <TickMark eaten={eaten} readOnly={!actions?.canTick} />
        <Box id={wordsId} fills>
          <FoodLines lines={lines} />
          {remarks.length > 0 && (
            <AppText variant="caption" tone="muted">
              {remarks.join('\n')}
            </AppText>
          )}
        </Box>
      </>
    ),
  } satisfies ViewProps & Record<string, unknown>;

  return actions?.canTick ? (
    <Touch
      {...checkbox}
      onPress={() => actions.setEaten(plate.id, [plate], !eaten)}
    />
  ) : (
    <View {...checkbox} accessible aria-disabled />
  );
}

const styles = StyleSheet.create({
  tick: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACE.s,
    minHeight: SIZE.touch,
  },
});
