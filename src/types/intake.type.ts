import type {
  AGE_BANDS,
  BODY_WEIGHT_UNITS,
  CITATIONS,
  FIBER_REFERENCES,
  MATERNAL_STAGES,
  PROTEIN_REFERENCES,
  SEXES,
} from '../data/intake.data';
import type { GoalNutrient } from './nutrient.type';

export type CitationId = keyof typeof CITATIONS;
export type ProteinReference = (typeof PROTEIN_REFERENCES)[number];
export type FiberReference = (typeof FIBER_REFERENCES)[number];
export type BodyWeightUnit = (typeof BODY_WEIGHT_UNITS)[number];

/** Personal data: it must stay in the Suggest sheet's component state. */
export interface ProteinInput {
  reference: ProteinReference;
  weightText: string;
  weightUnit: BodyWeightUnit;
}

/** Personal data: it must stay in the Suggest sheet's component state. */
export interface FiberInput {
  reference: FiberReference;
  sex: (typeof SEXES)[number] | null;
  ageBand: (typeof AGE_BANDS)[number] | null;
  maternalStage: (typeof MATERNAL_STAGES)[number];
}

/** The only data that leaves the Suggest sheet. */
export interface GoalSuggestion {
  nutrient: GoalNutrient;
  grams: number;
  source: CitationId;
}
