import type { Food } from '../types/food.type';
import type { LabelFood, LabelValues } from '../types/labelFood.type';
import type { Nutrients } from '../types/nutrient.type';
import { scaleNutrients } from './nutrient.rule';

type FoodMeasures = Pick<Food, 'baseUnit' | 'nutrients' | 'portions' | 'defaultAmount'>;

export function convertLabelToFood(label: LabelFood): Food {
  return {
    ref: { kind: 'label', id: label.id },
    names: { en: label.name },
    source: 'label',
    group: 'label',
    ...getMeasures(label),
  };
}

function getMeasures({ basis, servingGrams, protein, fiber, kcal }: LabelValues): FoodMeasures {
  const nutrients: Nutrients = { protein, fiber, kcal, lowerBounds: [] };
  switch (basis) {
    case 'per100g':
      return {
        baseUnit: 'g',
        nutrients,
        portions: [],
        defaultAmount: { quantity: 100, unit: 'g' },
      };
    case 'per100ml':
      return {
        baseUnit: 'ml',
        nutrients,
        portions: [{ unit: 'ml', size: 1 }],
        defaultAmount: { quantity: 100, unit: 'ml' },
      };
    case 'serving':
      return {
        baseUnit: servingGrams === null ? 'serving' : 'g',
        nutrients:
          servingGrams === null ? nutrients : scaleNutrients(nutrients, 100 / servingGrams),
        portions: [{ unit: 'serving', size: servingGrams ?? 1 }],
        defaultAmount: { quantity: 1, unit: 'serving' },
      };
  }
}
