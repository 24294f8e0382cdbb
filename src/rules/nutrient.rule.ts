import { GOAL_NUTRIENTS, NUTRIENTS } from '../constants/food.constant';
import type { Nutrient, Nutrients } from '../types/nutrient.type';

/** Far above the float error of any sum, and far below any amount that can be weighed. */
export const FLOAT_TOLERANCE = 1e-6;

export function isLowerBound(nutrients: Nutrients, nutrient: Nutrient): boolean {
  return nutrients.lowerBounds.includes(nutrient);
}

export function isExact(nutrients: Nutrients, nutrient: Nutrient): boolean {
  return nutrients[nutrient] !== null && !isLowerBound(nutrients, nutrient);
}

/** Unknown kcal alone does not make a total incomplete. */
export function isIncomplete(nutrients: Nutrients): boolean {
  return GOAL_NUTRIENTS.some(nutrient => !isExact(nutrients, nutrient));
}

export function scaleNutrients(nutrients: Nutrients, factor: number): Nutrients {
  const scaleValue = (value: number | null) => (value === null ? null : value * factor);
  return {
    protein: scaleValue(nutrients.protein),
    fiber: scaleValue(nutrients.fiber),
    kcal: scaleValue(nutrients.kcal),
    lowerBounds: nutrients.lowerBounds,
  };
}

/**
 * Adds up `parts` for each nutrient. The sum is unknown if every part is unknown, and a lower
 * bound if any part is not exact. The sum of no parts is zero.
 */
export function sumNutrients(parts: Nutrients[]): Nutrients {
  const total: Nutrients = { protein: 0, fiber: 0, kcal: 0, lowerBounds: [] };
  for (const nutrient of NUTRIENTS) {
    let sum: number | null = parts.length === 0 ? 0 : null;
    let isEveryPartExact = true;
    for (const part of parts) {
      const value = part[nutrient];
      sum = value === null ? sum : (sum ?? 0) + value;
      isEveryPartExact &&= isExact(part, nutrient);
    }
    total[nutrient] = sum;
    if (sum !== null && !isEveryPartExact) {
      total.lowerBounds.push(nutrient);
    }
  }
  return total;
}
