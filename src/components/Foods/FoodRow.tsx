import { memo, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import type { Food } from '../../../core/foods/foods';
import type { Language } from '../../../core/schemas/basics.schema';
import { RADIUS, SIZE, SPACE } from '../../constants/theme';
import { useTheme } from '../../context/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touch } from '../Touch';

import { FoodName } from './FoodName';

type Props = {
  food: Food;
  language: Language;
  amount: string;
  /** Shown where the list mixes groups. */
  groupName?: string;
  stacked: boolean;
  /** Given where one of the rows stays chosen. */
  chosen?: boolean;
  skipsTab?: boolean;
  onPress?: (food: Food) => void;
};

/** A line never breaks after a number or inside brackets. */
function unbroken(amount: string): string {
  return amount.replace(/\(.*?\)|[\d¼½¾⅓⅔] /g, part =>
    part.replace(/ /g, '\u00a0'),
  );
}

export const FoodRow = memo(function FoodRow({
  food,
  language,
  amount,
  groupName,
  stacked,
  chosen,
  skipsTab,
  onPress,
}: Props): ReactNode {
  const theme = useTheme();
  const style = [
    styles.row,
    !stacked && styles.across,
    { borderColor: theme.rule },
    chosen && [
      styles.chosen,
      { backgroundColor: theme.actionSurface, borderColor: theme.brand },
    ],
  ];
  const content = (
    <>
      {chosen && <Icon name="check" size={20} />}
      <View style={!stacked && styles.name}>
        <FoodName food={food} language={language} />
        {groupName ? (
          <AppText variant="caption" tone={food.group}>
            {groupName}
          </AppText>
        ) : null}
      </View>
      <AppText
        tone={chosen ? 'onActionSurface' : 'muted'}
        style={!stacked && styles.amount}
      >
        {unbroken(amount)}
      </AppText>
    </>
  );

  return onPress ? (
    <Touch
      role={chosen === undefined ? 'button' : 'radio'}
      aria-checked={chosen}
      // On Android it would hide the row from the arrow keys too.
      tabIndex={skipsTab && Platform.OS === 'web' ? -1 : 0}
      onPress={() => onPress(food)}
      style={style}
    >
      {content}
    </Touch>
  ) : (
    <View accessible role="listitem" style={style}>
      {content}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: SIZE.touch, paddingVertical: SPACE.s, borderTopWidth: 1 },
  across: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  chosen: {
    marginHorizontal: -SPACE.s,
    paddingHorizontal: SPACE.s - 2,
    borderWidth: 2,
    borderTopWidth: 2,
    borderRadius: RADIUS.control,
  },
  name: { flex: 1 },
  amount: { maxWidth: '56%', textAlign: 'right' },
});
