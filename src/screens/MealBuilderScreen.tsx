import { useTranslation } from 'react-i18next';
import { DraftItemList } from '../components/Draft/DraftItemList';
import { DraftSaveButton } from '../components/Draft/DraftSaveButton';
import { TotalsSection } from '../components/Draft/TotalsSection';
import { MealBuilderHeader } from '../components/Meal/MealBuilderHeader';
import { MealDateRow } from '../components/Meal/MealDateRow';
import { ScrollScreen } from '../components/Screen';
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
      <TotalsSection nutrients={getTotals(draft.record.items)} title={t('meal.total')} />
    </ScrollScreen>
  );
}
