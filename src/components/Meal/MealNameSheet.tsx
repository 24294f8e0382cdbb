import { MEAL_PERIODS } from '../../constants/meal.constant';
import { useFormatter } from '../../hooks/useFormatter';
import type { SheetState } from '../../hooks/useSheet';
import { useWriteFeedback } from '../../hooks/useWriteFeedback';
import type { Meal, MealPeriod } from '../../types/meal.type';
import { Box } from '../Box';
import { Chip } from '../Chip';
import { NameSheet } from '../NameSheet';

interface MealNameSheetProps {
  meal: Meal;
  sheet: SheetState;
  onChange: (meal: Meal) => Promise<unknown>;
}

export function MealNameSheet({ meal, sheet, onChange }: MealNameSheetProps) {
  const { t, formatMealName } = useFormatter();
  const { reportWrite } = useWriteFeedback();

  /** A period's own name is stored as the period, so that it keeps following the language. */
  function renameMeal(name: string): Promise<unknown> {
    const period = MEAL_PERIODS.find(candidate => t(`meal.periods.${candidate}`) === name);
    return onChange(period ? { ...meal, period, name: null } : { ...meal, name });
  }

  function selectPeriod(period: MealPeriod): void {
    sheet.close();
    reportWrite(renameMeal(t(`meal.periods.${period}`)));
  }

  return (
    <NameSheet
      initialName={formatMealName(meal)}
      isVisible={sheet.isVisible}
      title={t('meal.rename')}
      onClose={sheet.close}
      onSubmit={renameMeal}
    >
      <Box row wrap gap="xs">
        {MEAL_PERIODS.map(period => (
          <Chip
            key={period}
            label={t(`meal.periods.${period}`)}
            onPress={() => selectPeriod(period)}
          />
        ))}
      </Box>
    </NameSheet>
  );
}
