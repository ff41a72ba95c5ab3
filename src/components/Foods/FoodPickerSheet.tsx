import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Food } from '../../../core/foods/foods';
import type { Group, PortionSize } from '../../../core/schemas/basics.schema';
import { SearchField } from '../SearchField';
import { Sheet } from '../Sheet';

import { FoodList } from './FoodList';
import { GroupTabs } from './GroupTabs';
import { useFoodSearch } from './useFoodSearch';

type Props = {
  /** Offers only this group's foods. */
  group?: Group;
  portionSize: PortionSize;
  onPick: (food: Food) => void;
  onClose: () => void;
};

export default function FoodPickerSheet({
  group,
  portionSize,
  onPick,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const search = useFoodSearch(group);
  return (
    <Sheet tall title={t('tables.pick')} onClose={onClose}>
      <SearchField
        label={t('tables.search')}
        value={search.query}
        onChange={search.setQuery}
      />
      {!group && <GroupTabs group={search.group} onChange={search.showGroup} />}
      <FoodList
        foods={search.foods}
        group={search.group}
        portionSize={portionSize}
        onPress={onPick}
      />
    </Sheet>
  );
}
