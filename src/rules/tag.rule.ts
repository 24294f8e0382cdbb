import { compact, uniq, uniqBy } from 'es-toolkit';
import type { Parsed } from '../types/input.type';
import type { SavedMeal } from '../types/savedMeal.type';
import { parseName } from './name.rule';

/** Returns every tag of `savedMeals` once, in alphabetical order. */
export function listTags(savedMeals: SavedMeal[]): string[] {
  return uniq(savedMeals.flatMap(savedMeal => savedMeal.tags)).sort(new Intl.Collator().compare);
}

/** Reads comma-separated tags. One that differs from a known tag only in case takes its spelling. */
export function parseTags(text: string, knownTags: string[]): Parsed<string[]> {
  const typedTags = compact(text.split(',').map(part => part.replace(/^[\s#]+/, '').trim()));
  const [error] = compact(typedTags.map(tag => parseName(tag).error));
  if (error) {
    return { error };
  }
  const tags = uniqBy(typedTags, tag => tag.toLowerCase()).map(
    tag => knownTags.find(knownTag => knownTag.toLowerCase() === tag.toLowerCase()) ?? tag,
  );
  return { value: tags };
}
