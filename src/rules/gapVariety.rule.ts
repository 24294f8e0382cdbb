import { intersection } from 'es-toolkit';
import type { Food } from '../types/food.type';
import type { GapSuggestion } from '../types/gap.type';
import { splitWords } from './searchText.rule';

const MAX_PER_CATALOG_GROUP = 2;

/** All label foods share one group, as do all batches, however much they differ. */
const MAX_PER_USER_GROUP = 4;

/**
 * Selects up to `limit` of the ranked `suggestions`, keeping their order. A food group gets a
 * second everyday food only if one from each group does not fill the list.
 */
export function selectVariedSuggestions(
  suggestions: Iterable<GapSuggestion>,
  limit: number,
): GapSuggestion[] {
  const visited: GapSuggestion[] = [];
  const selected: GapSuggestion[] = [];
  for (const suggestion of suggestions) {
    visited.push(suggestion);
    if (addsVariety(suggestion, selected, 1)) {
      selected.push(suggestion);
    }
    if (selected.length === limit) {
      return selected;
    }
  }
  for (const suggestion of visited) {
    if (selected.length < limit && addsVariety(suggestion, selected, MAX_PER_CATALOG_GROUP)) {
      selected.push(suggestion);
    }
  }
  return visited.filter(suggestion => selected.includes(suggestion));
}

function addsVariety(
  suggestion: GapSuggestion,
  selected: GapSuggestion[],
  everydayLimit: number,
): boolean {
  const { food, origin } = suggestion;
  const groupFoods = selected.map(other => other.food).filter(({ group }) => group === food.group);
  if (groupFoods.includes(food)) {
    return false;
  }
  if (origin === 'everyday') {
    return groupFoods.length < everydayLimit && !groupFoods.some(other => areVariants(food, other));
  }
  return (
    groupFoods.length < (food.ref.kind === 'catalog' ? MAX_PER_CATALOG_GROUP : MAX_PER_USER_GROUP)
  );
}

/** "Lentils, cooked" and "Red lentils, cooked" share a word before the comma. */
function areVariants(first: Food, second: Food): boolean {
  return intersection(listBaseNameWords(first), listBaseNameWords(second)).length > 0;
}

function listBaseNameWords({ names }: Food): string[] {
  return splitWords(names.en.replace(/,.*/, ''));
}
