import type { Folder, SavedFilter, SavedMeal } from '../types/savedMeal.type';
import { filterByName } from './search.rule';

/** Drops a folder or tag that has no chip any more, since the user could not deselect it. */
export function getEffectiveFilter(
  { query, folderId, tag }: SavedFilter,
  folders: Folder[],
  tags: string[],
): SavedFilter {
  return {
    query,
    folderId: folders.some(folder => folder.id === folderId) ? folderId : null,
    tag: tag !== null && tags.includes(tag) ? tag : null,
  };
}

export function filterSavedMeals(savedMeals: SavedMeal[], filter: SavedFilter): SavedMeal[] {
  const candidates = savedMeals.filter(
    ({ folderId, tags }) =>
      (filter.folderId === null || folderId === filter.folderId) &&
      (filter.tag === null || tags.includes(filter.tag)),
  );
  return filterByName(candidates, filter.query, savedMeal => savedMeal.name);
}
