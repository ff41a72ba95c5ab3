import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PortionSize } from '../../../core/schemas/basics.schema';
import type { Blocked } from '../../context/dayActions';
import { useTheme } from '../../context/theme';
import type { Course } from '../../helpers/plates.helper';
import { Box } from '../Box';
import { Button } from '../Button';

import { OtherOptions } from './OtherOptions';
import { PlateRow } from './PlateRow';

/** More than any real meal holds, and few enough to draw at once. */
const PAGE = 25;

type Props = {
  courses: Course[];
  size: PortionSize | null;
  blocked?: Blocked;
  swappable?: boolean;
};

export function MealRows({
  courses,
  size,
  blocked,
  swappable,
}: Props): ReactNode {
  const { t } = useTranslation();
  const borderColor = useTheme().rule;
  const [shown, setShown] = useState(PAGE);
  return (
    <>
      {courses.slice(0, shown).map(({ id, plates, choice }) => (
        <Box key={id} gap="xs" style={[styles.course, { borderColor }]}>
          {plates.map(plate => (
            <PlateRow
              key={plate.id}
              plate={plate}
              size={size}
              swappable={swappable}
              blocked={blocked?.at === plate.id ? blocked : undefined}
            />
          ))}
          {choice && <OtherOptions choice={choice} size={size} />}
        </Box>
      ))}
      {courses.length > shown && (
        <Button
          kind="plain"
          label={t('today.meal.more', { left: courses.length - shown })}
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  course: { paddingVertical: 8, borderTopWidth: 1 },
});
