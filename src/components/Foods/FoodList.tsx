import { type ReactNode, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { amountOf } from '../../../core/foods/amount';
import type { Food } from '../../../core/foods/foods';
import { formatDecimal } from '../../../core/helpers/decimal.helper';
import type { Group, PortionSize } from '../../../core/schemas/basics.schema';
import { useLanguage } from '../../hooks/useLanguage';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Icon } from '../Icon';

import { FoodRow } from './FoodRow';

/** Drawn with the keystroke; the rows under the fold follow when there is time. */
const FIRST_SCREEN = 8;
/** Of a search across the groups, only the best matches are drawn unasked. */
const BEST_MATCHES = 24;
const NONE: Food[] = [];

type Props = {
  /** Must stay the same array while its content does. */
  foods: Food[];
  /** Left out where the foods are of several groups. */
  group?: Group;
  portionSize: PortionSize;
  /** The exchanges that each amount stands for. */
  count?: number;
  /** Makes the rows a set of radio buttons. */
  chosenId?: string | null;
  onPress?: (food: Food) => void;
};

export function FoodList({
  foods,
  group,
  portionSize,
  count = 1,
  chosenId,
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isCramped } = useLayout();
  const [unfolded, setUnfolded] = useState(NONE);
  const isSettled = useDeferredValue(foods, NONE) === foods;
  const most = group || unfolded === foods ? foods.length : BEST_MATCHES;
  const shown = foods.slice(0, isSettled ? most : FIRST_SCREEN);

  const title = group
    ? t(`common.group.${group}`)
    : t('tables.found', { total: foods.length });

  if (foods.length === 0)
    return (
      <View role="alert">
        <EmptyState
          icon="search"
          title={t('tables.noFood')}
          text={
            group
              ? t('tables.noFoodInGroup', { group: title })
              : t('tables.noFoodHint')
          }
        />
      </View>
    );

  const isChoice = chosenId !== undefined;
  // The foods are one stop for Tab, so Save is next. The arrow keys move among them.
  const tabStop = shown.find(food => food.id === chosenId) ?? shown[0];
  return (
    <Box gap="xs">
      <Box horizontal wraps gap="xs" justify="space-between">
        <Box horizontal gap="s">
          {group && <Icon name={group} tone={group} />}
          <AppText aria-live="polite" variant="heading" level={2}>
            {title}
          </AppText>
        </Box>
        <AppText variant="caption" tone="muted">
          {count === 1
            ? t('tables.oneExchange')
            : t('tables.exchanges', { total: formatDecimal(count, language) })}
        </AppText>
      </Box>
      {foods.some(food => food.fastSugar) && (
        <AppText variant="caption" tone="warning">
          {t('tables.starLegend')}
        </AppText>
      )}
      <View
        role={isChoice ? 'radiogroup' : onPress ? 'toolbar' : 'list'}
        aria-label={title}
      >
        {/* Keyed by place, so that typing rewords the rows and builds none anew. */}
        {shown.map((food, place) => (
          <FoodRow
            key={place}
            food={food}
            language={language}
            amount={amountOf(food, count, portionSize, language)}
            groupName={group ? undefined : t(`common.group.${food.group}`)}
            stacked={isCramped}
            chosen={isChoice ? food.id === chosenId : undefined}
            skipsTab={food !== tabStop}
            onPress={onPress}
          />
        ))}
      </View>
      {isSettled && shown.length < foods.length && (
        <Button
          kind="quiet"
          icon="down"
          label={t('tables.showAll')}
          onPress={() => setUnfolded(foods)}
        />
      )}
    </Box>
  );
}
