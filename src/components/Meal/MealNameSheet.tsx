import { MEAL_PERIODS } from '../../constants/meal.constant';
import { useFormatter } from '../../hooks/useFormatter';
import type { SheetState } from '../../hooks/useSheet';
import { useWriteFeedback } from '../../hooks/useWriteFeedback';
import type { MealPeriod, MealTitle } from '../../types/meal.type';
import { NameSheet } from '../NameSheet';
import { PillSwitch } from '../PillSwitch';

interface MealNameSheetProps {
  meal: MealTitle;
  sheet: SheetState;
  onChange: (title: MealTitle) => Promise<unknown>;
}

export function MealNameSheet({ meal, sheet, onChange }: MealNameSheetProps) {
  const { t, formatMealName } = useFormatter();
  const { reportWrite } = useWriteFeedback();

  /** A period's own name is stored as the period, so that it keeps following the language. */
  function renameMeal(name: string): Promise<unknown> {
    const period = MEAL_PERIODS.find(candidate => t(`meal.periods.${candidate}`) === name);
    return onChange(period ? { period, name: null } : { period: meal.period, name });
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
      <PillSwitch
        label={t('meal.usualNames')}
        options={MEAL_PERIODS.map(value => ({ value, label: t(`meal.periods.${value}`) }))}
        value={meal.name === null ? meal.period : null}
        onChange={selectPeriod}
      />
    </NameSheet>
  );
}
