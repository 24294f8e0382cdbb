import { useMemo } from 'react';
import { filterSavedMeals, getEffectiveFilter } from '../rules/savedFilter.rule';
import { listTags } from '../rules/tag.rule';
import { useListFoldersQuery } from '../store/folder.api';
import { selectIsPlusActive } from '../store/preference.slice';
import { useListSavedMealsQuery } from '../store/savedMeal.api';
import type { SavedFilter, SavedMealKind } from '../types/savedMeal.type';
import { useAppSelector } from './useStore';

/** Without Plus there are no folders or tags to filter by, so every saved meal is listed. */
export function useSavedMealList(kind: SavedMealKind, selectedFilter: SavedFilter) {
  const isPlusActive = useAppSelector(selectIsPlusActive);
  const savedMealQuery = useListSavedMealsQuery();
  const folderQuery = useListFoldersQuery();

  const savedMeals = useMemo(
    () => savedMealQuery.data?.filter(savedMeal => savedMeal.kind === kind) ?? [],
    [kind, savedMealQuery.data],
  );
  const tags = useMemo(
    () => (isPlusActive ? listTags(savedMeals) : []),
    [isPlusActive, savedMeals],
  );
  const folders = isPlusActive ? (folderQuery.data ?? []) : [];
  const filter = getEffectiveFilter(selectedFilter, folders, tags);

  return {
    queries: [savedMealQuery, folderQuery],
    totalCount: savedMeals.length,
    matches: filterSavedMeals(savedMeals, filter),
    filter,
    folders,
    tags,
  };
}
