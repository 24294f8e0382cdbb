import { useTranslation } from 'react-i18next';
import { getFoodKey } from '../../rules/food.rule';
import type { GapSuggestion, OpenGap } from '../../types/gap.type';
import type { GoalNutrient } from '../../types/nutrient.type';
import { Banner } from '../Banner';
import { SectionTitle } from '../SectionTitle';
import { SuggestionCard } from './SuggestionCard';

interface SuggestionListProps {
  gap: OpenGap;
  nutrient: GoalNutrient;
  onLog: (suggestion: GapSuggestion) => void;
}

export function SuggestionList({ gap, nutrient, onLog }: SuggestionListProps) {
  const { matches, partialMatches, remainingGrams } = gap;
  const { t } = useTranslation();

  function renderSuggestion(suggestion: GapSuggestion) {
    return (
      <SuggestionCard
        key={getFoodKey(suggestion.food.ref)}
        nutrient={nutrient}
        remainingGrams={remainingGrams}
        suggestion={suggestion}
        onLog={() => onLog(suggestion)}
      />
    );
  }

  return (
    <>
      {matches.length > 0 ? (
        <SectionTitle title={t('gap.matches')} />
      ) : (
        <Banner message={t('gap.noMatch')} />
      )}
      {matches.map(renderSuggestion)}
      {partialMatches.length > 0 && <SectionTitle title={t('gap.partialMatches')} />}
      {partialMatches.map(renderSuggestion)}
    </>
  );
}
