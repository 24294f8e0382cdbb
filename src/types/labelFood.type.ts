import type { LABEL_BASES } from '../constants/meal.constant';
import type { Timestamps } from './date.type';

type LabelBasis = (typeof LABEL_BASES)[number];

/** The values as the package prints them, for `basis`. `null` is unknown. */
export interface LabelValues {
  name: string;
  basis: LabelBasis;
  servingGrams: number | null;
  protein: number | null;
  fiber: number | null;
  kcal: number | null;
}

export interface LabelFood extends LabelValues, Timestamps {
  id: string;
}

export type LabelForm = Record<Exclude<keyof LabelValues, 'basis'>, string> & { basis: LabelBasis };
