export const MEAL_PERIODS = ['breakfast', 'lunch', 'snack', 'dinner'] as const;

export const SAVED_MEAL_KINDS = ['favorite', 'batch'] as const;

export const LABEL_BASES = ['per100g', 'per100ml', 'serving'] as const;
