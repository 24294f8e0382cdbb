import { useTranslation } from 'react-i18next';
import { Card } from '../components/Card';
import { DraftItemList } from '../components/Draft/DraftItemList';
import { DraftSaveButton } from '../components/Draft/DraftSaveButton';
import { MealBuilderHeader } from '../components/Meal/MealBuilderHeader';
import { MealDateRow } from '../components/Meal/MealDateRow';
import { NutrientTiles } from '../components/NutrientTiles';
import { ScrollScreen } from '../components/Screen';
import { SectionTitle } from '../components/SectionTitle';
import { useAppSelector } from '../hooks/useStore';
import type { DraftScreenProps } from '../navigation/route.type';
import { getTotals } from '../rules/amount.rule';
import { selectDraft } from '../store/draft.slice';

export function MealBuilderScreen({ navigation }: DraftScreenProps<'MealBuilder'>) {
  const { t } = useTranslation();
  const draft = useAppSelector(selectDraft);
  if (draft.kind !== 'meal') {
    return null;
  }
  return (
    <ScrollScreen
      footer={<DraftSaveButton />}
      header={<MealBuilderHeader draft={draft} />}
      testID="meal-builder-screen"
    >
      <MealDateRow date={draft.record.date} />
      <DraftItemList
        onAddFood={() => navigation.navigate('FoodSearch', undefined, { pop: true })}
      />
      <SectionTitle title={t('meal.total')} />
      <Card padding="sm">
        <NutrientTiles nutrients={getTotals(draft.record.items)} />
      </Card>
    </ScrollScreen>
  );
}
