import { compact } from 'es-toolkit';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useAppSelector } from '../../hooks/useStore';
import { getGrams, isMeasuredUnit } from '../../rules/amount.rule';
import { selectWeightUnit } from '../../store/preference.slice';
import type { GapSuggestion } from '../../types/gap.type';
import type { GoalNutrient } from '../../types/nutrient.type';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { Button, IconButton } from '../Button';
import { Card } from '../Card';
import { FoodIcon } from '../FoodIcon';
import { NutrientLine } from '../NutrientLine';
import { CoverageBar } from './CoverageBar';

interface SuggestionCardProps {
  suggestion: GapSuggestion;
  nutrient: GoalNutrient;
  remainingGrams: number;
  onLog: () => void;
}

export function SuggestionCard({
  suggestion,
  nutrient,
  remainingGrams,
  onLog,
}: SuggestionCardProps) {
  const { food, amount, nutrients, origin } = suggestion;
  const { t, formatAmount, formatFoodName, formatWeight } = useFormatter();
  const isLargeText = useIsLargeText();
  const weightUnit = useAppSelector(selectWeightUnit);
  const name = formatFoodName(food);
  const amountText = formatAmount(amount);
  const grams = isMeasuredUnit(amount.unit) ? null : getGrams(suggestion);
  const details = compact([
    amountText,
    grams !== null && formatWeight(grams, weightUnit),
    origin !== 'everyday' && t(`gap.origins.${origin}`),
  ]);
  const logLabel = t('today.logAgainChip', { portion: `${name}, ${amountText}` });

  return (
    <Card gap="sm" padding="sm" testID="gap-suggestion">
      <Box row gap="sm">
        <FoodIcon group={food.group} />
        <Box accessible fill>
          <AppText weight="semibold">{name}</AppText>
          <AppText color="muted" size="caption">
            {details.join(' · ')}
          </AppText>
        </Box>
        {!isLargeText && (
          <IconButton isRound icon="plus" label={logLabel} variant="tinted" onPress={onLog} />
        )}
      </Box>
      <Box accessible gap="xs">
        <NutrientLine isTotal nutrients={nutrients} />
        <CoverageBar nutrient={nutrient} remainingGrams={remainingGrams} suggestion={suggestion} />
      </Box>
      {isLargeText && (
        <Button
          aria-label={logLabel}
          icon="plus"
          label={t('gap.log')}
          variant="tinted"
          onPress={onLog}
        />
      )}
    </Card>
  );
}
