import { CITATIONS, US_FIBER_GRAMS } from '../data/intake.data';
import { parseMeasure } from '../helpers/number.helper';
import type { Parsed } from '../types/input.type';
import type {
  BodyWeightUnit,
  CitationId,
  FiberInput,
  GoalSuggestion,
  ProteinInput,
} from '../types/intake.type';
import { FLOAT_TOLERANCE } from './nutrient.rule';

const KG_PER_POUND = 0.45359237;

/** A unit typed after the number overrides `selectedUnit`. */
function parseWeightKg(text: string, selectedUnit: BodyWeightUnit): Parsed<number> {
  const { value: measure, error } = parseMeasure(text);
  if (error) {
    return { error };
  }
  const unit = measure.unit ?? selectedUnit;
  if (unit !== 'kg' && unit !== 'lb') {
    return { error: { code: 'unexpectedUnit', parameters: { unit } } };
  }
  return { value: unit === 'lb' ? measure.quantity * KG_PER_POUND : measure.quantity };
}

export function suggestProtein(input: ProteinInput): Parsed<GoalSuggestion> {
  const { value: weightKg, error } = parseWeightKg(input.weightText, input.weightUnit);
  if (error) {
    return { error };
  }
  const { gramsPerKg, source } = input.reference;
  const grams = Math.round(weightKg * gramsPerKg + FLOAT_TOLERANCE);
  return { value: { nutrient: 'protein', grams, source } };
}

/** Whether the US table has figures for pregnancy and breastfeeding at this sex and age. */
export function hasMaternalStages({ sex, ageBand }: FiberInput): boolean {
  return sex === 'female' && ageBand === 'upTo50';
}

function getUsFiberGrams(input: FiberInput): number | null {
  const { sex, ageBand, maternalStage } = input;
  if (hasMaternalStages(input) && maternalStage !== 'none') {
    return US_FIBER_GRAMS[maternalStage];
  }
  return sex && ageBand ? US_FIBER_GRAMS[sex][ageBand] : null;
}

/** Returns `null` while the reference still needs `sex` or `ageBand`. */
export function suggestFiber(input: FiberInput): GoalSuggestion | null {
  const grams = input.reference.grams ?? getUsFiberGrams(input);
  return grams === null ? null : { nutrient: 'fiber', grams, source: input.reference.source };
}

/** A restored backup can hold any text as a goal's source. */
export function isCitationId(source: string | null): source is CitationId {
  return source !== null && Object.keys(CITATIONS).includes(source);
}
