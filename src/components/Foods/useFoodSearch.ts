import { useCallback, useMemo, useState } from 'react';

import type { Food } from '../../../core/foods/foods';
import { searchFoods } from '../../../core/foods/search';
import { type Group, GROUPS } from '../../../core/schemas/basics.schema';
import { useLanguage } from '../../hooks/useLanguage';

type FoodSearch = {
  query: string;
  setQuery: (query: string) => void;
  /** The group on show; none while a search runs across them all. */
  group: Group | undefined;
  showGroup: (group: Group) => void;
  foods: Food[];
};

/** Browses the table a group at a time, or searches all of it, unless held to `onlyGroup`. */
export function useFoodSearch(onlyGroup?: Group): FoodSearch {
  const language = useLanguage();
  const [query, setQuery] = useState('');
  const [tab, setTab] = useState<Group>(GROUPS[0]);
  const group = onlyGroup ?? (query.trim() ? undefined : tab);
  const foods = useMemo(
    () => searchFoods(query, language, group),
    [query, language, group],
  );
  const showGroup = useCallback((next: Group) => {
    setTab(next);
    setQuery('');
  }, []);
  return { query, setQuery, group, showGroup, foods };
}
