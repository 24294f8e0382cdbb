import { GOAL_NUTRIENTS } from '../constants/food.constant';
import { MAX_AMOUNT } from '../constants/limits.constant';
import { parseOptionalNumber } from '../helpers/number.helper';
import type { FieldErrors, ParsedForm } from '../types/input.type';
import type { LabelForm, LabelValues } from '../types/labelFood.type';
import { parseName } from './name.rule';
import { FLOAT_TOLERANCE } from './nutrient.rule';

type LabelErrors = FieldErrors<LabelForm>;

/** Pure fat has 9 kcal a gram, and labels round kcal up by as much as 5. */
const MAX_KCAL_PER_GRAM = 9;
const KCAL_ROUNDING_MARGIN = 5;

const UNWEIGHED_SERVING_LIMITS = [
  ['protein', 500],
  ['fiber', 500],
  ['kcal', 5000],
] as const;

export function parseLabelForm(form: LabelForm): ParsedForm<LabelForm, LabelValues> {
  const name = parseName(form.name);
  const servingGrams = parseOptionalNumber(form.basis === 'serving' ? form.servingGrams : '', 'g');
  const protein = parseOptionalNumber(form.protein, 'g');
  const fiber = parseOptionalNumber(form.fiber, 'g');
  const kcal = parseOptionalNumber(form.kcal, 'kcal');
  if (name.error || servingGrams.error || protein.error || fiber.error || kcal.error) {
    return {
      errors: {
        name: name.error,
        servingGrams: servingGrams.error,
        protein: protein.error,
        fiber: fiber.error,
        kcal: kcal.error,
      },
    };
  }
  const label: LabelValues = {
    name: name.value,
    basis: form.basis,
    servingGrams: servingGrams.value,
    protein: protein.value,
    fiber: fiber.value,
    kcal: kcal.value,
  };
  const errors = validateLabel(label);
  return Object.keys(errors).length > 0 ? { errors } : { value: label };
}

/** Returns an error for each value that no real food can have. */
export function validateLabel(label: LabelValues): LabelErrors {
  const grams = label.basis === 'serving' ? label.servingGrams : 100;
  if (grams === null) {
    return validateUnweighedServing(label);
  }
  if (grams <= 0) {
    return { servingGrams: { code: 'amountNotPositive' } };
  }
  if (grams > MAX_AMOUNT) {
    return { servingGrams: { code: 'amountTooLarge', parameters: { max: MAX_AMOUNT, unit: 'g' } } };
  }
  return validateAgainstWeight(label, grams);
}

function validateUnweighedServing(label: LabelValues): LabelErrors {
  const errors: LabelErrors = {};
  for (const [nutrient, max] of UNWEIGHED_SERVING_LIMITS) {
    if ((label[nutrient] ?? 0) > max) {
      errors[nutrient] = { code: 'outOfRange', parameters: { min: 0, max } };
    }
  }
  return errors;
}

function validateAgainstWeight(label: LabelValues, weight: number): LabelErrors {
  const errors: LabelErrors = {};
  const parameters = { weight, unit: label.basis === 'per100ml' ? 'ml' : 'g' };
  for (const nutrient of GOAL_NUTRIENTS) {
    if ((label[nutrient] ?? 0) > weight) {
      errors[nutrient] = { code: 'nutrientExceedsWeight', parameters };
    }
  }
  const combinedGrams = (label.protein ?? 0) + (label.fiber ?? 0);
  if (!errors.protein && !errors.fiber && combinedGrams > weight + FLOAT_TOLERANCE) {
    errors.fiber = { code: 'nutrientSumExceedsWeight', parameters };
  }
  if ((label.kcal ?? 0) > weight * MAX_KCAL_PER_GRAM + KCAL_ROUNDING_MARGIN) {
    errors.kcal = { code: 'energyExceedsWeight', parameters };
  }
  return errors;
}
