export const MAX_NAME_LENGTH = 60;

/** Upper limit for one item, in grams or milliliters. */
export const MAX_AMOUNT = 5000;

/** Upper limit for one item of a food that has no weight. */
export const MAX_SERVING_COUNT = 100;

export const GOAL_RANGES = {
  protein: { min: 10, max: 300 },
  fiber: { min: 5, max: 80 },
} as const;

export const BATCH_PORTION_RANGE = { min: 1, max: 50 } as const;

/** The number of search results before the user scrolls: about one screen. */
export const FIRST_PAGE_SIZE = 8;
