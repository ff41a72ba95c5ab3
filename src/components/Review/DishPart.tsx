import { type ReactNode, useState } from 'react';
import type { Control, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PortionSize } from '../../../core/schemas/basics.schema';
import type { DishForm } from '../../../core/schemas/draft.schema';
import { FONT, SIZE } from '../../constants/theme';
import { useLanguage } from '../../hooks/useLanguage';
import { useLayout } from '../../hooks/useLayout';
import { setCount, setFood, setGroup } from '../../store/draft/recount';
import { type Dish, removeRows } from '../../store/draft/rows';
import type { DraftRow } from '../../types/draft.type';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { IconButton } from '../Button';
import { onNeed } from '../onNeed';

import { DraftField } from './DraftField';
import { GroupButton } from './GroupButton';
import { useEditor } from './editor';

const DishMenu = onNeed(() => import('./DishMenu'));
const FoodPickerSheet = onNeed(() => import('../Foods/FoodPickerSheet'));
const MoveSheet = onNeed(() => import('./MoveSheet'));

/** With less, the line stays whole only without its gaps and its "×". */
const ROOM_FOR_SIGN = 360;

type Props = {
  control: Control<DishForm, unknown, FieldValues>;
  dish: Dish;
  part: DraftRow;
  index: number;
  name: string;
  portionSize: PortionSize;
};

/** One group of a dish with its count. The first also holds the dish's menu. */
export function DishPart({
  control,
  dish,
  part,
  index,
  name,
  portionSize,
}: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { textScale, room } = useLayout();
  const isTight = room < ROOM_FOR_SIGN;
  const { change, remove } = useEditor();
  const [sheet, setSheet] = useState<'menu' | 'food' | 'move' | null>(null);
  const close = (): void => setSheet(null);
  const partName =
    dish.length > 1 && part.group
      ? `${name} (${t(`common.group.${part.group}`)})`
      : name;

  return (
    <Box horizontal wraps gap="xs" style={isTight && styles.tight}>
      <GroupButton
        name={name}
        group={part.group}
        tight={isTight}
        onChoose={group =>
          change(draft => setGroup(draft, dish, part.id, group, language))
        }
      />
      <Box horizontal gap="xs">
        {!isTight && (
          <AppText aria-hidden tone="muted">
            ×
          </AppText>
        )}
        <DraftField
          control={control}
          name={`counts.${index}`}
          label={t('review.row.count', { name: partName })}
          inputMode="decimal"
          selectTextOnFocus
          onChange={count =>
            change(draft => setCount(draft, dish, part.id, count))
          }
          outerStyle={{ width: (isTight ? 12 : 20) + 34 * textScale }}
          style={styles.count}
        />
      </Box>
      <Box horizontal style={[styles.buttons, index > 0 && styles.underMenu]}>
        <IconButton
          kind="muted"
          icon="delete"
          label={t('review.delete', { name: partName })}
          onPress={() => remove(draft => removeRows(draft, [part]), partName)}
        />
        {index === 0 && (
          <IconButton
            kind="muted"
            icon="more"
            label={t('review.more', { name })}
            onPress={() => setSheet('menu')}
          />
        )}
      </Box>
      {sheet === 'menu' && (
        <DishMenu dish={dish} title={name} onOpen={setSheet} onClose={close} />
      )}
      {sheet === 'move' && <MoveSheet dish={dish} onClose={close} />}
      {sheet === 'food' && (
        <FoodPickerSheet
          portionSize={portionSize}
          onPick={food => {
            close();
            change(draft => setFood(draft, dish, food, language));
          }}
          onClose={close}
        />
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  count: { paddingHorizontal: 0, textAlign: 'center', fontFamily: FONT.bold },
  tight: { columnGap: 2 },
  buttons: { marginLeft: 'auto' },
  underMenu: { marginRight: SIZE.touch },
});
