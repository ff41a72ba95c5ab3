import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { PortionSize } from '../../../core/schemas/basics.schema';
import type { RowRecord } from '../../../core/schemas/day.schema';
import { FoodList } from '../Foods/FoodList';
import { useFoodSearch } from '../Foods/useFoodSearch';
import { SearchField } from '../SearchField';

import type { SwapDraft } from './useSwapDraft';

type Props = { record: RowRecord; draft: SwapDraft; portionSize: PortionSize };

/** The group's foods to choose from or to add to a split, the discouraged ones last. */
export function SwapChoices({ record, draft, portionSize }: Props): ReactNode {
  const { t } = useTranslation();
  const { query, setQuery, foods } = useFoodSearch(record.group);
  const split = draft.mode === 'split' ? draft.parts : null;
  const offered = useMemo(
    () =>
      foods
        .filter(food => !split?.some(part => part.foodId === food.id))
        .sort((a, b) => Number(a.discouraged) - Number(b.discouraged)),
    [foods, split],
  );
  return (
    <>
      <SearchField
        label={t(split?.length ? 'swap.addAnother' : 'tables.search')}
        value={query}
        onChange={setQuery}
      />
      <FoodList
        foods={offered}
        group={record.group}
        portionSize={portionSize}
        count={split ? 1 : record.count}
        chosenId={split ? undefined : (draft.parts[0]?.foodId ?? null)}
        onPress={draft.choose}
      />
    </>
  );
}
