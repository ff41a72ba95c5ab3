import { dequal } from 'dequal/lite';
import { memo, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type View } from 'react-native';

import { factsOf, swappedParts } from '../../../core/rules/row';
import type { PortionSize } from '../../../core/schemas/basics.schema';
import type { RowRecord } from '../../../core/schemas/day.schema';
import { RADIUS, SPACE } from '../../constants/theme';
import { type Blocked, useDayActions } from '../../context/dayActions';
import { foodLinesOf, nameOfRows } from '../../helpers/foodLines.helper';
import type { Plate } from '../../helpers/plates.helper';
import { useLanguage } from '../../hooks/useLanguage';
import { Box } from '../Box';
import { Button, IconButton } from '../Button';

import { ChangedNotice } from './ChangedNotice';
import { FlagMark } from './FlagMark';
import { LimitNotice } from './LimitNotice';
import { PlateTick } from './PlateTick';

type ButtonsProps = {
  record: RowRecord;
  inDish: boolean;
  isExample: boolean;
  onSwap: () => void;
  onUndo: () => void;
};

function SwapButtons({
  record,
  inDish,
  isExample,
  onSwap,
  onUndo,
}: ButtonsProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const words = {
    name: nameOfRows([inDish ? factsOf(record) : record], language),
    group: t(`common.group.${record.group}`),
  };
  const soft = { pill: true, kind: 'soft', style: styles.button } as const;
  return (
    <>
      {swappedParts(record) && (
        <Button
          {...soft}
          icon="undo"
          label={t('common.undo')}
          aria-label={t('today.row.undo', {
            name: nameOfRows([record], language),
          })}
          onPress={onUndo}
        />
      )}
      {inDish || isExample ? (
        <Button
          {...soft}
          icon="swap"
          label={inDish ? words.group : t('today.row.choose')}
          aria-label={t(
            `today.row.${inDish ? 'swapPart' : 'chooseFor'}`,
            words,
          )}
          onPress={onSwap}
        />
      ) : (
        <IconButton
          kind="soft"
          icon="swap"
          label={t('today.row.swap', words)}
          onPress={onSwap}
        />
      )}
    </>
  );
}

type Props = {
  plate: Plate;
  size: PortionSize | null;
  blocked?: Blocked;
  swappable?: boolean;
};

/** Compared by value, since each edit makes the whole menu anew. */
export const PlateRow = memo(function PlateRow({
  plate,
  size,
  blocked,
  swappable = true,
}: Props): ReactNode {
  const actions = useDayActions();
  const lines = foodLinesOf(plate.records, size, useLanguage());
  const isExample = lines.some(line => line.example);
  const tick = useRef<View>(null);
  // A button that is about to go hands the keyboard's focus to its row.
  const focusRow = (): void => tick.current?.focus();

  return (
    <>
      <Box horizontal wraps gap="xs" justify="flex-end">
        <PlateTick ref={tick} plate={plate} lines={lines} />
        {actions && swappable && (
          <Box
            horizontal
            wraps
            gap="xs"
            justify="flex-end"
            style={styles.buttons}
          >
            {plate.records.map(record => (
              <SwapButtons
                key={record.itemId}
                record={record}
                inDish={plate.records.length > 1}
                isExample={isExample}
                onSwap={() => {
                  if (isExample) focusRow();
                  actions.swap(record);
                }}
                onUndo={() => {
                  focusRow();
                  actions.undo(plate, record);
                }}
              />
            ))}
          </Box>
        )}
      </Box>
      {plate.changedTo.length > 0 && (
        <ChangedNotice items={plate.changedTo} size={size} />
      )}
      {plate.flagged && <FlagMark name={lines[0]?.name ?? ''} />}
      {blocked && <LimitNotice blocked={blocked} onLeave={focusRow} />}
    </>
  );
}, dequal);

const styles = StyleSheet.create({
  buttons: { maxWidth: '100%' },
  button: { paddingHorizontal: SPACE.s, borderRadius: RADIUS.control },
});
