import { useTranslation } from 'react-i18next';
import { INVALID_PORTION_COUNT } from '../../constants/savedMeal.constant';
import { getTotals } from '../../rules/amount.rule';
import { convertBatchToFood } from '../../rules/savedMeal.rule';
import type { Nutrients } from '../../types/nutrient.type';
import type { SavedMeal } from '../../types/savedMeal.type';
import { Card } from '../Card';
import { NutrientTiles } from '../NutrientTiles';
import { SectionTitle } from '../SectionTitle';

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

interface TotalsSectionProps {
  title: string;
  nutrients: Nutrients;
  testID: string;
}

function TotalsSection({ title, nutrients, testID }: TotalsSectionProps) {
  return (
    <>
      <SectionTitle title={title} />
      <Card padding="sm" testID={testID}>
        <NutrientTiles nutrients={nutrients} />
      </Card>
    </>
  );
}
