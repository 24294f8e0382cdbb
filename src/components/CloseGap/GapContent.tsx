import { useState } from 'react';
import { GOAL_NUTRIENTS } from '../../constants/food.constant';
import { useFormatter } from '../../hooks/useFormatter';
import { useLogGapSuggestion } from '../../hooks/useLogGapSuggestion';
import type { DateKey } from '../../types/date.type';
import type { DayGaps } from '../../types/gap.type';
import { NutrientSwitch } from '../NutrientSwitch';
import { ClosedGapState } from './ClosedGapState';
import { GapSummary } from './GapSummary';
import { SuggestionList } from './SuggestionList';

export function GapContent({ date, dayGaps }: { date: DateKey; dayGaps: DayGaps }) {
  const { totals, goals, gaps } = dayGaps;
  const { t } = useFormatter();
  const logSuggestion = useLogGapSuggestion(date);
  const openNutrient = GOAL_NUTRIENTS.find(candidate => gaps[candidate].status === 'open');
  const [nutrient, setNutrient] = useState(openNutrient ?? 'protein');
  const gap = gaps[nutrient];

  return (
    <>
      <NutrientSwitch label={t('gap.nutrient')} value={nutrient} onChange={setNutrient} />
      <GapSummary goal={goals[nutrient]} nutrient={nutrient} totals={totals} />
      {gap.status === 'open' ? (
        <SuggestionList gap={gap} nutrient={nutrient} onLog={logSuggestion} />
      ) : (
        <ClosedGapState
          nutrient={nutrient}
          openNutrient={openNutrient}
          status={gap.status}
          onShowNutrient={setNutrient}
        />
      )}
    </>
  );
}
