import { useTranslation } from 'react-i18next';
import { INVALID_PORTION_COUNT } from '../../constants/savedMeal.constant';
import { getTotals } from '../../rules/amount.rule';
import { convertBatchToFood } from '../../rules/savedMeal.rule';
import type { SavedMeal } from '../../types/savedMeal.type';
import { TotalsSection } from '../Draft/TotalsSection';

export function SavedMealTotals({ savedMeal }: { savedMeal: SavedMeal }) {
  const { t } = useTranslation();
  const isBatch = savedMeal.kind === 'batch';
  return (
    <>
      {isBatch && savedMeal.portions !== INVALID_PORTION_COUNT && (
        <TotalsSection
          nutrients={convertBatchToFood(savedMeal).nutrients}
          testID="portion-totals"
          title={t('saved.editor.perPortion')}
        />
      )}
      <TotalsSection
        nutrients={getTotals(savedMeal.items)}
        testID="whole-totals"
        title={isBatch ? t('saved.editor.wholeBatch') : t('meal.total')}
      />
    </>
  );
}
