import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PortionSize } from '../../../core/schemas/basics.schema';
import { Box } from '../Box';
import { FoodList } from '../Foods/FoodList';
import { GroupTabs } from '../Foods/GroupTabs';
import { useFoodSearch } from '../Foods/useFoodSearch';
import { SearchField } from '../SearchField';

type Props = {
  portionSize: PortionSize;
  /** Shown between the tabs and the foods. */
  children: ReactNode;
};

/** Holds the search by itself, so that a keystroke redraws nothing else on the screen. */
export function FoodTable({ portionSize, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { query, setQuery, group, showGroup, foods } = useFoodSearch();
  return (
    <>
      <SearchField
        label={t('tables.search')}
        value={query}
        onChange={setQuery}
      />
      <GroupTabs group={group} onChange={showGroup} />
      {children}
      <Box card>
        <FoodList foods={foods} group={group} portionSize={portionSize} />
      </Box>
    </>
  );
}
