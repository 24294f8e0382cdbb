import { Fragment } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import { getFoodKey } from '../../rules/food.rule';
import type { GapSuggestion, OpenGap } from '../../types/gap.type';
import type { GoalNutrient } from '../../types/nutrient.type';
import { Banner } from '../Banner';
import { DeferredContent } from '../DeferredContent';
import { SectionTitle } from '../SectionTitle';
import { SuggestionCard } from './SuggestionCard';

/** The number of cards that fit whole under the summary. */
const FIRST_SCREEN_COUNT = 3;

interface SuggestionListProps {
  gap: OpenGap;
  nutrient: GoalNutrient;
  onLog: (suggestion: GapSuggestion) => void;
}

export function SuggestionList({ gap, nutrient, onLog }: SuggestionListProps) {
  const { matches, partialMatches, remainingGrams } = gap;
  const { t } = useFormatter();

  function renderSuggestion(suggestion: GapSuggestion, index: number) {
    const Wrapper = index < FIRST_SCREEN_COUNT ? Fragment : DeferredContent;
    return (
      <Wrapper key={getFoodKey(suggestion.food.ref)}>
        <SuggestionCard
          nutrient={nutrient}
          remainingGrams={remainingGrams}
          suggestion={suggestion}
          onLog={() => onLog(suggestion)}
        />
      </Wrapper>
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
      {partialMatches.map((match, index) => renderSuggestion(match, matches.length + index))}
    </>
  );
}
