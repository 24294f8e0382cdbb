import type { LabelValues } from '../../src/types/labelFood.type';
import type { MealPeriod } from '../../src/types/meal.type';

/** A food is the first search result for `query`, at a multiple of its default amount. */
type SampleIngredient = [query: string, factor: number];

export interface SampleDish {
  name: string;
  ingredients: SampleIngredient[];
}

// prettier-ignore
export const SAMPLE_MENUS: Record<MealPeriod, SampleDish[]> = {
  breakfast: [
    { name: 'Overnight oats', ingredients: [['oats', 1], ['milk', 1], ['chia seeds', 1], ['raspberries', 0.5]] },
    { name: 'Eggs on toast', ingredients: [['egg', 2], ['whole wheat bread', 1], ['tomato', 1], ['coffee', 1]] },
    { name: 'Yogurt bowl', ingredients: [['greek yogurt', 1], ['granola', 1], ['blueberries', 0.5], ['tea', 1]] },
  ],
  lunch: [
    { name: 'Sardines on rye', ingredients: [['sardines', 1], ['rye bread', 2], ['tomato', 1], ['butter', 1]] },
    { name: 'Chickpea salad', ingredients: [['chickpeas', 0.5], ['feta', 1], ['cucumber', 1], ['olive oil', 1], ['tuna', 0.5]] },
    { name: 'Soup and bread', ingredients: [['lentil soup', 1], ['whole wheat bread', 1], ['cheddar', 1], ['pear', 1]] },
  ],
  snack: [
    { name: 'Apple and almonds', ingredients: [['apple', 1], ['almonds', 1], ['tea', 1]] },
    { name: 'Cottage cheese plate', ingredients: [['cottage cheese', 1], ['crispbread', 1], ['coffee', 1]] },
  ],
  dinner: [
    { name: 'Chicken and rice', ingredients: [['chicken breast', 1], ['rice', 1], ['broccoli', 1], ['soy sauce', 1]] },
    { name: 'Salmon with potatoes', ingredients: [['salmon', 1], ['potatoes', 1], ['green beans', 1], ['butter', 1], ['white wine', 1]] },
    { name: 'Pasta night', ingredients: [['pasta', 1], ['tomato sauce', 1], ['parmesan', 2], ['lettuce', 1], ['olive oil', 1]] },
  ],
};

// prettier-ignore
export const SAMPLE_BATCHES: SampleDish[] = [
  { name: 'Bean chili', ingredients: [['kidney beans', 4], ['ground beef', 4], ['canned tomatoes', 3], ['onion', 2]] },
  { name: 'Lentil stew', ingredients: [['lentils', 5], ['carrot', 4], ['onion', 2], ['olive oil', 3]] },
];

/** Invented products, for the preview only. */
// prettier-ignore
export const SAMPLE_LABELS: LabelValues[] = [
  { name: 'Sample quark', basis: 'per100g', servingGrams: null, protein: 10, fiber: null, kcal: 70 },
  { name: 'Sample seed bar', basis: 'serving', servingGrams: 45, protein: 9, fiber: 6, kcal: 190 },
];
