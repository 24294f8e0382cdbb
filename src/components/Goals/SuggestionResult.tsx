import { CITATIONS } from '../../data/intake.data';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { GoalSuggestion } from '../../types/intake.type';
import type { GoalNutrient } from '../../types/nutrient.type';
import { AppText } from '../AppText';
import { Panel } from '../Card';

/** Keeps the sheet from resizing when the figure replaces the prompt. */
const MIN_HEIGHT = 68;

interface SuggestionResultProps {
  nutrient: GoalNutrient;
  suggestion: GoalSuggestion | null;
}

/** The suggested grams with their citation, or a prompt for the input that is still missing. */
export function SuggestionResult({ nutrient, suggestion }: SuggestionResultProps) {
  const { t, formatGramCount } = useFormatter();
  const isLargeText = useIsLargeText();
  return (
    <Panel
      accessible
      aria-live="polite"
      gap={isLargeText ? 'xxs' : 'md'}
      paddingY="sm"
      row={!isLargeText}
      style={{ minHeight: MIN_HEIGHT }}
      testID="goal-suggestion"
    >
      {suggestion && (
        <AppText color={`${nutrient}OnPanel`} size="figure" style={{ flexShrink: 0 }}>
          {formatGramCount(suggestion.grams)}
        </AppText>
      )}
      <AppText color="onPanelMuted" size="caption">
        {suggestion
          ? t('goals.result', { citation: CITATIONS[suggestion.source].shortForm })
          : t(`goals.missingInput.${nutrient}`)}
      </AppText>
    </Panel>
  );
}
