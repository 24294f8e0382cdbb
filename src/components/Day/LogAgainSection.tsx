import { memo } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import { useQuickLog } from '../../hooks/useQuickLog';
import { useAppSelector } from '../../hooks/useStore';
import type { Formatter } from '../../helpers/format.helper';
import type { QuickLogRequest } from '../../services/quickLog.service';
import { useGetLogAgainSuggestionsQuery } from '../../store/diary.api';
import { selectHour, selectToday } from '../../store/environment.slice';
import type { DateKey } from '../../types/date.type';
import type { LogAgainSuggestion } from '../../types/meal.type';
import { Box } from '../Box';
import { Chip, ChipRow } from '../Chip';
import { SectionTitle } from '../SectionTitle';

export const LogAgainSection = memo(function LogAgainSection({ date }: { date: DateKey }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const today = useAppSelector(selectToday);
  const hour = useAppSelector(selectHour);
  const quickLog = useQuickLog();
  const { suggestions = [] } = useGetLogAgainSuggestionsQuery(
    { today, hour },
    { selectFromResult: ({ data }) => ({ suggestions: data }) },
  );

  if (suggestions.length === 0) {
    return null;
  }
  return (
    <Box gap="sm" testID="log-again">
      <SectionTitle title={t('today.logAgain')} />
      <ChipRow>
        {suggestions.map(suggestion => {
          const { name, amount, request } = describeSuggestion(suggestion, date, formatter);
          return (
            <Chip
              key={suggestion.key}
              aria-label={t('today.logAgainChip', { portion: `${name}, ${amount}` })}
              detail={amount}
              icon="plus"
              label={name}
              onPress={() => quickLog(request)}
            />
          );
        })}
      </ChipRow>
    </Box>
  );
});

function describeSuggestion(
  suggestion: LogAgainSuggestion,
  date: DateKey,
  { t, formatAmount, formatFoodName, formatFoodNames }: Formatter,
): { name: string; amount: string; request: QuickLogRequest } {
  switch (suggestion.kind) {
    case 'food':
      return {
        name: formatFoodName(suggestion.foodAmount.food),
        amount: formatAmount(suggestion.foodAmount.amount),
        request: { kind: 'food', date, foodAmount: suggestion.foodAmount, joinsRecentMeal: true },
      };
    case 'favorite':
      return {
        name: suggestion.name,
        amount: formatAmount({ quantity: 1, unit: 'serving' }),
        request: { kind: 'favorite', date, savedMealId: suggestion.savedMealId, servings: 1 },
      };
    case 'meal': {
      const { meal } = suggestion;
      return {
        name: meal.name ?? formatFoodNames(meal.items.slice(0, 1)),
        amount:
          meal.name === null
            ? t('today.moreFoods', { count: meal.items.length - 1 })
            : t('meal.foodCount', { count: meal.items.length }),
        request: { kind: 'meal', date, meal },
      };
    }
  }
}
