import type { SavedFilter, SavedSection } from '../types/savedMeal.type';

export const SAVED_SECTIONS: SavedSection[] = ['favorite', 'batch', 'label'];

export const EMPTY_SAVED_FILTER: SavedFilter = { query: '', folderId: null, tag: null };

export const FAVORITE_SERVINGS = [0.5, 1, 1.5];

/** A draft's `portions` while its field is invalid. It is out of range, so it cannot be saved. */
export const INVALID_PORTION_COUNT = 0;

/** In pixels. Sharp enough for a card, and small enough for hundreds of covers in one backup. */
export const MAX_COVER_DIMENSION = 800;
