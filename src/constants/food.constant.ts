export const NUTRIENTS = ['protein', 'fiber', 'kcal'] as const;

export const GOAL_NUTRIENTS = ['protein', 'fiber'] as const;

export const FOOD_KINDS = ['catalog', 'label', 'recipe'] as const;

export const SOURCE_TABLES = ['usda', 'ciqual', 'swiss', 'uk', 'finnish', 'curated'] as const;

export const FOOD_SOURCES = [...SOURCE_TABLES, 'label', 'recipe'] as const;

export const CATALOG_GROUPS = [
  'sauces',
  'supplements',
  'cereals',
  'juices',
  'milks',
  'dairy',
  'cheese',
  'eggs',
  'fruits',
  'vegetables',
  'potatoes',
  'legumes',
  'plantProteins',
  'nuts',
  'grains',
  'pasta',
  'breads',
  'meat',
  'poultry',
  'seafood',
  'soups',
  'salads',
  'sandwiches',
  'pizza',
  'dishes',
  'snacks',
  'pastries',
  'sweets',
  'fats',
  'spices',
  'hotDrinks',
  'drinks',
  'alcohol',
  'babyFoods',
  'other',
] as const;

export const FOOD_GROUPS = [...CATALOG_GROUPS, 'label', 'recipe'] as const;
