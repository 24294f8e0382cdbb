import type {
  FOOD_GROUPS,
  FOOD_KINDS,
  FOOD_SOURCES,
  SOURCE_TABLES,
} from '../constants/food.constant';
import type { BASE_UNITS, PORTION_UNITS, UNITS, WEIGHT_UNITS } from '../constants/unit.constant';
import type { LocalizedText } from './language.type';
import type { Nutrients } from './nutrient.type';

export type SourceTable = (typeof SOURCE_TABLES)[number];
export type FoodSource = (typeof FOOD_SOURCES)[number];
export type FoodGroup = (typeof FOOD_GROUPS)[number];
export type BaseUnit = (typeof BASE_UNITS)[number];
export type WeightUnit = (typeof WEIGHT_UNITS)[number];
export type PortionUnit = (typeof PORTION_UNITS)[number];
export type Unit = (typeof UNITS)[number];

export interface FoodRef {
  kind: (typeof FOOD_KINDS)[number];
  id: string;
}

export interface Amount {
  quantity: number;
  unit: Unit;
}

export interface Portion {
  unit: PortionUnit;
  /** The size of one `unit`, in the food's base unit. */
  size: number;
}

/** Anything that can be logged: a catalog record, a label food or a batch recipe. */
export interface Food {
  ref: FoodRef;
  names: LocalizedText;
  source: FoodSource;
  group: FoodGroup;
  baseUnit: BaseUnit;
  /** Per 100 g, per 100 ml or per single serving, according to `baseUnit`. */
  nutrients: Nutrients;
  /** At most one for each unit. A food that is not measured in grams has at least one. */
  portions: Portion[];
  defaultAmount: Amount;
}

export interface FoodAmount {
  food: Food;
  amount: Amount;
}
