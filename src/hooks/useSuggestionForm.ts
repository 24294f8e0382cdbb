import { useState } from 'react';
import { GOAL_RANGES } from '../constants/limits.constant';
import { FIBER_REFERENCES, PROTEIN_REFERENCES } from '../data/intake.data';
import { isInGoalRange } from '../rules/goal.rule';
import { suggestFiber, suggestProtein } from '../rules/intake.rule';
import { selectIsUsRegion } from '../store/environment.slice';
import { selectWeightUnit } from '../store/preference.slice';
import type { FiberInput, ProteinInput } from '../types/intake.type';
import { useFormatter } from './useFormatter';
import { useAppSelector } from './useStore';

/** Weight, sex and age exist only in this state, and are discarded when the sheet closes. */
export function useSuggestionForm() {
  const { t, formatGramCount, formatInputError } = useFormatter();
  const foodWeightUnit = useAppSelector(selectWeightUnit);
  const isUsRegion = useAppSelector(selectIsUsRegion);
  const [proteinInput, setProteinInput] = useState<ProteinInput>({
    reference: PROTEIN_REFERENCES[0],
    weightText: '',
    weightUnit: isUsRegion || foodWeightUnit === 'oz' ? 'lb' : 'kg',
  });
  const [fiberInput, setFiberInput] = useState<FiberInput>({
    reference: FIBER_REFERENCES[0],
    sex: null,
    ageBand: null,
    maternalStage: 'none',
  });
  const protein = suggestProtein(proteinInput);

  function getWeightError(): string | undefined {
    if (protein.error) {
      return formatInputError(protein.error);
    }
    const amount = formatGramCount(protein.value.grams);
    return isInGoalRange(protein.value)
      ? undefined
      : t('goals.outOfRange', { amount, ...GOAL_RANGES.protein });
  }

  return {
    proteinInput,
    setProteinInput,
    fiberInput,
    setFiberInput,
    weightError: getWeightError(),
    /** By nutrient, the suggestion that can be applied, or `null`. */
    suggestions: {
      protein: protein.value && isInGoalRange(protein.value) ? protein.value : null,
      fiber: suggestFiber(fiberInput),
    },
  };
}
