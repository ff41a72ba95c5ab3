import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { servingsOf } from '../../../core/foods/servings';
import { formatDecimal } from '../../../core/helpers/decimal.helper';
import type { PortionSize } from '../../../core/schemas/basics.schema';
import { useLanguage } from '../../hooks/useLanguage';
import { useLayout } from '../../hooks/useLayout';
import { missingParts } from '../../store/draft/mixedDish';
import { followAmount } from '../../store/draft/recount';
import {
  addPart,
  canConfirm,
  confirmDish,
  type Dish,
  keepAsNote,
  lacksGroup,
  wordsOf,
} from '../../store/draft/rows';
import { itemsOf } from '../../store/draft/toList';
import type { DraftRow } from '../../types/draft.type';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { Button } from '../Button';

import { useEditor } from './editor';

type PartProps = { part: DraftRow; portionSize: PortionSize };

/** What the table makes of a row: the amount that it leaves out, or another count than its own. */
function TableRemark({ part, portionSize }: PartProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { change } = useEditor();
  const [item] = itemsOf(part);
  if (!item) return null;

  if (item.amountText === '') {
    const [serving] = servingsOf(item, portionSize, language);
    return serving?.amount ? (
      <AppText variant="caption" tone="muted">
        {t(
          serving.example ? 'review.row.forExample' : 'review.row.tableAmount',
          serving,
        )}
      </AppText>
    ) : null;
  }
  if (part.tableCount === null || part.tableCount === item.count) return null;
  const exchanges = formatDecimal(part.tableCount, language);
  return (
    <Box horizontal wraps gap="xs" justify="space-between">
      <AppText variant="caption" tone="warning">
        {t('review.row.tableCount', {
          group: t(`common.group.${item.group}`),
          exchanges,
        })}
      </AppText>
      <Button
        pill
        kind="outline"
        label={t('review.row.useCount', { exchanges })}
        onPress={() => change(draft => followAmount(draft, part, language))}
      />
    </Box>
  );
}

type Props = { dish: Dish; portionSize: PortionSize };

/** Why a dish wants a look, the line it was read from, and the one tap that settles it. */
export function DishRemarks({ dish, portionSize }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { add, change, confirm } = useEditor();
  const { textScale } = useLayout();
  const [first] = dish;
  const missing = missingParts(dish, portionSize, language);
  const flag = dish.find(row => row.flagged);
  const isUngrouped = lacksGroup(dish);
  // The first keystroke clears the flag, and the user may still be copying from the line.
  const [wasFlagged] = useState(Boolean(flag));
  const showsSource = first.sourceLine !== '' && (wasFlagged || Boolean(flag));

  return (
    <>
      {dish.map(part => (
        <TableRemark key={part.id} part={part} portionSize={portionSize} />
      ))}
      {(flag || isUngrouped) && (
        <AppText tone="warning">
          {isUngrouped
            ? t(flag ? 'review.row.unknown' : 'review.row.chooseGroup')
            : t(`review.flag.${flag?.flagReason ?? 'notRecounted'}`)}
        </AppText>
      )}
      {(flag || isUngrouped || showsSource) && (
        <Box horizontal wraps gap="xs" justify="flex-end">
          <AppText
            style={[styles.source, { flexBasis: 140 * textScale }]}
            variant="caption"
            tone={flag ? 'warning' : 'muted'}
            numberOfLines={6}
          >
            {showsSource && t('review.row.source', { line: first.sourceLine })}
          </AppText>
          {missing.length > 0 && (
            <Button
              pill
              kind="warning"
              label={t('review.row.addMissing')}
              onPress={() =>
                add(draft => addPart(draft, dish, ...missing), first.id)
              }
            />
          )}
          {canConfirm(dish) && (
            <Button
              pill
              kind="warning"
              label={t('review.row.confirm')}
              onPress={() =>
                confirm(draft => confirmDish(draft, dish), first.id)
              }
            />
          )}
          {!first.group && wordsOf(first) !== '' && (
            <Button
              pill
              kind="warning"
              label={t('review.row.keepAsNote')}
              onPress={() => change(draft => keepAsNote(draft, dish))}
            />
          )}
        </Box>
      )}
    </>
  );
}

// A long line wraps beside the button, which so keeps its place from row to row.
const styles = StyleSheet.create({ source: { flexGrow: 1 } });
