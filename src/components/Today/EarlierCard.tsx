import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { gather } from '../../../core/helpers/gather.helper';
import { type Menu, rowsOf } from '../../../core/rules/menu';
import type { PortionSize } from '../../../core/schemas/basics.schema';
import type { RowRecord } from '../../../core/schemas/day.schema';
import { type Blocked, useDayActions } from '../../context/dayActions';
import { platesOf } from '../../helpers/plates.helper';
import { AppText } from '../AppText';
import { Box } from '../Box';

import { MealRows } from './MealRows';

/** A row unticked here would leave the menu at once. It stays, so that a slip of the finger can be mended. */
function useKeptRows(menu: Menu): RowRecord[] {
  const [seen, setSeen] = useState(menu.earlier);
  const eaten = new Map(menu.earlier.map(row => [row.itemId, row]));
  const seenIds = new Set(seen.map(row => row.itemId));
  const fresh = menu.earlier.filter(row => !seenIds.has(row.itemId));
  if (fresh.length > 0) setSeen([...seen, ...fresh]);
  if (seen.length === 0) return seen;

  const onMenu = new Set(rowsOf(menu).map(row => row.item.id));
  return seen
    .filter(row => !onMenu.has(row.itemId))
    .map(row => eaten.get(row.itemId) ?? { ...row, eaten: false });
}

type Props = {
  menu: Menu;
  sizeOf: (listId: string) => PortionSize | undefined;
  blocked?: Blocked;
};

export function EarlierCard({ menu, sizeOf, blocked }: Props): ReactNode {
  const { t } = useTranslation();
  const kept = useKeptRows(menu);
  const rows = useDayActions() ? kept : menu.earlier;
  if (rows.length === 0) return null;

  return (
    <Box card gap="xs">
      <AppText variant="strong" level={2}>
        {t('today.earlier.title')}
      </AppText>
      <AppText variant="caption" tone="muted">
        {t('today.earlier.text')}
      </AppText>
      <Box>
        {gather(rows, row => row.listId).map(records => (
          <MealRows
            key={records[0].listId}
            courses={platesOf(records.map(record => ({ record }))).map(
              plate => ({ id: plate.id, plates: [plate] }),
            )}
            size={sizeOf(records[0].listId) ?? null}
            blocked={blocked}
            swappable={false}
          />
        ))}
      </Box>
    </Box>
  );
}
