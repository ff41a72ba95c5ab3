import { dequal } from 'dequal/lite';
import { memo, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type View } from 'react-native';

import type { MenuMeal } from '../../../core/rules/menu';
import { swappedParts } from '../../../core/rules/row';
import type { PortionSize } from '../../../core/schemas/basics.schema';
import { type Blocked, useDayActions } from '../../context/dayActions';
import { useTheme } from '../../context/theme';
import { coursesOf, isEaten, isSameMeal } from '../../helpers/plates.helper';
import type { NextMeal } from '../../hooks/useNextMeal';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { Button } from '../Button';
import { Icon } from '../Icon';

import { LimitNotice } from './LimitNotice';
import { MealHeader } from './MealHeader';
import { MealRows } from './MealRows';
import { OtherOptions } from './OtherOptions';

type Props = {
  served: MenuMeal;
  size: PortionSize;
  /** Given if this is the next meal. */
  next?: NextMeal;
  /** On a very long menu every meal can fold, and this says how it starts. */
  crowded?: 'open' | 'folded';
  blocked?: Blocked;
};

function isUnchanged(
  { served: before, ...restBefore }: Props,
  { served: after, ...restAfter }: Props,
): boolean {
  return isSameMeal(before, after) && dequal(restBefore, restAfter);
}

export const MealCard = memo(function MealCard({
  served,
  size,
  next,
  crowded,
  blocked,
}: Props): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const actions = useDayActions();
  const allButton = useRef<View>(null);
  const { meal, rows, choices } = served;
  const courses = coursesOf(served);
  const plates = courses.flatMap(course => course.plates);
  const wholeMeal = choices.find(choice => choice.id === meal.id);
  const finished = plates.length > 0 && plates.every(isEaten);

  // A finished meal is folded when the day opens, never under the user's hand, and not over an Undo.
  const [folded, setFolded] = useState(
    crowded === 'folded' ||
      (actions !== null &&
        finished &&
        !rows.some(row => swappedParts(row.record))),
  );
  const canFold = finished || crowded !== undefined;
  if (folded && !canFold) setFolded(false);
  const all = t(finished ? 'today.meal.untickAll' : 'today.meal.tickAll');
  const rule = [styles.ruled, { borderColor: theme.rule }];

  return (
    <Box card style={[styles.card, next && { borderColor: theme.brand }]}>
      <MealHeader
        name={meal.name}
        time={meal.time}
        minutes={next?.minutes}
        eatenPlates={finished ? plates.length : undefined}
        folded={folded}
        onFold={canFold ? setFolded : undefined}
      />
      {!folded && (
        <>
          <MealRows courses={courses} size={size} blocked={blocked} />
          {meal.notes.length > 0 && (
            <Box
              horizontal
              gap="s"
              align="flex-start"
              style={[rule, styles.part]}
            >
              <Icon name="note" tone="muted" size={18} />
              <AppText variant="caption" tone="muted">
                {meal.notes.join('\n')}
              </AppText>
            </Box>
          )}
          {actions?.canTick && plates.length > 1 && (
            <Box style={rule}>
              <Button
                ref={allButton}
                pill
                kind={finished ? 'muted' : 'plain'}
                icon={finished ? 'undo' : 'checkAll'}
                label={all}
                aria-label={`${all}: ${meal.name}`}
                onPress={() => actions.setEaten(meal.id, plates, !finished)}
              />
            </Box>
          )}
          {blocked?.at === meal.id && (
            <Box style={styles.part}>
              <LimitNotice
                blocked={blocked}
                onLeave={() => allButton.current?.focus()}
              />
            </Box>
          )}
          {wholeMeal && (
            <Box gap="xs" style={[rule, styles.part]}>
              <OtherOptions wholeMeal choice={wholeMeal} size={size} />
            </Box>
          )}
        </>
      )}
    </Box>
  );
}, isUnchanged);

const styles = StyleSheet.create({
  card: { paddingVertical: 2 },
  ruled: { borderTopWidth: 1 },
  part: { paddingVertical: 8 },
});
