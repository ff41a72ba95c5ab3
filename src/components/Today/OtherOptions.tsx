import { dequal } from 'dequal/lite';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { MenuChoice } from '../../../core/rules/menu';
import type { PortionSize } from '../../../core/schemas/basics.schema';
import { RADIUS, SPACE } from '../../constants/theme';
import { useDayActions } from '../../context/dayActions';
import { useTheme } from '../../context/theme';
import { foodLinesOf, nameOfRows } from '../../helpers/foodLines.helper';
import { useLanguage } from '../../hooks/useLanguage';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { Touch } from '../Touch';

import { FoodLines } from './FoodLines';
import { TICK_SIZE } from './TickMark';

type Props = {
  choice: MenuChoice;
  size: PortionSize | null;
  wholeMeal?: boolean;
};

/** The dietitian's alternatives to what is on the menu. One tap puts one in its place. */
export const OtherOptions = memo(function OtherOptions({
  choice,
  size,
  wholeMeal,
}: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const theme = useTheme();
  const actions = useDayActions();
  const { isCramped } = useLayout();
  const pick = choice.settled ? undefined : actions?.pick;
  const frame = [
    styles.option,
    !isCramped && [styles.inLine, !wholeMeal && styles.underRow],
    { borderColor: pick ? theme.accent : theme.rule },
  ];

  return choice.options
    .filter(({ option }) => option !== choice.chosen)
    .map(({ option, items }, position) => {
      const name = nameOfRows(items, language);
      const lines = foodLinesOf(items, size, language);
      const words = (
        <Box fills={!isCramped}>
          <AppText variant="caption" weight="bold" tone="muted">
            {t(wholeMeal ? 'today.option.orMeal' : 'today.option.or')}
          </AppText>
          <FoodLines light lines={lines} />
          {lines.some(line => line.example) && (
            <AppText variant="caption" tone="muted">
              {t('today.option.example', {
                name: lines
                  .flatMap(line => (line.example ? line.name : []))
                  .join(', '),
              })}
            </AppText>
          )}
        </Box>
      );
      // Keyed by place, so that the focus stays where it is when two options trade places.
      return pick ? (
        <Touch
          key={position}
          onPress={() => pick(choice.id, option, name)}
          style={frame}
        >
          {words}
          <AppText variant="caption" weight="bold" tone="accent">
            {t('today.option.pick')}
          </AppText>
        </Touch>
      ) : (
        <Box key={position} style={frame}>
          {words}
        </Box>
      );
    });
}, dequal);

const styles = StyleSheet.create({
  option: {
    gap: SPACE.xs,
    paddingHorizontal: SPACE.s,
    paddingVertical: SPACE.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADIUS.control,
  },
  inLine: { flexDirection: 'row', alignItems: 'center' },
  underRow: { marginLeft: TICK_SIZE },
});
